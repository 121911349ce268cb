import { MINUTE_MS, type BoundingBox, type Lot } from '@komadome/core';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { POLL_INTERVAL_MS } from '../../../hooks/useApiQuery';
import { useIsScreenActive } from '../../../hooks/useIsScreenActive';
import {
  useIsSocketConnected,
  useLiveEvent,
} from '../../../hooks/useLiveEvent';
import { useServices } from '../../../providers/ServicesContext';
import {
  hasLastFetchFailed,
  type QueryOutcome,
} from '../utils/hasLastFetchFailed';

/** A dead socket can report connected, so a subscribed screen still refetches at this interval. */
export const SUBSCRIBED_REFETCH_INTERVAL_MS = MINUTE_MS;

/** Keeps query current while the screen is active: by lot:update within area, or by polling without a socket, without an area or after a failed fetch. */
export function useLotUpdates(
  query: QueryOutcome & Pick<UseQueryResult, 'refetch'>,
  area: BoundingBox | null,
  onLotUpdate: (lot: Lot) => void
): void {
  const { liveUpdates } = useServices();
  const isActive = useIsScreenActive();
  const isSubscribed = useIsSocketConnected() && area !== null;
  const intervalMs =
    isSubscribed && !hasLastFetchFailed(query)
      ? SUBSCRIBED_REFETCH_INTERVAL_MS
      : POLL_INTERVAL_MS;
  const refetchQuery = useEffectEvent(() =>
    query.refetch({ cancelRefetch: false })
  );

  useEffect(() => {
    if (!isActive || !area) {
      return undefined;
    }
    liveUpdates.setLotArea(area);
    return () => liveUpdates.setLotArea(null);
  }, [liveUpdates, isActive, area]);

  useEffect(() => {
    if (isActive) {
      void refetchQuery();
    }
  }, [isActive, isSubscribed]);

  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    const timer = setInterval(() => refetchQuery(), intervalMs);
    return () => clearInterval(timer);
  }, [isActive, intervalMs]);

  useLiveEvent('lot:update', onLotUpdate);
}
