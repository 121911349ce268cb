import cors from '@fastify/cors';
import formBody from '@fastify/formbody';
import Fastify from 'fastify';
import { ZodError } from 'zod';
import {
  sendError,
  ValidationError,
} from '../../../server/src/routes/sendError';
import type { Clock } from '../../../server/src/support/Clock';
import type { FakeState } from '../fakes/FakeState';
import { FakeChargeLedger } from './FakeChargeLedger';
import { cardDetailsSchema, FakeMethodVault } from './FakeMethodVault';
import { FakePaymentProcessor } from './FakePaymentProcessor';
import { registerActionPages } from './registerActionPages';
import { registerContractRoutes } from './registerContractRoutes';

export interface RunningFakeProcessor {
  processor: FakePaymentProcessor;
  baseUrl: string;
  cardTokenUrl: string;
  close(): Promise<void>;
}

/** Listens on loopback. A port of 0 takes a free one. */
export async function startFakeProcessor(
  state: FakeState,
  clock: Clock,
  port: number
): Promise<RunningFakeProcessor> {
  const processor = new FakePaymentProcessor(
    new FakeMethodVault(
      await state.openCollection('methods'),
      await state.openCollection('registrations')
    ),
    new FakeChargeLedger(await state.openCollection('charges'), clock),
    clock
  );
  const app = Fastify({ forceCloseConnections: true });
  await app.register(cors);
  await app.register(formBody);
  app.setErrorHandler((error, request, reply) =>
    sendError(
      error instanceof ZodError
        ? new ValidationError('body', error.issues[0])
        : error,
      request,
      reply
    )
  );
  app.post('/v1/card-tokens', async ({ body }) => ({
    cardToken: await processor.vault.tokeniseCard(
      cardDetailsSchema.parse(body),
      clock.now()
    ),
  }));
  registerActionPages(app, processor);
  await app.register(
    async (scope) => registerContractRoutes(scope, processor),
    { prefix: '/v1' }
  );
  const baseUrl = await app.listen({ host: '127.0.0.1', port });
  return {
    processor,
    baseUrl,
    cardTokenUrl: `${baseUrl}/v1/card-tokens`,
    close: () => app.close(),
  };
}
