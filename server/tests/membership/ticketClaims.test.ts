import { getTokyoDayInterval, toTokyoDate } from '@komadome/core';
import { expect, test } from 'vitest';
import {
  createParkingFixture,
  issuePayToken,
  listTicketStatuses,
} from '../support/createParkingFixture';
import {
  countOutcomes,
  expectRefusal,
  setUpPaymentServer,
} from '../support/setUpPaymentServer';

const server = setUpPaymentServer();

const claimTicket = (user, ticketCode) =>
  user.call('claimTicket', { body: { ticketCode } });

test("a member claims a facility's ticket by its QR payload", async () => {
  const user = await server.createUser();
  const facility = await server.createFacility();
  const body = { valueMinutes: 60, validUntil: '2027-12-31', appUsable: false };
  const { ticketCode, qrPayload } = await facility.call('issueTicket', {
    body,
  });

  const ticket = await claimTicket(user, qrPayload);

  expect(ticket).toMatchObject({
    ...body,
    ticketCode,
    valueYen: null,
    issuerFacility: facility.name,
    status: 'unused',
  });
  expect((await user.call('listTickets')).items).toEqual([ticket]);
});

test('a code is claimed by one member, once', async () => {
  const ticketCode = await server.issueTicket();
  const users = await Promise.all([1, 2, 3].map(() => server.createUser()));

  expect(
    await countOutcomes(
      [...users, ...users].map((user) => claimTicket(user, ticketCode))
    )
  ).toEqual({ unused: 1, ticket_already_claimed: 5 });
});

test('an unknown, malformed or used code cannot be claimed, and a light user cannot claim', async () => {
  const { user, payInCash } = await createParkingFixture(server);
  const ticketCode = await server.issueTicket();
  await expectRefusal(
    claimTicket(await server.createUser({ tier: 'light' }), ticketCode),
    403,
    'full_membership_required'
  );
  await payInCash({ ticketCodes: [ticketCode] });

  await expectRefusal(
    claimTicket(user, '000000000000'),
    404,
    'ticket_not_found'
  );
  await expectRefusal(
    claimTicket(user, 'https://example.com/'),
    400,
    'ticket_code_malformed'
  );
  await expectRefusal(claimTicket(user, ticketCode), 409, 'ticket_used');
  expect(await listTicketStatuses(user)).toEqual([]);
});

test.each([
  [{ valueYen: null }, 400, 'ticket_value_invalid'],
  [{ valueYen: 300, valueMinutes: 30 }, 400, 'ticket_value_invalid'],
  [{ valueYen: 0 }, 400, 'invalid_request'],
  [{ validUntil: '2027-02-30' }, 400, 'invalid_request'],
  [{ validUntil: '2027-01-31' }, 422, 'ticket_expired'],
])('a facility cannot issue a ticket with %o', async (fields, status, code) => {
  await expectRefusal(server.issueTicket(fields), status, code);
});

test('a ticket is valid through the end of validUntil in Tokyo', async () => {
  const { user, scanToken, payFromPhone } = await createParkingFixture(server);
  const validUntil = toTokyoDate(server.clock.now());
  const ticketIds = [(await server.addTicket(user, { validUntil })).id];
  await server.clock.advance(
    getTokyoDayInterval(validUntil).endMs - server.clock.now() - 1
  );
  const token = await issuePayToken(user, { ticketIds });
  expect(await listTicketStatuses(user)).toEqual(['unused']);

  await server.clock.advance(1);

  expect(await listTicketStatuses(user)).toEqual(['expired']);
  await expectRefusal(scanToken(token), 422, 'ticket_expired');
  await expectRefusal(payFromPhone({ ticketIds }), 422, 'ticket_expired');
});
