import { TOKYO_STATION, type Coordinates, type Station } from '@komadome/core';
import { useState } from 'react';
import {
  useDevicePosition,
  type DevicePosition,
} from '../../../hooks/useDevicePosition';

export type SearchPlace = Omit<Station, 'id'>;

interface SearchCenter extends Pick<DevicePosition, 'permission'> {
  /** null while the device is locating itself. */
  center: Coordinates | null;
  hasPosition: boolean;
}

/** Prefers place, then the device's first fix, then Tokyo Station. Later fixes are ignored, so rows do not move under the thumb. */
export function useSearchCenter(place: SearchPlace | null): SearchCenter {
  const [firstPosition, setFirstPosition] = useState<Coordinates | null>(null);
  const { status, position, permission } = useDevicePosition(!firstPosition);
  if (position && !firstPosition) {
    setFirstPosition(position);
  }
  return {
    center:
      place ?? firstPosition ?? (status === 'locating' ? null : TOKYO_STATION),
    hasPosition: firstPosition !== null,
    permission,
  };
}
