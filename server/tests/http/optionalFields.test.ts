import { ROUTES } from '@komadome/core';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { createRouteFixture } from '../support/routeFixture';
import { buildValidRequest, sendRequest } from '../support/routeRequests';
import { setUpTestServer } from '../support/setUpTestServer';

const server = setUpTestServer({ storage: 'memory' });

function listOptionalFields(bodySchema) {
  const jsonSchema = z.toJSONSchema(bodySchema, { io: 'input' });
  const { properties, required = [] } = jsonSchema.oneOf?.[0] ?? jsonSchema;
  return Object.keys(properties).filter((name) => !required.includes(name));
}

// In a PATCH, null would mean clearing the field.
const FIELD_CASES = Object.entries(ROUTES)
  .filter(
    ([, { method, roles, body }]) =>
      body && method !== 'PATCH' && roles[0] !== 'admin'
  )
  .flatMap(([routeName, { body }]) =>
    listOptionalFields(body).map((field) => [routeName, field])
  );

test.each(FIELD_CASES)(
  '%s reads a null %s as omitted',
  async (routeName, field) => {
    const fixture = await createRouteFixture(server);
    async function sendValue(value) {
      const request = await buildValidRequest(fixture, routeName);
      const { status, error } = await sendRequest(server, {
        ...request,
        body: { ...request.body, [field]: value },
      });
      return { status, error };
    }

    expect(await sendValue(null)).toEqual(await sendValue(undefined));
  }
);
