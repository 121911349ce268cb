import { afterAll, beforeAll } from 'vitest';
import { startTestServer } from '../../../dev/testing/startTestServer';

/** A Monday, 12:00 in Tokyo. */
export const TEST_START_TIME = new Date('2027-02-01T12:00:00+09:00');

/** Long enough that no request stops waiting for the processor on a loaded machine. */
const PROCESSOR_WAIT_MS = 100_000;

/** Returns a server for the enclosing suite. Its clock moves only through advanceClock, and no job runs on a timer. */
export function setUpTestServer(options = {}) {
  const server = {};
  beforeAll(async () => {
    Object.assign(
      server,
      await startTestServer({
        shouldSeed: false,
        baseClock: { now: () => TEST_START_TIME },
        ...options,
        config: { processorWaitMs: PROCESSOR_WAIT_MS, ...options.config },
      })
    );
  });
  afterAll(() => server.close());
  return server;
}
