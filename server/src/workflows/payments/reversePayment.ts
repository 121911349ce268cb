import type { ReversalReason } from '@komadome/core';
import type { Transaction } from '../../database/Store';
import type { PaymentRow } from '../../database/tables';
import { findEffectivePayment } from '../../modules/payments/payments';
import { markReceiptRefunded } from '../../modules/receipts/receipts';
import { restoreTickets } from '../../modules/tickets/ticketUsage';
import type { TransactionContext } from '../../ServerContext';
import { changePaymentPoints } from '../membership/changePoints';
import { lockPayment, updatePayment, type LockedPayment } from './lockPayment';

export function isReversible(payment: PaymentRow): boolean {
  return payment.reversedAt === null && payment.status !== 'failed';
}

/** Returns the changes that make the reconciler refund a charged payment. A netYen of 0 has nothing to refund. */
export function requestRefund(
  payment: PaymentRow,
  now: Date
): Partial<PaymentRow> {
  return payment.netYen === 0
    ? { status: 'refunded', refundStatus: 'succeeded', reconcileAt: null }
    : {
        status: 'succeeded',
        refundStatus: 'pending',
        reconcileAt: now,
        reconcileCount: 0,
      };
}

/** Undoes the purchase, tickets and points at once. The reconciler then cancels or refunds the charge. */
export async function reversePayment(
  context: TransactionContext,
  transaction: Transaction,
  { payment, purchase }: LockedPayment,
  reversalReason: ReversalReason
): Promise<PaymentRow> {
  if (!isReversible(payment)) {
    return payment;
  }
  const now = context.clock.now();
  const wasPaid = payment.status === 'succeeded';
  const purchaseChanges = await purchase.release?.({
    canRetry: false,
    wasPaid,
  });
  await restoreTickets(transaction, payment);
  if (wasPaid) {
    await changePaymentPoints(context, transaction, payment, 'refund');
    await markReceiptRefunded(transaction, payment.id, now);
  }
  return updatePayment(context, transaction, payment, {
    ...purchaseChanges,
    ...(wasPaid
      ? requestRefund(payment, now)
      : { cancelAt: now, reconcileAt: now, reconcileCount: 0 }),
    reversedAt: now,
    reversalReason,
  });
}

/** Returns null when no app payment is paying or has paid the locked parking session. */
export async function reverseSessionPayment(
  context: TransactionContext,
  transaction: Transaction,
  sessionId: string,
  reason: ReversalReason
): Promise<PaymentRow | null> {
  const payment = await findEffectivePayment(transaction, sessionId);
  return (
    payment &&
    reversePayment(
      context,
      transaction,
      await lockPayment(context, transaction, payment),
      reason
    )
  );
}
