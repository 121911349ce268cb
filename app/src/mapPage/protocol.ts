import type { BoundingBox, Coordinates, Position } from '@komadome/core';

export const ZOOM_RANGE = { min: 4, max: 19 };

/** zoom is the Web Mercator level: the world is 256 * 2^zoom px wide. */
export interface MapCamera {
  center: Coordinates;
  zoom: number;
}

export interface MapViewport {
  camera: MapCamera;
  bbox: BoundingBox;
}

/** Something drawn at a coordinate. The app has already resolved overlaps. */
export interface MapLabel extends Coordinates {
  id: string;
  text: string;
  widthPx: number;
  /** The vertical distance from the coordinate to the centre; negative is above. */
  offsetYPx: number;
}

export interface MapPin extends MapLabel {
  accessibilityLabel: string;
  icon: 'ticket' | 'car' | null;
  /** A CSS colour. */
  color: string;
}

export interface MapScene {
  pins: MapPin[];
  stations: MapLabel[];
  userPosition: Position | null;
  /** The place chosen in the search. */
  destination: Coordinates | null;
  /** Drawn only without tiles, where nothing else gives a scale. */
  rings: { center: Coordinates; radiiMeters: number[]; labels: MapLabel[] };
}

export type AppMessage =
  | { type: 'setCamera'; camera: MapCamera; cameraVersion: number }
  | { type: 'setScene'; scene: MapScene };

export type PageMessage =
  | { type: 'ready' }
  | { type: 'error' }
  /** cameraVersion is that of the last setCamera before viewport was measured. */
  | { type: 'viewportChanged'; viewport: MapViewport; cameraVersion: number }
  | { type: 'pinPressed'; pinId: string };

/** Tells the app's messages from those that other scripts post to the page's window. */
export const APP_MESSAGE_PREFIX = 'komadome-map:';
