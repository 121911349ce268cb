import { defineMessages } from './defineMessages';

export const reminders = defineMessages({
  en: {
    title: 'Notifications',
    channel: 'Parking reminders',
    blocked: "Off in your phone's settings",
    blockedMessage:
      "You won't get these reminders until you allow notifications there.",
    undetermined: 'Allow notifications to get these reminders.',
    allow: 'Allow notifications',
    section: 'Remind me',
    scheduled: 'Coming up',
    nothingScheduled:
      'No reminders are waiting. They appear here while you are parked or have a reservation.',
    explanation:
      'Reminders are updated while the app is open, so one can still arrive after you have driven off.',
    exitDeadline: {
      label: 'Time to leave',
      description: '{{minutes}} min before the exit deadline',
      offer: 'Remind me before the time to leave',
      title: 'Leave by {{time}}',
      body: '{{location}}: if your car is still there after that, further fees apply.',
    },
    feeIncrease: {
      label: 'Fee going up',
      description: '{{minutes}} min before each rise in a fee shown on Home',
      title: 'Goes up to {{amount}} at {{time}}',
      body: '{{location}}: if you are still parked, pay before then to avoid the rise.',
    },
    freeCancellation: {
      label: 'Free cancellation',
      description: '{{minutes}} min before it ends for a reservation',
      offer: 'Remind me before free cancellation ends',
      title: 'Free cancellation ends at {{time}}',
      body: '{{location}}, {{period}}. Cancel before then for a full refund.',
    },
  },
  ja: {
    title: '通知',
    channel: '駐車・予約のお知らせ',
    blocked: '端末の設定でオフです',
    blockedMessage: '通知を許可するまで、以下のお知らせは届きません。',
    undetermined: 'お知らせを受け取るには、通知を許可してください。',
    allow: '通知を許可',
    section: '受け取るお知らせ',
    scheduled: '通知予定',
    nothingScheduled:
      '予定はありません。駐車中やご予約があるときに、ここに表示されます。',
    explanation:
      '通知予定はアプリを開いている間に更新されるため、出庫後に通知が届くことがあります。',
    exitDeadline: {
      label: '出庫期限',
      description: '期限の{{minutes}}分前',
      offer: '出庫期限の前にお知らせ',
      title: '{{time}}までに出庫してください',
      body: '{{location}}：期限を過ぎて駐車を続けると、追加料金がかかります。',
    },
    feeIncrease: {
      label: '料金の加算',
      description: '料金が上がる{{minutes}}分前',
      title: '{{time}}に{{amount}}になります',
      body: '{{location}}：駐車中の場合、それまでに精算すると加算されません。',
    },
    freeCancellation: {
      label: '無料キャンセル',
      description: '受付終了の{{minutes}}分前',
      offer: '無料キャンセル期限の前にお知らせ',
      title: '無料キャンセルは{{time}}までです',
      body: '{{location}}（{{period}}）：期限内のキャンセルは全額返金されます。',
    },
  },
});
