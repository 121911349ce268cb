import { addMilliseconds, SECOND_MS } from '@komadome/core';
import type { Store } from '../../database/Store';
import { updateRow } from '../../database/Table';
import type { PaymentRow } from '../../database/tables';

const FIRST_DELAY_MS = 2 * SECOND_MS;
const MAX_DELAY_MS = 60 * SECOND_MS;

interface ReconcileSchedule {
  reconcileAt: Date;
  reconcileCount: number;
}

/** The delay doubles with reconcileCount, up to MAX_DELAY_MS. */
export function scheduleReconciliation(
  now: Date,
  reconcileCount = 0
): ReconcileSchedule {
  return {
    reconcileCount,
    reconcileAt: addMilliseconds(
      now,
      Math.min(FIRST_DELAY_MS * 2 ** reconcileCount, MAX_DELAY_MS)
    ),
  };
}

/** The backoff never postpones the cancellation of an action past cancelAt. */
function scheduleNextAttempt(
  { reconcileCount, cancelAt }: PaymentRow,
  now: Date
): ReconcileSchedule {
  const schedule = scheduleReconciliation(now, reconcileCount + 1);
  return cancelAt && cancelAt > now && cancelAt < schedule.reconcileAt
    ? { ...schedule, reconcileAt: cancelAt }
    : schedule;
}

/** Returns due payments after moving their reconcileAt ahead, so that no other instance takes them and a crash loses none. */
export function claimDuePayments(
  store: Store,
  now: Date,
  limit: number
): Promise<PaymentRow[]> {
  return store.runTransaction(async ({ payments }) => {
    const claimedPayments: PaymentRow[] = [];
    for (const payment of await payments.findMany(
      { reconcileAt: { lte: now } },
      { orderBy: ['reconcileAt'], limit, lock: 'skipLocked' }
    )) {
      claimedPayments.push(
        await updateRow(payments, payment, scheduleNextAttempt(payment, now))
      );
    }
    return claimedPayments;
  });
}
