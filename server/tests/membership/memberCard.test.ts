import { appendLuhnCheckDigit } from '@komadome/core';
import { expect, test } from 'vitest';
import {
  getPointsBalance,
  issuePayToken,
} from '../support/createParkingFixture';
import {
  expectRefusal,
  setUpPaymentServer,
} from '../support/setUpPaymentServer';

const server = setUpPaymentServer();

const issueCard = (user) =>
  user.call('issueQrToken', { body: { purpose: 'memberCard' } });

async function createCardFixture() {
  const user = await server.createUser({ card: null });
  const facility = await server.createFacility();
  const scanCard = (scanPayload, fields = {}) =>
    facility.call('scanMemberCard', {
      body: { transactionId: 'sale-1', scanPayload, ...fields },
    });
  return { user, facility, card: await issueCard(user), scanCard };
}

test('memberNo is 12 digits with a Luhn check digit, and the QR code adds only a token', async () => {
  const { user, card } = await createCardFixture();

  expect(user.memberNo).toMatch(/^\d{12}$/);
  expect(appendLuhnCheckDigit(user.memberNo.slice(0, 11))).toBe(user.memberNo);
  expect(card.qrPayload).toBe(`KMD1:M:${user.memberNo}:${card.token}`);
});

test('a token is valid for 25 hours, even after a newer one is issued', async () => {
  const { user, card, scanCard } = await createCardFixture();
  await server.advanceClock(25 * 3600 - 1);
  const renewedCard = await issueCard(user);
  expect((await scanCard(card.qrPayload)).pointsEarned).toBe(0);

  await server.advanceClock(1);

  await expectRefusal(scanCard(card.qrPayload), 422, 'member_card_expired');
  expect(
    (await scanCard(renewedCard.qrPayload, { amountYen: 199 })).pointsEarned
  ).toBe(1);
});

test('a purchase earns points once for each facility and transaction id', async () => {
  const { user, card, scanCard } = await createCardFixture();
  const other = await createCardFixture();
  const purchase = { amountYen: 1250 };

  const responses = await Promise.all(
    Array.from({ length: 10 }, () => scanCard(card.qrPayload, purchase))
  );

  expect(responses).toMatchObject(Array(10).fill({ pointsEarned: 12 }));
  await expectRefusal(
    scanCard(card.qrPayload, { amountYen: 1300 }),
    409,
    'idempotency_conflict'
  );
  await expectRefusal(
    scanCard(other.card.qrPayload, purchase),
    409,
    'idempotency_conflict'
  );
  expect(await getPointsBalance(user)).toBe(12);

  await other.scanCard(card.qrPayload, purchase);
  expect(await getPointsBalance(user)).toBe(24);
});

test('a repeat of a recorded purchase gets the same answer after its token has expired', async () => {
  const { user, card, scanCard } = await createCardFixture();
  const response = await scanCard(card.qrPayload, { amountYen: 500 });
  await server.advanceClock(25 * 3600);

  expect(await scanCard(card.qrPayload, { amountYen: 500 })).toEqual(response);
  await expectRefusal(
    scanCard(card.qrPayload, { transactionId: 'sale-2', amountYen: 500 }),
    422,
    'member_card_expired'
  );
  expect(await getPointsBalance(user)).toBe(5);
});

test('accepts the barcode as a reader sends it or a cashier types it', async () => {
  const { user, scanCard } = await createCardFixture();
  const fullWidthDigits = user.memberNo.replace(
    /\d/g,
    (digit) => '０１２３４５６７８９'[digit]
  );

  for (const scanPayload of [
    `${user.memberNo}\r\n`,
    user.memberNo.match(/\d{4}/g).join('-'),
    fullWidthDigits,
  ]) {
    expect((await scanCard(scanPayload, { amountYen: 300 })).pointsEarned).toBe(
      3
    );
  }
});

test("refuses a payment code, a mistyped number and another member's token", async () => {
  const { user, card, scanCard } = await createCardFixture();
  const otherUser = await server.createUser();

  for (const scanPayload of [
    (await issuePayToken(user)).qrPayload,
    user.memberNo.replace(/\d$/, (digit) => (Number(digit) + 1) % 10),
    `KMD1:M:${otherUser.memberNo}:${card.token}`,
    '\0',
    '',
  ]) {
    await expectRefusal(
      scanCard(scanPayload, { amountYen: 500 }),
      422,
      'member_card_unknown'
    );
  }
  expect([
    await getPointsBalance(user),
    await getPointsBalance(otherUser),
  ]).toEqual([0, 0]);
});

test('a light user has no card, points, benefits or tickets', async () => {
  const user = await server.createUser({ tier: 'light' });

  await expectRefusal(issueCard(user), 403, 'full_membership_required');
  for (const routeName of ['listPoints', 'listBenefits', 'listTickets']) {
    await expectRefusal(user.call(routeName), 403, 'full_membership_required');
  }
});

test("a scan returns that facility's benefits only, and the member's list is nearest first", async () => {
  const { user, facility, card, scanCard } = await createCardFixture();
  const origin = { lat: 35.7, lng: 139.7 };
  const nearestFacility = await server.createFacility(origin);
  const saveBenefit = (id, lotId) =>
    server.admin('saveBenefit', { params: { id }, body: { name: id, lotId } });
  const general = await saveBenefit('general', null);
  const local = await saveBenefit('local', facility.id);
  const nearest = await saveBenefit('nearest', nearestFacility.id);

  expect(await scanCard(card.qrPayload)).toEqual({
    pointsEarned: 0,
    benefits: [local, general],
  });
  expect(
    (await user.call('listBenefits', { query: origin })).items
  ).toMatchObject([nearest, local, general]);
});
