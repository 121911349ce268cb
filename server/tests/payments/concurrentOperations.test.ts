import fc from 'fast-check';
import { expect, test } from 'vitest';
import { isChargeOpen } from '../../../dev/server/fakeProcessor/FakeChargeLedger';
import { CHARGE_OUTCOMES } from '../../../dev/testData';
import { OUTSTANDING_PAYMENT_FILTER } from '../../src/modules/payments/payments';
import { createTicketFixture } from '../support/createParkingFixture';
import { expectRecordsToAgree } from '../support/expectRecordsToAgree';
import { setUpPaymentServer } from '../support/setUpPaymentServer';

const server = setUpPaymentServer();

async function callForEachPayment({ user }, call, routeName) {
  const { items } = await user.call('listPayments');
  for (const { id } of items) {
    await call(routeName, { params: { id } });
  }
}

function completeOpenCharges() {
  return Promise.all(
    server.processor.ledger
      .listCharges()
      .filter(isChargeOpen)
      .map(({ paymentId }) => server.processor.completeCharge(paymentId))
  );
}

const OPERATIONS = {
  payFromPhone: ({ payFromPhone, ticketIds }) => payFromPhone({ ticketIds }),
  payAtMachine: ({ payAtMachine }, batchIndex) =>
    payAtMachine({ transactionId: `batch${batchIndex}` }),
  reverseCurrentTransaction: ({ reverseTransaction }, batchIndex) =>
    reverseTransaction(`batch${batchIndex}`),
  reversePreviousTransaction: ({ reverseTransaction }, batchIndex) =>
    reverseTransaction(`batch${batchIndex - 1}`),
  payInCash: ({ payInCash, ticket }) =>
    payInCash({ ticketCodes: [ticket.ticketCode] }),
  cancelPayments: (parking) =>
    callForEachPayment(parking, parking.user.call, 'cancelPayment'),
  refundPayments: (parking) =>
    callForEachPayment(parking, server.admin, 'refundPayment'),
  recordLateExit: ({ lot }) => server.removeCar(lot, { minutesAgo: 10 }),
  recordLateEntry: ({ lot }) => server.parkCar(lot, { minutesAgo: 5 }),
  runReconciler: () => server.advanceClock(3),
  passExitDeadline: () => server.advanceClock(16 * 60),
  completeOpenCharges,
};

const batchArbitrary = fc
  .tuple(
    fc.constantFrom('payFromPhone', 'payAtMachine', 'passExitDeadline'),
    fc.shuffledSubarray(Object.keys(OPERATIONS), { maxLength: 4 })
  )
  .map((names) => names.flat());

test('any concurrent operations on one stall end without a server error and with all records in agreement', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(batchArbitrary, { minLength: 4, maxLength: 7 }),
      fc.array(fc.constantFrom(...CHARGE_OUTCOMES), { maxLength: 3 }),
      async (batches, outcomes) => {
        const parking = await createTicketFixture(server);
        server.processor.scriptedChargeOutcomes.push(...outcomes);

        for (const [batchIndex, names] of batches.entries()) {
          const results = await Promise.allSettled(
            names.map((name) => OPERATIONS[name](parking, batchIndex))
          );
          expect(
            results.filter(({ reason }) => reason && !(reason.status < 500))
          ).toEqual([]);
        }
        server.processor.scriptedChargeOutcomes.length = 0;
        await completeOpenCharges();
        await server.advanceClock(60);

        expect(
          await server.context.store.payments.findMany(
            OUTSTANDING_PAYMENT_FILTER
          )
        ).toEqual([]);
        await expectRecordsToAgree(server);
      }
    ),
    { seed: 5050, numRuns: 30, endOnFailure: true }
  );
});
