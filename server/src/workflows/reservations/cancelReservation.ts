import {
  isCancellationFree,
  isPaymentUnfinished,
  type Reservation,
} from '@komadome/core';
import type { Transaction } from '../../database/Store';
import type { PaymentRow, ReservationRow } from '../../database/tables';
import { getPayment } from '../../modules/payments/payments';
import {
  lockReservation,
  markReservationCancelled,
  toReservation,
} from '../../modules/reservations/reservations';
import type { ServerContext } from '../../ServerContext';
import { ApiError } from '../../support/ApiError';
import { advancePayment } from '../payments/advancePayment';
import { lockPayment } from '../payments/lockPayment';
import { reversePayment } from '../payments/reversePayment';

/** Returns the reservation's payment. A repeat changes nothing. */
async function cancelLockedReservation(
  context: ServerContext,
  transaction: Transaction,
  reservation: ReservationRow,
  now: Date,
  onlyIfFree = false
): Promise<PaymentRow> {
  const locked = await lockPayment(
    context,
    transaction,
    await getPayment(transaction, { reservationId: reservation.id })
  );
  if (reservation.status === 'cancelled') {
    return locked.payment;
  }
  if (
    isPaymentUnfinished(locked.payment) ||
    isCancellationFree(reservation.startAt, now)
  ) {
    return reversePayment(
      context,
      transaction,
      locked,
      'reservation_cancelled'
    );
  }
  if (reservation.startAt <= now) {
    throw new ApiError('reservation_started');
  }
  if (onlyIfFree) {
    throw new ApiError('free_cancellation_ended');
  }
  await markReservationCancelled(transaction, reservation.id, false);
  return locked.payment;
}

export async function cancelReservation(
  context: ServerContext,
  key: { id: string; userId: string },
  onlyIfFree?: boolean
): Promise<Reservation> {
  const { reservation, payment } = await context.store.runTransaction(
    async (transaction) => ({
      payment: await cancelLockedReservation(
        context,
        transaction,
        await lockReservation(transaction, key),
        context.clock.now(),
        onlyIfFree
      ),
      reservation: await lockReservation(transaction, key),
    })
  );
  return toReservation(reservation, await advancePayment(context, payment));
}

export async function cancelUpcomingReservations(
  context: ServerContext,
  transaction: Transaction,
  userId: string
): Promise<void> {
  const now = context.clock.now();
  for (const reservation of await transaction.reservations.findMany(
    { userId, status: 'booked', startAt: { gt: now } },
    { orderBy: ['id'], lock: 'wait' }
  )) {
    await cancelLockedReservation(context, transaction, reservation, now);
  }
}
