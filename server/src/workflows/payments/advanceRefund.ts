import type { PaymentRow } from '../../database/tables';
import type { ServerContext, TransactionContext } from '../../ServerContext';
import { requireFound } from '../../support/ApiError';
import { updatePayment } from './lockPayment';

/** After this many consecutive failures the refund is listed for the operator. */
const REFUND_ATTEMPT_LIMIT = 5;

type RefundContext = TransactionContext &
  Pick<ServerContext, 'store' | 'paymentProcessor'>;

/** Sends or queries the current refund attempt. Only a confirmed failure leads to a new refund id. */
export async function sendRefundAttempt(
  context: RefundContext,
  unlockedPayment: PaymentRow
): Promise<PaymentRow> {
  const { id, failedRefundCount } = unlockedPayment;
  const refund = await context.paymentProcessor.refundCharge(
    id,
    `${id}-${failedRefundCount + 1}`
  );
  return context.store.runTransaction(async (transaction) => {
    const payment = requireFound(
      await transaction.payments.findOne({ id }, { lock: 'wait' })
    );
    if (
      refund.status === 'pending' ||
      payment.refundStatus !== 'pending' ||
      payment.failedRefundCount !== failedRefundCount
    ) {
      return payment;
    }
    if (refund.status === 'succeeded') {
      return updatePayment(context, transaction, payment, {
        status: 'refunded',
        refundStatus: 'succeeded',
        reconcileAt: null,
      });
    }
    const isLastAttempt = (failedRefundCount + 1) % REFUND_ATTEMPT_LIMIT === 0;
    return updatePayment(context, transaction, payment, {
      failedRefundCount: failedRefundCount + 1,
      ...(isLastAttempt && { refundStatus: 'failed', reconcileAt: null }),
    });
  });
}

/**
 * Advances the first attempt of a pending refund. Retries are left to the reconciler's backoff, because the
 * webhook of each failure would otherwise start the next attempt and exhaust them all at once.
 */
export async function advanceRefund(
  context: RefundContext,
  payment: PaymentRow
): Promise<PaymentRow> {
  const isFirstAttempt = payment.failedRefundCount % REFUND_ATTEMPT_LIMIT === 0;
  return payment.refundStatus === 'pending' && isFirstAttempt
    ? sendRefundAttempt(context, payment)
    : payment;
}
