import {
  DAY_MS,
  HOUR_MS,
  toEpochMs,
  type Instant,
  type TimeInterval,
} from './durations';

/** Asia/Tokyo has no daylight saving time, so a fixed offset is exact. */
const TOKYO_OFFSET_MS = 9 * HOUR_MS;

export interface TokyoDateParts {
  year: number;
  /** 1 to 12. */
  month: number;
  day: number;
  /** 0 is Sunday. */
  weekday: number;
  hour: number;
  minute: number;
  second: number;
}

/** Returns a Date whose UTC fields are the Asia/Tokyo fields of instant. */
function shiftToTokyo(instant: Instant): Date {
  return new Date(toEpochMs(instant) + TOKYO_OFFSET_MS);
}

export function getTokyoDateParts(instant: Instant): TokyoDateParts {
  const shifted = shiftToTokyo(instant);
  return {
    year: shifted.getUTCFullYear(),
    month: shifted.getUTCMonth() + 1,
    day: shifted.getUTCDate(),
    weekday: shifted.getUTCDay(),
    hour: shifted.getUTCHours(),
    minute: shifted.getUTCMinutes(),
    second: shifted.getUTCSeconds(),
  };
}

/** Returns YYYY-MM-DD. */
export function toTokyoDate(instant: Instant): string {
  return shiftToTokyo(instant).toISOString().slice(0, 10);
}

/** Returns YYYY-MM. */
export function toTokyoMonth(instant: Instant): string {
  return toTokyoDate(instant).slice(0, 7);
}

/** Returns HH:mm. */
export function toTokyoTime(instant: Instant): string {
  return shiftToTokyo(instant).toISOString().slice(11, 16);
}

export function getTokyoDayStartMs(instant: Instant): number {
  const dayIndex = Math.floor((toEpochMs(instant) + TOKYO_OFFSET_MS) / DAY_MS);
  return dayIndex * DAY_MS - TOKYO_OFFSET_MS;
}

/** date is YYYY-MM-DD. */
export function getTokyoDayInterval(date: string): TimeInterval {
  const startMs = Date.parse(`${date}T00:00:00+09:00`);
  return { startMs, endMs: startMs + DAY_MS };
}

/** month and the result are YYYY-MM; monthCount may be negative. */
export function addMonths(month: string, monthCount: number): string {
  const firstDay = new Date(`${month}-01T00:00:00Z`);
  firstDay.setUTCMonth(firstDay.getUTCMonth() + monthCount);
  return firstDay.toISOString().slice(0, 7);
}

/** month is YYYY-MM. */
export function getTokyoMonthInterval(month: string): TimeInterval {
  return {
    startMs: getTokyoDayInterval(`${month}-01`).startMs,
    endMs: getTokyoDayInterval(`${addMonths(month, 1)}-01`).startMs,
  };
}
