import { ERRORS, ROUTES } from '@komadome/core';
import { describe, expect, test } from 'vitest';
import { requestJson } from '../../../dev/createApiCaller';
import { sendRequest } from '../support/routeRequests';
import { setUpTestServer } from '../support/setUpTestServer';

const SMS_REQUEST = { method: 'POST', path: '/auth/sms/send' };

describe('errors', () => {
  const server = setUpTestServer();

  test.each([
    [400, 'malformed_json', { rawBody: '{"phone":' }],
    [413, 'body_too_large', { body: { phone: '0'.repeat(65_536) } }],
    [
      415,
      'unsupported_media_type',
      { body: {}, headers: { 'content-type': 'text/plain' } },
    ],
    [404, 'not_found', { path: '/unknown', body: {} }],
    [400, 'invalid_request', { path: '/payments/%E0%A4%A/cancel' }],
  ])('answers %i %s', async (status, code, fields) => {
    expect(
      await sendRequest(server, { ...SMS_REQUEST, ...fields })
    ).toMatchObject({
      status,
      error: { code, message: ERRORS[code].en },
    });
  });

  test.each(['application/json', 'application/x-www-form-urlencoded'])(
    'accepts an empty body of type %s',
    async (contentType) => {
      const { token } = await server.createUser();

      const { status } = await sendRequest(server, {
        method: 'POST',
        path: '/auth/sign-out',
        rawBody: '',
        headers: {
          authorization: `Bearer ${token}`,
          'content-type': contentType,
        },
      });

      expect(status).toBe(200);
    }
  );

  test('names the field that failed validation', async () => {
    const { error } = await sendRequest(server, {
      method: 'POST',
      path: '/auth/sms/verify',
      body: { phone: '09012345678', verificationCode: '123456', device: {} },
    });

    expect(error.field).toBe('device.installationId');
    expect(error.message).toContain(error.field);
  });

  test('refuses a cursor that the server did not issue', async () => {
    await expect(
      server.admin('listOperatorPayments', { query: { cursor: '1_1' } })
    ).rejects.toMatchObject({ status: 400, code: 'invalid_cursor' });
  });

  test.each([
    ['', 'en'],
    ['ja', 'ja'],
    ['JA-jp', 'ja'],
    ['jam', 'en'],
    ['en-US,en;q=0.9,ja;q=0.8', 'en'],
    ['zh-CN, ja;q=0.9, en;q=0.8', 'ja'],
    ['en;q=0.5, ja', 'ja'],
    ['ja;q=0', 'en'],
  ])('Accept-Language %j gets the %s message', async (header, language) => {
    const { error, headers } = await sendRequest(server, {
      path: '/me',
      headers: { 'accept-language': header },
    });

    expect(error.message).toBe(ERRORS.unauthenticated[language]);
    expect(headers.get('www-authenticate')).toBe('Bearer');
  });
});

describe('the rate limit', () => {
  const server = setUpTestServer({
    storage: 'memory',
    config: { requestsPerMinutePerIpAddress: 2 },
  });

  test('counts failed authentication, and also covers the web pages', async () => {
    await sendRequest(server, { path: '/me' });
    await sendRequest(server, { path: '/me' });

    const { error, headers } = await sendRequest(server, { path: '/config' });

    expect(error.code).toBe('rate_limited');
    expect(headers.has('retry-after')).toBe(true);
    expect(
      await sendRequest(server, { path: '/account-deletion' })
    ).toMatchObject({ status: 429, error: undefined });
  });
});

describe('the OpenAPI document', () => {
  const server = setUpTestServer({ storage: 'memory' });

  test('gives every body field and parameter of every route a type', async () => {
    const { paths } = await requestJson(`${server.apiUrl}/openapi.json`);

    for (const [routeName, { method, path, body }] of Object.entries(ROUTES)) {
      const {
        operationId,
        requestBody,
        parameters = [],
      } = paths[path.replace(/:(\w+)/g, '{$1}')][method.toLowerCase()];
      const bodySchema = requestBody?.content['application/json'].schema ?? {};
      const bodyFields = (bodySchema.oneOf ?? [bodySchema]).flatMap(
        ({ properties = {} }) => Object.values(properties)
      );
      expect([operationId, bodyFields.length > 0]).toEqual([
        routeName,
        Boolean(body),
      ]);
      for (const schema of [
        ...bodyFields,
        ...parameters.map((parameter) => parameter.schema),
      ]) {
        expect(`${routeName} ${JSON.stringify(schema)}`).toContain('"type"');
      }
    }
  });
});
