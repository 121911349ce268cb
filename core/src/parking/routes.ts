import { z } from 'zod';
import { positionSchema } from '../geo';
import { stallNoSchema } from '../lots';
import {
  createListSchema,
  emptyResponseSchema,
  idParamsSchema,
  slugSchema,
  USER_TIERS,
  type RouteGroup,
} from '../schema';
import {
  parkingSessionSchema,
  quoteSchema,
  trackedSessionSchema,
} from './schemas';

export const parkingRoutes = {
  createQuote: {
    method: 'POST',
    path: '/sessions/quote',
    summary: "Fix a stall's fee for 10 minutes and track its parking session",
    roles: USER_TIERS,
    body: z.object({
      lotId: slugSchema,
      stallNo: stallNoSchema,
      position: positionSchema.nullish(),
    }),
    response: quoteSchema,
  },
  listSessions: {
    method: 'GET',
    path: '/sessions',
    summary: 'List tracked parking sessions with the fee so far',
    roles: USER_TIERS,
    response: createListSchema(trackedSessionSchema),
  },
  getSession: {
    method: 'GET',
    path: '/sessions/:id',
    summary: 'Get a tracked parking session',
    roles: USER_TIERS,
    params: idParamsSchema,
    response: parkingSessionSchema,
  },
  dismissSession: {
    method: 'DELETE',
    path: '/sessions/:id',
    summary: 'Stop tracking a parking session',
    roles: USER_TIERS,
    params: idParamsSchema,
    response: emptyResponseSchema,
  },
} as const satisfies RouteGroup;
