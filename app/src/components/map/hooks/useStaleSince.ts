import { toEpochMs, type Instant } from '@komadome/core';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useHasPassed } from '../../../hooks/useServerTime';
import {
  hasLastFetchFailed,
  type QueryOutcome,
} from '../utils/hasLastFetchFailed';
import { SUBSCRIBED_REFETCH_INTERVAL_MS } from './useLotUpdates';

const MAX_CURRENT_AGE_MS = 5 * SUBSCRIBED_REFETCH_INTERVAL_MS;

/** Returns fetchedAt when the data can no longer be presented as live: offline, after a failed fetch, or by age. */
export function useStaleSince(
  query: QueryOutcome,
  fetchedAt: Instant | null
): Instant | null {
  const isOnline = useIsOnline();
  const isExpired = useHasPassed(
    fetchedAt === null ? null : toEpochMs(fetchedAt) + MAX_CURRENT_AGE_MS
  );
  return !isOnline || isExpired || hasLastFetchFailed(query) ? fetchedAt : null;
}
