import { MINUTE_MS, type PhoneVerification } from '@komadome/core';
import { consumeSmsCode } from '../../modules/smsCodes/smsCodes';
import type { ServerContext } from '../../ServerContext';
import { ApiError } from '../../support/ApiError';
import { computeHash, computeKeyedHash } from '../../support/identifiers';
import { deleteAccount } from './deleteAccount';

const DELETION_TOKEN_TTL_MS = 10 * MINUTE_MS;

function buildDeletionToken(
  secretKey: string,
  userId: string,
  expiresAtMs: number
): string {
  const claims = `${userId}.${expiresAtMs}`;
  const signature = computeKeyedHash(secretKey, `deletion:${claims}`);
  return `${claims}.${signature.toString('base64url')}`;
}

/**
 * Exchanges an SMS code for a token that can only delete the number's account. Returns null when it has none.
 * It is no sign-in: it creates no user, and leaves the phoneVerifiedAt that the reassigned-number rule reads.
 */
export async function issueDeletionToken(
  { store, clock, config }: ServerContext,
  verification: PhoneVerification
): Promise<string | null> {
  const now = clock.now();
  await consumeSmsCode(store, config.secretKey, verification, now);
  const user = await store.users.findOne({ phone: verification.phone });
  const expiresAtMs = now.getTime() + DELETION_TOKEN_TTL_MS;
  return user && buildDeletionToken(config.secretKey, user.id, expiresAtMs);
}

/** A repeat, such as a double click or a reload, succeeds and changes nothing. */
export async function redeemDeletionToken(
  context: ServerContext,
  deletionToken: string
): Promise<void> {
  const [userId = '', expiry] = deletionToken.split('.');
  const expiresAtMs = Number(expiry);
  const expectedToken = buildDeletionToken(
    context.config.secretKey,
    userId,
    expiresAtMs
  );
  // Comparing hashes keeps the duration independent of the expected signature.
  if (
    computeHash(deletionToken) !== computeHash(expectedToken) ||
    expiresAtMs <= context.clock.now().getTime()
  ) {
    throw new ApiError('deletion_confirmation_expired');
  }
  try {
    await deleteAccount(context, userId);
  } catch (error) {
    const isAlreadyDeleted =
      error instanceof ApiError && error.code === 'unauthenticated';
    if (!isAlreadyDeleted) {
      throw error;
    }
  }
}
