import { expect, test } from 'vitest';
import { setUpTestServer } from '../support/setUpTestServer';

const server = setUpTestServer();

async function createSale(outcome = 'succeeded') {
  const user = await server.createUser();
  const shop = await server.createShop();
  server.processor.scriptedChargeOutcomes.push(outcome);
  const payment = await server.payAtShop(user, shop, 1250);
  return {
    user,
    shop,
    payment,
    refundSale: () =>
      shop.call('refundShopPayment', { params: { id: payment.id } }),
  };
}

test("lists the shop's own payments, newest first, in pages", async () => {
  await createSale();
  const { user, shop } = await createSale();
  await server.payAtShop(user, shop, 200);
  await server.payAtShop(user, shop, 300);

  const first = await shop.call('listShopPayments', { query: { limit: 2 } });
  const second = await shop.call('listShopPayments', {
    query: { limit: 2, cursor: first.nextCursor },
  });

  expect(first.items).toMatchObject([{ netYen: 300 }, { netYen: 200 }]);
  expect(second).toMatchObject({ items: [{ netYen: 1250 }], nextCursor: null });
});

test("finds the shop's own payment by receipt number, without the customer's data", async () => {
  const { shop, payment } = await createSale();
  const { id, receiptNo, createdAt, paidAt } = payment;
  const request = { query: { receiptNo: receiptNo.toLowerCase() } };

  expect((await shop.call('listShopPayments', request)).items).toEqual([
    {
      id,
      receiptNo,
      createdAt,
      paidAt,
      netYen: 1250,
      status: 'succeeded',
      reversedAt: null,
      refundStatus: null,
    },
  ]);
  expect(
    (await (await server.createShop()).call('listShopPayments', request)).items
  ).toEqual([]);
});

test('concurrent refunds return the money and take back the points once', async () => {
  const { user, payment, refundSale } = await createSale();

  await Promise.all([1, 2, 3].map(refundSale));

  expect(await refundSale()).toMatchObject({
    status: 'refunded',
    refundStatus: 'succeeded',
  });
  expect(server.processor.ledger.findCharge(payment.id).refunds).toMatchObject([
    { status: 'succeeded' },
  ]);
  expect(await user.call('listPoints')).toMatchObject({
    balance: 0,
    items: [{ delta: -12 }, { delta: 12 }],
  });
  expect((await user.call('listReceipts')).items).toMatchObject([
    { refundedAt: server.getTimestamp() },
  ]);
});

test('a refund that the processor leaves pending finishes without the terminal', async () => {
  const { shop, refundSale } = await createSale();
  server.processor.scriptedRefundStatuses.push('pending');

  expect(await refundSale()).toMatchObject({
    reversedAt: server.getTimestamp(),
    refundStatus: 'pending',
  });
  await server.advanceClock(60);

  expect((await shop.call('listShopPayments')).items).toMatchObject([
    { status: 'refunded' },
  ]);
});

test.each(['declined', 'requires_action'])(
  'refuses to refund a charge that is %s',
  async (outcome) => {
    const { refundSale } = await createSale(outcome);

    await expect(refundSale()).rejects.toMatchObject({
      status: 409,
      code: 'payment_not_refundable',
    });
  }
);
