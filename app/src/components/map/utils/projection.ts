import {
  EARTH_RADIUS_METERS,
  RADIANS_PER_DEGREE,
  type Coordinates,
} from '@komadome/core';

/** A position in px; y grows southward. */
export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export function clampNumber(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

function getWorldSizePx(zoom: number): number {
  return 256 * 2 ** zoom;
}

/** Returns the Web Mercator position, measured from the world's north-west corner. */
export function projectCoordinates(
  { lat, lng }: Coordinates,
  zoom: number
): Point {
  const worldSizePx = getWorldSizePx(zoom);
  const mercatorY = Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE));
  return {
    x: (lng / 360 + 0.5) * worldSizePx,
    y: (0.5 - mercatorY / (2 * Math.PI)) * worldSizePx,
  };
}

/** A point beyond the world's edge maps to that edge. */
export function unprojectPoint({ x, y }: Point, zoom: number): Coordinates {
  const worldSizePx = getWorldSizePx(zoom);
  const mercatorY = (0.5 - clampNumber(y / worldSizePx, 0, 1)) * 2 * Math.PI;
  return {
    lat: Math.atan(Math.sinh(mercatorY)) / RADIANS_PER_DEGREE,
    lng: (clampNumber(x / worldSizePx, 0, 1) - 0.5) * 360,
  };
}

export function getPixelsPerMeter({ lat }: Coordinates, zoom: number): number {
  const parallelMeters =
    2 * Math.PI * EARTH_RADIUS_METERS * Math.cos(lat * RADIANS_PER_DEGREE);
  return getWorldSizePx(zoom) / parallelMeters;
}
