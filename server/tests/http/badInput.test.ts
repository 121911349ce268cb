import { isErrorCode, ROUTES } from '@komadome/core';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { generatePhone } from '../../../dev/testing/createScenarios';
import { WEBHOOK_PATH } from '../../src/routes/processor/registerWebhook';
import { BAD_BODIES, generateBadValues } from '../support/badValues';
import { createRouteFixture } from '../support/routeFixture';
import {
  buildValidRequest,
  sendRequest,
  toText,
} from '../support/routeRequests';
import { ALTERNATIVE_REQUEST_BUILDERS } from '../support/sampleRequests';
import { setUpTestServer } from '../support/setUpTestServer';

const ROUTE_CASES = [
  ...Object.keys(ROUTES).map((routeName) => ({ routeName })),
  ...Object.entries(ALTERNATIVE_REQUEST_BUILDERS).map(
    ([routeName, buildParts]) => ({ routeName, buildParts })
  ),
].map((routeCase, index) => ({ ...routeCase, seed: index * 1000 }));

const server = setUpTestServer();

function listPaths(value, prefix) {
  return Object.entries(typeof value === 'object' ? (value ?? {}) : {}).flatMap(
    ([key, child]) => [[...prefix, key], ...listPaths(child, [...prefix, key])]
  );
}

/** Returns the path of every field that request holds or that the route's schemas declare. */
function listFieldPaths(route, request) {
  const fieldPaths = ['params', 'query', 'headers', 'body']
    .filter((part) => route[part])
    .flatMap((part) => {
      const { properties = {} } = z.toJSONSchema(route[part], { io: 'input' });
      const declaredFields = Object.keys(properties).map((key) => [key, null]);
      return listPaths(
        { ...Object.fromEntries(declaredFields), ...request[part] },
        [part]
      );
    });
  return route.body ? [...fieldPaths, ['body']] : fieldPaths;
}

function replaceField(request, fieldPath, value) {
  const copy = structuredClone(request);
  const parent = fieldPath.slice(0, -1).reduce((node, key) => node[key], copy);
  // fetch refuses any other character in a header.
  parent[fieldPath.at(-1)] =
    fieldPath[0] === 'headers'
      ? toText(value).replace(/[^\x20-\x7e]/g, '\xff')
      : value;
  return copy;
}

/** Moves every timestamp together, which passes the checks that compare two fields. */
function moveTimestamps(request, date, offset) {
  return JSON.parse(
    JSON.stringify(request).replace(
      /[\d-]{10}(T[\d:.]+)Z/g,
      `${date}$1${offset}`
    )
  );
}

function isWellFormedResponse({ status, error }) {
  return status === 200 || (status < 500 && isErrorCode(error?.code));
}

test.each(ROUTE_CASES)(
  '$routeName answers a bad value in any field with no 5xx (seed $seed)',
  async ({ routeName, buildParts, seed }) => {
    const fixture = await createRouteFixture(server);
    let request = await buildValidRequest(fixture, routeName, buildParts);
    const failures = [];

    for (const [index, fieldPath] of listFieldPaths(
      ROUTES[routeName],
      request
    ).entries()) {
      for (const value of generateBadValues(seed + index)) {
        const response = await sendRequest(
          server,
          replaceField(request, fieldPath, value)
        );
        if (!isWellFormedResponse(response)) {
          failures.push(
            `${response.status} ${fieldPath.join('.')}=${JSON.stringify(value)}`
          );
        }
        if (response.status === 200) {
          request = await buildValidRequest(fixture, routeName, buildParts);
        }
      }
    }
    // A value that was accepted must not break a later read or job.
    for (const [readName, { method }] of Object.entries(ROUTES)) {
      if (method === 'GET' && request.body) {
        const response = await sendRequest(
          server,
          await buildValidRequest(fixture, readName)
        );
        if (!isWellFormedResponse(response)) {
          failures.push(`${response.status} ${readName}`);
        }
      }
    }
    await server.jobScheduler.runAllJobs();

    expect(failures).toEqual([]);
  }
);

test.each(Object.keys(ROUTES))(
  '%s answers extreme dates and malformed bodies, URLs and headers with no 5xx',
  async (routeName) => {
    const request = await buildValidRequest(
      await createRouteFixture(server),
      routeName
    );
    const mutations = [
      moveTimestamps(request, '0000-01-01', '+23:30'),
      moveTimestamps(request, '9999-12-31', '-23:30'),
      moveTimestamps(request, '2999-12-31', '-23:30'),
      moveTimestamps(request, '1900-01-01', 'Z'),
      ...(request.method === 'GET' ? [] : BAD_BODIES).map((rawBody) => ({
        rawBody,
      })),
      ...['%', '%E0%A4%A', '%ED%A0%80', '%00'].flatMap((text) => [
        { path: request.path.replace(/:\w+|$/, text) },
        {
          path: `${request.path}?${text}=1&cursor=${text}&q=${text}`,
          query: {},
        },
      ]),
      ...['content-type', 'accept-language', 'authorization'].flatMap((name) =>
        ['', ';;q=,\xff', 'text/plain', `Bearer ${'a'.repeat(4000)}`].map(
          (value) => ({
            headers: { ...request.headers, [name]: value },
          })
        )
      ),
    ];
    const failures = [];

    for (const mutation of mutations) {
      const response = await sendRequest(server, { ...request, ...mutation });
      if (!isWellFormedResponse(response)) {
        failures.push(
          `${response.status} ${JSON.stringify(mutation).slice(0, 200)}`
        );
      }
    }

    expect(failures).toEqual([]);
  }
);

test.each(['/account-deletion', WEBHOOK_PATH])(
  '%s answers bad forms and bodies with no 5xx',
  async (path) => {
    const forms = ['send', 'verify', 'delete'].flatMap((intent) =>
      ['intent', 'phone', 'verificationCode', 'deletionToken'].flatMap(
        (field) =>
          generateBadValues(1).map(
            (value) =>
              new URLSearchParams({
                intent,
                phone: generatePhone(),
                [field]: toText(value),
              })
          )
      )
    );

    for (const contentType of [
      'application/x-www-form-urlencoded',
      'application/json',
    ]) {
      for (const rawBody of [...forms, ...BAD_BODIES]) {
        const { status } = await sendRequest(server, {
          method: 'POST',
          path,
          rawBody,
          headers: { 'content-type': contentType },
        });
        expect(status).toBeLessThan(500);
      }
    }
  }
);
