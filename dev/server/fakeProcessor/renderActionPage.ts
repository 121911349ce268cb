import { formatMethodName, formatYen, type Language } from '@komadome/core';
import escapeHtml from 'escape-html';
import type { ChargeRequest } from '../../../server/src/integrations/processor/processorSchemas';
import type { FakeMethod } from './FakeMethodVault';

const TEXT = {
  ja: {
    issuer: 'カード会社',
    verify: '本人認証（3Dセキュア）',
    link: 'Komadomeと連携しますか？',
    pay: 'お支払いの確認',
    merchant: 'ご利用先',
    card: 'カード番号',
    approve: '承認する',
    reject: '心当たりがない',
    cancel: 'キャンセル',
    closed: 'このページは無効です',
  },
  en: {
    issuer: 'Card issuer',
    verify: '3D Secure verification',
    link: 'Link with Komadome?',
    pay: 'Confirm payment',
    merchant: 'Merchant',
    card: 'Card',
    approve: 'Approve',
    reject: "This wasn't me",
    cancel: 'Cancel',
    closed: 'This page is no longer valid',
  },
};

const STYLES = `
  * { box-sizing: border-box; }
  body { display: flex; flex-direction: column; min-height: 100vh; margin: 0; background: #f3f5f9; color: #1c2430; font: 16px/1.5 system-ui, sans-serif; }
  header { padding: 16px 20px; background: #1d3f8f; color: #fff; font-size: 18px; font-weight: 700; }
  header.wallet { background: #b3263a; }
  main { display: flex; flex: 1; flex-direction: column; width: 100%; max-width: 440px; margin: 0 auto; padding: 24px 20px; }
  h1 { margin: 0 0 16px; font-size: 22px; }
  section { padding: 8px 20px; border-radius: 16px; background: #fff; box-shadow: 0 1px 4px #0002; }
  .amount { margin: 12px 0; font-size: 44px; font-weight: 700; text-align: center; }
  .row { display: flex; justify-content: space-between; gap: 16px; margin: 12px 0; }
  .row span { flex: none; color: #566072; }
  form { display: grid; gap: 12px; margin-top: auto; padding-top: 24px; }
  button { min-height: 52px; border: 1px solid #c3cad6; border-radius: 12px; background: #fff; color: inherit; font: 700 17px system-ui, sans-serif; }
  button[value=approve] { border: 0; background: #1c2430; color: #fff; }
`;

export interface ActionPageContent {
  method: FakeMethod;
  /** null for a registration. */
  chargeRequest: ChargeRequest | null;
  isOpen: boolean;
}

function renderRow(label: string, value: string): string {
  return `<p class="row"><span>${label}</span><b>${escapeHtml(value)}</b></p>`;
}

/** The 3-D Secure challenge of a card, or the approval page of a wallet. */
export function renderActionPage(
  { method: { kind, card }, chargeRequest, isOpen }: ActionPageContent,
  language: Language
): string {
  const text = TEXT[language];
  const walletTitle = chargeRequest ? text.pay : text.link;
  const title = card ? text.verify : walletTitle;
  const decisions = card
    ? (['approve', 'reject', 'cancel'] as const)
    : (['approve', 'cancel'] as const);
  const form = `<h1>${title}</h1>
    <section>
      ${chargeRequest ? `<p class="amount">${formatYen(chargeRequest.amountYen)}</p>` : ''}
      ${renderRow(text.merchant, chargeRequest?.description ?? 'Komadome')}
      ${card ? renderRow(text.card, `•••• ${card.last4}`) : ''}
    </section>
    <form method="post">${decisions.map((decision) => `<button name="decision" value="${decision}">${text[decision]}</button>`).join('')}</form>`;
  return `<!doctype html>
<html lang="${language}">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1"><title>${title}</title><style>${STYLES}</style></head>
<body>
  <header class="${card ? 'card' : 'wallet'}">${card ? text.issuer : formatMethodName({ kind, brand: null, last4: null }, language)}</header>
  <main>${isOpen ? form : `<h1>${text.closed}</h1>`}</main>
</body>
</html>`;
}
