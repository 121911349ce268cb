import pg from 'pg';
import { beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { advanceClockTo, createBooking } from '../support/reservationScenarios';
import { setUpTestServer } from '../support/setUpTestServer';

const server = setUpTestServer();
/** A booking of stall 1 for 60 minutes, at ¥220 per 20 minutes. */
let booking;

beforeEach(async () => {
  booking = await createBooking(server);
});

const advanceToMinute = (minute) =>
  advanceClockTo(server, booking.window.startAt, minute * 60);
const parkCar = (fields) =>
  server.parkCar(booking.lot, { stallNo: '1', minutesAgo: 0, ...fields });
const getStatus = async () =>
  (await booking.user.call('listReservations')).items[0].status;
const getFeeYen = async (stallNo = '1') =>
  (
    await booking.user.call('createQuote', {
      body: { lotId: booking.lot.id, stallNo },
    })
  ).feeYen;

test.each([
  [0, 60, 0],
  [10, 50, 0],
  [10, 61, 220],
  [10, 100, 440],
  [-20, 30, 220],
  [-20, 80, 440],
])(
  'a stay from minute %i to %i uses the booking and costs ¥%i',
  async (entryMinute, quoteMinute, feeYen) => {
    await advanceToMinute(entryMinute);
    await parkCar();
    await advanceToMinute(quoteMinute);

    expect(await getFeeYen()).toBe(feeYen);
    expect(await getStatus()).toBe('used');
  }
);

test('becomes noShow at its end, without a refund', async () => {
  await advanceToMinute(59);
  expect(await getStatus()).toBe('booked');

  await advanceToMinute(60);

  expect((await booking.user.call('listReservations')).items).toMatchObject([
    { status: 'noShow', refundYen: 0 },
  ]);
});

test('a car in another stall pays in full and does not use the booking', async () => {
  await advanceToMinute(0);
  await parkCar({ stallNo: '2' });
  await advanceToMinute(60);

  expect(await getFeeYen('2')).toBe(660);
  expect(await getStatus()).toBe('noShow');
});

test('a cancelled window is billed', async () => {
  await booking.user.call('cancelReservation', {
    params: { id: booking.reservation.id },
  });
  await advanceToMinute(60);
  await parkCar({ minutesAgo: 60 });

  expect(await getFeeYen()).toBe(660);
  expect(await getStatus()).toBe('cancelled');
});

test('a late entry event corrects a noShow', async () => {
  await advanceToMinute(70);

  await parkCar({ minutesAgo: 65 });

  expect(await getStatus()).toBe('used');
});

test('a late exit event shows that the previous car did not use the booking', async () => {
  await advanceToMinute(-60);
  await parkCar();
  await advanceToMinute(5);

  await server.removeCar(booking.lot, { stallNo: '1', minutesAgo: 10 });

  expect(await getStatus()).toBe('booked');
});

test('a late entry event also corrects a noShow that commits during it', async () => {
  await advanceToMinute(59);
  await server.clock.advance(60_000);
  const jobClient = new pg.Client(server.databaseUrl);
  await jobClient.connect();
  onTestFinished(() => jobClient.end());
  await jobClient.query('begin');
  await jobClient.query(
    "update reservations set status = 'noShow' where id = $1",
    [booking.reservation.id]
  );

  const entry = parkCar({ minutesAgo: 1 });
  await vi.waitUntil(
    async () =>
      (
        await jobClient.query(
          'select from pg_locks where not granted and pg_backend_pid() = any (pg_blocking_pids(pid))'
        )
      ).rowCount,
    60_000
  );
  await jobClient.query('commit');
  await entry;

  expect(await getStatus()).toBe('used');
});
