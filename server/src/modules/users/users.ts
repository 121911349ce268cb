import {
  appendLuhnCheckDigit,
  isBirthDateInPast,
  MEMBER_NO_LENGTH,
  type FullProfile,
  type ProfileChanges,
  type User,
} from '@komadome/core';
import type { Tables, Transaction } from '../../database/Store';
import { ConstraintConflictError, updateRow } from '../../database/Table';
import type { UserRow } from '../../database/tables';
import { ApiError, requireFound } from '../../support/ApiError';
import { generateDigits, generateId } from '../../support/identifiers';

const EMPTY_PROFILE = {
  memberNo: null,
  nickname: null,
  name: null,
  email: null,
  birthDate: null,
};

export function toUser(user: UserRow): User {
  return {
    ...user,
    phone: user.phone ?? '',
    phoneVerifiedAt: user.phoneVerifiedAt.toISOString(),
    createdAt: user.createdAt.toISOString(),
    deletedAt: user.deletedAt?.toISOString() ?? null,
  };
}

export async function getUser(tables: Tables, id: string): Promise<UserRow> {
  return requireFound(
    await tables.users.findOne({ id, deletedAt: null }),
    'unauthenticated'
  );
}

export async function lockUser(
  transaction: Transaction,
  id: string
): Promise<void> {
  requireFound(
    await transaction.users.findOne(
      { id, deletedAt: null },
      { lock: 'wait', columns: ['id'] }
    ),
    'unauthenticated'
  );
}

export async function getLockedUser(
  transaction: Transaction,
  id: string
): Promise<UserRow> {
  return requireFound(
    await transaction.users.findOne({ id, deletedAt: null }, { lock: 'wait' }),
    'unauthenticated'
  );
}

/** Returns the locked user of phone, creating a light user when there is none. */
export async function lockOrCreateUser(
  transaction: Transaction,
  phone: string,
  now: Date
): Promise<UserRow> {
  await transaction.users.insertIfAbsent({
    ...EMPTY_PROFILE,
    id: generateId(),
    phone,
    phoneVerifiedAt: now,
    tier: 'light',
    createdAt: now,
    deletedAt: null,
    anonymisedAt: null,
  });
  // A deletion or phone change can free the number while this transaction waits for the lock.
  return (
    (await transaction.users.findOne({ phone }, { lock: 'wait' })) ??
    lockOrCreateUser(transaction, phone, now)
  );
}

export async function setVerifiedPhone(
  transaction: Transaction,
  user: UserRow,
  phone: string,
  now: Date
): Promise<UserRow> {
  try {
    return await updateRow(transaction.users, user, {
      phone,
      phoneVerifiedAt: now,
    });
  } catch (error) {
    throw error instanceof ConstraintConflictError
      ? new ApiError('phone_in_use')
      : error;
  }
}

export async function updateProfile(
  transaction: Transaction,
  user: UserRow,
  changes: ProfileChanges,
  now: Date
): Promise<UserRow> {
  if (changes.birthDate && !isBirthDateInPast(changes.birthDate, now)) {
    throw new ApiError('invalid_birth_date');
  }
  const { nickname, name, email, birthDate } = { ...user, ...changes };
  return updateRow(transaction.users, user, {
    nickname,
    name,
    email,
    birthDate,
  });
}

async function generateMemberNo(tables: Tables): Promise<string> {
  const memberNo = appendLuhnCheckDigit(generateDigits(MEMBER_NO_LENGTH - 1));
  return (await tables.users.findOne({ memberNo }))
    ? generateMemberNo(tables)
    : memberNo;
}

/** A repeat keeps the memberNo. */
export async function promoteToFullMember(
  transaction: Transaction,
  user: UserRow,
  profile: FullProfile,
  now: Date
): Promise<UserRow> {
  return updateRow(
    transaction.users,
    await updateProfile(transaction, user, profile, now),
    {
      tier: 'full',
      memberNo: user.memberNo ?? (await generateMemberNo(transaction)),
    }
  );
}

export function markUserDeleted(
  transaction: Transaction,
  user: UserRow,
  now: Date
): Promise<UserRow> {
  return updateRow(transaction.users, user, { phone: null, deletedAt: now });
}

export async function eraseProfile(
  transaction: Transaction,
  user: UserRow,
  now: Date
): Promise<void> {
  await updateRow(transaction.users, user, {
    ...EMPTY_PROFILE,
    anonymisedAt: now,
  });
}
