import { EventEmitter } from 'node:events';
import { io } from 'socket.io-client';
import { SocketLiveUpdates } from './SocketLiveUpdates';

jest.mock('socket.io-client', () => ({ io: jest.fn() }));

function connectLiveUpdates() {
  const events = new EventEmitter();
  const socket = {
    on: (name, listener) => events.on(name, listener),
    emit: jest.fn(),
    connect: jest.fn(),
    disconnect: jest.fn(),
  };
  jest.mocked(io).mockReturnValue(socket);
  const liveUpdates = new SocketLiveUpdates('https://api.example');
  const disconnect = liveUpdates.connect('bearer');
  return { liveUpdates, disconnect, socket, events };
}

// socket.active is true while the library reconnects by itself.
test.each([
  ['service_unavailable', false, 2],
  ['unauthenticated', false, 1],
  ['websocket error', true, 1],
])(
  'connect_error %p with active %p leads to %i connect calls',
  (message, active, expectedCount) => {
    const { socket, events } = connectLiveUpdates();
    socket.active = active;
    events.emit('connect_error', new Error(message));
    jest.runAllTimers();
    expect(socket.connect).toHaveBeenCalledTimes(expectedCount);
  }
);

test('disconnecting cancels the repeat of a refused handshake', () => {
  const { disconnect, socket, events } = connectLiveUpdates();
  events.emit('connect_error', new Error('service_unavailable'));
  disconnect();
  jest.runAllTimers();
  expect(socket.connect).toHaveBeenCalledTimes(1);
});

test('sends the token, and a lot area that was set before the connection', () => {
  const bbox = [139.76, 35.67, 139.78, 35.69];
  const { liveUpdates, socket, events } = connectLiveUpdates();
  liveUpdates.setLotArea(bbox);
  socket.connected = true;
  events.emit('connect');
  expect(socket.auth).toEqual({ token: 'bearer' });
  expect(socket.emit.mock.calls).toEqual([['lots:subscribe', { bbox }]]);
});
