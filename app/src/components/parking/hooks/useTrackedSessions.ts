import { SECOND_MS, type Page, type TrackedSession } from '@komadome/core';
import type { UseQueryResult } from '@tanstack/react-query';
import { useApiQuery } from '../../../hooks/useApiQuery';
import { useIsScreenActive } from '../../../hooks/useIsScreenActive';
import { PERSISTED_QUERY_OPTIONS } from '../../../providers/QueryProvider';

/** No event tells a user that the car left or that the machine took cash, so sessions are polled. */
export const SESSION_POLL_INTERVAL_MS = 15 * SECOND_MS;

export function useTrackedSessions(
  isEnabled = true
): UseQueryResult<Page<TrackedSession>> {
  return useApiQuery(
    'listSessions',
    {},
    {
      ...PERSISTED_QUERY_OPTIONS,
      enabled: useIsScreenActive() && isEnabled,
      refetchInterval: SESSION_POLL_INTERVAL_MS,
    }
  );
}
