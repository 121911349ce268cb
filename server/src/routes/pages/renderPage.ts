import type { Language } from '@komadome/core';
import escapeHtml from 'escape-html';
import { PAGE_STYLES } from './pageStyles';

export const HTML_CONTENT_TYPE = 'text/html; charset=utf-8';

/** Every ...Html argument must already be escaped. */
export function renderPage(
  language: Language,
  title: string,
  bodyHtml: string,
  { headHtml = '', headerHtml = '' } = {}
): string {
  return `<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<link rel="icon" href="data:,">
<title>${escapeHtml(title)} | Komadome</title>
<style>${PAGE_STYLES}</style>${headHtml}
</head>
<body><main><header><span class="brand">Komadome</span>${headerHtml}</header><h1>${escapeHtml(title)}</h1>${bodyHtml}</main></body>
</html>`;
}
