import type { PaymentMethod } from '@komadome/core';
import {
  deleteMethods,
  getMethod,
  setDefaultMethod,
  toPaymentMethod,
} from '../../modules/paymentMethods/paymentMethods';
import { lockUser } from '../../modules/users/users';
import type { ServerContext } from '../../ServerContext';

export function makeMethodDefault(
  { store, clock }: ServerContext,
  userId: string,
  id: string
): Promise<PaymentMethod> {
  const now = clock.now();
  return store.runTransaction(async (transaction) => {
    await lockUser(transaction, userId);
    return toPaymentMethod(
      await setDefaultMethod(
        transaction,
        await getMethod(transaction, userId, id),
        now
      ),
      now
    );
  });
}

export function deleteMethod(
  { store, clock }: ServerContext,
  userId: string,
  id: string
): Promise<void> {
  return store.runTransaction(async (transaction) => {
    await lockUser(transaction, userId);
    await getMethod(transaction, userId, id);
    await deleteMethods(transaction, { userId, id }, clock.now());
  });
}
