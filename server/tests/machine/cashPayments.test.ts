import { expect, test } from 'vitest';
import {
  createParkingFixture,
  createTicketFixture,
} from '../support/createParkingFixture';
import { expectRecordsToAgree } from '../support/expectRecordsToAgree';
import {
  expectRefusal,
  holdCharge,
  setUpPaymentServer,
} from '../support/setUpPaymentServer';

const server = setUpPaymentServer();
const PAID_IN_CASH_STATE = { session: 'paid', ticket: 'unused', points: 0 };

test('cash marks the session paid from occurredAt, so the app cannot pay it again', async () => {
  const { user, quoteFromPhone, payInCash } =
    await createParkingFixture(server);
  const quote = await quoteFromPhone();

  expect(await payInCash({ occurredAt: server.getTimestamp(5) })).toMatchObject(
    { status: 'paid', feeYen: 1100, exitDeadline: server.getTimestamp(-10) }
  );
  await expectRefusal(
    server.payQuote(user, quote),
    409,
    'session_already_paid'
  );
});

test('a repeated cash event changes nothing, and another amount or a second payment is refused', async () => {
  const { payInCash } = await createParkingFixture(server);
  const session = await payInCash({ eventId: 'cash-1' });

  expect(await payInCash({ eventId: 'cash-1' })).toEqual(session);
  await expectRefusal(
    payInCash({ eventId: 'cash-1', grossYen: 880 }),
    409,
    'event_id_conflict'
  );
  await expectRefusal(payInCash(), 409, 'session_already_paid');
});

test.each(['beforeCharge', 'beforeResponse'])(
  'cash paid while a charge is held at %s refunds the charge',
  async (hookName) => {
    const { ticketIds, payFromPhone, payInCash, getState } =
      await createTicketFixture(server);
    const { releaseCharge } = await holdCharge(server, hookName, () =>
      payFromPhone({ ticketIds })
    );

    await payInCash();

    expect(await releaseCharge()).toMatchObject({
      reversalReason: 'paid_in_cash',
      paidAt: null,
    });
    await server.advanceClock(1);
    expect(await getState()).toEqual({
      ...PAID_IN_CASH_STATE,
      charges: ['refunded'],
    });
    await expectRecordsToAgree(server);
  }
);

test.each([
  ['pending', 'failed'],
  ['requires_action', 'failed'],
  ['succeeded', 'refunded'],
])(
  'cash turns a charge that is %s into %s, and can use its ticket',
  async (outcome, expectedStatus) => {
    const { ticket, ticketIds, payFromPhone, payInCash, getPayment, getState } =
      await createTicketFixture(server);
    server.processor.scriptedChargeOutcomes.push(outcome);
    const { id } = await payFromPhone({ ticketIds });

    await payInCash({ ticketCodes: [ticket.ticketCode] });

    expect((await getPayment(id)).nextAction).toBeNull();
    await server.advanceClock(1);
    expect(await getState()).toEqual({
      ...PAID_IN_CASH_STATE,
      ticket: 'used',
      charges: [expectedStatus],
    });
    await expectRecordsToAgree(server);
  }
);

test('cash that is reported after the exit marks the ended session paid', async () => {
  const { lot, payInCash, getCurrentSession } =
    await createParkingFixture(server);
  await server.removeCar(lot, { minutesAgo: 20 });

  expect(
    (await payInCash({ occurredAt: server.getTimestamp(22) })).status
  ).toBe('paid');
  await server.advanceClock(1);
  expect(await getCurrentSession()).toBeUndefined();
});

test('cash from a machine that missed an app payment also pays the follow-on session', async () => {
  const { payFromPhone, payInCash, getCurrentSession, listChargeStatuses } =
    await createParkingFixture(server);
  await payFromPhone();
  await server.advanceClock(30 * 60);
  await payFromPhone();
  const cashPayment = {
    eventId: 'cash-1',
    grossYen: 1540,
    occurredAt: server.getTimestamp(),
  };

  const session = await payInCash(cashPayment);

  expect(session).toMatchObject({
    status: 'paid',
    isFollowOn: true,
    exitDeadline: server.getTimestamp(-15),
  });
  expect(await getCurrentSession()).toEqual(session);
  await server.advanceClock(20 * 60);
  expect((await payInCash(cashPayment)).id).toBe(session.id);
  expect(await listChargeStatuses()).toEqual(['refunded', 'refunded']);
  expect(await getCurrentSession()).toMatchObject({
    status: 'open',
    feeYen: 220,
  });
  await expectRecordsToAgree(server);
});

test('a second cash payment after the exit deadline pays the follow-on session', async () => {
  const { payInCash, getCurrentSession } = await createParkingFixture(server);
  await payInCash({ grossYen: 880, occurredAt: server.getTimestamp(30) });

  expect(await payInCash({ grossYen: 220 })).toMatchObject({
    status: 'paid',
    isFollowOn: true,
    feeYen: 220,
  });
  await server.advanceClock(20 * 60);
  expect((await getCurrentSession()).feeYen).toBe(1320 - 880 - 220);
  await expectRecordsToAgree(server);
});
