import type { TimeInterval } from '@komadome/core';

export interface Comparison<Value> {
  ne?: Value;
  gt?: NonNullable<Value>;
  gte?: NonNullable<Value>;
  lt?: NonNullable<Value>;
  lte?: NonNullable<Value>;
  in?: readonly NonNullable<Value>[];
}

/** Conditions joined by AND. A bare value tests equality, and null tests IS NULL. */
export type Where<Row> = {
  [Column in keyof Row]?: Row[Column] | Comparison<Row[Column]>;
};
export type ColumnName<Row> = keyof Row & string;

export interface FindOptions<Row> {
  orderBy?: readonly ColumnName<Row>[];
  direction?: 'asc' | 'desc';
  /** Values of the orderBy columns; only rows that sort after them match. */
  startAfter?: readonly unknown[];
  limit?: number;
  /** Locks the rows until the transaction ends. skipLocked omits rows that another transaction holds. */
  lock?: 'wait' | 'skipLocked';
}

export interface ProjectionOptions<Row, Column> extends FindOptions<Row> {
  /** The columns to read; all by default. */
  columns?: readonly Column[];
}

/** The repository of one table. It only reads and writes; every rule is in a module or workflow. */
export interface Table<Row> {
  findOne(where: Where<Row>, options?: FindOptions<Row>): Promise<Row | null>;
  findOne<Column extends ColumnName<Row>>(
    where: Where<Row>,
    options: ProjectionOptions<Row, Column>
  ): Promise<Pick<Row, Column> | null>;
  findMany(where: Where<Row>, options?: FindOptions<Row>): Promise<Row[]>;
  findMany<Column extends ColumnName<Row>>(
    where: Where<Row>,
    options: ProjectionOptions<Row, Column>
  ): Promise<Pick<Row, Column>[]>;
  count(where: Where<Row>): Promise<number>;
  sum(column: ColumnName<Row>, where: Where<Row>): Promise<number>;
  insert(row: Row): Promise<void>;
  /** Returns false, and writes nothing, when row conflicts with a unique or exclusion constraint. */
  insertIfAbsent(row: Row): Promise<boolean>;
  /** Inserts rows, replacing those that have the same keyColumns. */
  upsert(
    keyColumns: readonly ColumnName<Row>[],
    rows: readonly Row[]
  ): Promise<void>;
  /** Returns the number of updated rows. */
  update(where: Where<Row>, changes: Partial<Row>): Promise<number>;
  /** Returns the number of deleted rows. */
  delete(where: Where<Row>): Promise<number>;
}

/** Thrown by insert and update for a violation of a unique or exclusion constraint. */
export class ConstraintConflictError extends Error {}

export interface Condition {
  column: string;
  operator: keyof Comparison<unknown> | 'eq';
  value: unknown;
}

/** Throws for an undefined value, because ignoring it would widen an owner-scoped query. */
export function listConditions(where: object): Condition[] {
  const conditions: Condition[] = [];
  for (const [column, test] of Object.entries(where)) {
    const isComparison =
      typeof test === 'object' && test !== null && !(test instanceof Date);
    for (const [operator, value] of Object.entries<unknown>(
      isComparison ? test : { eq: test }
    )) {
      if (value === undefined) {
        throw new TypeError(`where.${column} must not be undefined`);
      }
      conditions.push({
        column,
        operator: operator as Condition['operator'],
        value,
      });
    }
  }
  return conditions;
}

/** Writes changes to row and returns the row as changed. */
export async function updateRow<Row extends { id: string }>(
  table: Table<Row>,
  row: Row,
  changes: NoInfer<Partial<Row>>
): Promise<Row> {
  await table.update({ id: row.id } as Where<Row>, changes);
  return { ...row, ...changes };
}

/** Tests one value by equality, because PostgreSQL reuses that plan but plans a short list anew each time. */
export function matchAny(values: string[]): string | Comparison<string> {
  return values.length === 1 ? String(values[0]) : { in: values };
}

export function toTimeRange({
  startMs,
  endMs,
}: TimeInterval): Comparison<Date> {
  return { gte: new Date(startMs), lt: new Date(endMs) };
}
