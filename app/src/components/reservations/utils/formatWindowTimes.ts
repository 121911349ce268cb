import { toTokyoDate, toTokyoTime, type Instant } from '@komadome/core';
import type { TFunction } from 'i18next';

/** "15:00–17:00", or "22:00–08:00 next day" across midnight. */
export function formatWindowTimes(
  t: TFunction,
  start: Instant,
  end: Instant
): string {
  return t(
    toTokyoDate(start) === toTokyoDate(end)
      ? 'format.range'
      : 'reservations.overnightRange',
    { start: toTokyoTime(start), end: toTokyoTime(end) }
  );
}
