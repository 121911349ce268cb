import { PAYMENT_RETURN_LINK, type Language } from '@komadome/core';
import { renderPage } from './renderPage';

const TEXT = {
  ja: {
    title: 'アプリに戻ってください',
    body: 'お手続きの結果はKomadomeアプリに表示されます。',
    button: 'Komadomeを開く',
  },
  en: {
    title: 'Return to the app',
    body: 'The Komadome app shows the result.',
    button: 'Open Komadome',
  },
};

/** A wallet app may end in the default browser. The page claims no result, because only the processor knows it. */
export function renderPaymentReturnPage(language: Language): string {
  const { title, body, button } = TEXT[language];
  return renderPage(
    language,
    title,
    `<p>${body}</p><a class="button" href="${PAYMENT_RETURN_LINK}">${button}</a>`,
    {
      headHtml: `<meta http-equiv="refresh" content="0;url=${PAYMENT_RETURN_LINK}">`,
    }
  );
}
