import { expect, test, vi } from 'vitest';
import { ConstraintConflictError } from '../../src/database/Table';
import { buildUserRow, describeStores } from '../support/describeStores';

describeStores((fixture) => {
  test('commits, then runs afterCommit and returns the result', async () => {
    const onCommit = vi.fn();

    const rowCount = await fixture.store.runTransaction(async (transaction) => {
      transaction.afterCommit(onCommit);
      await transaction.users.insert(buildUserRow());
      expect(onCommit).not.toHaveBeenCalled();
      return transaction.users.count({});
    });

    expect([rowCount, await fixture.store.users.count({})]).toEqual([1, 1]);
    expect(onCommit).toHaveBeenCalledOnce();
  });

  test('rolls back only its own writes, which nobody else has seen', async () => {
    const { store } = fixture;
    const onCommit = vi.fn();
    const outsideRow = buildUserRow();
    let outsideCount;

    const result = store.runTransaction(async (transaction) => {
      transaction.afterCommit(onCommit);
      await transaction.users.insert(buildUserRow());
      outsideCount = store.users
        .insert(outsideRow)
        .then(() => store.users.count({}));
      await transaction.users.insert(buildUserRow());
      throw new Error('Operation failed');
    });

    await expect(result).rejects.toThrow('Operation failed');
    expect(await outsideCount).toBe(1);
    expect(await store.users.findMany({})).toEqual([outsideRow]);
    expect(onCommit).not.toHaveBeenCalled();
  });

  test('a row lock serialises concurrent increments', async () => {
    const { store } = fixture;
    await store.smsCounters.insert({
      date: '2027-02-01',
      subject: 'a',
      messageCount: 0,
    });

    await Promise.all(
      Array.from({ length: 25 }, () =>
        store.runTransaction(async ({ smsCounters }) => {
          const { messageCount } = await smsCounters.findOne(
            {},
            { lock: 'wait' }
          );
          await smsCounters.update({}, { messageCount: messageCount + 1 });
        })
      )
    );

    expect(await store.smsCounters.sum('messageCount', {})).toBe(25);
  });

  test('skipLocked gives each row to one transaction', async () => {
    const { store } = fixture;
    await store.users.upsert(
      ['id'],
      ['a', 'b', 'c'].map((phone) => buildUserRow({ phone }))
    );

    const claims = await Promise.all(
      Array.from({ length: 6 }, () =>
        store.runTransaction(async ({ users }) => {
          const rows = await users.findMany(
            { tier: 'light' },
            { limit: 1, lock: 'skipLocked' }
          );
          const phones = rows.map(({ phone }) => phone);
          await users.update({ phone: { in: phones } }, { tier: 'full' });
          return phones;
        })
      )
    );

    expect(claims.flat().toSorted()).toEqual(['a', 'b', 'c']);
  });

  test('statements that are started together run in that order', async () => {
    const row = buildUserRow();

    const results = await fixture.store.runTransaction(({ users }) =>
      Promise.all([
        users.count({}),
        users.insertIfAbsent(row),
        users.count({}),
        users.update({ id: row.id }, { tier: 'full' }),
        users.count({ tier: 'full' }),
      ])
    );

    expect(results).toEqual([0, true, 1, 1, 1]);
  });

  test('a failure among statements that are started together rolls all of them back', async () => {
    const row = buildUserRow();

    const result = fixture.store.runTransaction(({ users }) =>
      Promise.all([row, row, buildUserRow()].map((item) => users.insert(item)))
    );

    await expect(result).rejects.toThrow(ConstraintConflictError);
    expect(await fixture.store.users.count({})).toBe(0);
  });

  test('commitEarly commits the statements that are started with it, or none when one fails', async () => {
    const insertRows = (rows) =>
      fixture.store.runTransaction(({ users, commitEarly }) => {
        const writes = Promise.all(rows.map((row) => users.insert(row)));
        commitEarly();
        return writes;
      });
    const [first, second] = [buildUserRow(), buildUserRow()];

    await expect(insertRows([first, first, second])).rejects.toThrow(
      ConstraintConflictError
    );
    expect(await fixture.store.users.count({})).toBe(0);

    await insertRows([first, second]);
    expect(await fixture.store.users.count({})).toBe(2);
  });

  if (fixture.storage === 'postgres') {
    test('refuses a statement that starts after its transaction has ended', async () => {
      const { users } = await fixture.store.runTransaction(
        async (transaction) => transaction
      );

      await expect(users.insert(buildUserRow())).rejects.toThrow(
        'after its transaction ended'
      );
      expect(await fixture.store.users.count({})).toBe(0);
    });

    test('rejects when an ignored conflict has aborted the transaction', async () => {
      const row = buildUserRow();

      const result = fixture.store.runTransaction(async ({ users }) => {
        await users.insert(row);
        await users.insert(row).catch(() => null);
      });

      await expect(result).rejects.toThrow('rolled back');
    });
  }
});
