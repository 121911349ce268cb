import { parseQrPayload } from '@komadome/core';
import { chromium } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { beforeAll, expect, test } from 'vitest';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import { requireChromiumPath } from '../../../dev/environment';
import { expectFailure, setUpDeployment } from './setUpDeployment';

const deployment = setUpDeployment({ instanceCount: 1 });
let page;

beforeAll(async () => {
  const wasmPath = createRequire(import.meta.url).resolve(
    'zxing-wasm/reader/zxing_reader.wasm'
  );
  prepareZXingModule({ overrides: { wasmBinary: await readFile(wasmPath) } });
  const browser = await chromium.launch({
    executablePath: requireChromiumPath(),
  });
  page = await browser.newPage({ offline: true });
  await page.emulateMedia({ media: 'print' });
  return () => browser.close();
});

const runSheetCommand = (...commandArguments) =>
  deployment.runCommand([...commandArguments, '--output', 'sheet.html']);

/** Returns each label's text and the content decoded from its screenshot. */
async function readLabels(...commandArguments) {
  expect((await runSheetCommand(...commandArguments)).stderr).toBe('');
  await page.goto(
    pathToFileURL(join(deployment.buildDirectory, 'sheet.html')).href
  );
  const labels = [];
  for (const section of await page.locator('section').all()) {
    const [code] = await readBarcodes(await section.screenshot());
    labels.push({
      content: parseQrPayload(code.text),
      lines: (await section.innerText()).split('\n'),
    });
  }
  return labels;
}

test("each stall's code matches the number beside it, and the lot's name stays text", async () => {
  const name = '<b>京橋</b> & "2丁目"';
  const lot = await deployment.instances[0].createLot({ name, capacity: 5 });

  expect(await readLabels('print-stall-qr', lot.id)).toEqual(
    ['1', '2', '3', '4', '5'].map((stallNo) => ({
      content: { kind: 'stall', lotId: lot.id, stallNo },
      lines: expect.arrayContaining([name, stallNo]),
    }))
  );
});

test('a stall label that is reprinted alone keeps its size', async () => {
  const lot = await deployment.instances[0].createLot();
  const boxes = [];

  for (const stalls of ['1-2', '1']) {
    await readLabels('print-stall-qr', lot.id, '--stalls', stalls);
    boxes.push(await page.locator('section').first().boundingBox());
  }

  expect(boxes[1]).toEqual(boxes[0]);
});

test('--stalls accepts ranges, full-width digits and leading zeros', async () => {
  const lot = await deployment.instances[0].createLot();

  const labels = await readLabels(
    'print-stall-qr',
    lot.id,
    '--stalls',
    '１０１～１０２、 007,7'
  );

  expect(labels.map(({ content }) => content.stallNo)).toEqual([
    '101',
    '102',
    '7',
  ]);
});

test.each([
  [[], null, 'ベーカリーこむぎ'],
  [['--amount', '¥1,250'], 1250, '¥1,250'],
])(
  "a shop's code with %j holds the amount %j",
  async (options, amountYen, line) => {
    const shop = await deployment.instances[0].createShop();

    expect(await readLabels('print-shop-qr', shop.id, ...options)).toEqual([
      {
        content: { kind: 'shop', shopId: shop.id, amountYen },
        lines: expect.arrayContaining([line]),
      },
    ]);
  }
);

test.each([
  [{ appPayable: false }, [], 'is not payable in the app'],
  [{ capacity: null }, [], '--stalls is required'],
  [{}, ['-o', 'sheet.pdf'], 'a file name that ends in .html'],
  [{}, ['--stalls', '9-1'], 'ascending ranges'],
  [{}, ['--stalls', '1-99999'], '1 to 4 digits'],
])('refuses a lot with %j and %j', async (fields, options, message) => {
  const lot = await deployment.instances[0].createLot(fields);

  expectFailure(
    await runSheetCommand('print-stall-qr', lot.id, ...options),
    message
  );
});

test('refuses an unknown shop and an amount that the app cannot pay', async () => {
  expectFailure(
    await runSheetCommand('print-shop-qr', 'unknown'),
    'shop_not_found'
  );
  expectFailure(
    await runSheetCommand('print-shop-qr', 'unknown', '--amount', '500001'),
    '¥500,000'
  );
});
