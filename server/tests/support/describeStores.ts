import { randomUUID } from 'node:crypto';
import { beforeAll, beforeEach, describe } from 'vitest';
import { createMemoryStore } from '../../../dev/server/memoryStore/createMemoryStore';
import { createPostgresStore } from '../../src/database/postgres/createPostgresStore';
import { migrateDatabase } from '../../src/database/postgres/migrateDatabase';
import { setUpEmptyDatabase } from './setUpEmptyDatabase';

export function buildUserRow(fields = {}) {
  return {
    id: randomUUID(),
    phone: randomUUID(),
    phoneVerifiedAt: new Date(0),
    tier: 'light',
    memberNo: null,
    nickname: null,
    name: null,
    email: null,
    birthDate: null,
    createdAt: new Date(0),
    deletedAt: null,
    anonymisedAt: null,
    ...fields,
  };
}

/** Declares the suite once for each store. fixture.store is empty at the start of every test. */
export function describeStores(declareTests) {
  describe('the PostgreSQL store', () => {
    const fixture = { storage: 'postgres' };
    const database = setUpEmptyDatabase();
    beforeAll(async () => {
      await migrateDatabase(database.pool);
      fixture.store = createPostgresStore(database.pool);
    });
    beforeEach(() =>
      database.pool.query('delete from users; delete from sms_counters')
    );
    declareTests(fixture);
  });

  describe('the in-memory store', () => {
    const fixture = { storage: 'memory' };
    beforeEach(() => {
      fixture.store = createMemoryStore();
    });
    declareTests(fixture);
  });
}
