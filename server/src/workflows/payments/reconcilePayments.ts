import type { PaymentRow } from '../../database/tables';
import { claimDuePayments } from '../../modules/payments/reconcileSchedule';
import type { ServerContext } from '../../ServerContext';
import { advancePayment, waitForProcessor } from './advancePayment';
import { sendRefundAttempt } from './advanceRefund';

const BATCH_SIZE = 25;

function reconcilePayment(
  context: ServerContext,
  payment: PaymentRow
): Promise<PaymentRow> {
  return payment.refundStatus === 'pending'
    ? waitForProcessor(context, payment, sendRefundAttempt(context, payment))
    : advancePayment(context, payment);
}

/** Finishes the charges, cancellations and refunds whose outcome is not known yet. Every instance runs it. */
export async function reconcilePayments(context: ServerContext): Promise<void> {
  // One cutoff for the whole run, so that it ends even while the processor is down.
  const now = context.clock.now();
  for (let claimedCount = BATCH_SIZE; claimedCount === BATCH_SIZE;) {
    const payments = await claimDuePayments(context.store, now, BATCH_SIZE);
    await Promise.all(
      payments.map((payment) => reconcilePayment(context, payment))
    );
    claimedCount = payments.length;
  }
}
