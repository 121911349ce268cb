import { expect, test } from 'vitest';
import { bookWindow, buildWindow } from '../support/reservationScenarios';
import { setUpTestServer } from '../support/setUpTestServer';

const USER_COUNT = 5;

const server = setUpTestServer();

const createUsers = () =>
  Promise.all(Array.from({ length: USER_COUNT }, () => server.createUser()));

/** Every user's window differs in length, and all of them overlap. */
async function bookConcurrently(users, lot, startHours) {
  const results = await Promise.allSettled(
    users.map((user, index) =>
      bookWindow(user, lot, buildWindow(server, startHours, (index + 1) / 2))
    )
  );
  return {
    bookings: results.flatMap(({ value }) => value ?? []),
    errorCodes: results.flatMap(({ reason }) => reason?.code ?? []),
  };
}

test('100 rounds of simultaneous bookings for one stall each give one booking and one charge', async () => {
  const users = await createUsers();
  const lot = await server.createLot({ reservable: true });

  for (let round = 0; round < 100; round += 1) {
    const chargeCount = server.processor.ledger.listCharges().length;

    const { bookings, errorCodes } = await bookConcurrently(
      users,
      lot,
      round * 3
    );

    expect(errorCodes).toEqual(Array(USER_COUNT - 1).fill('slot_unavailable'));
    const [{ reservation, payment }] = bookings;
    expect(
      server.processor.ledger.summariseCharges().slice(chargeCount)
    ).toEqual([
      {
        paymentId: payment.id,
        amountYen: reservation.priceYen,
        status: 'succeeded',
      },
    ]);
  }
  expect(await server.context.store.reservations.count({ lotId: lot.id })).toBe(
    100
  );
});

test('simultaneous bookings fill every stall before one is refused', async () => {
  const users = await createUsers();
  const lot = await server.createLot({
    reservable: true,
    reservableStallNos: ['1', '2', '3', '4'],
  });

  for (let round = 0; round < 10; round += 1) {
    const { bookings, errorCodes } = await bookConcurrently(
      users,
      lot,
      round * 3
    );

    expect(
      bookings.map(({ reservation }) => reservation.stallNo).toSorted()
    ).toEqual(lot.reservableStallNos);
    expect(errorCodes).toEqual(['slot_unavailable']);
  }
});
