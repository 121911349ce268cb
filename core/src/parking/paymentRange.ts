import {
  calculateDistanceMeters,
  type Coordinates,
  type Position,
} from '../geo';
import type { UserTier } from '../schema';

export const NEARBY_RADIUS_METERS = 300;
const MAX_RELIABLE_ACCURACY_METERS = 100;

/** Returns why a user of this tier at position may not pay at lot, or null when they may. */
export function findPaymentRangeError(
  tier: UserTier,
  position: Coordinates | null | undefined,
  lot: Coordinates
): 'location_required' | 'out_of_range' | null {
  if (tier === 'full') {
    return null;
  }
  if (!position) {
    return 'location_required';
  }
  return calculateDistanceMeters(position, lot) > NEARBY_RADIUS_METERS
    ? 'out_of_range'
    : null;
}

export function isPositionInaccurate(position: Position): boolean {
  return position.accuracyMeters > MAX_RELIABLE_ACCURACY_METERS;
}
