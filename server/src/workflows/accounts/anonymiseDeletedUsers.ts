import { addMilliseconds, DAY_MS } from '@komadome/core';
import { eraseMethodDetails } from '../../modules/paymentMethods/paymentMethods';
import { eraseProfile } from '../../modules/users/users';
import type { ServerContext } from '../../ServerContext';

/** Leaves time to answer a billing enquiry, and a margin before the 30-day limit. */
const RETENTION_MS = 28 * DAY_MS;

const PERSONAL_TABLE_NAMES = [
  'installations',
  'trackedStays',
  'quotes',
  'tokenSeries',
  'qrTokens',
  'methodRegistrations',
  'memberScans',
  'pointsEntries',
  'tickets',
] as const;

/** Returns false when no user is due. */
function anonymiseNextUser({ store, clock }: ServerContext): Promise<boolean> {
  const now = clock.now();
  return store.runTransaction(async (transaction) => {
    const user = await transaction.users.findOne(
      {
        deletedAt: { lte: addMilliseconds(now, -RETENTION_MS) },
        anonymisedAt: null,
      },
      { orderBy: ['deletedAt'], lock: 'skipLocked' }
    );
    if (!user) {
      return false;
    }
    for (const tableName of PERSONAL_TABLE_NAMES) {
      await transaction[tableName].delete({ userId: user.id });
    }
    await transaction.payments.update(
      { userId: user.id },
      { method: null, providerRef: null, idempotencyKey: null }
    );
    await eraseMethodDetails(transaction, user.id);
    await eraseProfile(transaction, user, now);
    return true;
  });
}

/** Payments, reservations and receipts remain for tax law, linked only to the anonymous user id. */
export async function anonymiseDeletedUsers(
  context: ServerContext
): Promise<void> {
  if (await anonymiseNextUser(context)) {
    await anonymiseDeletedUsers(context);
  }
}
