import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { DEFAULT_METHOD_LIMITS } from '../../src/defaultConfig';
import {
  serverVariablesSchema,
  toServerConfig,
} from '../../src/production/configuration';
import { parseEnvironment } from '../../src/production/parseEnvironment';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://database.invalid/komadome',
  PROCESSOR_URL: 'https://processor.invalid',
  PROCESSOR_API_KEY: 'key',
  PROCESSOR_WEBHOOK_SECRET: `whsec_${'A'.repeat(32)}`,
  CARD_TOKEN_URL: 'https://processor.invalid/v1/card-tokens?key=public',
  PUBLIC_URL: 'https://komadome.invalid',
  SECRET_KEY: 's'.repeat(32),
  INVOICE_ISSUER_NAME: '駒止パーキング株式会社',
  INVOICE_REGISTRATION_NO: 'T9234567890123',
  SMPP_URL: 'ssmpp://carrier.invalid:3550',
  SMPP_SYSTEM_ID: 'komadome',
  SMPP_PASSWORD: 'password',
  SMPP_SOURCE_ADDRESS: 'Komadome',
};

const parseConfig = (overrides) =>
  toServerConfig(
    parseEnvironment(serverVariablesSchema, {
      ...REQUIRED_VARIABLES,
      ...overrides,
    })
  );

test('lists every missing and invalid variable at once', () => {
  const expectedLines = [
    ...Object.keys(REQUIRED_VARIABLES).map((name) => `  ${name}: Missing`),
    '  PORT: Expected an integer from 0 to 65535',
    '  TRUSTED_PROXIES: Required when HOST is not a loopback address',
  ];

  expect(() =>
    parseEnvironment(serverVariablesSchema, {
      SECRET_KEY: ' ',
      PORT: 'http',
      HOST: '0.0.0.0',
    })
  ).toThrow(expectedLines.join('\n'));
});

test.each([
  ['DATABASE_URL', 'mysql://user:secret@database.invalid'],
  ['PUBLIC_URL', 'http://komadome.invalid'],
  ['PUBLIC_URL', 'http://127.0.0.1.komadome.invalid'],
  ['PUBLIC_URL', 'komadome.invalid'],
  ['PUBLIC_URL', 'https://komadome.invalid/?a=1'],
  ['PROCESSOR_URL', 'http://processor.invalid'],
  ['CARD_TOKEN_URL', 'http://localhost@processor.invalid'],
  ['PROCESSOR_WEBHOOK_SECRET', 'whsec_not base64'],
  ['SECRET_KEY', 'too-short'],
  ['INVOICE_REGISTRATION_NO', 'T1234567890123'],
  ['SMPP_URL', 'carrier.invalid:2775'],
  ['SMPP_SOURCE_ADDRESS', 'こまどめ'],
  ['TRUSTED_PROXIES', '192.0.2.0/33'],
  ['SMS_DAILY_LIMIT_TOTAL', '-5'],
  ['METHOD_LIMITS', '{card'],
  ['METHOD_LIMITS', '{"cash":{"minYen":1,"maxYen":2}}'],
  ['METHOD_LIMITS', '{"card":{"minYen":3,"maxYen":2}}'],
  ['LOG_LEVEL', 'verbose'],
])('refuses %s=%s without quoting the value', (name, value) => {
  const parseInvalidConfig = () => parseConfig({ [name]: value });

  expect(parseInvalidConfig).toThrow(`\n  ${name}`);
  expect(parseInvalidConfig).not.toThrow(value);
});

test.each(['localhost:3000', '127.0.0.1', '[::1]:3000'])(
  'accepts http:// for the loopback host %s',
  (host) => {
    expect(parseConfig({ PUBLIC_URL: `http://${host}/` }).publicUrl).toBe(
      `http://${host}`
    );
  }
);

test('limits are on by default', () => {
  expect(parseConfig()).toMatchObject({
    requestsPerMinutePerIpAddress: 1200,
    smsDailyLimits: { perIpAddress: 100, total: 20_000 },
    corsOrigins: [],
  });
});

test('normalises values as people write them', () => {
  expect(
    parseConfig({
      INVOICE_REGISTRATION_NO: 'Ｔ9-2345-6789-0123',
      TRUSTED_PROXIES: '192.0.2.0/24, 2001:db8::1',
      SMS_DAILY_LIMIT_PER_IP: ' OFF ',
      METHOD_LIMITS: '{"dpay":{"minYen":10,"maxYen":100000}}',
    })
  ).toMatchObject({
    issuer: { registrationNo: 'T9234567890123' },
    trustedProxies: ['192.0.2.0/24', '2001:db8::1'],
    smsDailyLimits: { perIpAddress: null },
    methodLimits: {
      ...DEFAULT_METHOD_LIMITS,
      dpay: { minYen: 10, maxYen: 100_000 },
    },
  });
});

test.each(['.env.example', 'docs/deployment.md'])(
  '%s names every variable',
  async (path) => {
    const text = await readFile(
      new URL(`../../../${path}`, import.meta.url),
      'utf8'
    );

    expect(
      Object.keys(serverVariablesSchema.shape).filter(
        (name) => !new RegExp(`\\b${name}\\b`).test(text)
      )
    ).toEqual([]);
  }
);
