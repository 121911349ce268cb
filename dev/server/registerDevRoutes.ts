import { phoneSchema, SECOND_MS } from '@komadome/core';
import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import type { KomadomeServer } from '../../server/src/createServer';
import { toLot } from '../../server/src/modules/lots/lots';
import { ValidationError } from '../../server/src/routes/sendError';
import { signInVerifiedPhone } from '../../server/src/workflows/accounts/signIn';
import { CHARGE_OUTCOMES } from '../testData';
import type { FakePaymentProcessor } from './fakeProcessor/FakePaymentProcessor';
import type { FakeClock } from './fakes/FakeClock';
import type { FakeSmsGateway } from './fakes/FakeSmsGateway';

const MAX_ADVANCE_SECONDS = 1e9;
const CATALOG_LIMIT = 200;

export interface Fakes {
  clock: FakeClock;
  smsGateway: FakeSmsGateway;
  processor: FakePaymentProcessor;
}

function parseInput<Shape extends z.ZodRawShape>(
  input: unknown,
  shape: Shape
): z.infer<z.ZodObject<Shape>> {
  const result = z.object(shape).safeParse(input);
  if (!result.success) {
    throw new ValidationError('body', result.error.issues[0]);
  }
  return result.data;
}

export function registerDevRoutes(
  { app, context, jobScheduler }: KomadomeServer,
  { clock, smsGateway, processor }: Fakes
): void {
  app.get('/dev/sms', ({ query }) => ({
    items: smsGateway.listMessages(
      parseInput(query, { phone: phoneSchema.optional() }).phone
    ),
  }));

  app.post('/dev/sign-in', ({ body }) =>
    signInVerifiedPhone(
      context,
      parseInput(body, { phone: phoneSchema }).phone,
      { installationId: randomUUID() }
    )
  );

  app.get('/dev/catalog', async () => ({
    lots: (
      await context.store.lots.findMany(
        {},
        { orderBy: ['id'], limit: CATALOG_LIMIT }
      )
    ).map(toLot),
    shops: await context.store.shops.findMany(
      {},
      { orderBy: ['id'], limit: CATALOG_LIMIT }
    ),
  }));

  app.post('/dev/clock', async ({ body }) => {
    await clock.advance(
      parseInput(body, {
        advanceSeconds: z.number().min(0).max(MAX_ADVANCE_SECONDS),
      }).advanceSeconds * SECOND_MS
    );
    await jobScheduler.runAllJobs();
    return { now: clock.now() };
  });

  app.get('/dev/processor/charges', () => ({
    items: processor.ledger.summariseCharges(),
  }));

  app.post('/dev/processor/outcomes', ({ body }) => {
    const { outcome } = parseInput(body, { outcome: z.enum(CHARGE_OUTCOMES) });
    processor.scriptedChargeOutcomes.splice(0, Infinity, outcome);
    return { outcome };
  });

  app.post('/dev/processor/completions', async ({ body }) => {
    const { paymentId, failureCode } = parseInput(body, {
      paymentId: z.guid(),
      failureCode: z.enum(['declined', 'insufficient_funds']).optional(),
    });
    await processor.completeCharge(paymentId, failureCode);
    return {};
  });

  app.post('/dev/processor/revocations', async ({ body }) => {
    await processor.revokeMethod(
      parseInput(body, { providerRef: z.string() }).providerRef
    );
    return {};
  });

  app.post('/dev/pdf', async ({ body }, reply) => {
    // Loaded on demand, because Playwright takes longer to import than the server takes to start.
    const { printPdf } = await import('./printPdf');
    const pdf = await printPdf(parseInput(body, { html: z.string() }).html);
    return reply.type('application/pdf').send(pdf);
  });
}
