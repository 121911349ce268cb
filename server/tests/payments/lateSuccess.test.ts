import { afterEach, describe, expect, test, vi } from 'vitest';
import {
  createTicketFixture,
  PAID_STATE,
  UNPAID_STATE,
} from '../support/createParkingFixture';
import { expectRecordsToAgree } from '../support/expectRecordsToAgree';
import { setUpPaymentServer } from '../support/setUpPaymentServer';

const DAY_SECONDS = 86_400;

const server = setUpPaymentServer();

afterEach(() => vi.restoreAllMocks());

async function createFailedPayment(outcome = 'declined') {
  const parking = await createTicketFixture(server);
  server.processor.scriptedChargeOutcomes.push(outcome);
  const { id } = await parking.payFromPhone({ ticketIds: parking.ticketIds });
  expect((await parking.cancelPayment(id)).status).toBe('failed');
  return { ...parking, paymentId: id };
}

test('a late success of a failed payment is refunded', async () => {
  const { paymentId, getPayment, getState } = await createFailedPayment();

  await server.processor.completeCharge(paymentId);

  expect(await getPayment(paymentId)).toMatchObject({
    status: 'refunded',
    reversalReason: 'late_success',
    failureCode: null,
  });
  expect(await getState()).toEqual({ ...UNPAID_STATE, charges: ['refunded'] });
  await expectRecordsToAgree(server);
});

test('a late success leaves the payment that replaced it intact', async () => {
  const { paymentId, ticketIds, payAtMachine, getState } =
    await createFailedPayment();
  await payAtMachine({ ticketIds });

  await server.processor.completeCharge(paymentId);

  expect(await getState()).toEqual({
    ...PAID_STATE,
    charges: ['refunded', 'succeeded'],
  });
  await expectRecordsToAgree(server);
});

describe('without a webhook', () => {
  test.each([
    ['declined', 0, 60],
    ['requires_action', 0, 60],
    ['declined', 6 * DAY_SECONDS, DAY_SECONDS],
  ])(
    'a failed %s charge that succeeds after %i s is refunded within %i s',
    async (outcome, successDelaySeconds, refundDelaySeconds) => {
      const { paymentId, getState } = await createFailedPayment(outcome);
      await server.advanceClock(successDelaySeconds);

      await server.processor.ledger.completeCharge(paymentId, null);
      await server.advanceClock(refundDelaySeconds);

      expect(await getState()).toEqual({
        ...UNPAID_STATE,
        charges: ['refunded'],
      });
      await expectRecordsToAgree(server);
    }
  );

  test('the last query is repeated until the processor answers', async () => {
    const { paymentId, listChargeStatuses } = await createFailedPayment();
    await server.processor.ledger.completeCharge(paymentId, null);
    vi.spyOn(server.context.paymentProcessor, 'getCharge').mockRejectedValue(
      new Error('Status 503')
    );
    await server.advanceClock(8 * DAY_SECONDS);

    vi.restoreAllMocks();
    await server.advanceClock(60);

    expect(await listChargeStatuses()).toEqual(['refunded']);
  });

  test('a failed charge is queried five times, and never created again', async () => {
    const { paymentId, getPayment } = await createFailedPayment();
    const { paymentProcessor } = server.context;
    const createCharge = vi.spyOn(paymentProcessor, 'createCharge');
    const getCharge = vi
      .spyOn(paymentProcessor, 'getCharge')
      .mockResolvedValue(null);

    for (let exponent = 0; exponent < 22; exponent += 1) {
      await server.advanceClock(2 ** exponent);
    }

    expect(getCharge.mock.calls).toEqual(Array(5).fill([paymentId]));
    expect(createCharge).not.toHaveBeenCalled();
    expect((await getPayment(paymentId)).status).toBe('failed');
  });

  test("a failed charge does not delay its method's removal at the processor", async () => {
    const { user } = await createFailedPayment();
    const [{ id, providerRef }] = (await user.call('listPaymentMethods')).items;

    await user.call('deletePaymentMethod', { params: { id } });
    await server.advanceClock(0);

    expect(server.processor.vault.methods.get(providerRef).state).toBe(
      'removed'
    );
  });
});
