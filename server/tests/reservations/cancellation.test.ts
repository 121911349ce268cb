import { expect, test } from 'vitest';
import {
  advanceClockTo,
  bookWindow,
  createBooking,
  createBookingFixture,
} from '../support/reservationScenarios';
import { setUpTestServer } from '../support/setUpTestServer';

const server = setUpTestServer();

const cancelReservation = (user, { id }, query) =>
  user.call('cancelReservation', { params: { id }, query });
const getLatestChargeStatus = () =>
  server.processor.ledger.summariseCharges().at(-1).status;

test.each([
  [3600, 660, 'refunded', 0],
  [3599, 0, 'succeeded', 6],
  [1, 0, 'succeeded', 6],
])(
  'cancelling %i s before the start refunds ¥%i and frees the stall',
  async (leadSeconds, refundYen, chargeStatus, balance) => {
    const { user, lot, window, reservation } = await createBooking(server);
    await advanceClockTo(server, window.startAt, -leadSeconds);

    expect(await cancelReservation(user, reservation)).toMatchObject({
      status: 'cancelled',
      refundYen,
    });

    expect(getLatestChargeStatus()).toBe(chargeStatus);
    expect(await user.call('listPoints')).toMatchObject({ balance });
    expect((await user.call('listReservations')).items).toMatchObject([
      { status: 'cancelled', refundYen },
    ]);
    expect((await bookWindow(user, lot, window)).reservation.status).toBe(
      'booked'
    );
  }
);

test('onlyIfFree refunds in full at the deadline', async () => {
  const { user, window, reservation } = await createBooking(server);
  await advanceClockTo(server, window.startAt, -3600);

  expect(
    await cancelReservation(user, reservation, { onlyIfFree: true })
  ).toMatchObject({ status: 'cancelled', refundYen: 660 });
});

test('onlyIfFree keeps the reservation after the deadline', async () => {
  const { user, window, reservation } = await createBooking(server);
  await advanceClockTo(server, window.startAt, -3599);

  await expect(
    cancelReservation(user, reservation, { onlyIfFree: true })
  ).rejects.toMatchObject({ status: 409, code: 'free_cancellation_ended' });

  expect((await user.call('listReservations')).items).toMatchObject([
    { status: 'booked' },
  ]);
});

test('cannot be cancelled from its start', async () => {
  const { user, window, reservation } = await createBooking(server);
  await advanceClockTo(server, window.startAt);

  await expect(cancelReservation(user, reservation)).rejects.toMatchObject({
    status: 409,
    code: 'reservation_started',
  });
});

test('repeated and concurrent cancellations refund once', async () => {
  const { user, window, reservation, payment } = await createBooking(server);

  await Promise.all([1, 2, 3].map(() => cancelReservation(user, reservation)));
  await advanceClockTo(server, window.endAt);

  expect(await cancelReservation(user, reservation)).toMatchObject({
    status: 'cancelled',
    refundYen: 660,
  });
  expect(server.processor.ledger.findCharge(payment.id).refunds).toHaveLength(
    1
  );
});

test.each([
  ['beforeCharge', 'failed'],
  ['beforeResponse', 'refunded'],
])(
  'cancelling at %s costs nothing, even in the last hour',
  async (hookName, status) => {
    const { user, lot, window } = await createBookingFixture(server);
    await advanceClockTo(server, window.startAt, -1800);
    server.processor.chargeHooks[hookName] = async () => {
      server.processor.chargeHooks = {};
      await cancelReservation(
        user,
        (await user.call('listReservations')).items[0]
      );
    };

    const { payment } = await bookWindow(user, lot, window);
    await server.advanceClock(60);

    expect(
      await user.call('getPayment', { params: { id: payment.id } })
    ).toMatchObject({ status, pointsEarned: 0 });
    expect(server.processor.ledger.summariseCharges()).not.toContainEqual(
      expect.objectContaining({ paymentId: payment.id, status: 'succeeded' })
    );
    expect((await bookWindow(user, lot, window)).reservation.isPaid).toBe(true);
  }
);

test("the operator's refund cancels an upcoming reservation", async () => {
  const { user, payment } = await createBooking(server);

  await server.admin('refundPayment', { params: { id: payment.id } });

  expect((await user.call('listReservations')).items).toMatchObject([
    { status: 'cancelled', refundYen: 660 },
  ]);
});
