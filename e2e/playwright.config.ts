import { defineConfig } from '@playwright/test';
import { requireChromiumPath } from '../dev/environment';

export default defineConfig({
  testDir: 'specs',
  globalSetup: './support/servePages.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 240_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    launchOptions: { executablePath: requireChromiumPath() },
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 2,
    actionTimeout: 20_000,
    // Displayed times must be Tokyo's whatever the device's time zone is.
    timezoneId: 'America/Los_Angeles',
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
  },
});
