import { SECOND_MS } from '@komadome/core';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../../hooks/useApiQuery';
import { useFormatter } from '../../../hooks/useFormatter';
import { useAuth } from '../../../providers/AuthProvider';
import { PERSISTED_QUERY_OPTIONS } from '../../../providers/QueryProvider';
import { planReminders, type Reminder } from '../utils/planReminders';
import { useReminderPreferences } from './useReminderPreferences';

/** No event tells a user that their car has left, so tracked sessions are polled in the foreground. */
const SESSION_POLL_INTERVAL_MS = 30 * SECOND_MS;

/** Plans from the last known server state, which is kept across launches. Returns null while that state is unknown. */
export function usePlannedReminders(nowMs: number): Reminder[] | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { user } = useAuth();
  const { preferences } = useReminderPreferences();
  const isMember = user?.tier === 'full';
  const sessionQuery = useApiQuery(
    'listSessions',
    {},
    {
      ...PERSISTED_QUERY_OPTIONS,
      enabled: user !== null,
      refetchInterval: ({ state }) =>
        state.data?.items.length ? SESSION_POLL_INTERVAL_MS : false,
    }
  );
  const reservationQuery = useApiQuery(
    'listReservations',
    { query: { limit: 200 } },
    { ...PERSISTED_QUERY_OPTIONS, enabled: isMember }
  );
  const sessions = user ? sessionQuery.data?.items : [];
  const reservations = isMember ? reservationQuery.data?.items : [];
  return sessions && reservations && preferences
    ? planReminders(
        { sessions, reservations, preferences, nowMs },
        t,
        formatter
      )
    : null;
}
