import { getTokyoDateParts, toTokyoDate, toTokyoTime } from '@komadome/core';

/** Returns YYYY-MM-DD HH:mm:ss in Asia/Tokyo, which Excel reads as a date and time, or '' without an instant. */
export function formatTokyoTimestamp(
  instant: Date | string | null | undefined
): string {
  if (!instant) {
    return '';
  }
  const seconds = String(getTokyoDateParts(instant).second).padStart(2, '0');
  return `${toTokyoDate(instant)} ${toTokyoTime(instant)}:${seconds}`;
}
