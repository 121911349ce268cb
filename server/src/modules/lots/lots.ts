import { getLotStatus, type Lot, type LotInput } from '@komadome/core';
import type { Tables, Transaction } from '../../database/Store';
import { updateRow } from '../../database/Table';
import type { LotRow } from '../../database/tables';
import { ApiError, requireFound } from '../../support/ApiError';

export function toLot({
  nameKana,
  hasMachineEvents,
  version,
  changeNo,
  updatedAt,
  ...fields
}: LotRow): Lot {
  const stallCount =
    fields.type === 'reservable'
      ? fields.reservableStallNos.length
      : fields.capacity;
  return {
    ...fields,
    status: getLotStatus(fields.available, stallCount),
    updatedAt: updatedAt.toISOString(),
  };
}

export async function getLot(tables: Tables, id: string): Promise<LotRow> {
  return requireFound(await tables.lots.findOne({ id }), 'lot_not_found');
}

export async function getFacility(tables: Tables, id: string): Promise<LotRow> {
  const lot = await getLot(tables, id);
  if (lot.type !== 'partner') {
    throw new ApiError('facility_not_partner');
  }
  return lot;
}

export async function lockLot(
  transaction: Transaction,
  id: string
): Promise<LotRow> {
  return requireFound(
    await transaction.lots.findOne({ id }, { lock: 'wait' }),
    'lot_not_found'
  );
}

export function createLotRow(id: string, input: LotInput, now: Date): LotRow {
  return {
    ...input,
    id,
    available: null,
    hasMachineEvents: false,
    version: 0,
    changeNo: null,
    updatedAt: now,
  };
}

/** Returns the columns that every write to lot sets, so that each instance's index notices it. */
export function getChangeColumns(lot: LotRow, now: Date): Partial<LotRow> {
  return { version: lot.version + 1, changeNo: null, updatedAt: now };
}

export async function lockOrCreateLot(
  transaction: Transaction,
  id: string,
  input: LotInput,
  now: Date
): Promise<LotRow> {
  await transaction.lots.insertIfAbsent(createLotRow(id, input, now));
  return lockLot(transaction, id);
}

/** lot must be locked. */
export function writeLotChanges(
  transaction: Transaction,
  lot: LotRow,
  changes: Partial<LotRow>,
  now: Date
): Promise<LotRow> {
  return updateRow(transaction.lots, lot, {
    ...changes,
    ...getChangeColumns(lot, now),
  });
}
