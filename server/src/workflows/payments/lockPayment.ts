import type { PaymentContext } from '@komadome/core';
import type { Transaction } from '../../database/Store';
import { updateRow } from '../../database/Table';
import type { PaymentRow } from '../../database/tables';
import type { TransactionContext } from '../../ServerContext';
import { requireFound } from '../../support/ApiError';
import { lockParkingPurchase } from './purchases/parkingPurchase';
import { lockReservationPurchase } from './purchases/reservationPurchase';
import { lockShopPurchase } from './purchases/shopPurchase';
import type { LockedPurchase, PurchaseLocker } from './purchases/types';

const PURCHASE_LOCKERS: Record<PaymentContext, PurchaseLocker> = {
  parking: lockParkingPurchase,
  shop: lockShopPurchase,
  reservation: lockReservationPurchase,
};

export interface LockedPayment {
  payment: PaymentRow;
  purchase: LockedPurchase;
}

/**
 * Locks what the payment pays for, then rereads the payment under its own lock.
 *
 * Every transaction takes its locks in this order: lot, machine transaction, user, token series,
 * parking session (oldest first) or reservation, payment, tickets (by id).
 */
export async function lockPayment(
  context: TransactionContext,
  transaction: Transaction,
  unlockedPayment: PaymentRow
): Promise<LockedPayment> {
  const [purchase, payment] = await Promise.all([
    PURCHASE_LOCKERS[unlockedPayment.context](
      context,
      transaction,
      unlockedPayment
    ),
    transaction.payments.findOne({ id: unlockedPayment.id }, { lock: 'wait' }),
  ]);
  return { payment: requireFound(payment), purchase };
}

export function publishPayment(
  { events }: TransactionContext,
  transaction: Transaction,
  { id, userId, status }: PaymentRow
): void {
  transaction.afterCommit(() => events.publishPayment(userId, { id, status }));
}

/** Writes changes to a locked payment and tells its owner after commit. */
export async function updatePayment(
  context: TransactionContext,
  transaction: Transaction,
  payment: PaymentRow,
  changes: Partial<PaymentRow>
): Promise<PaymentRow> {
  const updatedPayment = await updateRow(
    transaction.payments,
    payment,
    changes
  );
  publishPayment(context, transaction, updatedPayment);
  return updatedPayment;
}
