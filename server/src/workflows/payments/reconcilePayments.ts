import { claimDuePayments } from '../../modules/payments/reconcileSchedule';
import type { ServerContext } from '../../ServerContext';
import { advancePayment } from './advancePayment';

const BATCH_SIZE = 25;

/** Finishes the charges, cancellations and refunds whose outcome is not known yet. Every instance runs it. */
export async function reconcilePayments(context: ServerContext): Promise<void> {
  // One cutoff for the whole run, so that it ends even while the processor is down.
  const now = context.clock.now();
  for (let claimedCount = BATCH_SIZE; claimedCount === BATCH_SIZE;) {
    const payments = await claimDuePayments(context.store, now, BATCH_SIZE);
    await Promise.all(
      payments.map((payment) => advancePayment(context, payment))
    );
    claimedCount = payments.length;
  }
}
