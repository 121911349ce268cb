import type { Position } from '@komadome/core';
import { useEffect, useState } from 'react';
import { useServices } from '../providers/ServicesContext';
import { useIsScreenActive } from './useIsScreenActive';
import { usePermission, type Permission } from './usePermission';

export interface DevicePosition {
  /** unavailable means that the permission is granted but there is no fix, as when location services are off. */
  status: 'locating' | 'notPermitted' | 'unavailable' | 'available';
  position: Position | null;
  permission: Permission;
}

/** Watches the position while the screen is active. It never prompts: call permission.requestAccess for that. */
export function useDevicePosition(isEnabled = true): DevicePosition {
  const { geolocationClient } = useServices();
  const permission = usePermission('location');
  const isWatching = useIsScreenActive() && isEnabled && permission.isGranted;
  const [position, setPosition] = useState<Position | null>();

  useEffect(
    () =>
      isWatching ? geolocationClient.watchPosition(setPosition) : undefined,
    [geolocationClient, isWatching]
  );

  if (permission.state && !permission.isGranted) {
    return { status: 'notPermitted', position: null, permission };
  }
  if (position === undefined) {
    return { status: 'locating', position: null, permission };
  }
  return {
    status: position ? 'available' : 'unavailable',
    position,
    permission,
  };
}
