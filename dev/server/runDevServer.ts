import { formatMobileNumber } from '@komadome/core';
import { getDatabaseUrl } from '../environment';
import { DEV_ADMIN_API_KEY, TEST_LOGINS } from '../testData';
import { startDevServer } from './startDevServer';

export function printStatusLine(label: string, value: string): void {
  process.stdout.write(`  ${label.padEnd(15)}${value}\n`);
}

/** Starts the dev server as the environment configures it, prints how to use it and returns its URL. */
export async function runDevServer(): Promise<string> {
  const databaseUrl = getDatabaseUrl();
  const { apiUrl, jobScheduler } = await startDevServer({
    databaseUrl,
    port: Number(process.env.PORT || 3000),
  }).catch((error: NodeJS.ErrnoException) => {
    const hint =
      error.code === 'EADDRINUSE' ? '. Set PORT to use other ports.' : '';
    process.stderr.write(`${error.message}${hint}\n`);
    process.exit(1);
  });
  jobScheduler.start();
  process.stdout.write('\nKomadome is running.\n\n');
  printStatusLine('API', apiUrl);
  printStatusLine(
    'Storage',
    databaseUrl
      ? 'PostgreSQL'
      : 'in memory, lost on exit (set DATABASE_URL to use PostgreSQL)'
  );
  for (const { label, phone } of Object.values(TEST_LOGINS)) {
    printStatusLine(label, formatMobileNumber(phone));
  }
  printStatusLine('SMS codes', `${apiUrl}/dev/sms, and in the simulator`);
  printStatusLine('Admin API key', DEV_ADMIN_API_KEY);
  return apiUrl;
}
