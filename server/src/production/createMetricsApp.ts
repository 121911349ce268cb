import { addMilliseconds, MINUTE_MS, SECOND_MS } from '@komadome/core';
import Fastify, { type FastifyInstance } from 'fastify';
import type pg from 'pg';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import type { KomadomeServer } from '../createServer';
import type { SmppSmsGateway } from '../integrations/sms/SmppSmsGateway';
import { OUTSTANDING_PAYMENT_FILTER } from '../modules/payments/payments';

/** An action is cancelled after 10 minutes, so no payment is normally unfinished for this long. */
const OVERDUE_PAYMENT_AGE_MS = 15 * MINUTE_MS;

interface MetricSources {
  server: KomadomeServer;
  pool: pg.Pool;
  smsGateway: SmppSmsGateway;
}

function registerGauges(
  registry: Registry,
  { server, pool, smsGateway }: MetricSources
): void {
  const { store, clock } = server.context;

  function addGauge(
    name: string,
    help: string,
    getValue: () => number | Promise<number>
  ): void {
    registry.registerMetric(
      new Gauge({
        name: `komadome_${name}`,
        help,
        registers: [],
        async collect() {
          // The other metrics stay available while the database is down.
          this.set(await Promise.resolve(getValue()).catch(() => NaN));
        },
      })
    );
  }

  // The pool is read first, before the queries of the other gauges enter its queue.
  addGauge(
    'database_connections',
    'Open connections of the request pool',
    () => pool.totalCount
  );
  addGauge(
    'database_queue_length',
    'Queries and transactions that wait for a connection',
    () => pool.waitingCount
  );
  addGauge(
    'payments_outstanding',
    'Payments with a charge or refund outstanding at the processor',
    () => store.payments.count(OUTSTANDING_PAYMENT_FILTER)
  );
  addGauge('payments_overdue', 'Payments unfinished for over 15 minutes', () =>
    store.payments.count({
      ...OUTSTANDING_PAYMENT_FILTER,
      refundStatus: null,
      createdAt: { lt: addMilliseconds(clock.now(), -OVERDUE_PAYMENT_AGE_MS) },
    })
  );
  addGauge('refunds_failed', 'Refunds that are no longer retried', () =>
    store.payments.count({ refundStatus: 'failed' })
  );
  addGauge(
    'socket_connections',
    'Connected Socket.IO clients',
    () => server.socketServer.engine.clientsCount
  );
  addGauge('smpp_bound', '1 while the SMPP session is bound', () =>
    Number(smsGateway.isBound)
  );
}

/** Returns an HTTP server for GET /metrics, separate from the public one. Call it before server.app listens. */
export function createMetricsApp(sources: MetricSources): FastifyInstance {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  registerGauges(registry, sources);
  const requestDuration = new Histogram({
    name: 'komadome_http_request_duration_seconds',
    help: 'Duration of HTTP requests by route pattern',
    labelNames: ['method', 'route', 'status_code'],
    registers: [registry],
  });
  sources.server.app.addHook('onResponse', (request, reply, done) => {
    requestDuration.observe(
      {
        method: request.method,
        route: request.routeOptions.url ?? 'unmatched',
        status_code: reply.statusCode,
      },
      reply.elapsedTime / SECOND_MS
    );
    done();
  });
  return Fastify().get('/metrics', async (_request, reply) =>
    reply.type(registry.contentType).send(await registry.metrics())
  );
}
