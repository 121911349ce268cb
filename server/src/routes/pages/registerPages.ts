import helmet from '@fastify/helmet';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../../ServerContext';
import { PAYMENT_RETURN_PATH } from '../../workflows/payments/advancePayment';
import { getLanguage } from '../getLanguage';
import { registerDeletionPage } from './accountDeletion/registerDeletionPage';
import { renderPaymentReturnPage } from './paymentReturnPage';
import { HTML_CONTENT_TYPE } from './renderPage';

/** Needs its own plugin scope, so that only HTML responses carry the browser security headers. */
export async function registerPages(
  app: FastifyInstance,
  context: ServerContext
): Promise<void> {
  await app.register(helmet);
  app.get(PAYMENT_RETURN_PATH, { schema: { hide: true } }, (request, reply) =>
    reply
      .type(HTML_CONTENT_TYPE)
      .send(renderPaymentReturnPage(getLanguage(request)))
  );
  await app.register(async (scope) => registerDeletionPage(scope, context));
}
