import { io } from 'socket.io-client';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { startDevServer } from '../../../dev/server/startDevServer';
import { createScenarios } from '../../../dev/testing/createScenarios';
import { JOBS } from '../../src/jobs/jobList';
import { LotChangeFeed } from '../../src/modules/lots/LotChangeFeed';
import { lockLot, writeLotChanges } from '../../src/modules/lots/lots';
import {
  numberLotChanges,
  syncLotIndex,
} from '../../src/workflows/lots/syncLotIndex';
import { importLotText } from '../support/importScenarios';
import { setUpTestServer } from '../support/setUpTestServer';

const TOKYO_BOX = [139, 35, 140, 36];
const OSAKA = { lat: 34.7, lng: 135.5 };
const WAIT_OPTIONS = { timeout: 60_000 };

const receiveEvent = (socket, name) =>
  new Promise((resolve) => socket.once(name, resolve));

function connectSocket(server, options) {
  const socket = io(server.apiUrl, {
    transports: ['websocket'],
    forceNew: true,
    reconnection: false,
    ...options,
  });
  onTestFinished(() => socket.close());
  return socket;
}

/** Connects a visitor. send resolves once the server has handled the event. */
async function subscribeToLots(server, bbox = TOKYO_BOX) {
  const socket = connectSocket(server);
  const lots = [];
  socket.on('lot:update', (lot) => lots.push(lot));
  await receiveEvent(socket, 'connect');
  const serverSocket = server.socketServer.sockets.sockets.get(socket.id);
  const send = (name, payload) => {
    socket.emit(name, payload);
    return receiveEvent(serverSocket, name);
  };
  // Events arrive in order, so a marker event follows every earlier lot:update.
  const takeUpdates = async () => {
    serverSocket.emit('marker');
    await receiveEvent(socket, 'marker');
    return lots.splice(0);
  };
  await send('lots:subscribe', { bbox });
  return { send, takeUpdates };
}

async function findPin(server, { id }) {
  const { items } = await server.visitor('searchLots', {
    query: { bbox: TOKYO_BOX.join() },
  });
  return items.find((lot) => lot.id === id);
}

describe.each(['postgres', 'memory'])(
  'lot:update on the %s store',
  (storage) => {
    const server = setUpTestServer({ storage });

    test('a car in the last stall reaches a visitor once, as full', async () => {
      const lot = await server.createLot({ capacity: 1 });
      const { takeUpdates } = await subscribeToLots(server);

      await server.parkCar(lot);
      await server.createLot(OSAKA);
      await server.jobScheduler.runAllJobs();

      expect(await takeUpdates()).toEqual([
        { ...(await findPin(server, lot)), status: 'full' },
      ]);
    });

    test('a lot that moves is announced to the area that it left', async () => {
      const lot = await server.createLot();
      const { takeUpdates } = await subscribeToLots(server);

      await server.admin('saveLot', {
        params: lot,
        body: { ...(await findPin(server, lot)), ...OSAKA },
      });

      expect(await takeUpdates()).toMatchObject([OSAKA]);
    });

    test('a valid subscription replaces the area, and unsubscribing ends it', async () => {
      const { send, takeUpdates } = await subscribeToLots(server);
      await send('lots:subscribe', { bbox: [135, 34, 136, 35] });
      await send('lots:subscribe', { bbox: 'everything' });
      await send('lots:subscribe', null);

      await server.createLot();
      await server.createLot(OSAKA);
      await send('lots:unsubscribe');
      await server.createLot(OSAKA);

      expect(await takeUpdates()).toMatchObject([OSAKA]);
    });
  }
);

describe('with two instances on one database', () => {
  const first = setUpTestServer();

  async function startSecondInstance() {
    const second = await startDevServer({
      databaseUrl: first.databaseUrl,
      baseClock: first.clock,
    });
    onTestFinished(() => second.close());
    return { ...second, ...createScenarios(second) };
  }

  async function runLotJobs({ context }) {
    await numberLotChanges(context);
    await syncLotIndex(context);
  }

  test('the index is synchronised at least twice within 2 s', () => {
    expect(
      JOBS.find(({ run }) => run === syncLotIndex).intervalMs
    ).toBeLessThan(1000);
  });

  test('an instance starts with every lot, and one synchronisation brings and announces a change', async () => {
    const lot = await first.createLot({ capacity: 1 });
    const second = await startSecondInstance();
    const { takeUpdates } = await subscribeToLots(second);
    expect(await findPin(second, lot)).toMatchObject({ status: 'unknown' });

    await first.parkCar(lot);
    await syncLotIndex(second.context);

    expect(await findPin(second, lot)).toMatchObject({ status: 'full' });
    await runLotJobs(second);
    expect(await takeUpdates()).toMatchObject([{ id: lot.id, status: 'full' }]);
  });

  test('a transaction that commits after later ones is not missed, and its lock hides no earlier change', async () => {
    const second = await startSecondInstance();
    const lot = await first.createLot({ name: 'before' });

    await first.context.store.runTransaction(async (transaction) => {
      const row = await lockLot(transaction, lot.id);
      await writeLotChanges(transaction, row, { name: 'after' }, new Date(0));
      await first.createLot();
      await runLotJobs(second);
      expect(await findPin(second, lot)).toMatchObject({ name: 'before' });
    });
    await runLotJobs(second);

    expect(await findPin(second, lot)).toMatchObject({ name: 'after' });
  });

  test('an import of several pages reaches running instances, and is then read no more', async () => {
    const instances = [
      await startSecondInstance(),
      await startSecondInstance(),
    ];
    instances.forEach(({ jobScheduler }) => jobScheduler.start());
    const rows = Array.from(
      { length: 1100 },
      (_, index) => `札幌${index},43,141`
    );

    await importLotText(first, ['name,lat,lng', ...rows]);

    await vi.waitFor(async () => {
      for (const { visitor } of instances) {
        expect(
          await visitor('searchLots', { query: { bbox: '140,42,142,44' } })
        ).toMatchObject({ clusters: [{ count: 1100 }] });
      }
      expect(await first.context.store.lots.count({ changeNo: null })).toBe(0);
    }, WAIT_OPTIONS);
    const feed = new LotChangeFeed(first.context.store);
    const onRow = vi.fn();
    await feed.readChanges(onRow);
    await feed.readChanges(onRow);
    expect(onRow).toHaveBeenCalledTimes(
      await first.context.store.lots.count({})
    );
  });

  test('a token that is revoked during the handshake loses its socket', async () => {
    const user = await first.createUser({ card: null });
    const second = await startSecondInstance();
    second.socketServer.use((_socket, next) =>
      user.call('signOut').then(() => next())
    );

    const socket = connectSocket(second, { auth: { token: user.token } });

    expect(await receiveEvent(socket, 'disconnect')).toBe('transport close');
  });
});
