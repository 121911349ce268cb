import {
  calculateDistanceMeters,
  createBoxAround,
  type Coordinates,
  type Lot,
} from '@komadome/core';
import type { ApiClient } from '../../../services/ApiClient';

const MAX_RADIUS_METERS = 5000;
const MIN_RADIUS_METERS = 200;
const MAX_LOT_COUNT = 30;

export type NearbyLot = Lot & { distanceMeters: number };

/** Returns the nearest reservable lots in order. A clustered response hides lots, so the search repeats in a smaller area. */
export async function searchReservableLots(
  apiClient: ApiClient,
  center: Coordinates,
  signal: AbortSignal,
  radiusMeters = MAX_RADIUS_METERS
): Promise<NearbyLot[]> {
  const bbox = createBoxAround(center, radiusMeters).join(',');
  const { items, clusters } = await apiClient.request(
    'searchLots',
    { query: { bbox, reservable: true } },
    signal
  );
  if (clusters.length > 0 && radiusMeters > MIN_RADIUS_METERS) {
    return searchReservableLots(apiClient, center, signal, radiusMeters / 2);
  }
  return items
    .map((lot) => ({
      ...lot,
      distanceMeters: calculateDistanceMeters(center, lot),
    }))
    .sort((left, right) => left.distanceMeters - right.distanceMeters)
    .slice(0, MAX_LOT_COUNT);
}
