import {
  findSessionError,
  isPaymentUnfinished,
  toEpochMs,
  type Payment,
} from '@komadome/core';
import type { ApiClient } from '../../../services/ApiClient';
import { hasErrorCode } from '../../../services/RequestError';
import type { PaymentReference, PaymentTracker } from './PaymentTracker';

/** A request whose response was lost may still be on its way, so its key is looked up this many times. */
const IDEMPOTENCY_KEY_LOOKUP_LIMIT = 10;

/** Each attempt holds a new reference, so its count starts at 0. */
const lookupCounts = new WeakMap<PaymentReference, number>();

interface RecoveryContext {
  apiClient: ApiClient;
  tracker: PaymentTracker;
  /** The server's time before the first lookup. */
  startMs: number;
}

function ignoreNotFound(error: unknown): null {
  if (hasErrorCode(error, 'not_found')) {
    return null;
  }
  throw error;
}

async function findPayment(
  apiClient: ApiClient,
  { kind, id }: PaymentReference
): Promise<Payment | null> {
  switch (kind) {
    case 'series':
      // Ending the series makes the answer final: no scan can follow it.
      return (await apiClient.request('endTokenSeries', { params: { id } }))
        .payment;
    case 'idempotencyKey':
      return (
        (
          await apiClient.request('listPayments', {
            query: { idempotencyKey: id },
          })
        ).items[0] ?? null
      );
    case 'payment':
    case 'reversiblePayment':
      return apiClient.request('getPayment', { params: { id } });
  }
}

/** A parking session that the user dismissed from Home is not found, and counts as unpaid. */
async function isFeeUnpaid(
  apiClient: ApiClient,
  { sessionId }: Payment
): Promise<boolean> {
  const session = await apiClient
    .request('getSession', { params: { id: String(sessionId) } })
    .catch(ignoreNotFound);
  return (
    !session || (session.status !== 'paying' && !findSessionError(session))
  );
}

async function chooseAction(
  { apiClient, tracker, startMs }: RecoveryContext,
  reference: PaymentReference,
  payment: Payment | null
): Promise<'present' | 'keep' | 'delete'> {
  if (!payment) {
    const lookupCount = (lookupCounts.get(reference) ?? 0) + 1;
    lookupCounts.set(reference, lookupCount);
    return reference.kind === 'idempotencyKey' &&
      lookupCount < IDEMPOTENCY_KEY_LOOKUP_LIMIT
      ? 'keep'
      : 'delete';
  }
  if (reference.kind !== 'reversiblePayment') {
    // The user left this payment's Result screen, so it opens again only for the outcome.
    return tracker.wasPresented(payment.id) && isPaymentUnfinished(payment)
      ? 'keep'
      : 'present';
  }
  if (payment.reversalReason === 'machine') {
    return (await isFeeUnpaid(apiClient, payment)) ? 'present' : 'delete';
  }
  // The machine's reversal window ends no later than exitDeadline.
  return toEpochMs(payment.exitDeadline ?? 0) > startMs ? 'keep' : 'delete';
}

async function resolveReference(
  context: RecoveryContext,
  reference: PaymentReference
): Promise<void> {
  const { apiClient, tracker } = context;
  const payment = await findPayment(apiClient, reference).catch(ignoreNotFound);
  const action = await chooseAction(context, reference, payment);
  if (action === 'keep' || !tracker.isReleased(reference)) {
    return;
  }
  if (action === 'present' && payment) {
    tracker.presentPayment(reference.id, payment);
  } else {
    tracker.deleteReference(reference.id);
  }
}

/** Returns whether a released reference is still unresolved. */
export async function recoverPayments(
  context: RecoveryContext
): Promise<boolean> {
  const { tracker } = context;
  for (const reference of await tracker.listReferences()) {
    if (tracker.isReleased(reference)) {
      await resolveReference(context, reference);
    }
  }
  return (await tracker.listReferences()).some((reference) =>
    tracker.isReleased(reference)
  );
}
