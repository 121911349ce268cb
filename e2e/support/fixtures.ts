import { test as baseTest, expect } from '@playwright/test';
import { startTestServer } from '../../dev/testing/startTestServer';
import { Phone } from './Phone';

/** Each test's server clock starts on this Monday afternoon and runs at normal speed. */
const SERVER_START_TIME = new Date('2027-02-01T14:20:00+09:00');

/** Chromium reports every refused or failed request, and tests cause those on purpose. */
const EXPECTED_ERROR_PATTERN = /^Failed to load resource|^WebSocket connection/;

export const test = baseTest.extend({
  storage: ['postgres', { option: true }],

  /** A seeded dev server on its own database, with the builders of createScenarios. */
  server: async ({ storage }, provide) => {
    const startMs = performance.now();
    const baseClock = {
      now: () =>
        new Date(SERVER_START_TIME.getTime() + performance.now() - startMs),
    };
    const server = await startTestServer({ storage, baseClock });
    server.jobScheduler.start();
    await provide(server);
    await server.close();
  },

  /** Fails the test when the page logs an error. It depends on server so that it closes first. */
  page: async ({ server: _server, page }, provide) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.stack));
    page.on(
      'console',
      (message) =>
        message.type() === 'error' &&
        !EXPECTED_ERROR_PATTERN.test(message.text()) &&
        errors.push(message.text())
    );
    await provide(page);
    await page.close();
    expect(errors).toEqual([]);
  },

  phone: ({ page, server }, provide) => provide(new Phone(page, server.apiUrl)),
});

export { expect };
