import { z } from 'zod';
import {
  paymentSchema,
  paymentStatusSchema,
  refundStatusSchema,
} from '../payments';
import {
  createListSchema,
  dateSchema,
  emptyResponseSchema,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
  type RouteGroup,
} from '../schema';
import { apiKeyRequestSchema } from './schemas';

export const operatorRoutes = {
  createApiKey: {
    method: 'POST',
    path: '/operator/api-keys',
    summary: 'Create an API key, which is shown once',
    roles: ['admin'],
    body: apiKeyRequestSchema,
    response: z.object({ id: idSchema, apiKey: z.string() }),
  },
  revokeApiKey: {
    method: 'DELETE',
    path: '/operator/api-keys/:id',
    summary: 'Revoke an API key',
    roles: ['admin'],
    params: idParamsSchema,
    response: emptyResponseSchema,
  },
  listOperatorPayments: {
    method: 'GET',
    path: '/operator/payments',
    summary: 'List payments, newest first',
    roles: ['admin'],
    query: pageQuerySchema.extend({
      date: dateSchema.optional(),
      status: paymentStatusSchema.optional(),
      refundStatus: refundStatusSchema.optional(),
    }),
    response: createListSchema(paymentSchema),
  },
  refundPayment: {
    method: 'POST',
    path: '/operator/payments/:id/refund',
    summary: 'Refund a payment in full, or retry a failed refund',
    roles: ['admin'],
    params: idParamsSchema,
    response: paymentSchema,
  },
} as const satisfies RouteGroup;
