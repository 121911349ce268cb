import { z } from 'zod';
import { paymentSchema } from '../payments';
import {
  createListSchema,
  dateSchema,
  idempotencyHeadersSchema,
  idParamsSchema,
  pageQuerySchema,
  queryBooleanSchema,
  slugParamsSchema,
  type RouteGroup,
} from '../schema';
import {
  freeSlotSchema,
  reservationRequestSchema,
  reservationSchema,
} from './schemas';

export const reservationRoutes = {
  listFreeSlots: {
    method: 'GET',
    path: '/lots/:id/availability',
    summary: "List a date's bookable 30-minute slots",
    roles: 'public',
    params: slugParamsSchema,
    query: z.object({ date: dateSchema }),
    response: createListSchema(freeSlotSchema),
  },
  listReservations: {
    method: 'GET',
    path: '/reservations',
    summary: 'List reservations, latest start first',
    roles: ['full'],
    query: pageQuerySchema,
    response: createListSchema(reservationSchema),
  },
  createReservation: {
    method: 'POST',
    path: '/reservations',
    summary: 'Hold a stall and pay for it',
    roles: ['full'],
    headers: idempotencyHeadersSchema,
    body: reservationRequestSchema,
    response: z.object({
      reservation: reservationSchema,
      payment: paymentSchema,
    }),
  },
  cancelReservation: {
    method: 'DELETE',
    path: '/reservations/:id',
    summary: 'Cancel a reservation',
    roles: ['full'],
    params: idParamsSchema,
    query: z.object({
      onlyIfFree: queryBooleanSchema
        .optional()
        .describe('Refuse a cancellation that would lose the price'),
    }),
    response: reservationSchema,
  },
} as const satisfies RouteGroup;
