export const lotErrors = {
  lot_not_found: {
    status: 404,
    en: "We couldn't find that parking lot.",
    ja: '駐車場が見つかりません。',
  },
  invalid_stall_no: {
    status: 400,
    en: 'Enter a stall number of 1 to 4 digits.',
    ja: '車室番号を1〜4桁の数字で入力してください。',
  },
  invalid_bbox: {
    status: 400,
    en: 'bbox must be four numbers, west,south,east,north, with west ≤ east and south ≤ north.',
    ja: 'bbox は「西,南,東,北」の順に4つの数値で指定してください。',
  },
  exit_before_entry: {
    status: 400,
    en: 'Choose an exit time after the entry time.',
    ja: '出庫時刻は入庫時刻より後にしてください。',
  },
  estimate_too_long: {
    status: 400,
    en: 'We can estimate stays of up to 31 days.',
    ja: '料金を試算できるのは31日以内の駐車です。',
  },
  tariff_unknown: {
    status: 409,
    en: "We don't have this lot's fees. Check the sign at the lot.",
    ja: 'この駐車場の料金情報はありません。現地の看板をご確認ください。',
  },
  lot_type_not_reservable: {
    status: 400,
    en: 'Only a lot of type hourly or reservable can take reservations.',
    ja: '予約を受け付けられるのは、時間貸しまたは予約専用の駐車場だけです。',
  },
  fee_rules_overlap: {
    status: 400,
    en: 'Two fee rules cover the same time.',
    ja: '料金ルールの時間帯が重複しています。',
  },
  fee_rules_required: {
    status: 400,
    en: 'A payable or reservable lot needs at least one fee rule.',
    ja: '精算または予約ができる駐車場には料金ルールが必要です。',
  },
};
