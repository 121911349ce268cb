import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { STATION_METRICS } from '../../../../mapPage/markerMetrics';
import type {
  MapCamera,
  MapScene,
  MapViewport,
} from '../../../../mapPage/protocol';
import { colors, MIN_TOUCH_SIZE } from '../../../../theme';
import { useMapGestures } from '../../hooks/useMapGestures';
import { getVisibleBox } from '../../utils/camera';
import type { Size } from '../../utils/projection';
import { MapBackdrop } from './MapBackdrop';
import { MarkerLayer } from './MarkerLayer';
import { Pin, RingLabel, StationLabel } from './markers';

export interface MapCanvasProps {
  camera: MapCamera;
  scene: MapScene;
  onViewportChange(viewport: MapViewport): void;
  onPinPress(pinId: string): void;
}

/** The map without tiles. It needs no provider, so a web page can render it too. */
export function PinView({
  camera,
  scene,
  onViewportChange,
  onPinPress,
}: MapCanvasProps): ReactNode {
  const [size, setSize] = useState<Size>(useWindowDimensions());
  const reportCamera = (nextCamera: MapCamera): void =>
    onViewportChange({
      camera: nextCamera,
      bbox: getVisibleBox(nextCamera, size),
    });
  const reportCurrentCamera = useEffectEvent(() => reportCamera(camera));
  useEffect(() => {
    reportCurrentCamera();
  }, [camera, size.width, size.height]);

  const { gestureCamera, handlers } = useMapGestures(
    camera,
    size,
    reportCamera
  );
  const view = { camera: gestureCamera ?? camera, size };

  return (
    <View
      testID="map-canvas"
      style={[StyleSheet.absoluteFill, styles.canvas]}
      onLayout={({ nativeEvent: { layout } }) => {
        // A hidden tab has no size.
        if (layout.height > 0) {
          setSize(layout);
        }
      }}
      {...handlers}
    >
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.inert]}>
        <MapBackdrop {...view} scene={scene} />
        <MarkerLayer
          {...view}
          markers={scene.rings.labels}
          height={STATION_METRICS.height}
          renderMarker={({ text }) => <RingLabel text={text} />}
        />
        <MarkerLayer
          {...view}
          markers={scene.stations}
          height={STATION_METRICS.height}
          renderMarker={({ text }) => <StationLabel text={text} />}
        />
      </View>
      <View style={[StyleSheet.absoluteFill, gestureCamera && styles.inert]}>
        <MarkerLayer
          {...view}
          markers={scene.pins}
          height={MIN_TOUCH_SIZE}
          renderMarker={(pin) => <Pin pin={pin} onPress={onPinPress} />}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: {
    overflow: 'hidden',
    backgroundColor: colors.mapBackground,
  },
  inert: { pointerEvents: 'none' },
});
