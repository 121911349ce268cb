import type { Tables, Transaction } from '../../database/Store';
import type { MemberScanRow } from '../../database/tables';
import { requireFound } from '../../support/ApiError';

export async function hasMemberScan(
  tables: Tables,
  key: Pick<MemberScanRow, 'lotId' | 'transactionId' | 'userId'>
): Promise<boolean> {
  return (await tables.memberScans.findOne(key)) !== null;
}

/** Returns false for a repeat, and throws when transactionId was used for another member or amount. */
export async function recordMemberScan(
  transaction: Transaction,
  { scannedAt, ...scan }: MemberScanRow
): Promise<boolean> {
  const isNew = await transaction.memberScans.insertIfAbsent({
    ...scan,
    scannedAt,
  });
  if (!isNew) {
    requireFound(
      await transaction.memberScans.findOne(scan),
      'idempotency_conflict'
    );
  }
  return isNew;
}
