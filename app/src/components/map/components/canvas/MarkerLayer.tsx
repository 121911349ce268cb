import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MapCamera, MapLabel } from '../../../../mapPage/protocol';
import { toScreenPoint } from '../../utils/camera';
import type { Size } from '../../utils/projection';

interface Props<Marker> {
  markers: Marker[];
  /** The height of each marker's frame, and its minimum width. */
  height: number;
  camera: MapCamera;
  size: Size;
  renderMarker(marker: Marker): ReactNode;
}

/** Lists the markers that are in view, each at its screen position. */
export function MarkerLayer<Marker extends MapLabel>({
  markers,
  height,
  camera,
  size,
  renderMarker,
}: Props<Marker>): ReactNode {
  return (
    <View role="list" style={StyleSheet.absoluteFill}>
      {markers.map((marker) => {
        const { x, y } = toScreenPoint(marker, camera, size);
        const width = Math.max(marker.widthPx, height);
        const left = x - width / 2;
        const top = y + marker.offsetYPx - height / 2;
        const isInView =
          left > -width &&
          left < size.width &&
          top > -height &&
          top < size.height;
        return (
          isInView && (
            <View
              key={marker.id}
              role="listitem"
              style={[styles.frame, { left, top, width, height }]}
            >
              {renderMarker(marker)}
            </View>
          )
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
