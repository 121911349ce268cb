import {
  matchesLotFilter,
  type BoundingBox,
  type Instant,
  type Lot,
  type LotCluster,
  type LotFilter,
  type Station,
} from '@komadome/core';
import { useMemo } from 'react';
import { buildQueryKey, useApiQuery } from '../../../hooks/useApiQuery';
import { useIsScreenActive } from '../../../hooks/useIsScreenActive';
import { padBox } from '../utils/camera';
import { hasLastFetchFailed } from '../utils/hasLastFetchFailed';
import { useLastResponse } from './useLastResponse';
import { useLotUpdates } from './useLotUpdates';
import { useStaleSince } from './useStaleSince';

/** Pins just beyond the edges are ready when a pan reveals them. */
const AREA_PADDING_RATIO = 0.2;
const MIN_STATION_ZOOM = 12;
const NO_ITEMS: never[] = [];

export interface AreaLots {
  lots: Lot[];
  clusters: LotCluster[];
  stations: Station[];
  /** Unless it is 'current', lots and clusters are from the last successful search, which may be of another area. */
  status: 'current' | 'loading' | 'failed';
  staleSince: Instant | null;
  refetch(): unknown;
}

export function useAreaLots(
  visibleBox: BoundingBox,
  zoom: number,
  filter: LotFilter
): AreaLots {
  const isActive = useIsScreenActive();
  const area = padBox(visibleBox, AREA_PADDING_RATIO);
  const bbox = area.join();

  const request = { query: { ...filter, bbox, type: filter.type?.join() } };
  const query = useApiQuery('searchLots', request, {
    enabled: isActive,
    gcTime: 0,
  });
  const search = useLastResponse('searchLots', query.data);
  const clusters = search?.clusters ?? NO_ITEMS;

  // A clustered area can be the whole country, whose events would outweigh a poll.
  useLotUpdates(
    query,
    buildQueryKey('searchLots', request, undefined),
    clusters.length > 0 ? null : area,
    (previous, lot) =>
      previous && {
        ...previous,
        items: [...previous.items.filter(({ id }) => id !== lot.id), lot],
      }
  );

  const hasStations = zoom >= MIN_STATION_ZOOM;
  const stationsQuery = useApiQuery(
    'listStations',
    { query: { bbox } },
    { enabled: isActive && hasStations, gcTime: 0 }
  );
  const stationList = useLastResponse('listStations', stationsQuery.data);

  const lots = useMemo(
    () => search?.items.filter((lot) => matchesLotFilter(lot, filter)) ?? [],
    [search?.items, filter]
  );
  const settledStatus = query.data ? 'current' : 'loading';
  return {
    lots,
    clusters,
    stations: hasStations && stationList ? stationList.items : NO_ITEMS,
    status: hasLastFetchFailed(query) ? 'failed' : settledStatus,
    staleSince: useStaleSince(query, search?.generatedAt ?? null),
    refetch: query.refetch,
  };
}
