import { appendLuhnCheckDigit } from '@komadome/core';
import { expect, test } from 'vitest';
import { TEST_CARDS } from '../../../dev/testData';
import { decideAction } from '../../../dev/testing/createScenarios';
import { setUpTestServer } from '../support/setUpTestServer';

const server = setUpTestServer();

const listMethods = async (user) =>
  (await user.call('listPaymentMethods')).items;
const listDefaultIds = async (user) =>
  (await listMethods(user))
    .filter(({ isDefault }) => isDefault)
    .map(({ id }) => id);
const setDefault = (user, id) =>
  user.call('updatePaymentMethod', {
    params: { id },
    body: { isDefault: true },
  });
const deleteMethod = (user, id) =>
  user.call('deletePaymentMethod', { params: { id } });

test('the first method stays the default until the user chooses another', async () => {
  const user = await server.createUser();
  const wallet = await server.linkWallet(user);
  expect(await listDefaultIds(user)).toEqual([user.methodId]);

  await setDefault(user, wallet.id);

  expect(await listDefaultIds(user)).toEqual([wallet.id]);
});

test('concurrent choices leave one default', async () => {
  const user = await server.createUser();
  const ids = [user.methodId, (await server.linkWallet(user)).id];

  await Promise.all([...ids, ...ids, ...ids].map((id) => setDefault(user, id)));

  expect(await listDefaultIds(user)).toHaveLength(1);
});

test('registering a card again replaces it and keeps it the default', async () => {
  const user = await server.createUser();
  await server.addCard(user, TEST_CARDS.jcb);

  await server.registerCard(user, TEST_CARDS.visa, { expYear: 2040 });

  expect(await listMethods(user)).toMatchObject([
    { brand: 'jcb', isDefault: false },
    { brand: 'visa', expYear: 2040, isDefault: true },
  ]);
});

test('a deleted method cannot pay, and another becomes the default', async () => {
  const user = await server.createUser();
  const wallet = await server.linkWallet(user);

  await deleteMethod(user, user.methodId);

  expect(await listMethods(user)).toMatchObject([
    { id: wallet.id, isDefault: true },
  ]);
  await expect(
    server.payAtShop(user, await server.createShop(), 500)
  ).rejects.toMatchObject({ status: 404, code: 'method_not_found' });
});

test('a deleted method is removed at the processor after its charge finishes', async () => {
  const user = await server.createUser();
  const [{ providerRef }] = await listMethods(user);
  server.processor.scriptedChargeOutcomes.push('pending');
  const payment = await server.payAtShop(user, await server.createShop(), 500);

  await deleteMethod(user, user.methodId);
  await server.advanceClock(30);
  expect(server.processor.vault.methods.get(providerRef).state).toBe('active');

  await server.processor.completeCharge(payment.id);
  await server.advanceClock(30);
  expect(server.processor.vault.methods.get(providerRef).state).toBe('removed');
});

test('a user holds at most 20 methods, counting links that started earlier', async () => {
  const user = await server.createUser({ card: null });
  const { id, nextAction } = await user.call('linkWallet', {
    body: { kind: 'dpay' },
  });
  for (let index = 10; index < 30; index += 1) {
    await server.registerCard(user, {
      number: appendLuhnCheckDigit(`4111111111111${index}`),
    });
  }

  await expect(
    server.registerCard(user, TEST_CARDS.visa)
  ).rejects.toMatchObject({ code: 'method_limit_reached' });
  await decideAction(nextAction, 'approve');

  expect(
    (await user.call('getMethodRegistration', { params: { id } })).failureCode
  ).toBe('method_limit_reached');
  expect(await listMethods(user)).toHaveLength(20);
});

test('a card expires after its month, and then cannot pay or be chosen', async () => {
  const user = await server.createUser({ card: null });
  const { method } = await server.registerCard(user, TEST_CARDS.visa, {
    expMonth: 2,
    expYear: 2027,
  });
  expect(method.status).toBe('active');

  await server.advanceClock(28 * 86_400);

  expect(await listMethods(user)).toMatchObject([{ status: 'expired' }]);
  await expect(
    server.payAtShop(user, await server.createShop(), 500, {
      methodId: method.id,
    })
  ).rejects.toMatchObject({ code: 'method_expired' });
  await expect(setDefault(user, method.id)).rejects.toMatchObject({
    code: 'method_expired',
  });
  expect((await server.addCard(user, TEST_CARDS.mastercard)).isDefault).toBe(
    true
  );
});
