import { expect, test } from 'vitest';
import {
  createParkingFixture,
  issuePayToken,
} from '../support/createParkingFixture';
import {
  expectRefusal,
  setUpPaymentServer,
} from '../support/setUpPaymentServer';

const server = setUpPaymentServer();

async function createSeriesFixture() {
  const parking = await createParkingFixture(server);
  const token = await issuePayToken(parking.user);
  const issueSuccessor = () =>
    issuePayToken(parking.user, { seriesId: token.seriesId });
  return { ...parking, token, issueSuccessor };
}

test('a token has at least 128 bits and no personal data, and is not stored in clear text', async () => {
  const { user, token } = await createSeriesFixture();
  const { qrTokens, tokenSeries } = server.context.store;
  const rows = [
    ...(await qrTokens.findMany({ userId: user.id })),
    ...(await tokenSeries.findMany({ userId: user.id })),
  ];

  expect(token.token).toMatch(/^[0-9A-Z]{26,}$/);
  expect(token.qrPayload).toBe(`KMD1:P:${token.token}`);
  expect(rows).toHaveLength(2);
  expect(JSON.stringify(rows)).not.toContain(token.token);
});

test('accepts a token at 59.9 s, and the series reports the payment after the code has changed', async () => {
  const { token, issueSuccessor, scanToken, getSeries } =
    await createSeriesFixture();
  const successor = await issueSuccessor();
  expect(await getSeries(token)).toMatchObject({
    payment: null,
    lastRejection: null,
  });
  await server.advanceClock(59.9);

  const { paymentId } = await scanToken(token);
  await server.advanceClock(3);

  expect((await getSeries(successor)).payment).toMatchObject({
    id: paymentId,
    status: 'succeeded',
  });
  await expectRefusal(issueSuccessor(), 409, 'qr_token_used');
});

test('rejects a token at 60 s, when its successor becomes valid', async () => {
  const { token, issueSuccessor, scanToken } = await createSeriesFixture();
  const successor = await issueSuccessor();
  expect(successor.validFrom).toBe(token.expiresAt);

  await server.advanceClock(59.999);
  await expectRefusal(scanToken(successor), 422, 'qr_token_not_yet_valid');

  await server.advanceClock(0.001);
  await expectRefusal(scanToken(token), 422, 'qr_token_expired');
  expect((await scanToken(successor)).status).toBe('succeeded');
});

test('acceptance check 7: after 61 s the old token is rejected and a new one is valid', async () => {
  const { token, issueSuccessor, scanToken, getSeries } =
    await createSeriesFixture();
  await server.advanceClock(61);

  const successor = await issueSuccessor();

  await expectRefusal(scanToken(token), 422, 'qr_token_expired');
  expect((await getSeries(token)).lastRejection).toEqual({
    code: 'qr_token_expired',
    at: server.getTimestamp(),
  });
  expect(successor.validFrom).toBe(server.getTimestamp());
  expect((await scanToken(successor)).status).toBe('succeeded');
});

test('simultaneous requests for the successor return one token', async () => {
  const { issueSuccessor } = await createSeriesFixture();

  const successors = await Promise.all(
    Array.from({ length: 8 }, issueSuccessor)
  );

  expect(new Set(successors.map(({ token }) => token)).size).toBe(1);
});

test.each([
  [
    'leaves the screen',
    (user, id) => user.call('endTokenSeries', { params: { id } }),
  ],
  ['signs out', (user) => user.call('signOut')],
  ['starts another', (user) => issuePayToken(user)],
])('a series ends when its user %s', async (_action, endSeries) => {
  const { user, token, scanToken, listChargeStatuses } =
    await createSeriesFixture();

  await endSeries(user, token.seriesId);

  await expectRefusal(scanToken(token), 409, 'qr_series_ended');
  expect(await listChargeStatuses()).toEqual([]);
});

test('leaving the screen during a scan either prevents the payment or reports it', async () => {
  const { user, token, scanToken, quoteAtMachine } =
    await createSeriesFixture();
  const quote = await quoteAtMachine();

  const [scan, series] = await Promise.allSettled([
    scanToken(token, { quote }),
    user.call('endTokenSeries', { params: { id: token.seriesId } }),
  ]);

  expect(scan.value?.paymentId ?? scan.reason.code).toBe(
    series.value.payment?.id ?? 'qr_series_ended'
  );
});

test('another user cannot read, extend or end a series', async () => {
  const { token, scanToken } = await createSeriesFixture();
  const otherUser = await server.createUser();
  const params = { id: token.seriesId };

  await expectRefusal(
    otherUser.call('getTokenSeries', { params }),
    404,
    'not_found'
  );
  await expectRefusal(
    otherUser.call('endTokenSeries', { params }),
    404,
    'not_found'
  );
  await expectRefusal(
    issuePayToken(otherUser, { seriesId: token.seriesId }),
    404,
    'not_found'
  );
  expect((await scanToken(token)).status).toBe('succeeded');
});
