import {
  findReservationWindowError,
  getMaxFreeDurationMs,
  getReservationStartRange,
  getTokyoDayStartMs,
  HOUR_MS,
  MAX_RESERVATION_DURATION_MS,
  RESERVATION_SLOT_MS,
  type ErrorCode,
  type StartRange,
  type TimeInterval,
} from '@komadome/core';
import { useState } from 'react';
import { useServerTime } from '../../../hooks/useServerTime';
import { useFreeSlots, type FreeSlotsQuery } from './useFreeSlots';

const DEFAULT_DURATION_MS = 2 * HOUR_MS;

export interface WindowSelection extends StartRange {
  dayStartMs: number;
  freeSlotsQuery: FreeSlotsQuery;
  /** null until a start is selected. It changes only on the user's input, never because the slots did. */
  window: TimeInterval | null;
  durationMs: number;
  maxDurationMs: number;
  /** Why window cannot be booked any more. */
  errorCode: ErrorCode | null;
  selectDay(dayStartMs: number): void;
  /** Applies the last selected duration, shortened to what is free from startMs. */
  selectStart(startMs: number): void;
  selectDuration(durationMs: number): void;
}

export function useWindowSelection(
  lotId: string | null,
  initialWindow: TimeInterval | null
): WindowSelection {
  const nowMs = useServerTime(
    (timeMs) => getReservationStartRange(timeMs).earliestStartMs + 1 - timeMs
  );
  const startRange = getReservationStartRange(nowMs);
  const [window, setWindow] = useState(initialWindow);
  const [selectedDayMs, setSelectedDayMs] = useState(window?.startMs ?? 0);
  const [preferredDurationMs, setPreferredDurationMs] = useState(
    window ? window.endMs - window.startMs : DEFAULT_DURATION_MS
  );
  const dayStartMs = getTokyoDayStartMs(
    Math.max(selectedDayMs, startRange.earliestStartMs)
  );
  const freeSlotsQuery = useFreeSlots(lotId, dayStartMs);

  function getMaxDurationMs(startMs: number | undefined): number {
    return freeSlotsQuery.data && startMs !== undefined
      ? getMaxFreeDurationMs(freeSlotsQuery.data, startMs)
      : MAX_RESERVATION_DURATION_MS;
  }

  function fitWindow(startMs: number, requestedMs: number): void {
    const limitMs = Math.max(getMaxDurationMs(startMs), RESERVATION_SLOT_MS);
    setWindow({ startMs, endMs: startMs + Math.min(requestedMs, limitMs) });
  }

  const durationMs = window
    ? window.endMs - window.startMs
    : preferredDurationMs;
  const maxDurationMs = getMaxDurationMs(window?.startMs);
  return {
    ...startRange,
    dayStartMs,
    freeSlotsQuery,
    window,
    durationMs,
    maxDurationMs,
    errorCode:
      (window && findReservationWindowError(window, nowMs)) ??
      (durationMs > maxDurationMs ? 'slot_unavailable' : null),
    selectDay(newDayStartMs) {
      if (newDayStartMs !== dayStartMs) {
        setSelectedDayMs(newDayStartMs);
        setWindow(null);
      }
    },
    selectStart: (startMs) => fitWindow(startMs, preferredDurationMs),
    selectDuration(newDurationMs) {
      setPreferredDurationMs(newDurationMs);
      if (window) {
        fitWindow(window.startMs, newDurationMs);
      }
    },
  };
}
