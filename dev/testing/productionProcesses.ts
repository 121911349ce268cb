import { execFile, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import type { Environment } from '../../server/src/production/parseEnvironment';

const SERVER_DIRECTORY = fileURLToPath(
  new URL('../../server', import.meta.url)
);
const MAX_LOG_LINE_COUNT = 10_000;

export interface ProductionInstance {
  apiUrl: string;
  metricsUrl: string;
  pid: number;
  /** The first MAX_LOG_LINE_COUNT lines of stdout and stderr. */
  logLines: string[];
  /** Resolves once the process has exited, to null when a signal ended it. */
  exitCode: Promise<number | null>;
  /** Sends signal (default SIGTERM) and returns exitCode. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

export interface CommandResult {
  exitCode: number | null;
  stdout: string;
  stderr: string;
}

/** Runs the server's build script into a new directory, so that concurrent runs share no files, and returns it. */
export async function buildServer(): Promise<string> {
  const buildDirectory = join(SERVER_DIRECTORY, 'dist', `test-${randomUUID()}`);
  await promisify(execFile)(
    'npm',
    ['run', 'build', '--', `--outdir=${buildDirectory}`],
    { cwd: SERVER_DIRECTORY }
  );
  return buildDirectory;
}

// Processes run in buildDirectory and inherit no variables, so they never read the developer's .env or credentials.

export function runOperatorCommand(
  buildDirectory: string,
  commandArguments: string[],
  environment: Environment
): Promise<CommandResult> {
  return new Promise((resolve) => {
    const child = execFile(
      process.execPath,
      ['cli.js', ...commandArguments],
      { cwd: buildDirectory, env: environment },
      (_error, stdout, stderr) =>
        resolve({ exitCode: child.exitCode, stdout, stderr })
    );
  });
}

/** Resolves once the instance listens, and rejects with its output when it exits first. */
export function spawnInstance(
  buildDirectory: string,
  environment: Environment
): Promise<ProductionInstance> {
  const child = spawn(process.execPath, ['main.js'], {
    cwd: buildDirectory,
    env: environment,
  });
  const logLines: string[] = [];
  const exitCode = new Promise<number | null>((resolve) =>
    child.once('close', resolve)
  );
  const killChild = (): boolean => child.kill('SIGKILL');
  process.once('exit', killChild);

  function stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> {
    child.kill(signal);
    return exitCode;
  }

  return new Promise((resolve, reject) => {
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', (line) => {
        if (logLines.length < MAX_LOG_LINE_COUNT) {
          logLines.push(line);
        }
        if (line.endsWith('"msg":"Server started"}')) {
          const { apiUrl, metricsUrl, pid } = JSON.parse(line);
          resolve({ apiUrl, metricsUrl, pid, logLines, exitCode, stop });
        }
      });
    }
    child.once('error', reject).once('close', (code) => {
      process.off('exit', killChild);
      reject(
        new Error(
          `The server exited with code ${code}:\n${logLines.join('\n')}`
        )
      );
    });
  });
}
