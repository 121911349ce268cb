import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useServices } from '../../../providers/ServicesContext';
import { readCachedJson } from '../../../services/OfflineCache';
import type { ReminderPreferences } from '../utils/planReminders';

const CACHE_KEY = 'reminderPreferences';
const DEFAULT_PREFERENCES: ReminderPreferences = {
  exitDeadline: true,
  feeIncrease: false,
  freeCancellation: true,
};

interface PreferenceState {
  preferences: ReminderPreferences;
  hasChangedSinceLaunch: boolean;
}

/** The state is absent until it is read from storage. */
interface PreferenceSetting extends Partial<PreferenceState> {
  setPreferences(preferences: ReminderPreferences): void;
}

/** The switches belong to the device, so they outlast a sign-out. */
export function useReminderPreferences(): PreferenceSetting {
  const { offlineCache } = useServices();
  const queryClient = useQueryClient();
  const { data } = useQuery<PreferenceState>({
    queryKey: [CACHE_KEY],
    queryFn: async () => ({
      preferences: {
        ...DEFAULT_PREFERENCES,
        ...(await readCachedJson<ReminderPreferences>(offlineCache, CACHE_KEY)),
      },
      hasChangedSinceLaunch: false,
    }),
    staleTime: Infinity,
  });
  return {
    ...data,
    setPreferences(preferences) {
      queryClient.setQueryData<PreferenceState>([CACHE_KEY], {
        preferences,
        hasChangedSinceLaunch: true,
      });
      void offlineCache.setItem(CACHE_KEY, JSON.stringify(preferences));
    },
  };
}
