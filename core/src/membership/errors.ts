export const membershipErrors = {
  member_card_unknown: {
    status: 422,
    en: "This isn't a valid Komadome member card.",
    ja: '有効なKomadomeの会員証ではありません。',
  },
  member_card_expired: {
    status: 422,
    en: 'This code is out of date. Open the Card tab with a connection.',
    ja: 'コードの有効期限が切れています。通信できる状態で会員証を開き直してください。',
  },
  facility_not_partner: {
    status: 422,
    en: 'lotId must be a partner facility.',
    ja: 'lotId には提携施設を指定してください。',
  },
};
