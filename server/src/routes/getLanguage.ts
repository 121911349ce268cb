import type { Language } from '@komadome/core';
import type { FastifyRequest } from 'fastify';

const LANGUAGE_RANGE_PATTERN = /^(ja|en)(?:-[\w-]*)?(?:;q=([\d.]+))?$/;

/** Returns whichever of Japanese and English Accept-Language ranks higher; English when it names neither. */
export function getLanguage(request: FastifyRequest): Language {
  const header = request.headers['accept-language'] ?? '';
  let preferred = { language: 'en', quality: 0 };
  for (const range of header.toLowerCase().replace(/\s/g, '').split(',')) {
    const [, language, quality = 1] = LANGUAGE_RANGE_PATTERN.exec(range) ?? [];
    if (language && Number(quality) > preferred.quality) {
      preferred = { language, quality: Number(quality) };
    }
  }
  return preferred.language as Language;
}
