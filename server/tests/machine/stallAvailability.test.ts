import { expect, test } from 'vitest';
import { setUpPaymentServer } from '../support/setUpPaymentServer';

const server = setUpPaymentServer();

async function getAvailability({ id }) {
  const { available, status } = await server.visitor('getLot', {
    params: { id },
  });
  return [available, status];
}

test('a lot is unknown before its first event, crowded at 20% of capacity and full at 0', async () => {
  const lot = await server.createLot({ capacity: 5 });
  const states = [await getAvailability(lot)];
  for (const stallNos of [['1', '2', '3'], ['4'], ['5'], ['6']]) {
    await Promise.all(
      stallNos.map((stallNo) => server.parkCar(lot, { stallNo }))
    );
    states.push(await getAvailability(lot));
  }

  expect(states).toEqual([
    [null, 'unknown'],
    [2, 'vacant'],
    [1, 'crowded'],
    [0, 'full'],
    [0, 'full'],
  ]);
});

test('a lot without a capacity stays unknown', async () => {
  const lot = await server.createLot({ capacity: null });
  await server.parkCar(lot);

  expect(await getAvailability(lot)).toEqual([null, 'unknown']);
});

test('a reservable stall is subtracted once, whether or not it is occupied', async () => {
  const lot = await server.createLot({
    reservable: true,
    reservableStallNos: ['11', '12'],
  });

  await server.parkCar(lot);
  await server.parkCar(lot, { stallNo: '1' });
  expect(await getAvailability(lot)).toEqual([17, 'vacant']);

  await server.removeCar(lot);
  await server.removeCar(lot, { stallNo: '1' });
  expect(await getAvailability(lot)).toEqual([18, 'vacant']);
});
