import type { LotStatus } from './schemas';

const CROWDED_RATIO = 0.2;

export function getLotStatus(
  available: number | null,
  capacity: number | null
): LotStatus {
  if (available === null || capacity === null) {
    return 'unknown';
  }
  if (available === 0) {
    return 'full';
  }
  return available / capacity <= CROWDED_RATIO ? 'crowded' : 'vacant';
}
