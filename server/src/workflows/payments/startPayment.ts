import type { Transaction } from '../../database/Store';
import type { PaymentRow, UserRow } from '../../database/tables';
import { assertSameRequest } from '../../modules/payments/payments';
import { getLockedUser } from '../../modules/users/users';
import type { ServerContext } from '../../ServerContext';
import { generateId } from '../../support/identifiers';
import { createCharge, waitForProcessor } from './advancePayment';
import { insertPendingPayment } from './insertPendingPayment';
import type { PreparedPurchase } from './purchases/types';
import { settlePayment } from './settlePayment';

export interface PaymentRequest {
  userId: string;
  idempotencyKey: string;
  requestHash: string;
  methodId: string | null;
  preparePurchase(
    transaction: Transaction,
    user: UserRow
  ): Promise<PreparedPurchase>;
}

/** Steps 2 and 3 of the pipeline for a payment that was just committed. */
export function chargePayment(
  context: ServerContext,
  payment: PaymentRow
): Promise<PaymentRow> {
  return waitForProcessor(
    context,
    payment,
    createCharge(context, payment).then((outcome) =>
      settlePayment(context, payment, outcome)
    )
  );
}

/** Runs the pipeline for a payment from the app. A repeated idempotencyKey returns the first payment. */
export async function startPayment(
  context: ServerContext,
  { userId, preparePurchase, ...request }: PaymentRequest
): Promise<PaymentRow> {
  const id = generateId();
  const payment = await context.store.runTransaction(async (transaction) => {
    const user = await getLockedUser(transaction, userId);
    const earlierPayment = await transaction.payments.findOne({
      userId,
      idempotencyKey: request.idempotencyKey,
    });
    if (earlierPayment) {
      assertSameRequest(earlierPayment, request.requestHash);
      return earlierPayment;
    }
    return insertPendingPayment(context, transaction, {
      ...request,
      id,
      user,
      channel: 'app',
      purchase: await preparePurchase(transaction, user),
    });
  });
  return payment.id === id ? chargePayment(context, payment) : payment;
}
