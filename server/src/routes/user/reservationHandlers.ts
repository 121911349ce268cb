import {
  bookReservation,
  listReservations,
} from '../../workflows/reservations/bookReservation';
import { cancelReservation } from '../../workflows/reservations/cancelReservation';
import type { HandlerGroup } from '../RouteHandlers';

export const reservationHandlers = {
  listReservations: ({ caller, query }, context) =>
    listReservations(context, caller.userId, query),
  createReservation: ({ caller, headers, body }, context) =>
    bookReservation(context, caller.userId, headers['idempotency-key'], body),
  cancelReservation: ({ caller, params, query }, context) =>
    cancelReservation(
      context,
      { id: params.id, userId: caller.userId },
      query.onlyIfFree
    ),
} satisfies HandlerGroup;
