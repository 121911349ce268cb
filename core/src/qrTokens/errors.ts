export const qrTokenErrors = {
  qr_token_unknown: {
    status: 422,
    en: "This isn't a Komadome payment code.",
    ja: 'Komadomeの精算用コードではありません。',
  },
  qr_token_wrong_purpose: {
    status: 422,
    en: 'A member card can\'t pay. Open "Show QR" in the app.',
    ja: '会員証では精算できません。アプリの「QR精算」を開いてください。',
  },
  qr_token_expired: {
    status: 422,
    en: 'That code had expired. Show the current one.',
    ja: 'コードの有効期限が切れています。最新のコードをかざしてください。',
  },
  qr_token_not_yet_valid: {
    status: 422,
    en: "That code isn't valid yet. Hold it up again.",
    ja: 'このコードはまだ有効ではありません。もう一度かざしてください。',
  },
  qr_token_used: {
    status: 409,
    en: 'That code has already been used.',
    ja: 'このコードは使用済みです。',
  },
  qr_series_ended: {
    status: 409,
    en: 'That code was closed. Show a new one.',
    ja: 'このコードは無効になりました。新しいコードを表示してください。',
  },
};
