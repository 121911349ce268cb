import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { createApiCaller } from '../createApiCaller';
import { createScenarios } from '../testing/createScenarios';
import { createTemporaryDatabase } from './createTemporaryDatabase';
import { startDevServer } from './startDevServer';

async function createDatabaseUrl() {
  const { databaseUrl, drop } = await createTemporaryDatabase();
  onTestFinished(drop);
  return databaseUrl;
}

test('a sign-in, its card and its points survive a restart, and the seed runs once', async () => {
  const databaseUrl = await createDatabaseUrl();
  const shop = { id: 'kissa-tsubame' };
  const firstServer = await startDevServer({ databaseUrl });
  const user = await createScenarios(firstServer).createUser();
  await createScenarios(firstServer).payAtShop(user, shop, 1000);
  const chargeCount = firstServer.processor.ledger.listCharges().length;
  await firstServer.close();

  const server = await startDevServer({ databaseUrl });
  onTestFinished(server.close);
  const call = createApiCaller(server.apiUrl, user.token);
  await createScenarios(server).payAtShop({ ...user, call }, shop, 500);

  expect((await call('listPoints')).balance).toBe(15);
  expect(server.processor.ledger.listCharges()).toHaveLength(chargeCount + 1);
});

test('refuses a database that holds other data', async () => {
  const databaseUrl = await createDatabaseUrl();
  const client = new pg.Client(databaseUrl);
  await client.connect();
  await client.query('create table customers as select 1 as id');
  await client.end();

  await expect(startDevServer({ databaseUrl })).rejects.toThrow(
    'table public.customers holds other data'
  );
});
