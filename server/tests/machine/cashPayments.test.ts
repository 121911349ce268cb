import { expect, test } from 'vitest';
import {
  createParkingFixture,
  createTicketFixture,
  listTicketStatuses,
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

test('a voided follow-on session keeps the cash that paid it, and its report can be repeated', async () => {
  const { user, lot, payFromPhone, payInCash, getCurrentSession } =
    await createParkingFixture(server);
  await payFromPhone();
  await server.advanceClock(30 * 60);
  const { id } = await getCurrentSession();
  const cashPayment = { sessionId: id, eventId: 'cash-1', grossYen: 440 };
  await payInCash(cashPayment);

  await server.removeCar(lot, { minutesAgo: 25 });

  const followOn = await user.call('getSession', { params: { id } });
  expect(followOn).toMatchObject({
    status: 'paid',
    feeYen: 440,
    endedAt: server.getTimestamp(25),
  });
  expect(await payInCash(cashPayment)).toEqual(followOn);
  expect(await getCurrentSession()).toBeUndefined();
  await expectRecordsToAgree(server);
});

test.each([
  [['first', 'second', 'exit']],
  [['first', 'exit', 'second']],
  [['second', 'first', 'exit']],
  [['exit', 'second', 'first']],
])(
  'both cash payments of one stay are recorded once when the events arrive as %j',
  async (eventIds) => {
    const { lot, payInCash } = await createParkingFixture(server);
    const reporters = {
      first: (eventId) =>
        payInCash({
          eventId,
          grossYen: 880,
          occurredAt: server.getTimestamp(30),
        }),
      second: (eventId) =>
        payInCash({
          eventId,
          grossYen: 220,
          occurredAt: server.getTimestamp(1),
        }),
      exit: () => server.removeCar(lot),
    };

    for (const eventId of [...eventIds, ...eventIds]) {
      await reporters[eventId](eventId);
    }

    expect(
      await server.context.store.parkingSessions.sum('feeYen', {
        lotId: lot.id,
        status: 'paid',
      })
    ).toBe(1100);
    await expectRecordsToAgree(server);
  }
);

test('an earlier cash payment that is reported last is credited, and leaves the exit deadline', async () => {
  const { payInCash, getCurrentSession } = await createParkingFixture(server);
  const { exitDeadline } = await payInCash({ grossYen: 220 });

  expect(
    await payInCash({ grossYen: 880, occurredAt: server.getTimestamp(30) })
  ).toMatchObject({ feeYen: 1100, exitDeadline });

  await server.advanceClock(20 * 60);
  expect((await getCurrentSession()).feeYen).toBe(1320 - 880 - 220);
});

test('a ticket that was used with cash stays used when its other payment is cancelled', async () => {
  const { user, ticket, ticketIds, payFromPhone, cancelPayment } =
    await createTicketFixture(server);
  const otherStay = await createParkingFixture(server);
  server.processor.scriptedChargeOutcomes.push('requires_action');
  const { id } = await payFromPhone({ ticketIds });

  await otherStay.payInCash({ ticketCodes: [ticket.ticketCode] });
  await cancelPayment(id);

  expect(await listTicketStatuses(user)).toEqual(['used']);
});
