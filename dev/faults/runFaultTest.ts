import { Command } from 'commander';
import {
  createArgumentParser,
  printLine,
  printTable,
  reportFailure,
} from '../../server/src/commands/terminal';
import { createIntegerSchema } from '../../server/src/production/variableSchemas';
import { generateDigits } from '../../server/src/support/identifiers';
import { createTemporaryDatabase } from '../server/createTemporaryDatabase';
import { startDeployment, type Deployment } from '../testing/startDeployment';
import { executeFaultRun } from './executeFaultRun';

const PROGRESS_STEP = 1000;
const MAX_PRINTED_DISCREPANCY_COUNT = 20;

const { payments: paymentCount, seed } = new Command('npm run test:faults --')
  .description(
    'Take payments on two instances under injected faults, then compare every record.'
  )
  .option(
    '--payments <count>',
    'the number of payments',
    createArgumentParser(createIntegerSchema(300, 100_000)),
    10_000
  )
  .option('--seed <text>', 'selects scenarios and faults', generateDigits(6))
  .parse()
  .opts<{ payments: number; seed: string }>();

async function runAndPrintReport(deployment: Deployment): Promise<void> {
  await deployment.prepareDatabase();
  let printedCount = 0;
  const { faultCounts, discrepancies } = await executeFaultRun(deployment, {
    paymentCount,
    seed,
    onProgress(receivedCount) {
      if (receivedCount >= printedCount + PROGRESS_STEP) {
        printedCount += PROGRESS_STEP;
        printLine(`${printedCount} of ${paymentCount} payments`);
      }
    },
  });
  const { rows } = await deployment.pool.query<string[]>({
    text: 'select context, channel, status, count(*) from payments group by 1, 2, 3 order by 1, 2, 3',
    rowMode: 'array',
  });
  printTable([['CONTEXT', 'CHANNEL', 'STATUS', 'PAYMENTS'], ...rows]);
  printTable(Object.entries(faultCounts).map((row) => row.map(String)));
  discrepancies.slice(0, MAX_PRINTED_DISCREPANCY_COUNT).forEach(printLine);
  printLine(`Discrepancies: ${discrepancies.length}`);
  process.exitCode = discrepancies.length > 0 ? 1 : 0;
}

async function runFaultTest(): Promise<void> {
  printLine(`Seed: ${seed}`);
  const database = await createTemporaryDatabase();
  try {
    const deployment = await startDeployment(database.databaseUrl);
    const interruption = new Promise((_resolve, reject) => {
      process.on('SIGINT', reject).on('SIGTERM', reject);
    });
    await Promise.race([runAndPrintReport(deployment), interruption]).finally(
      deployment.close
    );
  } finally {
    await database.drop();
  }
}

await runFaultTest().catch(reportFailure);
// After an interruption, clients are still retrying.
process.exit();
