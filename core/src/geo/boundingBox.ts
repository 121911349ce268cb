import { z } from 'zod';
import {
  EARTH_RADIUS_METERS,
  latitudeSchema,
  longitudeSchema,
  RADIANS_PER_DEGREE,
  type Coordinates,
} from './coordinates';

/** [west, south, east, north] */
export const boundingBoxSchema = z
  .tuple([longitudeSchema, latitudeSchema, longitudeSchema, latitudeSchema])
  .refine(([west, south, east, north]) => west <= east && south <= north);
export type BoundingBox = z.infer<typeof boundingBoxSchema>;

/** Returns a box that holds every point within radiusMeters of center, cut off at the poles and the antimeridian. */
export function createBoxAround(
  { lat, lng }: Coordinates,
  radiusMeters: number
): BoundingBox {
  const latOffset = radiusMeters / EARTH_RADIUS_METERS / RADIANS_PER_DEGREE;
  const polewardLat = Math.min(90, Math.abs(lat) + latOffset);
  const lngOffset = latOffset / Math.cos(polewardLat * RADIANS_PER_DEGREE);
  return [
    Math.max(-180, lng - lngOffset),
    Math.max(-90, lat - latOffset),
    Math.min(180, lng + lngOffset),
    Math.min(90, lat + latOffset),
  ];
}

/** A point on an edge is inside. */
export function isInBox({ lat, lng }: Coordinates, bbox: BoundingBox): boolean {
  return lng >= bbox[0] && lat >= bbox[1] && lng <= bbox[2] && lat <= bbox[3];
}

export function getBoxCenter([
  west,
  south,
  east,
  north,
]: BoundingBox): Coordinates {
  return { lat: (south + north) / 2, lng: (west + east) / 2 };
}
