import { defineMessages } from './defineMessages';

export const home = defineMessages({
  en: {
    shortcuts: {
      MachinePayment: 'Show QR',
      ScanCode: 'Scan',
      Tickets: 'Tickets',
      Reservations: 'Reserve',
    },
    idle: {
      title: 'Parked? Pay from here',
      message: 'No coins, no queue at the machine.',
      enterStall: 'Enter stall number',
      findParking: 'Find parking',
    },
    offline: "You're offline. Fees may be out of date.",
    refreshFailed: "Couldn't update your parking. We keep trying.",
    paying: 'A payment for this stall is in progress.',
    viewPayment: 'View payment',
    dismiss: {
      label: 'Stop showing {{stall}}',
      title: 'Stop showing this car?',
      message:
        "This doesn't pay or cancel any fee. Enter the stall number to see it again.",
      confirm: 'Stop showing',
    },
    otherSessions: 'Also parked',
    nearby: 'Pay nearby',
    shop: { title: 'Pay at a shop', hint: 'Scan the code at the register' },
  },
  ja: {
    shortcuts: {
      MachinePayment: 'QR精算',
      ScanCode: '読み取り',
      Tickets: 'サービス券',
      Reservations: '予約',
    },
    idle: {
      title: '駐車したら、スマホで精算',
      message: '精算機に並ばず、その場で支払えます。',
      enterStall: '車室番号を入力',
      findParking: '駐車場を探す',
    },
    offline: 'オフラインです。表示中の料金は最新でない場合があります。',
    refreshFailed: '駐車状況を更新できませんでした。自動で再試行します。',
    paying: 'この車室のお支払いを処理しています。',
    viewPayment: 'お支払い状況を見る',
    dismiss: {
      label: '{{stall}}を非表示にする',
      title: '非表示にしますか？',
      message:
        '非表示にしても、精算や料金の取消は行われません。車室番号を入力すると再び表示できます。',
      confirm: '非表示にする',
    },
    otherSessions: 'ほかの駐車',
    nearby: '近くの駐車場で精算',
    shop: { title: 'お店で支払う', hint: 'レジのQRを読み取る' },
  },
});
