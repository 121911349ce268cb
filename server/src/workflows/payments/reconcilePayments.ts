import type { PaymentRow } from '../../database/tables';
import {
  claimDuePayments,
  scheduleNextRecheck,
} from '../../modules/payments/reconcileSchedule';
import type { ServerContext } from '../../ServerContext';
import {
  advancePayment,
  syncWithCharge,
  waitForProcessor,
} from './advancePayment';
import { sendRefundAttempt } from './advanceRefund';

const BATCH_SIZE = 25;

async function recheckFailedPayment(
  context: ServerContext,
  failedPayment: PaymentRow
): Promise<PaymentRow> {
  const queriedAt = context.clock.now();
  const payment = await syncWithCharge(context, failedPayment);
  await scheduleNextRecheck(context.store, payment, queriedAt);
  return payment;
}

function reconcilePayment(
  context: ServerContext,
  payment: PaymentRow
): Promise<PaymentRow> {
  if (payment.status === 'failed') {
    return waitForProcessor(
      context,
      payment,
      recheckFailedPayment(context, payment)
    );
  }
  return payment.refundStatus === 'pending'
    ? waitForProcessor(context, payment, sendRefundAttempt(context, payment))
    : advancePayment(context, payment);
}

/** Finishes the charges, cancellations and refunds whose outcome is not known yet, and rechecks failed charges. Every instance runs it. */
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
