import type { Language } from '@komadome/core';
import type { FastifyRequest } from 'fastify';
import { getLanguage } from './getLanguage';

/** What a handler receives. Few handlers read language or ipAddress, so their headers are parsed on access. */
export class RequestView {
  constructor(
    private readonly request: FastifyRequest,
    readonly params = request.params,
    readonly query = request.query,
    readonly headers = request.headers,
    readonly body = request.body,
    readonly caller = request.caller
  ) {}

  get language(): Language {
    return getLanguage(this.request);
  }

  get ipAddress(): string {
    return this.request.ip;
  }
}
