export const ticketErrors = {
  ticket_code_malformed: {
    status: 400,
    en: 'Enter the 12-character code on the ticket.',
    ja: 'サービス券に記載の12桁のコードを入力してください。',
  },
  ticket_value_invalid: {
    status: 400,
    en: 'Give either valueYen or valueMinutes.',
    ja: 'valueYen と valueMinutes のどちらか一方を指定してください。',
  },
  too_many_tickets: {
    status: 400,
    en: 'You can use up to 3 tickets for one payment.',
    ja: 'サービス券は1回の精算につき3枚まで使えます。',
  },
  ticket_repeated: {
    status: 400,
    en: 'The same ticket was given twice.',
    ja: '同じサービス券が重複しています。',
  },
  ticket_not_found: {
    status: 404,
    en: "We couldn't find that ticket.",
    ja: 'サービス券が見つかりません。',
  },
  ticket_already_claimed: {
    status: 409,
    en: 'This ticket has already been added to an account.',
    ja: 'このサービス券はすでに登録されています。',
  },
  ticket_applied: {
    status: 409,
    en: 'This ticket is being used for another payment.',
    ja: 'このサービス券は別の精算で使用中です。',
  },
  ticket_used: {
    status: 409,
    en: 'This ticket has already been used.',
    ja: 'このサービス券は使用済みです。',
  },
  ticket_expired: {
    status: 422,
    en: 'This ticket has expired.',
    ja: 'このサービス券は有効期限が切れています。',
  },
  ticket_machine_only: {
    status: 422,
    en: 'Use this ticket at the machine.',
    ja: 'このサービス券は精算機でご利用ください。',
  },
};
