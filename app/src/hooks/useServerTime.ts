import { SECOND_MS, toEpochMs, type Instant } from '@komadome/core';
import { useEffect, useReducer } from 'react';
import { useServices } from '../providers/ServicesContext';
import { useIsForeground } from './useIsScreenActive';

/** setTimeout overflows above 2^31 - 1 ms. */
const MAX_TIMER_DELAY_MS = 2 ** 31 - 1;

/**
 * Returns the server's time in epoch milliseconds, and renders again after getDelayMs(nowMs); Infinity means never.
 * It also renders on resume and when the clock is corrected, because timers stop in the background.
 */
export function useServerTime(getDelayMs: (nowMs: number) => number): number {
  const { serverClock } = useServices();
  const [, requestRender] = useReducer(
    (renderCount: number) => renderCount + 1,
    0
  );
  const isForeground = useIsForeground();
  const nowMs = serverClock.getTimeMs();
  const dueAtMs = nowMs + getDelayMs(nowMs);

  useEffect(
    () => serverClock.adjustments.subscribe(() => requestRender()),
    [serverClock]
  );
  useEffect(() => {
    if (!isForeground || dueAtMs === Infinity) {
      return undefined;
    }
    const timer = setTimeout(
      requestRender,
      Math.min(dueAtMs - serverClock.getTimeMs(), MAX_TIMER_DELAY_MS)
    );
    return () => clearTimeout(timer);
  });
  return nowMs;
}

/** Returns the server's time, and renders again at each multiple of intervalMs. */
export function useTickingTime(intervalMs: number): number {
  return useServerTime((nowMs) => intervalMs - (nowMs % intervalMs));
}

/** Returns the number of whole or partial seconds until deadline, which is 0 from the deadline on. */
export function useCountdown(deadline: Instant): number {
  const deadlineMs = toEpochMs(deadline);
  const nowMs = useServerTime((timeMs) =>
    timeMs < deadlineMs
      ? (deadlineMs - timeMs) % SECOND_MS || SECOND_MS
      : Infinity
  );
  return Math.max(0, Math.ceil((deadlineMs - nowMs) / SECOND_MS));
}

/** Renders only when the deadline passes. A null deadline never passes. */
export function useHasPassed(deadline: Instant | null): boolean {
  const deadlineMs = deadline === null ? Infinity : toEpochMs(deadline);
  return (
    useServerTime((nowMs) =>
      nowMs < deadlineMs ? deadlineMs - nowMs : Infinity
    ) >= deadlineMs
  );
}
