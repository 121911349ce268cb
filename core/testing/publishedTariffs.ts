import { createRule } from './tariffBuilders';

/** Each stay is [entry, exit, published fee] in Asia/Tokyo. Where a source gives only a duration, the entry time is arbitrary. */
export const PUBLISHED_TARIFFS = [
  {
    source: 'GS Park FAQ (read in a third-party copy)',
    feeRules: [
      createRule('08:00-20:00', 200, 30),
      createRule('20:00-08:00', 100, 60),
    ],
    stays: [['2025-06-02T10:00', '2025-06-03T08:00', 5200]],
  },
  {
    source: 'GS Park FAQ (read in a third-party copy)',
    feeRules: [
      createRule('08:00-20:00', 200, 30, { maxYen: 1000 }),
      createRule('20:00-08:00', 100, 60),
    ],
    stays: [['2025-06-02T10:00', '2025-06-03T08:00', 2200]],
  },
  {
    source: 'https://timeparking.jp/column/post-1971',
    feeRules: [createRule('00:00-00:00', 200, 30)],
    stays: [
      ['2025-06-02T09:00', '2025-06-02T10:00', 400],
      ['2025-06-02T09:00', '2025-06-02T11:00', 800],
    ],
  },
  {
    source: 'https://parkcode.appbatake.com/guide.html',
    feeRules: [createRule('00:00-00:00', 100, 20)],
    stays: [
      ['2025-06-02T09:00', '2025-06-02T09:21', 200],
      ['2025-06-02T09:00', '2025-06-02T09:30', 200],
      ['2025-06-02T09:00', '2025-06-02T10:00', 300],
      ['2025-06-02T09:00', '2025-06-02T11:00', 600],
    ],
  },
  {
    source: 'https://parkcode.appbatake.com/guide.html',
    feeRules: [
      createRule('00:00-00:00', 200, 20, { maxYen: 1500, maxWindowHours: 24 }),
    ],
    stays: [
      ['2025-06-02T09:00', '2025-06-02T12:00', 1500],
      ['2025-06-02T09:00', '2025-06-03T09:00', 1500],
    ],
  },
  {
    source: 'https://parkincode.appbatake.com/pitfalls',
    feeRules: [createRule('00:00-00:00', 200, 20, { maxYen: 800 })],
    stays: [['2025-06-02T22:00', '2025-06-03T08:00', 1600]],
  },
  {
    source: 'https://parkincode.appbatake.com/pitfalls',
    feeRules: [
      createRule('00:00-00:00', 300, 30, { maxYen: 1000, maxWindowHours: 24 }),
    ],
    stays: [['2025-06-02T09:00', '2025-06-03T09:00', 1000]],
  },
  {
    source: 'https://tokukita.jp/parking/parking.html',
    feeRules: [
      createRule('08:00-20:00', 100, 30),
      createRule('20:00-08:00', 100, 60),
    ],
    stays: [['2025-06-02T09:00', '2025-06-02T17:00', 1600]],
  },
  {
    source: 'https://tokukita.jp/parking/parking.html',
    feeRules: [
      createRule('08:00-20:00', 100, 30, { maxYen: 1000, maxWindowHours: 12 }),
      createRule('20:00-08:00', 100, 60),
    ],
    stays: [['2025-06-02T09:00', '2025-06-02T17:00', 1000]],
  },
  {
    source: 'https://3min-speech.jp/neta/4682',
    feeRules: [
      createRule('00:00-00:00', 500, 60, { maxYen: 2000, maxWindowHours: 24 }),
    ],
    stays: [
      ['2025-06-02T09:00', '2025-06-02T12:00', 1500],
      ['2025-06-02T09:00', '2025-06-02T14:00', 2000],
      ['2025-06-02T18:00', '2025-06-03T08:00', 2000],
    ],
  },
  {
    source: 'https://3min-speech.jp/neta/4682',
    feeRules: [createRule('00:00-00:00', 500, 60, { maxYen: 2000 })],
    stays: [['2025-06-02T18:00', '2025-06-03T08:00', 4000]],
  },
  {
    source: 'GS Park FAQ (read in a third-party copy)',
    feeRules: [
      createRule('08:00-20:00', 200, 30),
      createRule('20:00-08:00', 100, 60),
    ],
    sessionFeeCap: { maxYen: 1000, periodHours: 24, isRecurring: true },
    stays: [['2025-06-02T10:00', '2025-06-03T08:00', 1000]],
  },
  {
    source: 'GS Park FAQ (read in a third-party copy)',
    feeRules: [
      createRule('08:00-20:00', 200, 30),
      createRule('20:00-08:00', 100, 60),
    ],
    sessionFeeCap: { maxYen: 1000, periodHours: null, isRecurring: false },
    stays: [['2025-06-02T10:00', '2025-06-03T08:00', 1800]],
  },
  {
    source: 'https://parkincode.appbatake.com/pitfalls',
    feeRules: [createRule('00:00-00:00', 300, 30)],
    sessionFeeCap: { maxYen: 1000, periodHours: 24, isRecurring: false },
    stays: [['2025-06-02T09:00', '2025-06-04T09:00', 15400]],
  },
];
