import { expect, test } from 'vitest';
import { pageQuerySchema, timestampSchema } from './primitives';

test.each([
  [undefined, 50],
  [20, 20],
  [' 20 ', 20],
  ['２０', 20],
])('reads the limit %j as %i', (limit, expected) => {
  expect(pageQuerySchema.parse({ limit }).limit).toBe(expected);
});

test.each(['', '0', '201', '1.5', 'ten'])('rejects the limit %j', (limit) => {
  expect(pageQuerySchema.safeParse({ limit }).success).toBe(false);
});

test.each([
  ['2027-02-01T03:00:00Z', true],
  ['2027-02-01T12:00:00.000+09:00', true],
  ['2027-02-01T12:00:00', false],
  ['2027-02-30T12:00:00Z', false],
])('a timestamp needs a real date and an offset: %s', (timestamp, isValid) => {
  expect(timestampSchema.safeParse(timestamp).success).toBe(isValid);
});
