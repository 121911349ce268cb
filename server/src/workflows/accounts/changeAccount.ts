import type {
  FullProfile,
  PhoneVerification,
  ProfileChanges,
  User,
} from '@komadome/core';
import type { Transaction } from '../../database/Store';
import type { UserRow } from '../../database/tables';
import { copyTierToAuthSessions } from '../../modules/authSessions/authSessions';
import { consumeSmsCode } from '../../modules/smsCodes/smsCodes';
import {
  getLockedUser,
  promoteToFullMember,
  setVerifiedPhone,
  toUser,
  updateProfile,
} from '../../modules/users/users';
import type { ServerContext } from '../../ServerContext';
import type { UserCaller } from './authenticateCaller';
import { revokeAuthSessions } from './revokeAuthSessions';

export function changeLockedUser(
  { store, clock }: ServerContext,
  userId: string,
  change: (
    transaction: Transaction,
    user: UserRow,
    now: Date
  ) => Promise<UserRow>
): Promise<User> {
  return store.runTransaction(async (transaction) =>
    toUser(
      await change(
        transaction,
        await getLockedUser(transaction, userId),
        clock.now()
      )
    )
  );
}

export function changeProfile(
  context: ServerContext,
  userId: string,
  changes: ProfileChanges
): Promise<User> {
  return changeLockedUser(context, userId, (transaction, user, now) =>
    updateProfile(transaction, user, changes, now)
  );
}

export function upgradeUser(
  context: ServerContext,
  userId: string,
  profile: FullProfile
): Promise<User> {
  return changeLockedUser(context, userId, async (transaction, user, now) => {
    const member = await promoteToFullMember(transaction, user, profile, now);
    await copyTierToAuthSessions(transaction, member);
    return member;
  });
}

/** The code is checked first, so only the holder of a number learns that it has an account. */
export async function changePhone(
  context: ServerContext,
  { userId, credentialId }: UserCaller,
  verification: PhoneVerification
): Promise<User> {
  await consumeSmsCode(
    context.store,
    context.config.secretKey,
    verification,
    context.clock.now()
  );
  return changeLockedUser(context, userId, async (transaction, user, now) => {
    await revokeAuthSessions(context, transaction, {
      userId,
      id: { ne: credentialId },
    });
    return setVerifiedPhone(transaction, user, verification.phone, now);
  });
}
