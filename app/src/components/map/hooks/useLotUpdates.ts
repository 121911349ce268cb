import { MINUTE_MS, type BoundingBox, type Lot } from '@komadome/core';
import {
  useQueryClient,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { POLL_INTERVAL_MS } from '../../../hooks/useApiQuery';
import { useIsScreenActive } from '../../../hooks/useIsScreenActive';
import {
  useIsSocketConnected,
  useLiveEvent,
} from '../../../hooks/useLiveEvent';
import { useServices } from '../../../providers/ServicesContext';
import { hasLastFetchFailed } from '../utils/hasLastFetchFailed';

/** A dead socket can report connected, so a subscribed screen still refetches at this interval. */
export const SUBSCRIBED_REFETCH_INTERVAL_MS = MINUTE_MS;

/** A socket has one area. A screen that opens sets it before the screen below loses the focus. */
let latestArea: BoundingBox | null = null;

/** Keeps query current while the screen is active: by lot:update within area, or by polling without a socket, without an area or after a failed fetch. */
export function useLotUpdates<Data>(
  query: UseQueryResult<Data>,
  queryKey: QueryKey,
  area: BoundingBox | null,
  applyLotUpdate: (data: Data | undefined, lot: Lot) => Data | undefined
): void {
  const queryClient = useQueryClient();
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

  // An event between unsubscribing and subscribing is lost, so an equal area keeps its subscription.
  const areaKey = area?.join();
  const getArea = useEffectEvent(() => area);
  useEffect(() => {
    const ownArea = getArea();
    if (!isActive || !ownArea) {
      return undefined;
    }
    latestArea = ownArea;
    liveUpdates.setLotArea(ownArea);
    return () => {
      if (latestArea === ownArea) {
        liveUpdates.setLotArea(null);
      }
    };
  }, [liveUpdates, isActive, areaKey]);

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

  /** The response in flight may predate an event or the subscription. */
  function repeatRequestInFlight(): void {
    if (queryClient.isFetching({ queryKey, exact: true }) > 0) {
      void query
        .refetch({ cancelRefetch: false })
        .then(() => query.refetch({ cancelRefetch: false }));
    }
  }

  useLiveEvent('connect', repeatRequestInFlight);
  useLiveEvent('lot:update', (lot) => {
    if (isActive) {
      queryClient.setQueryData<Data>(queryKey, (data) =>
        applyLotUpdate(data, lot)
      );
      repeatRequestInFlight();
    }
  });
}
