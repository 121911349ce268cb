import { isPaymentUnfinished, type Payment } from '@komadome/core';
import type { ApiClient } from '../../../services/ApiClient';
import { hasErrorCode } from '../../../services/RequestError';
import type { PaymentReference, PaymentTracker } from './PaymentTracker';

/** A request whose response was lost may still be on its way, so its key is looked up this many times. */
const IDEMPOTENCY_KEY_LOOKUP_LIMIT = 10;

async function findPayment(
  apiClient: ApiClient,
  { kind, id }: PaymentReference
): Promise<Payment | null> {
  try {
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
        return await apiClient.request('getPayment', { params: { id } });
    }
  } catch (error) {
    if (hasErrorCode(error, 'not_found')) {
      return null;
    }
    throw error;
  }
}

async function resolveReference(
  apiClient: ApiClient,
  tracker: PaymentTracker,
  lookupCounts: Map<string, number>,
  reference: PaymentReference
): Promise<void> {
  const payment = await findPayment(apiClient, reference);
  if (tracker.isHeld(reference.id)) {
    return;
  }
  if (payment) {
    // The user left this payment's Result screen, so it opens again only for the outcome.
    if (!(tracker.wasPresented(payment.id) && isPaymentUnfinished(payment))) {
      tracker.presentPayment(reference.id, payment);
    }
    return;
  }
  const lookupCount = (lookupCounts.get(reference.id) ?? 0) + 1;
  lookupCounts.set(reference.id, lookupCount);
  if (
    reference.kind !== 'idempotencyKey' ||
    lookupCount % IDEMPOTENCY_KEY_LOOKUP_LIMIT === 0
  ) {
    tracker.deleteReference(reference.id);
  }
}

/** Returns the number of references that are still unresolved. lookupCounts is kept between calls. */
export async function recoverPayments(
  apiClient: ApiClient,
  tracker: PaymentTracker,
  lookupCounts: Map<string, number>
): Promise<number> {
  for (const reference of await tracker.listReleasedReferences()) {
    await resolveReference(apiClient, tracker, lookupCounts, reference);
  }
  return (await tracker.listReleasedReferences()).length;
}
