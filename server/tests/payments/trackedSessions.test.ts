import { MINUTE_MS } from '@komadome/core';
import { expect, test } from 'vitest';
import { TEST_FEE_RULE } from '../../../dev/testing/createScenarios';
import { createParkingFixture } from '../support/createParkingFixture';
import { setUpPaymentServer } from '../support/setUpPaymentServer';

const server = setUpPaymentServer();

async function listSessions(user) {
  return (await user.call('listSessions')).items;
}

test('a machine payment is tracked with its exitDeadline until the car leaves', async () => {
  const { user, lot, session, payAtMachine } =
    await createParkingFixture(server);

  await payAtMachine();
  expect(await listSessions(user)).toMatchObject([
    {
      id: session.id,
      status: 'paid',
      exitDeadline: server.getTimestamp(-15),
      upcomingIncreases: [],
    },
  ]);

  await server.removeCar(lot);
  expect(await listSessions(user)).toEqual([]);
});

test('upcomingIncreases holds the next 6 increases, starting with nextIncrease', async () => {
  const { user, quoteFromPhone } = await createParkingFixture(server);
  await quoteFromPhone();

  const [{ entryAt, nextIncrease, upcomingIncreases }] =
    await listSessions(user);

  expect(upcomingIncreases[0]).toEqual(nextIncrease);
  expect(upcomingIncreases).toEqual(
    [5, 6, 7, 8, 9, 10].map((unitCount) => ({
      at: new Date(
        Date.parse(entryAt) + unitCount * 20 * MINUTE_MS + 1
      ).toISOString(),
      feeYen: (unitCount + 1) * 220,
    }))
  );
});

test('upcomingIncreases skips the time in which a cap holds the fee', async () => {
  const { user, quoteFromPhone } = await createParkingFixture(server, {
    lotFields: {
      feeRules: [{ ...TEST_FEE_RULE, maxYen: 1200, maxWindowHours: 24 }],
    },
  });
  await quoteFromPhone();

  const [
    {
      entryAt,
      upcomingIncreases: [capped, nextPeriod],
    },
  ] = await listSessions(user);

  expect([capped.feeYen, nextPeriod.feeYen]).toEqual([1200, 1420]);
  expect(Date.parse(nextPeriod.at) - Date.parse(entryAt)).toBe(
    24 * 60 * MINUTE_MS + 1
  );
});
