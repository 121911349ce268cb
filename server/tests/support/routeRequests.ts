import { ROUTES } from '@komadome/core';
import { randomUUID } from 'node:crypto';
import { SAMPLE_REQUEST_BUILDERS } from './sampleRequests';

/** Returns a request that succeeds, with the credential of the fixture's owner. */
export async function buildValidRequest(
  fixture,
  routeName,
  buildParts = SAMPLE_REQUEST_BUILDERS[routeName]
) {
  const { method, path, roles, headers, body } = ROUTES[routeName];
  const params = [...path.matchAll(/([\w-]+)\/:(\w+)/g)].map(
    ([, collection, paramName]) => [
      paramName,
      fixture.idsByCollection[collection] ?? randomUUID(),
    ]
  );
  return {
    method,
    path,
    credential:
      roles === 'public' ? null : fixture.credentialsByRole[roles.at(-1)],
    params: Object.fromEntries(params),
    query: {},
    headers: headers ? { 'idempotency-key': randomUUID() } : {},
    body: body && {},
    ...(await buildParts?.(fixture)),
  };
}

export function toText(value) {
  return typeof value === 'object' ? JSON.stringify(value) : String(value);
}

/** Sends any value, unlike the typed client. rawBody replaces the JSON of body. */
export async function sendRequest(
  { apiUrl },
  { method, path, credential, params, query = {}, headers, body, rawBody }
) {
  const encodeValue = (value) =>
    encodeURIComponent(toText(value).toWellFormed());
  const queryString = Object.entries(query)
    .flatMap(([key, values]) =>
      values === undefined
        ? []
        : [values].flat().map((value) => `${key}=${encodeValue(value)}`)
    )
    .join('&');
  const url = path.replace(/:(\w+)/g, (_match, key) =>
    encodeValue(params[key])
  );
  const response = await fetch(
    apiUrl + url + (queryString && `?${queryString}`),
    {
      method,
      headers: {
        'content-type': 'application/json',
        ...(credential && { authorization: `Bearer ${credential}` }),
        ...headers,
      },
      body: rawBody ?? JSON.stringify(body),
    }
  );
  const text = await response.text();
  const isJson = response.headers.get('content-type')?.includes('json');
  return {
    status: response.status,
    headers: response.headers,
    error: isJson ? JSON.parse(text)?.error : undefined,
  };
}
