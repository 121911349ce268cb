import { expect, test } from 'vitest';
import {
  connectSocket,
  expectFailure,
  setUpDeployment,
  waitUntil,
} from './setUpDeployment';

const deployment = setUpDeployment({ instanceCount: 1 });

test('revoke-api-key refuses the key and disconnects only its sockets', async () => {
  const [instance] = deployment.instances;
  const lot = await instance.createLot();
  const otherLot = await instance.createLot();
  const client = await connectSocket(instance, lot.apiKey);
  const otherClient = await connectSocket(instance, otherLot.apiKey);

  const result = await deployment.runCommand(['revoke-api-key', lot.apiKeyId]);

  expect(result).toMatchObject({ exitCode: 0, stderr: '' });
  await waitUntil(() =>
    expect(client.disconnectReasons).toEqual(['io server disconnect'])
  );
  await expect(lot.call('listMachineSessions')).rejects.toMatchObject({
    status: 401,
  });
  expect(otherClient.socket.connected).toBe(true);
});

test('list-api-keys prints the scope and the revocation, and no key', async () => {
  const [instance] = deployment.instances;
  const shop = await instance.createShop();
  await instance.admin('revokeApiKey', { params: { id: shop.apiKeyId } });

  const { stdout } = await deployment.runCommand(['list-api-keys']);

  const row = stdout.split('\n').find((line) => line.includes(shop.apiKeyId));
  const timestamp = expect.stringMatching(/^[\d-]{10} [\d:]{8}$/);
  expect(row.split(/ {2,}/)).toEqual([
    shop.apiKeyId,
    'shop',
    shop.id,
    timestamp,
    timestamp,
  ]);
  expect(stdout).not.toContain(shop.apiKey);
});

test('POST /operator/api-keys refuses an admin key for one lot', async () => {
  await expect(
    deployment.instances[0].admin('createApiKey', {
      body: { role: 'admin', lotId: 'kyobashi-2' },
    })
  ).rejects.toMatchObject({
    status: 400,
    message: expect.stringContaining('cannot be limited'),
  });
});

test.each([
  ['create-api-key', "required option '--role <role>'"],
  ['create-api-key --role root', 'Allowed choices are machine'],
  ['create-api-key --role machine', '--role machine requires --lot'],
  ['create-api-key --role admin --lot a', 'does not accept --lot'],
  ['create-api-key --role machine --lot unknown', 'lot_not_found'],
  ['create-api-key --role shop --shop unknown', 'shop_not_found'],
  ['revoke-api-key 12', 'Expected an id from list-api-keys'],
  ['revoke-api-key 00000000-0000-4000-8000-000000000000', 'No API key has'],
  ['create-apikey', 'Did you mean create-api-key?'],
])('%s fails with its cause and creates no key', async (command, message) => {
  const keyCount = await deployment.store.apiKeys.count({});

  expectFailure(await deployment.runCommand(command.split(' ')), message);

  expect(await deployment.store.apiKeys.count({})).toBe(keyCount);
});
