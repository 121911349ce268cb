import { expect, test } from 'vitest';
import { generatePhone } from '../../../dev/testing/createScenarios';
import {
  bookWindow,
  buildWindow,
  createBooking,
} from '../support/reservationScenarios';
import { setUpTestServer } from '../support/setUpTestServer';

const server = setUpTestServer();

const getChargeStatus = ({ id }) =>
  server.processor.ledger
    .summariseCharges()
    .find(({ paymentId }) => paymentId === id).status;

test('signs out every device, invalidates the member card and frees the number', async () => {
  const user = await server.createUser();
  const tablet = await server.signIn(user.phone);
  const facility = await server.createFacility();
  const card = await user.call('issueQrToken', {
    body: { purpose: 'memberCard' },
  });

  expect((await user.call('deleteMe')).deletedAt).toBe(server.getTimestamp());

  await expect(tablet.call('getMe')).rejects.toMatchObject({ status: 401 });
  for (const scanPayload of [card.qrPayload, user.memberNo]) {
    await expect(
      facility.call('scanMemberCard', {
        body: { transactionId: 't1', scanPayload, amountYen: 1000 },
      })
    ).rejects.toMatchObject({ code: 'member_card_unknown' });
  }
  const newUser = await server.signIn(user.phone);
  expect(newUser.id).not.toBe(user.id);
  expect(newUser).toMatchObject({ tier: 'light', name: null });
  expect((await newUser.call('listPaymentMethods')).items).toEqual([]);
});

test.each(['pending', 'requires_action'])(
  'is refused until a charge that is %s finishes',
  async (outcome) => {
    const user = await server.createUser();
    server.processor.scriptedChargeOutcomes.push(outcome);
    const payment = await server.payAtShop(
      user,
      await server.createShop(),
      500
    );

    await expect(user.call('deleteMe')).rejects.toMatchObject({
      status: 409,
      code: 'deletion_blocked_by_payment',
    });
    expect((await user.call('listPaymentMethods')).items).toHaveLength(1);

    await server.processor.completeCharge(payment.id);
    expect((await user.call('deleteMe')).deletedAt).not.toBeNull();
  }
);

test('of a deletion and a racing payment, exactly one takes effect', async () => {
  const shop = await server.createShop();
  for (let round = 0; round < 20; round += 1) {
    const user = await server.createUser({ card: null });
    const { id: methodId } = await server.linkWallet(user);
    const requests = [
      () => user.call('deleteMe'),
      () => server.payAtShop(user, shop, 500, { methodId }),
    ];

    const results = await Promise.allSettled(
      (round % 2 ? requests : requests.toReversed()).map((send) => send())
    );

    const paymentCount = await server.context.store.payments.count({
      userId: user.id,
    });
    expect(results.flatMap(({ reason }) => reason?.code ?? [])).toEqual([
      paymentCount ? 'deletion_blocked_by_payment' : 'unauthenticated',
    ]);
  }
});

test('a sign-in that races the deletion is never refused', async () => {
  for (let round = 0; round < 20; round += 1) {
    const user = await server.signIn(generatePhone());
    const body = {
      phone: user.phone,
      verificationCode: await server.requestSmsCode(user.phone),
      device: { installationId: 'new-phone' },
    };

    await Promise.all([
      user.call('deleteMe'),
      server.visitor('verifySmsCode', { body }),
    ]);

    expect(
      await server.context.store.authSessions.count({ userId: user.id })
    ).toBe(0);
  }
});

test('cancels and refunds an upcoming reservation', async () => {
  const { user, lot, window, payment } = await createBooking(server);

  await user.call('deleteMe');
  await server.advanceClock(0);

  expect(getChargeStatus(payment)).toBe('refunded');
  const other = await server.createUser();
  expect((await bookWindow(other, lot, window)).reservation.status).toBe(
    'booked'
  );
});

test('frees the stall of a reservation that is too close to refund', async () => {
  const { user, lot } = await createBooking(server);
  await server.advanceClock(60);
  const window = buildWindow(server, 0, 0.5);
  const { payment } = await bookWindow(user, lot, window);

  await user.call('deleteMe');
  await server.advanceClock(0);

  expect(
    (await bookWindow(await server.createUser(), lot, window)).reservation
      .stallNo
  ).toBe('1');
  expect(getChargeStatus(payment)).toBe('succeeded');
});

test('removes methods at the processor only once refunds have finished', async () => {
  const { user, payment } = await createBooking(server);
  const [{ providerRef }] = (await user.call('listPaymentMethods')).items;
  const getStates = () => [
    getChargeStatus(payment),
    server.processor.vault.methods.get(providerRef).state,
  ];
  server.processor.scriptedRefundStatuses.push('pending');

  await user.call('deleteMe');
  await server.advanceClock(1);
  expect(getStates()).toEqual(['succeeded', 'active']);

  await server.advanceClock(600);
  expect(getStates()).toEqual(['refunded', 'removed']);
});
