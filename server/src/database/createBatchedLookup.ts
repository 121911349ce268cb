import { setImmediate } from 'node:timers/promises';
import type { Tables } from './Store';
import { matchAny, type ColumnName, type Where } from './Table';
import type { RowTypes, TableName } from './tables';

interface Batch<Row> {
  keys: Set<string>;
  rowsByKey: Promise<Map<unknown, Row>>;
}

/**
 * Returns a function that finds a row by keyColumn, which must be unique. The lookups of one turn of the event loop
 * share a query. Nothing is cached: the query starts after every one of them, so it sees each earlier commit.
 */
export function createBatchedLookup<
  Name extends TableName,
  Column extends ColumnName<RowTypes[Name]> = ColumnName<RowTypes[Name]>,
>(
  tableName: Name,
  keyColumn: NoInfer<Column>,
  columns?: readonly Column[]
): (
  tables: Tables,
  key: string
) => Promise<Pick<RowTypes[Name], Column> | null> {
  type Row = Pick<RowTypes[Name], Column>;
  const openBatches = new WeakMap<Tables, Batch<Row>>();

  async function readBatch(
    tables: Tables,
    keys: Set<string>
  ): Promise<Map<unknown, Row>> {
    await setImmediate();
    openBatches.delete(tables);
    const rows = await tables[tableName].findMany(
      { [keyColumn]: matchAny([...keys]) } as Where<RowTypes[Name]>,
      { columns }
    );
    return new Map(rows.map((row) => [row[keyColumn], row]));
  }

  return async (tables, key) => {
    let batch = openBatches.get(tables);
    if (!batch) {
      const keys = new Set<string>();
      batch = { keys, rowsByKey: readBatch(tables, keys) };
      openBatches.set(tables, batch);
    }
    batch.keys.add(key);
    return (await batch.rowsByKey).get(key) ?? null;
  };
}
