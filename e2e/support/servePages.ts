import { fileURLToPath } from 'node:url';
import { build, preview } from 'vite';

/** Builds the browser pages once, with React's development warnings on, and serves them to every worker. */
export default async function servePages() {
  process.env.NODE_ENV = 'development';
  const config = {
    configFile: fileURLToPath(
      new URL('../../dev/vite.config.ts', import.meta.url)
    ),
    mode: 'development',
    logLevel: 'error',
  };
  await build({ ...config, build: { minify: false } });
  const pageServer = await preview({
    ...config,
    preview: { host: '127.0.0.1', port: 0 },
  });
  process.env.PAGES_URL = pageServer.resolvedUrls.local[0];
  return () => pageServer.close();
}
