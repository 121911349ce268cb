import { describe, expect, onTestFinished, test, vi } from 'vitest';
import {
  createTicketFixture,
  PAID_STATE,
  PAYING_STATE,
} from '../support/createParkingFixture';
import { expectRecordsToAgree } from '../support/expectRecordsToAgree';
import { holdCharge, setUpPaymentServer } from '../support/setUpPaymentServer';

/** Makes every call of target[methodName] reject until mockRestore or the end of the test. */
function injectFailure(target, methodName) {
  const spy = vi
    .spyOn(target, methodName)
    .mockRejectedValue(new Error(`Injected failure of ${methodName}`));
  onTestFinished(() => spy.mockRestore());
  return spy;
}

describe('an unknown outcome', () => {
  const server = setUpPaymentServer();

  async function expectRecovery({ getState }) {
    expect(await getState()).toMatchObject(PAYING_STATE);
    await server.advanceClock(60);
    expect(await getState()).toEqual(PAID_STATE);
    await expectRecordsToAgree(server);
  }

  async function payWithOutcome(outcome) {
    const parking = await createTicketFixture(server);
    server.processor.scriptedChargeOutcomes.push(outcome);
    return {
      ...parking,
      transaction: await parking.payAtMachine({ ticketIds: parking.ticketIds }),
    };
  }

  test.each([
    ['response_lost', ['succeeded']],
    ['request_lost', []],
  ])(
    'after %s the payment is pending, and the reconciler finishes it with one charge',
    async (outcome, expectedCharges) => {
      const parking = await payWithOutcome(outcome);

      expect(parking.transaction.status).toBe('pending');
      expect(await parking.listChargeStatuses()).toEqual(expectedCharges);
      await expectRecovery(parking);
    }
  );

  test('never becomes a failure, however long the processor is unreachable', async () => {
    const parking = await payWithOutcome('response_lost');
    const getCharge = injectFailure(
      server.context.paymentProcessor,
      'getCharge'
    );

    for (let index = 0; index < 12; index += 1) {
      await server.advanceClock(3600);
    }

    expect(getCharge).toHaveBeenCalledTimes(12);
    getCharge.mockRestore();
    await expectRecovery(parking);
  });

  test('is recovered when the database fails between the charge and its settlement', async () => {
    const parking = await createTicketFixture(server);
    const { releaseCharge } = await holdCharge(server, 'beforeResponse', () =>
      parking.payFromPhone({ ticketIds: parking.ticketIds })
    );
    const runTransaction = injectFailure(
      server.context.store,
      'runTransaction'
    );

    expect((await releaseCharge()).status).toBe('pending');

    runTransaction.mockRestore();
    await expectRecovery(parking);
  });

  test('is queried once when several reconcilers run together', async () => {
    const { getState } = await payWithOutcome('response_lost');
    const getCharge = vi.spyOn(server.context.paymentProcessor, 'getCharge');
    await server.clock.advance(60_000);

    await Promise.all([1, 2, 3, 4].map(() => server.advanceClock(0)));

    expect(getCharge).toHaveBeenCalledTimes(1);
    expect(await getState()).toEqual(PAID_STATE);
    await expectRecordsToAgree(server);
  });

  test('is resolved by a refresh from the app, without the reconciler', async () => {
    const { user, transaction } = await payWithOutcome('response_lost');

    expect(
      (
        await user.call('refreshPayment', {
          params: { id: transaction.paymentId },
        })
      ).status
    ).toBe('succeeded');
    await expectRecordsToAgree(server);
  });

  test.each([
    [null, 'paid'],
    ['declined', 'expired'],
  ])(
    'that resolves with failureCode %s after the car left leaves the session %s',
    async (failureCode, expectedStatus) => {
      const { lot, transaction, getPayment } = await payWithOutcome('pending');
      await server.removeCar(lot);

      await server.processor.completeCharge(transaction.paymentId, failureCode);

      expect((await server.removeCar(lot)).status).toBe(expectedStatus);
      expect((await getPayment(transaction.paymentId)).retryQuote).toBeNull();
      await expectRecordsToAgree(server);
    }
  );
});

describe('a processor that is slower than processorWaitMs', () => {
  const server = setUpPaymentServer({ config: { processorWaitMs: 1 } });

  test.each([0, 60])(
    'gets a pending answer and charges once when it responds %i s later',
    async (delaySeconds) => {
      const { ticketIds, payAtMachine, getState } =
        await createTicketFixture(server);
      const { response, releaseCharge } = await holdCharge(
        server,
        'beforeCharge',
        () => payAtMachine({ ticketIds })
      );
      expect((await response).status).toBe('pending');

      await server.advanceClock(delaySeconds);
      await releaseCharge();

      await expectRecordsToAgree(server);
      expect(await getState()).toEqual(PAID_STATE);
    }
  );
});
