import { HOUR_MS } from '@komadome/core';
import { screen } from '@testing-library/react-native';
import { openQrScreen } from '../machinePayment/openQrScreen';
import { openSettings } from '../settings/openSettings';
import { buildList, buildPayment, LIGHT_USER } from '../support/entities';
import {
  advanceTime,
  applyChange,
  press,
  setForeground,
} from '../support/renderApp';
import {
  PAID_SESSION,
  RESERVATION,
  toTimestamp,
  UNPAID_SESSION,
} from './reminderEntities';

const EXIT_TITLE = 'Leave by 14:35';
const CANCELLATION_TITLE = 'Free cancellation ends at 17:00';

async function launchWithReminders(options) {
  const serverState = { sessions: [PAID_SESSION], reservations: [RESERVATION] };
  const app = await openSettings([], {
    ...options,
    handlers: {
      listSessions: () => buildList(serverState.sessions),
      listReservations: () => buildList(serverState.reservations),
    },
  });
  const listTitles = () =>
    app.device.state.scheduledNotifications.map(({ title }) => title);
  return { ...app, serverState, listTitles };
}

async function relaunchOffline({ device, relaunch }) {
  // The query cache is written at most once a second.
  await advanceTime(2000);
  await applyChange(() => device.update({ isOnline: false }));
  await relaunch();
}

test.each([0, HOUR_MS, -HOUR_MS])(
  'triggerAtMs follows a device clock that is off by %i ms',
  async (deviceClockErrorMs) => {
    const { device } = await launchWithReminders({ deviceClockErrorMs });

    expect(
      device.state.scheduledNotifications.map(({ triggerAtMs }) => triggerAtMs)
    ).toEqual(
      ['14:30', '16:30'].map(
        (time) => Date.parse(toTimestamp(time)) + deviceClockErrorMs
      )
    );
  }
);

test('a car that has left loses its reminder at the next poll', async () => {
  const { serverState, listTitles } = await launchWithReminders();

  serverState.sessions = [];
  await advanceTime(31_000);

  expect(listTitles()).toEqual([CANCELLATION_TITLE]);
});

test('a reversal and a cancellation each remove their reminder', async () => {
  const { serverState, liveUpdates, listTitles } = await launchWithReminders();
  const emitRefund = () =>
    liveUpdates.emit('payment:update', { id: 'payment-1', status: 'refunded' });

  serverState.sessions = [UNPAID_SESSION];
  await applyChange(emitRefund);
  expect(listTitles()).toEqual([CANCELLATION_TITLE]);

  serverState.reservations = [{ ...RESERVATION, status: 'cancelled' }];
  await applyChange(emitRefund);
  expect(listTitles()).toEqual([]);
});

test('fee reminders are off by default, persist once on, and end with the payment', async () => {
  const { api, serverState, relaunch, listTitles } = await launchWithReminders({
    user: LIGHT_USER,
  });
  serverState.sessions = [UNPAID_SESSION];
  await press(/Notifications/);
  expect(listTitles()).toEqual([]);

  await press(/Fee going up/, 'switch');
  await relaunch();
  expect(listTitles()).toEqual([
    'Goes up to ¥1,540 at 14:43',
    'Goes up to ¥1,760 at 15:03',
  ]);

  serverState.sessions = [PAID_SESSION];
  await setForeground(false);
  await setForeground(true);
  expect(listTitles()).toEqual([EXIT_TITLE]);
  expect(api.listRequests('listReservations')).toEqual([]);
});

test('an offline launch changes nothing, even with a wrong device clock', async () => {
  const app = await launchWithReminders({ deviceClockErrorMs: HOUR_MS });
  const { scheduledNotifications } = app.device.state;

  await relaunchOffline(app);

  expect(scheduledNotifications).toHaveLength(2);
  expect(app.device.state.scheduledNotifications).toBe(scheduledNotifications);
});

test('a launch whose lists fail to load cancels nothing', async () => {
  const { api, relaunch, listTitles } = await launchWithReminders();
  api.handlers.listSessions = () => 'service_unavailable';

  await relaunch();

  expect(listTitles()).toEqual([EXIT_TITLE, CANCELLATION_TITLE]);
});

test('a switch cancels its own reminders after an offline launch', async () => {
  const app = await launchWithReminders();
  await relaunchOffline(app);
  await press('Settings', 'tab');
  await press(/Notifications/);

  await press(/Time to leave/, 'switch');

  expect(app.listTitles()).toEqual([CANCELLATION_TITLE]);
});

test('signing out cancels every reminder, also offline', async () => {
  const { device, listTitles } = await launchWithReminders();
  await applyChange(() => device.update({ isOnline: false }));

  await press('Sign out');
  await press('Sign out');

  expect(listTitles()).toEqual([]);
});

test('the permission is requested when a switch is turned on, not at launch', async () => {
  const { device, listTitles } = await launchWithReminders({
    deviceSettings: { permissions: { notifications: 'undetermined' } },
  });
  await press(/Notifications/);
  expect(device.state.permissions.notifications).toBe('undetermined');

  await press(/Fee going up/, 'switch');

  expect(listTitles()).toEqual([EXIT_TITLE, CANCELLATION_TITLE]);
});

test('a denied permission is shown, and granting it in the system settings schedules the reminders', async () => {
  const { device, listTitles } = await launchWithReminders({
    deviceSettings: { permissions: { notifications: 'denied' } },
  });
  await press(/Off in your phone's settings/);
  await press('Open Settings');
  expect(device.state.systemSettingsOpenCount).toBe(1);

  await setForeground(false);
  device.setPermission('notifications', 'granted');
  await setForeground(true);

  expect(listTitles()).toEqual([EXIT_TITLE, CANCELLATION_TITLE]);
  expect(screen.getByText('14:30 · Time to leave')).toBeOnTheScreen();
});

test('the result of a payment offers the permission, and accepting schedules its reminder', async () => {
  const { api, device, seriesServer } = await openQrScreen({
    deviceSettings: { permissions: { notifications: 'undetermined' } },
  });
  api.handlers.listSessions = () => buildList([PAID_SESSION]);
  seriesServer.getLatestSeries().payment = buildPayment();
  await advanceTime(3500);
  expect(device.state.permissions.notifications).toBe('undetermined');

  await press(/Remind me before the time to leave/);

  expect(device.state.scheduledNotifications).toMatchObject([
    { title: EXIT_TITLE },
  ]);
  expect(screen.queryByText(/Remind me/)).toBeNull();
});
