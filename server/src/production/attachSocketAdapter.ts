import { createAdapter } from '@socket.io/postgres-adapter';
import { setImmediate, setTimeout as delay } from 'node:timers/promises';
import type pg from 'pg';
import { createPool } from '../database/postgres/createPool';
import type { SocketServer } from '../realtime/rooms';

/** One connection listens and the others publish. */
const POOL_SIZE = 5;
const POLL_INTERVAL_MS = 50;
/** Bounds the time until a restored LISTEN is noticed. */
const HEARTBEAT_INTERVAL_MS = 1000;
const LISTEN_TIMEOUT_MS = 30_000;

export interface SocketAdapter {
  /** Waits until queued events are published. */
  close(): Promise<void>;
}

/** The adapter replaces a lost listening connection without releasing it, which would exhaust the pool. */
function releaseEndedClients(pool: pg.Pool): void {
  const acquiredClients = new WeakSet<pg.PoolClient>();
  pool.on('acquire', (client) => acquiredClients.add(client));
  pool.on('release', (_error, client) => acquiredClients.delete(client));
  pool.on('connect', (client) =>
    client.once('end', () => {
      if (acquiredClients.has(client)) {
        client.release(true);
      }
    })
  );
}

/** Makes events and disconnects cross every process on the database. Resolves once this process receives them. */
export async function attachSocketAdapter(
  socketServer: SocketServer,
  databaseUrl: string,
  onError: (error: Error) => void
): Promise<SocketAdapter> {
  const namespace = socketServer.of('/');
  const pool = createPool({ databaseUrl, maxConnections: POOL_SIZE, onError });
  releaseEndedClients(pool);

  // The adapter receives its own heartbeats, so a connection's first notification proves that LISTEN is active.
  let isListening = false;
  pool.on('connect', (client) =>
    client.once('notification', () => {
      isListening = true;
      // Events and revocations are lost while nothing listens. Clients reconnect, authenticate again and refetch.
      namespace.sockets.forEach((socket) => socket.conn.close());
    })
  );
  socketServer.adapter(
    createAdapter(pool, {
      errorHandler: onError,
      heartbeatInterval: HEARTBEAT_INTERVAL_MS,
    })
  );

  async function close(): Promise<void> {
    // The events of this turn of the event loop are published at its end.
    await setImmediate();
    await namespace.adapter.close();
    // pool.end() drops the queries that still wait for a connection.
    while (pool.waitingCount > 0) {
      await delay(POLL_INTERVAL_MS);
    }
    await pool.end();
  }

  const timeoutSignal = AbortSignal.timeout(LISTEN_TIMEOUT_MS);
  while (!isListening) {
    if (timeoutSignal.aborted) {
      await close();
      throw new Error(
        'LISTEN received no notification. DATABASE_URL must not point to a pooler in transaction mode.'
      );
    }
    // init() publishes a heartbeat.
    await namespace.adapter.init();
    await delay(POLL_INTERVAL_MS);
  }
  return { close };
}
