import {
  CamelCasePlugin,
  DummyDriver,
  Kysely,
  PostgresAdapter,
  PostgresIntrospector,
  PostgresQueryCompiler,
  sql,
  type Compilable,
  type RawBuilder,
  type SqlBool,
} from 'kysely';
import type { Condition, FindOptions } from '../Table';

type UntypedRow = Record<string, unknown>;

/** Everything that determines a statement's SQL. Numbers are 1-based parameter indexes, and a null index means IS NULL. */
export type StatementShape = { table: string } & (
  | ({
      kind: 'select';
      where: WhereShape;
      columns?: readonly string[];
      startAfter?: number[];
      /** 'first' is a literal LIMIT 1, for which the planner picks a fast-start plan. */
      limit?: number | 'first';
    } & Pick<FindOptions<UntypedRow>, 'orderBy' | 'direction' | 'lock'>)
  | { kind: 'aggregate'; where: WhereShape; sumColumn?: string }
  | {
      kind: 'insert';
      rows: Record<string, number>[];
      onConflict?: 'ignore' | readonly string[];
    }
  | { kind: 'update'; where: WhereShape; changes: Record<string, number> }
  | { kind: 'delete'; where: WhereShape }
);
export type WhereShape = [
  column: string,
  operator: Condition['operator'],
  parameterIndex: number | null,
][];

const SQL_OPERATORS = {
  eq: '=',
  ne: '<>',
  gt: '>',
  gte: '>=',
  lt: '<',
  lte: '<=',
  in: '= any',
};

const queryBuilder = new Kysely<Record<string, UntypedRow>>({
  dialect: {
    createAdapter: () => new PostgresAdapter(),
    createDriver: () => new DummyDriver(),
    createIntrospector: (database) => new PostgresIntrospector(database),
    createQueryCompiler: () => new PostgresQueryCompiler(),
  },
  plugins: [new CamelCasePlugin()],
});

function buildParameter(index: number): RawBuilder<unknown> {
  return sql.raw(`$${index}`);
}

function buildAssignments(indexes: Record<string, number>): UntypedRow {
  return Object.fromEntries(
    Object.entries(indexes).map(([column, index]) => [
      column,
      buildParameter(index),
    ])
  );
}

function buildWhere(where: WhereShape): RawBuilder<SqlBool> {
  const tests = where.map(([column, operator, index]) =>
    index === null
      ? sql`${sql.ref(column)} ${sql.raw(operator === 'ne' ? 'is not null' : 'is null')}`
      : sql`${sql.ref(column)} ${sql.raw(SQL_OPERATORS[operator])} (${buildParameter(index)})`
  );
  return tests.length > 0 ? sql`${sql.join(tests, sql` and `)}` : sql`true`;
}

function buildSelect({
  table,
  where,
  columns,
  orderBy = [],
  direction = 'asc',
  startAfter,
  limit,
  lock,
}: StatementShape & { kind: 'select' }): Compilable {
  const source = queryBuilder.selectFrom(table).where(buildWhere(where));
  let query = columns ? source.select(columns) : source.selectAll();
  if (startAfter) {
    const sortKey = sql.join(orderBy.map((column) => sql.ref(column)));
    query = query.where(
      sql`(${sortKey})`,
      direction === 'asc' ? '>' : '<',
      sql`(${sql.join(startAfter.map(buildParameter))})`
    );
  }
  for (const column of orderBy) {
    query = query.orderBy(sql.ref(column), direction);
  }
  if (limit !== undefined) {
    query = query.limit(
      limit === 'first' ? sql.lit(1) : buildParameter(limit).$castTo<number>()
    );
  }
  // FOR NO KEY UPDATE does not block the foreign key checks of other transactions.
  query = lock ? query.forNoKeyUpdate() : query;
  return lock === 'skipLocked' ? query.skipLocked() : query;
}

function buildInsert({
  table,
  rows,
  onConflict,
}: StatementShape & { kind: 'insert' }): Compilable {
  const query = queryBuilder
    .insertInto(table)
    .values(rows.map(buildAssignments));
  if (!onConflict) {
    return query;
  }
  const replacements = Object.keys(rows[0] ?? {}).map((column) => [
    column,
    sql.ref(`excluded.${column}`),
  ]);
  return query.onConflict((conflict) =>
    onConflict === 'ignore'
      ? conflict.doNothing()
      : conflict
          .columns(onConflict)
          .doUpdateSet(Object.fromEntries(replacements))
  );
}

function buildQuery(shape: StatementShape): Compilable {
  switch (shape.kind) {
    case 'select':
      return buildSelect(shape);
    case 'aggregate':
      return queryBuilder
        .selectFrom(shape.table)
        .select(
          (shape.sumColumn
            ? sql`coalesce(sum(${sql.ref(shape.sumColumn)}), 0)`
            : sql`count(*)`
          ).as('total')
        )
        .where(buildWhere(shape.where));
    case 'insert':
      return buildInsert(shape);
    case 'update':
      return queryBuilder
        .updateTable(shape.table)
        .set(buildAssignments(shape.changes))
        .where(buildWhere(shape.where));
    case 'delete':
      return queryBuilder
        .deleteFrom(shape.table)
        .where(buildWhere(shape.where));
  }
}

export function buildStatement(shape: StatementShape): string {
  return buildQuery(shape).compile().sql;
}
