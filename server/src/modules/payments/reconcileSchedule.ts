import {
  addMilliseconds,
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
} from '@komadome/core';
import type { Store, Tables } from '../../database/Store';
import { updateRow } from '../../database/Table';
import type { PaymentRow } from '../../database/tables';

const FIRST_DELAY_MS = 2 * SECOND_MS;
const MAX_DELAY_MS = 60 * SECOND_MS;
/** Ages of a failed payment at which its charge is queried for a late success, whose webhook can be lost. */
const RECHECK_AGES_MS = [15 * MINUTE_MS, HOUR_MS, DAY_MS, 7 * DAY_MS];
/** The first such query counts from the failure, so a payment that fails at any age gets one. */
export const FIRST_RECHECK_DELAY_MS = MINUTE_MS;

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

/** Ends the rechecks after the last of RECHECK_AGES_MS. Changes nothing once the payment is no longer failed. */
export async function scheduleNextRecheck(
  tables: Tables,
  { id, createdAt }: PaymentRow,
  now: Date
): Promise<void> {
  const reconcileAt = RECHECK_AGES_MS.map((ageMs) =>
    addMilliseconds(createdAt, ageMs)
  ).find((recheckAt) => recheckAt > now);
  await tables.payments.update(
    { id, status: 'failed' },
    { reconcileAt: reconcileAt ?? null }
  );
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
