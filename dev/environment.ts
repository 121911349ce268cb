import dotenv from 'dotenv';
import { fileURLToPath } from 'node:url';
import which from 'which';

dotenv.config({
  path: fileURLToPath(new URL('../.env', import.meta.url)),
  quiet: true,
});

export function getDatabaseUrl(): string | null {
  return process.env.DATABASE_URL || null;
}

export function requireDatabaseUrl(): string {
  const databaseUrl = getDatabaseUrl();
  if (!databaseUrl) {
    throw new Error(
      'DATABASE_URL is not set. See "Run on PostgreSQL" in README.md.'
    );
  }
  return databaseUrl;
}

export function requireChromiumPath(): string {
  const commands = process.env.CHROMIUM_PATH
    ? [process.env.CHROMIUM_PATH]
    : ['chromium', 'chromium-browser', 'google-chrome'];
  const chromiumPath = commands
    .map((command) => which.sync(command, { nothrow: true }))
    .find(Boolean);
  if (!chromiumPath) {
    throw new Error(
      'Chromium is not on PATH or at CHROMIUM_PATH. See the prerequisites in README.md.'
    );
  }
  return chromiumPath;
}
