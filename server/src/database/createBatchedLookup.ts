import { setImmediate } from 'node:timers/promises';
import type { Tables } from './Store';
import { matchAny, type ColumnName, type Where } from './Table';
import type { RowTypes, TableName } from './tables';

/** From this size on, the query's fixed cost is a small part of each lookup. */
const SUFFICIENT_KEY_COUNT = 10;

interface Batch<Row> {
  keys: Set<string>;
  rowsByKey: Promise<Map<unknown, Row>>;
}

/**
 * Returns a function that finds a row by keyColumn, which must be unique. Lookups share a query, which starts after
 * a turn of the event loop that adds no key. Nothing is cached, so each lookup sees every earlier commit.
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
    let keyCount: number;
    do {
      keyCount = keys.size;
      await setImmediate();
    } while (keys.size > keyCount && keys.size < SUFFICIENT_KEY_COUNT);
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
