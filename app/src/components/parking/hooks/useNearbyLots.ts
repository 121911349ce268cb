import {
  calculateDistanceMeters,
  MINUTE_MS,
  NEARBY_RADIUS_METERS,
  type RouteResponse,
} from '@komadome/core';
import { useApiQuery } from '../../../hooks/useApiQuery';
import {
  useDevicePosition,
  type DevicePosition,
} from '../../../hooks/useDevicePosition';
import { useIsScreenActive } from '../../../hooks/useIsScreenActive';

export interface NearbyLots {
  devicePosition: DevicePosition;
  /** Nearest first. undefined without a position, and until the first response. */
  lots: RouteResponse<'listNearbyLots'>['items'] | undefined;
  error: Error | null;
  refetch(): void;
}

/** Rounds to about 10 m, so that the jitter of a stationary device causes no request. */
function roundDegrees(degrees = 0): number {
  return Number(degrees.toFixed(4));
}

export function useNearbyLots(): NearbyLots {
  const devicePosition = useDevicePosition();
  const { position } = devicePosition;
  const { data, error, refetch } = useApiQuery(
    'listNearbyLots',
    {
      query: {
        lat: roundDegrees(position?.lat),
        lng: roundDegrees(position?.lng),
      },
    },
    {
      enabled: useIsScreenActive() && position !== null,
      // The previous list stays while the user walks, but not after a move to another area.
      placeholderData(previous) {
        const nearestLot = previous?.items[0];
        return position &&
          nearestLot &&
          calculateDistanceMeters(position, nearestLot) > NEARBY_RADIUS_METERS
          ? undefined
          : previous;
      },
      refetchInterval: MINUTE_MS,
    }
  );
  return {
    devicePosition,
    lots: position ? data?.items : undefined,
    error,
    refetch,
  };
}
