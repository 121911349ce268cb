import { findMethodError } from '@komadome/core';
import type { Transaction } from '../../database/Store';
import type { PaymentRow, UserRow } from '../../database/tables';
import { getMethod } from '../../modules/paymentMethods/paymentMethods';
import { generateReceiptNo } from '../../modules/payments/payments';
import { scheduleReconciliation } from '../../modules/payments/reconcileSchedule';
import { applyTickets } from '../../modules/tickets/ticketUsage';
import type { ServerContext } from '../../ServerContext';
import { requireFound, throwIfError } from '../../support/ApiError';
import { publishPayment } from './lockPayment';
import type { PreparedPurchase } from './purchases/types';

export interface PendingPaymentRequest extends Pick<
  PaymentRow,
  'id' | 'channel' | 'idempotencyKey' | 'requestHash' | 'methodId'
> {
  /** Locked. */
  user: UserRow;
  purchase: PreparedPurchase;
}

/** Step 1 of the pipeline. The row is scheduled for the reconciler, which finishes it if this process cannot. */
export async function insertPendingPayment(
  context: ServerContext,
  transaction: Transaction,
  {
    user,
    methodId,
    purchase: { references, tickets = [], ticketDiscountYen = 0, ...purchase },
    ...identity
  }: PendingPaymentRequest
): Promise<PaymentRow> {
  const now = context.clock.now();
  const netYen = purchase.grossYen - ticketDiscountYen;
  const method =
    netYen > 0
      ? await getMethod(
          transaction,
          user.id,
          requireFound(methodId, 'method_required')
        )
      : null;
  throwIfError(
    method &&
      findMethodError(method, {
        context: purchase.context,
        netYen,
        limits: context.config.methodLimits,
        now,
      })
  );
  const payment: PaymentRow = {
    ...identity,
    ...purchase,
    ...scheduleReconciliation(now),
    userId: user.id,
    sessionId: null,
    quoteVersion: null,
    shopId: null,
    reservationId: null,
    lotId: null,
    ...references,
    methodId: method?.id ?? null,
    method: method && {
      kind: method.kind,
      brand: method.brand,
      last4: method.last4,
    },
    providerRef: method?.providerRef ?? null,
    ticketCount: tickets.length,
    ticketDiscountYen,
    netYen,
    earnsPoints: purchase.earnsPoints && user.tier === 'full',
    pointsEarned: 0,
    status: 'pending',
    receiptNo: generateReceiptNo(now),
    createdAt: now,
    paidAt: null,
    exitDeadline: null,
    actionUrl: null,
    cancelAt: null,
    failureCode: null,
    retryQuote: null,
    reversedAt: null,
    reversalReason: null,
    refundStatus: null,
    failedRefundCount: 0,
  };
  await transaction.payments.insert(payment);
  await applyTickets(transaction, tickets, payment);
  publishPayment(context, transaction, payment);
  return payment;
}
