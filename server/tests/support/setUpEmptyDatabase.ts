import { afterAll, beforeAll } from 'vitest';
import { createTemporaryDatabase } from '../../../dev/server/createTemporaryDatabase';
import { createPool } from '../../src/database/postgres/createPool';

/** Returns an object whose pool connects to an unmigrated database for the enclosing suite. */
export function setUpEmptyDatabase() {
  const database = {};
  beforeAll(async () => {
    Object.assign(database, await createTemporaryDatabase());
    // Dropping the database terminates connections that are still closing.
    database.pool = createPool({
      databaseUrl: database.databaseUrl,
      onError() {},
    });
  });
  afterAll(async () => {
    await database.pool.end();
    await database.drop();
  });
  return database;
}
