import { z } from 'zod';
import { positionSchema } from '../geo';
import { quoteVersionSchema } from '../parking';
import {
  createListSchema,
  idempotencyHeadersSchema,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
  slugSchema,
  externalIdSchema,
  USER_TIERS,
  type RouteGroup,
} from '../schema';
import { shopAmountSchema } from '../shops';
import { ticketIdsSchema } from '../tickets';
import { paymentSchema } from './schemas';

const paymentRequestSchema = z.discriminatedUnion('context', [
  z.object({
    context: z.literal('parking'),
    sessionId: idSchema,
    quoteVersion: quoteVersionSchema,
    methodId: idSchema.nullish(),
    ticketIds: ticketIdsSchema,
    position: positionSchema.nullish(),
  }),
  z.object({
    context: z.literal('shop'),
    shopId: slugSchema,
    amountYen: shopAmountSchema,
    methodId: idSchema,
  }),
]);

export const paymentRoutes = {
  createPayment: {
    method: 'POST',
    path: '/payments',
    summary: 'Pay for parking or at a shop',
    roles: USER_TIERS,
    headers: idempotencyHeadersSchema,
    body: paymentRequestSchema,
    response: paymentSchema,
  },
  listPayments: {
    method: 'GET',
    path: '/payments',
    summary: 'List payments, newest first, or find one by its idempotency key',
    roles: USER_TIERS,
    query: pageQuerySchema.extend({
      idempotencyKey: externalIdSchema.optional(),
    }),
    response: createListSchema(paymentSchema),
  },
  getPayment: {
    method: 'GET',
    path: '/payments/:id',
    summary: 'Get a payment',
    roles: USER_TIERS,
    params: idParamsSchema,
    response: paymentSchema,
  },
  refreshPayment: {
    method: 'POST',
    path: '/payments/:id/refresh',
    summary: 'Query the processor for an unfinished payment',
    roles: USER_TIERS,
    params: idParamsSchema,
    response: paymentSchema,
  },
  cancelPayment: {
    method: 'POST',
    path: '/payments/:id/cancel',
    summary: 'Ask the processor to cancel; the response may be a success',
    roles: USER_TIERS,
    params: idParamsSchema,
    response: paymentSchema,
  },
} as const satisfies RouteGroup;
