import { toTokyoDate } from '@komadome/core';
import type { FastifyInstance } from 'fastify';
import {
  chargeRequestSchema,
  registrationRequestSchema,
} from '../../../server/src/integrations/processor/processorSchemas';
import { ApiError, requireFound } from '../../../server/src/support/ApiError';
import {
  FAKE_PROCESSOR_CREDENTIALS,
  type FakePaymentProcessor,
} from './FakePaymentProcessor';

const CHARGE_PAGE_SIZE = 500;

interface IdRoute {
  Params: { id: string; refundId: string };
}

/** The server-to-server routes of docs/processor-contract.md. */
export function registerContractRoutes(
  app: FastifyInstance,
  processor: FakePaymentProcessor
): void {
  const { vault, ledger } = processor;

  app.addHook('onRequest', async (request) => {
    if (
      request.headers.authorization !==
      `Bearer ${FAKE_PROCESSOR_CREDENTIALS.apiKey}`
    ) {
      throw new ApiError('unauthenticated');
    }
  });

  app.put<IdRoute>('/registrations/:id', ({ params, body }) =>
    vault.createRegistration(
      params.id,
      registrationRequestSchema.parse(body),
      `${app.listeningOrigin}/actions/registrations/${params.id}`
    )
  );
  app.get<IdRoute>('/registrations/:id', ({ params }) =>
    requireFound(vault.registrations.get(params.id))
  );
  app.delete<IdRoute>('/methods/:id', async ({ params }, reply) => {
    requireFound(await vault.setMethodState(params.id, 'removed'));
    return reply.status(204).send();
  });

  app.put<IdRoute>(
    '/charges/:id',
    async ({ params: { id }, body, socket }, reply) => {
      const request = chargeRequestSchema.parse(body);
      await processor.chargeHooks.beforeCharge?.(id);
      const existing = ledger.findCharge(id);
      const outcome = existing
        ? undefined
        : processor.scriptedChargeOutcomes.shift();
      if (!existing && outcome !== 'request_lost') {
        await ledger.insertCharge(id, request, {
          method: vault.methods.get(request.providerRef),
          outcome,
          actionUrl: `${app.listeningOrigin}/actions/charges/${id}`,
        });
      }
      const charge = ledger.findCharge(id);
      await processor.chargeHooks.beforeResponse?.(id);
      if (outcome === 'request_lost' || outcome === 'response_lost') {
        reply.hijack();
        socket.destroy();
      }
      return charge;
    }
  );
  app.get<IdRoute>('/charges/:id', ({ params }) =>
    requireFound(ledger.findCharge(params.id))
  );
  app.get<{ Querystring: { date: string; cursor?: string } }>(
    '/charges',
    ({ query }) => {
      const charges = ledger
        .listCharges()
        .filter((charge) => toTokyoDate(charge.createdAt) === query.date);
      const endIndex = Number(query.cursor ?? 0) + CHARGE_PAGE_SIZE;
      return {
        items: charges.slice(endIndex - CHARGE_PAGE_SIZE, endIndex),
        nextCursor: endIndex < charges.length ? String(endIndex) : null,
      };
    }
  );
  app.post<IdRoute>('/charges/:id/cancel', ({ params }) =>
    ledger.cancelCharge(params.id)
  );
  app.put<IdRoute>('/charges/:id/refunds/:refundId', ({ params }) =>
    ledger.refundCharge(
      params.id,
      params.refundId,
      () => processor.scriptedRefundStatuses.shift() ?? 'succeeded'
    )
  );
}
