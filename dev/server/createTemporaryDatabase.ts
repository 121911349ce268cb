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

/** WITH (FORCE) fails for a role that may not terminate an autovacuum worker; a plain DROP stops that worker itself. */
async function dropDatabase(name: string): Promise<void> {
  await executeOnServer(
    `select pg_terminate_backend(pid) from pg_stat_activity where datname = '${name}' and usename = current_user`
  );
  await executeOnServer(`drop database ${name}`);
}

/** Creates an empty database on the server of DATABASE_URL. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const name = `komadome_test_${randomBytes(6).toString('hex')}`;
  await executeOnServer(`create database ${name}`);
  const url = new URL(requireDatabaseUrl());
  url.pathname = name;
  return {
    databaseUrl: url.href,
    drop: () => dropDatabase(name),
  };
}
