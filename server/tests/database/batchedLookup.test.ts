import { expect, test, vi } from 'vitest';
import { createBatchedLookup } from '../../src/database/createBatchedLookup';
import { buildUserRow, describeStores } from '../support/describeStores';

const findByPhone = createBatchedLookup('users', 'phone');

describeStores((fixture) => {
  test('concurrent lookups share one query, and each gets its own row', async () => {
    const { users } = fixture.store;
    const [first, second] = ['a', 'b'].map((phone) => buildUserRow({ phone }));
    await users.upsert(['id'], [first, second]);
    const findMany = vi.spyOn(users, 'findMany');
    const tables = { users };

    const rows = await Promise.all(
      ['b', 'unknown', 'a', 'b'].map((phone) => findByPhone(tables, phone))
    );

    expect(rows).toEqual([second, null, first, second]);
    expect(findMany).toHaveBeenCalledOnce();
  });

  test('a lookup never joins a query that has already started', async () => {
    const { users } = fixture.store;
    const row = buildUserRow();
    await users.insert(row);
    let laterLookup;
    const tables = {
      users: {
        async findMany(where) {
          const rows = await users.findMany(where);
          await users.delete({});
          laterLookup ??= findByPhone(tables, row.phone);
          return rows;
        },
      },
    };

    expect(await findByPhone(tables, row.phone)).toEqual(row);
    expect(await laterLookup).toBeNull();
  });
});

test('a failed query rejects its own lookups only', async () => {
  const findMany = vi
    .fn()
    .mockRejectedValueOnce(new Error('Connection lost'))
    .mockResolvedValue([]);
  const tables = { users: { findMany } };

  const results = await Promise.allSettled(
    ['a', 'b'].map((phone) => findByPhone(tables, phone))
  );

  expect(results.map(({ status }) => status)).toEqual(['rejected', 'rejected']);
  expect(await findByPhone(tables, 'a')).toBeNull();
});
