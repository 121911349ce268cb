import {
  addMilliseconds,
  calculatePoints,
  isPaymentUnfinished,
  MINUTE_MS,
  type ErrorCode,
} from '@komadome/core';
import type { Transaction } from '../../database/Store';
import type { PaymentRow } from '../../database/tables';
import type { ProcessorCharge } from '../../integrations/processor/processorSchemas';
import { revokeMethods } from '../../modules/paymentMethods/paymentMethods';
import { FIRST_RECHECK_DELAY_MS } from '../../modules/payments/reconcileSchedule';
import { issueReceipt } from '../../modules/receipts/receipts';
import {
  consumeTickets,
  restoreTickets,
} from '../../modules/tickets/ticketUsage';
import type { ServerContext } from '../../ServerContext';
import { changePaymentPoints } from '../membership/changePoints';
import { lockPayment, updatePayment, type LockedPayment } from './lockPayment';
import { requestRefund } from './reversePayment';

export type ChargeOutcome = Pick<
  ProcessorCharge,
  'status' | 'actionUrl' | 'failureCode'
>;

const ACTION_TIMEOUT_MS = 10 * MINUTE_MS;

/** Any other failureCode of the processor is a decline. */
const FAILURE_CODES = new Map<string | null, ErrorCode>([
  ['cancelled', 'payment_cancelled'],
  ['insufficient_funds', 'insufficient_funds'],
  ['authentication_failed', 'authentication_failed'],
  ['method_revoked', 'method_revoked'],
]);

async function recordSuccess(
  context: ServerContext,
  transaction: Transaction,
  { payment, purchase }: LockedPayment
): Promise<PaymentRow> {
  const paidAt = context.clock.now();
  const changes: Partial<PaymentRow> = {
    ...(await purchase.complete?.()),
    status: 'succeeded',
    paidAt,
    pointsEarned: payment.earnsPoints ? calculatePoints(payment.netYen) : 0,
    actionUrl: null,
    reconcileAt: null,
  };
  const paidPayment = { ...payment, ...changes };
  await Promise.all([
    updatePayment(context, transaction, payment, changes),
    consumeTickets(transaction, paidPayment),
    changePaymentPoints(context, transaction, paidPayment, 'credit'),
    issueReceipt(transaction, paidPayment, context.config.issuer, paidAt),
  ]);
  return paidPayment;
}

/** The purchase was already released, so the money goes back. */
function recordLateSuccess(
  context: ServerContext,
  transaction: Transaction,
  payment: PaymentRow
): Promise<PaymentRow> {
  const now = context.clock.now();
  return updatePayment(context, transaction, payment, {
    ...requestRefund(payment, now),
    reversedAt: payment.reversedAt ?? now,
    reversalReason: payment.reversalReason ?? 'late_success',
    failureCode: null,
    actionUrl: null,
  });
}

async function recordFailure(
  context: ServerContext,
  transaction: Transaction,
  { payment, purchase }: LockedPayment,
  outcome: ChargeOutcome
): Promise<PaymentRow> {
  const failureCode =
    FAILURE_CODES.get(outcome.failureCode) ?? 'payment_declined';
  if (failureCode === 'method_revoked' && payment.providerRef) {
    await revokeMethods(
      transaction,
      { providerRef: payment.providerRef },
      'provider'
    );
  }
  // A reversal has released the purchase already, and another payment may hold it now.
  const purchaseChanges = payment.reversedAt
    ? {}
    : await purchase.release?.({ canRetry: true, wasPaid: false });
  await restoreTickets(transaction, payment);
  return updatePayment(context, transaction, payment, {
    ...purchaseChanges,
    status: 'failed',
    failureCode,
    actionUrl: null,
    reconcileAt: addMilliseconds(context.clock.now(), FIRST_RECHECK_DELAY_MS),
  });
}

/** Step 3 of the pipeline. Idempotent: the direct response, the webhook and the reconciler call it in any order. */
export function settlePayment(
  context: ServerContext,
  unlockedPayment: PaymentRow,
  outcome: ChargeOutcome
): Promise<PaymentRow> {
  return context.store.runTransaction(async (transaction) => {
    const locked = await lockPayment(context, transaction, unlockedPayment);
    const { payment } = locked;
    const isUnfinished = isPaymentUnfinished(payment);
    if (
      outcome.status === 'succeeded' &&
      (isUnfinished || payment.status === 'failed')
    ) {
      return isUnfinished && !payment.reversedAt
        ? recordSuccess(context, transaction, locked)
        : recordLateSuccess(context, transaction, payment);
    }
    if (outcome.status === 'failed' && isUnfinished) {
      return recordFailure(context, transaction, locked, outcome);
    }
    if (outcome.status === 'requires_action' && payment.status === 'pending') {
      return updatePayment(context, transaction, payment, {
        status: 'authorising',
        actionUrl: outcome.actionUrl,
        cancelAt:
          payment.cancelAt ??
          addMilliseconds(context.clock.now(), ACTION_TIMEOUT_MS),
      });
    }
    return payment;
  });
}
