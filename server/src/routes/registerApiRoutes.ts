import {
  errorResponseSchema,
  ROUTES,
  type RouteDefinition,
  type RouteName,
} from '@komadome/core';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { ServerContext } from '../ServerContext';
import { ApiError, requireFound } from '../support/ApiError';
import {
  authenticateCaller,
  type Caller,
} from '../workflows/accounts/authenticateCaller';
import { HANDLERS } from './handlerTable';
import { RequestView } from './RequestView';
import { ValidationError } from './sendError';

declare module 'fastify' {
  interface FastifyRequest {
    caller: Caller | null;
  }
}

async function authorizeRequest(
  context: ServerContext,
  request: FastifyRequest,
  roles: Exclude<RouteDefinition['roles'], 'public'>
): Promise<void> {
  const credential = /^Bearer +(\S+)$/i.exec(
    request.headers.authorization ?? ''
  )?.[1];
  const caller = await authenticateCaller(
    context,
    requireFound(credential, 'unauthenticated')
  );
  if (!roles.includes(caller.role)) {
    throw new ApiError(
      caller.role === 'light' && roles.includes('full')
        ? 'full_membership_required'
        : 'forbidden'
    );
  }
  request.caller = caller;
}

function registerRoute(
  app: FastifyInstance,
  context: ServerContext,
  name: RouteName
): void {
  const {
    method,
    path,
    summary,
    roles,
    query,
    response,
    ...requestSchemas
  }: RouteDefinition = ROUTES[name];
  const handleRequest = HANDLERS[name] as (
    request: object,
    context: ServerContext
  ) => unknown;
  app.route({
    method,
    url: path,
    schema: {
      ...requestSchemas,
      ...(query && { querystring: query }),
      response: { 200: response, default: errorResponseSchema },
      operationId: name,
      summary,
      tags: [roles === 'public' ? roles : roles.join(', ')],
      security: roles === 'public' ? [] : [{ bearer: [] }],
    },
    onRequest:
      roles === 'public'
        ? []
        : [(request) => authorizeRequest(context, request, roles)],
    async handler(request, reply) {
      const result = await handleRequest(new RequestView(request), context);
      // A Buffer is JSON that the handler has serialised, and Fastify sends it as it is.
      if (Buffer.isBuffer(result)) {
        reply.type('application/json; charset=utf-8');
      }
      return result;
    },
  });
}

/** Registers every route of the route table, with its schemas, roles and handler. */
export function registerApiRoutes(
  app: FastifyInstance,
  context: ServerContext
): void {
  app.decorateRequest('caller', null);
  app.setValidatorCompiler<z.ZodType>(({ schema, httpPart }) => {
    const compiledSchema = z.compile(schema);
    return (input) => {
      const { data, error } = compiledSchema.safeParse(input ?? {});
      return error
        ? { error: new ValidationError(httpPart, error.issues[0]) }
        : { value: data };
    };
  });
  app.setSerializerCompiler<z.ZodType>(({ schema }) => {
    const compiledSchema = z.compile(schema);
    return (output) => JSON.stringify(compiledSchema.parse(output));
  });
  // HTTP clients commonly send a Content-Type on requests that have no body.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => parseJson(request, body || '{}', done)
  );
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) =>
    done(body.length > 0 ? new ApiError('unsupported_media_type') : null, {})
  );
  (Object.keys(ROUTES) as RouteName[]).forEach((name) =>
    registerRoute(app, context, name)
  );
}
