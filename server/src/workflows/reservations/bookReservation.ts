import type {
  Page,
  PageQuery,
  Reservation,
  ReservationRequest,
  RouteResponse,
} from '@komadome/core';
import { findPage, mapPage } from '../../database/pagination';
import { hashRequest, toPayment } from '../../modules/payments/payments';
import { toReservation } from '../../modules/reservations/reservations';
import type { ServerContext } from '../../ServerContext';
import { ApiError, requireFound } from '../../support/ApiError';
import { prepareReservationPurchase } from '../payments/purchases/reservationPurchase';
import { startPayment } from '../payments/startPayment';

export async function bookReservation(
  context: ServerContext,
  userId: string,
  idempotencyKey: string,
  request: ReservationRequest
): Promise<RouteResponse<'createReservation'>> {
  const payment = await startPayment(context, {
    userId,
    idempotencyKey,
    methodId: request.methodId ?? null,
    requestHash: hashRequest(
      'reservation',
      request.lotId,
      Date.parse(request.startAt),
      Date.parse(request.endAt),
      request.methodId
    ),
    preparePurchase: (transaction, user) =>
      prepareReservationPurchase(context, transaction, user, request),
  });
  // Only a repeat can differ here: a new booking at another price was refused before its payment existed.
  if (payment.grossYen !== (request.expectedPriceYen ?? payment.grossYen)) {
    throw new ApiError('idempotency_conflict');
  }
  const reservation = requireFound(
    await context.store.reservations.findOne({
      id: requireFound(payment.reservationId),
    })
  );
  return {
    reservation: toReservation(reservation, payment),
    payment: toPayment(payment),
  };
}

export async function listReservations(
  { store }: ServerContext,
  userId: string,
  query: PageQuery
): Promise<Page<Reservation>> {
  const page = await findPage(
    store.reservations,
    { userId, isAbandoned: false },
    'startAt',
    query
  );
  const payments = await store.payments.findMany({
    reservationId: { in: page.items.map(({ id }) => id) },
  });
  const paymentsByReservationId = new Map(
    payments.map((payment) => [payment.reservationId, payment])
  );
  return mapPage(page, (reservation) =>
    toReservation(
      reservation,
      requireFound(paymentsByReservationId.get(reservation.id))
    )
  );
}
