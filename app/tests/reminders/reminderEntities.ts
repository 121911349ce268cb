const LOCATION = {
  lotId: 'yaesu-2',
  lotName: '八重洲2丁目',
  lotNameEn: 'Yaesu 2-chome',
  stallNo: '12',
};

/** time is HH:mm on the day of SERVER_START_MS, in Asia/Tokyo. */
export function toTimestamp(time) {
  return new Date(`2027-02-01T${time}:00+09:00`).toISOString();
}

const INCREASES = [
  { at: toTimestamp('14:23'), feeYen: 1320 },
  { at: toTimestamp('14:43'), feeYen: 1540 },
  { at: toTimestamp('15:03'), feeYen: 1760 },
];

export const UNPAID_SESSION = {
  ...LOCATION,
  id: 'session-1',
  entryAt: toTimestamp('12:43'),
  exitDeadline: null,
  endedAt: null,
  status: 'quoted',
  isFollowOn: false,
  feeYen: 1100,
  feeLineItems: [],
  nextIncrease: INCREASES[0],
  upcomingIncreases: INCREASES,
};

export const PAID_SESSION = {
  ...UNPAID_SESSION,
  status: 'paid',
  exitDeadline: toTimestamp('14:35'),
  nextIncrease: null,
  upcomingIncreases: [],
};

export const RESERVATION = {
  ...LOCATION,
  id: 'reservation-1',
  startAt: toTimestamp('18:00'),
  endAt: toTimestamp('20:00'),
  priceYen: 1200,
  status: 'booked',
  paymentId: 'payment-2',
  isPaid: true,
  refundYen: 0,
};
