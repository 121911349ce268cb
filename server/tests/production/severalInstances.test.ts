import { expect, test } from 'vitest';
import { generatePhone } from '../../../dev/testing/createScenarios';
import { connectSocket, setUpDeployment, waitUntil } from './setUpDeployment';

/** The production build uses the system clock, and daily counts restart at midnight in Tokyo. */
const DAILY_LIMIT_TEST_OPTIONS = { retry: 1 };

const deployment = setUpDeployment({ instanceCount: 2 });

const waitForEvent = ({ events }, fields) =>
  waitUntil(() =>
    expect(events).toContainEqual(expect.objectContaining(fields))
  );

/** Sends the requests at once, alternating between instances, and returns the sorted outcomes. */
async function sendCodes(instances, phones) {
  const outcomes = await Promise.all(
    phones.map((phone, index) =>
      instances[index % 2].visitor('sendSmsCode', { body: { phone } }).then(
        () => 'sent',
        ({ code }) => code
      )
    )
  );
  return outcomes.sort();
}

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
  await deployment.terminateConnections();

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
    await deployment.terminateConnections();
    await reconnection;
  }

  // An event is only a hint, and one that is sent before LISTEN is back is lost.
  await waitUntil(async () => {
    await first.parkCar(lot);
    expect(client.events).toContainEqual(
      expect.objectContaining({ event: 'session:update' })
    );
  });
});

test('the resend interval holds across instances', async () => {
  const phone = generatePhone();

  await sendCodes(deployment.instances, Array(6).fill(phone));

  expect(deployment.smppServer.inbox.listMessages(phone)).toHaveLength(1);
});

test(
  'the daily limit for a number holds across instances',
  DAILY_LIMIT_TEST_OPTIONS,
  async () => {
    const phone = generatePhone();

    for (let attemptIndex = 0; attemptIndex < 11; attemptIndex += 1) {
      await deployment.store.smsCodes.update({}, { resendAt: new Date(0) });
      await sendCodes([deployment.instances[attemptIndex % 2]], [phone]);
    }

    expect(deployment.smppServer.inbox.listMessages(phone)).toHaveLength(10);
  }
);

test.each(['SMS_DAILY_LIMIT_PER_IP', 'SMS_DAILY_LIMIT_TOTAL'])(
  '%s holds across instances',
  DAILY_LIMIT_TEST_OPTIONS,
  async (name) => {
    await deployment.store.smsCounters.delete({});
    const instances = await Promise.all(
      [1, 2].map(() => deployment.startInstance({ [name]: '3' }))
    );

    expect(
      await sendCodes(instances, Array.from({ length: 8 }, generatePhone))
    ).toEqual([
      ...Array(3).fill('sent'),
      ...Array(5).fill('sms_limit_reached'),
    ]);
    await Promise.all(instances.map((instance) => instance.stop()));
  }
);
