import { beforeEach, expect, test } from 'vitest';
import { TEST_CARDS } from '../../../dev/testData';
import {
  decideAction,
  TEST_FEE_RULE,
} from '../../../dev/testing/createScenarios';
import {
  bookWindow,
  buildWindow,
  createBookingFixture,
} from '../support/reservationScenarios';
import { setUpTestServer } from '../support/setUpTestServer';

const server = setUpTestServer();
let user;
let lot;
let window;

beforeEach(async () => {
  ({ user, lot, window } = await createBookingFixture(server));
});

async function expectBookingRefused(booker, fields, expectedError) {
  const countEffects = async () => [
    server.processor.ledger.listCharges().length,
    await server.context.store.reservations.count({}),
  ];
  const counts = await countEffects();
  await expect(
    bookWindow(booker, lot, { ...window, ...fields })
  ).rejects.toMatchObject(expectedError);
  expect(await countEffects()).toEqual(counts);
}

test.each(['hourly', 'reservable'])(
  'charges the fee for the window and assigns a stall at a lot of type %s',
  async (type) => {
    lot = await server.createLot({
      type,
      reservable: true,
      reservableStallNos: ['7'],
    });

    const { reservation, payment } = await bookWindow(user, lot, {
      ...window,
      expectedPriceYen: 660,
    });

    expect(reservation).toMatchObject({
      ...window,
      stallNo: '7',
      priceYen: 660,
      status: 'booked',
      isPaid: true,
    });
    expect(payment).toMatchObject({
      context: 'reservation',
      status: 'succeeded',
      netYen: 660,
      pointsEarned: 6,
    });
    expect((await user.call('listReservations')).items).toEqual([reservation]);
    expect((await user.call('listReceipts')).items).toMatchObject([
      { invoice: { taxYen: 60 } },
    ]);
  }
);

test('a free window needs no method and makes no charge', async () => {
  lot = await server.createLot({
    reservable: true,
    feeRules: [{ ...TEST_FEE_RULE, unitYen: 0 }],
  });

  const { reservation, payment } = await bookWindow(user, lot, {
    ...window,
    methodId: undefined,
  });

  expect(reservation).toMatchObject({ priceYen: 0, isPaid: true });
  expect(server.processor.ledger.findCharge(payment.id)).toBeUndefined();
});

test.each([
  ['reservation_off_slot', 3.25, 1],
  ['reservation_off_slot', 3, 0.75],
  ['reservation_in_past', -1, 2],
  ['reservation_too_far_ahead', 720.5, 1],
  ['reservation_too_long', 3, 24.5],
  ['reservation_end_before_start', 3, 0],
])(
  'refuses with %s a start in %d h for %d h',
  (code, startHours, durationHours) =>
    expectBookingRefused(user, buildWindow(server, startHours, durationHours), {
      status: 422,
      code,
    })
);

test.each([
  [{ expectedPriceYen: 440 }, 'reservation_price_changed'],
  [{ methodId: null }, 'method_required'],
  [{ lotId: 'unknown' }, 'lot_not_found'],
])('refuses %j with %s', (fields, code) =>
  expectBookingRefused(user, fields, { code })
);

test.each(['jcb', 'amex', 'diners'])('refuses a %s card', async (brand) =>
  expectBookingRefused(
    await server.createUser({ card: TEST_CARDS[brand] }),
    {},
    { code: 'brand_not_accepted' }
  )
);

test('refuses a lot that takes no reservations', async () =>
  expectBookingRefused(
    user,
    { lotId: (await server.createLot()).id },
    { code: 'lot_not_reservable' }
  ));

test.each([
  [3, 1],
  [2.5, 1],
  [3.5, 1],
  [2, 3],
])(
  "acceptance check 10: refuses a start in %d h for %d h that overlaps another user's booking",
  async (startHours, durationHours) => {
    await bookWindow(await server.createUser(), lot, window);

    await expectBookingRefused(
      user,
      buildWindow(server, startHours, durationHours),
      { status: 409, message: 'Slot no longer available.' }
    );
  }
);

test('adjacent windows do not conflict, and are listed latest first', async () => {
  const windows = [4, 3, 2].map((startHours) =>
    buildWindow(server, startHours)
  );
  for (const index of [1, 0, 2]) {
    await bookWindow(user, lot, windows[index]);
  }

  expect((await user.call('listReservations')).items).toMatchObject(windows);
});

test('needs one stall that is free for the whole window', async () => {
  lot = await server.createLot({
    reservable: true,
    reservableStallNos: ['1', '2'],
  });
  await bookWindow(user, lot, buildWindow(server, 3));
  const { reservation } = await bookWindow(user, lot, buildWindow(server, 4));
  expect(
    (await bookWindow(user, lot, buildWindow(server, 4))).reservation.stallNo
  ).toBe('2');
  await user.call('cancelReservation', { params: { id: reservation.id } });

  await expectBookingRefused(user, buildWindow(server, 3, 2), {
    code: 'slot_unavailable',
  });
});

test('a repeat returns the same booking, and one with other details is refused', async () => {
  const idempotencyKey = 'key-1';
  const booking = await bookWindow(user, lot, { ...window, idempotencyKey });

  expect(await bookWindow(user, lot, { ...window, idempotencyKey })).toEqual(
    booking
  );
  for (const fields of [buildWindow(server, 5), { expectedPriceYen: 440 }]) {
    await expectBookingRefused(
      user,
      { ...fields, idempotencyKey },
      { code: 'idempotency_conflict' }
    );
  }
});

test.each([
  [
    'is declined',
    (payment) => server.processor.completeCharge(payment.id, 'declined'),
  ],
  ['is cancelled', (payment) => decideAction(payment.nextAction, 'cancel')],
  ['is left for 10 minutes', () => server.advanceClock(600)],
])(
  'holds the stall during the charge and releases it when the charge %s',
  async (_outcome, failCharge) => {
    const other = await server.createUser();
    server.processor.scriptedChargeOutcomes.push('requires_action');
    const { reservation, payment } = await bookWindow(user, lot, window);
    expect(reservation.isPaid).toBe(false);
    await expectBookingRefused(other, {}, { code: 'slot_unavailable' });

    await failCharge(payment);

    expect((await user.call('listReservations')).items).toEqual([]);
    expect((await bookWindow(other, lot, window)).reservation.isPaid).toBe(
      true
    );
  }
);
