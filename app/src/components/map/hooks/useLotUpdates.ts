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

/** A dead socket can report connected, so a subscribed screen still refetches at this interval. */
export const SUBSCRIBED_REFETCH_INTERVAL_MS = MINUTE_MS;

/** Keeps query current while the screen is active: by lot:update within area, or by polling without a socket or an area. */
export function useLotUpdates(
  query: Pick<UseQueryResult, 'refetch'>,
  area: BoundingBox | null,
  onLotUpdate: (lot: Lot) => void
): void {
  const { liveUpdates } = useServices();
  const isActive = useIsScreenActive();
  const isSubscribed = useIsSocketConnected() && area !== null;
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
    if (!isActive) {
      return undefined;
    }
    void refetchQuery();
    const timer = setInterval(
      () => refetchQuery(),
      isSubscribed ? SUBSCRIBED_REFETCH_INTERVAL_MS : POLL_INTERVAL_MS
    );
    return () => clearInterval(timer);
  }, [isActive, isSubscribed]);

  useLiveEvent('lot:update', onLotUpdate);
}
