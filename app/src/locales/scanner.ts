import { defineMessages } from './defineMessages';

export const scanner = defineMessages({
  en: {
    title: 'Scan QR',
    viewfinder: 'Camera preview',
    instructions: {
      light: 'Point the camera at the code on your stall',
      full: "Point the camera at the code on your stall, a ticket or a shop's register",
      shop: "Point the camera at the code at the shop's register",
    },
    typeStall: 'Type stall number',
    useCamera: 'Use the camera',
    allow: 'Turn on camera',
    camera: {
      undetermined: {
        title: 'Scan with your camera',
        message:
          'Komadome uses the camera only to read QR codes. No picture is saved or sent.',
        shopMessage:
          "The camera is used only to read the shop's QR code. No picture is saved or sent.",
      },
      denied: {
        title: 'Camera access is off',
        message:
          'To scan QR codes, allow the camera in Settings. You can also type the number below.',
        shopMessage:
          "Allow the camera in Settings, or scan the shop's QR code with your phone's camera app.",
      },
      unavailable: {
        title: "The camera isn't available",
        message:
          'This device has no camera, or another app is using it. You can type the number below.',
        shopMessage:
          "Shop pay needs the camera to read the shop's QR code. Close any other app that is using it, then try again.",
      },
    },
    rejections: {
      foreign: "This isn't a Komadome code, so it wasn't opened.",
      machinePay:
        "This is a payment code from the app. Hold it up to the machine's reader instead.",
      memberCard:
        'This is a member card. Show it at a partner facility instead.',
    },
  },
  ja: {
    title: 'QRコード読み取り',
    viewfinder: 'カメラの映像',
    instructions: {
      light: '車室のQRコードを枠に合わせてください',
      full: '車室・サービス券・お店の\nQRコードを読み取れます',
      shop: 'お店のQRコードを枠に合わせてください',
    },
    typeStall: '車室番号を手入力',
    useCamera: 'カメラで読み取る',
    allow: 'カメラをオンにする',
    camera: {
      undetermined: {
        title: 'カメラで読み取ります',
        message:
          'カメラはQRコードの読み取りにのみ使用します。画像の保存や送信は行いません。',
        shopMessage:
          'カメラはお店のQRコードの読み取りにのみ使用します。画像の保存や送信は行いません。',
      },
      denied: {
        title: 'カメラの許可が必要です',
        message:
          'QRコードを読み取るには、設定でカメラを許可してください。下の欄に手入力もできます。',
        shopMessage:
          '設定でカメラを許可するか、端末のカメラアプリでお店のQRコードを読み取ってください。',
      },
      unavailable: {
        title: 'カメラを使用できません',
        message:
          'カメラがないか、ほかのアプリが使用中です。下の欄に番号を入力してください。',
        shopMessage:
          'お店でのお支払いにはカメラが必要です。カメラを使用中のアプリを閉じて、もう一度お試しください。',
      },
    },
    rejections: {
      foreign: 'KomadomeのQRコードではないため、開きませんでした。',
      machinePay:
        'これは精算用のQRコードです。精算機の読み取り部にかざしてください。',
      memberCard: 'これは会員証のコードです。提携施設でご提示ください。',
    },
  },
});
