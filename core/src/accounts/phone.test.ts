import { expect, test } from 'vitest';
import { formatMobileNumber, parseMobileNumber } from './phone';

test.each([
  '090-1234-5678',
  '09012345678',
  ' 090 1234 5678\n',
  '０９０－１２３４－５６７８',
  '０９０ー１２３４ー５６７８',
  '090(1234)5678',
  '090.1234.5678',
  '+819012345678',
  ' 819012345678',
  '＋81 90-1234-5678',
  '+81 (0)90 1234 5678',
  '\u202a090-1234-5678\u202c',
  '\u2066090-1234-5678\u2069',
])('reads %j as +819012345678', (input) => {
  expect(parseMobileNumber(input)).toBe('+819012345678');
});

test.each(['60', '70', '80', '90'])('accepts the 0%s range', (prefix) => {
  expect(parseMobileNumber(`0${prefix}-1234-5678`)).toBe(
    `+81${prefix}12345678`
  );
});

test.each([
  ['toll-free', '0800-123-4567'],
  ['IP phone', '050-1234-5678'],
  ['landline', '03-1234-5678'],
  ['foreign', '+19012345678'],
  ['short', '090-1234-567'],
  ['long', '090-1234-56789'],
  ['lettered', '090-1234-567a'],
  ['empty', ''],
])('rejects a %s number', (_kind, input) => {
  expect(parseMobileNumber(input)).toBeNull();
});

test('formats E.164 as 0X0-XXXX-XXXX', () => {
  expect(formatMobileNumber('+818012345678')).toBe('080-1234-5678');
});
