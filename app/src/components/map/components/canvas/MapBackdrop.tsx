import type { ReactNode } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { POSITION_DOT_SIZE } from '../../../../mapPage/markerMetrics';
import type { MapCamera, MapScene } from '../../../../mapPage/protocol';
import { colors } from '../../../../theme';
import { toScreenPoint } from '../../utils/camera';
import {
  getPixelsPerMeter,
  projectCoordinates,
  type Size,
} from '../../utils/projection';

const MIN_GRID_SPACING_PX = 32;
const MIN_ACCURACY_RADIUS_PX = 22;
const DOT_BORDER_PX = 3;
const DOT_RADIUS_PX = (POSITION_DOT_SIZE - DOT_BORDER_PX) / 2;

/** The grid is fixed to the ground, so it shows pan and zoom where there is no pin. */
function buildGridPath({ center, zoom }: MapCamera, size: Size): string {
  const spacingPx = MIN_GRID_SPACING_PX * 2 ** (zoom % 1);
  const listOffsets = (centerPx: number, lengthPx: number): number[] =>
    Array.from(
      { length: Math.ceil(lengthPx / spacingPx) + 1 },
      (_, index) => index * spacingPx - ((centerPx - lengthPx / 2) % spacingPx)
    );
  const { x, y } = projectCoordinates(center, zoom);
  return [
    ...listOffsets(x, size.width).map((left) => `M${left} 0V${size.height}`),
    ...listOffsets(y, size.height).map((top) => `M0 ${top}H${size.width}`),
  ].join('');
}

interface Props {
  camera: MapCamera;
  size: Size;
  scene: MapScene;
}

/** The grid, the distance rings, the user's position and the destination. */
export function MapBackdrop({
  camera,
  size,
  scene: { rings, userPosition, destination },
}: Props): ReactNode {
  const ringCenter = toScreenPoint(rings.center, camera, size);
  const userPoint = userPosition && toScreenPoint(userPosition, camera, size);
  const destinationPoint =
    destination && toScreenPoint(destination, camera, size);
  return (
    <Svg width={size.width} height={size.height}>
      <Path d={buildGridPath(camera, size)} stroke={colors.mapGrid} />
      {rings.radiiMeters.map((radiusMeters) => (
        <Circle
          key={radiusMeters}
          cx={ringCenter.x}
          cy={ringCenter.y}
          r={radiusMeters * getPixelsPerMeter(rings.center, camera.zoom)}
          fill={colors.accent}
          fillOpacity={0.025}
          stroke={colors.accent}
          strokeOpacity={0.3}
        />
      ))}
      {userPoint && (
        <>
          <Circle
            cx={userPoint.x}
            cy={userPoint.y}
            r={Math.max(
              MIN_ACCURACY_RADIUS_PX,
              userPosition.accuracyMeters *
                getPixelsPerMeter(userPosition, camera.zoom)
            )}
            fill={colors.accent}
            fillOpacity={0.2}
          />
          <Circle
            cx={userPoint.x}
            cy={userPoint.y}
            r={DOT_RADIUS_PX}
            fill={colors.accent}
            stroke={colors.text}
            strokeWidth={DOT_BORDER_PX}
          />
        </>
      )}
      {destinationPoint && (
        <Rect
          x={destinationPoint.x - DOT_RADIUS_PX}
          y={destinationPoint.y - DOT_RADIUS_PX}
          width={2 * DOT_RADIUS_PX}
          height={2 * DOT_RADIUS_PX}
          rx={DOT_BORDER_PX}
          fill={colors.onAccent}
          stroke={colors.text}
          strokeWidth={DOT_BORDER_PX + 1}
        />
      )}
    </Svg>
  );
}
