import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from '@fastify/type-provider-zod';
import type { FastifyInstance } from 'fastify';

/** Must run before the routes that it documents are registered. */
export async function registerOpenApi(
  app: FastifyInstance,
  publicUrl: string
): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: {
        title: 'Komadome API',
        version: '1',
        description:
          "An operation's tag lists the roles that may call it. Amounts are whole yen, and dates are in Asia/Tokyo.",
      },
      servers: [{ url: publicUrl }],
      components: {
        securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } },
      },
    },
    transform: jsonSchemaTransform,
  });
  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());
}
