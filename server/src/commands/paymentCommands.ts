import {
  dateSchema,
  formatYen,
  idSchema,
  removeSeparators,
} from '@komadome/core';
import type { Command } from 'commander';
import { z } from 'zod';
import { systemClock } from '../support/Clock';
import { compareDailyPayments } from '../workflows/operator/compareDailyPayments';
import { advanceRefund } from '../workflows/payments/advanceRefund';
import { startRefund } from '../workflows/payments/refundPayment';
import { formatCsvHeader, formatCsvRow } from './paymentCsv';
import { withEvents, withStoreAndProcessor } from './resources';
import {
  createArgumentParser,
  createOutputOption,
  printLine,
} from './terminal';
import { writeOutputFile } from './writeOutputFile';

const paymentKeySchema = z.union([
  idSchema.transform((id) => ({ id })),
  z
    .string()
    .transform((text) => removeSeparators(text).toUpperCase())
    .pipe(z.string().regex(/^\d{6}[0-9A-Z]{10}$/))
    .transform((code) => ({
      receiptNo: code.replace(/^(.{6})(.{5})/, '$1-$2-'),
    })),
]);

/** Also accepts the form 2027/2/1. */
const typedDateSchema = z
  .string()
  .transform((text) =>
    text
      .split(/[-/]/)
      .map((part) => part.padStart(2, '0'))
      .join('-')
  )
  .pipe(dateSchema);

async function runRefundCommand(
  paymentKey: z.infer<typeof paymentKeySchema>
): Promise<void> {
  const { netYen, receiptNo, purchase, refundStatus } =
    await withStoreAndProcessor(async (resources) => {
      const payment = await resources.store.payments.findOne(paymentKey);
      if (!payment) {
        throw new Error(`No payment matches ${Object.values(paymentKey)[0]}`);
      }
      return withEvents(async (events) => {
        const context = { ...resources, events, clock: systemClock };
        return advanceRefund(
          context,
          await startRefund(context, { id: payment.id }, 'operator')
        ).catch((cause: unknown) => {
          throw new Error(
            'The refund is recorded but not confirmed. The running server retries it.',
            { cause }
          );
        });
      });
    });
  const description = `${formatYen(netYen)} for receipt ${receiptNo} (${purchase.payeeName})`;
  if (refundStatus === 'failed') {
    throw new Error(`The processor refused to refund ${description}`);
  }
  printLine(
    refundStatus === 'succeeded'
      ? `Refunded ${description}.`
      : `The refund of ${description} is recorded, but the processor has not confirmed it. The running server retries it.`
  );
}

function runExportCommand(
  date: string,
  { output }: { output: string }
): Promise<void> {
  return withStoreAndProcessor(async (resources) => {
    let rowCount = 0;
    let problemRowCount = 0;
    async function* generateLines(): AsyncIterable<string> {
      yield formatCsvHeader();
      for await (const comparison of compareDailyPayments(resources, date)) {
        rowCount += 1;
        problemRowCount += comparison.problems.length > 0 ? 1 : 0;
        yield formatCsvRow(comparison);
      }
    }
    const outputPath = await writeOutputFile(output, generateLines());
    printLine(
      `Wrote ${outputPath}. Rows: ${rowCount}. Rows with problems: ${problemRowCount}.`
    );
  });
}

export function registerPaymentCommands(program: Command): void {
  program
    .command('refund')
    .description('refund a payment in full, or retry its failed refund')
    .argument(
      '<payment>',
      'a payment id or a receipt number',
      createArgumentParser(
        paymentKeySchema,
        'Expected a payment id, or a receipt number such as 270201-7K3MQ-9XW2D.'
      )
    )
    .action(runRefundCommand);
  program
    .command('export-payments')
    .description("write a day's payments as CSV, compared with the processor")
    .argument(
      '<date>',
      'YYYY-MM-DD in Asia/Tokyo',
      createArgumentParser(typedDateSchema, 'Expected a date as YYYY-MM-DD.')
    )
    .addOption(createOutputOption('.csv'))
    .action(runExportCommand);
}
