import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{core,server,dev}/**/*.test.ts'],
    testTimeout: 120_000,
    hookTimeout: 120_000,
    // Calendar rules must use Asia/Tokyo whatever the process's time zone is.
    env: { TZ: 'America/Los_Angeles' },
  },
});
