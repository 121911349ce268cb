import { expect, test } from 'vitest';
import { createRule } from '../../testing/tariffBuilders';
import { hasOverlappingRules } from './validateFeeRules';

function parseRule(text) {
  const [window, dayType] = text.split(' ');
  return createRule(window, 100, 30, { dayType });
}

test.each([
  ['08:00-20:00', '20:00-08:00', false],
  ['00:00-12:00', '12:00-24:00', false],
  ['08:00-20:01', '20:00-08:00', true],
  ['08:00-20:00', '20:00-08:01', true],
  ['22:00-06:00', '01:00-02:00', true],
  ['00:00-24:00', '10:00-11:00', true],
  ['08:00-20:00', '08:00-20:00', true],
  ['08:00-08:00 weekday', '08:00-08:00 holiday', false],
  ['08:00-20:00 holiday', '19:00-21:00 holiday', true],
  ['08:00-20:00 holiday', '08:00-20:00', true],
  ['20:00-09:00 weekday', '08:00-20:00 holiday', true],
])('rules %s and %s overlap: %s', (first, second, expected) => {
  const feeRules = [first, second].map(parseRule);

  expect(hasOverlappingRules(feeRules)).toBe(expected);
  expect(hasOverlappingRules(feeRules.toReversed())).toBe(expected);
});
