import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 5000;

export interface PoolOptions {
  databaseUrl: string;
  maxConnections?: number;
  onError(error: Error): void;
}

export function createPool({
  databaseUrl,
  maxConnections = 10,
  onError,
}: PoolOptions): pg.Pool {
  const types = new pg.TypeOverrides();
  // The default parser converts a date to midnight in the process's time zone.
  types.setTypeParser(pg.types.builtins.DATE, String);
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: maxConnections,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    types,
    pipeline: true,
  });
  // The pool listens only to idle clients, and an unhandled 'error' event on a checked-out client ends the process.
  pool.on('connect', (client) => client.on('error', onError));
  pool.on('error', onError);
  return pool;
}
