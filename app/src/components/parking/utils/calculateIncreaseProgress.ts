import {
  MINUTE_MS,
  toEpochMs,
  type FeeIncrease,
  type ParkingSession,
} from '@komadome/core';

/** Returns the elapsed fraction of the current billing unit, or of the current capped, free or reserved period. */
export function calculateIncreaseProgress(
  { entryAt, feeLineItems }: Pick<ParkingSession, 'entryAt' | 'feeLineItems'>,
  nextIncrease: FeeIncrease,
  nowMs: number
): number {
  const item = feeLineItems.filter(({ kind }) => kind !== 'settled').at(-1);
  const startMs =
    toEpochMs(item?.fromAt ?? entryAt) +
    (item?.kind === 'units'
      ? (item.unitCount - 1) * item.unitMinutes * MINUTE_MS
      : 0);
  return (nowMs - startMs) / (toEpochMs(nextIncrease.at) - startMs);
}
