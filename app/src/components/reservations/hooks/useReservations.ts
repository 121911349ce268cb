import {
  MAX_RESERVATION_DURATION_MS,
  RESERVATION_SLOT_MS,
  SECOND_MS,
  toEpochMs,
} from '@komadome/core';
import { useEffect } from 'react';
import { useIsScreenActive } from '../../../hooks/useIsScreenActive';
import {
  usePagedApiQuery,
  type PagedQuery,
} from '../../../hooks/usePagedApiQuery';
import { useTickingTime } from '../../../hooks/useServerTime';
import { PERSISTED_QUERY_OPTIONS } from '../../../providers/QueryProvider';

/** No event reports an arrival or a no-show. */
const REFRESH_INTERVAL_MS = 15 * SECOND_MS;

/** Loads as many pages as can hold an upcoming reservation, because the soonest one is on the last of them. */
export function useReservations(): PagedQuery<'listReservations'> & {
  nowMs: number;
} {
  const nowMs = useTickingTime(RESERVATION_SLOT_MS);
  const pagedQuery = usePagedApiQuery(
    'listReservations',
    { query: {} },
    {
      // A driver who arrives without a signal still needs the stall number.
      ...PERSISTED_QUERY_OPTIONS,
      enabled: useIsScreenActive(),
      refetchInterval: REFRESH_INTERVAL_MS,
    }
  );
  const { query, items, loadNextPage } = pagedQuery;
  const oldestStartMs = toEpochMs(items.at(-1)?.startAt ?? 0);

  useEffect(() => {
    if (
      !query.isError &&
      !query.isFetching &&
      oldestStartMs + MAX_RESERVATION_DURATION_MS > nowMs
    ) {
      loadNextPage();
    }
  });

  return { ...pagedQuery, nowMs };
}
