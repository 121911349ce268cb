const en = {
  otherLanguage: '日本語',
  phoneTitle: 'Delete your account',
  phoneBody:
    "You can delete your Komadome account here, without the app. We'll send a code by SMS to check that the number is yours.",
  phoneLabel: 'Mobile number',
  sendCode: 'Send code',
  codeTitle: 'Enter the code',
  codeBody: 'We sent a 6-digit code to {phone}. It is valid for 5 minutes.',
  codeLabel: 'Verification code',
  verifyCode: 'Continue',
  resendCode: 'Send a new code',
  changeNumber: 'Use another number',
  confirmTitle: 'Delete this account?',
  confirmBody: "The account for {phone} will be deleted. This can't be undone.",
  deleteAccount: 'Delete account',
  keepAccount: 'Keep my account',
  deletedTitle: 'Your account has been deleted',
  deletedBody:
    'You are signed out on every device, and your personal details will be erased within 30 days. Thank you for using Komadome.',
  noAccountTitle: 'No account found',
  noAccountBody:
    'There is no Komadome account for {phone}, so there is nothing to delete.',
  operator: 'Operated by ',
  consequences: [
    {
      heading: 'What is deleted',
      items: [
        'At once: your phone number, cards and wallet links. You are signed out on every device.',
        "At once: your member card, points and tickets can't be used any more.",
        'Within 30 days: your name, nickname, birth date, email address, member number, points history and device details.',
      ],
    },
    {
      heading: 'What is kept',
      items: [
        'Payment and reservation records and issued receipts, as tax law requires. A receipt keeps its addressee and the last four digits of the card.',
      ],
    },
    {
      heading: 'Upcoming reservations',
      items: [
        'They are cancelled and refunded in full. One that starts in less than 1 hour is not refunded.',
      ],
    },
  ],
};

const ja: typeof en = {
  otherLanguage: 'English',
  phoneTitle: '退会（アカウント削除）',
  phoneBody:
    'アプリがなくても、このページからKomadomeを退会できます。ご本人確認のため、SMSで認証コードをお送りします。',
  phoneLabel: '携帯電話番号',
  sendCode: '認証コードを送信',
  codeTitle: '認証コードの入力',
  codeBody: '{phone} に6桁の認証コードを送信しました。有効期限は5分です。',
  codeLabel: '認証コード',
  verifyCode: '次へ',
  resendCode: '認証コードを再送信',
  changeNumber: '別の電話番号を入力',
  confirmTitle: '退会しますか？',
  confirmBody: '{phone} のアカウントを削除します。この操作は取り消せません。',
  deleteAccount: '退会する',
  keepAccount: '退会をやめる',
  deletedTitle: '退会が完了しました',
  deletedBody:
    'すべての端末からログアウトしました。個人情報は30日以内に消去します。Komadomeをご利用いただき、ありがとうございました。',
  noAccountTitle: 'アカウントが見つかりません',
  noAccountBody:
    '{phone} で登録されたアカウントはありません。退会のお手続きは不要です。',
  operator: '運営：',
  consequences: [
    {
      heading: '削除される情報',
      items: [
        '電話番号、クレジットカード、決済サービスとの連携はすぐに削除され、すべての端末からログアウトします。',
        '会員証、ポイント、駐車サービス券はすぐに使えなくなります。',
        '氏名、ニックネーム、生年月日、メールアドレス、会員番号、ポイント履歴、端末情報は30日以内に消去します。',
      ],
    },
    {
      heading: '保管される情報',
      items: [
        'お支払い・予約の記録と発行済みの領収書は、税法に基づき保管します。領収書には宛名とカード番号の下4桁が残ります。',
      ],
    },
    {
      heading: 'ご利用前の予約',
      items: [
        'すべてキャンセルし、全額を返金します。開始まで1時間を切った予約は返金されません。',
      ],
    },
  ],
};

/** Trusted HTML. {phone} stands for the formatted number. */
export const DELETION_TEXT = { en, ja };
export type DeletionText = typeof en;
