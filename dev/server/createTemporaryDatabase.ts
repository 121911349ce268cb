import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { requireDatabaseUrl } from '../environment';

export interface TemporaryDatabase {
  databaseUrl: string;
  drop(): Promise<void>;
}

async function executeOnServer(statement: string): Promise<void> {
  const client = new pg.Client({
    connectionString: requireDatabaseUrl(),
    connectionTimeoutMillis: 15_000,
  });
  try {
    await client.connect();
    await client.query(statement);
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(
      `PostgreSQL at DATABASE_URL cannot create or drop a database: ${message || code}. See "Run on PostgreSQL" in README.md.`,
      { cause: error }
    );
  } finally {
    await client.end();
  }
}

/** Creates an empty database on the server of DATABASE_URL. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const name = `komadome_test_${randomBytes(6).toString('hex')}`;
  await executeOnServer(`create database ${name}`);
  const url = new URL(requireDatabaseUrl());
  url.pathname = name;
  return {
    databaseUrl: url.href,
    drop: () => executeOnServer(`drop database ${name} with (force)`),
  };
}
