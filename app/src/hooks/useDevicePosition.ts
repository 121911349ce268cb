import { isPositionInaccurate, MINUTE_MS, type Position } from '@komadome/core';
import { useEffect, useRef, useState } from 'react';
import { useServices } from '../providers/ServicesContext';
import { useIsScreenActive } from './useIsScreenActive';
import { usePermission, type Permission } from './usePermission';

/** After a longer pause of the watch, the user may have driven to another lot. */
const MAX_PAUSE_MS = MINUTE_MS;

export interface DevicePosition {
  /** unavailable means that the permission is granted but there is no fix, as when location services are off. */
  status: 'locating' | 'notPermitted' | 'unavailable' | 'available';
  position: Position | null;
  isInaccurate: boolean;
  permission: Permission;
}

/** Watches the position while the screen is active. It never prompts: call permission.requestAccess for that. */
export function useDevicePosition(isEnabled = true): DevicePosition {
  const { geolocationClient, serverClock } = useServices();
  const permission = usePermission('location');
  const isWatching = useIsScreenActive() && isEnabled && permission.isGranted;
  const [position, setPosition] = useState<Position | null>();
  const pausedAtMs = useRef(Infinity);

  useEffect(() => {
    if (!isWatching) {
      return undefined;
    }
    if (serverClock.getTimeMs() - pausedAtMs.current > MAX_PAUSE_MS) {
      setPosition(undefined);
    }
    const stopWatching = geolocationClient.watchPosition(setPosition);
    return () => {
      stopWatching();
      pausedAtMs.current = serverClock.getTimeMs();
    };
  }, [geolocationClient, serverClock, isWatching]);

  const noPosition = { position: null, isInaccurate: false, permission };
  if (permission.state && !permission.isGranted) {
    return { ...noPosition, status: 'notPermitted' };
  }
  if (!position) {
    return {
      ...noPosition,
      status: position === null ? 'unavailable' : 'locating',
    };
  }
  return {
    status: 'available',
    position,
    isInaccurate: isPositionInaccurate(position),
    permission,
  };
}
