import { describe, expect, test } from 'vitest';
import { TEST_CARDS } from '../../../dev/testData';
import { decideAction } from '../../../dev/testing/createScenarios';
import {
  createParkingFixture,
  createTicketFixture,
  PAID_STATE,
  PAYING_STATE,
  UNPAID_STATE,
} from '../support/createParkingFixture';
import { expectRecordsToAgree } from '../support/expectRecordsToAgree';
import {
  expectRefusal,
  setUpPaymentServer,
} from '../support/setUpPaymentServer';

const server = setUpPaymentServer();

/** kind is a wallet, or card for a card with a 3-D Secure challenge. */
async function startAction(kind = 'paypay') {
  const parking = await createTicketFixture(server);
  const method = await (kind === 'card'
    ? server.addCard(parking.user, TEST_CARDS.challenge)
    : server.linkWallet(parking.user, kind));
  const selection = { methodId: method.id, ticketIds: parking.ticketIds };
  return {
    ...parking,
    selection,
    payment: await parking.payFromPhone(selection),
  };
}

describe.each(['card', 'paypay', 'dpay', 'aupay', 'rakutenpay', 'merpay'])(
  'a %s payment that needs an action',
  (kind) => {
    test('is authorising until the user approves', async () => {
      const { user, payment, getState } = await startAction(kind);
      expect(
        await user.call('refreshPayment', { params: { id: payment.id } })
      ).toMatchObject({ status: 'authorising', method: { kind } });
      expect(await getState()).toMatchObject(PAYING_STATE);

      await decideAction(payment.nextAction, 'approve');

      expect(await getState()).toEqual(PAID_STATE);
      await expectRecordsToAgree(server);
    });

    test('can be retried after a cancel at the quoted price', async () => {
      const { user, payment, selection, getPayment, getCurrentSession } =
        await startAction(kind);
      await decideAction(payment.nextAction, 'cancel');
      await server.advanceClock(9 * 60);
      const { failureCode, retryQuote } = await getPayment(payment.id);
      expect(failureCode).toBe('payment_cancelled');
      expect(await getCurrentSession()).toMatchObject({
        status: 'quoted',
        feeYen: 1320,
      });

      const retry = await server.payQuote(user, retryQuote, selection);
      await decideAction(retry.nextAction, 'approve');

      expect(await getPayment(retry.id)).toMatchObject({
        status: 'succeeded',
        grossYen: 1100,
        netYen: 800,
      });
      await expectRecordsToAgree(server);
    });
  }
);

test('a failed 3-D Secure challenge fails the payment', async () => {
  const { payment, getPayment } = await startAction('card');

  await decideAction(payment.nextAction, 'reject');

  expect(await getPayment(payment.id)).toMatchObject({
    status: 'failed',
    failureCode: 'authentication_failed',
    nextAction: null,
  });
  await expectRecordsToAgree(server);
});

test('a cancel from the app invalidates the action URL', async () => {
  const { payment, cancelPayment, getState } = await startAction();

  expect((await cancelPayment(payment.id)).failureCode).toBe(
    'payment_cancelled'
  );
  await decideAction(payment.nextAction, 'approve');

  expect(await getState()).toEqual({ ...UNPAID_STATE, charges: ['failed'] });
  await expectRecordsToAgree(server);
});

test("a cancel after an approval whose webhook was lost accepts the processor's success", async () => {
  const { payment, cancelPayment } = await startAction();
  await server.processor.ledger.completeCharge(payment.id, null);

  expect(await cancelPayment(payment.id)).toMatchObject({
    status: 'succeeded',
    reversedAt: null,
  });
  await expectRecordsToAgree(server);
});

test('an action left for 10 minutes is cancelled', async () => {
  const { payment, getPayment } = await startAction();

  await server.advanceClock(599);
  expect((await getPayment(payment.id)).status).toBe('authorising');

  await server.advanceClock(1);
  expect(await getPayment(payment.id)).toMatchObject({
    failureCode: 'payment_cancelled',
    retryQuote: null,
  });
  await expectRecordsToAgree(server);
});

describe('an action that blocks a machine scan', () => {
  test('is cancelled, and its ticket is free for the scan', async () => {
    const { ticket, payAtMachine, getState } = await startAction();

    await payAtMachine({ ticketCodes: [ticket.ticketCode] });

    expect(await getState()).toEqual({
      ...PAID_STATE,
      charges: ['failed', 'succeeded'],
    });
    await expectRecordsToAgree(server);
  });

  test('pays the session when the user had already approved it', async () => {
    const { payment, payAtMachine, getState } = await startAction();
    await server.processor.ledger.completeCharge(payment.id, null);

    await expectRefusal(payAtMachine(), 409, 'session_already_paid');

    expect(await getState()).toEqual(PAID_STATE);
    await expectRecordsToAgree(server);
  });

  test('is not cancelled by a scan with an expired quote', async () => {
    const { quoteAtMachine, payFromPhone, payAtMachine, getPayment } =
      await createParkingFixture(server);
    const quote = await quoteAtMachine();
    await server.advanceClock(600);
    server.processor.scriptedChargeOutcomes.push('requires_action');
    const { id } = await payFromPhone();

    await expectRefusal(payAtMachine({ quote }), 409, 'quote_expired');

    expect((await getPayment(id)).status).toBe('authorising');
  });
});
