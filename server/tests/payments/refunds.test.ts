import { expect, test, vi } from 'vitest';
import {
  createTicketFixture,
  UNPAID_STATE,
} from '../support/createParkingFixture';
import { expectRecordsToAgree } from '../support/expectRecordsToAgree';
import {
  expectRefusal,
  setUpPaymentServer,
} from '../support/setUpPaymentServer';

const server = setUpPaymentServer();

async function createPaymentFixture() {
  const parking = await createTicketFixture(server);
  const { id } = await parking.payFromPhone({ ticketIds: parking.ticketIds });
  return {
    ...parking,
    paymentId: id,
    refundPayment: () => server.admin('refundPayment', { params: { id } }),
    listRefundStatuses: () =>
      server.processor.ledger
        .findCharge(id)
        .refunds.map(({ status }) => status),
  };
}

async function runReconciler(runCount) {
  for (let index = 0; index < runCount; index += 1) {
    await server.advanceClock(60);
  }
}

test('simultaneous refunds return the money, tickets and points once', async () => {
  const { refundPayment, listRefundStatuses, getState } =
    await createPaymentFixture();

  await Promise.all(Array.from({ length: 6 }, refundPayment));

  expect(listRefundStatuses()).toEqual(['succeeded']);
  expect(await getState()).toEqual({ ...UNPAID_STATE, charges: ['refunded'] });
  await expectRecordsToAgree(server);
});

test('a pending refund keeps its id, and a failed one is retried with a new id', async () => {
  const { refundPayment, listRefundStatuses } = await createPaymentFixture();
  server.processor.scriptedRefundStatuses.push(
    'pending',
    'pending',
    'failed',
    'pending'
  );

  expect((await refundPayment()).refundStatus).toBe('pending');
  await runReconciler(4);

  expect(listRefundStatuses()).toEqual(['failed', 'succeeded']);
  await expectRecordsToAgree(server);
});

test('a refund whose response is lost is not made twice', async () => {
  const { refundPayment, listRefundStatuses } = await createPaymentFixture();
  const { paymentProcessor } = server.context;
  const refundCharge = paymentProcessor.refundCharge.bind(paymentProcessor);
  vi.spyOn(paymentProcessor, 'refundCharge').mockImplementationOnce(
    async (...parameters) => {
      await refundCharge(...parameters);
      throw new Error('Injected loss of the refundCharge response');
    }
  );

  expect((await refundPayment()).refundStatus).toBe('pending');
  await runReconciler(1);

  expect(listRefundStatuses()).toEqual(['succeeded']);
  await expectRecordsToAgree(server);
});

test('a refund that fails five times is listed for the operator, who can restart it', async () => {
  const { paymentId, refundPayment, listRefundStatuses } =
    await createPaymentFixture();
  const listFailedRefunds = async () =>
    (
      await server.admin('listOperatorPayments', {
        query: { refundStatus: 'failed' },
      })
    ).items;
  server.processor.scriptedRefundStatuses.push(...Array(5).fill('failed'));

  await refundPayment();
  await runReconciler(8);

  expect(listRefundStatuses()).toEqual(Array(5).fill('failed'));
  expect(await listFailedRefunds()).toMatchObject([{ id: paymentId }]);
  await expectRecordsToAgree(server);

  expect((await refundPayment()).status).toBe('refunded');
  expect(await listFailedRefunds()).toEqual([]);
  await expectRecordsToAgree(server);
});

test('webhooks and refreshes do not use up the attempts of a failed refund', async () => {
  const { user, paymentId, refundPayment, listRefundStatuses } =
    await createPaymentFixture();
  server.processor.scriptedRefundStatuses.push('failed', 'failed');
  await refundPayment();

  await server.processor.sendWebhook({ type: 'charge.updated', paymentId });
  await user.call('refreshPayment', { params: { id: paymentId } });
  expect(listRefundStatuses()).toEqual(['failed']);

  await runReconciler(2);
  expect(listRefundStatuses()).toEqual(['failed', 'failed', 'succeeded']);
  await expectRecordsToAgree(server);
});

test.each(['declined', 'pending', 'requires_action'])(
  'a payment whose charge is %s cannot be refunded',
  async (outcome) => {
    server.processor.scriptedChargeOutcomes.push(outcome);
    const { refundPayment, listRefundStatuses } = await createPaymentFixture();

    await expectRefusal(refundPayment(), 409, 'payment_not_refundable');
    expect(listRefundStatuses()).toEqual([]);
  }
);
