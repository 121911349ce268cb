import { parse } from 'csv-parse/sync';
import { randomUUID } from 'node:crypto';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { expectFailure, setUpDeployment } from './setUpDeployment';

const deployment = setUpDeployment({ instanceCount: 1 });
const getPath = (name) => join(deployment.buildDirectory, name);

/** Pays ¥1,250 at a shop, then moves both records to createdAt and applies the changes. */
async function createRecords(createdAt, changes = {}) {
  const [instance] = deployment.instances;
  const { id } = await instance.payAtShop(
    await instance.createUser(),
    await instance.createShop(changes.shop),
    1250
  );
  await deployment.store.payments.update(
    { id },
    { createdAt: new Date(createdAt), ...changes.payment }
  );
  Object.assign(deployment.processor.ledger.findCharge(id), {
    createdAt,
    ...changes.charge,
  });
  return id;
}

/** Inserts copies of a payment that the processor has no charge for, and returns their ids. */
async function copyPayment(id, copyCount, changes = {}) {
  const payment = await deployment.store.payments.findOne({ id });
  const copyIds = Array.from({ length: copyCount }, () => randomUUID());
  await deployment.store.payments.upsert(
    ['id'],
    copyIds.map((copyId) => ({
      ...payment,
      id: copyId,
      idempotencyKey: copyId,
      receiptNo: copyId,
      ...changes,
    }))
  );
  return copyIds;
}

async function exportPayments(date) {
  const result = await deployment.runCommand([
    'export-payments',
    date,
    '-o',
    'day.csv',
  ]);
  expect(result).toMatchObject({ exitCode: 0, stderr: '' });
  const text = await readFile(getPath('day.csv'), 'utf8');
  return { ...result, text, rows: parse(text, { bom: true, columns: true }) };
}

test('writes UTF-8 with a byte order mark, CRLF, Tokyo times and formulas as text', async () => {
  await createRecords('2020-01-10T00:05:09+09:00', {
    shop: { name: '=SUM(1,2) "こむぎ"' },
  });

  const { text, rows } = await exportPayments('２０２０/1/10');

  expect(text).toMatch(/^\ufeffpayment_id,[^\n]+\r\n[^\n]+\r\n$/);
  expect(rows).toMatchObject([
    {
      created_at_jst: '2020-01-10 00:05:09',
      payee_name: `'=SUM(1,2) "こむぎ"`,
      method: 'visa 4242',
      net_yen: '1250',
      processor_amount_yen: '1250',
      problems: '',
    },
  ]);
});

test('marks failed refunds and every disagreement in both directions', async () => {
  const noon = '2020-02-10T12:00:00+09:00';
  const refund = { refundId: 'refund', status: 'succeeded' };
  const expectedProblems = {};
  for (const [problem, changes] of [
    ['', {}],
    [
      'refund_failed',
      { payment: { refundStatus: 'failed', reversedAt: new Date(noon) } },
    ],
    ['amount_mismatch', { charge: { amountYen: 1251 } }],
    ['status_mismatch', { charge: { status: 'failed' } }],
    ['status_mismatch', { payment: { status: 'failed' } }],
    ['status_mismatch', { charge: { refunds: [refund] } }],
    [
      'status_mismatch duplicate_refund',
      { charge: { refunds: [refund, refund] } },
    ],
  ]) {
    expectedProblems[await createRecords(noon, changes)] = problem;
  }
  const [matchingId] = Object.keys(expectedProblems);
  const [unchargedId] = await copyPayment(matchingId, 1);
  const { ledger } = deployment.processor;
  const orphanId = randomUUID();
  Object.assign(await ledger.completeCharge(orphanId, null), {
    ...ledger.findCharge(matchingId),
    paymentId: orphanId,
  });

  const { rows, stdout } = await exportPayments('2020-02-10');

  expect(
    Object.fromEntries(rows.map((row) => [row.payment_id, row.problems]))
  ).toEqual({
    ...expectedProblems,
    [unchargedId]: 'missing_charge',
    [orphanId]: 'missing_payment',
  });
  expect(stdout).toContain('Rows: 9. Rows with problems: 8.');
});

test('a payment that is charged after midnight appears once, without a problem', async () => {
  const id = await createRecords('2020-03-10T23:59:59.999+09:00', {
    charge: { createdAt: '2020-03-11T00:00:00+09:00' },
  });

  expect((await exportPayments('2020-03-10')).rows).toMatchObject([
    { payment_id: id, problems: '', processor_status: 'succeeded' },
  ]);
  expect((await exportPayments('2020-03-11')).rows).toEqual([]);
});

test('exports each payment once when they span several pages', async () => {
  const id = await createRecords('2020-04-10T12:00:00+09:00');
  const copyIds = await copyPayment(id, 1100, { status: 'failed' });

  const { rows } = await exportPayments('2020-04-10');

  expect(rows.map((row) => row.payment_id).sort()).toEqual(
    [id, ...copyIds].sort()
  );
});

test('names the path when PROCESSOR_URL has a wrong prefix', async () => {
  const result = await deployment.runCommand(
    ['export-payments', '2020-01-10', '-o', 'day.csv'],
    { PROCESSOR_URL: `${deployment.environment.PROCESSOR_URL}/v1` }
  );

  expectFailure(result, 'does not serve GET /v1/v1/charges');
});

test.each([
  ['2020-02-30 -o kept.csv', {}, 'Expected a date as YYYY-MM-DD'],
  ['2020-01-10 -o day.xlsx', {}, 'a file name that ends in .csv'],
  ['2020-01-10 -o missing/kept.csv', {}, 'its directory does not exist'],
  ['2020-01-10 -o kept.csv', { PROCESSOR_API_KEY: 'wrong' }, 'status 401'],
])(
  'export-payments %s with %j fails and keeps the earlier file',
  async (commandLine, overrides, message) => {
    await writeFile(getPath('kept.csv'), 'earlier');

    const result = await deployment.runCommand(
      ['export-payments', ...commandLine.split(' ')],
      overrides
    );

    expectFailure(result, message);
    expect(await readFile(getPath('kept.csv'), 'utf8')).toBe('earlier');
    expect((await readdir(getPath('.'))).join()).not.toContain('.tmp');
  }
);
