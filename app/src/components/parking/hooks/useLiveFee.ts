import { SECOND_MS, toEpochMs, type TrackedSession } from '@komadome/core';
import { useIsScreenActive } from '../../../hooks/useIsScreenActive';
import { useServerTime } from '../../../hooks/useServerTime';
import { projectFee, type ProjectedFee } from '../utils/projectFee';

const TICK_INTERVAL_MS = 5 * SECOND_MS;

/** Renders at each tick and at the exact time of each increase, while the screen is active. */
export function useLiveFee(
  session: TrackedSession
): ProjectedFee & { elapsedMs: number } {
  const isActive = useIsScreenActive();
  const entryMs = toEpochMs(session.entryAt);
  const nowMs = useServerTime((timeMs) => {
    if (!isActive) {
      return Infinity;
    }
    const { nextIncrease } = projectFee(session, timeMs);
    return Math.min(
      TICK_INTERVAL_MS - ((timeMs - entryMs) % TICK_INTERVAL_MS),
      nextIncrease ? toEpochMs(nextIncrease.at) - timeMs : Infinity
    );
  });
  return { ...projectFee(session, nowMs), elapsedMs: nowMs - entryMs };
}
