import { defineMessages } from './defineMessages';

export const tickets = defineMessages({
  en: {
    title: 'Tickets',
    groups: {
      current: {
        label: 'Available',
        emptyTitle: 'No tickets to use',
        emptyMessage:
          'Partner facilities hand out parking service tickets. Add one to take it off your next fee.',
      },
      past: {
        label: 'Used or expired',
        emptyTitle: 'No used or expired tickets',
        emptyMessage: 'A ticket moves here once it is used or runs out.',
      },
    },
    states: {
      appUsable: 'Works in app',
      machineOnly: 'Machine only',
      applied: 'In use',
      used: 'Used',
      expired: 'Expired',
    },
    validUntil: 'Valid until {{date}}',
    expiresToday: 'Expires today',
    usage:
      'Choose up to {{limit}} tickets when you pay. Tap a ticket to show its code to the machine.',
    code: {
      show: "Shows the ticket's code",
      label: 'Ticket QR code',
      hint: "Hold this up to the machine's reader before you pay.",
      appHint:
        "Choose this ticket when you pay in the app, or hold it up to the machine's reader.",
    },
    add: {
      instruction: 'Scan the ticket, or type its code',
      question: 'Add this ticket?',
      claimRule: 'A ticket can be added to only one account.',
      label: 'Ticket code',
      hint: 'The 12 letters and digits printed on the ticket',
      notTicket: "This isn't the code of a Komadome parking ticket.",
      submit: 'Add ticket',
    },
  },
  ja: {
    title: '駐車サービス券',
    groups: {
      current: {
        label: '未使用',
        emptyTitle: '使えるサービス券がありません',
        emptyMessage:
          '提携施設でもらった駐車サービス券を追加すると、精算時に割引できます。',
      },
      past: {
        label: '使用済み・期限切れ',
        emptyTitle: '履歴はまだありません',
        emptyMessage: '使用済みや期限切れのサービス券がここに表示されます。',
      },
    },
    states: {
      appUsable: 'アプリ精算可',
      machineOnly: '精算機専用',
      applied: '精算中',
      used: '使用済み',
      expired: '期限切れ',
    },
    validUntil: '有効期限 {{date}}',
    expiresToday: '本日まで有効',
    usage:
      '1回の精算で{{limit}}枚まで使えます。タップすると精算機用のコードを表示します。',
    code: {
      show: 'サービス券のコードを表示します',
      label: 'サービス券のQRコード',
      hint: 'お支払いの前に精算機にかざしてください。',
      appHint:
        'アプリでの精算時に選ぶか、精算機の読み取り部にかざしてください。',
    },
    add: {
      instruction: 'QRコードを読み取るか、コードを入力',
      question: 'このサービス券を追加しますか？',
      claimRule: '追加できるのは1アカウントのみです。',
      label: 'サービス券コード',
      hint: '券面に記載の英数字12桁',
      notTicket: 'Komadomeの駐車サービス券のコードではありません。',
      submit: '追加する',
    },
  },
});
