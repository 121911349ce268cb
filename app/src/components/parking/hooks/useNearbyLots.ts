import {
  isPositionInaccurate,
  MINUTE_MS,
  type RouteResponse,
} from '@komadome/core';
import { keepPreviousData } from '@tanstack/react-query';
import { useApiQuery } from '../../../hooks/useApiQuery';
import {
  useDevicePosition,
  type DevicePosition,
} from '../../../hooks/useDevicePosition';
import { useIsScreenActive } from '../../../hooks/useIsScreenActive';

export interface NearbyLots {
  devicePosition: DevicePosition;
  isInaccurate: boolean;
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
      placeholderData: keepPreviousData,
      refetchInterval: MINUTE_MS,
    }
  );
  return {
    devicePosition,
    isInaccurate: position !== null && isPositionInaccurate(position),
    lots: position ? data?.items : undefined,
    error,
    refetch,
  };
}
