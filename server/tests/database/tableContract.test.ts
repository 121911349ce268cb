import { beforeEach, expect, test } from 'vitest';
import { ConstraintConflictError } from '../../src/database/Table';
import { buildUserRow, describeStores } from '../support/describeStores';

const ROWS = [
  buildUserRow({ phone: 'b', name: 'y', createdAt: new Date(2001) }),
  buildUserRow({ phone: 'c', name: null, createdAt: new Date(2001) }),
  buildUserRow({
    phone: 'a',
    name: 'x',
    createdAt: new Date(1001),
    birthDate: '1990-04-01',
    nickname: "𠮷'; --",
  }),
];

describeStores((fixture) => {
  let users;
  const findPhones = async (where, options = { orderBy: ['phone'] }) =>
    (await users.findMany(where, options)).map(({ phone }) => phone).join('');

  beforeEach(async () => {
    users = fixture.store.users;
    for (const row of ROWS) {
      await users.insert(row);
    }
  });

  test('returns a copy of a row as it was written, or null', async () => {
    (await users.findOne({ phone: 'a' })).name = 'changed';

    expect(await users.findOne({ phone: 'a' })).toEqual(ROWS[2]);
    expect(await users.findOne({ phone: 'z' })).toBeNull();
  });

  test.each([
    [{}, 'abc'],
    [{ name: 'x' }, 'a'],
    [{ name: 'x', phone: 'b' }, ''],
    [{ name: null }, 'c'],
    [{ name: { ne: null } }, 'ab'],
    [{ name: { ne: 'x' } }, 'b'],
    [{ name: { gte: 'x' } }, 'ab'],
    [{ name: { in: ['x', 'z'] } }, 'a'],
    [{ name: { in: [] } }, ''],
    [{ createdAt: new Date(2001) }, 'bc'],
    [{ createdAt: { in: [new Date(1001)] } }, 'a'],
    [{ createdAt: { gte: new Date(1001), lt: new Date(2001) } }, 'a'],
    [{ createdAt: { gt: new Date(1001), lte: new Date(2001) } }, 'bc'],
  ])('where %j matches the rows %j', async (where, expected) => {
    expect(await findPhones(where)).toBe(expected);
    expect(await users.count(where)).toBe(expected.length);
  });

  test.each([
    [{ orderBy: ['name'] }, 'abc'],
    [{ orderBy: ['name'], direction: 'desc' }, 'cba'],
    [{ orderBy: ['phone'], limit: 1 }, 'a'],
    [{ orderBy: ['createdAt', 'phone'], direction: 'desc', limit: 2 }, 'cb'],
    [
      { orderBy: ['createdAt', 'phone'], startAfter: [new Date(2001), 'b'] },
      'c',
    ],
    [
      {
        orderBy: ['createdAt', 'phone'],
        direction: 'desc',
        startAfter: [new Date(2001), 'c'],
        limit: 5,
      },
      'ba',
    ],
  ])('options %j return the rows %j', async (options, expected) => {
    expect(await findPhones({ tier: 'light' }, options)).toBe(expected);
  });

  test('rejects an undefined condition instead of matching every row', async () => {
    await expect(users.delete({ id: undefined })).rejects.toThrow('where.id');
    expect(await users.count({})).toBe(3);
  });

  test('updates and deletes the matching rows and returns their number', async () => {
    expect(
      await users.update({ createdAt: new Date(2001) }, { name: 'z' })
    ).toBe(2);
    expect(await users.update({ phone: 'z' }, { name: 'z' })).toBe(0);
    expect(await users.delete({ name: 'z' })).toBe(2);
    expect(await users.findMany({})).toEqual([ROWS[2]]);
  });

  test('a conflicting write changes nothing', async () => {
    await expect(users.insert(buildUserRow({ phone: 'a' }))).rejects.toThrow(
      ConstraintConflictError
    );
    await expect(users.update({}, { memberNo: '1' })).rejects.toThrow(
      ConstraintConflictError
    );
    expect(await users.insertIfAbsent(buildUserRow({ id: ROWS[0].id }))).toBe(
      false
    );

    expect(await findPhones({ memberNo: null })).toBe('abc');
  });

  test('one of several concurrent insertIfAbsent calls writes', async () => {
    const results = await Promise.all(
      [1, 2, 3].map(() => users.insertIfAbsent(buildUserRow({ phone: 'd' })))
    );

    expect(results.toSorted()).toEqual([false, false, true]);
  });

  test('upsert replaces rows by their whole key, and sum adds a column', async () => {
    const { smsCounters } = fixture.store;
    const upsertCounts = (counts) =>
      smsCounters.upsert(
        ['date', 'subject'],
        Object.entries(counts).map(([subject, messageCount]) => ({
          date: '2027-02-01',
          subject,
          messageCount,
        }))
      );

    await upsertCounts({ a: 1, b: 20 });
    await upsertCounts({ b: 300, c: 4000 });
    await upsertCounts({});

    expect(await smsCounters.sum('messageCount', {})).toBe(4301);
    expect(await smsCounters.sum('messageCount', { subject: 'z' })).toBe(0);
  });
});
