import { describe, expect, test } from 'vitest';
import { TEST_CARDS } from '../../../dev/testData';
import {
  decideAction,
  generatePhone,
} from '../../../dev/testing/createScenarios';
import { setUpTestServer } from '../support/setUpTestServer';

const DAY_SECONDS = 86_400;
const UNAUTHENTICATED = { status: 401, code: 'unauthenticated' };

const server = setUpTestServer();

test('signing out revokes this token and its QR code, and no other token', async () => {
  const user = await server.createUser();
  const tablet = await server.signIn(user.phone);
  const lot = await server.createLot();
  await server.parkCar(lot);
  const { qrPayload } = await user.call('issueQrToken', {
    body: { purpose: 'machinePay' },
  });

  await user.call('signOut');

  await expect(user.call('getMe')).rejects.toMatchObject(UNAUTHENTICATED);
  await expect(server.scanAtMachine(lot, qrPayload)).rejects.toMatchObject({
    code: 'qr_series_ended',
  });
  expect((await tablet.call('listPayments')).items).toEqual([]);
});

test("signing in again replaces the installation's token", async () => {
  const first = await server.signIn(generatePhone());

  const second = await server.signIn(first.phone, first.installationId);

  await expect(first.call('getMe')).rejects.toMatchObject(UNAUTHENTICATED);
  expect((await second.call('getMe')).id).toBe(first.id);
});

test('a bearer token expires after 180 days without use', async () => {
  const idleUser = await server.signIn(generatePhone());
  const activeUser = await server.signIn(generatePhone());
  await server.advanceClock(179 * DAY_SECONDS);
  await activeUser.call('getMe');

  await server.advanceClock(DAY_SECONDS);

  await expect(idleUser.call('getMe')).rejects.toMatchObject(UNAUTHENTICATED);
  expect((await activeUser.call('getMe')).id).toBe(activeUser.id);
});

describe('a number that may have been reassigned', () => {
  test.each([
    ['an unknown', 60 * DAY_SECONDS, 'active', 0],
    ['an unknown', 60 * DAY_SECONDS + 1, 'revoked', 1],
    ['the known', 200 * DAY_SECONDS, 'active', 0],
  ])(
    'a sign-in from %s installation after %i s leaves methods %s',
    async (installation, elapsedSeconds, status, revokedMethodCount) => {
      const user = await server.createUser();
      await server.advanceClock(elapsedSeconds);

      const signedIn = await server.signIn(
        user.phone,
        installation === 'the known' ? user.installationId : 'new-phone'
      );

      expect(signedIn).toMatchObject({ id: user.id, revokedMethodCount });
      expect((await signedIn.call('listPaymentMethods')).items).toMatchObject([
        {
          status,
          revocationReason: revokedMethodCount ? 'unknown_device' : null,
        },
      ]);
    }
  );

  test("the previous holder's token and member card stop working", async () => {
    const previousHolder = await server.createUser({ card: null });
    const facility = await server.createFacility();
    await server.advanceClock(61 * DAY_SECONDS);
    const { qrPayload } = await previousHolder.call('issueQrToken', {
      body: { purpose: 'memberCard' },
    });

    const newHolder = await server.signIn(previousHolder.phone);

    await expect(previousHolder.call('listReceipts')).rejects.toMatchObject(
      UNAUTHENTICATED
    );
    await expect(
      facility.call('scanMemberCard', {
        body: { transactionId: 'sale-1', scanPayload: qrPayload },
      })
    ).rejects.toMatchObject({ code: 'member_card_unknown' });
    expect((await newHolder.call('getMe')).id).toBe(previousHolder.id);
  });

  test("the previous holder's installation becomes unknown", async () => {
    const { phone, installationId } = await server.createUser({ card: null });
    await server.advanceClock(61 * DAY_SECONDS);
    await server.addCard(await server.signIn(phone), TEST_CARDS.visa);
    await server.advanceClock(61 * DAY_SECONDS);

    expect(await server.signIn(phone, installationId)).toMatchObject({
      revokedMethodCount: 1,
    });
  });

  test('a wallet link that the previous holder had started adds nothing', async () => {
    const previousHolder = await server.createUser({ card: null });
    await server.advanceClock(61 * DAY_SECONDS);
    const { nextAction } = await previousHolder.call('linkWallet', {
      body: { kind: 'paypay' },
    });
    const newHolder = await server.signIn(previousHolder.phone);

    await decideAction(nextAction, 'approve');

    expect((await newHolder.call('listPaymentMethods')).items).toEqual([]);
  });

  test('a revoked card pays only after it has been added again', async () => {
    const { phone, methodId } = await server.createUser();
    const shop = await server.createShop();
    await server.advanceClock(61 * DAY_SECONDS);
    const user = await server.signIn(phone);

    await expect(
      server.payAtShop(user, shop, 500, { methodId })
    ).rejects.toMatchObject({ code: 'method_revoked' });
    const method = await server.addCard(user, TEST_CARDS.visa);

    expect((await user.call('listPaymentMethods')).items).toMatchObject([
      { id: method.id, isDefault: true },
    ]);
    expect(
      (await server.payAtShop(user, shop, 500, { methodId: method.id })).status
    ).toBe('succeeded');
  });
});
