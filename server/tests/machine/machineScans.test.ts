import { expect, test } from 'vitest';
import { TEST_LOT_POSITION } from '../../../dev/testing/createScenarios';
import {
  createParkingFixture,
  createTicketFixture,
  issuePayToken,
  PAID_STATE,
  UNPAID_STATE,
} from '../support/createParkingFixture';
import { expectRecordsToAgree } from '../support/expectRecordsToAgree';
import {
  expectRefusal,
  setUpPaymentServer,
} from '../support/setUpPaymentServer';

const server = setUpPaymentServer();
const transactionId = 'transaction-1';

test('a scan pays the quote, sets the exit deadline and reveals no personal data', async () => {
  const { user, payAtMachine, getTransaction } =
    await createParkingFixture(server);

  const transaction = await payAtMachine({ transactionId });

  expect(transaction).toMatchObject({
    status: 'succeeded',
    netYen: 1100,
    exitDeadline: server.getTimestamp(-15),
  });
  expect(await getTransaction(transactionId)).toEqual(transaction);
  for (const value of [
    user.id,
    user.name,
    user.phone,
    user.memberNo,
    user.methodId,
    'last4',
  ]) {
    expect(JSON.stringify(transaction)).not.toContain(value);
  }
  await expectRecordsToAgree(server);
});

test('a repeated transaction returns its payment after the token has expired, unless its values differ', async () => {
  const { user, quoteAtMachine, scanToken, payAtMachine, listChargeStatuses } =
    await createParkingFixture(server);
  const token = await issuePayToken(user);
  const options = { transactionId, quote: await quoteAtMachine() };
  const transaction = await scanToken(token, options);
  await server.advanceClock(120);

  expect(await scanToken(token, options)).toEqual(transaction);
  await expectRefusal(payAtMachine(options), 409, 'idempotency_conflict');
  expect(await listChargeStatuses()).toEqual(['succeeded']);
});

test("a machine cannot see or pay another lot's resources, and has its own transaction ids", async () => {
  const first = await createParkingFixture(server);
  const second = await createParkingFixture(server);
  await expectRefusal(
    second.payAtMachine({ quote: await first.quoteAtMachine() }),
    404,
    'not_found'
  );
  await first.payAtMachine({ transactionId });

  await expectRefusal(second.getTransaction(transactionId), 404, 'not_found');
  expect(await second.payAtMachine({ transactionId })).toMatchObject({
    status: 'succeeded',
    sessionId: second.session.id,
  });
});

test('a member card or a foreign code cannot pay', async () => {
  const { user, scanToken, listChargeStatuses } =
    await createParkingFixture(server);
  const card = await user.call('issueQrToken', {
    body: { purpose: 'memberCard' },
  });

  await expectRefusal(scanToken(card), 422, 'qr_token_wrong_purpose');
  for (const qrPayload of [
    user.memberNo,
    `KMD1:P:${card.token}`,
    'https://example.com/',
    '\0',
    '',
  ]) {
    await expectRefusal(scanToken({ qrPayload }), 422, 'qr_token_unknown');
  }
  expect(await listChargeStatuses()).toEqual([]);
});

test('a refused scan consumes neither the token, the tickets nor the transaction id', async () => {
  const { user, ticketIds, quoteAtMachine, scanToken, getSeries, getState } =
    await createTicketFixture(server, { minutesAgo: 85 });
  const quote = await quoteAtMachine();
  await server.advanceClock(600);
  const token = await issuePayToken(user, { ticketIds });

  await expectRefusal(
    scanToken(token, { quote, transactionId }),
    409,
    'quote_expired'
  );
  expect(await getSeries(token)).toMatchObject({
    payment: null,
    lastRejection: { code: 'quote_expired' },
  });
  expect(await getState()).toEqual({ ...UNPAID_STATE, charges: [] });

  await scanToken(token, { transactionId });
  expect(await getState()).toEqual(PAID_STATE);
});

test('a scan that needs a method is refused when the user has none', async () => {
  const { payAtMachine, getCurrentSession } = await createParkingFixture(
    server,
    { userFields: { card: null } }
  );

  await expectRefusal(payAtMachine(), 422, 'method_required');
  expect((await getCurrentSession()).status).toBe('quoted');
});

test('after a decline, a new series and retryQuote pay the original price', async () => {
  const { user, scanToken, payAtMachine } = await createParkingFixture(server);
  const token = await issuePayToken(user);
  server.processor.scriptedChargeOutcomes.push('declined');

  const { retryQuote: quote, ...declined } = await scanToken(token);

  expect(declined).toMatchObject({
    status: 'failed',
    failureCode: 'payment_declined',
  });
  await expectRefusal(scanToken(token, { quote }), 409, 'qr_token_used');
  await server.advanceClock(9 * 60);
  expect(await payAtMachine({ quote })).toMatchObject({
    status: 'succeeded',
    netYen: 1100,
  });
  await expectRecordsToAgree(server);
});

test("each of a light user's tokens works only within 300 m of its own position", async () => {
  const { user, scanToken, getSeries } = await createParkingFixture(server, {
    userFields: { tier: 'light' },
  });
  const getPositionNorthOfLot = (distanceMeters) => ({
    ...TEST_LOT_POSITION,
    lat: TEST_LOT_POSITION.lat + distanceMeters / 111_195,
  });
  await expectRefusal(issuePayToken(user), 403, 'location_required');
  const token = await issuePayToken(user, {
    position: getPositionNorthOfLot(302),
  });
  const successor = await issuePayToken(user, {
    seriesId: token.seriesId,
    position: getPositionNorthOfLot(298),
  });

  await expectRefusal(scanToken(token), 403, 'out_of_range');
  await server.advanceClock(60);
  await scanToken(successor);

  expect((await getSeries(token)).payment).toMatchObject({
    status: 'succeeded',
    pointsEarned: 0,
  });
  await expectRecordsToAgree(server);
});
