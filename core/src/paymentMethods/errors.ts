export const paymentMethodErrors = {
  method_not_found: {
    status: 404,
    en: 'That payment method is no longer registered.',
    ja: 'このお支払い方法は登録されていません。',
  },
  method_required: {
    status: 422,
    en: 'Choose a payment method.',
    ja: 'お支払い方法を選択してください。',
  },
  method_expired: {
    status: 422,
    en: 'This card has expired.',
    ja: 'このカードは有効期限が切れています。',
  },
  method_revoked: {
    status: 422,
    en: 'This payment method has to be added again.',
    ja: 'このお支払い方法は再登録が必要です。',
  },
  brand_not_accepted: {
    status: 422,
    en: 'JCB, American Express and Diners Club cards can be used for parking only.',
    ja: 'JCB・American Express・Diners Clubは駐車料金の精算にのみご利用いただけます。',
  },
  amount_below_method_minimum: {
    status: 422,
    en: "The amount is below this method's minimum.",
    ja: 'このお支払い方法の最低利用額を下回っています。',
  },
  amount_above_method_maximum: {
    status: 422,
    en: "The amount is above this method's limit.",
    ja: 'このお支払い方法の利用上限額を超えています。',
  },
  method_limit_reached: {
    status: 409,
    en: 'You can register up to 20 payment methods. Delete one first.',
    ja: 'お支払い方法は20件まで登録できます。不要なものを削除してください。',
  },
  card_number_invalid: {
    status: 400,
    en: 'Check the card number.',
    ja: 'カード番号をご確認ください。',
  },
  card_expiry_invalid: {
    status: 400,
    en: 'Enter a future expiry date as MM/YY.',
    ja: '有効期限（月/年）をご確認ください。',
  },
  card_cvc_invalid: {
    status: 400,
    en: 'Check the security code.',
    ja: 'セキュリティコードをご確認ください。',
  },
  card_brand_unsupported: {
    status: 422,
    en: 'Use a Visa, Mastercard, JCB, American Express or Diners Club card.',
    ja: 'Visa・Mastercard・JCB・American Express・Diners Clubのカードをご利用ください。',
  },
  card_token_invalid: {
    status: 422,
    en: 'The card details have timed out. Enter them again.',
    ja: 'カード情報の有効時間が切れました。もう一度入力してください。',
  },
  card_funding_unknown: {
    status: 422,
    en: "We couldn't confirm that this is a credit card. Try another card.",
    ja: 'クレジットカードであることを確認できませんでした。別のカードをお試しください。',
  },
  three_ds_not_enrolled: {
    status: 422,
    en: 'Set up 3D Secure with your card issuer, then add the card again.',
    ja: 'カード会社で本人認証サービス（3Dセキュア）を設定してから、もう一度登録してください。',
  },
  three_ds_unavailable: {
    status: 422,
    en: "3D Secure isn't available right now. Please try again.",
    ja: '本人認証（3Dセキュア）を一時的に利用できません。もう一度お試しください。',
  },
  three_ds_failed: {
    status: 422,
    en: "3D Secure verification failed, so the card wasn't registered.",
    ja: '本人認証（3Dセキュア）に失敗したため、カードを登録できませんでした。',
  },
  registration_cancelled: {
    status: 409,
    en: 'That was cancelled, and nothing was added.',
    ja: '登録をキャンセルしました。',
  },
  registration_declined: {
    status: 422,
    en: 'The provider declined this payment method, so nothing was added.',
    ja: '決済会社の承認が得られなかったため、登録できませんでした。',
  },
  processor_unavailable: {
    status: 503,
    en: "The payment service isn't responding. Please try again.",
    ja: '決済サービスに接続できません。もう一度お試しください。',
  },
  card_funding_not_accepted: {
    status: 422,
    en: "Debit and prepaid cards can't be registered.",
    ja: 'デビットカード・プリペイドカードは登録できません。',
  },
};
