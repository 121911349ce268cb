import { randomUUID } from 'node:crypto';
import { afterEach, expect, test, vi } from 'vitest';
import { findStoredValues } from '../support/findStoredValues';
import { bookWindow, buildWindow } from '../support/reservationScenarios';
import { setUpTestServer } from '../support/setUpTestServer';

const THIRTY_DAYS_SECONDS = 30 * 86_400;
const POSITION = { lat: 35.6790777, lng: 139.7693888, accuracyMeters: 10 };

const server = setUpTestServer();

afterEach(() => vi.restoreAllMocks());

/** Uses every feature that stores something about a user. */
async function createActiveMember(cardNumber) {
  const user = await server.createUser({
    name: `氏名${randomUUID()}`,
    card: { number: cardNumber },
  });
  const profile = {
    nickname: 'こまちゃん',
    email: `${randomUUID()}@example.com`,
    birthDate: '1971-03-29',
  };
  await user.call('updateMe', { body: profile });
  await server.linkWallet(user);
  const lot = await server.createLot({ reservable: true });
  const facility = await server.createFacility();
  const ticket = await server.addTicket(user, {}, facility);
  await server.parkCar(lot);
  await user.call('createQuote', {
    body: { lotId: lot.id, stallNo: '12', position: POSITION },
  });
  const { qrPayload } = await user.call('issueQrToken', {
    body: { purpose: 'machinePay', ticketIds: [ticket.id], position: POSITION },
  });
  const { paymentId } = await server.scanAtMachine(lot, qrPayload);
  await user.call('exportReceipt', {
    params: { paymentId },
    body: { addressee: user.name },
  });
  await user.call('issueQrToken', { body: { purpose: 'memberCard' } });
  await facility.call('scanMemberCard', {
    body: { transactionId: 't1', scanPayload: user.memberNo, amountYen: 1000 },
  });
  await server.payAtShop(user, await server.createShop(), 1250);
  await bookWindow(user, lot, buildWindow(server));
  const methods = await server.context.store.paymentMethods.findMany({
    userId: user.id,
  });
  const card = methods.find(({ kind }) => kind === 'card');
  return {
    user,
    paymentId,
    providerRefs: methods.map(({ providerRef }) => providerRef),
    personalValues: [
      ...Object.values(profile),
      user.name,
      user.phone.slice(3),
      user.memberNo,
      user.installationId,
      POSITION.lat,
      card.fingerprint,
      `"${card.last4}"`,
    ],
  };
}

test('30 days after deletion only receipts hold personal data', async () => {
  const { user, personalValues, providerRefs } =
    await createActiveMember('4242424242424242');
  const bystander = await server.createUser({ card: null });
  expect(await findStoredValues(server, personalValues)).toEqual(
    expect.arrayContaining([
      'users.phone',
      'users.birth_date',
      'installations.device',
      'payments.method',
    ])
  );

  await user.call('deleteMe');
  await server.advanceClock(THIRTY_DAYS_SECONDS);

  expect(
    await findStoredValues(server, [...personalValues, ...providerRefs])
  ).toEqual(['receipts.addressee', 'receipts.snapshot']);
  expect(await findStoredValues(server, [user.id])).toEqual([
    'payments.user_id',
    'receipts.user_id',
    'reservations.user_id',
    'users.id',
  ]);
  expect((await bystander.call('getMe')).name).toBe(bystander.name);
});

test('erases card details on time while the processor cannot remove the card', async () => {
  const { user, providerRefs } = await createActiveMember('5555555555554444');
  const removeMethod = vi
    .spyOn(server.context.paymentProcessor, 'removeMethod')
    .mockRejectedValue(new Error('Status 503'));

  await user.call('deleteMe');
  await server.advanceClock(THIRTY_DAYS_SECONDS);

  expect(
    await server.context.store.paymentMethods.findOne({ id: user.methodId })
  ).toMatchObject({
    brand: null,
    last4: null,
    expMonth: null,
    expYear: null,
    fingerprint: '',
  });
  removeMethod.mockRestore();
  await server.advanceClock(60);
  expect(
    providerRefs.map(
      (providerRef) => server.processor.vault.methods.get(providerRef).state
    )
  ).toEqual(['removed', 'removed']);
});

test("the operator can still refund an anonymised user's payment", async () => {
  const { user, paymentId } = await createActiveMember('4111111111111111');
  await user.call('deleteMe');
  await server.advanceClock(THIRTY_DAYS_SECONDS);

  expect(
    await server.admin('refundPayment', { params: { id: paymentId } })
  ).toMatchObject({
    status: 'refunded',
    netYen: 800,
    method: null,
  });
});
