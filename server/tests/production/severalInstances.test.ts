import { expect, test } from 'vitest';
import { connectSocket, setUpDeployment, waitUntil } from './setUpDeployment';

const deployment = setUpDeployment({ instanceCount: 2 });

const waitForEvent = ({ events }, fields) =>
  waitUntil(() =>
    expect(events).toContainEqual(expect.objectContaining(fields))
  );

/**
 * An instance closes its sockets once it listens again. Its other connections are spared, because a failed
 * credential check also closes a socket, and a reconnection would then not prove that LISTEN is active.
 */
const terminateListeners = () =>
  deployment.pool.query(
    `select pg_terminate_backend(pid) from pg_stat_activity
     where datname = current_database() and query like 'LISTEN %'`
  );

test('every event of a payment on one instance reaches sockets on the other', async () => {
  const [first, second] = deployment.instances;
  const user = await first.createUser();
  const lot = await first.createLot();
  const userClient = await connectSocket(second, user.token);
  userClient.socket.emit('lots:subscribe', { bbox: [139, 35, 140, 36] });
  const machineClient = await connectSocket(second, lot.apiKey);

  await first.parkCar(lot);
  const { qrPayload } = await second.visitor('issueQrToken', {
    headers: { authorization: `Bearer ${user.token}` },
    body: { purpose: 'machinePay' },
  });
  await first.scanAtMachine(lot, qrPayload);

  await waitForEvent(userClient, {
    event: 'payment:update',
    status: 'succeeded',
  });
  await waitForEvent(userClient, { event: 'points:update', delta: 11 });
  await waitForEvent(userClient, { event: 'lot:update', available: 19 });
  await waitForEvent(machineClient, {
    event: 'session:update',
    status: 'paid',
  });
});

test('signing out on one instance disconnects the socket on the other', async () => {
  const [first, second] = deployment.instances;
  const user = await first.createUser();
  const client = await connectSocket(second, user.token);

  await user.call('signOut');

  await waitUntil(() =>
    expect(client.disconnectReasons).toEqual(['io server disconnect'])
  );
});

test('a revocation that is missed while the database connection is lost still ends the socket', async () => {
  const [first, second] = deployment.instances;
  const lot = await first.createLot();
  const clients = [
    await connectSocket(first, lot.apiKey),
    await connectSocket(second, lot.apiKey),
  ];

  await deployment.store.apiKeys.update(
    { id: lot.apiKeyId },
    { revokedAt: new Date() }
  );
  await terminateListeners();

  for (const { errors } of clients) {
    await waitUntil(() => expect(errors).toEqual(['unauthenticated']));
  }
});

test("events cross instances after more lost connections than the adapter's pool holds", async () => {
  const [first, second] = deployment.instances;
  const lot = await first.createLot();
  const client = await connectSocket(second, lot.apiKey);

  for (let outageIndex = 0; outageIndex < 6; outageIndex += 1) {
    const reconnection = new Promise((resolve) =>
      client.socket.once('connect', resolve)
    );
    await terminateListeners();
    await reconnection;
  }
  const { id } = await first.parkCar(lot);

  await waitForEvent(client, { event: 'session:update', id });
});
