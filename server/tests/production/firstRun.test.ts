import { toTokyoDate } from '@komadome/core';
import { execFile } from 'node:child_process';
import { readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { describe, expect, test } from 'vitest';
import { createApiCaller } from '../../../dev/createApiCaller';
import { createTemporaryDatabase } from '../../../dev/server/createTemporaryDatabase';
import {
  runOperatorCommand,
  spawnInstance,
} from '../../../dev/testing/productionProcesses';
import { expectFailure, setUpDeployment } from './setUpDeployment';

const PROJECT_DIRECTORY = join(import.meta.dirname, '../../..');

describe('before the database is migrated', () => {
  const deployment = setUpDeployment({ shouldPrepareDatabase: false });
  const runWithoutVariables = (...commandArguments) =>
    runOperatorCommand(deployment.buildDirectory, commandArguments, {});

  test('the server exits with the list of missing variables', async () => {
    await expect(spawnInstance(deployment.buildDirectory, {})).rejects.toThrow(
      /code 1:\nerror: Set these variables[^\n]+(\n {2}\w+: Missing){13}$/
    );
  });

  test('the server reads .env and refuses to start with pending migrations', async () => {
    const path = join(deployment.buildDirectory, '.env');
    const lines = Object.entries(deployment.environment).map((entry) =>
      entry.join('=')
    );
    await writeFile(path, `\ufeff${lines.join('\r\n')}`);

    await expect(
      spawnInstance(deployment.buildDirectory, {}).finally(() => rm(path))
    ).rejects.toThrow(/code 1:\n.*pending migrations.*operator -- migrate$/);
  });

  test('a command refuses to run with pending migrations', async () => {
    expectFailure(
      await deployment.runCommand(['list-api-keys']),
      'npm run operator -- migrate'
    );
  });

  test('a command names the cause when it cannot connect', async () => {
    const { databaseUrl, drop } = await createTemporaryDatabase();
    await drop();

    const result = await deployment.runCommand(['migrate'], {
      DATABASE_URL: databaseUrl,
    });

    expectFailure(result, 'Cannot connect to the database at DATABASE_URL');
    expect(result.stderr).toContain(new URL(databaseUrl).pathname.slice(1));
  });

  test.each([
    ['migrate', ['DATABASE_URL']],
    [
      'refund 270201-00000-00000',
      [
        'DATABASE_URL',
        'PROCESSOR_URL',
        'PROCESSOR_API_KEY',
        'PROCESSOR_WEBHOOK_SECRET',
      ],
    ],
  ])('%s asks only for %j', async (command, names) => {
    const { stderr } = await runWithoutVariables(...command.split(' '));

    expect(stderr.match(/\w+(?=: Missing)/g)).toEqual(names);
  });

  test('--help needs no variable, and the docs cover each command that it lists', async () => {
    const { exitCode, stdout } = await runWithoutVariables('--help');
    const documentation = await readFile(
      join(PROJECT_DIRECTORY, 'docs/operator-commands.md'),
      'utf8'
    );

    expect(exitCode).toBe(0);
    expect([
      ...documentation.match(/(?<=^\| `)[a-z-]+(?=[ `].*DATABASE_URL)/gm),
      'help',
    ]).toEqual(stdout.match(/(?<=^ {2})[a-z][a-z-]+/gm));
  });
});

describe('the first run of docs/deployment.md', () => {
  const deployment = setUpDeployment({ shouldPrepareDatabase: false });

  /** Starts npm outside the project root, so file arguments must be relative to that directory. */
  async function runNpmOperator(commandLine) {
    const { stdout } = await promisify(execFile)(
      'npm',
      [
        '--prefix',
        PROJECT_DIRECTORY,
        'run',
        'operator',
        '--',
        ...commandLine.split(' '),
      ],
      {
        cwd: deployment.buildDirectory,
        env: { ...process.env, ...deployment.environment },
      }
    );
    return stdout;
  }

  test('migrates, imports lots, creates keys, sends a sign-in code and takes a machine payment', async () => {
    const documentation = await readFile(
      join(PROJECT_DIRECTORY, 'docs/deployment.md'),
      'utf8'
    );
    const section = documentation
      .split('\n## ')
      .find((text) => text.startsWith('First run'));
    await writeFile(
      join(deployment.buildDirectory, 'lots.csv'),
      /```csv\n([^`]+)/.exec(section)[1]
    );
    const outputs = [];
    for (const commandLine of section.match(/(?<=^npm run operator -- ).+/gm)) {
      outputs.push(await runNpmOperator(commandLine));
    }
    const instance = await deployment.startInstance();
    const [admin, machine] = outputs
      .join('')
      .match(/kmk_\S+/g)
      .map((apiKey) => ({ call: createApiCaller(instance.apiUrl, apiKey) }));

    const user = await instance.createUser({ phone: '+819012345678' });
    await instance.parkCar(machine);
    const { qrPayload } = await user.call('issueQrToken', {
      body: { purpose: 'machinePay' },
    });
    const { paymentId, status } = await instance.scanAtMachine(
      machine,
      qrPayload
    );

    expect(status).toBe('succeeded');
    expect(deployment.smppServer.inbox.listMessages()).toMatchObject([
      { phone: '+819012345678' },
    ]);
    expect(deployment.processor.ledger.summariseCharges()).toEqual([
      { paymentId, amountYen: 1100, status: 'succeeded' },
    ]);
    expect(
      await deployment.processor.sendWebhook({
        type: 'charge.updated',
        paymentId,
      })
    ).toBe(200);
    const [{ createdAt }] = (await admin.call('listOperatorPayments')).items;
    expect(
      await runNpmOperator(
        `export-payments ${toTokyoDate(createdAt)} -o day.csv`
      )
    ).toContain(
      `${join(deployment.buildDirectory, 'day.csv')}. Rows: 1. Rows with problems: 0.`
    );
  });
});
