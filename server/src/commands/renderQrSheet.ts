import { formatQrPayload, type QrContent } from '@komadome/core';
import escapeHtml from 'escape-html';
import QRCode from 'qrcode';

const QUIET_ZONE_MODULES = 4;

/** Four labels fit an A4 page. A label grows with a long name and never splits across pages. */
const STYLES = `
  @page { size: A4; margin: 10mm; }
  * { box-sizing: border-box; margin: 0; }
  body { width: 190mm; margin: 0 auto; display: grid; grid-template-columns: 95mm 95mm; align-content: start; background: #fff; color: #000; font: 10pt/1.4 "BIZ UDPGothic", "Hiragino Sans", "Noto Sans CJK JP", sans-serif; }
  section { display: flex; flex-direction: column; align-items: center; justify-content: center; min-height: 136mm; padding: 5mm; border: 0.2mm dashed #888; text-align: center; overflow-wrap: anywhere; break-inside: avoid; }
  .shop { grid-column: span 2; zoom: 1.65; }
  h2 { font-size: 14pt; }
  svg { width: 66mm; height: 66mm; }
  .caption { margin-top: 3mm; }
  .value { font-size: 40pt; font-weight: 700; line-height: 1.1; }
  .instruction { font-size: 11pt; font-weight: 700; }
`;

interface QrLabel {
  content: QrContent;
  detail: { caption: string; value: string } | null;
}

export interface QrSheet {
  payee: { name: string; nameEn: string | null };
  /** Japanese text that follows the product name. */
  instruction: string;
  labels: QrLabel[];
}

async function renderLabel(
  { payee, instruction }: QrSheet,
  { content, detail }: QrLabel
): Promise<string> {
  // Level Q restores a quarter of the code, for labels that are soiled outdoors.
  const svg = await QRCode.toString(formatQrPayload(content), {
    type: 'svg',
    errorCorrectionLevel: 'Q',
    margin: QUIET_ZONE_MODULES,
  });
  const detailHtml = detail
    ? `<p class="caption">${escapeHtml(detail.caption)}</p><p class="value">${escapeHtml(detail.value)}</p>`
    : '';
  return `<section class="${content.kind}">
<h2>${escapeHtml(payee.name)}</h2><p lang="en">${escapeHtml(payee.nameEn ?? '')}</p>
${detailHtml}${svg}
<p class="instruction">Komadome${escapeHtml(instruction)}</p><p lang="en">Scan with the Komadome app to pay</p>
</section>`;
}

/** Returns a self-contained HTML document. */
export async function renderQrSheet(sheet: QrSheet): Promise<string> {
  const labelsHtml = await Promise.all(
    sheet.labels.map((label) => renderLabel(sheet, label))
  );
  return `<!doctype html>
<html lang="ja">
<head><meta charset="utf-8"><title>${escapeHtml(sheet.payee.name)}</title><style>${STYLES}</style></head>
<body>${labelsHtml.join('\n')}</body>
</html>
`;
}
