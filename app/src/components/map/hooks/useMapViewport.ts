import { calculateDistanceMeters, TOKYO_STATION } from '@komadome/core';
import { useEffect, useEffectEvent, useState } from 'react';
import { Dimensions } from 'react-native';
import type { DevicePosition } from '../../../hooks/useDevicePosition';
import { useIsScreenActive } from '../../../hooks/useIsScreenActive';
import type { MapCamera, MapViewport } from '../../../mapPage/protocol';
import { createCamera, DEFAULT_ZOOM, getVisibleBox } from '../utils/camera';

/** The page reports the camera with rounding; a larger change is the user's. */
const MOVEMENT_THRESHOLD_METERS = 10;

export interface ViewportControl extends MapViewport {
  reportViewport(viewport: MapViewport): void;
  setCamera(camera: MapCamera): void;
  /** Centres the map on the device as soon as there is a position, unless the map is moved first. */
  centerOnDevice(): void;
}

export function useMapViewport({
  position,
  permission,
}: DevicePosition): ViewportControl {
  const [camera, setCamera] = useState(() => createCamera(TOKYO_STATION));
  const [bbox, setBbox] = useState(() =>
    getVisibleBox(camera, Dimensions.get('window'))
  );
  const [isAwaitingPosition, setIsAwaitingPosition] = useState(true);
  const [hasPrompted, setHasPrompted] = useState(false);

  if (isAwaitingPosition && position) {
    setIsAwaitingPosition(false);
    setCamera(createCamera(position, Math.max(camera.zoom, DEFAULT_ZOOM)));
  }

  const needsPrompt =
    useIsScreenActive() && !hasPrompted && permission.state === 'undetermined';
  const requestAccess = useEffectEvent(permission.requestAccess);
  useEffect(() => {
    if (needsPrompt) {
      setHasPrompted(true);
      void requestAccess();
    }
  }, [needsPrompt]);

  function updateCamera(nextCamera: MapCamera): void {
    setCamera(nextCamera);
    if (
      calculateDistanceMeters(camera.center, nextCamera.center) >
      MOVEMENT_THRESHOLD_METERS
    ) {
      setIsAwaitingPosition(false);
    }
  }

  return {
    camera,
    bbox,
    reportViewport(viewport) {
      // A canvas that only restates this render's camera must not undo a newer one.
      if (viewport.camera !== camera) {
        updateCamera(viewport.camera);
      }
      setBbox(viewport.bbox);
    },
    setCamera: updateCamera,
    centerOnDevice: () => setIsAwaitingPosition(true),
  };
}
