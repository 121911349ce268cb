import { Platform } from 'react-native';
import notifee from 'react-native-notify-kit';
import { NativeNotificationScheduler } from './NativeNotificationScheduler';

jest.mock('react-native-notify-kit', () =>
  require('react-native-notify-kit/jest-mock')
);

const library = jest.mocked(notifee);
const scheduler = new NativeNotificationScheduler();
let scheduled = [];

function scheduleReminder(overrides) {
  const reminder = {
    id: 'exit',
    title: 'Exit',
    body: 'Soon',
    triggerAtMs: Date.now() + 60_000,
  };
  return scheduler.replaceScheduled(
    [{ ...reminder, ...overrides }],
    'Reminders'
  );
}

library.cancelTriggerNotifications.mockImplementation(async () => {
  scheduled = [];
});
library.createTriggerNotification.mockImplementation(
  async (notification, trigger) => {
    scheduled.push({ ...notification, ...trigger });
    return notification.id;
  }
);

test('only the last of concurrent replacements stays scheduled', async () => {
  await Promise.all([
    scheduleReminder({ id: 'first' }),
    scheduleReminder({ id: 'second' }),
  ]);
  expect(scheduled).toMatchObject([
    { id: 'second', timestamp: Date.now() + 60_000 },
  ]);
});

test('a failed replacement rejects and does not block the next', async () => {
  library.createChannel.mockRejectedValueOnce(new Error('Channel failed'));
  await expect(scheduleReminder({ id: 'first' })).rejects.toThrow(
    'Channel failed'
  );
  await scheduleReminder({ id: 'retry' });
  expect(scheduled).toMatchObject([{ id: 'retry' }]);
});

test('a trigger time that has just passed moves into the future', async () => {
  await scheduleReminder({ triggerAtMs: Date.now() });
  expect(scheduled[0].timestamp).toBeGreaterThan(Date.now());
});

test.each([
  ['android', 'P&amp;R &lt;East&gt;'],
  ['ios', 'P&R <East>'],
])('a lot name stays text on %s', async (platform, expected) => {
  jest.replaceProperty(Platform, 'OS', platform);
  await scheduleReminder({ title: 'P&R <East>', body: 'P&R <East>' });
  expect(scheduled).toMatchObject([{ title: expected, body: expected }]);
});
