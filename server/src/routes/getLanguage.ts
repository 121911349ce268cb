import type { Language } from '@komadome/core';
import type { FastifyRequest } from 'fastify';

/** Japanese when it is the first choice of Accept-Language, and otherwise English. */
export function getLanguage(request: FastifyRequest): Language {
  return /^\s*ja\b/i.test(request.headers['accept-language'] ?? '')
    ? 'ja'
    : 'en';
}
