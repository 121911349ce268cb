import { rm } from 'node:fs/promises';
import type pg from 'pg';
import { createPool } from '../../server/src/database/postgres/createPool';
import { createPostgresStore } from '../../server/src/database/postgres/createPostgresStore';
import { migrateDatabase } from '../../server/src/database/postgres/migrateDatabase';
import type { Store } from '../../server/src/database/Store';
import {
  findApiKey,
  insertApiKey,
} from '../../server/src/modules/apiKeys/apiKeys';
import type { Environment } from '../../server/src/production/parseEnvironment';
import { WEBHOOK_PATH } from '../../server/src/routes/processor/registerWebhook';
import { systemClock } from '../../server/src/support/Clock';
import { generateSecret } from '../../server/src/support/identifiers';
import {
  FAKE_PROCESSOR_CREDENTIALS,
  type FakePaymentProcessor,
} from '../server/fakeProcessor/FakePaymentProcessor';
import { startFakeProcessor } from '../server/fakeProcessor/startFakeProcessor';
import { FakeState } from '../server/fakes/FakeState';
import { DEV_ADMIN_API_KEY } from '../testData';
import {
  buildServer,
  runOperatorCommand,
  spawnInstance,
  type CommandResult,
  type ProductionInstance,
} from './productionProcesses';
import {
  SMPP_CREDENTIALS,
  startSmppServer,
  type SmppTestServer,
} from './startSmppServer';

/** Free loopback ports, no limits, and the credentials of the stand-ins. */
const BASE_ENVIRONMENT = {
  PORT: '0',
  METRICS_PORT: '0',
  PUBLIC_URL: 'https://komadome.invalid',
  INVOICE_ISSUER_NAME: '駒止パーキング株式会社',
  INVOICE_REGISTRATION_NO: 'T9234567890123',
  PROCESSOR_API_KEY: FAKE_PROCESSOR_CREDENTIALS.apiKey,
  PROCESSOR_WEBHOOK_SECRET: FAKE_PROCESSOR_CREDENTIALS.webhookSecret,
  SMPP_SYSTEM_ID: SMPP_CREDENTIALS.systemId,
  SMPP_PASSWORD: SMPP_CREDENTIALS.password,
  SMPP_SOURCE_ADDRESS: 'Komadome',
  REQUESTS_PER_MINUTE_PER_IP: 'off',
  SMS_DAILY_LIMIT_PER_IP: 'off',
  SMS_DAILY_LIMIT_TOTAL: 'off',
  SHUTDOWN_DRAIN_SECONDS: '0',
};

/** Distinguishes the test's own database connections from those of the instances. */
const TEST_APPLICATION_NAME = 'komadome-test';

export interface Deployment {
  /** The working directory of instances and commands. */
  buildDirectory: string;
  environment: Environment;
  pool: pg.Pool;
  store: Store;
  processor: FakePaymentProcessor;
  smppServer: SmppTestServer;
  /** Applies the migrations and adds DEV_ADMIN_API_KEY, which createScenarios uses. */
  prepareDatabase(): Promise<void>;
  /** The new instance receives the processor's webhooks. */
  startInstance(overrides?: Environment): Promise<ProductionInstance>;
  runCommand(
    commandArguments: string[],
    overrides?: Environment
  ): Promise<CommandResult>;
  /** Terminates the instances' connections to this database, and returns their number. */
  terminateConnections(): Promise<number>;
  /** Kills the instances and deletes the build. The caller drops the database. */
  close(): Promise<void>;
}

/** Builds the production server, and starts the fake processor and an SMPP server for it. It starts no instance. */
export async function startDeployment(
  databaseUrl: string,
  baseOverrides: Environment = {}
): Promise<Deployment> {
  const buildDirectory = await buildServer();
  const smppServer = await startSmppServer();
  const { processor, ...processorServer } = await startFakeProcessor(
    await FakeState.open(null),
    systemClock,
    0
  );
  const poolUrl = new URL(databaseUrl);
  poolUrl.searchParams.set('application_name', TEST_APPLICATION_NAME);
  // A lost connection also fails the query that uses it, so it needs no second report.
  const pool = createPool({ databaseUrl: poolUrl.href, onError: () => {} });
  const store = createPostgresStore(pool);
  const instances: ProductionInstance[] = [];
  const environment = {
    ...BASE_ENVIRONMENT,
    ...baseOverrides,
    DATABASE_URL: databaseUrl,
    SECRET_KEY: generateSecret(),
    PROCESSOR_URL: processorServer.baseUrl,
    CARD_TOKEN_URL: processorServer.cardTokenUrl,
    SMPP_URL: smppServer.url,
  };
  return {
    buildDirectory,
    environment,
    pool,
    store,
    processor,
    smppServer,
    async prepareDatabase() {
      await migrateDatabase(pool);
      if (!(await findApiKey(store, DEV_ADMIN_API_KEY))) {
        const now = systemClock.now();
        await insertApiKey(store, { role: 'admin' }, DEV_ADMIN_API_KEY, now);
      }
    },
    async startInstance(overrides) {
      const instance = await spawnInstance(buildDirectory, {
        ...environment,
        ...overrides,
      });
      instances.push(instance);
      processor.webhookUrl = instance.apiUrl + WEBHOOK_PATH;
      return instance;
    },
    runCommand: (commandArguments, overrides) =>
      runOperatorCommand(buildDirectory, commandArguments, {
        ...environment,
        ...overrides,
      }),
    async terminateConnections() {
      const { rows } = await pool.query(
        `select pg_terminate_backend(pid) from pg_stat_activity
         where datname = current_database() and usename = current_user and application_name <> $1`,
        [TEST_APPLICATION_NAME]
      );
      return rows.length;
    },
    async close() {
      await Promise.all(instances.map((instance) => instance.stop('SIGKILL')));
      await Promise.all([
        processorServer.close(),
        smppServer.close(),
        pool.end(),
        rm(buildDirectory, { recursive: true }),
      ]);
    },
  };
}
