import { classifyActionUrl } from './classifyActionUrl';

test.each([
  ['https://api.test/payment-return?result=ok#top', { kind: 'return' }],
  ['komadome://payment-return', { kind: 'return' }],
  ['https://api.test/payment-return.example.com/', { kind: 'page' }],
  ['https://issuer.test/challenge', { kind: 'page' }],
  ['about:blank', { kind: 'page' }],
  ['paypay://payment?id=1', { kind: 'app', url: 'paypay://payment?id=1' }],
  [
    'intent://pay/1?x=2#Intent;package=jp.wallet;scheme=merpay;end',
    { kind: 'app', url: 'merpay://pay/1?x=2' },
  ],
  ['intent://etc/hosts#Intent;scheme=file;end', { kind: 'blocked' }],
  ['intent:#Intent;component=jp.other/.Main;end', { kind: 'blocked' }],
  ['komadome://shop/other/500000', { kind: 'blocked' }],
  ['FILE:///data/app', { kind: 'blocked' }],
])('classifies %s', (url, expectedNavigation) => {
  expect(classifyActionUrl(url, 'https://api.test/payment-return')).toEqual(
    expectedNavigation
  );
});
