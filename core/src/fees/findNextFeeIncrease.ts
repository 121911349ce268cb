import { HOUR_MS, toIsoTimestamp } from '../time';
import { calculateFeeYen, type Stay } from './calculateParkingFee';
import { MAX_CAP_PERIOD_HOURS, type FeeIncrease, type Tariff } from './schemas';

const SEARCH_LIMIT_MS = 2 * MAX_CAP_PERIOD_HOURS * HOUR_MS;

/**
 * Returns the first increase after stay.endMs, or null when the tariff charges nothing more.
 * The fee is monotonic in the exit time, so a binary search over the calculation itself is exact.
 */
export function findNextFeeIncrease(
  tariff: Tariff,
  stay: Stay
): FeeIncrease | null {
  const getFeeYen = (endMs: number): number =>
    calculateFeeYen(tariff, { ...stay, endMs });
  const currentYen = getFeeYen(stay.endMs);
  let lowerMs = Math.floor(stay.endMs);
  let upperMs = lowerMs + HOUR_MS;
  while (getFeeYen(upperMs) === currentYen) {
    if (upperMs - stay.endMs > SEARCH_LIMIT_MS) {
      return null;
    }
    lowerMs = upperMs;
    upperMs += upperMs - stay.endMs;
  }
  while (upperMs - lowerMs > 1) {
    const middleMs = Math.floor((lowerMs + upperMs) / 2);
    if (getFeeYen(middleMs) === currentYen) {
      lowerMs = middleMs;
    } else {
      upperMs = middleMs;
    }
  }
  return { at: toIsoTimestamp(upperMs), feeYen: getFeeYen(upperMs) };
}
