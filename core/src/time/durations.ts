export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** A Date, epoch milliseconds or an ISO 8601 timestamp. */
export type Instant = Date | number | string;

/** The half-open interval [startMs, endMs) in epoch milliseconds. */
export interface TimeInterval {
  startMs: number;
  endMs: number;
}

export function toEpochMs(instant: Instant): number {
  return typeof instant === 'string' ? Date.parse(instant) : Number(instant);
}

export function toIsoTimestamp(instant: Instant): string {
  return new Date(instant).toISOString();
}

export function addMilliseconds(instant: Instant, durationMs: number): Date {
  return new Date(toEpochMs(instant) + durationMs);
}
