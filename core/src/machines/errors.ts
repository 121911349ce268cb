export const machineErrors = {
  event_id_conflict: {
    status: 409,
    en: 'This eventId was already used for a different event.',
    ja: 'この eventId は別のイベントで使用済みです。',
  },
  event_time_out_of_range: {
    status: 422,
    en: "occurredAt must be at most 1 hour ahead of and 366 days behind the server's time.",
    ja: 'occurredAt はサーバー時刻の366日前から1時間後までの範囲で指定してください。',
  },
  transaction_reversed: {
    status: 409,
    en: 'The machine cancelled this payment.',
    ja: '精算機がこのお支払いを取り消しました。',
  },
  reversal_window_closed: {
    status: 409,
    en: 'A payment can be reversed for 15 minutes, and only until the car leaves.',
    ja: '取消は精算から15分以内、かつ出庫前に限り可能です。',
  },
};
