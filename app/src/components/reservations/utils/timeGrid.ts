import {
  DAY_MS,
  HOUR_MS,
  RESERVATION_SLOT_MS,
  type FreeSlotIndex,
  type StartRange,
  type TimeInterval,
} from '@komadome/core';

export const PERIOD_HOURS = 6;
const PERIOD_MS = PERIOD_HOURS * HOUR_MS;

/** included is inside the selected window; unavailable is outside the start range. */
export type ChoiceState =
  'available' | 'selected' | 'included' | 'taken' | 'unavailable';

export interface GridSlot {
  startMs: number;
  state: ChoiceState;
}

interface GridSelection extends StartRange {
  dayStartMs: number;
  window: TimeInterval | null;
}

export function isChoiceDisabled(state: ChoiceState): boolean {
  return state === 'taken' || state === 'unavailable';
}

/** Returns startMs and each later multiple of stepMs before endMs. */
export function listInstants(
  { startMs, endMs }: TimeInterval,
  stepMs: number
): number[] {
  return Array.from(
    { length: Math.ceil((endMs - startMs) / stepMs) },
    (_, index) => startMs + index * stepMs
  );
}

function getSlotState(
  { earliestStartMs, latestStartMs, window }: GridSelection,
  freeSlots: FreeSlotIndex,
  startMs: number
): ChoiceState {
  if (startMs < earliestStartMs || startMs > latestStartMs) {
    return 'unavailable';
  }
  if (!freeSlots.has(startMs)) {
    return 'taken';
  }
  if (!window || startMs < window.startMs || startMs >= window.endMs) {
    return 'available';
  }
  return startMs === window.startMs ? 'selected' : 'included';
}

/** Returns the slots of the selected day, grouped into periods of PERIOD_HOURS. */
export function listPeriods(
  selection: GridSelection,
  freeSlots: FreeSlotIndex
): GridSlot[][] {
  const { dayStartMs } = selection;
  return listInstants(
    { startMs: dayStartMs, endMs: dayStartMs + DAY_MS },
    PERIOD_MS
  ).map((periodStartMs) =>
    listInstants(
      { startMs: periodStartMs, endMs: periodStartMs + PERIOD_MS },
      RESERVATION_SLOT_MS
    ).map((startMs) => ({
      startMs,
      state: getSlotState(selection, freeSlots, startMs),
    }))
  );
}

/** Returns the period of the selected start, or else the first with a free slot. The period before 06:00 comes last. */
export function getInitialPeriodIndex(
  periods: GridSlot[][],
  window: TimeInterval | null
): number {
  const selectedIndex = periods.findIndex((slots) =>
    slots.some(({ startMs }) => startMs === window?.startMs)
  );
  const freeIndex = periods.findIndex(
    (slots, index) =>
      index > 0 && slots.some(({ state }) => !isChoiceDisabled(state))
  );
  return selectedIndex >= 0 ? selectedIndex : Math.max(freeIndex, 0);
}
