import { expect, test } from 'vitest';
import { createParkingFixture } from '../support/createParkingFixture';
import { setUpPaymentServer } from '../support/setUpPaymentServer';

const server = setUpPaymentServer();

/** Books the parked car's stall from 30 to 90 minutes ahead. */
async function createReservedFixture(lotFields) {
  const parking = await createParkingFixture(server, {
    lotFields: { reservable: true, reservableStallNos: ['12'], ...lotFields },
  });
  await parking.user.call('createReservation', {
    headers: { 'idempotency-key': crypto.randomUUID() },
    body: {
      lotId: parking.lot.id,
      methodId: parking.user.methodId,
      startAt: server.getTimestamp(-30),
      endAt: server.getTimestamp(-90),
    },
  });
  return parking;
}

test.each([
  [null, 7 * 220 + 2 * 220],
  [{ maxYen: 1500, periodHours: 24, isRecurring: true }, 1500],
])(
  'with sessionFeeCap %j, the time outside a reservation is quoted at ¥%i',
  async (sessionFeeCap, expectedYen) => {
    const { quoteAtMachine } = await createReservedFixture({ sessionFeeCap });

    await server.advanceClock(120 * 60);

    expect((await quoteAtMachine()).feeYen).toBe(expectedYen);
  }
);

test('a reservation-only lot counts the stalls that are not booked now', async () => {
  const { lot } = await createReservedFixture({
    type: 'reservable',
    capacity: 2,
    reservableStallNos: ['12', '13'],
  });
  const availableCounts = [];
  for (const minuteCount of [0, 30, 60]) {
    await server.advanceClock(minuteCount * 60);
    availableCounts.push(
      (await server.visitor('getLot', { params: { id: lot.id } })).available
    );
  }

  expect(availableCounts).toEqual([2, 1, 2]);
});
