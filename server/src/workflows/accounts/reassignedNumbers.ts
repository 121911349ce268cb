import { DAY_MS } from '@komadome/core';
import type { Tables, Transaction } from '../../database/Store';
import type { UserRow } from '../../database/tables';
import { isKnownInstallation } from '../../modules/authSessions/authSessions';
import { revokeMethods } from '../../modules/paymentMethods/paymentMethods';
import { deleteUserQrTokens } from '../../modules/qrTokens/qrTokens';
import type { ServerContext } from '../../ServerContext';
import { revokeAuthSessions } from './revokeAuthSessions';

/** Carriers reassign a number after as little as three months. */
const PHONE_TRUST_PERIOD_MS = 60 * DAY_MS;

export async function mayBeReassigned(
  tables: Tables,
  user: UserRow,
  installationId: string,
  now: Date
): Promise<boolean> {
  return (
    now.getTime() - user.phoneVerifiedAt.getTime() > PHONE_TRUST_PERIOD_MS &&
    !(await isKnownInstallation(tables, user.id, installationId))
  );
}

/** Neither holder of the number can then pay with the other's methods. Returns the number of revoked methods. */
export async function revokePreviousHolder(
  context: ServerContext,
  transaction: Transaction,
  userId: string
): Promise<number> {
  await revokeAuthSessions(context, transaction, { userId });
  await deleteUserQrTokens(transaction, userId);
  await transaction.installations.delete({ userId });
  await transaction.methodRegistrations.update(
    { userId, methodId: null, failureCode: null },
    { failureCode: 'registration_cancelled' }
  );
  return revokeMethods(transaction, { userId }, 'unknown_device');
}
