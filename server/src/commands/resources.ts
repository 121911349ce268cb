import type pg from 'pg';
import { Server } from 'socket.io';
import { createPostgresStore } from '../database/postgres/createPostgresStore';
import type { Store } from '../database/Store';
import { HttpPaymentProcessor } from '../integrations/processor/HttpPaymentProcessor';
import { attachSocketAdapter } from '../production/attachSocketAdapter';
import {
  databaseVariablesSchema,
  paymentVariablesSchema,
  toProcessorSettings,
} from '../production/configuration';
import { assertMigrated, openDatabase } from '../production/openDatabase';
import { parseEnvironment } from '../production/parseEnvironment';
import { createEventPublisher } from '../realtime/createEventPublisher';
import type { SocketServer } from '../realtime/rooms';
import type { EventPublisher, ServerContext } from '../ServerContext';
import { reportFailure } from './terminal';

// Each function reads only the variables of its resource, and closes the resource when operation settles.

export async function withPool<Result>(
  operation: (pool: pg.Pool) => Promise<Result>
): Promise<Result> {
  // A lost connection matters only to the query that uses it, which rejects.
  const pool = await openDatabase(
    parseEnvironment(databaseVariablesSchema),
    () => {}
  );
  return operation(pool).finally(() => pool.end());
}

export function withStore<Result>(
  operation: (store: Store) => Promise<Result>
): Promise<Result> {
  return withPool(async (pool) => {
    await assertMigrated(pool);
    return operation(createPostgresStore(pool));
  });
}

export function withStoreAndProcessor<Result>(
  operation: (
    resources: Pick<ServerContext, 'store' | 'paymentProcessor'>
  ) => Promise<Result>
): Promise<Result> {
  const paymentProcessor = new HttpPaymentProcessor(
    toProcessorSettings(parseEnvironment(paymentVariablesSchema))
  );
  return withStore((store) => operation({ store, paymentProcessor })).finally(
    () => paymentProcessor.close()
  );
}

/** The events reach the sockets of the running instances. */
export async function withEvents<Result>(
  operation: (events: EventPublisher) => Promise<Result>
): Promise<Result> {
  const socketServer: SocketServer = new Server();
  const adapter = await attachSocketAdapter(
    socketServer,
    parseEnvironment(databaseVariablesSchema).DATABASE_URL,
    reportFailure
  );
  return operation(createEventPublisher(socketServer)).finally(adapter.close);
}
