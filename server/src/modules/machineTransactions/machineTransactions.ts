import type { MachineTransaction } from '@komadome/core';
import type { Tables } from '../../database/Store';
import type { MachineTransactionRow, PaymentRow } from '../../database/tables';
import { requireFound } from '../../support/ApiError';

export type MachineTransactionKey = Pick<
  MachineTransactionRow,
  'lotId' | 'transactionId'
>;

export async function getMachineTransaction(
  tables: Tables,
  { lotId, transactionId }: MachineTransactionKey
): Promise<MachineTransactionRow> {
  return requireFound(
    await tables.machineTransactions.findOne({ lotId, transactionId })
  );
}

/** Returns candidate when its transactionId is new, and otherwise the row that was committed first. */
export async function claimMachineTransaction(
  tables: Tables,
  candidate: MachineTransactionRow
): Promise<MachineTransactionRow> {
  return (await tables.machineTransactions.insertIfAbsent(candidate))
    ? candidate
    : getMachineTransaction(tables, candidate);
}

/** payment is null when the reversal arrived first. */
export function toMachineTransaction(
  { transactionId, createdAt }: MachineTransactionRow,
  payment: PaymentRow | null
): MachineTransaction {
  if (!payment) {
    return {
      transactionId,
      paymentId: null,
      receiptNo: null,
      sessionId: null,
      status: 'failed',
      failureCode: 'transaction_reversed',
      grossYen: 0,
      ticketDiscountYen: 0,
      netYen: 0,
      retryQuote: null,
      exitDeadline: null,
      reversedAt: createdAt.toISOString(),
      refundStatus: null,
    };
  }
  return {
    ...payment,
    transactionId,
    paymentId: payment.id,
    exitDeadline: payment.exitDeadline?.toISOString() ?? null,
    reversedAt: payment.reversedAt?.toISOString() ?? null,
  };
}
