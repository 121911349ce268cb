import { expect, test } from 'vitest';
import { findNextFeeIncrease } from './findNextFeeIncrease';
import {
  ALL_DAY,
  createInterval,
  createRule,
} from '../../testing/tariffBuilders';

const STAY = createInterval('2025-06-02T09:00', '2025-06-02T10:35');

test('the next unit starts one millisecond after the current one ends', () => {
  expect(
    findNextFeeIncrease({ feeRules: [createRule(ALL_DAY, 220, 20)] }, STAY)
  ).toEqual({ at: '2025-06-02T01:40:00.001Z', feeYen: 1320 });
});

test('a capped fee next increases when its period ends', () => {
  const feeRules = [
    createRule(ALL_DAY, 220, 20, { maxYen: 900, maxWindowHours: 720 }),
  ];

  expect(findNextFeeIncrease({ feeRules }, STAY)).toEqual({
    at: '2025-07-02T00:00:00.001Z',
    feeYen: 1120,
  });
});

test('a free tariff has no next increase', () => {
  expect(
    findNextFeeIncrease({ feeRules: [createRule(ALL_DAY, 0, 20)] }, STAY)
  ).toBeNull();
});
