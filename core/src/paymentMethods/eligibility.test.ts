import { expect, test } from 'vitest';
import { findMethodError } from './eligibility';
import { formatMethodName } from './methodNames';

const CARD = {
  kind: 'card',
  brand: 'visa',
  last4: '4242',
  status: 'active',
  expMonth: 2,
  expYear: 2027,
};
const WALLET = {
  kind: 'merpay',
  brand: null,
  last4: null,
  status: 'active',
  expMonth: null,
  expYear: null,
};
const USAGE = {
  context: 'shop',
  netYen: 1000,
  limits: {
    card: { minYen: 1, maxYen: 1_000_000 },
    merpay: { minYen: 50, maxYen: 300_000 },
  },
  now: '2027-02-01T00:00:00Z',
};

function listErrorsByContext(method) {
  return ['parking', 'shop', 'reservation'].map((context) =>
    findMethodError(method, { ...USAGE, context })
  );
}

test.each(['jcb', 'amex', 'diners'])('%s pays for parking only', (brand) => {
  expect(listErrorsByContext({ ...CARD, brand })).toEqual([
    null,
    'brand_not_accepted',
    'brand_not_accepted',
  ]);
});

test.each([CARD, { ...CARD, brand: 'mastercard' }, WALLET])(
  '$kind $brand pays in every context',
  (method) => {
    expect(listErrorsByContext(method)).toEqual([null, null, null]);
  }
);

test.each([
  ['2027-02-28T23:59:59+09:00', null],
  ['2027-03-01T00:00:00+09:00', 'method_expired'],
  ['2028-01-01T00:00:00+09:00', 'method_expired'],
])('a card is valid through its expiry month in Tokyo: %s', (now, expected) => {
  expect(findMethodError(CARD, { ...USAGE, now })).toBe(expected);
});

test('a revoked method cannot pay', () => {
  expect(findMethodError({ ...WALLET, status: 'revoked' }, USAGE)).toBe(
    'method_revoked'
  );
});

test.each([
  [null, null],
  [0, null],
  [49, 'amount_below_method_minimum'],
  [50, null],
  [300_000, null],
  [300_001, 'amount_above_method_maximum'],
])(
  'the limits are inclusive and apply only to a charge: netYen %s',
  (netYen, expected) => {
    expect(findMethodError(WALLET, { ...USAGE, netYen })).toBe(expected);
  }
);

test('skips the amount check while the limits are unknown', () => {
  expect(
    findMethodError(WALLET, { ...USAGE, netYen: 1, limits: undefined })
  ).toBeNull();
});

test('names a card by brand and last digits, and a wallet in the language', () => {
  expect(formatMethodName(CARD, 'ja')).toBe('Visa •••• 4242');
  expect(formatMethodName(WALLET, 'ja')).toBe('メルペイ');
  expect(formatMethodName(WALLET, 'en')).toBe('Merpay');
});
