import { isPaymentUnfinished } from '@komadome/core';
import type { PaymentRow } from '../../database/tables';
import { getPayment } from '../../modules/payments/payments';
import type { ServerContext } from '../../ServerContext';
import { ApiError } from '../../support/ApiError';
import { advancePayment } from './advancePayment';
import { lockPayment, updatePayment } from './lockPayment';
import { requestRefund, reversePayment } from './reversePayment';

/** Refunds a succeeded payment in full. A repeat changes nothing, except that it restarts a failed refund. */
export async function refundPayment(
  context: ServerContext,
  where: { id: string; shopId?: string },
  reason: 'operator' | 'shop'
): Promise<PaymentRow> {
  const reversedPayment = await context.store.runTransaction(
    async (transaction) => {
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
    }
  );
  return advancePayment(context, reversedPayment);
}
