import type { Table } from './Table';
import { TABLE_NAMES, type RowTypes, type TableName } from './tables';

export type Tables = { readonly [Name in TableName]: Table<RowTypes[Name]> };

/** Statements run in the order in which they are started, and those started together share one round trip. */
export interface Transaction extends Tables {
  /** Runs callback once the transaction has committed, and never after a rollback. */
  afterCommit(callback: () => void): void;
  /** Commits in the round trip of the statements that are already started, unless one fails. None may follow. */
  commitEarly(): void;
}

export interface Store extends Tables {
  /** Commits when operation resolves and rolls back when it rejects. operation must use only its transaction. */
  runTransaction<Result>(
    operation: (transaction: Transaction) => Promise<Result>
  ): Promise<Result>;
}

export type TableFactory = (name: TableName) => Table<Record<string, unknown>>;

/** Runs operation atomically on the tables that its factory creates. */
export type TransactionRunner = <Result>(
  operation: (
    createTable: TableFactory,
    commitEarly: Transaction['commitEarly']
  ) => Promise<Result>
) => Promise<Result>;

/** Exposes each table as a property, created on access because a transaction uses few of them. */
class TableSet {
  constructor(private readonly createTable: TableFactory) {}

  static {
    for (const name of TABLE_NAMES) {
      Object.defineProperty(this.prototype, name, {
        get(this: TableSet) {
          return this.createTable(name);
        },
      });
    }
  }
}

function createTables(createTable: TableFactory): Tables {
  return new TableSet(createTable) as TableSet & Tables;
}

export function createStore(
  createTable: TableFactory,
  runAtomically: TransactionRunner
): Store {
  const runTransaction: Store['runTransaction'] = async (operation) => {
    const callbacks: (() => void)[] = [];
    const afterCommit: Transaction['afterCommit'] = (callback) =>
      callbacks.push(callback);
    const result = await runAtomically((createTransactionTable, commitEarly) =>
      operation(
        Object.assign(createTables(createTransactionTable), {
          afterCommit,
          commitEarly,
        })
      )
    );
    callbacks.forEach((callback) => callback());
    return result;
  };
  return Object.assign(createTables(createTable), { runTransaction });
}
