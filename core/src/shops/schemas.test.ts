import { expect, test } from 'vitest';
import { receiptNoSchema, shopAmountSchema } from './schemas';

test.each([
  1250,
  '1250',
  '１，２５０',
  '¥1,250',
  '￥１２５０',
  '\\1,250',
  ' 1,250 円 ',
])('reads the amount %j as 1250', (input) => {
  expect(shopAmountSchema.parse(input)).toBe(1250);
});

test.each([1, 500_000])('accepts the limit of %i yen', (amountYen) => {
  expect(shopAmountSchema.parse(amountYen)).toBe(amountYen);
});

test.each([
  0,
  -1,
  500_001,
  12.5,
  NaN,
  null,
  '',
  '12.5',
  '1,25',
  '1.250',
  '1e3',
  '-5',
  '9'.repeat(400),
])('rejects the amount %j', (input) => {
  expect(shopAmountSchema.safeParse(input).error.issues[0].message).toBe(
    'shop_amount_invalid'
  );
});

test.each([
  '270201-AB12C-9XYZ0',
  '270201ab12c9xyz0',
  '270201-ABI2C-9XYZO',
  '２７０２０１ ＡＢ１２Ｃ 9XYZ0',
])('reads the receipt number %j', (input) => {
  expect(receiptNoSchema.parse(input)).toBe('270201-AB12C-9XYZ0');
});
