export const parkingErrors = {
  lot_not_payable: {
    status: 422,
    en: "This lot doesn't take payment from the app.",
    ja: 'この駐車場はアプリ精算に対応していません。',
  },
  stall_empty: {
    status: 404,
    en: 'No car is parked in that stall. Check the stall number.',
    ja: 'この車室に入庫の記録がありません。車室番号をご確認ください。',
  },
  session_already_paid: {
    status: 409,
    en: 'This stall has already been paid for.',
    ja: 'この車室は精算済みです。',
  },
  session_ended: {
    status: 409,
    en: 'This car has already left the stall.',
    ja: 'この車はすでに出庫しています。',
  },
  quote_expired: {
    status: 409,
    en: 'The price has expired. Check the new price.',
    ja: '料金の有効期限が切れました。最新の料金をご確認ください。',
  },
  location_required: {
    status: 403,
    en: 'Turn on location to pay.',
    ja: '精算するには位置情報をオンにしてください。',
  },
  out_of_range: {
    status: 403,
    en: 'You need to be within 300 m of the lot to pay.',
    ja: '精算は駐車場から300m以内で行ってください。',
  },
};
