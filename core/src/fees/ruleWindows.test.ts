import { expect, test } from 'vitest';
import { getDayType } from './ruleWindows';

test.each([
  ['the end of a Friday', 'weekday', '2025-06-06T23:59:59'],
  ['the start of a Saturday', 'holiday', '2025-06-07T00:00'],
  ['the end of a Sunday', 'holiday', '2025-06-08T23:59:59'],
  ['the start of a Monday', 'weekday', '2025-06-09T00:00'],
  ['the start of Marine Day', 'holiday', '2025-07-21T00:00'],
  ['the day after Marine Day', 'weekday', '2025-07-22T00:00'],
  ['a substitute holiday', 'holiday', '2025-11-24T12:00'],
  ['a day between two holidays', 'holiday', '2026-09-22T12:00'],
])('%s in Tokyo is a %s', (_name, expectedDayType, time) => {
  expect(getDayType(`${time}+09:00`)).toBe(expectedDayType);
});
