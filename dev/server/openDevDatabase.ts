import type pg from 'pg';
import { createPool } from '../../server/src/database/postgres/createPool';
import { migrateDatabase } from '../../server/src/database/postgres/migrateDatabase';

/** A database without the dev schema was not created by this entry point, so it must hold no rows. */
async function assertNoForeignData(pool: pg.Pool): Promise<void> {
  const { rows: tables } = await pool.query<{ name: string }>(
    `select format('%I.%I', schemaname, tablename) as name from pg_tables
     where schemaname not in ('pg_catalog', 'information_schema') and tablename not like 'kysely_migration%'`
  );
  if (tables.some(({ name }) => name === 'dev.state')) {
    return;
  }
  for (const { name } of tables) {
    if ((await pool.query(`select from ${name} limit 1`)).rowCount) {
      throw new Error(
        `table ${name} holds other data, and test logins are only added to an empty database`
      );
    }
  }
}

export async function openDevDatabase(
  databaseUrl: string,
  onError: (error: Error) => void
): Promise<pg.Pool> {
  const pool = createPool({ databaseUrl, onError });
  try {
    await assertNoForeignData(pool);
    await migrateDatabase(pool);
    return pool;
  } catch (error) {
    await pool.end();
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(
      `Cannot use the database at DATABASE_URL: ${message || code}`,
      { cause: error }
    );
  }
}
