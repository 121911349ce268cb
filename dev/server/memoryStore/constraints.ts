import type { RowTypes, TableName } from '../../../server/src/database/tables';

/** Returns true when the two rows cannot both be in the table. */
export type ConflictTest<Row> = (first: Row, second: Row) => boolean;

/** As in SQL, nulls are distinct, and isIndexed is the predicate of a partial index. */
function createUniqueIndex<Row>(
  columns: (keyof Row)[],
  isIndexed: (row: Row) => boolean = () => true
): ConflictTest<Row> {
  return (first, second) =>
    columns.every(
      (column) =>
        (first[column] ?? null) !== null && first[column] === second[column]
    ) &&
    isIndexed(first) &&
    isIndexed(second);
}

/** The unique and exclusion constraints of the migrations, apart from the primary key on id. */
export const CONSTRAINTS: {
  [Name in TableName]?: ConflictTest<RowTypes[Name]>[];
} = {
  users: [createUniqueIndex(['phone']), createUniqueIndex(['memberNo'])],
  authSessions: [createUniqueIndex(['tokenHash'])],
  installations: [createUniqueIndex(['userId', 'installationId'])],
  apiKeys: [createUniqueIndex(['keyHash'])],
  smsCodes: [createUniqueIndex(['phoneHash'])],
  smsCounters: [createUniqueIndex(['date', 'subject'])],
  parkingSessions: [
    createUniqueIndex(
      ['lotId', 'stallNo'],
      (session) => session.endedAt === null
    ),
  ],
  quotes: [createUniqueIndex(['sessionId', 'quoteVersion'])],
  trackedStays: [createUniqueIndex(['userId', 'stayId'])],
  machineEvents: [createUniqueIndex(['lotId', 'eventId'])],
  machineTransactions: [createUniqueIndex(['lotId', 'transactionId'])],
  memberScans: [createUniqueIndex(['lotId', 'transactionId'])],
  gazetteerKeys: [createUniqueIndex(['entryId', 'searchKey'])],
  tickets: [createUniqueIndex(['ticketCode'])],
  pointsEntries: [createUniqueIndex(['paymentId', 'reason'])],
  tokenSeries: [
    createUniqueIndex(['userId'], (series) => series.endedAt === null),
  ],
  qrTokens: [createUniqueIndex(['tokenHash'])],
  paymentMethods: [createUniqueIndex(['userId'], (method) => method.isDefault)],
  payments: [
    createUniqueIndex(['receiptNo']),
    createUniqueIndex(['reservationId']),
    createUniqueIndex(['userId', 'idempotencyKey']),
    createUniqueIndex(
      ['sessionId'],
      (payment) => payment.reversedAt === null && payment.status !== 'failed'
    ),
  ],
  reservations: [
    (first, second) =>
      first.lotId === second.lotId &&
      first.stallNo === second.stallNo &&
      first.status !== 'cancelled' &&
      second.status !== 'cancelled' &&
      first.startAt < second.endAt &&
      second.startAt < first.endAt,
  ],
};
