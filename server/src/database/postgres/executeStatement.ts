import type pg from 'pg';
import { ConstraintConflictError } from '../Table';
import { buildStatement, type StatementShape } from './buildStatement';

export interface Connection {
  query(statement: pg.QueryArrayConfig): Promise<pg.QueryArrayResult>;
}

export interface StatementResult {
  rows: Record<string, unknown>[];
  rowCount: number;
}

/** unique_violation and exclusion_violation. */
const CONFLICT_SQL_STATES = ['23505', '23P01'];

const preparedStatements = new Map<string, { name: string; text: string }>();
const propertyNames = new Map<string, string>();

function toPropertyName(columnName: string): string {
  let propertyName = propertyNames.get(columnName);
  if (propertyName === undefined) {
    propertyName = columnName.replace(/_([a-z])/g, (_match, letter: string) =>
      letter.toUpperCase()
    );
    propertyNames.set(columnName, propertyName);
  }
  return propertyName;
}

/** Builds the SQL of each shape once, and runs it as a named prepared statement. */
export async function executeStatement(
  connection: Connection,
  shape: StatementShape,
  values: unknown[]
): Promise<StatementResult> {
  const shapeKey = JSON.stringify(shape);
  let statement = preparedStatements.get(shapeKey);
  if (!statement) {
    statement = {
      name: `statement_${preparedStatements.size}`,
      text: buildStatement(shape),
    };
    preparedStatements.set(shapeKey, statement);
  }
  try {
    const result = await connection.query({
      name: statement.name,
      text: statement.text,
      values,
      rowMode: 'array',
    });
    const names = result.fields.map((field) => toPropertyName(field.name));
    const rows = result.rows.map((columnValues) => {
      const row: Record<string, unknown> = {};
      names.forEach((name, index) => (row[name] = columnValues[index]));
      return row;
    });
    return { rows, rowCount: result.rowCount ?? 0 };
  } catch (error) {
    const { code = '', message } = error as pg.DatabaseError;
    throw CONFLICT_SQL_STATES.includes(code)
      ? new ConstraintConflictError(message)
      : error;
  }
}
