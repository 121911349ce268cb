import { isPaymentUnfinished } from '@komadome/core';
import type { PaymentRow } from '../../database/tables';
import { getPayment } from '../../modules/payments/payments';
import type { ServerContext, TransactionContext } from '../../ServerContext';
import { ApiError } from '../../support/ApiError';
import { advancePayment } from './advancePayment';
import { lockPayment, updatePayment } from './lockPayment';
import { requestRefund, reversePayment } from './reversePayment';

type PaymentKey = { id: string; shopId?: string };
type RefundReason = 'operator' | 'shop';

/** Reverses a succeeded payment and schedules its full refund. A repeat changes nothing, except that it restarts a failed refund. */
export function startRefund(
  context: TransactionContext & Pick<ServerContext, 'store'>,
  where: PaymentKey,
  reason: RefundReason
): Promise<PaymentRow> {
  return context.store.runTransaction(async (transaction) => {
    const locked = await lockPayment(
      context,
      transaction,
      await getPayment(transaction, where)
    );
    const { payment } = locked;
    if (isPaymentUnfinished(payment) || payment.status === 'failed') {
      throw new ApiError('payment_not_refundable');
    }
    return payment.refundStatus === 'failed'
      ? updatePayment(
          context,
          transaction,
          payment,
          requestRefund(payment, context.clock.now())
        )
      : reversePayment(context, transaction, locked, reason);
  });
}

export async function refundPayment(
  context: ServerContext,
  where: PaymentKey,
  reason: RefundReason
): Promise<PaymentRow> {
  return advancePayment(context, await startRefund(context, where, reason));
}
