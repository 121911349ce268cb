import { expect, test } from 'vitest';
import { TEST_CARDS } from '../../../dev/testData';
import { TEST_FEE_RULE } from '../../../dev/testing/createScenarios';
import {
  createParkingFixture,
  createTicketFixture,
  PAID_STATE,
  UNPAID_STATE,
} from '../support/createParkingFixture';
import { expectRecordsToAgree } from '../support/expectRecordsToAgree';
import {
  expectRefusal,
  setUpPaymentServer,
} from '../support/setUpPaymentServer';

const server = setUpPaymentServer();

test('a repeat returns the same payment, and one with another method or tickets is refused', async () => {
  const { user, ticketIds, quoteFromPhone, getState } =
    await createTicketFixture(server);
  const otherCard = await server.addCard(user, TEST_CARDS.mastercard);
  const quote = await quoteFromPhone();
  const payment = await server.payQuote(user, quote, { ticketIds });
  await server.advanceClock(11 * 60);

  expect(await server.payQuote(user, quote, { ticketIds })).toEqual(payment);
  await expectRefusal(
    server.payQuote(user, quote),
    409,
    'idempotency_conflict'
  );
  await expectRefusal(
    server.payQuote(user, quote, { ticketIds, methodId: otherCard.id }),
    409,
    'idempotency_conflict'
  );
  expect(await getState()).toEqual(PAID_STATE);
});

test('the idempotency key is <sessionId>:<quoteVersion>, and finds the payment after a restart', async () => {
  const { user, quoteFromPhone } = await createParkingFixture(server);
  const { sessionId, quoteVersion } = await quoteFromPhone();
  const idempotencyKey = `${sessionId}:${quoteVersion}`;
  const payWithKey = (key) =>
    user.call('createPayment', {
      headers: { 'idempotency-key': key },
      body: {
        context: 'parking',
        sessionId,
        quoteVersion,
        methodId: user.methodId,
      },
    });
  const findPayments = async () =>
    (await user.call('listPayments', { query: { idempotencyKey } })).items;

  await expectRefusal(payWithKey(sessionId), 400, 'idempotency_key_invalid');
  expect(await findPayments()).toEqual([]);

  const payment = await payWithKey(idempotencyKey);
  expect(await findPayments()).toEqual([payment]);
});

test('a decline returns the session to quoted with a retryQuote of the same price and expiry', async () => {
  const { user, ticketIds, quoteFromPhone, getState } =
    await createTicketFixture(server, {
      userFields: { card: TEST_CARDS.declined },
    });
  const quote = await quoteFromPhone();

  expect(await server.payQuote(user, quote, { ticketIds })).toMatchObject({
    status: 'failed',
    failureCode: 'payment_declined',
    retryQuote: { ...quote, quoteVersion: quote.quoteVersion + 1 },
  });
  expect(await getState()).toEqual({ ...UNPAID_STATE, charges: ['failed'] });
  await expectRecordsToAgree(server);
});

test('retryQuote is null once the quote has expired', async () => {
  const { user, payAtMachine, getPayment, getTransaction } =
    await createParkingFixture(server);
  server.processor.scriptedChargeOutcomes.push('declined');
  const { paymentId, transactionId, retryQuote } = await payAtMachine();
  expect((await getPayment(paymentId)).retryQuote).toMatchObject(retryQuote);

  await server.advanceClock(600);

  expect([
    await getPayment(paymentId),
    await getTransaction(transactionId),
    ...(await user.call('listPayments')).items,
  ]).toMatchObject(Array(3).fill({ retryQuote: null }));
});

test.each(['jcb', 'amex', 'diners'])(
  'a %s card pays for parking but not at a shop',
  async (brand) => {
    const { user, payFromPhone } = await createParkingFixture(server, {
      userFields: { card: TEST_CARDS[brand] },
    });

    expect(await payFromPhone()).toMatchObject({
      status: 'succeeded',
      method: { brand },
    });
    await expectRefusal(
      server.payAtShop(user, await server.createShop(), 500),
      422,
      'brand_not_accepted'
    );
  }
);

test("a missing method, another user's or one above its maximum changes nothing", async () => {
  const { user, ticketIds, payFromPhone, getState } = await createTicketFixture(
    server,
    {
      lotFields: { feeRules: [{ ...TEST_FEE_RULE, unitYen: 70_000 }] },
    }
  );
  const payWithMethod = (methodId) => payFromPhone({ ticketIds, methodId });

  await expectRefusal(payWithMethod(null), 422, 'method_required');
  await expectRefusal(
    payWithMethod((await server.createUser()).methodId),
    404,
    'method_not_found'
  );
  await expectRefusal(
    payWithMethod((await server.linkWallet(user, 'aupay')).id),
    422,
    'amount_above_method_maximum'
  );
  expect(await getState()).toEqual({ ...UNPAID_STATE, charges: [] });
});

test.each(['getPayment', 'refreshPayment', 'cancelPayment'])(
  "%s answers 404 for another user's payment",
  async (routeName) => {
    const { payFromPhone } = await createParkingFixture(server);
    const { id } = await payFromPhone();
    const otherUser = await server.createUser();

    await expectRefusal(
      otherUser.call(routeName, { params: { id } }),
      404,
      'not_found'
    );
  }
);
