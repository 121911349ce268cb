import { typeCharacters } from '../../../../tests/support/typeCharacters';
import {
  createCardSchema,
  detectCardBrand,
  formatCardNumberInput,
  formatExpiryInput,
} from './cardInput';

/** It is already February in Asia/Tokyo, and still January in UTC. */
const NOW_MS = Date.parse('2027-02-01T00:30:00+09:00');
const VALID_INPUT = {
  number: '4242 4242 4242 4242',
  expiry: '02/27',
  cvc: '123',
  name: 'HANAKO YAMADA',
};

function listFieldErrors(fields, context = 'parking') {
  const { error } = createCardSchema(context, NOW_MS).safeParse({
    ...VALID_INPUT,
    ...fields,
  });
  // The form shows the first issue of each field.
  return Object.fromEntries(
    (error?.issues ?? [])
      .toReversed()
      .map(({ path, message }) => [path[0], message])
  );
}

test.each([
  ['4242424242424242', '4242 4242 4242 4242', 'visa'],
  ['４２４２－４２４２－４２４２－４２４２', '4242 4242 4242 4242', 'visa'],
  [' 5555 5555 5555 4444\n', '5555 5555 5555 4444', 'mastercard'],
  ['2223003122003222', '2223 0031 2200 3222', 'mastercard'],
  ['3566-0020-2036-0505', '3566 0020 2036 0505', 'jcb'],
  ['3782 8224 6310 005', '3782 822463 10005', 'amex'],
  ['36227206271667', '3622 720627 1667', 'diners'],
])(
  'the number %j, typed or pasted, is shown as %j with brand %s',
  (input, expected, brand) => {
    expect(formatCardNumberInput(input)).toBe(expected);
    expect(typeCharacters(input, formatCardNumberInput)).toBe(expected);
    expect(detectCardBrand(expected)).toBe(brand);
  }
);

test.each([
  ['1230', '12/30'],
  ['12 / 30', '12/30'],
  ['１２／３０', '12/30'],
  ['12/2030', '12/30'],
  ['430', '04/30'],
  ['4/30', '04/30'],
  ['1/30', '01/30'],
  ['1/2030', '01/30'],
  ['2/2030', '02/30'],
])('the expiry %j, typed or pasted, is shown as %j', (input, expected) => {
  expect(formatExpiryInput(input)).toBe(expected);
  expect(typeCharacters(input, formatExpiryInput)).toBe(expected);
});

test.each(['2030-04', '2030/4', '2030年4月'])(
  'the pasted year-first expiry %j is shown as 04/30',
  (input) => {
    expect(formatExpiryInput(input)).toBe('04/30');
  }
);

test('the schema returns the details that the processor takes', () => {
  expect(
    createCardSchema('shop', NOW_MS).parse({
      ...VALID_INPUT,
      name: ' ｈａｎａｋｏ\u3000yamada ',
    })
  ).toEqual({
    number: '4242424242424242',
    expMonth: 2,
    expYear: 2027,
    cvc: '123',
    name: 'HANAKO YAMADA',
  });
});

test.each([
  [{ number: '4242 4242 4242 4241' }, { number: 'card_number_invalid' }],
  [{ number: '4242 4242 4242' }, { number: 'card_number_invalid' }],
  [{ number: '6011 1111 1111 1117' }, { number: 'card_brand_unsupported' }],
  [{ expiry: '01/27' }, { expiry: 'card_expiry_invalid' }],
  [{ expiry: '13/30' }, { expiry: 'card_expiry_invalid' }],
  [{ expiry: '12/3' }, { expiry: 'card_expiry_invalid' }],
  [{ cvc: '1234' }, { cvc: 'card_cvc_invalid' }],
  [{ number: '3782 822463 10005' }, { cvc: 'card_cvc_invalid' }],
  [{ number: '3782 822463 10005', cvc: '1234' }, {}],
  [
    { number: '', expiry: '', cvc: '', name: ' ' },
    {
      number: 'card_number_invalid',
      expiry: 'card_expiry_invalid',
      cvc: 'card_cvc_invalid',
      name: 'text_required',
    },
  ],
])('the input %j has the errors %j', (fields, expected) => {
  expect(listFieldErrors(fields)).toEqual(expected);
});

test('a JCB card is accepted for parking only', () => {
  const fields = { number: '3566 0020 2036 0505' };
  expect(listFieldErrors(fields)).toEqual({});
  expect(listFieldErrors(fields, 'shop')).toEqual({
    number: 'brand_not_accepted',
  });
});
