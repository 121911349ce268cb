import { UNFINISHED_PAYMENT_STATUSES } from '@komadome/core';
import type { PaymentRow } from '../../database/tables';
import { getPayment } from '../../modules/payments/payments';
import { scheduleReconciliation } from '../../modules/payments/reconcileSchedule';
import type { ServerContext } from '../../ServerContext';
import { advancePayment } from './advancePayment';

/** The processor decides: a payment that it has already charged succeeds. */
export async function cancelPayment(
  context: ServerContext,
  { id }: PaymentRow,
  timeoutMs?: number
): Promise<PaymentRow> {
  const now = context.clock.now();
  await context.store.payments.update(
    { id, status: { in: UNFINISHED_PAYMENT_STATUSES } },
    { cancelAt: now, ...scheduleReconciliation(now) }
  );
  const payment = await getPayment(context.store, { id });
  return advancePayment(context, payment, timeoutMs);
}
