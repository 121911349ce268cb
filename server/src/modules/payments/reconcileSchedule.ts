import { addMilliseconds, SECOND_MS } from '@komadome/core';
import type { Store } from '../../database/Store';
import { updateRow } from '../../database/Table';
import type { PaymentRow } from '../../database/tables';

const FIRST_DELAY_MS = 2 * SECOND_MS;
const MAX_DELAY_MS = 60 * SECOND_MS;

export type ReconcileSchedule = Pick<
  PaymentRow,
  'reconcileAt' | 'reconcileCount'
>;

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
        await updateRow(
          payments,
          payment,
          scheduleReconciliation(now, payment.reconcileCount + 1)
        )
      );
    }
    return claimedPayments;
  });
}
