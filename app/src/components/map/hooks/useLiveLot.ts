import {
  createBoxAround,
  toEpochMs,
  type Instant,
  type Lot,
} from '@komadome/core';
import { buildQueryKey, useApiQuery } from '../../../hooks/useApiQuery';
import { useServices } from '../../../providers/ServicesContext';
import { useLastResponse } from './useLastResponse';
import { useLotUpdates } from './useLotUpdates';
import { useStaleSince } from './useStaleSince';

const SUBSCRIPTION_RADIUS_METERS = 10;

interface LiveLot {
  data: Lot | undefined;
  error: unknown;
  staleSince: Instant | null;
  refetch(): unknown;
}

/** Returns the newer of the fetched lot and the map's cached pin, so that a lot opens at once and offline. */
export function useLiveLot(lotId: string): LiveLot {
  const { serverClock } = useServices();
  const request = { params: { id: lotId } };
  const query = useApiQuery('getLot', request);
  const lastSearch = useLastResponse('searchLots');

  const [newest] = [
    {
      lot: query.data,
      fetchedAtMs: serverClock.getTimeMs() - (Date.now() - query.dataUpdatedAt),
    },
    {
      lot: lastSearch?.items.find(({ id }) => id === lotId),
      fetchedAtMs: toEpochMs(lastSearch?.generatedAt ?? 0),
    },
  ]
    .filter(({ lot }) => lot)
    .sort((left, right) => right.fetchedAtMs - left.fetchedAtMs);
  const lot = newest?.lot;

  const area = lot ? createBoxAround(lot, SUBSCRIPTION_RADIUS_METERS) : null;
  useLotUpdates(
    query,
    buildQueryKey('getLot', request, undefined),
    area,
    (previous, updatedLot) => (updatedLot.id === lotId ? updatedLot : previous)
  );

  return {
    data: lot,
    error: query.error,
    staleSince: useStaleSince(query, newest?.fetchedAtMs ?? null),
    refetch: query.refetch,
  };
}
