import fc from 'fast-check';
import { expect, test } from 'vitest';
import { appendLuhnCheckDigit } from './memberNo';

test.each([
  '79927398713',
  '4242424242424242',
  '378282246310005',
  '5105105105105100',
  '000000000000',
])('reproduces the check digit of %s', (number) => {
  expect(appendLuhnCheckDigit(number.slice(0, -1))).toBe(number);
});

test('any one mistyped digit changes the check digit', () => {
  const getCheckDigit = (digits) =>
    appendLuhnCheckDigit(digits.join('')).at(-1);
  fc.assert(
    fc.property(
      fc.array(fc.nat(9), { minLength: 11, maxLength: 11 }),
      fc.nat(10),
      fc.integer({ min: 1, max: 9 }),
      (digits, index, increment) => {
        expect(
          getCheckDigit(digits.with(index, (digits[index] + increment) % 10))
        ).not.toBe(getCheckDigit(digits));
      }
    ),
    { seed: 12, numRuns: 500 }
  );
});
