export const reservationErrors = {
  slot_unavailable: {
    status: 409,
    en: 'Slot no longer available.',
    ja: 'この時間帯はすでに予約されています。',
  },
  lot_not_reservable: {
    status: 422,
    en: "This lot doesn't take reservations.",
    ja: 'この駐車場は予約に対応していません。',
  },
  reservation_off_slot: {
    status: 422,
    en: 'Reservations start and end on the hour or half hour.',
    ja: '予約は30分単位で指定してください。',
  },
  reservation_end_before_start: {
    status: 422,
    en: 'The end must be after the start.',
    ja: '終了時刻は開始時刻より後にしてください。',
  },
  reservation_in_past: {
    status: 422,
    en: 'That start time has passed.',
    ja: '開始時刻を過ぎています。',
  },
  reservation_too_far_ahead: {
    status: 422,
    en: 'You can book up to 30 days ahead.',
    ja: '予約できるのは30日先までです。',
  },
  reservation_too_long: {
    status: 422,
    en: 'A reservation can last up to 24 hours.',
    ja: '予約できるのは最長24時間です。',
  },
  reservation_price_changed: {
    status: 409,
    en: 'The price has changed. Check the new price.',
    ja: '料金が変更されました。最新の料金をご確認ください。',
  },
  free_cancellation_ended: {
    status: 409,
    en: 'Free cancellation has just ended, so your reservation was kept.',
    ja: '無料キャンセルの期限を過ぎたため、予約はそのままです。',
  },
  reservation_started: {
    status: 409,
    en: "This reservation has started and can't be cancelled.",
    ja: '開始時刻を過ぎた予約はキャンセルできません。',
  },
};
