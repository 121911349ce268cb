import type { ColumnName, Table } from './Table';

const MAX_BATCH_SIZE = 256;

/** Upserts any number of rows. Batch sizes are powers of two, because each size is a prepared statement of its own. */
export async function upsertInBatches<Row>(
  table: Table<Row>,
  keyColumns: readonly ColumnName<Row>[],
  rows: readonly Row[]
): Promise<void> {
  const statements: Promise<void>[] = [];
  let offset = 0;
  while (offset < rows.length) {
    const batchSize = Math.min(
      MAX_BATCH_SIZE,
      2 ** Math.floor(Math.log2(rows.length - offset))
    );
    statements.push(
      table.upsert(keyColumns, rows.slice(offset, offset + batchSize))
    );
    offset += batchSize;
  }
  await Promise.all(statements);
}
