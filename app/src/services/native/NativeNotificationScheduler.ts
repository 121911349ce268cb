import escapeHtml from 'escape-html';
import { Platform } from 'react-native';
import notifee, {
  AndroidImportance,
  TriggerType,
} from 'react-native-notify-kit';
import { colors } from '../../theme';
import type {
  LocalNotification,
  NotificationScheduler,
} from '../NotificationScheduler';
import { SerialQueue } from './SerialQueue';

const CHANNEL_ID = 'reminders';

/** The library rejects a past timestamp, and triggerAtMs can pass while earlier calls run. */
const MIN_DELAY_MS = 2_000;

/** On Android the library parses title and body as HTML. */
function encodeText(text: string): string {
  return Platform.OS === 'android' ? escapeHtml(text) : text;
}

export class NativeNotificationScheduler implements NotificationScheduler {
  private readonly queue = new SerialQueue();

  replaceScheduled(
    notifications: LocalNotification[],
    channelName: string
  ): Promise<void> {
    return this.queue.runTask(async () => {
      await notifee.cancelTriggerNotifications();
      await notifee.createChannel({
        id: CHANNEL_ID,
        name: channelName,
        importance: AndroidImportance.HIGH,
        sound: 'default',
      });
      for (const { id, title, body, triggerAtMs } of notifications) {
        await notifee.createTriggerNotification(
          {
            id,
            title: encodeText(title),
            body: encodeText(body),
            android: {
              channelId: CHANNEL_ID,
              smallIcon: 'ic_notification',
              color: colors.accentDeep,
            },
            ios: { sound: 'default' },
          },
          {
            type: TriggerType.TIMESTAMP,
            timestamp: Math.max(triggerAtMs, Date.now() + MIN_DELAY_MS),
          }
        );
      }
    });
  }
}
