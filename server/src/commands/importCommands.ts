import { formatInteger, SECOND_MS } from '@komadome/core';
import { Option, type Command } from 'commander';
import type { Store } from '../database/Store';
import { importGazetteer } from '../importers/importGazetteer';
import {
  importLots,
  type LotChange,
  type LotImportResult,
} from '../importers/lots/importLots';
import { LOT_COLUMNS } from '../importers/lots/lotColumns';
import { systemClock } from '../support/Clock';
import { printLine } from './terminal';

const PROGRESS_LABELS = {
  read: 'Rows read',
  checked: 'Lots checked',
  written: 'Lots written',
};

type Stage = keyof typeof PROGRESS_LABELS;

/** Writes to standard error when a stage starts, and then at most once a second. */
function createProgressReporter(): (stage: Stage, count: number) => void {
  let lastStage: Stage | null = null;
  let lastReportMs = 0;
  return (stage, count) => {
    if (stage !== lastStage || performance.now() - lastReportMs >= SECOND_MS) {
      lastStage = stage;
      lastReportMs = performance.now();
      process.stderr.write(
        `${PROGRESS_LABELS[stage]}: ${formatInteger(count)}\n`
      );
    }
  };
}

function createEncodingOption(): Option {
  return new Option(
    '--encoding <name>',
    "the file's text encoding, such as shift_jis or utf-16le"
  ).default('utf-8');
}

function describeChange({ id, name, changedFields }: LotChange): string {
  return changedFields
    ? `Update ${id} (${name}): ${changedFields.join(', ')}`
    : `Create ${id} (${name})`;
}

function describeLotImport(
  { lotCount, withoutTariffCount, changes, ignoredHeaders }: LotImportResult,
  isDryRun: boolean
): string {
  const updatedCount = changes.filter((change) => change.changedFields).length;
  const lines = isDryRun ? changes.map(describeChange) : [];
  if (ignoredHeaders.length > 0) {
    lines.push(`Ignored columns: ${ignoredHeaders.join(', ')}`);
  }
  lines.push(
    `Lots: ${formatInteger(changes.length - updatedCount)} created, ${formatInteger(updatedCount)} updated, ${formatInteger(lotCount - changes.length)} unchanged.`
  );
  if (withoutTariffCount > 0) {
    lines.push(
      `Without a tariff, so listed but not payable: ${formatInteger(withoutTariffCount)}.`
    );
  }
  if (isDryRun) {
    lines.push('Dry run: nothing was written.');
  }
  return lines.join('\n');
}

export function registerImportCommands(
  program: Command,
  withStore: <Result>(
    operation: (store: Store) => Promise<Result>
  ) => Promise<Result>
): void {
  const columnLines = LOT_COLUMNS.map(
    ({ headers }) => `\n  ${headers.join(', ')}`
  );
  program
    .command('import-lots')
    .description('create or update lots and their tariffs, all or nothing')
    .argument('<file>', 'a CSV file with one row for each fee rule of a lot')
    .addOption(
      new Option('--dry-run', 'check the file and list the changes only')
        .default(false)
        // Without the `--` separator, npm consumes --dry-run and sets this variable.
        .env('npm_config_dry_run')
    )
    .addOption(createEncodingOption())
    .addHelpText('after', `\nColumns and their headers:${columnLines.join('')}`)
    .action(
      async (path: string, options: { dryRun: boolean; encoding: string }) => {
        const result = await withStore((store) =>
          importLots(store, {
            path,
            encoding: options.encoding,
            isDryRun: options.dryRun,
            clock: systemClock,
            onProgress: createProgressReporter(),
          })
        );
        printLine(describeLotImport(result, options.dryRun));
      }
    );

  program
    .command('import-gazetteer')
    .description('import the stations, municipalities or towns of place search')
    .argument('<file>', 'station.csv, localgovjp-utf8.csv or latest.csv(.gz)')
    .addOption(createEncodingOption())
    .action(async (path: string, { encoding }: { encoding: string }) => {
      const reportProgress = createProgressReporter();
      const { kind, rowCount, changedCount, skippedCount } = await withStore(
        (store) =>
          importGazetteer(store, { path, encoding }, (count) =>
            reportProgress('read', count)
          )
      );
      printLine(
        `Read ${formatInteger(rowCount)} ${kind} rows: ${formatInteger(changedCount)} added or changed, ${formatInteger(rowCount - changedCount - skippedCount)} unchanged, ${formatInteger(skippedCount)} skipped (closed, or without a name or coordinates).`
      );
    });
}
