import {
  calculateParkingFee,
  findReservationWindowError,
  type ReservationRequest,
} from '@komadome/core';
import type { Transaction } from '../../../database/Store';
import type { UserRow } from '../../../database/tables';
import { getLot } from '../../../modules/lots/lots';
import {
  holdStall,
  lockReservation,
  markReservationCancelled,
} from '../../../modules/reservations/reservations';
import type { ServerContext } from '../../../ServerContext';
import {
  ApiError,
  requireFound,
  throwIfError,
} from '../../../support/ApiError';
import type { PreparedPurchase, PurchaseLocker } from './types';

/** Holds a stall before the charge. */
export async function prepareReservationPurchase(
  { clock }: ServerContext,
  transaction: Transaction,
  user: UserRow,
  request: ReservationRequest
): Promise<PreparedPurchase> {
  const lot = await getLot(transaction, request.lotId);
  const startAt = new Date(request.startAt);
  const endAt = new Date(request.endAt);
  const window = { startMs: startAt.getTime(), endMs: endAt.getTime() };
  throwIfError(
    lot.reservable
      ? findReservationWindowError(window, clock.now())
      : 'lot_not_reservable'
  );
  const { feeYen, feeLineItems } = calculateParkingFee(lot, window);
  if (feeYen !== (request.expectedPriceYen ?? feeYen)) {
    throw new ApiError('reservation_price_changed');
  }
  const { id, stallNo } = await holdStall(transaction, lot, {
    userId: user.id,
    startAt,
    endAt,
    priceYen: feeYen,
  });
  return {
    context: 'reservation',
    references: { reservationId: id, lotId: lot.id },
    purchase: {
      payeeName: lot.name,
      payeeNameEn: lot.nameEn,
      stallNo,
      startAt: startAt.toISOString(),
      endAt: endAt.toISOString(),
      feeLineItems,
    },
    grossYen: feeYen,
    earnsPoints: lot.earnsPoints,
  };
}

export const lockReservationPurchase: PurchaseLocker = async (
  _context,
  transaction,
  payment
) => {
  const { id } = await lockReservation(transaction, {
    id: requireFound(payment.reservationId),
  });
  return {
    async release({ wasPaid }) {
      await markReservationCancelled(transaction, id, !wasPaid);
      return {};
    },
  };
};
