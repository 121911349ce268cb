import { defineMessages } from './defineMessages';

export const parking = defineMessages({
  en: {
    title: 'Pay parking',
    session: {
      labels: {
        accruing: 'Fee so far',
        overstay: 'Extra fee',
        paying: 'Being paid',
        paid: 'Fee settled',
      },
      since: 'Since {{time}}',
      nextIncrease: 'Goes up to {{amount}} at {{time}}',
      overstay:
        'The time to leave has passed. What you already paid is deducted.',
      payNow: 'Pay now',
    },
    nearby: {
      searching: 'Looking for lots near you…',
      permissionHint: 'See the lots within 300 m of you.',
      noFix: "Can't find your location",
      noFixHint: 'Check that location services are on.',
      none: 'No lots within 300 m',
      noneHint: 'Lots appear here as you get close.',
      retryHint: 'Tap to try again.',
      chooseOnMap: 'Choose on the map',
    },
    inaccurate: {
      note: "Your location may be off. Check the lot's name on its sign.",
      question: 'Are you parked at {{lot}}?',
      confirm: 'Yes, this lot',
    },
    stall: {
      label: 'Stall number',
      hint: 'You see the fee before anything is charged.',
      guide: 'The number is on the ground or on a plate by your car.',
      lot: 'Lot',
      lotNeeded: 'Choose a lot first.',
      submit: 'Check fee',
    },
    pay: {
      toPay: 'To pay',
      enteredAt: 'In at {{time}}',
      discount: '{{fee}} − {{discount}} in tickets',
      nextIncrease: 'Fee goes up to {{amount}} at {{time}}',
      increaseAfterHold: 'Fee goes up to {{amount}} when the hold ends',
      timeTicketValue: '{{minutes}} min free is worth {{amount}} at this lot.',
      forfeited:
        '{{amount}} of ticket value will be lost. Tickets give no change.',
      breakdown: 'Breakdown',
      priceHold: 'This price holds for {{time}}',
      holdEnded: 'The price hold ended',
      renew: 'Get the new price',
      priceChanged:
        'The price hold ended. The fee went from {{previous}} to {{amount}}.',
      priceUnchanged: "The price hold was renewed. The fee hasn't changed.",
      otherStall: 'Enter another stall',
      rangeRule:
        'With a light registration you can pay once you are within 300 m of the lot.',
    },
  },
  ja: {
    title: '駐車料金の精算',
    session: {
      labels: {
        accruing: '現在の料金',
        overstay: '追加料金',
        paying: '精算中',
        paid: '精算済み',
      },
      since: '{{time}} 入庫',
      nextIncrease: '{{time}}から {{amount}} になります',
      overstay: '出庫期限を過ぎました。精算済みの金額は差し引いています。',
      payNow: '精算する',
    },
    nearby: {
      searching: '近くの駐車場を探しています…',
      permissionHint: '300m以内の駐車場を表示します。',
      noFix: '現在地を取得できません',
      noFixHint: '位置情報サービスの設定をご確認ください。',
      none: '300m以内に駐車場がありません',
      noneHint: '駐車場に近づくとここに表示されます。',
      retryHint: 'タップして再試行',
      chooseOnMap: 'マップから選ぶ',
    },
    inaccurate: {
      note: '位置情報がずれている可能性があります。看板の駐車場名をご確認ください。',
      question: '「{{lot}}」に駐車していますか？',
      confirm: 'はい、この駐車場です',
    },
    stall: {
      label: '車室番号',
      hint: 'お支払いの前に、料金を確認できます。',
      guide: '番号は路面やプレートにあります。',
      lot: '駐車場',
      lotNeeded: '駐車場を選んでください。',
      submit: '料金を確認',
    },
    pay: {
      toPay: 'お支払い金額',
      enteredAt: '{{time}} 入庫',
      discount: '{{fee}} − サービス券 {{discount}}',
      nextIncrease: '{{time}}から駐車料金は {{amount}} になります',
      increaseAfterHold: '有効時間後の駐車料金は {{amount}} になります',
      timeTicketValue:
        '{{minutes}}分無料は、この駐車場では{{amount}}相当です。',
      forfeited: 'サービス券の{{amount}}分は無効になり、おつりは出ません。',
      breakdown: '料金の内訳',
      priceHold: 'この料金の有効時間 残り {{time}}',
      holdEnded: '料金の更新が必要です',
      renew: '最新の料金を確認',
      priceChanged:
        '有効時間を過ぎたため、料金が{{previous}}から{{amount}}に変わりました。',
      priceUnchanged: '有効時間を更新しました。料金に変更はありません。',
      otherStall: '別の車室番号を入力',
      rangeRule: 'かんたん登録の方は、駐車場から300m以内で精算できます。',
    },
  },
});
