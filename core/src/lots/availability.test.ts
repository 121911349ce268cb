import { expect, test } from 'vitest';
import { getLotStatus } from './availability';

test.each([
  [0, 10, 'full'],
  [1, 10, 'crowded'],
  [3, 15, 'crowded'],
  [3, 14, 'vacant'],
  [1, 1, 'vacant'],
  [null, 10, 'unknown'],
  [5, null, 'unknown'],
])('%s available of %s stalls is %s', (available, capacity, expected) => {
  expect(getLotStatus(available, capacity)).toBe(expected);
});
