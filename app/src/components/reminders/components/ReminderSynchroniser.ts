import { SECOND_MS } from '@komadome/core';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePermission } from '../../../hooks/usePermission';
import { useServerTime } from '../../../hooks/useServerTime';
import { useAuth } from '../../../providers/AuthProvider';
import { useServices } from '../../../providers/ServicesContext';
import { usePlannedReminders } from '../hooks/usePlannedReminders';
import { useReminderPreferences } from '../hooks/useReminderPreferences';

/** Keeps the device's scheduled notifications equal to the planned reminders. It never requests the permission. */
export function ReminderSynchroniser(): null {
  const { t } = useTranslation();
  const { apiClient, notificationScheduler } = useServices();
  const { user } = useAuth();
  const permission = usePermission('notifications');
  const { hasChangedSinceLaunch } = useReminderPreferences();
  const nowMs = useServerTime(() => Infinity);
  const clockOffsetMs = Date.now() - nowMs;
  const plannedReminders = usePlannedReminders(nowMs);
  const [hasServerResponded, setHasServerResponded] = useState(false);
  useEffect(
    () => apiClient.responses.subscribe(() => setHasServerResponded(true)),
    [apiClient]
  );

  // The cached lists can be older than the device's schedule, so an offline launch keeps that schedule until the user changes it.
  const canReplace =
    permission.state && (hasServerResponded || hasChangedSinceLaunch || !user);
  const reminders = permission.isGranted ? plannedReminders : [];

  const replaceNotifications = useEffectEvent(() => {
    if (canReplace && reminders) {
      void notificationScheduler.replaceScheduled(
        reminders.map(({ id, title, body, dueAtMs }) => ({
          id,
          title,
          body,
          triggerAtMs: dueAtMs + clockOffsetMs,
        })),
        t('reminders.channel')
      );
    }
  });
  const scheduleKey = JSON.stringify([
    reminders,
    Math.round(clockOffsetMs / SECOND_MS),
  ]);
  useEffect(() => replaceNotifications(), [canReplace, scheduleKey]);
  return null;
}
