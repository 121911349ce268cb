import { addMilliseconds, DAY_MS, type DeviceDetails } from '@komadome/core';
import { createBatchedLookup } from '../../database/createBatchedLookup';
import type { Tables, Transaction } from '../../database/Store';
import type { Where } from '../../database/Table';
import type { AuthSessionRow, UserRow } from '../../database/tables';
import {
  computeHash,
  generateId,
  generateSecret,
} from '../../support/identifiers';

const BEARER_TOKEN_PREFIX = 'kmu_';
/** An auth session expires after this long without use. */
const IDLE_TTL_MS = 180 * DAY_MS;

const findByTokenHash = createBatchedLookup('authSessions', 'tokenHash', [
  'tokenHash',
  'id',
  'userId',
  'tier',
  'expiresAt',
]);

export function isUserBearerToken(credential: string): boolean {
  return credential.startsWith(BEARER_TOKEN_PREFIX);
}

export async function isKnownInstallation(
  tables: Tables,
  userId: string,
  installationId: string
): Promise<boolean> {
  return (
    (await tables.installations.findOne({ userId, installationId })) !== null
  );
}

/** Returns the bearer token, which is stored only as a hash. */
export async function createAuthSession(
  transaction: Transaction,
  user: UserRow,
  device: DeviceDetails,
  now: Date
): Promise<string> {
  const token = BEARER_TOKEN_PREFIX + generateSecret();
  const installation = {
    userId: user.id,
    installationId: device.installationId,
  };
  await transaction.installations.upsert(
    ['userId', 'installationId'],
    [{ ...installation, device, lastSignInAt: now }]
  );
  await transaction.authSessions.insert({
    ...installation,
    id: generateId(),
    tokenHash: computeHash(token),
    tier: user.tier,
    expiresAt: addMilliseconds(now, IDLE_TTL_MS),
  });
  return token;
}

/** Extends the auth session's expiry, at most once a day. */
export async function findAuthSession(
  tables: Tables,
  token: string,
  now: Date
): ReturnType<typeof findByTokenHash> {
  const authSession = await findByTokenHash(tables, computeHash(token));
  if (!authSession || authSession.expiresAt <= now) {
    return null;
  }
  if (authSession.expiresAt < addMilliseconds(now, IDLE_TTL_MS - DAY_MS)) {
    await tables.authSessions.update(
      { id: authSession.id },
      { expiresAt: addMilliseconds(now, IDLE_TTL_MS) }
    );
  }
  return authSession;
}

export async function copyTierToAuthSessions(
  transaction: Transaction,
  { id, tier }: UserRow
): Promise<void> {
  await transaction.authSessions.update({ userId: id }, { tier });
}

/** Returns the ids of the deleted auth sessions. */
export async function deleteAuthSessions(
  transaction: Transaction,
  where: Where<AuthSessionRow>
): Promise<string[]> {
  const ids = (await transaction.authSessions.findMany(where)).map(
    ({ id }) => id
  );
  await transaction.authSessions.delete({ id: { in: ids } });
  return ids;
}
