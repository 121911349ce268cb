import { describe, expect, test } from 'vitest';
import { calculateParkingFee } from './calculateParkingFee';
import { PUBLISHED_TARIFFS } from '../../testing/publishedTariffs';
import {
  ALL_DAY,
  createInterval,
  createRule,
} from '../../testing/tariffBuilders';

const FLAT_RULES = [createRule(ALL_DAY, 220, 20)];
const DAY_AND_NIGHT_RULES = [
  createRule('08:00-20:00', 200, 30),
  createRule('20:00-08:00', 100, 60, { maxYen: 500 }),
];

/** start and end are DDTHH:mm in June 2025, whose 2nd is a Monday. */
const createJuneInterval = (start, end) =>
  createInterval(`2025-06-${start}`, `2025-06-${end}`);
const priceStay = (tariff, start, end, fields = {}) =>
  calculateParkingFee(tariff, { ...createJuneInterval(start, end), ...fields });
const listAmounts = ({ feeLineItems }) =>
  feeLineItems.map(({ kind, amountYen }) => `${kind} ${amountYen}`);

describe.each(PUBLISHED_TARIFFS)('the tariff of $source', (tariff) => {
  test.each(tariff.stays)('%s to %s costs ¥%i', (entry, exit, expectedYen) => {
    expect(
      calculateParkingFee(tariff, createInterval(entry, exit)).feeYen
    ).toBe(expectedYen);
  });
});

describe('fee rules', () => {
  test.each([
    ['an empty stay is free', '02T10:00', '02T10:00', 0],
    ['an exit before the entry is free', '02T10:00', '02T09:00', 0],
    ['a whole unit costs one unit', '02T10:00', '02T10:20', 220],
    ['one second over starts a unit', '02T10:00', '02T10:20:01', 440],
    ['an all-day rule runs past midnight', '02T23:10', '03T00:45', 1100],
  ])('%s', (_title, entry, exit, expectedYen) => {
    expect(priceStay({ feeRules: FLAT_RULES }, entry, exit).feeYen).toBe(
      expectedYen
    );
  });

  test.each(['00:00-24:00', '24:00-00:00', '24:00-24:00'])(
    '%s is an all-day window',
    (window) => {
      expect(
        priceStay(
          { feeRules: [createRule(window, 220, 20)] },
          '02T23:10',
          '03T00:45'
        ).feeYen
      ).toBe(1100);
    }
  );

  test('time that no rule covers is free', () => {
    expect(
      priceStay(
        { feeRules: [createRule('08:00-20:00', 200, 30)] },
        '02T19:30',
        '03T08:30'
      ).feeYen
    ).toBe(400);
  });

  test('each occurrence is rounded and capped separately', () => {
    const fee = priceStay(
      { feeRules: DAY_AND_NIGHT_RULES },
      '02T19:59',
      '03T08:01'
    );

    expect(listAmounts(fee)).toEqual([
      'units 200',
      'units 1200',
      'cap -700',
      'units 200',
    ]);
  });

  test('maxWindowHours counts from when the car entered the occurrence', () => {
    const feeRules = [
      createRule('08:00-20:00', 300, 50, { maxYen: 1000, maxWindowHours: 3 }),
    ];

    expect(
      listAmounts(priceStay({ feeRules }, '02T09:30', '02T12:31'))
    ).toEqual(['units 1200', 'cap -200', 'units 300']);
  });

  test('an all-day rule with only maxYen restarts at fromTime', () => {
    const feeRules = [createRule('06:00-06:00', 200, 20, { maxYen: 800 })];

    expect(priceStay({ feeRules }, '02T22:00', '03T06:00').feeYen).toBe(800);
    expect(priceStay({ feeRules }, '02T22:00', '03T06:01').feeYen).toBe(1000);
  });
});

describe('graceMinutes', () => {
  const tariff = { feeRules: DAY_AND_NIGHT_RULES, graceMinutes: 30 };

  test('a stay of exactly that length is free', () => {
    expect(listAmounts(priceStay(tariff, '02T10:00', '02T10:30'))).toEqual([
      'grace 0',
    ]);
  });

  test('a longer stay is billed from entry', () => {
    expect(priceStay(tariff, '02T10:00', '02T10:30:01').feeYen).toBe(400);
  });

  test('is tested on the whole stay, not on each window', () => {
    expect(priceStay(tariff, '02T19:40', '02T20:20').feeYen).toBe(300);
  });
});

describe('sessionFeeCap', () => {
  test.each([
    { periodHours: 24, isRecurring: true, expectedYen: 2000 + 660 },
    { periodHours: 24, isRecurring: false, expectedYen: 1000 + 25 * 660 },
    { periodHours: null, isRecurring: true, expectedYen: 3000 },
    { periodHours: null, isRecurring: false, expectedYen: 1000 + 35 * 660 },
  ])(
    'with periodHours $periodHours and isRecurring $isRecurring, 49 hours cost ¥$expectedYen',
    ({ expectedYen, ...cap }) => {
      const tariff = {
        feeRules: FLAT_RULES,
        sessionFeeCap: { maxYen: 1000, ...cap },
      };

      expect(priceStay(tariff, '02T10:00', '04T11:00').feeYen).toBe(
        expectedYen
      );
    }
  );
});

describe('dayType', () => {
  const createTariff = (window) => ({
    feeRules: [
      createRule(window, 100, 60, { dayType: 'weekday' }),
      createRule(window, 300, 60, { dayType: 'holiday' }),
    ],
  });

  test('is judged on the day that the window starts', () => {
    const tariff = createTariff('20:00-08:00');

    expect(priceStay(tariff, '07T01:00', '07T02:00').feeYen).toBe(100);
    expect(priceStay(tariff, '09T01:00', '09T02:00').feeYen).toBe(300);
  });

  test('restarts an all-day rule only when it changes', () => {
    const tariff = createTariff(ALL_DAY);

    expect(priceStay(tariff, '05T23:50', '06T00:10').feeYen).toBe(100);
    expect(priceStay(tariff, '06T23:50', '07T00:10').feeYen).toBe(400);
  });
});

describe('reserved time', () => {
  const fields = {
    reservedIntervals: [createJuneInterval('02T12:00', '02T14:00')],
  };

  test('a stay inside the window is free', () => {
    expect(
      listAmounts(
        priceStay({ feeRules: FLAT_RULES }, '02T12:10', '02T14:00', fields)
      )
    ).toEqual(['reserved 0']);
  });

  test('time before and after the window is billed', () => {
    expect(
      listAmounts(
        priceStay({ feeRules: FLAT_RULES }, '02T11:50', '02T14:30', fields)
      )
    ).toEqual(['units 220', 'reserved 0', 'units 440']);
  });

  test.each([
    ['maxYen', { feeRules: [createRule(ALL_DAY, 220, 20, { maxYen: 1000 })] }],
    [
      'sessionFeeCap',
      {
        feeRules: FLAT_RULES,
        sessionFeeCap: { maxYen: 1000, periodHours: 24, isRecurring: false },
      },
    ],
  ])('the window does not restart %s', (_name, tariff) => {
    expect(priceStay(tariff, '02T08:00', '02T20:00', fields).feeYen).toBe(1000);
  });
});

test.each([
  [660, 440],
  [5000, 0],
])('a settledYen of %i leaves ¥%i of ¥1,100', (settledYen, expectedYen) => {
  expect(
    priceStay({ feeRules: FLAT_RULES }, '02T10:00', '02T11:35', { settledYen })
      .feeYen
  ).toBe(expectedYen);
});
