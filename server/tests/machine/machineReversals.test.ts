import { expect, test } from 'vitest';
import {
  createTicketFixture,
  PAID_STATE,
  UNPAID_STATE,
} from '../support/createParkingFixture';
import { expectRecordsToAgree } from '../support/expectRecordsToAgree';
import {
  expectRefusal,
  holdCharge,
  setUpPaymentServer,
} from '../support/setUpPaymentServer';

const server = setUpPaymentServer();
const transactionId = 'transaction-1';

async function createReversalFixture() {
  const parking = await createTicketFixture(server);
  return {
    ...parking,
    payTransaction: () =>
      parking.payAtMachine({ transactionId, ticketIds: parking.ticketIds }),
  };
}

test('a reversal before its payment is recorded, and the late payment is refused', async () => {
  const { payTransaction, reverseTransaction, getTransaction, getState } =
    await createReversalFixture();

  const reversal = await reverseTransaction(transactionId);

  expect(reversal).toMatchObject({
    status: 'failed',
    failureCode: 'transaction_reversed',
    paymentId: null,
  });
  await expectRefusal(payTransaction(), 409, 'transaction_reversed');
  expect(await getTransaction(transactionId)).toEqual(reversal);
  expect(await getState()).toEqual({ ...UNPAID_STATE, charges: [] });
  await expectRecordsToAgree(server);
});

test.each([
  { hookName: 'beforeCharge', status: 'failed', charges: [] },
  { hookName: 'beforeResponse', status: 'refunded', charges: ['refunded'] },
])(
  'a reversal while the charge is held at $hookName leaves the payment $status',
  async ({ hookName, status, charges }) => {
    const { payTransaction, reverseTransaction, getState } =
      await createReversalFixture();
    const { releaseCharge } = await holdCharge(
      server,
      hookName,
      payTransaction
    );

    await reverseTransaction(transactionId);

    expect(await releaseCharge()).toMatchObject({
      status,
      reversedAt: server.getTimestamp(),
      exitDeadline: null,
    });
    expect(await getState()).toEqual({ ...UNPAID_STATE, charges });
    await expectRecordsToAgree(server);
  }
);

test('a reversal after the charge undoes the purchase at once, and the refund follows', async () => {
  const { payTransaction, reverseTransaction, getTransaction, getState } =
    await createReversalFixture();
  await payTransaction();
  server.processor.scriptedRefundStatuses.push('pending');

  expect(await reverseTransaction(transactionId)).toMatchObject({
    reversedAt: server.getTimestamp(),
    refundStatus: 'pending',
    exitDeadline: null,
  });
  expect(await getState()).toEqual({ ...UNPAID_STATE, charges: ['succeeded'] });

  await server.advanceClock(1);
  expect(await getTransaction(transactionId)).toMatchObject({
    status: 'refunded',
    refundStatus: 'succeeded',
  });
  await expectRecordsToAgree(server);
});

test('repeated reversals refund once and leave the next payment intact', async () => {
  const {
    ticketIds,
    payTransaction,
    payAtMachine,
    reverseTransaction,
    getState,
  } = await createReversalFixture();
  const { paymentId } = await payTransaction();
  await Promise.all(
    Array.from({ length: 5 }, () => reverseTransaction(transactionId))
  );
  await payAtMachine({ ticketIds });

  expect((await reverseTransaction(transactionId)).status).toBe('refunded');
  expect(server.processor.ledger.findCharge(paymentId).refunds).toHaveLength(1);
  expect(await getState()).toEqual({
    ...PAID_STATE,
    charges: ['refunded', 'succeeded'],
  });
  await expectRecordsToAgree(server);
});

test('a machine can reverse for 15 minutes', async () => {
  const first = await createReversalFixture();
  const second = await createReversalFixture();
  await Promise.all([first.payTransaction(), second.payTransaction()]);

  await server.advanceClock(15 * 60);
  expect((await first.reverseTransaction(transactionId)).status).toBe(
    'refunded'
  );

  await server.advanceClock(1);
  await expectRefusal(
    second.reverseTransaction(transactionId),
    409,
    'reversal_window_closed'
  );
  expect((await first.reverseTransaction(transactionId)).status).toBe(
    'refunded'
  );
  await expectRecordsToAgree(server);
});

test('a machine cannot reverse after the car left', async () => {
  const { lot, payTransaction, reverseTransaction, getState } =
    await createReversalFixture();
  await payTransaction();
  await server.removeCar(lot);

  await expectRefusal(
    reverseTransaction(transactionId),
    409,
    'reversal_window_closed'
  );
  expect(await getState()).toEqual({ ...PAID_STATE, session: undefined });
  await expectRecordsToAgree(server);
});
