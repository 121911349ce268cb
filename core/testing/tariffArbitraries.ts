import fc from 'fast-check';
import { MINUTE_MS } from '../src/time';

/** The two weeks from here hold weekdays, weekends and the holidays of Golden Week. */
const FIRST_ENTRY_MS = Date.parse('2025-04-24T00:00:00+09:00');
const DAY_MINUTES = 1440;

const createNullable = (arbitrary) => fc.option(arbitrary, { freq: 2 });
const formatHalfHour = (index) =>
  `${String(Math.floor(index / 2)).padStart(2, '0')}:${index % 2 ? '30' : '00'}`;

const rateArbitrary = fc.record({
  unitMinutes: fc.constantFrom(7, 12, 20, 30, 60, 90),
  unitYen: fc.constantFrom(0, 100, 220, 440),
  maxYen: createNullable(fc.constantFrom(0, 500, 1250, 3000)),
  maxWindowHours: createNullable(fc.constantFrom(1, 5, 12, 24, 36)),
});

/** The rates of one window: none, one for every day, or one for each of the listed day types. */
const windowRatesArbitrary = fc
  .tuple(
    fc.constantFrom([], [null], [null], ['weekday', 'holiday'], ['holiday']),
    rateArbitrary,
    rateArbitrary
  )
  .map(([dayTypes, ...rates]) =>
    dayTypes.map((dayType, index) => ({ ...rates[index], dayType }))
  );

/** Windows partition the day, so the rules never overlap. One boundary gives an all-day window. */
const feeRulesArbitrary = fc
  .uniqueArray(fc.tuple(fc.nat(47), windowRatesArbitrary), {
    minLength: 1,
    maxLength: 3,
    selector: ([boundary]) => boundary,
  })
  .map((windows) => windows.toSorted(([left], [right]) => left - right))
  .map((windows) =>
    windows.flatMap(([boundary, rates], index) =>
      rates.map((rate) => ({
        ...rate,
        fromTime: formatHalfHour(boundary),
        toTime: formatHalfHour(windows[(index + 1) % windows.length][0]),
      }))
    )
  );

export const tariffArbitrary = fc.record({
  feeRules: feeRulesArbitrary,
  graceMinutes: createNullable(fc.constantFrom(5, 30)),
  sessionFeeCap: createNullable(
    fc.record({
      maxYen: fc.constantFrom(800, 2400),
      periodHours: createNullable(fc.constantFrom(3, 12, 24)),
      isRecurring: fc.boolean(),
    })
  ),
});

/** A stay of up to four days, on whole minutes. */
export const stayArbitrary = fc
  .record({
    entryMinute: fc.nat(14 * DAY_MINUTES),
    minuteCount: fc.oneof(fc.nat(180), fc.nat(4 * DAY_MINUTES)),
    reservation: createNullable(
      fc.tuple(
        fc.integer({ min: -120, max: 600 }),
        fc.integer({ min: 30, max: DAY_MINUTES })
      )
    ),
    settledYen: fc.constantFrom(0, 0, 660),
  })
  .map(({ entryMinute, minuteCount, reservation, settledYen }) => {
    const toTimeMs = (minute) =>
      FIRST_ENTRY_MS + (entryMinute + minute) * MINUTE_MS;
    return {
      startMs: toTimeMs(0),
      endMs: toTimeMs(minuteCount),
      settledYen,
      reservedIntervals: reservation
        ? [
            {
              startMs: toTimeMs(reservation[0]),
              endMs: toTimeMs(reservation[0] + reservation[1]),
            },
          ]
        : [],
    };
  });
