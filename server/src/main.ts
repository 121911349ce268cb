import { SECOND_MS } from '@komadome/core';
import dotenv from 'dotenv';
import { serverVariablesSchema } from './production/configuration';
import { parseEnvironment } from './production/parseEnvironment';
import { printError } from './production/printError';
import { startProductionServer } from './production/startProductionServer';
import { createBufferedStdout, createLogger } from './support/createLogger';

/** Longer than the processor's read timeout, so that a charge in progress is recorded. */
const SHUTDOWN_TIMEOUT_SECONDS = 40;

/** The listeners stay, because npm forwards a signal that the terminal also sends to this process. */
function waitForShutdownSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => {
    process.on('SIGTERM', resolve).on('SIGINT', resolve);
  });
}

async function runServer(): Promise<void> {
  dotenv.config({ quiet: true });
  const variables = parseEnvironment(serverVariablesSchema);
  const logger = createLogger(variables.LOG_LEVEL, createBufferedStdout());
  const lifecycleLogger = logger.child({}, { level: 'info' });
  const { shutDown, ...urls } = await startProductionServer(variables, logger);
  const shutdownSignal = waitForShutdownSignal();
  lifecycleLogger.info(urls, 'Server started');

  lifecycleLogger.info({ signal: await shutdownSignal }, 'Shutdown started');
  setTimeout(
    () => {
      lifecycleLogger.error('Shutdown timed out');
      process.exit(1);
    },
    (variables.SHUTDOWN_DRAIN_SECONDS + SHUTDOWN_TIMEOUT_SECONDS) * SECOND_MS
  ).unref();
  await shutDown();
  lifecycleLogger.info('Shutdown completed');
}

runServer().catch((error: unknown) => {
  printError(error);
  process.exit(1);
});
