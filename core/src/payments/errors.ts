export const paymentErrors = {
  idempotency_key_invalid: {
    status: 400,
    en: 'Idempotency-Key must be <sessionId>:<quoteVersion> for a parking payment.',
    ja: '駐車料金の Idempotency-Key は <sessionId>:<quoteVersion> で指定してください。',
  },
  idempotency_conflict: {
    status: 409,
    en: 'This payment was already sent with different details.',
    ja: 'このお支払いは別の内容ですでに受け付けています。',
  },
  payment_in_progress: {
    status: 409,
    en: 'A payment for this stall is already in progress.',
    ja: 'この車室は現在精算中です。',
  },
  payment_not_refundable: {
    status: 409,
    en: 'Only a completed payment can be refunded.',
    ja: '完了したお支払いのみ返金できます。',
  },
  payment_declined: {
    status: 402,
    en: 'The payment was declined. Try another payment method.',
    ja: 'お支払いが承認されませんでした。別のお支払い方法をお試しください。',
  },
  payment_cancelled: {
    status: 409,
    en: "The payment was cancelled. You haven't been charged.",
    ja: 'お支払いをキャンセルしました。料金は請求されていません。',
  },
  insufficient_funds: {
    status: 402,
    en: 'The balance is too low. Top up or try another payment method.',
    ja: '残高が不足しています。チャージするか、別のお支払い方法をお試しください。',
  },
  authentication_failed: {
    status: 402,
    en: "3D Secure verification failed. You haven't been charged.",
    ja: '本人認証（3Dセキュア）に失敗しました。料金は請求されていません。',
  },
  amount_too_large: {
    status: 422,
    en: 'This amount is too large to pay in the app. Contact the operator.',
    ja: '金額が上限を超えているため、アプリでは精算できません。管理会社へご連絡ください。',
  },
};
