import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { getLanguage } from '../../../server/src/routes/getLanguage';
import { requireFound } from '../../../server/src/support/ApiError';
import type { FakePaymentProcessor } from './FakePaymentProcessor';
import { renderActionPage, type ActionPageContent } from './renderActionPage';

const decisionFormSchema = z.object({
  decision: z.enum(['approve', 'reject', 'cancel']),
});
type Decision = z.infer<typeof decisionFormSchema>['decision'];

const TRANS_STATUSES = { approve: 'Y', reject: 'N', cancel: null };
const CHARGE_FAILURE_CODES = {
  approve: null,
  reject: 'authentication_failed',
  cancel: 'cancelled',
};

interface UserAction extends ActionPageContent {
  returnUrl: string;
  applyDecision(decision: Decision): Promise<void>;
}

function getRegistrationAction(
  processor: FakePaymentProcessor,
  registrationId: string
): UserAction {
  const registration = requireFound(
    processor.vault.registrations.get(registrationId)
  );
  return {
    method: requireFound(processor.vault.methods.get(registration.providerRef)),
    chargeRequest: null,
    isOpen: registration.status === 'requires_action',
    returnUrl: registration.returnUrl,
    async applyDecision(decision) {
      await processor.vault.completeRegistration(
        registration,
        TRANS_STATUSES[decision]
      );
      await processor.sendWebhook({
        type: 'registration.updated',
        registrationId,
      });
    },
  };
}

function getChargeAction(
  processor: FakePaymentProcessor,
  paymentId: string
): UserAction {
  const charge = requireFound(processor.ledger.findCharge(paymentId));
  const chargeRequest = requireFound(charge.request);
  return {
    method: requireFound(
      processor.vault.methods.get(chargeRequest.providerRef)
    ),
    chargeRequest,
    isOpen: charge.status === 'requires_action',
    returnUrl: chargeRequest.returnUrl,
    applyDecision: (decision) =>
      processor.completeCharge(paymentId, CHARGE_FAILURE_CODES[decision]),
  };
}

/** The browser fake of the web view is an iframe, whose parent cannot observe a redirect. */
function renderNavigationMessage(navigationUrl: string): string {
  const message = JSON.stringify({ navigationUrl }).replaceAll('<', '\\u003c');
  return `<!doctype html><script>parent.postMessage(${message}, '*')</script>`;
}

export function registerActionPages(
  app: FastifyInstance,
  processor: FakePaymentProcessor
): void {
  app.route<{ Params: { collection: string; id: string } }>({
    method: ['GET', 'POST'],
    url: '/actions/:collection/:id',
    async handler(request, reply) {
      const getAction =
        request.params.collection === 'charges'
          ? getChargeAction
          : getRegistrationAction;
      const action = getAction(processor, request.params.id);
      reply.type('text/html; charset=utf-8');
      if (request.method === 'POST' && action.isOpen) {
        await action.applyDecision(
          decisionFormSchema.parse(request.body).decision
        );
        return request.headers['sec-fetch-dest'] === 'iframe'
          ? reply.send(renderNavigationMessage(action.returnUrl))
          : reply.redirect(action.returnUrl, 303);
      }
      // The iframe passes the web view's headers as query parameters.
      Object.assign(request.headers, request.query);
      return reply.send(renderActionPage(action, getLanguage(request)));
    },
  });
}
