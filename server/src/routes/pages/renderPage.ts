import type { Language } from '@komadome/core';
import escapeHtml from 'escape-html';

const STYLES = `
  :root { color-scheme: dark; }
  * { box-sizing: border-box; }
  body { margin: 0; padding: 48px 20px; background: #1a1a1a; color: #fff; font: 16px/1.6 system-ui, sans-serif; }
  main { max-width: 440px; margin: 0 auto; padding: 28px 24px; border-radius: 20px; background: #2a2a2a; }
  h1 { margin: 4px 0 12px; font-size: 24px; line-height: 1.3; }
  p { color: #aaa; }
  .brand { margin: 0; color: #81b0ff; font-weight: 700; }
  .button { display: block; width: 100%; margin-top: 24px; padding: 14px; border: 0; border-radius: 12px; background: #81b0ff; color: #14213a; font: 700 18px/1.5 system-ui, sans-serif; text-align: center; text-decoration: none; }
`;

/** bodyHtml must already be escaped. */
export function renderPage(
  language: Language,
  title: string,
  bodyHtml: string
): string {
  return `<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(title)} | Komadome</title>
<style>${STYLES}</style>
</head>
<body><main><p class="brand">Komadome</p><h1>${escapeHtml(title)}</h1>${bodyHtml}</main></body>
</html>`;
}
