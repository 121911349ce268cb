import type { ErrorCode } from '@komadome/core';
import { createBatchedLookup } from '../../database/createBatchedLookup';
import type { Tables, Transaction } from '../../database/Store';
import { updateRow, type Where } from '../../database/Table';
import type { PaymentRow, TokenSeriesRow } from '../../database/tables';
import { requireFound } from '../../support/ApiError';
import { generateId, generateSecret } from '../../support/identifiers';

export type SeriesKey = Pick<TokenSeriesRow, 'id' | 'userId'>;

const findStateById = createBatchedLookup('tokenSeries', 'id', [
  'id',
  'userId',
  'paymentId',
  'lastRejection',
  'endedAt',
]);

export function findSeriesError(series: TokenSeriesRow): ErrorCode | null {
  if (series.paymentId) {
    return 'qr_token_used';
  }
  return series.endedAt ? 'qr_series_ended' : null;
}

export async function getSeries(
  tables: Tables,
  key: SeriesKey
): Promise<TokenSeriesRow> {
  return requireFound(await tables.tokenSeries.findOne(key));
}

/** Reads what a poll reports. Concurrent calls share a query. */
export async function getSeriesState(
  tables: Tables,
  key: SeriesKey
): Promise<Pick<TokenSeriesRow, 'paymentId' | 'lastRejection' | 'endedAt'>> {
  const series = await findStateById(tables, key.id);
  return requireFound(series?.userId === key.userId ? series : null);
}

export async function lockSeries(
  transaction: Transaction,
  id: string
): Promise<TokenSeriesRow> {
  return requireFound(
    await transaction.tokenSeries.findOne({ id }, { lock: 'wait' }),
    'qr_token_unknown'
  );
}

export async function endSeries(
  tables: Tables,
  where: Where<TokenSeriesRow>,
  now: Date
): Promise<void> {
  await tables.tokenSeries.update(
    { ...where, endedAt: null },
    { endedAt: now }
  );
}

/** series must be locked and open. With endSeries' condition, the planner could scan every open series to find its id. */
export async function endScannedSeries(
  transaction: Transaction,
  series: TokenSeriesRow,
  payment: PaymentRow
): Promise<void> {
  await updateRow(transaction.tokenSeries, series, {
    endedAt: payment.createdAt,
    paymentId: payment.id,
  });
}

export function createSeriesRow(
  fields: Pick<
    TokenSeriesRow,
    'userId' | 'authSessionId' | 'methodId' | 'ticketIds'
  >,
  now: Date
): TokenSeriesRow {
  return {
    id: generateId(),
    tokenSeed: generateSecret(),
    latestValidFrom: now,
    paymentId: null,
    lastRejection: null,
    endedAt: null,
    ...fields,
  };
}

/** Replaces the user's open series. The user's row must be locked. */
export async function startSeries(
  transaction: Transaction,
  series: TokenSeriesRow
): Promise<void> {
  await Promise.all([
    endSeries(transaction, { userId: series.userId }, series.latestValidFrom),
    transaction.tokenSeries.insert(series),
  ]);
}

export async function recordRejection(
  tables: Tables,
  id: string,
  code: ErrorCode,
  now: Date
): Promise<void> {
  await tables.tokenSeries.update(
    { id, endedAt: null },
    { lastRejection: { code, at: now.toISOString() } }
  );
}
