import escapeHtml from 'escape-html';
import type { DocumentRow, ReceiptDocument } from './buildReceiptDocument';

/** For A4 without page margins. Only rules and text carry meaning, because a printer may omit backgrounds. */
const PRINT_STYLES = `
@page { size: A4; margin: 0; }
* { margin: 0; box-sizing: border-box; }
body { padding: 16mm 22mm 0; color: #14213a; font: 10.5pt/1.6 'Hiragino Sans', 'Noto Sans CJK JP', sans-serif; overflow-wrap: anywhere; -webkit-print-color-adjust: exact; }
header, footer, .amount { display: flex; justify-content: space-between; align-items: flex-end; gap: 8mm; }
header { padding-bottom: 4mm; border-bottom: 2pt solid; }
h1 { font-size: 26pt; line-height: 1.3; }
.muted, th { color: #525c6e; }
.right, td { text-align: right; }
.recipient { display: flex; align-items: flex-end; gap: 3mm; min-height: 22mm; padding-top: 6mm; }
.addressee { min-width: 55%; margin-right: auto; padding: 0 2mm 1mm; border-bottom: 0.75pt solid; font-size: 15pt; }
.stamp { flex: none; padding: 0.5mm 3mm; border: 1.5pt solid; border-radius: 1mm; color: #c62828; font-size: 11pt; font-weight: bold; }
.stamps { display: flex; flex: none; flex-direction: column; gap: 2mm; margin-left: auto; text-align: center; }
.recipient:empty { min-height: 0; }
.amount { align-items: center; margin: 8mm 0 3mm; padding: 4mm 8mm; border: 0.75pt solid #b9c6dd; border-radius: 2mm; background: #f1f5fd; }
.amount strong { font-size: 30pt; }
table { width: 100%; margin-top: 7mm; border-collapse: collapse; border-top: 0.75pt solid; }
th, td { padding: 1.4mm 2mm; border-bottom: 0.5pt solid #c9cfd9; vertical-align: top; }
th { font-weight: normal; text-align: left; white-space: nowrap; }
.amounts { width: 55%; margin-left: auto; }
.total > * { border-bottom: 1.5pt solid; color: inherit; font-size: 12pt; font-weight: bold; }
footer { margin-top: 10mm; padding-top: 4mm; border-top: 0.75pt solid; break-inside: avoid; }
footer strong { flex: none; font-size: 13pt; }
`;

/** Returns '' without text. */
function renderParagraph(text: string | null, className = ''): string {
  return text ? `<p class="${className}">${escapeHtml(text)}</p>` : '';
}

function renderStamps(stamps: string[]): string {
  const stampsHtml = stamps
    .map((text) => renderParagraph(text, 'stamp'))
    .join('');
  return stampsHtml && `<div class="stamps">${stampsHtml}</div>`;
}

function renderTable(rows: DocumentRow[], className = ''): string {
  const rowsHtml = rows
    .map(
      ({ label, value, isTotal }) =>
        `<tr${isTotal ? ' class="total"' : ''}><th scope="row">${escapeHtml(label)}</th><td>${escapeHtml(value)}</td></tr>`
    )
    .join('');
  return rowsHtml && `<table class="${className}">${rowsHtml}</table>`;
}

export function renderReceiptHtml(document: ReceiptDocument): string {
  const { title, numberLine, amount } = document;
  return `<!doctype html>
<html lang="${document.language}">
<head>
<meta charset="utf-8">
<title>${escapeHtml(`${title} ${numberLine}`)}</title>
<style>${PRINT_STYLES}</style>
</head>
<body>
<header>
<div><h1>${escapeHtml(title)}</h1>${renderParagraph(document.kind, 'muted')}</div>
<div class="right">${renderParagraph(numberLine)}${renderParagraph(document.date)}</div>
</header>
<div class="recipient">${renderParagraph(document.addresseeLine, 'addressee')}${renderStamps(document.stamps)}</div>
<div class="amount">${renderParagraph(amount.label)}<strong>${escapeHtml(amount.value)}</strong></div>
${renderParagraph(document.note)}
${renderTable(document.detailRows)}
${renderTable(document.amountRows, 'amounts')}
<footer>
<strong class="muted">Komadome</strong>
<div class="right"><strong>${escapeHtml(document.issuerName)}</strong>${renderParagraph(document.registrationLine)}</div>
</footer>
</body>
</html>`;
}
