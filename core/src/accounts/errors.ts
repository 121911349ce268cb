export const accountErrors = {
  invalid_phone: {
    status: 400,
    en: 'Enter a Japanese mobile number, like 090-1234-5678.',
    ja: '携帯電話番号を入力してください（例：090-1234-5678）。',
  },
  invalid_birth_date: {
    status: 400,
    en: 'Enter your birth date, like 1990/04/01.',
    ja: '生年月日を正しく入力してください（例：1990/04/01）。',
  },
  invalid_email: {
    status: 400,
    en: 'Enter a valid email address.',
    ja: 'メールアドレスを正しく入力してください。',
  },
  sms_code_malformed: {
    status: 400,
    en: 'Enter the 6-digit code.',
    ja: '6桁の認証コードを入力してください。',
  },
  sms_code_incorrect: {
    status: 400,
    en: "That code isn't right. Check the message and try again.",
    ja: '認証コードが違います。SMSをご確認ください。',
  },
  sms_code_expired: {
    status: 400,
    en: 'That code has expired. Request a new one.',
    ja: '認証コードの有効期限が切れました。再送信してください。',
  },
  sms_attempts_exceeded: {
    status: 429,
    en: 'Too many attempts. Request a new code.',
    ja: '入力回数の上限に達しました。認証コードを再送信してください。',
  },
  sms_resend_too_early: {
    status: 429,
    en: 'Wait 60 seconds before requesting another code.',
    ja: '再送信は60秒後にお試しください。',
  },
  sms_limit_reached: {
    status: 429,
    en: "We can't send any more codes today. Try again tomorrow.",
    ja: '本日の送信回数の上限に達しました。明日もう一度お試しください。',
  },
  sms_delivery_failed: {
    status: 503,
    en: "We couldn't send the message. Please try again.",
    ja: 'SMSを送信できませんでした。もう一度お試しください。',
  },
  phone_in_use: {
    status: 409,
    en: 'This number belongs to another account.',
    ja: 'この電話番号は別のアカウントで使われています。',
  },
  deletion_confirmation_expired: {
    status: 400,
    en: 'This confirmation is no longer valid. Verify your number again.',
    ja: '確認の有効期限が切れました。もう一度電話番号を認証してください。',
  },
  deletion_blocked_by_payment: {
    status: 409,
    en: "Your account can't be deleted while a payment is pending.",
    ja: '処理中のお支払いがあるため、退会できません。',
  },
};
