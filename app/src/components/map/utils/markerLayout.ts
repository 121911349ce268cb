import type { Coordinates, LotCluster } from '@komadome/core';
import { PIN_METRICS, STATION_METRICS } from '../../../mapPage/markerMetrics';
import type { MapLabel, MapPin } from '../../../mapPage/protocol';
import type { LotListing } from './lotListings';
import { projectCoordinates, type Point, type Size } from './projection';

/** x and y are the centre. */
type Rectangle = Point & Size;

/** What one pin stands for. count exceeds listings.length when it includes a cluster from the server. */
export interface PinGroup extends LotCluster {
  listings: LotListing[];
}

export type PinContent = Omit<MapPin, keyof Coordinates | 'offsetYPx'>;

export interface PositionedPin {
  pin: MapPin;
  group: PinGroup;
  rectangle: Rectangle;
}

const MIN_GAP_PX = 2;
const PIN_OFFSET_PX = PIN_METRICS.height / 2 + PIN_METRICS.tailLength;

export function getRectangle(
  marker: Pick<MapLabel, 'lat' | 'lng' | 'widthPx' | 'offsetYPx'>,
  height: number,
  zoom: number
): Rectangle {
  const { x, y } = projectCoordinates(marker, zoom);
  return { x, y: y + marker.offsetYPx, width: marker.widthPx, height };
}

function isOverlapping(left: Rectangle, right: Rectangle): boolean {
  return (
    Math.abs(left.x - right.x) < (left.width + right.width) / 2 + MIN_GAP_PX &&
    Math.abs(left.y - right.y) < (left.height + right.height) / 2 + MIN_GAP_PX
  );
}

function isClearOf(rectangle: Rectangle, obstacles: Rectangle[]): boolean {
  return !obstacles.some((obstacle) => isOverlapping(rectangle, obstacle));
}

export function createLotGroup(listing: LotListing): PinGroup {
  const { lat, lng } = listing;
  return {
    lat,
    lng,
    count: 1,
    bbox: [lng, lat, lng, lat],
    listings: [listing],
  };
}

export function getSingleListing(group: PinGroup): LotListing | undefined {
  return group.count === 1 ? group.listings[0] : undefined;
}

function mergeGroups(left: PinGroup, right: PinGroup): PinGroup {
  const count = left.count + right.count;
  return {
    lat: (left.lat * left.count + right.lat * right.count) / count,
    lng: (left.lng * left.count + right.lng * right.count) / count,
    count,
    bbox: [
      Math.min(left.bbox[0], right.bbox[0]),
      Math.min(left.bbox[1], right.bbox[1]),
      Math.max(left.bbox[2], right.bbox[2]),
      Math.max(left.bbox[3], right.bbox[3]),
    ],
    listings: [...left.listings, ...right.listings],
  };
}

/**
 * Returns pins that do not overlap at zoom and together hold every group. A lot's pin goes above its coordinate, or below
 * it to clear another pin or an obstacle. When neither side is free, it merges with its neighbour into a cluster.
 */
export function layOutPins(
  groups: PinGroup[],
  zoom: number,
  obstacles: Rectangle[],
  describeGroup: (group: PinGroup) => PinContent
): PositionedPin[] {
  const positionedPins = new Set<PositionedPin>();
  const findNeighbour = ({
    rectangle,
  }: PositionedPin): PositionedPin | undefined =>
    [...positionedPins].find((other) =>
      isOverlapping(rectangle, other.rectangle)
    );

  function addGroup(group: PinGroup): void {
    const content = { ...describeGroup(group), lat: group.lat, lng: group.lng };
    const offsets = getSingleListing(group)
      ? [-PIN_OFFSET_PX, PIN_OFFSET_PX]
      : [0];
    const candidates = offsets.map((offsetYPx) => {
      const pin = { ...content, offsetYPx };
      const rectangle = getRectangle(pin, PIN_METRICS.height, zoom);
      return { pin, group, rectangle };
    });
    const neighbours = candidates.map(findNeighbour);
    const freeCandidates = candidates.filter((_, index) => !neighbours[index]);
    const selected =
      freeCandidates.find(({ rectangle }) => isClearOf(rectangle, obstacles)) ??
      freeCandidates[0];
    if (selected) {
      positionedPins.add(selected);
    } else if (neighbours[0]) {
      positionedPins.delete(neighbours[0]);
      addGroup(mergeGroups(neighbours[0].group, group));
    }
  }

  [...groups]
    .sort((left, right) => right.lat - left.lat || left.lng - right.lng)
    .forEach(addGroup);
  return [...positionedPins];
}

/** Returns the first free candidate of each label, and appends its rectangle to obstacles. A label without one is left out. */
export function layOutLabels(
  candidateLists: MapLabel[][],
  zoom: number,
  obstacles: Rectangle[]
): MapLabel[] {
  const getLabelRectangle = (label: MapLabel): Rectangle =>
    getRectangle(label, STATION_METRICS.height, zoom);
  return candidateLists.flatMap((candidates) => {
    const selected = candidates.find((label) =>
      isClearOf(getLabelRectangle(label), obstacles)
    );
    if (!selected) {
      return [];
    }
    obstacles.push(getLabelRectangle(selected));
    return selected;
  });
}
