import { expect, test } from 'vitest';
import { TEST_LOT_POSITION } from '../../../dev/testing/createScenarios';
import { createParkingFixture } from '../support/createParkingFixture';
import {
  expectRefusal,
  setUpPaymentServer,
} from '../support/setUpPaymentServer';

const server = setUpPaymentServer();

test('acceptance check 4: 95 minutes at ¥220 per 20 minutes are quoted at ¥1,100', async () => {
  const { quoteFromPhone } = await createParkingFixture(server, {
    minutesAgo: 95,
  });

  expect(await quoteFromPhone()).toMatchObject({
    feeYen: 1100,
    entryAt: server.getTimestamp(95),
    expiresAt: server.getTimestamp(-10),
    feeLineItems: [{ unitCount: 5, unitYen: 220, amountYen: 1100 }],
  });
});

test('simultaneous quotes take their versions from one counter', async () => {
  const { quoteFromPhone, quoteAtMachine } = await createParkingFixture(server);

  const quotes = await Promise.all(
    [1, 2, 3].flatMap(() => [quoteFromPhone(), quoteAtMachine()])
  );

  expect(quotes.map(({ quoteVersion }) => quoteVersion).sort()).toEqual([
    1, 2, 3, 4, 5, 6,
  ]);
});

test('a quote holds its price while others are quoted more', async () => {
  const { user, quoteFromPhone, quoteAtMachine } =
    await createParkingFixture(server);
  const quote = await quoteFromPhone();
  await server.advanceClock(599.999);

  expect((await quoteAtMachine()).feeYen).toBe(1320);
  expect(await server.payQuote(user, quote)).toMatchObject({
    status: 'succeeded',
    netYen: 1100,
  });
});

test('a quote cannot be paid after 10 minutes', async () => {
  const { user, quoteFromPhone, payFromPhone } =
    await createParkingFixture(server);
  const quote = await quoteFromPhone();
  await server.advanceClock(600);

  await expectRefusal(server.payQuote(user, quote), 409, 'quote_expired');
  expect((await payFromPhone()).netYen).toBe(1320);
});

test('only its requester can pay a quote', async () => {
  const { user, quoteFromPhone, quoteAtMachine, payAtMachine } =
    await createParkingFixture(server);
  const quote = await quoteFromPhone();

  await expectRefusal(
    server.payQuote(await server.createUser(), quote),
    404,
    'not_found'
  );
  await expectRefusal(payAtMachine({ quote }), 404, 'not_found');
  await expectRefusal(
    server.payQuote(user, await quoteAtMachine()),
    404,
    'not_found'
  );
});

test('an empty or already paid stall cannot be quoted', async () => {
  const { quoteFromPhone, quoteAtMachine, payFromPhone } =
    await createParkingFixture(server);
  await payFromPhone();

  await expectRefusal(quoteFromPhone({ stallNo: '13' }), 404, 'stall_empty');
  await expectRefusal(quoteFromPhone(), 409, 'session_already_paid');
  await expectRefusal(quoteAtMachine(), 409, 'session_already_paid');
});

test('a lot that is not app-payable takes payment only at its machine', async () => {
  const { quoteFromPhone, payAtMachine } = await createParkingFixture(server, {
    lotFields: { appPayable: false },
  });

  await expectRefusal(quoteFromPhone(), 422, 'lot_not_payable');
  expect((await payAtMachine()).status).toBe('succeeded');
});

test('a quoted session is tracked for its user until it is dismissed or ends', async () => {
  const { user, lot, session, quoteFromPhone } =
    await createParkingFixture(server);
  const params = { id: session.id };
  const listTrackedIds = async () =>
    (await user.call('listSessions')).items.map(({ id }) => id);
  await expectRefusal(user.call('getSession', { params }), 404, 'not_found');

  await quoteFromPhone();
  await user.call('dismissSession', { params });
  expect(await listTrackedIds()).toEqual([]);

  await quoteFromPhone();
  expect(await listTrackedIds()).toEqual([session.id]);

  await server.removeCar(lot);
  expect(await listTrackedIds()).toEqual([]);
});

test("a light user's 300 m limit applies to paying, not to checking a tracked fee", async () => {
  const { user, quoteFromPhone } = await createParkingFixture(server, {
    userFields: { tier: 'light' },
  });
  const inRange = { position: TEST_LOT_POSITION };
  const outOfRange = {
    position: { ...TEST_LOT_POSITION, lat: TEST_LOT_POSITION.lat + 0.009 },
  };
  await expectRefusal(quoteFromPhone(outOfRange), 403, 'out_of_range');
  const quote = await quoteFromPhone(inRange);
  await server.advanceClock(6 * 60);

  expect(
    await user.call('getSession', { params: { id: quote.sessionId } })
  ).toMatchObject({ feeYen: 1320, nextIncrease: { feeYen: 1540 } });
  await expectRefusal(server.payQuote(user, quote), 403, 'location_required');
  await expectRefusal(
    server.payQuote(user, quote, outOfRange),
    403,
    'out_of_range'
  );
  expect(await server.payQuote(user, quote, inRange)).toMatchObject({
    status: 'succeeded',
    pointsEarned: 0,
  });
});
