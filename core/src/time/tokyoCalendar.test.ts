import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  addMonths,
  getTokyoDateParts,
  getTokyoDayInterval,
  getTokyoDayStartMs,
  getTokyoMonthInterval,
  toTokyoDate,
  toTokyoMonth,
  toTokyoTime,
} from './tokyoCalendar';

test('the year changes at 15:00 UTC on 31 December', () => {
  expect(toTokyoMonth('2026-12-31T14:59:59.999Z')).toBe('2026-12');
  expect(getTokyoDateParts('2026-12-31T15:00:00Z')).toEqual({
    year: 2027,
    month: 1,
    day: 1,
    weekday: 5,
    hour: 0,
    minute: 0,
    second: 0,
  });
});

test('dates, times and day starts agree with the time zone database', () => {
  const formatter = new Intl.DateTimeFormat('sv-SE', {
    timeZone: 'Asia/Tokyo',
    dateStyle: 'short',
    timeStyle: 'short',
  });
  fc.assert(
    fc.property(fc.integer({ min: 0, max: Date.UTC(2100, 0) }), (epochMs) => {
      const date = toTokyoDate(epochMs);
      expect(`${date} ${toTokyoTime(epochMs)}`).toBe(formatter.format(epochMs));
      expect(formatter.format(getTokyoDayStartMs(epochMs))).toBe(
        `${date} 00:00`
      );
      expect(getTokyoDayInterval(date).startMs).toBe(
        getTokyoDayStartMs(epochMs)
      );
    }),
    { seed: 1, numRuns: 500 }
  );
});

test('adds months across years in both directions', () => {
  expect(addMonths('2027-12', 1)).toBe('2028-01');
  expect(addMonths('2027-02', -14)).toBe('2025-12');
});

test('February of a leap year includes the 29th', () => {
  expect(getTokyoMonthInterval('2028-02')).toEqual({
    startMs: Date.parse('2028-01-31T15:00:00Z'),
    endMs: Date.parse('2028-02-29T15:00:00Z'),
  });
});
