import type { Logger } from 'pino';
import {
  createServer,
  type KomadomeServer,
} from '../../server/src/createServer';
import { createPostgresStore } from '../../server/src/database/postgres/createPostgresStore';
import {
  DEFAULT_METHOD_LIMITS,
  DEFAULT_PROCESSOR_WAIT_MS,
} from '../../server/src/defaultConfig';
import { HttpPaymentProcessor } from '../../server/src/integrations/processor/HttpPaymentProcessor';
import {
  findApiKey,
  insertApiKey,
} from '../../server/src/modules/apiKeys/apiKeys';
import { WEBHOOK_PATH } from '../../server/src/routes/processor/registerWebhook';
import type { ServerConfig } from '../../server/src/ServerContext';
import { systemClock, type Clock } from '../../server/src/support/Clock';
import { createLogger } from '../../server/src/support/createLogger';
import { DEV_ADMIN_API_KEY } from '../testData';
import { FAKE_PROCESSOR_CREDENTIALS } from './fakeProcessor/FakePaymentProcessor';
import { startFakeProcessor } from './fakeProcessor/startFakeProcessor';
import { FakeClock } from './fakes/FakeClock';
import { FakeSmsGateway } from './fakes/FakeSmsGateway';
import { FakeState } from './fakes/FakeState';
import { createMemoryStore } from './memoryStore/createMemoryStore';
import { openDevDatabase } from './openDevDatabase';
import { registerDevRoutes, type Fakes } from './registerDevRoutes';
import { seedDatabase } from './seed/seedDatabase';

export interface DevServerOptions {
  /** null runs on the in-memory store. */
  databaseUrl: string | null;
  /** The fake processor takes port + 1. The default, 0, takes two free ports. */
  port?: number;
  shouldSeed?: boolean;
  baseClock?: Clock;
  config?: Partial<ServerConfig>;
  logger?: Logger;
}

export interface DevServer extends KomadomeServer, Fakes {
  apiUrl: string;
  close(): Promise<void>;
}

const DEV_CONFIG = {
  secretKey: 'dev-secret-key',
  methodLimits: DEFAULT_METHOD_LIMITS,
  issuer: { name: '駒止パーキング株式会社', registrationNo: 'T9234567890123' },
  smsDailyLimits: { perIpAddress: null, total: null },
  requestsPerMinutePerIpAddress: null,
  processorWaitMs: DEFAULT_PROCESSOR_WAIT_MS,
  trustedProxies: [],
  corsOrigins: [/^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/],
};

/** Starts the real server on loopback with the fakes handed in. The caller starts jobScheduler. */
export async function startDevServer({
  databaseUrl,
  port = 0,
  shouldSeed = true,
  baseClock = systemClock,
  logger = createLogger('warn'),
  ...options
}: DevServerOptions): Promise<DevServer> {
  const pool = databaseUrl
    ? await openDevDatabase(databaseUrl, (error) =>
        logger.warn({ err: error }, 'Database connection failed')
      )
    : null;
  const store = pool ? createPostgresStore(pool) : createMemoryStore();
  const state = await FakeState.open(pool);
  const clock = new FakeClock(baseClock, await state.openCollection('clock'));
  const fakeProcessor = await startFakeProcessor(
    state,
    clock,
    port && port + 1
  );
  const fakes: Fakes = {
    clock,
    smsGateway: new FakeSmsGateway(),
    processor: fakeProcessor.processor,
  };
  const paymentProcessor = new HttpPaymentProcessor({
    ...FAKE_PROCESSOR_CREDENTIALS,
    baseUrl: fakeProcessor.baseUrl,
  });
  const config: ServerConfig = {
    ...DEV_CONFIG,
    publicUrl: `http://127.0.0.1:${port}`,
    cardTokenUrl: fakeProcessor.cardTokenUrl,
    ...options.config,
  };

  const server = await createServer({
    store,
    smsGateway: fakes.smsGateway,
    paymentProcessor,
    clock,
    config,
    logger,
  });
  registerDevRoutes(server, fakes);
  if (!(await findApiKey(store, DEV_ADMIN_API_KEY))) {
    await insertApiKey(
      store,
      { role: 'admin' },
      DEV_ADMIN_API_KEY,
      clock.now()
    );
    if (shouldSeed) {
      await seedDatabase(server.context, fakes.processor);
    }
  }
  const apiUrl = await server.app.listen({ host: '127.0.0.1', port });
  config.publicUrl = apiUrl;
  fakes.processor.webhookUrl = apiUrl + WEBHOOK_PATH;

  async function close(): Promise<void> {
    await server.app.close();
    await paymentProcessor.close();
    await fakeProcessor.close();
    await pool?.end();
  }
  return { ...server, ...fakes, apiUrl, close };
}
