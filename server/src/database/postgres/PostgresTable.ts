import {
  listConditions,
  type FindOptions,
  type ProjectionOptions,
  type Table,
  type Where,
} from '../Table';
import type { WhereShape } from './buildStatement';
import {
  executeStatement,
  type Connection,
  type StatementResult,
} from './executeStatement';

type Row = Record<string, unknown>;

/** Collects a statement's values. Each method returns its argument with parameter indexes in place of values. */
class ParameterList {
  readonly values: unknown[] = [];

  addValue(value: unknown): number {
    return this.values.push(value);
  }

  /** A parameter, so that a caller's page sizes do not each leave a prepared statement on every connection. */
  addLimit(limit: number | undefined): number | 'first' | undefined {
    if (limit === undefined) {
      return undefined;
    }
    return limit === 1 ? 'first' : this.addValue(limit);
  }

  addWhere(where: Where<Row>): WhereShape {
    return listConditions(where).map(({ column, operator, value }) => [
      column,
      operator,
      value === null ? null : this.addValue(value),
    ]);
  }

  addRow(row: Row): Record<string, number> {
    const indexes: Record<string, number> = {};
    for (const [column, value] of Object.entries(row)) {
      // Array columns are jsonb; pg would send a PostgreSQL array literal.
      indexes[column] = this.addValue(
        Array.isArray(value) ? JSON.stringify(value) : value
      );
    }
    return indexes;
  }
}

export class PostgresTable implements Table<Row> {
  constructor(
    private readonly connection: Connection,
    private readonly table: string
  ) {}

  async findOne(
    where: Where<Row>,
    options: FindOptions<Row> = {}
  ): Promise<Row | null> {
    return (await this.selectRows(where, options, 1)).rows[0] ?? null;
  }

  async findMany(
    where: Where<Row>,
    options: FindOptions<Row> = {}
  ): Promise<Row[]> {
    return (await this.selectRows(where, options, options.limit)).rows;
  }

  count(where: Where<Row>): Promise<number> {
    return this.aggregate(where);
  }

  sum(column: string, where: Where<Row>): Promise<number> {
    return this.aggregate(where, column);
  }

  async insert(row: Row): Promise<void> {
    await this.insertRows([row]);
  }

  async insertIfAbsent(row: Row): Promise<boolean> {
    return (await this.insertRows([row], 'ignore')) > 0;
  }

  async upsert(
    keyColumns: readonly string[],
    rows: readonly Row[]
  ): Promise<void> {
    if (rows.length > 0) {
      await this.insertRows(rows, keyColumns);
    }
  }

  async update(where: Where<Row>, changes: Row): Promise<number> {
    const parameters = new ParameterList();
    const { rowCount } = await executeStatement(
      this.connection,
      {
        kind: 'update',
        table: this.table,
        changes: parameters.addRow(changes),
        where: parameters.addWhere(where),
      },
      parameters.values
    );
    return rowCount;
  }

  async delete(where: Where<Row>): Promise<number> {
    const parameters = new ParameterList();
    const { rowCount } = await executeStatement(
      this.connection,
      { kind: 'delete', table: this.table, where: parameters.addWhere(where) },
      parameters.values
    );
    return rowCount;
  }

  private selectRows(
    where: Where<Row>,
    {
      columns,
      orderBy,
      direction,
      startAfter,
      lock,
    }: ProjectionOptions<Row, string>,
    limit: number | undefined
  ): Promise<StatementResult> {
    const parameters = new ParameterList();
    return executeStatement(
      this.connection,
      {
        kind: 'select',
        table: this.table,
        where: parameters.addWhere(where),
        columns,
        orderBy,
        direction,
        startAfter: startAfter?.map((value) => parameters.addValue(value)),
        limit: parameters.addLimit(limit),
        lock,
      },
      parameters.values
    );
  }

  private async aggregate(
    where: Where<Row>,
    sumColumn?: string
  ): Promise<number> {
    const parameters = new ParameterList();
    const { rows } = await executeStatement(
      this.connection,
      {
        kind: 'aggregate',
        table: this.table,
        sumColumn,
        where: parameters.addWhere(where),
      },
      parameters.values
    );
    return Number(rows[0]?.total);
  }

  private async insertRows(
    rows: readonly Row[],
    onConflict?: 'ignore' | readonly string[]
  ): Promise<number> {
    const parameters = new ParameterList();
    const { rowCount } = await executeStatement(
      this.connection,
      {
        kind: 'insert',
        table: this.table,
        rows: rows.map((row) => parameters.addRow(row)),
        onConflict,
      },
      parameters.values
    );
    return rowCount;
  }
}
