import {
  ConstraintConflictError,
  listConditions,
  type Condition,
  type FindOptions,
  type Table,
  type Where,
} from '../../../server/src/database/Table';
import type { ConflictTest } from './constraints';

export type Row = Record<string, unknown>;

/** Runs operation on a table's rows. operation replaces the array instead of mutating it, so a snapshot stays intact. */
export type RowAccessor = <Result>(
  operation: (table: { rows: Row[] }) => Result
) => Promise<Result>;

/** As in PostgreSQL, null sorts after every value. */
function compareValues(left: unknown, right: unknown): number {
  if (left === null || right === null) {
    return Number(left === null) - Number(right === null);
  }
  return (
    Number((left as number) > (right as number)) -
    Number((left as number) < (right as number))
  );
}

function compareTuples(
  left: readonly unknown[],
  right: readonly unknown[]
): number {
  return (
    left
      .map((value, index) => compareValues(value, right[index]))
      .find((order) => order !== 0) ?? 0
  );
}

const ACCEPTED_ORDERS = {
  eq: [0],
  ne: [-1, 1],
  gt: [1],
  gte: [0, 1],
  lt: [-1],
  lte: [-1, 0],
};

function testCondition(
  row: Row,
  { column, operator, value }: Condition
): boolean {
  const actual = row[column];
  if (value === null) {
    return (actual === null) === (operator === 'eq');
  }
  if (operator === 'in') {
    return (value as unknown[]).some(
      (candidate) => compareValues(actual, candidate) === 0
    );
  }
  return (
    actual !== null &&
    ACCEPTED_ORDERS[operator].includes(compareValues(actual, value))
  );
}

function filterRows(rows: Row[], where: Where<Row>): Row[] {
  const conditions = listConditions(where);
  return rows.filter((row) =>
    conditions.every((condition) => testCondition(row, condition))
  );
}

export class MemoryTable implements Table<Row> {
  constructor(
    private readonly accessRows: RowAccessor,
    private readonly constraints: ConflictTest<Row>[]
  ) {}

  async findOne(
    where: Where<Row>,
    options?: FindOptions<Row>
  ): Promise<Row | null> {
    return (await this.findMany(where, { ...options, limit: 1 }))[0] ?? null;
  }

  findMany(
    where: Where<Row>,
    { orderBy = [], direction, startAfter, limit }: FindOptions<Row> = {}
  ): Promise<Row[]> {
    const sign = direction === 'desc' ? -1 : 1;
    const getSortKey = (row: Row): unknown[] =>
      orderBy.map((column) => row[column]);
    return this.accessRows(({ rows }) =>
      filterRows(rows, where)
        .filter(
          (row) =>
            !startAfter || sign * compareTuples(getSortKey(row), startAfter) > 0
        )
        .sort(
          (left, right) =>
            sign * compareTuples(getSortKey(left), getSortKey(right))
        )
        .slice(0, limit)
        .map((row) => ({ ...row }))
    );
  }

  async count(where: Where<Row>): Promise<number> {
    return (await this.findMany(where)).length;
  }

  async sum(column: string, where: Where<Row>): Promise<number> {
    return (await this.findMany(where)).reduce(
      (total, row) => total + Number(row[column]),
      0
    );
  }

  async insert(row: Row): Promise<void> {
    if (!(await this.insertIfAbsent(row))) {
      throw new ConstraintConflictError(
        'The inserted row conflicts with an existing row'
      );
    }
  }

  insertIfAbsent(row: Row): Promise<boolean> {
    return this.accessRows((table) => {
      const isAbsent = !this.hasConflict(table.rows, row);
      table.rows = isAbsent ? [...table.rows, { ...row }] : table.rows;
      return isAbsent;
    });
  }

  upsert(keyColumns: readonly string[], rows: readonly Row[]): Promise<void> {
    const getKey = (row: Row): string =>
      JSON.stringify(keyColumns.map((column) => row[column]));
    const replacedKeys = new Set(rows.map(getKey));
    return this.accessRows((table) => {
      table.rows = [
        ...table.rows.filter((row) => !replacedKeys.has(getKey(row))),
        ...rows,
      ];
    });
  }

  update(where: Where<Row>, changes: Row): Promise<number> {
    return this.accessRows((table) => {
      const replacements = new Map(
        filterRows(table.rows, where).map((row) => [
          row,
          { ...row, ...changes },
        ])
      );
      const rows = table.rows.map((row) => replacements.get(row) ?? row);
      if (
        [...replacements.values()].some((row) => this.hasConflict(rows, row))
      ) {
        throw new ConstraintConflictError(
          'An updated row conflicts with an existing row'
        );
      }
      table.rows = rows;
      return replacements.size;
    });
  }

  delete(where: Where<Row>): Promise<number> {
    return this.accessRows((table) => {
      const deletedRows = new Set(filterRows(table.rows, where));
      table.rows = table.rows.filter((row) => !deletedRows.has(row));
      return deletedRows.size;
    });
  }

  private hasConflict(rows: Row[], row: Row): boolean {
    return rows.some(
      (other) =>
        other !== row &&
        (('id' in row && other.id === row.id) ||
          this.constraints.some((conflicts) => conflicts(row, other)))
    );
  }
}
