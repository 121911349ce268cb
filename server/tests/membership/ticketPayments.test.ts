import { expect, test } from 'vitest';
import { TEST_FEE_RULE } from '../../../dev/testing/createScenarios';
import {
  createParkingFixture,
  createTicketFixture,
  issuePayToken,
  listTicketStatuses,
  PAID_STATE,
} from '../support/createParkingFixture';
import { expectRecordsToAgree } from '../support/expectRecordsToAgree';
import {
  expectRefusal,
  setUpPaymentServer,
} from '../support/setUpPaymentServer';

const server = setUpPaymentServer();

async function addTickets(user, ticketFields) {
  const tickets = await Promise.all(
    ticketFields.map((fields) => server.addTicket(user, fields))
  );
  return tickets.map(({ id }) => id);
}

test('acceptance check 5: a ¥300 ticket pays a ¥300 fee without a method or a charge', async () => {
  const { ticketIds, payFromPhone, getState } = await createTicketFixture(
    server,
    {
      userFields: { card: null },
      lotFields: { feeRules: [{ ...TEST_FEE_RULE, unitYen: 60 }] },
    }
  );

  expect(await payFromPhone({ ticketIds })).toMatchObject({
    status: 'succeeded',
    grossYen: 300,
    netYen: 0,
    methodId: null,
  });
  expect(await getState()).toEqual({ ...PAID_STATE, points: 0, charges: [] });
  await expectRecordsToAgree(server);
});

test('the discount never exceeds grossYen, and reversing a netYen of 0 restores the ticket', async () => {
  const { user, ticketIds, payAtMachine, reverseTransaction } =
    await createTicketFixture(server, { minutesAgo: 10 });

  const transaction = await payAtMachine({ ticketIds });

  expect(transaction).toMatchObject({
    grossYen: 220,
    ticketDiscountYen: 220,
    netYen: 0,
  });
  expect((await reverseTransaction(transaction.transactionId)).status).toBe(
    'refunded'
  );
  expect(await listTicketStatuses(user)).toEqual(['unused']);
  await expectRecordsToAgree(server);
});

test('a free stay consumes no ticket', async () => {
  const { user, ticketIds, payAtMachine } = await createTicketFixture(server, {
    lotFields: { graceMinutes: 120 },
  });

  expect(await payAtMachine({ ticketIds })).toMatchObject({
    status: 'succeeded',
    grossYen: 0,
  });
  expect(await listTicketStatuses(user)).toEqual(['unused']);
});

test('time tickets are added before they are converted, and yen tickets add their value', async () => {
  const { user, payFromPhone } = await createParkingFixture(server);
  const ticketIds = await addTickets(user, [
    { valueMinutes: 30 },
    { valueMinutes: 30 },
    { valueYen: 100 },
  ]);

  expect(await payFromPhone({ ticketIds })).toMatchObject({
    ticketDiscountYen: 760,
    netYen: 340,
    pointsEarned: 3,
  });
  expect(await listTicketStatuses(user)).toEqual(['used', 'used', 'used']);
});

test("a fourth, repeated, machine-only or another user's ticket cannot be selected", async () => {
  const { user, payFromPhone, listChargeStatuses } =
    await createParkingFixture(server);
  const [machineOnlyId, ...usableIds] = await addTickets(user, [
    { appUsable: false },
    {},
    {},
    {},
    {},
  ]);

  for (const [ticketIds, status, code] of [
    [usableIds, 400, 'too_many_tickets'],
    [[usableIds[0], usableIds[0].toUpperCase()], 400, 'ticket_repeated'],
    [[machineOnlyId], 422, 'ticket_machine_only'],
    [
      await addTickets(await server.createUser(), [{}]),
      404,
      'ticket_not_found',
    ],
  ]) {
    await expectRefusal(payFromPhone({ ticketIds }), status, code);
    await expectRefusal(issuePayToken(user, { ticketIds }), status, code);
  }
  expect(await listTicketStatuses(user)).toEqual(Array(5).fill('unused'));
  expect(await listChargeStatuses()).toEqual([]);
});

test('an applied or used ticket cannot pay for another session', async () => {
  const { user, lot, ticketIds, payFromPhone, quoteFromPhone } =
    await createTicketFixture(server);
  await server.parkCar(lot, { stallNo: '13' });
  const quote = await quoteFromPhone({ stallNo: '13' });
  server.processor.scriptedChargeOutcomes.push('pending');
  const { id } = await payFromPhone({ ticketIds });

  await expectRefusal(
    server.payQuote(user, quote, { ticketIds }),
    409,
    'ticket_applied'
  );
  await server.processor.completeCharge(id);
  await expectRefusal(
    server.payQuote(user, quote, { ticketIds }),
    409,
    'ticket_used'
  );
  await expectRecordsToAgree(server);
});

test('the machine accepts a machine-only code, and the limit of 3 counts both kinds', async () => {
  const { user, payAtMachine } = await createParkingFixture(server);
  const ticketCodes = [
    (await server.addTicket(user, { appUsable: false })).ticketCode,
  ];
  const ticketIds = await addTickets(user, [{}, {}, {}]);

  await expectRefusal(
    payAtMachine({ ticketIds, ticketCodes }),
    400,
    'too_many_tickets'
  );
  expect(
    (await payAtMachine({ ticketIds: ticketIds.slice(1), ticketCodes }))
      .ticketDiscountYen
  ).toBe(900);
  await expectRecordsToAgree(server);
});

test('a ticket that is quoted, chosen in the app and read by the machine counts once', async () => {
  const { ticket, ticketIds, quoteAtMachine, payAtMachine, getState } =
    await createTicketFixture(server);
  const ticketCodes = [ticket.ticketCode];
  const quote = await quoteAtMachine({ ticketCodes });

  await payAtMachine({ quote, ticketIds, ticketCodes });

  expect(quote).toMatchObject({ feeYen: 1100, ticketDiscountYen: 300 });
  expect(await getState()).toEqual(PAID_STATE);
});

test("the machine accepts an unclaimed code, but not another member's", async () => {
  const { payAtMachine } = await createParkingFixture(server);
  const { ticketCode } = await server.addTicket(await server.createUser());

  await expectRefusal(
    payAtMachine({ ticketCodes: [ticketCode] }),
    409,
    'ticket_already_claimed'
  );
  expect(
    (await payAtMachine({ ticketCodes: [await server.issueTicket()] })).netYen
  ).toBe(800);
});
