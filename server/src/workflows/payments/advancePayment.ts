import { isPaymentUnfinished } from '@komadome/core';
import type { PaymentRow } from '../../database/tables';
import { getPayment } from '../../modules/payments/payments';
import type { ServerConfig, ServerContext } from '../../ServerContext';
import { advanceRefund } from './advanceRefund';
import { settlePayment, type ChargeOutcome } from './settlePayment';

export const PAYMENT_RETURN_PATH = '/payment-return';

export function getPaymentReturnUrl(config: ServerConfig): string {
  return config.publicUrl + PAYMENT_RETURN_PATH;
}

/** Step 2 of the pipeline; never call it in a transaction. A netYen of 0 has no providerRef and makes no call. */
export async function createCharge(
  { paymentProcessor, config }: ServerContext,
  { id, providerRef, netYen, purchase }: PaymentRow
): Promise<ChargeOutcome> {
  return providerRef === null
    ? { status: 'succeeded', actionUrl: null, failureCode: null }
    : paymentProcessor.createCharge(id, {
        providerRef,
        amountYen: netYen,
        description: purchase.payeeName,
        returnUrl: getPaymentReturnUrl(config),
      });
}

async function fetchOutcome(
  context: ServerContext,
  payment: PaymentRow
): Promise<ChargeOutcome> {
  if (payment.netYen === 0) {
    return createCharge(context, payment);
  }
  if (payment.cancelAt && payment.cancelAt <= context.clock.now()) {
    return context.paymentProcessor.cancelCharge(payment.id);
  }
  // "Not found" is not a failure: the first create call may be lost or still in flight.
  return (
    (await context.paymentProcessor.getCharge(payment.id)) ??
    createCharge(context, payment)
  );
}

/** Does whatever the payment still needs from the processor. Rejects when the processor's answer is unknown. */
async function finishProcessorWork(
  context: ServerContext,
  payment: PaymentRow
): Promise<PaymentRow> {
  const settledPayment = isPaymentUnfinished(payment)
    ? await settlePayment(
        context,
        payment,
        await fetchOutcome(context, payment)
      )
    : payment;
  return advanceRefund(context, settledPayment);
}

/** Applies the charge's state to a payment of any status. It never creates or cancels the charge. */
export async function syncWithCharge(
  context: ServerContext,
  payment: PaymentRow
): Promise<PaymentRow> {
  const charge = await context.paymentProcessor.getCharge(payment.id);
  return charge
    ? advanceRefund(context, await settlePayment(context, payment, charge))
    : payment;
}

/** Returns the result of operation, or the payment as it stands when operation fails or exceeds timeoutMs. */
export async function waitForProcessor(
  context: ServerContext,
  { id }: PaymentRow,
  operation: Promise<PaymentRow>,
  timeoutMs = context.config.processorWaitMs
): Promise<PaymentRow> {
  let timer: NodeJS.Timeout | undefined;
  const timeout = new Promise<null>((resolve) => {
    timer = setTimeout(resolve, timeoutMs, null);
  });
  const result = await Promise.race([
    context.backgroundTasks.track(`payment ${id}`, operation),
    timeout,
  ]);
  clearTimeout(timer);
  return result ?? getPayment(context.store, { id });
}

/** Queries, cancels or refunds the charge as the payment requires, and returns the payment as it then stands. */
export function advancePayment(
  context: ServerContext,
  payment: PaymentRow,
  timeoutMs?: number
): Promise<PaymentRow> {
  return waitForProcessor(
    context,
    payment,
    finishProcessorWork(context, payment),
    timeoutMs
  );
}
