import { io } from 'socket.io-client';
import { expect, onTestFinished, test } from 'vitest';
import { createParkingFixture } from '../support/createParkingFixture';
import {
  expectRefusal,
  setUpPaymentServer,
} from '../support/setUpPaymentServer';

const server = setUpPaymentServer();

/** Connects a socket, and returns a function that lists the events sent to it so far. */
async function recordEvents(token) {
  const socket = io(server.apiUrl, {
    auth: { token },
    transports: ['websocket'],
    forceNew: true,
  });
  onTestFinished(() => socket.close());
  const waitForEvent = (name) =>
    new Promise((resolve) => socket.once(name, resolve));
  const events = [];
  socket.onAny((...event) => events.push(event));
  await waitForEvent('connect');
  return async () => {
    // A socket delivers in order, so every earlier event arrives before the barrier.
    server.socketServer.to(socket.id).emit('barrier');
    await waitForEvent('barrier');
    return events.filter(([name]) => name !== 'barrier');
  };
}

test("a payment's events reach only its owner and its lot's machine", async () => {
  const { user, lot, session, payAtMachine } =
    await createParkingFixture(server);
  const other = await createParkingFixture(server);
  const [listUserEvents, listMachineEvents, ...otherRecorders] =
    await Promise.all(
      [
        user.token,
        lot.apiKey,
        other.user.token,
        other.lot.apiKey,
        undefined,
      ].map(recordEvents)
    );

  const { paymentId, exitDeadline } = await payAtMachine();

  expect(await listUserEvents()).toEqual([
    ['payment:update', { id: paymentId, status: 'pending' }],
    ['payment:update', { id: paymentId, status: 'succeeded' }],
    ['points:update', { delta: 11 }],
  ]);
  expect(await listMachineEvents()).toEqual([
    [
      'session:update',
      { id: session.id, stallNo: '12', status: 'paying', exitDeadline: null },
    ],
    [
      'session:update',
      { id: session.id, stallNo: '12', status: 'paid', exitDeadline },
    ],
  ]);
  for (const listEvents of otherRecorders) {
    expect(await listEvents()).toEqual([]);
  }
});

test('a transaction that rolls back emits nothing', async () => {
  const { lot, payFromPhone } = await createParkingFixture(server, {
    userFields: { card: null },
  });
  const listEvents = await recordEvents(lot.apiKey);

  await expectRefusal(payFromPhone(), 422, 'method_required');

  expect(await listEvents()).toEqual([]);
});

test('a reversal tells the owner of the points and the refund', async () => {
  const { user, payAtMachine, reverseTransaction } =
    await createParkingFixture(server);
  const { transactionId, paymentId } = await payAtMachine();
  const listEvents = await recordEvents(user.token);

  await reverseTransaction(transactionId);

  const events = await listEvents();
  expect(events).toContainEqual(['points:update', { delta: -11 }]);
  expect(events.at(-1)).toEqual([
    'payment:update',
    { id: paymentId, status: 'refunded' },
  ]);
});

test('an overstay tells the machine of the follow-on session', async () => {
  const { lot, payFromPhone, getCurrentSession } =
    await createParkingFixture(server);
  await payFromPhone();
  const listEvents = await recordEvents(lot.apiKey);

  await server.advanceClock(16 * 60);

  const { id } = await getCurrentSession();
  expect((await listEvents()).at(-1)).toMatchObject([
    'session:update',
    { id, status: 'open' },
  ]);
});

test('a facility scan sends points:update once, even when it is repeated', async () => {
  const user = await server.createUser();
  const facility = await server.createFacility();
  const listEvents = await recordEvents(user.token);
  const body = {
    transactionId: 'sale-1',
    scanPayload: user.memberNo,
    amountYen: 2480,
  };

  await facility.call('scanMemberCard', { body });
  await facility.call('scanMemberCard', { body });

  expect(await listEvents()).toEqual([['points:update', { delta: 24 }]]);
});
