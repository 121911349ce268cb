import { defineMessages } from './defineMessages';

export const machinePayment = defineMessages({
  en: {
    title: 'Show QR at machine',
    instruction: "Hold this up to the machine's reader",
    codeLabel: 'Payment QR code',
    newCodeIn: 'New code in',
    waiting: 'Waiting for the machine…',
    refused: 'Not charged',
    offlineWithCode:
      "You're offline, but this code still works. The result appears when you reconnect.",
    offline: 'A new code appears as soon as you are back online.',
    inaccurate:
      'Your location may be off. The code works only within 300 m of where your phone thinks you are.',
    noMethod: {
      title: 'Add a way to pay',
      message:
        'Your code appears here as soon as you add a card or link a wallet.',
    },
    location: {
      update: 'Update my location',
      message: 'With a light registration you can pay within 300 m of the lot.',
      unavailable:
        'Check that location services are on, or move to where the sky is visible.',
    },
    ended: {
      title: 'This code was closed',
      message: 'A newer code was shown, perhaps on another device.',
      action: 'Show a new code',
    },
    failed: "Couldn't show a code",
  },
  ja: {
    title: '精算機でQR精算',
    instruction: '精算機の読み取り部にかざしてください',
    codeLabel: '精算用QRコード',
    newCodeIn: 'コードの更新まで',
    waiting: '読み取りを待っています…',
    refused: '精算されていません',
    offlineWithCode:
      'オフラインですが、このコードは使えます。結果は接続が戻りしだい表示します。',
    offline: '接続が戻ると、自動で新しいコードを表示します。',
    inaccurate:
      '位置情報がずれている可能性があります。コードは現在地から300m以内の精算機でのみ使えます。',
    noMethod: {
      title: 'お支払い方法を登録',
      message: 'カードかコード決済を登録すると、ここにQRコードが表示されます。',
    },
    location: {
      update: '現在地を更新',
      message: 'かんたん登録では、駐車場から300m以内で精算できます。',
      unavailable:
        '端末の位置情報サービスがオンか確認するか、空の見える場所へ移動してください。',
    },
    ended: {
      title: 'このコードは無効になりました',
      message: '別の端末などで新しいコードが表示されました。',
      action: '新しいコードを表示',
    },
    failed: 'コードを表示できませんでした',
  },
});
