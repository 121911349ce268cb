import type { LotInput } from '@komadome/core';
import { isDeepStrictEqual } from 'node:util';
import type { Store } from '../../database/Store';
import type { Clock } from '../../support/Clock';
import { saveLotBatch } from '../../workflows/lots/updateLot';
import type { CsvSource } from '../csvTable';
import { buildLotInput } from './buildLotInput';
import { findStoredLots } from './findStoredLots';
import { groupLotRows, type LotDraft } from './groupLotRows';
import type { LotIssues } from './LotIssues';
import { readLotFile } from './readLotFile';

const BATCH_SIZE = 512;

export interface LotImportOptions extends CsvSource {
  isDryRun: boolean;
  clock: Clock;
  onProgress(stage: 'read' | 'checked' | 'written', count: number): void;
}

export interface LotChange {
  id: string;
  name: string;
  /** null for a new lot. */
  changedFields: string[] | null;
}

export interface LotImportResult {
  lotCount: number;
  withoutTariffCount: number;
  changes: LotChange[];
  ignoredHeaders: string[];
}

interface PlannedChange extends LotChange {
  draft: LotDraft;
}

function listChangedFields(input: LotInput, storedLot: LotInput): string[] {
  return (Object.keys(input) as (keyof LotInput)[]).filter(
    (field) => !isDeepStrictEqual(input[field], storedLot[field])
  );
}

/** Takes no lock, so neither a dry run nor an unchanged lot delays a payment machine. */
async function planChanges(
  store: Store,
  drafts: LotDraft[],
  issues: LotIssues,
  { onProgress }: LotImportOptions
): Promise<{ changes: PlannedChange[]; withoutTariffCount: number }> {
  const claimedIds = new Set(drafts.map(({ id }) => id));
  const changes: PlannedChange[] = [];
  let withoutTariffCount = 0;
  for (let offset = 0; offset < drafts.length; offset += BATCH_SIZE) {
    const batch = drafts.slice(offset, offset + BATCH_SIZE);
    const storedLots = await findStoredLots(store, batch, claimedIds, issues);
    for (const [draft, storedLot] of storedLots) {
      const input = buildLotInput(draft, storedLot, issues);
      if (!input) {
        continue;
      }
      withoutTariffCount += Number(input.feeRules.length === 0);
      const changedFields = storedLot
        ? listChangedFields(input, storedLot)
        : null;
      if (changedFields?.length !== 0) {
        const { id } = storedLot ?? draft;
        changes.push({ id, name: input.name, changedFields, draft });
      }
    }
    onProgress('checked', offset + batch.length);
  }
  issues.throwIfAny();
  return { changes, withoutTariffCount };
}

/** Applies each draft again to the locked lot, which may have changed since planChanges. */
function writeChanges(
  store: Store,
  changes: PlannedChange[],
  issues: LotIssues,
  { clock, onProgress }: LotImportOptions
): Promise<void> {
  // Concurrent imports lock in the same order.
  const sortedChanges = [...changes].sort((left, right) =>
    left.id < right.id ? -1 : 1
  );
  return store.runTransaction(async (transaction) => {
    for (let offset = 0; offset < changes.length; offset += BATCH_SIZE) {
      const batch = sortedChanges.slice(offset, offset + BATCH_SIZE);
      await saveLotBatch(
        transaction,
        batch,
        ({ draft }, storedLot) => buildLotInput(draft, storedLot, issues),
        clock.now()
      );
      issues.throwIfAny();
      onProgress('written', offset + batch.length);
    }
  });
}

/** Creates and updates the lots of a CSV file in one transaction, or throws ImportError and changes nothing. */
export async function importLots(
  store: Store,
  options: LotImportOptions
): Promise<LotImportResult> {
  const { rows, ignoredHeaders, issues } = await readLotFile(
    options,
    (rowCount) => options.onProgress('read', rowCount)
  );
  const drafts = await groupLotRows(rows, issues);
  const plan = await planChanges(store, drafts, issues, options);
  if (!options.isDryRun) {
    await writeChanges(store, plan.changes, issues, options);
  }
  return { ...plan, lotCount: drafts.length, ignoredHeaders };
}
