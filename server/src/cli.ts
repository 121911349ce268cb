import { Command } from 'commander';
import dotenv from 'dotenv';
import { registerApiKeyCommands } from './commands/apiKeyCommands';
import { registerImportCommands } from './commands/importCommands';
import { registerMigrateCommand } from './commands/migrateCommand';
import { registerPaymentCommands } from './commands/paymentCommands';
import { registerQrSheetCommands } from './commands/qrSheetCommands';
import { withStore } from './commands/resources';
import { reportFailure } from './commands/terminal';

dotenv.config({ quiet: true });
// npm runs a script in the project root, and sets INIT_CWD to the directory in which it was started.
process.chdir(process.env.INIT_CWD ?? '.');

const program = new Command('npm run operator --')
  .description('Komadome operator commands. See docs/operator-commands.md.')
  .showHelpAfterError('Add --help for usage.');
registerMigrateCommand(program);
registerImportCommands(program, withStore);
registerApiKeyCommands(program);
registerQrSheetCommands(program);
registerPaymentCommands(program);

await program.parseAsync().catch(reportFailure);
