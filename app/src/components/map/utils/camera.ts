import {
  getBoxCenter,
  type BoundingBox,
  type Coordinates,
} from '@komadome/core';
import { ZOOM_RANGE, type MapCamera } from '../../../mapPage/protocol';
import {
  clampNumber,
  projectCoordinates,
  unprojectPoint,
  type Point,
  type Size,
} from './projection';

/** Shows about 1.1 km across a phone. */
export const DEFAULT_ZOOM = 15.4;
/** The share of the map that a cluster's box may fill; the rest keeps its outer pins clear of edges and controls. */
const CLUSTER_FILL_RATIO = 0.5;

export function createCamera(
  { lat, lng }: Coordinates,
  zoom = DEFAULT_ZOOM
): MapCamera {
  return {
    center: { lat, lng },
    zoom: clampNumber(zoom, ZOOM_RANGE.min, ZOOM_RANGE.max),
  };
}

/** Returns the position relative to the top left corner of a map of that size. */
export function toScreenPoint(
  coordinates: Coordinates,
  { center, zoom }: MapCamera,
  size: Size
): Point {
  const point = projectCoordinates(coordinates, zoom);
  const centerPoint = projectCoordinates(center, zoom);
  return {
    x: point.x - centerPoint.x + size.width / 2,
    y: point.y - centerPoint.y + size.height / 2,
  };
}

export function getVisibleBox(
  { center, zoom }: MapCamera,
  { width, height }: Size
): BoundingBox {
  const { x, y } = projectCoordinates(center, zoom);
  const southWest = unprojectPoint(
    { x: x - width / 2, y: y + height / 2 },
    zoom
  );
  const northEast = unprojectPoint(
    { x: x + width / 2, y: y - height / 2 },
    zoom
  );
  return [southWest.lng, southWest.lat, northEast.lng, northEast.lat];
}

/** Magnifies the map by scale and moves what was under fromPoint to toPoint. */
export function moveCamera(
  camera: MapCamera,
  size: Size,
  fromPoint: Point,
  toPoint: Point,
  scale: number
): MapCamera {
  const { zoom } = createCamera(camera.center, camera.zoom + Math.log2(scale));
  const appliedScale = 2 ** (zoom - camera.zoom);
  const { x, y } = projectCoordinates(camera.center, zoom);
  const getShift = (from: number, to: number, length: number): number =>
    (from - length / 2) * appliedScale - (to - length / 2);
  const centerPoint = {
    x: x + getShift(fromPoint.x, toPoint.x, size.width),
    y: y + getShift(fromPoint.y, toPoint.y, size.height),
  };
  return { center: unprojectPoint(centerPoint, zoom), zoom };
}

/** Fits bbox with padding. It zooms in by at least one level, and past DEFAULT_ZOOM by at most two. */
export function zoomToCluster(
  bbox: BoundingBox,
  currentZoom: number,
  visibleBox: BoundingBox
): MapCamera {
  const fitScale = Math.min(
    (visibleBox[2] - visibleBox[0]) / (bbox[2] - bbox[0]),
    (visibleBox[3] - visibleBox[1]) / (bbox[3] - bbox[1])
  );
  return createCamera(
    getBoxCenter(bbox),
    clampNumber(
      currentZoom + Math.log2(fitScale * CLUSTER_FILL_RATIO),
      currentZoom + 1,
      Math.max(currentZoom + 2, DEFAULT_ZOOM)
    )
  );
}

/** Extends each side by ratio of the box's width or height, within the valid coordinate range. */
export function padBox(
  [west, south, east, north]: BoundingBox,
  ratio: number
): BoundingBox {
  const lngPadding = (east - west) * ratio;
  const latPadding = (north - south) * ratio;
  const limitDegrees = (degrees: number, maxDegrees: number): number =>
    Number(clampNumber(degrees, -maxDegrees, maxDegrees).toFixed(5));
  return [
    limitDegrees(west - lngPadding, 180),
    limitDegrees(south - latPadding, 90),
    limitDegrees(east + lngPadding, 180),
    limitDegrees(north + latPadding, 90),
  ];
}
