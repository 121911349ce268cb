import { expect, test } from 'vitest';
import { pageQuerySchema, requestTimestampSchema } from './primitives';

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
  ['0000-01-01T00:00:00Z', false],
  ['2999-12-31T23:00:00-09:00', false],
])(
  'a timestamp needs an offset and a real date from 1900 to 2999: %s',
  (timestamp, isValid) => {
    expect(requestTimestampSchema.safeParse(timestamp).success).toBe(isValid);
  }
);

test.each([
  '2027-02-01T03:00Z',
  '2027-02-01T12:00+09:00',
  '2027-02-01T12:00:00+0900',
  '2027-02-01T12:00:00.000000+09:00',
  '2027-02-01T12:00:00 09:00',
  '2027-01-31T19:00-0800',
])('reads %s as noon in Tokyo', (timestamp) => {
  expect(new Date(requestTimestampSchema.parse(timestamp))).toEqual(
    new Date('2027-02-01T03:00:00Z')
  );
});
