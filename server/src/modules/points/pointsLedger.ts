import {
  addMonths,
  getTokyoMonthInterval,
  toTokyoMonth,
  type Page,
  type PageQuery,
  type PointsEntry,
} from '@komadome/core';
import { findPage, mapPage } from '../../database/pagination';
import type { Tables, Transaction } from '../../database/Store';
import { toTimeRange } from '../../database/Table';
import type { PointsEntryRow } from '../../database/tables';
import { generateId } from '../../support/identifiers';

const SUMMARY_MONTH_COUNT = 6;

export function appendPointsEntry(
  transaction: Transaction,
  entry: Omit<PointsEntryRow, 'id'>
): Promise<void> {
  return transaction.pointsEntries.insert({ ...entry, id: generateId() });
}

/** No balance is stored, so it cannot differ from the ledger. */
export function getPointsBalance(
  tables: Tables,
  userId: string
): Promise<number> {
  return tables.pointsEntries.sum('delta', { userId });
}

export async function listPointsEntries(
  tables: Tables,
  userId: string,
  query: PageQuery
): Promise<Page<PointsEntry>> {
  return mapPage(
    await findPage(tables.pointsEntries, { userId }, 'at', query),
    (entry) => ({ ...entry, at: entry.at.toISOString() })
  );
}

export function sumPointsByMonth(
  tables: Tables,
  userId: string,
  now: Date
): Promise<{ month: string; delta: number }[]> {
  return Promise.all(
    Array.from({ length: SUMMARY_MONTH_COUNT }, async (_value, index) => {
      const month = addMonths(
        toTokyoMonth(now),
        index + 1 - SUMMARY_MONTH_COUNT
      );
      return {
        month,
        delta: await tables.pointsEntries.sum('delta', {
          userId,
          at: toTimeRange(getTokyoMonthInterval(month)),
        }),
      };
    })
  );
}
