import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  toEpochMs,
  type Instant,
  type TimeInterval,
} from '../time';

export const RESERVATION_SLOT_MS = 30 * MINUTE_MS;
export const MAX_RESERVATION_DURATION_MS = 24 * HOUR_MS;
export const MAX_RESERVATION_LEAD_MS = 30 * DAY_MS;
const FREE_CANCELLATION_LEAD_MS = HOUR_MS;

export type ReservationWindowErrorCode =
  | 'reservation_off_slot'
  | 'reservation_end_before_start'
  | 'reservation_in_past'
  | 'reservation_too_far_ahead'
  | 'reservation_too_long';

/** Returns why the window cannot be booked, or null when it can. */
export function findReservationWindowError(
  { startMs, endMs }: TimeInterval,
  now: Instant
): ReservationWindowErrorCode | null {
  if (
    startMs % RESERVATION_SLOT_MS !== 0 ||
    endMs % RESERVATION_SLOT_MS !== 0
  ) {
    return 'reservation_off_slot';
  }
  if (endMs <= startMs) {
    return 'reservation_end_before_start';
  }
  if (startMs < toEpochMs(now)) {
    return 'reservation_in_past';
  }
  if (startMs > toEpochMs(now) + MAX_RESERVATION_LEAD_MS) {
    return 'reservation_too_far_ahead';
  }
  return endMs - startMs > MAX_RESERVATION_DURATION_MS
    ? 'reservation_too_long'
    : null;
}

/** A slot past the 30-day limit counts while a window that starts before the limit can include it. */
export function isSlotBookable(slot: TimeInterval, now: Instant): boolean {
  const nowMs = toEpochMs(now);
  return (
    slot.startMs >= nowMs &&
    slot.endMs <= nowMs + MAX_RESERVATION_LEAD_MS + MAX_RESERVATION_DURATION_MS
  );
}

/** Returns the last instant at which cancelling refunds in full. */
export function getFreeCancellationDeadlineMs(startAt: Instant): number {
  return toEpochMs(startAt) - FREE_CANCELLATION_LEAD_MS;
}

export function isCancellationFree(startAt: Instant, now: Instant): boolean {
  return toEpochMs(now) <= getFreeCancellationDeadlineMs(startAt);
}
