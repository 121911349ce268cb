import { io } from 'socket.io-client';
import { expect, onTestFinished, test, vi } from 'vitest';
import { generatePhone } from '../../../dev/testing/createScenarios';
import { generateBadValues } from '../support/badValues';
import { setUpTestServer } from '../support/setUpTestServer';

const server = setUpTestServer();

const waitForEvent = (socket, name) =>
  new Promise((resolve) => socket.once(name, resolve));

function connectSocket(token) {
  const socket = io(server.apiUrl, {
    auth: { token },
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
  });
  onTestFinished(() => socket.close());
  return new Promise((resolve, reject) => {
    socket.once('connect', () => resolve(socket));
    socket.once('connect_error', reject);
    socket.once('disconnect', (reason) => reject(new Error(reason)));
  });
}

async function changePhone(user) {
  const phone = generatePhone();
  await user.call('changePhone', {
    body: { phone, verificationCode: await server.requestSmsCode(phone) },
  });
}

test.each([
  ['signing out', (user) => user.call('signOut')],
  ['deleting the account', (user) => user.call('deleteMe')],
  [
    'a phone change on another device',
    async (user) => changePhone(await server.signIn(user.phone)),
  ],
  [
    "a sign-in by the number's next holder",
    async (user) => {
      await server.advanceClock(61 * 86_400);
      await server.signIn(user.phone);
    },
  ],
])(
  "%s disconnects the token's socket for good",
  async (_action, revokeToken) => {
    const user = await server.signIn(generatePhone());
    const disconnection = waitForEvent(
      await connectSocket(user.token),
      'disconnect'
    );

    await revokeToken(user);

    await disconnection;
    await expect(connectSocket(user.token)).rejects.toThrow('unauthenticated');
  }
);

test('revoking an API key disconnects its socket for good', async () => {
  const { apiKey, apiKeyId } = await server.createLot();
  const disconnection = waitForEvent(await connectSocket(apiKey), 'disconnect');

  await server.admin('revokeApiKey', { params: { id: apiKeyId } });

  await disconnection;
  await expect(connectSocket(apiKey)).rejects.toThrow('unauthenticated');
});

test("signing out leaves the socket of the user's other device", async () => {
  const user = await server.createUser();
  const update = waitForEvent(
    await connectSocket(user.token),
    'payment:update'
  );

  await (await server.signIn(user.phone)).call('signOut');
  const { id } = await server.payAtShop(user, await server.createShop(), 500);

  expect(await update).toMatchObject({ id });
});

test('refuses every bad handshake token', async () => {
  for (const token of generateBadValues(2).filter(Boolean)) {
    await expect(connectSocket(token)).rejects.toThrow('unauthenticated');
  }
});

test('a socket still subscribes after bad payloads for every event', async () => {
  const socket = await connectSocket();
  const serverSocket = server.socketServer.sockets.sockets.get(socket.id);
  const reservedNames = ['disconnect', 'disconnecting'];
  const eventNames = [
    ...serverSocket
      .eventNames()
      .filter((name) => !reservedNames.includes(name)),
    '__proto__',
  ];
  expect(eventNames).toContain('lots:subscribe');
  const onLotUpdate = vi.fn();
  socket.on('lot:update', onLotUpdate);

  for (const eventName of eventNames) {
    for (const value of generateBadValues(3)) {
      for (const payload of [
        value,
        { bbox: value },
        { bbox: [value, 35, 140, 36] },
        Buffer.from([0]),
      ]) {
        socket.emit(eventName, payload, 'no callback');
      }
    }
  }
  socket.emit('lots:subscribe', { bbox: [139.7, 35.6, 139.8, 35.7] });
  socket.emit('last');
  await waitForEvent(serverSocket, 'last');
  const { id } = await server.createLot();
  await server.advanceClock(1);

  await vi.waitFor(
    () =>
      expect(onLotUpdate).toHaveBeenCalledWith(expect.objectContaining({ id })),
    60_000
  );
});

test.each([
  ['malformed JSON', '2["lots:subscribe",'],
  ['an unknown type', '9'],
  ['an object as event name', '2[{"toString":1}]'],
  ['more than 4 KiB', `2["${'a'.repeat(5000)}"]`],
])(
  'a packet with %s closes only its own connection',
  async (_fault, packet) => {
    const socket = await connectSocket();

    socket.io.engine.write(packet);

    await waitForEvent(socket, 'disconnect');
    expect((await connectSocket()).connected).toBe(true);
  }
);
