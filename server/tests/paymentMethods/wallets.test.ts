import { WALLET_KINDS } from '@komadome/core';
import { afterEach, expect, test, vi } from 'vitest';
import { decideAction } from '../../../dev/testing/createScenarios';
import { setUpTestServer } from '../support/setUpTestServer';

const server = setUpTestServer();

async function startLink(kind = 'paypay') {
  const user = await server.createUser({ card: null });
  const { id, nextAction } = await user.call('linkWallet', { body: { kind } });
  return {
    nextAction,
    getRegistration: () =>
      user.call('getMethodRegistration', { params: { id } }),
    listMethods: async () => (await user.call('listPaymentMethods')).items,
  };
}

afterEach(() => vi.restoreAllMocks());

test.each(WALLET_KINDS)(
  'links %s on approval, even if the app never returns',
  async (kind) => {
    const { nextAction, getRegistration, listMethods } = await startLink(kind);
    expect(await getRegistration()).toMatchObject({
      status: 'authorising',
      method: null,
    });

    await decideAction(nextAction, 'approve');

    expect(await listMethods()).toMatchObject([
      { kind, brand: null, last4: null, status: 'active', isDefault: true },
    ]);
  }
);

test('a cancelled link adds nothing', async () => {
  const { nextAction, getRegistration, listMethods } = await startLink();

  await decideAction(nextAction, 'cancel');

  expect(await getRegistration()).toMatchObject({
    status: 'failed',
    failureCode: 'registration_cancelled',
  });
  expect(await listMethods()).toEqual([]);
});

test('without the webhook, concurrent polls add the wallet once', async () => {
  const { nextAction, getRegistration, listMethods } = await startLink();
  vi.spyOn(server.processor, 'sendWebhook').mockResolvedValue(null);
  await decideAction(nextAction, 'approve');

  const registrations = await Promise.all([1, 2, 3].map(getRegistration));

  const methods = await listMethods();
  expect(registrations.map(({ method }) => [method])).toEqual([
    methods,
    methods,
    methods,
  ]);
});

test('a link that the provider revokes cannot pay or become the default', async () => {
  const user = await server.createUser();
  const { id, providerRef } = await server.linkWallet(user);

  await server.processor.revokeMethod(providerRef);

  await expect(
    server.payAtShop(user, await server.createShop(), 500, { methodId: id })
  ).rejects.toMatchObject({ code: 'method_revoked' });
  await expect(
    user.call('updatePaymentMethod', {
      params: { id },
      body: { isDefault: true },
    })
  ).rejects.toMatchObject({ code: 'method_revoked' });
});

test('linking again keeps the link when the processor reuses its providerRef', async () => {
  const user = await server.createUser({ card: null });
  const getRegistration = vi.spyOn(
    server.context.paymentProcessor,
    'getRegistration'
  );
  const { providerRef } = await server.linkWallet(user);
  getRegistration.mockResolvedValue(
    await getRegistration.mock.results[0].value
  );

  const { id } = await server.linkWallet(user);
  await server.advanceClock(60);

  expect((await user.call('listPaymentMethods')).items).toMatchObject([
    { id, providerRef },
  ]);
  expect(server.processor.vault.methods.get(providerRef).state).toBe('active');
});
