import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createParkingFixture } from '../support/createParkingFixture';
import {
  expectRefusal,
  setUpPaymentServer,
} from '../support/setUpPaymentServer';

const server = setUpPaymentServer();

test('a repeated eventId returns the same session, and one with other values is refused', async () => {
  const lot = await server.createLot();
  const body = {
    eventId: 'event-1',
    stallNo: '12',
    occurredAt: server.getTimestamp(5),
  };

  const sessions = await Promise.all(
    [1, 2, 3].map(() => lot.call('recordEntry', { body }))
  );

  expect(new Set(sessions.map(({ id }) => id)).size).toBe(1);
  await expectRefusal(
    lot.call('recordEntry', { body: { ...body, stallNo: '13' } }),
    409,
    'event_id_conflict'
  );
  await expectRefusal(
    lot.call('recordExit', { body }),
    409,
    'event_id_conflict'
  );
  expect((await lot.call('listMachineSessions')).items).toEqual([sessions[0]]);
});

test.each(['0012', '０１２'])('stall %s is stall 12', async (stallNo) => {
  const { session, quoteFromPhone } = await createParkingFixture(server);

  expect(await quoteFromPhone({ stallNo })).toMatchObject({
    sessionId: session.id,
    stallNo: '12',
  });
});

test.each([
  [{ stallNo: '12345' }, 400, 'invalid_stall_no'],
  [{ stallNo: 'A1' }, 400, 'invalid_stall_no'],
  [{ minutesAgo: -9 * 60 }, 422, 'event_time_out_of_range'],
  [{ minutesAgo: 367 * 24 * 60 }, 422, 'event_time_out_of_range'],
])('refuses an entry with %o', async (fields, status, code) => {
  const lot = await server.createLot();

  await expectRefusal(server.parkCar(lot, fields), status, code);
  expect((await lot.call('listMachineSessions')).items).toEqual([]);
});

test('a newer entry closes the previous session and invalidates its quotes', async () => {
  const { user, lot, quoteFromPhone } = await createParkingFixture(server);
  const quote = await quoteFromPhone();

  const nextSession = await server.parkCar(lot, { minutesAgo: 1 });

  await expectRefusal(server.payQuote(user, quote), 409, 'session_ended');
  expect((await lot.call('listMachineSessions')).items).toEqual([nextSession]);
});

test("a late exit closes the earlier car's session, not the current one", async () => {
  const { lot, session, getCurrentSession } =
    await createParkingFixture(server);
  const nextSession = await server.parkCar(lot, { minutesAgo: 10 });

  expect(await server.removeCar(lot, { minutesAgo: 30 })).toMatchObject({
    id: session.id,
    status: 'expired',
    endedAt: server.getTimestamp(30),
  });
  expect(await getCurrentSession()).toEqual(nextSession);
});

test('an exit that arrives before its entry ends that session', async () => {
  const lot = await server.createLot();

  expect(await server.removeCar(lot, { minutesAgo: 5 })).toBeNull();
  expect(await server.parkCar(lot)).toMatchObject({
    status: 'expired',
    endedAt: server.getTimestamp(5),
  });
});

/** Applies events in occurredAt order, an exit before an entry of the same instant. */
function replayEvents(events) {
  const sessions = [];
  for (const { minutesAgo, isEntry } of events.toSorted(
    (left, right) =>
      right.minutesAgo - left.minutesAgo || left.isEntry - right.isEntry
  )) {
    const occurredAt = new Date(server.getTimestamp(minutesAgo));
    const previous = sessions.at(-1);
    if (previous?.entryAt < occurredAt) {
      previous.endedAt ??= occurredAt;
    }
    if (isEntry && previous?.endedAt !== null) {
      sessions.push({ entryAt: occurredAt, endedAt: null });
    }
  }
  return sessions;
}

test('any arrival order of entries and exits, with repeats, gives the same sessions', async () => {
  const eventArbitrary = fc.record({
    isEntry: fc.boolean(),
    minutesAgo: fc.nat(7),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.array(eventArbitrary, { minLength: 3, maxLength: 9 }),
      fc.boolean(),
      async (events, isConcurrent) => {
        const lot = await server.createLot();
        const requests = [];
        for (const { isEntry, minutesAgo } of events) {
          const routeName = isEntry ? 'recordEntry' : 'recordExit';
          const request = lot.call(routeName, {
            body: {
              eventId: `${routeName}-${minutesAgo}`,
              stallNo: '1',
              occurredAt: server.getTimestamp(minutesAgo),
            },
          });
          requests.push(isConcurrent ? request : await request);
        }
        await Promise.all(requests);

        expect(
          await server.context.store.parkingSessions.findMany(
            { lotId: lot.id },
            { orderBy: ['entryAt'] }
          )
        ).toMatchObject(replayEvents(events));
      }
    ),
    { seed: 1212, numRuns: 60 }
  );
});
