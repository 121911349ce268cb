import { screen } from '@testing-library/react-native';
import { pressGuardedButton } from '../checkout/pressGuardedButton';
import { buildList, buildPayment } from '../support/entities';
import { advanceTime, applyChange, press } from '../support/renderApp';
import {
  buildReservation,
  openReservations,
  resumeAt,
} from './openReservations';

const RESERVATION = buildReservation('01T16:00', '01T18:00');

async function openCancellation(reservation = RESERVATION) {
  const app = await openReservations({
    handlers: {
      listReservations: () => buildList([reservation]),
      cancelReservation: () => ({ ...reservation, status: 'cancelled' }),
    },
  });
  await press('Cancel');
  return app;
}

const listOnlyIfFreeValues = ({ api }) =>
  api.listRequests('cancelReservation').map(({ query }) => query.onlyIfFree);

test('the soonest reservation comes first even when it is on a later page', async () => {
  await openReservations({
    handlers: {
      listReservations: ({ query }) =>
        query.cursor
          ? buildList([
              RESERVATION,
              buildReservation('01T08:00', '01T09:00', { status: 'used' }),
            ])
          : buildList([buildReservation('20T10:00', '20T12:00')], {
              nextCursor: 'next',
            }),
    },
  });

  expect(
    screen.getAllByText(/^\d\d:00–/).map(({ props }) => props.children)
  ).toEqual(['16:00–18:00', '10:00–12:00']);
});

test('the open dialog changes to no refund when the free period ends', async () => {
  const app = await openCancellation();
  await resumeAt(app, '01T15:00');
  expect(screen.getByText('Full refund: ¥1,200')).toBeOnTheScreen();

  await advanceTime(500);
  expect(screen.getByText('No refund')).toBeOnTheScreen();
  await pressGuardedButton('Cancel without refund');

  expect(listOnlyIfFreeValues(app)).toEqual(['false']);
  expect(screen.getByText('Reservation cancelled')).toBeOnTheScreen();
});

test('a free cancellation that arrives late is confirmed again as one without a refund', async () => {
  const app = await openCancellation();
  app.api.handlers.cancelReservation = () => 'free_cancellation_ended';

  await pressGuardedButton('Cancel reservation');
  expect(screen.getByText(/your reservation was kept/)).toBeOnTheScreen();
  await pressGuardedButton('Cancel without refund');

  expect(listOnlyIfFreeValues(app)).toEqual(['true', 'false']);
});

test('the open dialog stops offering cancellation at the start', async () => {
  await resumeAt(await openCancellation(), '01T15:59:59');

  await advanceTime(1000);
  expect(screen.getByText('Too late to cancel')).toBeOnTheScreen();
  await press('Done');

  expect(screen.getByText('Ready for you')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Cancel' })).toBeNull();
});

test('an unpaid hold is free to cancel in the last hour', async () => {
  const app = await openCancellation(
    buildReservation('01T15:00', '01T17:00', { isPaid: false })
  );
  expect(screen.getByText('No charge')).toBeOnTheScreen();

  await pressGuardedButton('Cancel reservation');

  expect(listOnlyIfFreeValues(app)).toEqual(['true']);
});

test('offline, the list stays and cancelling and booking are disabled', async () => {
  const { device } = await openCancellation();

  await applyChange(() => device.update({ isOnline: false }));
  expect(
    screen.getByRole('button', { name: 'Cancel reservation' })
  ).toBeDisabled();
  await press('Keep reservation');
  await advanceTime(16_000);

  expect(screen.getByText('16:00–18:00')).toBeOnTheScreen();
  expect(screen.getByText(/may be out of date/)).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'New reservation' })
  ).toBeDisabled();
});

test('an offline launch shows the stored list, which is refreshed on reconnection', async () => {
  const { api, device, relaunch } = await openReservations({
    handlers: { listReservations: () => buildList([RESERVATION]) },
  });
  await advanceTime(2000);
  await applyChange(() => device.update({ isOnline: false }));

  await relaunch();
  await press('Reserve');
  expect(screen.getByText('16:00–18:00')).toBeOnTheScreen();
  expect(screen.getByText(/may be out of date/)).toBeOnTheScreen();

  api.handlers.listReservations = ({ query }) =>
    query.cursor ? 'invalid_request' : buildList([]);
  await applyChange(() => device.update({ isOnline: true }));
  expect(screen.getByText('No upcoming reservations')).toBeOnTheScreen();
});

test('the second tap of a double tap on Cancel does not confirm the cancellation', async () => {
  const app = await openCancellation();
  await advanceTime(300);

  await press('Cancel reservation');

  expect(listOnlyIfFreeValues(app)).toEqual([]);
});

test('the dialog stays open while the cancellation is being sent', async () => {
  const { api } = await openCancellation();
  api.handlers.cancelReservation = () => new Promise(() => {});
  await pressGuardedButton('Cancel reservation');

  await press('Close');

  expect(screen.getByRole('button', { name: 'Cancel reservation' })).toBeBusy();
});

test('a pending payment that is opened from the list and closed reports its outcome once', async () => {
  let payment = buildPayment({
    context: 'reservation',
    channel: 'app',
    status: 'pending',
  });
  await openReservations({
    handlers: {
      listReservations: () => buildList([{ ...RESERVATION, isPaid: false }]),
      getPayment: () => payment,
    },
  });
  await press('Payment');
  await advanceTime(11_000);
  await press('Close and tell me later');
  expect(screen.queryByText('Processing')).toBeNull();

  payment = { ...payment, status: 'succeeded' };
  await advanceTime(7000);

  expect(
    screen.getAllByText('Reserved', { includeHiddenElements: true })
  ).toHaveLength(1);
});
