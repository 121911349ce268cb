import { expect, test } from 'vitest';
import { HOUR_MS } from '../time';
import {
  findReservationWindowError,
  isCancellationFree,
  isSlotBookable,
} from './reservationRules';

const NOW_MS = Date.parse('2027-02-01T12:00:00+09:00');

function buildWindow(startHours, endHours) {
  return {
    startMs: NOW_MS + startHours * HOUR_MS,
    endMs: NOW_MS + endHours * HOUR_MS,
  };
}

test.each([
  [0, 0.5, null],
  [1, 25, null],
  [720, 744, null],
  [0.25, 1, 'reservation_off_slot'],
  [1, 1.25, 'reservation_off_slot'],
  [1, 1, 'reservation_end_before_start'],
  [2, 1, 'reservation_end_before_start'],
  [-0.5, 1, 'reservation_in_past'],
  [720.5, 721, 'reservation_too_far_ahead'],
  [1, 25.5, 'reservation_too_long'],
])(
  'a window from %d h to %d h ahead gives %s',
  (startHours, endHours, expected) => {
    expect(
      findReservationWindowError(buildWindow(startHours, endHours), NOW_MS)
    ).toBe(expected);
  }
);

test.each([
  [-0.5, false],
  [0, true],
  [743.5, true],
  [744, false],
])(
  'a slot is bookable when a valid window includes it: %d h ahead',
  (startHours, expected) => {
    expect(
      isSlotBookable(buildWindow(startHours, startHours + 0.5), NOW_MS)
    ).toBe(expected);
  }
);

test('cancellation is free until exactly 1 h before the start', () => {
  expect(isCancellationFree(NOW_MS + HOUR_MS, NOW_MS)).toBe(true);
  expect(isCancellationFree(NOW_MS + HOUR_MS, NOW_MS + 1)).toBe(false);
});
