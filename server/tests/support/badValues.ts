import fc from 'fast-check';

const BOUNDARY_VALUES = [
  ...[undefined, null, true, [], [null], ['a', 'b'], {}, { ne: null }],
  ...[0, -1, 0.5, 2 ** 31 - 1, 2 ** 31, 2 ** 53, 1e308, -1e308, 5e-324],
  ...['', ' ', 'a\u0000b', '\ud800', '𠮷', "' or 1=1 --", '%_\\', '<b>'],
  ...[
    '__proto__',
    'constructor',
    'NaN',
    '1e999',
    '9'.repeat(400),
    'a'.repeat(4000),
  ],
  ...[
    '00000000-0000-0000-0000-000000000000',
    'komadome://%E0%A4%A',
    '-180,-90,180,90',
  ],
  ...[
    '0000-01-01T00:00:00Z',
    '1900-01-01T00:00:00+23:59',
    '2999-12-31T23:30:00-23:30',
    '9999-12-31T23:59:59-23:59',
  ],
  ...[
    '0000-01-01',
    '1900-01-01',
    '2027-02-30',
    '2999-12-31',
    '2999-12',
    '24:00',
  ],
  ...['0_0', '9999999999999_ffffffff-ffff-ffff-ffff-ffffffffffff'],
  JSON.parse('['.repeat(500) + ']'.repeat(500)),
];

const GENERATED_VALUE = fc.oneof(
  fc.jsonValue({ maxDepth: 3 }),
  fc.string({ unit: 'binary' }),
  fc.double(),
  fc.maxSafeInteger(),
  fc.date({ noInvalidDate: true }).map((date) => date.toISOString())
);

/** Returns the boundary values and 10 more that depend only on seed. */
export function generateBadValues(seed) {
  return [
    ...BOUNDARY_VALUES,
    ...fc.sample(GENERATED_VALUE, { seed, numRuns: 10 }),
  ];
}

export const BAD_BODIES = [
  '{"a":',
  '\u0000',
  '{"a":1e999}',
  '{"__proto__":{"tier":"full"}}',
  '{"constructor":{"prototype":{}}}',
  '['.repeat(30_000) + ']'.repeat(30_000),
  `${'{"a":'.repeat(10_000)}1${'}'.repeat(10_000)}`,
  Buffer.from([0x7b, 0xff, 0xfe, 0x7d]),
  JSON.stringify({ name: 'a'.repeat(70_000) }),
];
