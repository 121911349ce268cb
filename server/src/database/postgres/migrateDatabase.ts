import { Kysely, Migrator, PostgresDialect, sql, type Migration } from 'kysely';
import type pg from 'pg';
import { MIGRATIONS } from '../migrations';

function createMigrator(pool: pg.Pool): Migrator {
  const migrations = Object.entries(MIGRATIONS).map(
    ([name, statements]): [string, Migration] => [
      name,
      {
        async up(database) {
          await sql.raw(statements).execute(database);
        },
      },
    ]
  );
  return new Migrator({
    db: new Kysely({ dialect: new PostgresDialect({ pool }) }),
    provider: { getMigrations: async () => Object.fromEntries(migrations) },
  });
}

/** Applies the pending migrations in one transaction and returns their names. */
export async function migrateDatabase(pool: pg.Pool): Promise<string[]> {
  const { error, results = [] } = await createMigrator(pool).migrateToLatest();
  if (error) {
    throw error;
  }
  return results.map((result) => result.migrationName);
}

export async function listPendingMigrations(pool: pg.Pool): Promise<string[]> {
  const migrations = await createMigrator(pool).getMigrations();
  return migrations
    .filter((migration) => !migration.executedAt)
    .map((migration) => migration.name);
}
