import { expect, test } from 'vitest';
import { formatCodeGroups, formatYen, selectLocalizedText } from '.';

test.each([
  [0, '¥0'],
  [999, '¥999'],
  [1100, '¥1,100'],
  [10_000_000, '¥10,000,000'],
  [-1300, '−¥1,300'],
])('formats %i yen as %s', (amountYen, expected) => {
  expect(formatYen(amountYen)).toBe(expected);
});

test('groups a code by four with no trailing separator', () => {
  expect(formatCodeGroups('123456789012')).toBe('1234 5678 9012');
  expect(formatCodeGroups('ABCDE', '-')).toBe('ABCD-E');
});

test('uses the English text only in English and only when there is one', () => {
  expect(selectLocalizedText('京橋', 'Kyobashi', 'en')).toBe('Kyobashi');
  expect(selectLocalizedText('京橋', 'Kyobashi', 'ja')).toBe('京橋');
  expect(selectLocalizedText('京橋', null, 'en')).toBe('京橋');
});
