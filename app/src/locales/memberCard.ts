import { defineMessages } from './defineMessages';

export const memberCard = defineMessages({
  en: {
    holder: '{{name}}',
    brightness: 'Max brightness',
    codes: { qrCode: 'Member QR code', barcode: 'Member barcode' },
    enlarge: { qrCode: 'Enlarge QR code', barcode: 'Enlarge barcode' },
    instruction: 'Hold this up to the reader',
    copy: 'Copy member number {{memberNo}}',
    copied: 'Number copied',
    balance: 'Points balance',
    earnedAt: 'Earned at {{name}}',
    earned: 'Added to your balance',
    cached: {
      title: 'Card as of {{time}}',
      message: 'It works offline until {{date}}\u00a0{{time}}.',
    },
    unavailable:
      'Connect once to refresh your card. It then works for {{hours}} hours without a signal.',
    history: {
      title: 'Points history',
      rate: '1 pt for every {{amount}}',
      chart: 'Last {{monthCount}} months',
      emptyTitle: 'No points yet',
      emptyMessage:
        'Earn 1 pt for every {{amount}} when you pay with the app or show your card at a partner facility.',
      reasons: {
        parking: 'Parking',
        shop: 'Shop payment',
        reservation: 'Reservation',
        facility: 'Card shown',
        refund: 'Refund',
      },
    },
    benefits: {
      title: 'Benefits',
      summary: 'Offers at partner facilities',
      nearestFirst: 'Nearest first',
      all: 'All offers',
      sortByDistance: 'See the nearest offers first',
      everyFacility: 'Every partner facility',
      showCard: 'Show my card',
      emptyTitle: 'No offers right now',
      emptyMessage:
        'You still earn points when you show your card at a partner facility.',
    },
  },
  ja: {
    holder: '{{name}}\u00a0様',
    brightness: '明るさ最大',
    codes: { qrCode: '会員QRコード', barcode: '会員バーコード' },
    enlarge: { qrCode: 'QRコードを拡大', barcode: 'バーコードを拡大' },
    instruction: '読み取り機にかざしてください',
    copy: '会員番号 {{memberNo}} をコピー',
    copied: 'コピーしました',
    balance: 'ポイント残高',
    earnedAt: '{{name}}で獲得しました',
    earned: 'ポイントを獲得しました',
    cached: {
      title: '{{time}} 時点の会員証',
      message: '{{date}} {{time}} まで圏外でも使えます。',
    },
    unavailable:
      '通信できる場所で会員証を更新してください。更新後{{hours}}時間は圏外でも表示できます。',
    history: {
      title: 'ポイント履歴',
      rate: '{{amount}}ごとに1ポイント',
      chart: '直近{{monthCount}}か月',
      emptyTitle: 'ポイント履歴はまだありません',
      emptyMessage:
        'アプリでのお支払いや提携施設での会員証のご提示で、{{amount}}ごとに1ポイントたまります。',
      reasons: {
        parking: '駐車料金',
        shop: 'お店で支払い',
        reservation: '駐車場予約',
        facility: '会員証提示',
        refund: '返金による取消',
      },
    },
    benefits: {
      title: '会員優待',
      summary: '提携施設の割引・特典',
      nearestFirst: '現在地から近い順',
      all: 'すべての優待',
      sortByDistance: '近くの優待から順に表示します',
      everyFacility: 'すべての提携施設',
      showCard: '会員証を表示',
      emptyTitle: '現在ご利用いただける優待はありません',
      emptyMessage:
        '提携施設で会員証をご提示いただくと、ポイントがたまります。',
    },
  },
});
