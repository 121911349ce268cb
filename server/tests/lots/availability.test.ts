import { describe, expect, test } from 'vitest';
import {
  advanceClockTo,
  bookWindow,
  createBookingFixture,
} from '../support/reservationScenarios';
import { setUpTestServer } from '../support/setUpTestServer';

describe.each(['postgres', 'memory'])('on the %s store', (storage) => {
  const server = setUpTestServer({ storage });

  async function getPinState({ id }) {
    const { items } = await server.visitor('searchLots', {
      query: { bbox: '139,35,140,36' },
    });
    const { available, status } = items.find((lot) => lot.id === id);
    return [available, status];
  }

  test('each machine event changes the map at once, from unknown to full and back', async () => {
    const lot = await server.createLot({ capacity: 5 });
    const states = [await getPinState(lot)];

    for (const stallNo of ['1', '2', '3', '4', '5', '6']) {
      await server.parkCar(lot, { stallNo });
      states.push(await getPinState(lot));
    }
    await server.removeCar(lot, { stallNo: '6' });
    await server.removeCar(lot, { stallNo: '5' });

    expect(states).toEqual([
      [null, 'unknown'],
      [4, 'vacant'],
      [3, 'vacant'],
      [2, 'vacant'],
      [1, 'crowded'],
      [0, 'full'],
      [0, 'full'],
    ]);
    expect(await getPinState(lot)).toEqual([1, 'crowded']);
  });

  test('concurrent entries are all counted', async () => {
    const lot = await server.createLot({ capacity: 12 });

    await Promise.all(
      Array.from({ length: 12 }, (_, index) =>
        server.parkCar(lot, { stallNo: String(index + 1) })
      )
    );

    expect(await getPinState(lot)).toEqual([0, 'full']);
  });

  test('a lot without a capacity stays unknown', async () => {
    const lot = await server.createLot({ capacity: null });
    await server.parkCar(lot);

    expect(await getPinState(lot)).toEqual([null, 'unknown']);
  });

  test('a reservable stall is unavailable, and counts once when it is occupied', async () => {
    const lot = await server.createLot({
      capacity: 10,
      reservable: true,
      reservableStallNos: ['1', '2'],
    });
    await server.parkCar(lot, { stallNo: '1' });
    await server.parkCar(lot, { stallNo: '7' });

    expect(await getPinState(lot)).toEqual([7, 'vacant']);
  });

  test('a reservation-only lot counts the stalls that are not booked now', async () => {
    const { user, lot, window } = await createBookingFixture(server, {
      type: 'reservable',
      capacity: 1,
    });
    await server.parkCar(lot, { stallNo: '1' });
    await server.removeCar(lot, { stallNo: '1' });
    await bookWindow(user, lot, window);
    expect(await getPinState(lot)).toEqual([1, 'vacant']);

    await advanceClockTo(server, window.startAt);
    expect(await getPinState(lot)).toEqual([0, 'full']);

    await advanceClockTo(server, window.endAt);
    expect(await getPinState(lot)).toEqual([1, 'vacant']);
  });
});
