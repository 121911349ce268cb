import { createLogger } from '../../server/src/support/createLogger';
import { createTemporaryDatabase } from '../server/createTemporaryDatabase';
import { startDevServer } from '../server/startDevServer';
import { createScenarios } from './createScenarios';

/** Starts the dev server on its own database and ports, with the scenario builders. Set LOG_LEVEL to see its log. */
export async function startTestServer({
  storage = 'postgres',
  ...options
} = {}) {
  const database =
    storage === 'postgres' ? await createTemporaryDatabase() : null;
  const databaseUrl = database?.databaseUrl ?? null;
  const devServer = await startDevServer({
    databaseUrl,
    logger: createLogger(process.env.LOG_LEVEL ?? 'silent'),
    ...options,
  });
  async function close() {
    await devServer.close();
    await database?.drop();
  }
  return { ...devServer, ...createScenarios(devServer), databaseUrl, close };
}
