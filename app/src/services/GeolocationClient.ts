import type { Position } from '@komadome/core';

export interface GeolocationClient {
  /**
   * Calls listener with a first position as soon as there is one, then as the device moves, and with null when
   * no position can be had. Needs the location permission. Returns the unsubscribe function.
   */
  watchPosition(listener: (position: Position | null) => void): () => void;
}
