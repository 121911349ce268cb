import { toTokyoTime } from '@komadome/core';
import { expect, test } from 'vitest';
import {
  bookWindow,
  createBookingFixture,
} from '../support/reservationScenarios';
import { setUpTestServer } from '../support/setUpTestServer';

const server = setUpTestServer();

/** Returns freeStallNos by the slot's start time in Tokyo. */
async function getFreeSlots({ id }, date) {
  const { items } = await server.visitor('listFreeSlots', {
    params: { id },
    query: { date },
  });
  return Object.fromEntries(
    items.map((slot) => [toTokyoTime(slot.startAt), slot.freeStallNos])
  );
}

test.each([
  ['2027-01-31', 0],
  ['2027-02-01', 24],
  ['2027-02-02', 48],
  ['2027-03-04', 24],
  ['2027-03-05', 0],
])(
  'at noon on 2027-02-01, %s has %i slots that a booking can include',
  async (date, slotCount) => {
    const lot = await server.createLot({ reservable: true });

    expect(Object.keys(await getFreeSlots(lot, date))).toHaveLength(slotCount);
  }
);

test('lists the free stalls of each slot across midnight, and omits a slot with none', async () => {
  const { user, lot } = await createBookingFixture(server, {
    reservableStallNos: ['1', '2'],
  });
  await bookWindow(user, lot, {
    startAt: '2027-02-01T23:30:00+09:00',
    endAt: '2027-02-02T01:00:00+09:00',
  });
  await bookWindow(user, lot, {
    startAt: '2027-02-02T00:30:00+09:00',
    endAt: '2027-02-02T01:30:00+09:00',
  });

  expect(
    Object.entries(await getFreeSlots(lot, '2027-02-02')).slice(0, 3)
  ).toEqual([
    ['00:00', ['2']],
    ['01:00', ['1']],
    ['01:30', ['1', '2']],
  ]);
});

test('refuses a lot that takes no reservations', async () => {
  await expect(
    getFreeSlots(await server.createLot(), '2027-02-02')
  ).rejects.toMatchObject({ code: 'lot_not_reservable' });
});
