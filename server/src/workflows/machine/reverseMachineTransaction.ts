import { MINUTE_MS, type MachineTransaction } from '@komadome/core';
import {
  claimMachineTransaction,
  toMachineTransaction,
  type MachineTransactionKey,
} from '../../modules/machineTransactions/machineTransactions';
import { lockSession } from '../../modules/parkingSessions/parkingSessions';
import { getPayment } from '../../modules/payments/payments';
import type { ServerContext } from '../../ServerContext';
import { ApiError, requireFound } from '../../support/ApiError';
import { advancePayment } from '../payments/advancePayment';
import { lockPayment } from '../payments/lockPayment';
import { isReversible, reversePayment } from '../payments/reversePayment';

const REVERSAL_WINDOW_MS = 15 * MINUTE_MS;

/** An unknown transactionId is recorded, so that its late payment is refused. */
export async function reverseMachineTransaction(
  context: ServerContext,
  key: MachineTransactionKey
): Promise<MachineTransaction> {
  const now = context.clock.now();
  const machineTransaction = await claimMachineTransaction(context.store, {
    ...key,
    paymentId: null,
    createdAt: now,
  });
  const { paymentId } = machineTransaction;
  if (!paymentId) {
    return toMachineTransaction(machineTransaction, null);
  }
  const payment = await context.store.runTransaction(async (transaction) => {
    const locked = await lockPayment(
      context,
      transaction,
      await getPayment(transaction, { id: paymentId })
    );
    const session = await lockSession(transaction, {
      id: requireFound(locked.payment.sessionId),
    });
    const isWindowClosed =
      session.endedAt !== null ||
      now.getTime() - locked.payment.createdAt.getTime() > REVERSAL_WINDOW_MS;
    if (isReversible(locked.payment) && isWindowClosed) {
      throw new ApiError('reversal_window_closed');
    }
    return reversePayment(context, transaction, locked, 'machine');
  });
  return toMachineTransaction(
    machineTransaction,
    await advancePayment(context, payment)
  );
}
