export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  /** Epoch milliseconds on the device's clock, in the future. */
  triggerAtMs: number;
}

export interface NotificationScheduler {
  /** Makes notifications the only scheduled ones. channelName is their category in Android's settings. */
  replaceScheduled(
    notifications: LocalNotification[],
    channelName: string
  ): Promise<void>;
}
