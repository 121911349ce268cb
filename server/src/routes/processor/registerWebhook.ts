import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../../ServerContext';
import { handleProcessorEvent } from '../../workflows/payments/handleProcessorEvent';

export const WEBHOOK_PATH = '/webhooks/processor';

/** Needs its own plugin scope, because the signature covers the unparsed body. */
export function registerWebhook(
  app: FastifyInstance,
  context: ServerContext
): void {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'string' }, (_request, body, done) =>
    done(null, body)
  );
  app.post<{ Body?: string }>(
    WEBHOOK_PATH,
    { schema: { hide: true } },
    async ({ body = '', headers }) => {
      const event = context.paymentProcessor.parseWebhook(
        body,
        headers as Record<string, string>
      );
      if (event) {
        await handleProcessorEvent(context, event);
      }
      return {};
    }
  );
}
