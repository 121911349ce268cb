import {
  MINUTE_MS,
  toEpochMs,
  type FeeIncrease,
  type TrackedSession,
} from '@komadome/core';

export interface ProjectedFee {
  feeYen: number;
  nextIncrease: FeeIncrease | undefined;
  /** The elapsed fraction of the time from the last increase to nextIncrease. */
  progress: number;
}

/** Returns the start of the last billing unit, or of the last capped, free or reserved period. */
function getPeriodStartMs({ entryAt, feeLineItems }: TrackedSession): number {
  const item = feeLineItems.filter(({ kind }) => kind !== 'settled').at(-1);
  return (
    toEpochMs(item?.fromAt ?? entryAt) +
    (item?.kind === 'units'
      ? (item.unitCount - 1) * item.unitMinutes * MINUTE_MS
      : 0)
  );
}

/** Applies the upcomingIncreases that are due at nowMs, so that the fee stays correct between polls and offline. */
export function projectFee(
  session: TrackedSession,
  nowMs: number
): ProjectedFee {
  const dueIncreases = session.upcomingIncreases.filter(
    ({ at }) => toEpochMs(at) <= nowMs
  );
  const lastIncrease = dueIncreases.at(-1);
  const nextIncrease = session.upcomingIncreases[dueIncreases.length];
  const startMs = lastIncrease
    ? toEpochMs(lastIncrease.at)
    : getPeriodStartMs(session);
  return {
    feeYen: (lastIncrease ?? session).feeYen,
    nextIncrease,
    progress: nextIncrease
      ? (nowMs - startMs) / (toEpochMs(nextIncrease.at) - startMs)
      : 1,
  };
}
