import { DAY_MS, HOUR_MS, toIsoTimestamp } from '@komadome/core';
import { beforeEach, expect, test } from 'vitest';
import {
  connectSocket,
  expectFailure,
  setUpDeployment,
  waitUntil,
} from './setUpDeployment';

const deployment = setUpDeployment({ instanceCount: 1 });
let instance;
let user;

beforeEach(async () => {
  [instance] = deployment.instances;
  user = await instance.createUser();
});

const PAYMENT_BUILDERS = {
  async parking() {
    const lot = await instance.createLot();
    const { stallNo } = await instance.parkCar(lot);
    const body = { lotId: lot.id, stallNo };
    return instance.payQuote(user, await user.call('createQuote', { body }));
  },
  shop: async () => instance.payAtShop(user, await instance.createShop(), 1250),
  async reservation() {
    const lot = await instance.createLot({
      type: 'reservable',
      reservable: true,
    });
    const startMs = Math.ceil(Date.now() / HOUR_MS) * HOUR_MS + DAY_MS;
    const { payment } = await user.call('createReservation', {
      headers: { 'idempotency-key': 'reservation' },
      body: {
        lotId: lot.id,
        startAt: toIsoTimestamp(startMs),
        endAt: toIsoTimestamp(startMs + HOUR_MS),
        methodId: user.methodId,
      },
    });
    return payment;
  },
};

const listRefunds = ({ id }) =>
  deployment.processor.ledger.findCharge(id).refunds;

test.each(Object.keys(PAYMENT_BUILDERS))(
  'refunds a %s payment, takes back its points and tells its owner',
  async (context) => {
    const payment = await PAYMENT_BUILDERS[context]();
    const client = await connectSocket(instance, user.token);

    const result = await deployment.runCommand(['refund', payment.id]);

    expect(result).toMatchObject({ exitCode: 0, stderr: '' });
    expect(listRefunds(payment)).toMatchObject([{ status: 'succeeded' }]);
    expect((await user.call('listPoints')).balance).toBe(0);
    await waitUntil(() =>
      expect(client.events).toContainEqual({
        event: 'payment:update',
        id: payment.id,
        status: 'refunded',
      })
    );
  }
);

test('accepts a receipt number as typed, and a repeat refunds nothing more', async () => {
  const payment = await PAYMENT_BUILDERS.shop();
  const typedNo = ` ${payment.receiptNo.toLowerCase().replaceAll('-', 'ー')}`;

  for (const receiptNo of [typedNo, payment.receiptNo]) {
    expect((await deployment.runCommand(['refund', receiptNo])).stdout).toBe(
      `Refunded ¥1,250 for receipt ${payment.receiptNo} (ベーカリーこむぎ).\n`
    );
  }

  expect(listRefunds(payment)).toHaveLength(1);
});

test('leaves the refund to the server when the processor refuses the request', async () => {
  const payment = await PAYMENT_BUILDERS.shop();

  const result = await deployment.runCommand(['refund', payment.id], {
    PROCESSOR_API_KEY: 'wrong',
  });

  expectFailure(result, 'status 401');
  expect(result.stderr).toContain('The running server retries it.');
  await waitUntil(() =>
    expect(listRefunds(payment)).toMatchObject([{ status: 'succeeded' }])
  );
});

test('refuses a declined, unknown or malformed payment', async () => {
  deployment.processor.scriptedChargeOutcomes.push('declined');
  const { id } = await PAYMENT_BUILDERS.shop();

  for (const [argument, message] of [
    [id, 'payment_not_refundable'],
    ['270201-00000-00000', 'No payment matches 270201-00000-00000'],
    ['12345', 'Expected a payment id, or a receipt number'],
  ]) {
    expectFailure(await deployment.runCommand(['refund', argument]), message);
  }
});
