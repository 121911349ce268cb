import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatQrPayload, parseQrPayload } from './qrPayloads';

const SETTINGS = { seed: 60, numRuns: 1000 };

const token = fc.stringMatching(/^[0-9A-Z]{12,28}$/);
const slug = fc.stringMatching(/^[a-z0-9][a-z0-9_.-]{0,63}$/);
const contentArbitrary = fc.oneof(
  fc.record({ kind: fc.constant('machinePay'), token }),
  fc.record({
    kind: fc.constant('memberCard'),
    memberNo: fc.stringMatching(/^\d{12}$/),
    token,
  }),
  fc.record({
    kind: fc.constant('stall'),
    lotId: slug,
    stallNo: fc.nat(9999).map(String),
  }),
  fc.record({
    kind: fc.constant('shop'),
    shopId: slug,
    amountYen: fc.option(fc.integer({ min: 1, max: 500_000 })),
  }),
  fc.record({ kind: fc.constant('ticket'), ticketCode: token })
);

test('parses every formatted payload, with or without a line ending', () => {
  fc.assert(
    fc.property(
      contentArbitrary,
      fc.constantFrom('', '\n', '\r\n'),
      (content, lineEnding) => {
        expect(parseQrPayload(formatQrPayload(content) + lineEnding)).toEqual(
          content
        );
      }
    ),
    SETTINGS
  );
});

test('returns null for arbitrary text and web addresses', () => {
  fc.assert(
    fc.property(
      fc.oneof(fc.string({ unit: 'binary' }), fc.webUrl()),
      (text) => {
        expect(parseQrPayload(text)).toBeNull();
      }
    ),
    SETTINGS
  );
});

test('returns null for a payload with a foreign character at any index', () => {
  fc.assert(
    fc.property(
      contentArbitrary,
      fc.nat(),
      fc.constantFrom(...'\0<"%?#\\１駐'),
      (content, offset, character) => {
        const payload = formatQrPayload(content);
        const index = offset % (payload.length + 1);

        expect(
          parseQrPayload(
            payload.slice(0, index) + character + payload.slice(index)
          )
        ).toBeNull();
      }
    ),
    SETTINGS
  );
});

test.each([
  'KMD1:P:',
  'KMD2:P:ABC',
  'KMD1:P:ABC\nKMD1:P:DEF',
  'KMD1:M:123:ABC',
  'komadome://stall/kyobashi/12345',
  'komadome://stall/../12',
  'komadome://shop/bakery/-1',
  'komadome://shop/bakery/1.5',
])('returns null for %j', (payload) => {
  expect(parseQrPayload(payload)).toBeNull();
});

test('ignores leading zeros in a stall number', () => {
  expect(parseQrPayload('komadome://stall/kyobashi/0012').stallNo).toBe('12');
});
