import { expect, test } from 'vitest';
import { HOUR_MS, toIsoTimestamp } from '../time';
import {
  getMaxFreeDurationMs,
  getReservationStartRange,
  indexFreeSlots,
} from './freeSlots';
import {
  findReservationWindowError,
  RESERVATION_SLOT_MS,
} from './reservationRules';

const START_MS = Date.parse('2027-02-01T23:00:00+09:00');

test.each([
  ['the first slot is taken', [null, ['1']], 0],
  ['a taken slot follows midnight', [['1'], ['1'], ['1'], null, ['1']], 1.5],
  ['no stall spans all free slots', [['1'], ['1', '2'], ['2'], ['1']], 1],
  ['the second stall stays free longer', [['1', '2'], ['2'], ['2']], 1.5],
  ['a stall is free for 30 h', Array(60).fill(['1']), 24],
])('the longest free duration when %s', (_title, stallLists, expectedHours) => {
  const slots = stallLists
    .map((freeStallNos, index) => ({
      startAt: toIsoTimestamp(START_MS + index * RESERVATION_SLOT_MS),
      freeStallNos,
    }))
    .filter(({ freeStallNos }) => freeStallNos);

  expect(getMaxFreeDurationMs(indexFreeSlots(slots), START_MS)).toBe(
    expectedHours * HOUR_MS
  );
});

test.each([-1, 0, 1])(
  'the start range holds exactly the accepted starts %i ms after a slot boundary',
  (offsetMs) => {
    const nowMs = START_MS + offsetMs;
    const { earliestStartMs, latestStartMs } = getReservationStartRange(nowMs);

    expect(
      [
        earliestStartMs - RESERVATION_SLOT_MS,
        earliestStartMs,
        latestStartMs,
        latestStartMs + RESERVATION_SLOT_MS,
      ].map((startMs) =>
        findReservationWindowError({ startMs, endMs: startMs + HOUR_MS }, nowMs)
      )
    ).toEqual(['reservation_in_past', null, null, 'reservation_too_far_ahead']);
  }
);
