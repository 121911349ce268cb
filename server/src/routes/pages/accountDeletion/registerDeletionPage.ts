import { ERRORS, LANGUAGES, type Language } from '@komadome/core';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { ServerContext } from '../../../ServerContext';
import { getLanguage } from '../../getLanguage';
import { reportError } from '../../sendError';
import { HTML_CONTENT_TYPE } from '../renderPage';
import {
  renderDeletionPage,
  type DeletionPageState,
} from './renderDeletionPage';
import { buildErrorState, submitDeletionForm } from './submitDeletionForm';

const DELETION_PAGE_PATH = '/account-deletion';
const ROUTE_OPTIONS = { schema: { hide: true } };

function getPageLanguage(request: FastifyRequest): Language {
  const { lang } = request.query as { lang?: unknown };
  return (
    LANGUAGES.find((language) => language === lang) ?? getLanguage(request)
  );
}

/** Serves account deletion without the app, as plain forms with no script or cookie. Needs its own plugin scope. */
export function registerDeletionPage(
  app: FastifyInstance,
  context: ServerContext
): void {
  function sendPage(
    reply: FastifyReply,
    state: DeletionPageState
  ): FastifyReply {
    return reply
      .status(state.errorCode ? ERRORS[state.errorCode].status : 200)
      .type(HTML_CONTENT_TYPE)
      .send(
        renderDeletionPage(
          state,
          getPageLanguage(reply.request),
          context.config.issuer.name
        )
      );
  }

  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    (_request, body, done) =>
      done(null, Object.fromEntries(new URLSearchParams(body)))
  );
  app.setErrorHandler((error, request, reply) =>
    sendPage(reply, buildErrorState(request.body, reportError(error, request)))
  );
  app.get(DELETION_PAGE_PATH, ROUTE_OPTIONS, (_request, reply) =>
    sendPage(reply, { step: 'phone', phone: '' })
  );
  app.post(DELETION_PAGE_PATH, ROUTE_OPTIONS, async (request, reply) => {
    // Another site's form could otherwise send SMS from each of its visitors' IP addresses.
    if (request.headers['sec-fetch-site'] === 'cross-site') {
      return sendPage(reply, {
        step: 'phone',
        phone: '',
        errorCode: 'forbidden',
      });
    }
    return sendPage(
      reply,
      await submitDeletionForm(context, request.body, {
        ipAddress: request.ip,
        language: getPageLanguage(request),
      })
    );
  });
}
