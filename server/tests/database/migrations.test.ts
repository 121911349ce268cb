import { describe, expect, test } from 'vitest';
import { createMemoryStore } from '../../../dev/server/memoryStore/createMemoryStore';
import { MIGRATIONS } from '../../src/database/migrations';
import {
  listPendingMigrations,
  migrateDatabase,
} from '../../src/database/postgres/migrateDatabase';
import { TABLE_NAMES } from '../../src/database/tables';
import { setUpEmptyDatabase } from '../support/setUpEmptyDatabase';

const toCamelCase = (name) =>
  name.replace(/_(\w)/g, (_match, letter) => letter.toUpperCase());

describe('an empty database', () => {
  const database = setUpEmptyDatabase();

  test('gets each migration once, from concurrent and repeated runs', async () => {
    const { pool } = database;
    expect(await listPendingMigrations(pool)).toEqual(Object.keys(MIGRATIONS));

    const results = await Promise.all([
      migrateDatabase(pool),
      migrateDatabase(pool),
    ]);

    expect(results.flat()).toEqual(Object.keys(MIGRATIONS));
    expect(await migrateDatabase(pool)).toEqual([]);
    expect(await listPendingMigrations(pool)).toEqual([]);
  });
});

describe('a database with a lot and its cash reports', () => {
  const database = setUpEmptyDatabase();

  test("0009 gives each report its parking session's amount, and 0010 keeps the lot listed", async () => {
    const { pool } = database;
    await pool.query(Object.values(MIGRATIONS).slice(0, 8).join(''));
    await pool.query(`
      insert into lots (id, name, type, lat, lng, has_machine_events, app_payable, reservable, reservable_stall_nos,
        fee_rules, earns_points, ticket_offers, version, updated_at)
      values ('lot', 'Lot', 'hourly', 0, 0, true, true, false, '[]', '[]', true, '[]', 1, now());
      insert into parking_sessions
      select gen_random_uuid(), gen_random_uuid(), 'lot', stall_no, now(), now(), null, now() + '15 minutes', 'paid',
        stall_no * 220, '[]', 0
      from generate_series(1, 2) as stall_no;
      insert into machine_events
      values ('lot', 'a', 'cash', '1', now()), ('lot', 'b', 'cash', '2', now()), ('lot', 'c', 'entry', '2', now())`);

    await pool.query(Object.values(MIGRATIONS).slice(8).join(''));

    const { rows } = await pool.query(
      'select gross_yen from machine_events order by event_id'
    );
    expect(rows.map((row) => row.gross_yen)).toEqual([220, 440, null]);
    expect((await pool.query('select is_listed from lots')).rows).toEqual([
      { is_listed: true },
    ]);
  });
});

describe('the in-memory store', () => {
  const database = setUpEmptyDatabase();

  test('enforces every unconditional unique index of the migrations', async () => {
    await migrateDatabase(database.pool);
    const { rows: indexes } = await database.pool.query(
      `select indrelid::regclass::text as table_name, array_agg(attname::text) as column_names
       from pg_index join pg_attribute on attrelid = indrelid and attnum = any (indkey)
       where indisunique and indpred is null group by indexrelid, indrelid`
    );
    const missingIndexes = [];

    for (const tableName of TABLE_NAMES) {
      const tableIndexes = indexes.filter(
        (index) => toCamelCase(index.table_name) === tableName
      );
      expect(tableIndexes).not.toEqual([]);
      for (const index of tableIndexes) {
        const table = createMemoryStore()[tableName];
        const row = Object.fromEntries(
          index.column_names.map((name) => [toCamelCase(name), 'key'])
        );
        await table.insert(row);
        if (await table.insertIfAbsent(row)) {
          missingIndexes.push(index);
        }
      }
    }

    expect(missingIndexes).toEqual([]);
  });
});
