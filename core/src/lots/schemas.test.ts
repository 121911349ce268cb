import { expect, test } from 'vitest';
import { stallNoSchema } from './schemas';

test.each(['12', ' ０１２ '])('reads the stall number %j as 12', (input) => {
  expect(stallNoSchema.parse(input)).toBe('12');
});

test.each(['-1', '10000', '', '1a', null])(
  'refuses the stall number %j',
  (input) => {
    expect(() => stallNoSchema.parse(input)).toThrow('invalid_stall_no');
  }
);

test('says that a stall number is a string', () => {
  expect(() => stallNoSchema.parse(12)).toThrow('expected string');
});
