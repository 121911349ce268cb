import type { Transaction } from '../../database/Store';
import type { PaymentRow, PointsEntryRow } from '../../database/tables';
import { appendPointsEntry } from '../../modules/points/pointsLedger';
import type { TransactionContext } from '../../ServerContext';

/** Appends entry and tells the member after commit. A delta of 0 writes nothing. */
export async function changePoints(
  { clock, events }: TransactionContext,
  transaction: Transaction,
  entry: Omit<PointsEntryRow, 'id' | 'at'>
): Promise<void> {
  if (entry.delta !== 0) {
    await appendPointsEntry(transaction, { ...entry, at: clock.now() });
    transaction.afterCommit(() =>
      events.publishPoints(entry.userId, { delta: entry.delta })
    );
  }
}

/** Credits the stored pointsEarned, or subtracts it for a refund. */
export function changePaymentPoints(
  context: TransactionContext,
  transaction: Transaction,
  payment: PaymentRow,
  direction: 'credit' | 'refund'
): Promise<void> {
  const isRefund = direction === 'refund';
  return changePoints(context, transaction, {
    userId: payment.userId,
    delta: isRefund ? -payment.pointsEarned : payment.pointsEarned,
    reason: isRefund ? 'refund' : payment.context,
    sourceName: payment.purchase.payeeName,
    sourceNameEn: payment.purchase.payeeNameEn,
    paymentId: payment.id,
  });
}
