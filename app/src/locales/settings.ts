import { defineMessages } from './defineMessages';
import { privacy } from './privacy';

export const settings = defineMessages({
  en: {
    sections: { account: 'Account', app: 'App', about: 'About' },
    account: {
      visitor: 'Not signed in',
      light: 'Light user',
      full: 'Full member',
      visitorOffer:
        'Pay for parking from your phone. All it takes is your mobile number.',
      lightOffer: 'Add points, shop pay, tickets and reservations for free.',
    },
    profile: 'Profile',
    noUsableMethod: 'Add one to pay',
    version: 'Komadome version {{appVersion}}',
    language: { title: 'Language', device: 'Follow the device' },
    phone: {
      row: 'Phone number',
      title: 'Change phone number',
      heading: 'Enter your new number',
      current: 'Current number',
      otherDevices: 'Changing your number signs you out on other devices.',
      unchanged: 'This is already your number.',
      changed: 'Your number has been changed',
      changedMessage: 'From now on, sign in with\n{{phone}}.',
    },
    permissions: {
      title: 'Location and camera',
      systemSettings: "Change these in your phone's settings",
      states: {
        granted: 'Allowed',
        approximate: 'Approximate',
        denied: 'Not allowed',
        undetermined: 'Not set',
      },
      location: {
        title: 'Location',
        purpose:
          'Centres the map and lists the lots near you. Light users need it to pay, within 300\u00a0m of the lot. It is used only while the app is open.',
        approximate:
          'Your position may be off by a kilometre or more. Turn on precise location to find the lot you are in.',
        denied: "Nearby lots can't be listed. You can still search the map.",
        allow: 'Allow location',
      },
      camera: {
        title: 'Camera',
        purpose:
          'Reads the QR codes on stalls, at shops and on tickets. No picture is saved or sent.',
        denied: "Codes can't be scanned. You can still type a stall number.",
        allow: 'Allow camera',
      },
    },
    privacy: privacy.en,
    licences: {
      title: 'Licences',
      data: 'Place search data',
      font: 'Font',
      software: 'Open-source software',
      contents: {
        stations: 'Stations',
        towns: 'Towns',
        municipalities: 'Municipalities',
      },
      dataNotice:
        'Names and coordinates are extracted and adapted for place search.\n\nSource\n{{sourceUrl}}\n\n{{licenceName}}\n{{licenceUrl}}',
    },
    signOut: {
      action: 'Sign out',
      title: 'Sign out of this phone?',
      message:
        'Your account stays as it is, and reminders on this phone stop. You will need an SMS code to sign in again.',
    },
    deletion: {
      title: 'Delete account',
      action: 'Delete account',
      warning: "Deleting your account can't be undone.",
      pendingPayment: 'Pending payment',
      lost: 'What you lose',
      points: 'Your points: {{points}}',
      pointsDetail: 'Your member card and tickets go too.',
      methodsDetail: 'Cards are removed and wallets unlinked.',
      profileDetail: 'Your details are erased within 30 days.',
      reservations: 'Reservations that will be cancelled',
      refunded: '{{period}}\n{{amount}} will be refunded',
      notRefunded:
        '{{period}}\nStarts within 1\u00a0h, so {{amount}} is not refunded',
      kept: 'What we keep',
      records: 'Payment records and receipts',
      recordsDetail:
        "Tax law requires them. You won't be able to open them, so export the receipts you need first.",
      confirmTitle: 'Delete your account?',
      confirmMessage:
        'You will be signed out on every device. Signing up again with the same number starts an empty account.',
      confirm: 'Delete permanently',
      keep: 'Keep my account',
    },
  },
  ja: {
    sections: {
      account: 'アカウント',
      app: 'アプリ',
      about: 'このアプリについて',
    },
    account: {
      visitor: 'ゲスト',
      light: 'かんたん登録',
      full: '本会員',
      visitorOffer:
        '携帯電話番号の登録だけで、駐車料金をスマホで精算できます。',
      lightOffer:
        'ポイント・お店で支払い・サービス券・予約が登録無料で使えます。',
    },
    profile: 'プロフィール',
    noUsableMethod: '精算には登録が必要です',
    version: 'Komadome バージョン {{appVersion}}',
    language: { title: '言語 / Language', device: '端末の設定に合わせる' },
    phone: {
      row: '電話番号',
      title: '電話番号の変更',
      heading: '新しい電話番号を入力',
      current: '現在の番号',
      otherDevices: '電話番号を変更すると、ほかの端末ではログアウトされます。',
      unchanged: '現在ご登録の番号と同じです。',
      changed: '電話番号を変更しました',
      changedMessage: '次回からのログイン番号\n{{phone}}',
    },
    permissions: {
      title: '位置情報とカメラ',
      systemSettings: '許可は端末の設定で変更できます',
      states: {
        granted: '許可済み',
        approximate: 'おおよそ',
        denied: '許可なし',
        undetermined: '未設定',
      },
      location: {
        title: '位置情報',
        purpose:
          '現在地周辺のマップと近くの駐車場の表示に使います。かんたん登録の方の精算（駐車場から300m以内）にも必要です。アプリの使用中にのみ取得します。',
        approximate:
          '現在地が1km以上ずれることがあります。「正確な位置情報」をオンにしてください。',
        denied:
          '近くの駐車場を表示できません。マップの検索はご利用いただけます。',
        allow: '位置情報を許可',
      },
      camera: {
        title: 'カメラ',
        purpose:
          '車室・お店・駐車サービス券のQRコードの読み取りに使います。画像の保存や送信は行いません。',
        denied: 'QRコードを読み取れません。車室番号は手入力できます。',
        allow: 'カメラを許可',
      },
    },
    privacy: privacy.ja,
    licences: {
      title: 'ライセンス',
      data: '地名検索データ',
      font: 'フォント',
      software: 'オープンソースソフトウェア',
      contents: { stations: '駅', towns: '町丁目', municipalities: '市区町村' },
      dataNotice:
        '名称と座標を抽出し、地名検索用に加工して利用しています。\n\n出典\n{{sourceUrl}}\n\n{{licenceName}}\n{{licenceUrl}}',
    },
    signOut: {
      action: 'ログアウト',
      title: 'ログアウトしますか？',
      message:
        'アカウントはそのまま残り、この端末への通知は停止します。再ログインにはSMS認証が必要です。',
    },
    deletion: {
      title: '退会（アカウント削除）',
      action: '退会手続きへ進む',
      warning: '退会は取り消せません。',
      pendingPayment: '処理中のお支払い',
      lost: '失われるもの',
      points: '保有ポイント {{points}}',
      pointsDetail: '会員証と駐車サービス券も失効します。',
      methodsDetail: 'カードとコード決済の登録を解除します。',
      profileDetail: '個人情報は30日以内に消去します。',
      reservations: 'キャンセルされる予約',
      refunded: '{{period}}\n{{amount}}を返金します',
      notRefunded:
        '{{period}}\n開始まで1時間未満のため、{{amount}}は返金されません',
      kept: '保存されるもの',
      records: 'お支払いの記録と領収書',
      recordsDetail:
        '税法に基づき保存します。退会後は表示できないため、必要な領収書は先に発行してください。',
      confirmTitle: '本当に退会しますか？',
      confirmMessage:
        'すべての端末からログアウトされます。同じ電話番号で再登録しても、データは引き継がれません。',
      confirm: '退会する',
      keep: '退会しない',
    },
  },
});
