import { toEpochMs, type Instant } from '../time';
import {
  MAX_RESERVATION_DURATION_MS,
  MAX_RESERVATION_LEAD_MS,
  RESERVATION_SLOT_MS,
} from './reservationRules';
import type { FreeSlot } from './schemas';

/** freeStallNos by the start of their slot in epoch milliseconds. A taken slot has no entry. */
export type FreeSlotIndex = ReadonlyMap<number, string[]>;

/** Both bounds are inclusive. */
export interface StartRange {
  earliestStartMs: number;
  latestStartMs: number;
}

export function indexFreeSlots(slots: FreeSlot[]): FreeSlotIndex {
  return new Map(
    slots.map(({ startAt, freeStallNos }) => [toEpochMs(startAt), freeStallNos])
  );
}

/** Returns the longest duration from startMs for which one stall is free throughout; 0 when that slot is taken. */
export function getMaxFreeDurationMs(
  freeSlots: FreeSlotIndex,
  startMs: number
): number {
  let stallNos = freeSlots.get(startMs) ?? [];
  let durationMs = 0;
  while (stallNos.length > 0 && durationMs < MAX_RESERVATION_DURATION_MS) {
    durationMs += RESERVATION_SLOT_MS;
    const nextStallNos = new Set(freeSlots.get(startMs + durationMs));
    stallNos = stallNos.filter((stallNo) => nextStallNos.has(stallNo));
  }
  return durationMs;
}

/** Returns the first and last start that findReservationWindowError accepts. */
export function getReservationStartRange(now: Instant): StartRange {
  const slotIndex = toEpochMs(now) / RESERVATION_SLOT_MS;
  return {
    earliestStartMs: Math.ceil(slotIndex) * RESERVATION_SLOT_MS,
    latestStartMs:
      Math.floor(slotIndex) * RESERVATION_SLOT_MS + MAX_RESERVATION_LEAD_MS,
  };
}
