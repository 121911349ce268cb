import type pg from 'pg';
import { createPool } from '../database/postgres/createPool';
import { listPendingMigrations } from '../database/postgres/migrateDatabase';
import type { DatabaseVariables } from './configuration';

/** Returns a pool that has connected once. */
export async function openDatabase(
  variables: DatabaseVariables,
  onError: (error: Error) => void
): Promise<pg.Pool> {
  const pool = createPool({
    databaseUrl: variables.DATABASE_URL,
    maxConnections: variables.DATABASE_POOL_SIZE,
    onError,
  });
  try {
    await pool.query('select');
    return pool;
  } catch (error) {
    throw new Error('Cannot connect to the database at DATABASE_URL', {
      cause: error,
    });
  }
}

export async function assertMigrated(pool: pg.Pool): Promise<void> {
  const pendingNames = await listPendingMigrations(pool);
  if (pendingNames.length > 0) {
    throw new Error(
      `The database has pending migrations (${pendingNames.join(', ')}). Run: npm run operator -- migrate`
    );
  }
}
