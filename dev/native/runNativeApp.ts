import dotenv from 'dotenv';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { z } from 'zod';
import '../environment';

const platform = z.enum(['ios', 'android']).parse(process.argv[2]);
const cliArguments = process.argv.slice(3);
const apiPort = Number(process.env.PORT || 3000);
const apiUrl = `http://127.0.0.1:${apiPort}`;
const shutdownController = new AbortController();

function resolvePath(relativePath: string): string {
  return fileURLToPath(new URL(relativePath, import.meta.url));
}

async function runCommand(
  command: string,
  commandArguments: string[]
): Promise<void> {
  const child = spawn(command, commandArguments, {
    cwd: resolvePath('../../app'),
    stdio: 'inherit',
    signal: shutdownController.signal,
  });
  const [exitCode] = await once(child, 'exit');
  if (exitCode !== 0) {
    throw new Error(
      `${command} ${commandArguments[0]} exited with code ${exitCode}`
    );
  }
}

/** Points react-native-config at a copy of app/.env, if there is one, whose API_URL is the dev API's. */
function writeBuildSettings(): void {
  const settings = { API_URL: apiUrl };
  dotenv.config({
    path: resolvePath('../../app/.env'),
    processEnv: settings,
    quiet: true,
  });
  process.env.ENVFILE = resolvePath('.env');
  writeFileSync(
    process.env.ENVFILE,
    Object.entries(settings)
      .map(([name, value]) => `${name}=${value}\n`)
      .join('')
  );
}

async function installApp(): Promise<void> {
  await runCommand('react-native', [
    `run-${platform}`,
    '--no-packager',
    ...cliArguments,
  ]);
  if (platform === 'android') {
    // The fake processor listens on apiPort + 1. run-android forwards Metro's port itself.
    for (const port of [apiPort, apiPort + 1]) {
      await runCommand('adb', ['reverse', `tcp:${port}`, `tcp:${port}`]);
    }
  }
}

try {
  await fetch(`${apiUrl}/health`).catch(() => {
    throw new Error(
      `The dev API does not answer at ${apiUrl}. Start \`npm run dev\` in another terminal first.`
    );
  });
  writeBuildSettings();
  await Promise.all([
    runCommand('react-native', [
      'start',
      '--config',
      resolvePath('metro.config.cjs'),
    ]),
    installApp(),
  ]);
} catch (error) {
  process.stderr.write(`${(error as Error).message}\n`);
  process.exitCode = 1;
  shutdownController.abort();
}
