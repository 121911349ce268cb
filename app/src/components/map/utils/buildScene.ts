import {
  RADIANS_PER_DEGREE,
  type Coordinates,
  type LotCluster,
  type Station,
} from '@komadome/core';
import {
  POSITION_DOT_SIZE,
  STATION_METRICS,
} from '../../../mapPage/markerMetrics';
import type { MapLabel, MapScene } from '../../../mapPage/protocol';
import { describePin, type TextContext } from './describeListing';
import { estimateTextWidth } from './estimateTextWidth';
import type { LotListing } from './lotListings';
import {
  createLotGroup,
  getRectangle,
  layOutLabels,
  layOutPins,
  type PinGroup,
} from './markerLayout';
import {
  getPixelsPerMeter,
  projectCoordinates,
  unprojectPoint,
} from './projection';

const RING_RADII_METERS = [
  20, 50, 100, 300, 500, 800, 1500, 3000, 5000, 10_000, 20_000, 50_000, 100_000,
  200_000, 500_000,
];
const RING_RADIUS_RANGE_PX = { min: 60, max: 640 };
/** Degrees clockwise from north, in order of preference. The search box covers the top of the map. */
const RING_LABEL_BEARINGS = [180, 200, 160, 220, 140, 0, 330, 30, 270, 90];
const STATION_OFFSETS_PX = [0, 22, -22];

interface SceneInput extends Pick<MapScene, 'userPosition' | 'destination'> {
  listings: LotListing[];
  clusters: LotCluster[];
  stations: Station[];
  /** The centre of the distance rings. */
  origin: Coordinates;
  zoom: number;
}

export interface SceneLayout {
  scene: MapScene;
  groupsByPinId: Map<string, PinGroup>;
}

function listStationCandidates(
  { id, lat, lng }: Station,
  name: string
): MapLabel[] {
  // The label's icon replaces the suffix.
  const text = name.replace(/(駅| Station)$/, '');
  const { fontSize, iconSize, padding } = STATION_METRICS;
  const widthPx = estimateTextWidth(text, fontSize) + iconSize + 3 * padding;
  return STATION_OFFSETS_PX.map((offsetYPx) => ({
    id,
    lat,
    lng,
    text,
    widthPx,
    offsetYPx,
  }));
}

function listRingLabelCandidates(
  { origin, zoom }: SceneInput,
  radiusPx: number,
  text: string
): MapLabel[] {
  const { x, y } = projectCoordinates(origin, zoom);
  return RING_LABEL_BEARINGS.map((bearing) => ({
    ...unprojectPoint(
      {
        x: x + radiusPx * Math.sin(bearing * RADIANS_PER_DEGREE),
        y: y - radiusPx * Math.cos(bearing * RADIANS_PER_DEGREE),
      },
      zoom
    ),
    id: text,
    text,
    widthPx:
      estimateTextWidth(text, STATION_METRICS.fontSize) +
      2 * STATION_METRICS.padding,
    offsetYPx: 0,
  }));
}

/** Pins take precedence over station labels, and those over ring labels. */
export function buildScene(
  input: SceneInput,
  context: TextContext
): SceneLayout {
  const { userPosition, destination, origin, zoom } = input;
  const { formatter } = context;
  const obstacles = [userPosition, destination]
    .filter((coordinates) => coordinates !== null)
    .map((coordinates) =>
      getRectangle(
        { ...coordinates, widthPx: POSITION_DOT_SIZE, offsetYPx: 0 },
        POSITION_DOT_SIZE,
        zoom
      )
    );
  const positionedPins = layOutPins(
    [
      ...input.listings.map(createLotGroup),
      ...input.clusters.map((cluster) => ({ ...cluster, listings: [] })),
    ],
    zoom,
    obstacles,
    (group) => describePin(group, context)
  );
  obstacles.push(...positionedPins.map(({ rectangle }) => rectangle));

  const stations = layOutLabels(
    input.stations.map((station) =>
      listStationCandidates(
        station,
        formatter.localize(station.name, station.nameEn)
      )
    ),
    zoom,
    obstacles
  );

  const pixelsPerMeter = getPixelsPerMeter(origin, zoom);
  const radiiMeters = RING_RADII_METERS.filter(
    (meters) =>
      meters * pixelsPerMeter >= RING_RADIUS_RANGE_PX.min &&
      meters * pixelsPerMeter <= RING_RADIUS_RANGE_PX.max
  );
  const labels = layOutLabels(
    radiiMeters.map((meters) =>
      listRingLabelCandidates(
        input,
        meters * pixelsPerMeter,
        formatter.formatDistance(meters).replace('.0', '')
      )
    ),
    zoom,
    obstacles
  );

  return {
    scene: {
      pins: positionedPins.map(({ pin }) => pin),
      stations,
      userPosition,
      destination,
      rings: { center: origin, radiiMeters, labels },
    },
    groupsByPinId: new Map(
      positionedPins.map(({ pin, group }) => [pin.id, group])
    ),
  };
}
