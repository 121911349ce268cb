import { defineMessages } from './defineMessages';

export const shopPayment = defineMessages({
  en: {
    title: 'Shop pay',
    amount: 'Amount (yen)',
    amountHint: 'Enter the total that the cashier tells you.',
    amountNeeded: 'Enter the amount to pay.',
    presetAmount: 'Amount set by the shop',
    cashierNote:
      'Check the shop name and amount with the cashier, then show them the next screen.',
    unknownShopHint:
      'The code may be out of date. Ask the cashier for the current one.',
    invalidPresetTitle: "This code's amount can't be paid",
    invalidPresetMessage:
      'The code asks for {{amount}}, but Shop pay takes {{min}} to {{max}}. Ask the cashier for another code.',
    scanAgain: 'Scan another code',
  },
  ja: {
    title: 'お店でお支払い',
    amount: 'お支払い金額（円）',
    amountHint: 'お会計の金額を入力してください。',
    amountNeeded: 'お支払い金額を入力してください。',
    presetAmount: 'お店が指定した金額',
    cashierNote:
      '店名と金額をお店の方と確認し、お支払い後の画面をお見せください。',
    unknownShopHint: 'コードが古い可能性があります。お店の方にご確認ください。',
    invalidPresetTitle: 'このコードの金額はお支払いできません',
    invalidPresetMessage:
      'コードの金額は{{amount}}です。お支払いできるのは{{min}}から{{max}}までです。お店の方にご確認ください。',
    scanAgain: '別のコードを読み取る',
  },
});
