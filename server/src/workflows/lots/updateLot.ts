import type { LotInput } from '@komadome/core';
import type { Tables, Transaction } from '../../database/Store';
import type { LotRow } from '../../database/tables';
import { upsertInBatches } from '../../database/upsertInBatches';
import { createLotEntry } from '../../modules/gazetteer/createEntries';
import { saveGazetteerEntries } from '../../modules/gazetteer/gazetteerEntries';
import {
  createLotRow,
  getChangeColumns,
  lockOrCreateLot,
  writeLotChanges,
} from '../../modules/lots/lots';
import { listCurrentSessions } from '../../modules/parkingSessions/parkingSessions';
import { listFreeStallNos } from '../../modules/reservations/reservations';
import type { ServerContext } from '../../ServerContext';

export async function countAvailableStalls(
  tables: Tables,
  lot: LotRow,
  now: Date
): Promise<number | null> {
  if (lot.capacity === null || !lot.hasMachineEvents) {
    return null;
  }
  if (lot.type === 'reservable') {
    return (
      await listFreeStallNos(tables, lot, {
        startMs: now.getTime(),
        endMs: now.getTime() + 1,
      })
    ).length;
  }
  const occupiedStallNos = (await listCurrentSessions(tables, lot.id)).map(
    ({ stallNo }) => stallNo
  );
  const unavailableStallNos = new Set([
    ...occupiedStallNos,
    ...(lot.reservable ? lot.reservableStallNos : []),
  ]);
  return Math.max(0, lot.capacity - unavailableStallNos.size);
}

/** Applies changes to a locked lot, recounts its available stalls and indexes it after commit. */
export async function updateLot(
  { clock, lotIndex }: ServerContext,
  transaction: Transaction,
  lot: LotRow,
  changes: Partial<LotRow>
): Promise<LotRow> {
  const now = clock.now();
  const available = await countAvailableStalls(
    transaction,
    { ...lot, ...changes },
    now
  );
  const updatedLot = await writeLotChanges(
    transaction,
    lot,
    { ...changes, available },
    now
  );
  transaction.afterCommit(() => lotIndex.applyRow(updatedLot));
  return updatedLot;
}

export function saveLot(
  context: ServerContext,
  id: string,
  input: LotInput
): Promise<LotRow> {
  return context.store.runTransaction(async (transaction) => {
    const lot = await updateLot(
      context,
      transaction,
      await lockOrCreateLot(transaction, id, input, context.clock.now()),
      input
    );
    await saveGazetteerEntries(transaction, [createLotEntry(lot)]);
    return lot;
  });
}

/** Saves many lots in a few statements. buildInput receives the locked lot, if it exists, and returns null to skip it. */
export async function saveLotBatch<Item extends { id: string }>(
  transaction: Transaction,
  items: Item[],
  buildInput: (item: Item, storedLot: LotRow | undefined) => LotInput | null,
  now: Date
): Promise<void> {
  const storedLots = await transaction.lots.findMany(
    { id: { in: items.map(({ id }) => id) } },
    { orderBy: ['id'], lock: 'wait' }
  );
  const storedById = new Map(storedLots.map((lot) => [lot.id, lot]));
  const rows: LotRow[] = [];
  for (const item of items) {
    const storedLot = storedById.get(item.id);
    const input = buildInput(item, storedLot);
    if (input) {
      const lot = storedLot
        ? { ...storedLot, ...input }
        : createLotRow(item.id, input, now);
      const available = await countAvailableStalls(transaction, lot, now);
      rows.push({ ...lot, ...getChangeColumns(lot, now), available });
    }
  }
  await upsertInBatches(transaction.lots, ['id'], rows);
  await saveGazetteerEntries(transaction, rows.map(createLotEntry));
}
