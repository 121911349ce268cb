import { defineMessages } from './defineMessages';

export const paymentMethods = defineMessages({
  en: {
    title: 'Payment methods',
    default: 'Default',
    setDefault: 'Set as default',
    cards: 'Cards',
    wallets: 'Wallets',
    empty: {
      title: 'No payment methods yet',
      message: 'Add a credit card or link a wallet to pay from your phone.',
    },
    deletion: {
      title: 'Delete this payment method?',
      message: '{{method}} will be removed. Your receipts stay.',
    },
    card: {
      number: 'Card number',
      expiry: 'Expiry',
      expiryPlaceholder: 'MM/YY',
      cvc: 'CVC',
      name: 'Name on card',
      preview: 'Credit card',
      requirements:
        'Credit cards with 3D Secure only: no debit or prepaid cards. JCB, American Express and Diners Club pay for parking only.',
      security:
        'Your card number goes straight to the payment processor. Komadome never stores it.',
    },
    walletExplanation:
      'Choose a wallet. Its own page opens for you to approve the link.',
  },
  ja: {
    title: 'お支払い方法',
    default: 'メイン',
    setDefault: 'メインに設定',
    cards: 'クレジットカード',
    wallets: 'コード決済',
    empty: {
      title: 'お支払い方法が未登録です',
      message: 'クレジットカードを追加するか、コード決済を連携してください。',
    },
    deletion: {
      title: 'このお支払い方法を削除しますか？',
      message: '{{method}} を削除します。領収書は残ります。',
    },
    card: {
      number: 'カード番号',
      expiry: '有効期限',
      expiryPlaceholder: '月/年',
      cvc: 'セキュリティコード',
      name: 'カード名義',
      preview: 'クレジットカード',
      requirements:
        '本人認証（3Dセキュア）設定済みのクレジットカードが必要です。デビット・プリペイドは使えません。JCB・American Express・Diners Clubは駐車料金専用です。',
      security:
        'カード番号は決済代行会社へ直接送信され、Komadomeには保存されません。',
    },
    walletExplanation:
      '連携するサービスを選んでください。各サービスの画面で連携を承認します。',
  },
});
