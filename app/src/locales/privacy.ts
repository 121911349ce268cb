import { defineMessages } from './defineMessages';

export const privacy = defineMessages({
  en: {
    title: 'Privacy',
    summary:
      'Komadome shows no ads and runs no analytics of its own. This is what it keeps, and why.',
    account: {
      title: 'Your account',
      text: 'We keep your mobile number and nickname, and for full members your name, birth date, email and member number.\n\nTo recognise your devices, each sign-in records the model, the system and app versions, and a random installation ID. To limit SMS abuse, we count requests for up to 2 days under a scrambled form of your number and IP address.',
    },
    methods: {
      title: 'Cards and wallets',
      text: "Your card number, security code and name on the card go straight to the payment processor. We keep only the brand, last 4 digits, expiry and the processor's references. For a wallet, we keep its type and reference.",
    },
    activity: {
      title: 'Parking and payments',
      text: 'We keep the stalls you check, your payments (place, time, amount and method), receipts, reservations, tickets and points, and where your member card was scanned.',
    },
    location: {
      title: 'Location and camera',
      text: "Your location is sent only while the app is open, to find what is nearby and to check a light user's 300 m limit. It isn't stored, except with a light user's payment QR code, for about an hour. Place searches aren't stored. Camera images never leave your phone.",
    },
    recipients: {
      title: 'Who else gets data',
      text: "Yandex draws the map. It receives your IP address, browser details and the area you view, which is often where you are, under its own privacy policy. It gets nothing from your account.\n\nOn Android, QR codes are read on your phone by Google's ML Kit, which sends Google device details and usage statistics, but no images.\n\nThe payment processor and your card issuer or wallet receive the amount and payee. The SMS carrier receives your number. Payment machines, shops and facilities never receive your name or phone number.",
    },
    device: {
      title: 'On this phone',
      text: 'The app stores your sign-in, settings and the data it shows offline, such as your profile, member card and map pins. Signing out removes your sign-in and that data.',
    },
    deletion: {
      title: 'If you delete your account',
      text: 'Your payment methods are removed and your personal details are erased within 30 days. Payments, reservations and receipts are kept for tax law without your details, apart from an addressee you put on a receipt.',
    },
    operator: 'Your data is handled by {{operatorName}}.',
  },
  ja: {
    title: 'プライバシー',
    summary:
      'Komadomeは広告の表示や独自のアクセス解析を行いません。お預かりする情報とその目的は次のとおりです。',
    account: {
      title: 'アカウント情報',
      text: '携帯電話番号とニックネーム、本会員の方はお名前・生年月日・メールアドレス・会員番号を保存します。\n\nご利用端末を識別するため、ログイン時に機種名、OSとアプリのバージョン、ランダムなインストールIDを記録します。SMSの不正利用を防ぐため、電話番号とIPアドレスをハッシュ化し、送信回数を最長2日間記録します。',
    },
    methods: {
      title: 'カード・コード決済',
      text: 'カード番号・セキュリティコード・カード名義は決済代行会社へ直接送信されます。保存するのはブランド、下4桁、有効期限、決済代行会社の管理番号のみです。コード決済は種類と管理番号を保存します。',
    },
    activity: {
      title: 'ご利用履歴',
      text: '料金を照会した車室、お支払い（場所・日時・金額・方法）、領収書、予約、駐車サービス券、ポイント、会員証を提示した施設を保存します。',
    },
    location: {
      title: '位置情報とカメラ',
      text: '位置情報は、周辺の検索とかんたん登録の方の300m判定のため、アプリの使用中にのみ送信します。かんたん登録の方の精算用QRコードとともに約1時間保持する場合を除き、保存しません。検索語句も保存しません。カメラの映像が端末の外へ送られることはありません。',
    },
    recipients: {
      title: '外部への送信',
      text: '地図の表示にはYandexを利用します。IPアドレス、ブラウザ情報、表示中の範囲（多くの場合は現在地周辺）がYandexへ送信され、同社のプライバシーポリシーに従って扱われます。アカウント情報は送信しません。\n\nAndroidでは、QRコードをGoogleのML Kitにより端末内で読み取ります。端末情報と利用統計がGoogleへ送信されますが、画像は送信されません。\n\n決済代行会社とカード会社・コード決済事業者には金額とお支払い先を、SMS配信事業者には電話番号を送信します。精算機・お店・提携施設にお名前や電話番号が伝わることはありません。',
    },
    device: {
      title: 'この端末に保存する情報',
      text: 'ログイン情報、設定、オフライン表示用のデータ（プロフィール、会員証、マップのピンなど）を保存します。ログアウトすると、ログイン情報とオフライン表示用のデータは削除されます。',
    },
    deletion: {
      title: '退会した場合',
      text: 'お支払い方法を削除し、個人情報は30日以内に消去します。お支払い・予約・領収書の記録は税法に基づき、個人を特定できない形で保存します（領収書に入力した宛名は残ります）。',
    },
    operator: '個人情報取扱事業者：{{operatorName}}',
  },
});
