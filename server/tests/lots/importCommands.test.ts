import { Command } from 'commander';
import { readFile } from 'node:fs/promises';
import { expect, onTestFinished, test, vi } from 'vitest';
import { registerImportCommands } from '../../src/commands/importCommands';
import {
  createImportTarget,
  withTemporaryFile,
} from '../support/importScenarios';
import { STATION_LINES } from './gazetteerFixtures';

async function runCommand({ context }, name, content, ...options) {
  const program = new Command().exitOverride();
  registerImportCommands(program, (operation) => operation(context.store));
  const output = { stdout: '', stderr: '' };
  for (const stream of Object.keys(output)) {
    vi.spyOn(process[stream], 'write').mockImplementation(
      (text) => (output[stream] += text)
    );
  }
  await withTemporaryFile(content, (path) =>
    program.parseAsync([name, path, ...options], { from: 'user' })
  ).finally(() => vi.restoreAllMocks());
  return output;
}

test('import-lots --dry-run lists the changes and writes nothing', async () => {
  const target = createImportTarget();
  await runCommand(target, 'import-lots', ['id,name,lat,lng', 'a,京橋,35,139']);
  const content = Buffer.from(
    'id,name,lat,lng,備考\na,京橋,36,139,\nb,宝町,35,139,',
    'utf16le'
  );

  const { stdout } = await runCommand(
    target,
    'import-lots',
    content,
    '--dry-run',
    '--encoding',
    'utf-16le'
  );

  expect(stdout.trimEnd().split('\n')).toEqual([
    'Update a (京橋): lat',
    'Create b (宝町)',
    'Ignored columns: 備考',
    'Lots: 1 created, 1 updated, 0 unchanged.',
    'Without a tariff, so listed but not payable: 2.',
    'Dry run: nothing was written.',
  ]);
  expect(await target.context.store.lots.findMany({})).toMatchObject([
    { lat: 35 },
  ]);
});

test('import-lots writes nothing when npm has consumed --dry-run', async () => {
  vi.stubEnv('npm_config_dry_run', 'true');
  onTestFinished(() => vi.unstubAllEnvs());
  const target = createImportTarget();

  const { stdout } = await runCommand(target, 'import-lots', [
    'name,lat,lng',
    '京橋,35,139',
  ]);

  expect(stdout).toContain('Dry run');
  expect(await target.context.store.lots.count({})).toBe(0);
});

test('import-lots reads the example in docs/importing.md, with progress', async () => {
  const page = await readFile(
    new URL('../../../docs/importing.md', import.meta.url),
    'utf8'
  );
  const [, example] = /```csv\n(.+?)```/s.exec(page);

  expect(
    await runCommand(createImportTarget(), 'import-lots', example)
  ).toEqual({
    stdout:
      'Lots: 3 created, 0 updated, 0 unchanged.\nWithout a tariff, so listed but not payable: 1.\n',
    stderr: 'Rows read: 5\nLots checked: 3\nLots written: 3\n',
  });
});

test('import-gazetteer reports progress and its counts', async () => {
  expect(
    await runCommand(createImportTarget(), 'import-gazetteer', STATION_LINES)
  ).toEqual({
    stdout: expect.stringContaining(
      'Read 11 station rows: 10 added or changed, 0 unchanged, 1 skipped'
    ),
    stderr: 'Rows read: 11\n',
  });
});
