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

/** No event reports an arrival or a no-show. */
const REFRESH_INTERVAL_MS = 15 * SECOND_MS;

/** Loads as many pages as can hold an upcoming reservation, because the soonest one is on the last of them. */
export function useReservations(): PagedQuery<'listReservations'> & {
  nowMs: number;
} {
  const nowMs = useTickingTime(RESERVATION_SLOT_MS);
  const isActive = useIsScreenActive();
  const pagedQuery = usePagedApiQuery('listReservations', { query: {} });
  const { query, items, loadNextPage } = pagedQuery;
  const { refetch, isError, isFetching } = query;
  const oldestStartMs = toEpochMs(items.at(-1)?.startAt ?? 0);

  useEffect(() => {
    if (
      !isError &&
      !isFetching &&
      oldestStartMs + MAX_RESERVATION_DURATION_MS > nowMs
    ) {
      loadNextPage();
    }
  });

  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    const refreshList = (): unknown => refetch({ cancelRefetch: false });
    refreshList();
    const timer = setInterval(refreshList, REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isActive, refetch]);

  return { ...pagedQuery, nowMs };
}
