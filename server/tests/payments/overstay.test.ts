import { expect, test } from 'vitest';
import { TEST_FEE_RULE } from '../../../dev/testing/createScenarios';
import { createTicketFixture } from '../support/createParkingFixture';
import { expectRecordsToAgree } from '../support/expectRecordsToAgree';
import {
  expectRefusal,
  setUpPaymentServer,
} from '../support/setUpPaymentServer';

const server = setUpPaymentServer();

/** Pays ¥1,100, ¥300 of it by ticket, and then lets minuteCount pass. */
async function payAndStay(minuteCount, options) {
  const parking = await createTicketFixture(server, options);
  await parking.payFromPhone({ ticketIds: parking.ticketIds });
  await server.advanceClock(minuteCount * 60);
  return parking;
}

test('a follow-on session opens after exitDeadline, for the fee less the gross already settled', async () => {
  const { user, session, getCurrentSession } = await payAndStay(15);
  expect(await getCurrentSession()).toMatchObject({
    id: session.id,
    status: 'paid',
  });

  await server.advanceClock(1);

  const followOn = await getCurrentSession();
  expect(followOn).toMatchObject({
    isFollowOn: true,
    status: 'open',
    entryAt: session.entryAt,
    feeYen: 220,
  });
  expect((await user.call('listSessions')).items).toMatchObject([followOn]);
});

test('simultaneous quotes open one follow-on session before the job has run', async () => {
  const { session, quoteFromPhone, quoteAtMachine } = await payAndStay(0);
  await server.clock.advance(16 * 60_000);

  const quotes = await Promise.all([
    quoteFromPhone(),
    quoteAtMachine(),
    quoteFromPhone(),
    quoteAtMachine(),
  ]);

  expect(quotes[0].sessionId).not.toBe(session.id);
  expect(quotes).toMatchObject(
    Array(4).fill({ sessionId: quotes[0].sessionId, feeYen: 220 })
  );
});

test('a cap holds across all follow-on sessions', async () => {
  const feeRules = [{ ...TEST_FEE_RULE, maxYen: 1500, maxWindowHours: 24 }];
  const { payFromPhone } = await payAndStay(20, { lotFields: { feeRules } });
  const amountsYen = [];
  for (let index = 0; index < 3; index += 1) {
    amountsYen.push((await payFromPhone()).netYen);
    await server.advanceClock(3600);
  }

  expect(amountsYen).toEqual([220, 180, 0]);
  await expectRecordsToAgree(server);
});

test('a late exit from before the deadline voids the follow-on session and its quotes', async () => {
  const { user, lot, session, quoteFromPhone } = await payAndStay(30);
  const quote = await quoteFromPhone();

  expect(await server.removeCar(lot, { minutesAgo: 15 })).toMatchObject({
    id: session.id,
    status: 'paid',
  });

  await expectRefusal(server.payQuote(user, quote), 409, 'session_ended');
  expect((await user.call('listSessions')).items).toEqual([]);
  await expectRecordsToAgree(server);
});

test.each([
  ['succeeded', 'refunded'],
  ['requires_action', 'failed'],
])(
  'voiding turns a follow-on charge that is %s into %s',
  async (outcome, expectedStatus) => {
    const { lot, payFromPhone, getPayment, getState } = await payAndStay(30);
    server.processor.scriptedChargeOutcomes.push(outcome);
    const { id } = await payFromPhone();

    await server.removeCar(lot, { minutesAgo: 25 });
    await server.advanceClock(1);

    expect((await getPayment(id)).reversalReason).toBe('session_voided');
    expect(await getState()).toEqual({
      session: undefined,
      ticket: 'used',
      points: 8,
      charges: ['succeeded', expectedStatus],
    });
    await expectRecordsToAgree(server);
  }
);

test('an exit after the deadline keeps the follow-on payment', async () => {
  const { lot, payFromPhone, listChargeStatuses } = await payAndStay(30);
  const { sessionId } = await payFromPhone();

  expect(await server.removeCar(lot)).toMatchObject({
    id: sessionId,
    status: 'paid',
    feeYen: 440,
  });
  await server.advanceClock(1);
  expect(await listChargeStatuses()).toEqual(['succeeded', 'succeeded']);
});

test.each([
  [
    ['removeCar', 25],
    ['parkCar', 20],
  ],
  [
    ['parkCar', 20],
    ['removeCar', 25],
  ],
  [
    ['parkCar', 20],
    ['removeCar', 20],
  ],
])(
  "after late events %j and %j, the next car's exit closes its own session",
  async (...events) => {
    const { lot, getCurrentSession } = await payAndStay(30);
    for (const [scenarioName, minutesAgo] of events) {
      await server[scenarioName](lot, { minutesAgo });
    }
    const nextSession = await getCurrentSession();

    expect(nextSession).toMatchObject({ isFollowOn: false, feeYen: 220 });
    expect((await server.removeCar(lot)).id).toBe(nextSession.id);
    expect(await getCurrentSession()).toBeUndefined();
    await expectRecordsToAgree(server);
  }
);
