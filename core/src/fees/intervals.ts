import type { TimeInterval } from '../time';

function isNonEmpty({ startMs, endMs }: TimeInterval): boolean {
  return startMs < endMs;
}

export function splitInterval(
  { startMs, endMs }: TimeInterval,
  getPeriodEndMs: (periodStartMs: number) => number
): TimeInterval[] {
  const periods: TimeInterval[] = [];
  for (let periodStartMs = startMs; periodStartMs < endMs;) {
    const periodEndMs = Math.min(endMs, getPeriodEndMs(periodStartMs));
    periods.push({ startMs: periodStartMs, endMs: periodEndMs });
    periodStartMs = periodEndMs;
  }
  return periods;
}

/** Returns the parts of intervals that lie within bounds. */
export function intersectIntervals(
  bounds: TimeInterval,
  intervals: TimeInterval[]
): TimeInterval[] {
  return intervals
    .map(({ startMs, endMs }) => ({
      startMs: Math.max(bounds.startMs, startMs),
      endMs: Math.min(bounds.endMs, endMs),
    }))
    .filter(isNonEmpty);
}

/** Returns the parts of bounds that lie outside intervals, which must be sorted and disjoint. */
export function subtractIntervals(
  bounds: TimeInterval,
  intervals: TimeInterval[]
): TimeInterval[] {
  const excluded = intersectIntervals(bounds, intervals);
  return [bounds.startMs, ...excluded.map(({ endMs }) => endMs)]
    .map((startMs, index) => ({
      startMs,
      endMs: excluded[index]?.startMs ?? bounds.endMs,
    }))
    .filter(isNonEmpty);
}
