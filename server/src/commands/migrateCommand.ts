import type { Command } from 'commander';
import { migrateDatabase } from '../database/postgres/migrateDatabase';
import { withPool } from './resources';
import { printLine } from './terminal';

export function registerMigrateCommand(program: Command): void {
  program
    .command('migrate')
    .description('apply the pending database migrations in one transaction')
    .action(async () => {
      for (const name of await withPool(migrateDatabase)) {
        printLine(`Applied ${name}`);
      }
      printLine('The database is up to date.');
    });
}
