import { beforeEach, expect, test } from 'vitest';
import { TEST_CARDS } from '../../../dev/testData';
import { decideAction } from '../../../dev/testing/createScenarios';
import { setUpTestServer } from '../support/setUpTestServer';

const server = setUpTestServer();
let user;
let shop;

beforeEach(async () => {
  user = await server.createUser();
  shop = await server.createShop();
});

const countCharges = () => server.processor.ledger.listCharges().length;

async function expectNoCharge(payer, amountYen, fields, expectedError) {
  const chargeCount = countCharges();
  await expect(
    server.payAtShop(payer, shop, amountYen, fields)
  ).rejects.toMatchObject(expectedError);
  expect(countCharges()).toBe(chargeCount);
}

test.each([1250, '１，２５０', '¥1,250'])(
  '%j charges ¥1,250, earns 12 points and gives a statement that is no invoice',
  async (amountYen) => {
    const payment = await server.payAtShop(user, shop, amountYen, {
      shopName: 'Another name',
    });

    expect(payment).toMatchObject({
      status: 'succeeded',
      netYen: 1250,
      purchase: { payeeName: shop.name },
    });
    expect(server.processor.ledger.findCharge(payment.id).amountYen).toBe(1250);
    expect((await user.call('listPoints')).balance).toBe(12);
    expect(
      await user.call('getReceipt', { params: { paymentId: payment.id } })
    ).toMatchObject({ context: 'shop', invoice: null });
  }
);

test.each([1, 500_000])('accepts the limit of %i yen', async (amountYen) => {
  expect(await server.payAtShop(user, shop, amountYen)).toMatchObject({
    status: 'succeeded',
    netYen: amountYen,
  });
});

test.each([0, -1, 500_001, 12.5, '12.5', '', null, undefined])(
  'refuses the amount %j',
  (amountYen) =>
    expectNoCharge(
      user,
      amountYen,
      {},
      { status: 400, message: 'Enter a whole amount from ¥1 to ¥500,000.' }
    )
);

test.each(['jcb', 'amex', 'diners'])('refuses a %s card', async (brand) =>
  expectNoCharge(
    await server.createUser({ card: TEST_CARDS[brand] }),
    500,
    {},
    { status: 422, code: 'brand_not_accepted' }
  )
);

test('refuses a light user', async () =>
  expectNoCharge(
    await server.createUser({ tier: 'light' }),
    500,
    {},
    { status: 403, code: 'full_membership_required' }
  ));

test('refuses an unknown shop', () =>
  expectNoCharge(
    user,
    500,
    { shopId: 'unknown' },
    { status: 404, code: 'shop_not_found' }
  ));

test("refuses another user's method", async () =>
  expectNoCharge(
    await server.createUser(),
    500,
    { methodId: user.methodId },
    { status: 404, code: 'method_not_found' }
  ));

test('refuses au PAY above ¥300,000', async () => {
  const { id: methodId } = await server.linkWallet(user, 'aupay');

  await expectNoCharge(
    user,
    300_001,
    { methodId },
    { code: 'amount_above_method_maximum' }
  );
});

test('a declined card earns no points and gets no receipt', async () => {
  const payer = await server.createUser({ card: TEST_CARDS.declined });

  expect(await server.payAtShop(payer, shop, 500)).toMatchObject({
    status: 'failed',
    failureCode: 'payment_declined',
  });
  expect((await payer.call('listPoints')).balance).toBe(0);
  expect((await payer.call('listReceipts')).items).toEqual([]);
});

test.each([
  ['approve', 'succeeded', 5],
  ['cancel', 'failed', 0],
])(
  'a wallet payment answered with %s ends as %s',
  async (decision, status, pointsEarned) => {
    const { id: methodId } = await server.linkWallet(user);
    const { id, nextAction } = await server.payAtShop(user, shop, 500, {
      methodId,
    });

    await decideAction(nextAction, decision);

    expect(await user.call('getPayment', { params: { id } })).toMatchObject({
      status,
      pointsEarned,
    });
  }
);

test('an idempotency key charges once for its user, and refuses another amount', async () => {
  const fields = { idempotencyKey: 'key-1' };
  const chargeCount = countCharges();

  const payments = await Promise.all(
    [1, 2, 3, 4].map(() => server.payAtShop(user, shop, 500, fields))
  );

  expect(new Set(payments.map(({ id }) => id)).size).toBe(1);
  expect(countCharges()).toBe(chargeCount + 1);
  await expectNoCharge(user, 501, fields, {
    status: 409,
    code: 'idempotency_conflict',
  });
  expect(
    (await server.payAtShop(await server.createUser(), shop, 500, fields)).id
  ).not.toBe(payments[0].id);
});
