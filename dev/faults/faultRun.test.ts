import { beforeAll, expect, test } from 'vitest';
import { setUpDeployment } from '../../server/tests/production/setUpDeployment';
import { executeFaultRun } from './executeFaultRun';
import { findDiscrepancies } from './findDiscrepancies';

const RUN_TIMEOUT_MS = 300_000;

const deployment = setUpDeployment();
let report;

beforeAll(async () => {
  report = await executeFaultRun(deployment, { paymentCount: 400, seed: '1' });
}, RUN_TIMEOUT_MS);

test('mixed payments under every kind of fault leave no discrepancy', async () => {
  const payments = await deployment.store.payments.findMany({});

  expect(report.discrepancies).toEqual([]);
  expect(Object.values(report.faultCounts)).not.toContain(0);
  expect(
    new Set(payments.map(({ context, channel }) => `${context} ${channel}`))
  ).toEqual(
    new Set(['parking app', 'parking machine', 'shop app', 'reservation app'])
  );
  expect(new Set(payments.map(({ status }) => status))).toEqual(
    new Set(['succeeded', 'failed', 'refunded'])
  );
});

const CORRUPTIONS = {
  missing_payment: ({ charges }) =>
    charges.push({ ...charges[0], paymentId: 'unknown' }),
  missing_charge: ({ charges }) => charges.splice(0),
  'double charge': ({ records }) =>
    records.payments.forEach((response) => (response.purchaseKey = 'same')),
  'rows of payment': ({ records }) => records.payments.clear(),
  'failed after a reported success': ({ tables }) =>
    tables.payments.update({ status: 'succeeded' }, { status: 'failed' }),
  'reversed but not refunded': ({ tables }) =>
    tables.payments.update({ status: 'refunded' }, { status: 'succeeded' }),
  'unfinished: payment': ({ tables }) =>
    tables.payments.update(
      { context: 'shop' },
      { status: 'pending', reconcileAt: new Date(0) }
    ),
  'unfinished: ticket': ({ tables }) =>
    tables.tickets.update({ status: 'used' }, { status: 'applied' }),
  'paid state of parking session': ({ tables }) =>
    tables.parkingSessions.update({ status: 'paid' }, { status: 'quoted' }),
  'booked state of reservation': ({ tables }) =>
    tables.reservations.update({}, { status: 'cancelled' }),
  'used tickets of payment': ({ tables }) => tables.tickets.delete({}),
  'points of payment': ({ tables }) => tables.pointsEntries.delete({}),
  'receipts of payment': ({ tables }) => tables.receipts.delete({}),
};

test.each(Object.keys(CORRUPTIONS))(
  'the comparison detects: %s',
  async (description) => {
    const charges = deployment.processor.ledger.listCharges();
    const records = structuredClone(report.records);
    let discrepancies;

    const transaction = deployment.store.runTransaction(async (tables) => {
      await CORRUPTIONS[description]({ tables, charges, records });
      discrepancies = await findDiscrepancies(tables, charges, records);
      throw new Error('rollback');
    });

    await expect(transaction).rejects.toThrow('rollback');
    expect(discrepancies).toContainEqual(expect.stringContaining(description));
  }
);
