import { fileURLToPath } from 'node:url';
import { createServer } from 'vite';
import { printStatusLine, runDevServer } from './runDevServer';

process.env.VITE_API_URL = await runDevServer();
const pageServer = await createServer({
  configFile: fileURLToPath(new URL('../vite.config.ts', import.meta.url)),
  logLevel: 'warn',
});
await pageServer.listen();
process.stdout.write('\n');
printStatusLine('Open the app', String(pageServer.resolvedUrls?.local[0]));
