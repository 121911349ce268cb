import { useEffect, useState, type ReactNode } from 'react';
import { PinView } from '../../../app/src/components/map/components/canvas/PinView';
import { moveCamera } from '../../../app/src/components/map/utils/camera';
import type { MapCamera, MapScene } from '../../../app/src/mapPage/protocol';
import {
  sendToApp,
  subscribeToApp,
} from '../../../app/src/mapPage/script/appBridge';

const WHEEL_DELTA_PER_ZOOM_LEVEL = 300;

/** Speaks the map protocol in the Yandex page's place, and draws with the app's tile-free pin view. */
export function FakeMapPage(): ReactNode {
  const [camera, setCamera] = useState<MapCamera | null>(null);
  const [cameraVersion, setCameraVersion] = useState(0);
  const [scene, setScene] = useState<MapScene | null>(null);

  useEffect(() => {
    sendToApp({ type: 'ready' });
    return subscribeToApp((message) => {
      if (message.type === 'setScene') {
        setScene(message.scene);
      } else {
        setCamera(message.camera);
        setCameraVersion(message.cameraVersion);
      }
    });
  }, []);

  useEffect(() => {
    const zoomAtPointer = (event: WheelEvent): void => {
      event.preventDefault();
      const size = { width: window.innerWidth, height: window.innerHeight };
      const scale = 2 ** (-event.deltaY / WHEEL_DELTA_PER_ZOOM_LEVEL);
      setCamera(
        (previous) =>
          previous && moveCamera(previous, size, event, event, scale)
      );
    };
    window.addEventListener('wheel', zoomAtPointer, { passive: false });
    return () => window.removeEventListener('wheel', zoomAtPointer);
  }, []);

  return (
    camera &&
    scene && (
      <PinView
        camera={camera}
        scene={scene}
        onViewportChange={(viewport) => {
          if (viewport.camera !== camera) {
            setCamera(viewport.camera);
          }
          sendToApp({ type: 'viewportChanged', viewport, cameraVersion });
        }}
        onPinPress={(pinId) => sendToApp({ type: 'pinPressed', pinId })}
      />
    )
  );
}
