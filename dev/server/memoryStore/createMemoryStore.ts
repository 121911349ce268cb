import {
  createStore,
  type Store,
  type TableFactory,
} from '../../../server/src/database/Store';
import type { TableName } from '../../../server/src/database/tables';
import { CONSTRAINTS, type ConflictTest } from './constraints';
import { MemoryTable, type Row } from './MemoryTable';

type Scheduler = <Result>(
  operation: () => Result | Promise<Result>
) => Promise<Result>;

/** Runs transactions and single statements one at a time, and rolls back from a snapshot. */
export function createMemoryStore(): Store {
  let rowsByTable: Partial<Record<TableName, Row[]>> = {};
  let queueTail: Promise<unknown> = Promise.resolve();

  const runExclusively: Scheduler = (operation) => {
    const result = queueTail.then(operation);
    queueTail = result.catch(() => null);
    return result;
  };

  const createTableFactory =
    (schedule: Scheduler): TableFactory =>
    (name) =>
      new MemoryTable(
        (operation) =>
          schedule(() => {
            const table = { rows: rowsByTable[name] ?? [] };
            const result = operation(table);
            rowsByTable[name] = table.rows;
            return result;
          }),
        (CONSTRAINTS[name] ?? []) as unknown as ConflictTest<Row>[]
      );

  return createStore(createTableFactory(runExclusively), (operation) =>
    runExclusively(async () => {
      const snapshot = { ...rowsByTable };
      try {
        return await operation(
          createTableFactory(async (statement) => statement()),
          // There is no round trip to save.
          () => {}
        );
      } catch (error) {
        rowsByTable = snapshot;
        throw error;
      }
    })
  );
}
