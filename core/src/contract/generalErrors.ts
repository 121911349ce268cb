export const generalErrors = {
  invalid_request: {
    status: 400,
    en: 'The request is not valid.',
    ja: 'リクエストの内容が正しくありません。',
  },
  malformed_json: {
    status: 400,
    en: 'The request body is not valid JSON.',
    ja: 'リクエストのJSONが正しくありません。',
  },
  invalid_cursor: {
    status: 400,
    en: 'The list position is not valid. Reload the list.',
    ja: '一覧の位置が正しくありません。再読み込みしてください。',
  },
  text_required: {
    status: 400,
    en: 'Fill in this field.',
    ja: '入力してください。',
  },
  text_too_long: {
    status: 400,
    en: 'This is too long.',
    ja: '文字数が多すぎます。',
  },
  text_invalid_characters: {
    status: 400,
    en: "This has characters that can't be used.",
    ja: '使用できない文字が含まれています。',
  },
  unauthenticated: {
    status: 401,
    en: 'Please sign in again.',
    ja: 'もう一度ログインしてください。',
  },
  forbidden: {
    status: 403,
    en: "You don't have access to this.",
    ja: 'この操作は許可されていません。',
  },
  full_membership_required: {
    status: 403,
    en: 'Upgrade to full member to use this.',
    ja: 'ご利用には本会員登録が必要です。',
  },
  not_found: {
    status: 404,
    en: "We couldn't find that.",
    ja: '該当する情報が見つかりません。',
  },
  body_too_large: {
    status: 413,
    en: 'The request body is too large.',
    ja: 'リクエストのサイズが大きすぎます。',
  },
  unsupported_media_type: {
    status: 415,
    en: 'Send the body as application/json.',
    ja: 'application/json 形式で送信してください。',
  },
  rate_limited: {
    status: 429,
    en: 'Too many requests. Try again in a minute.',
    ja: 'アクセスが集中しています。少し待ってからお試しください。',
  },
  internal_error: {
    status: 500,
    en: 'Something went wrong. Please try again.',
    ja: 'エラーが発生しました。もう一度お試しください。',
  },
  service_unavailable: {
    status: 503,
    en: 'The service is busy. Please try again shortly.',
    ja: 'ただいま混み合っています。しばらくしてからお試しください。',
  },
};
