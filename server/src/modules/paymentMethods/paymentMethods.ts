import { getMethodStatus, type PaymentMethod } from '@komadome/core';
import type { Tables, Transaction } from '../../database/Store';
import { updateRow } from '../../database/Table';
import type { PaymentMethodRow } from '../../database/tables';
import { ApiError, requireFound } from '../../support/ApiError';

// Functions that take a Transaction need the user's row locked, which serialises changes of the default.

const MAX_METHODS_PER_USER = 20;

export function toPaymentMethod(
  method: PaymentMethodRow,
  now: Date
): PaymentMethod {
  // Only a card that passed 3-D Secure is stored.
  return {
    ...method,
    threeDSReady: method.kind === 'card',
    status: getMethodStatus(method, now),
  };
}

export function listMethods(
  tables: Tables,
  userId: string
): Promise<PaymentMethodRow[]> {
  return tables.paymentMethods.findMany(
    { userId, deletedAt: null },
    { orderBy: ['createdAt', 'id'] }
  );
}

export async function getMethod(
  tables: Tables,
  userId: string,
  id: string
): Promise<PaymentMethodRow> {
  return requireFound(
    await tables.paymentMethods.findOne({ id, userId, deletedAt: null }),
    'method_not_found'
  );
}

export async function findDefaultMethodId(
  tables: Tables,
  userId: string
): Promise<string | null> {
  const method = await tables.paymentMethods.findOne(
    { userId, isDefault: true },
    { columns: ['id'] }
  );
  return method?.id ?? null;
}

export async function findCapacityError(
  tables: Tables,
  userId: string
): Promise<'method_limit_reached' | null> {
  const methodCount = await tables.paymentMethods.count({
    userId,
    deletedAt: null,
  });
  return methodCount >= MAX_METHODS_PER_USER ? 'method_limit_reached' : null;
}

export async function setDefaultMethod(
  transaction: Transaction,
  method: PaymentMethodRow,
  now: Date
): Promise<PaymentMethodRow> {
  const status = getMethodStatus(method, now);
  if (status !== 'active') {
    throw new ApiError(`method_${status}`);
  }
  await transaction.paymentMethods.update(
    { userId: method.userId, isDefault: true },
    { isDefault: false }
  );
  return updateRow(transaction.paymentMethods, method, { isDefault: true });
}

/** Makes the newest active method the default when no active method is. */
async function ensureActiveDefault(
  transaction: Transaction,
  userId: string,
  now: Date
): Promise<void> {
  const activeMethods = (await listMethods(transaction, userId)).filter(
    (method) => getMethodStatus(method, now) === 'active'
  );
  const newestMethod = activeMethods.at(-1);
  if (newestMethod && !activeMethods.some((method) => method.isDefault)) {
    await setDefaultMethod(transaction, newestMethod, now);
  }
}

/** Hides the methods at once; a job removes them at the processor. */
export async function deleteMethods(
  transaction: Transaction,
  where: { userId: string; id?: string | { ne: string }; fingerprint?: string },
  now: Date
): Promise<void> {
  await transaction.paymentMethods.update(
    { ...where, deletedAt: null },
    { deletedAt: now, isDefault: false }
  );
  await ensureActiveDefault(transaction, where.userId, now);
}

/** Replaces an earlier registration of the same card or wallet account. */
export async function addMethod(
  transaction: Transaction,
  method: PaymentMethodRow,
  now: Date
): Promise<void> {
  await transaction.paymentMethods.insert(method);
  await deleteMethods(
    transaction,
    {
      userId: method.userId,
      fingerprint: method.fingerprint,
      id: { ne: method.id },
    },
    now
  );
}

/** Returns the number of revoked methods. */
export function revokeMethods(
  tables: Tables,
  where: { userId: string } | { providerRef: string },
  revocationReason: PaymentMethod['revocationReason']
): Promise<number> {
  return tables.paymentMethods.update(
    { ...where, status: 'active', deletedAt: null },
    { status: 'revoked', revocationReason }
  );
}

/** Keeps only the providerRef of methods that still await removal at the processor. */
export async function eraseMethodDetails(
  transaction: Transaction,
  userId: string
): Promise<void> {
  await transaction.paymentMethods.update(
    { userId },
    { brand: null, last4: null, expMonth: null, expYear: null, fingerprint: '' }
  );
}
