import {
  formatYen,
  shopAmountSchema,
  slugSchema,
  stallNoSchema,
} from '@komadome/core';
import type { Command } from 'commander';
import { z } from 'zod';
import { getLot } from '../modules/lots/lots';
import { getShop } from '../modules/shops/shops';
import { renderQrSheet, type QrSheet } from './renderQrSheet';
import { withStore } from './resources';
import {
  createArgumentParser,
  createOutputOption,
  printLine,
} from './terminal';
import { writeOutputFile } from './writeOutputFile';

function listStallNos(firstNo: number, lastNo: number): string[] {
  return Array.from({ length: lastNo - firstNo + 1 }, (_item, index) =>
    String(firstNo + index)
  );
}

const stallRangeSchema = z
  .string()
  .transform((text): unknown => text.split(/[-~〜−ー]/))
  .pipe(z.tuple([stallNoSchema, stallNoSchema.optional()]))
  .transform(([firstNo, lastNo = firstNo]) =>
    listStallNos(Number(firstNo), Number(lastNo))
  )
  .refine((stallNos) => stallNos.length > 0);

const stallListSchema = z
  .string()
  .transform((text) => text.split(/[,、]/))
  .pipe(z.array(stallRangeSchema))
  .transform((ranges) => [...new Set(ranges.flat())]);

async function writeSheet(path: string, sheet: QrSheet): Promise<void> {
  const outputPath = await writeOutputFile(path, await renderQrSheet(sheet));
  printLine(`Wrote ${outputPath}. QR codes: ${sheet.labels.length}.`);
}

async function runStallSheetCommand(
  lotId: string,
  { stalls, output }: { stalls?: string[]; output: string }
): Promise<void> {
  const lot = await withStore((store) => getLot(store, lotId));
  if (!lot.appPayable) {
    throw new Error(`Lot ${lotId} is not payable in the app`);
  }
  const stallNos = stalls ?? listStallNos(1, lot.capacity ?? 0);
  if (stallNos.length === 0) {
    throw new Error(`Lot ${lotId} has no capacity, so --stalls is required`);
  }
  await writeSheet(output, {
    payee: lot,
    instruction: 'アプリで読み取って精算',
    labels: stallNos.map((stallNo) => ({
      content: { kind: 'stall', lotId, stallNo },
      detail: { caption: '車室番号 Stall', value: stallNo },
    })),
  });
}

async function runShopSheetCommand(
  shopId: string,
  { amount, output }: { amount?: number; output: string }
): Promise<void> {
  await writeSheet(output, {
    payee: await withStore((store) => getShop(store, shopId)),
    instruction: 'アプリで読み取ってお支払い',
    labels: [
      {
        content: { kind: 'shop', shopId, amountYen: amount ?? null },
        detail: amount
          ? { caption: '金額 Amount', value: formatYen(amount) }
          : null,
      },
    ],
  });
}

export function registerQrSheetCommands(program: Command): void {
  const parseSlug = createArgumentParser(slugSchema);
  program
    .command('print-stall-qr')
    .description("write a printable sheet of a lot's stall QR codes")
    .argument('<lotId>', 'the id of an app-payable lot', parseSlug)
    .option(
      '--stalls <list>',
      'stall numbers such as 1-20,25 (default: 1 to the capacity)',
      createArgumentParser(
        stallListSchema,
        'Expected stall numbers of 1 to 4 digits or ascending ranges, such as 1-20,25.'
      )
    )
    .addOption(createOutputOption('.html'))
    .action(runStallSheetCommand);
  program
    .command('print-shop-qr')
    .description("write a printable sheet with a shop's payment QR code")
    .argument('<shopId>', 'the id of a shop', parseSlug)
    .option(
      '--amount <yen>',
      'a preset amount (default: the customer enters it)',
      createArgumentParser(shopAmountSchema)
    )
    .addOption(createOutputOption('.html'))
    .action(runShopSheetCommand);
}
