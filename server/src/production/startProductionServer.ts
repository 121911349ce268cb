import { ROUTES, SECOND_MS } from '@komadome/core';
import { setTimeout as delay } from 'node:timers/promises';
import type { Logger } from 'pino';
import { createServer } from '../createServer';
import { createPostgresStore } from '../database/postgres/createPostgresStore';
import { HttpPaymentProcessor } from '../integrations/processor/HttpPaymentProcessor';
import { SmppSmsGateway } from '../integrations/sms/SmppSmsGateway';
import { ApiError } from '../support/ApiError';
import { systemClock } from '../support/Clock';
import { attachSocketAdapter } from './attachSocketAdapter';
import {
  toProcessorSettings,
  toServerConfig,
  toSmppSettings,
  type ServerVariables,
} from './configuration';
import { createMetricsApp } from './createMetricsApp';
import { assertMigrated, openDatabase } from './openDatabase';

export interface ProductionServer {
  apiUrl: string;
  metricsUrl: string;
  /** Reports not ready, serves for SHUTDOWN_DRAIN_SECONDS, finishes the work in progress and closes every connection. */
  shutDown(): Promise<void>;
}

export async function startProductionServer(
  variables: ServerVariables,
  logger: Logger
): Promise<ProductionServer> {
  const logDatabaseError = (error: Error): void =>
    logger.warn({ err: error }, 'Database connection failed');
  const pool = await openDatabase(variables, logDatabaseError);
  await assertMigrated(pool);

  const smsGateway = new SmppSmsGateway(toSmppSettings(variables), (error) =>
    logger.warn({ err: error }, 'SMPP connection failed')
  );
  const paymentProcessor = new HttpPaymentProcessor(
    toProcessorSettings(variables)
  );
  const server = await createServer({
    store: createPostgresStore(pool),
    smsGateway,
    paymentProcessor,
    clock: systemClock,
    config: toServerConfig(variables),
    logger,
  });
  const socketAdapter = await attachSocketAdapter(
    server.socketServer,
    variables.DATABASE_URL,
    logDatabaseError
  );
  const metricsApp = createMetricsApp({ server, pool, smsGateway });

  let isDraining = false;
  server.app.addHook('onRequest', (request, _reply, done) =>
    isDraining && request.routeOptions.url === ROUTES.getReadiness.path
      ? done(new ApiError('service_unavailable'))
      : done()
  );
  // Otherwise a keep-alive connection whose request was in progress delays app.close() until its idle timeout.
  server.app.addHook('onSend', (_request, reply, payload, done) => {
    if (isDraining) {
      reply.header('connection', 'close');
    }
    done(null, payload);
  });

  const metricsOrigin = await metricsApp.listen({
    host: variables.METRICS_HOST,
    port: variables.METRICS_PORT,
  });
  const apiUrl = await server.app.listen({
    host: variables.HOST,
    port: variables.PORT,
  });
  smsGateway.start();
  server.jobScheduler.start();

  async function shutDown(): Promise<void> {
    isDraining = true;
    await delay(variables.SHUTDOWN_DRAIN_SECONDS * SECOND_MS);
    await server.app.close();
    await metricsApp.close();
    await Promise.all([
      socketAdapter.close(),
      smsGateway.close(),
      paymentProcessor.close(),
      pool.end(),
    ]);
  }
  return { apiUrl, metricsUrl: `${metricsOrigin}/metrics`, shutDown };
}
