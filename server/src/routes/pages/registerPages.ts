import type { FastifyInstance } from 'fastify';
import { PAYMENT_RETURN_PATH } from '../../workflows/payments/advancePayment';
import { getLanguage } from '../getLanguage';
import { renderPaymentReturnPage } from './paymentReturnPage';
import helmet from '@fastify/helmet';

/** Needs its own plugin scope, so that only HTML responses carry the browser security headers. */
export async function registerPages(app: FastifyInstance): Promise<void> {
  await app.register(helmet);
  app.get(PAYMENT_RETURN_PATH, { schema: { hide: true } }, (request, reply) =>
    reply
      .type('text/html; charset=utf-8')
      .send(renderPaymentReturnPage(getLanguage(request)))
  );
}
