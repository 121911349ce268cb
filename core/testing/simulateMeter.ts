const MINUTE_MS = 60_000;
const DAY_MINUTES = 1440;
/** The national holidays within the range of stayArbitrary. */
const HOLIDAYS = [
  '2025-04-29',
  '2025-05-03',
  '2025-05-04',
  '2025-05-05',
  '2025-05-06',
];

const toTokyoMinute = (timeMs) => timeMs / MINUTE_MS + 9 * 60;
const parseMinutes = (time) =>
  Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
const HOLIDAY_INDEXES = HOLIDAYS.map(
  (date) => Date.parse(date) / MINUTE_MS / DAY_MINUTES
);

function getDayType(minute) {
  const dayIndex = Math.floor(minute / DAY_MINUTES);
  // Day 0 was a Thursday.
  const isWeekend = [2, 3].includes(dayIndex % 7);
  return isWeekend || HOLIDAY_INDEXES.includes(dayIndex)
    ? 'holiday'
    : 'weekday';
}

function findOccurrence(feeRules, minute) {
  for (const rule of feeRules) {
    const fromMinute = parseMinutes(rule.fromTime);
    const length =
      (parseMinutes(rule.toTime) - fromMinute + DAY_MINUTES) % DAY_MINUTES ||
      DAY_MINUTES;
    const elapsed = (minute - fromMinute) % DAY_MINUTES;
    if (
      elapsed < length &&
      (!rule.dayType || rule.dayType === getDayType(minute - elapsed))
    ) {
      const restartsDaily =
        rule.maxYen !== null && rule.maxWindowHours === null;
      return { rule, isRestart: restartsDaily && elapsed === 0 };
    }
  }
  return { rule: null, isRestart: false };
}

/** An oracle that shares no code with calculateParkingFee: a meter that advances one minute at a time. */
export function simulateMeter({ feeRules, sessionFeeCap, graceMinutes }, stay) {
  const entryMinute = toTokyoMinute(stay.startMs);
  const exitMinute = toTokyoMinute(stay.endMs);
  if (exitMinute - entryMinute <= (graceMinutes ?? 0)) {
    return 0;
  }
  let totalYen = 0;
  let activeCap = sessionFeeCap;
  let sessionAllowanceYen = activeCap?.maxYen ?? Infinity;
  let meter = null;
  for (let minute = entryMinute; minute < exitMinute; minute += 1) {
    const periodOffset = activeCap?.periodHours
      ? (minute - entryMinute) % (activeCap.periodHours * 60)
      : minute % DAY_MINUTES;
    if (activeCap && minute > entryMinute && periodOffset === 0) {
      activeCap = activeCap.isRecurring ? activeCap : null;
      sessionAllowanceYen = activeCap?.maxYen ?? Infinity;
      meter = null;
    }
    const { rule, isRestart } = findOccurrence(feeRules, minute);
    if (!rule) {
      meter = null;
      continue;
    }
    if (meter?.rule !== rule || isRestart || minute === meter.endMinute) {
      meter = {
        rule,
        endMinute: minute + (rule.maxWindowHours ?? Infinity) * 60,
        allowanceYen: rule.maxYen ?? Infinity,
        nextUnitMinute: minute,
      };
    }
    if (
      stay.reservedIntervals.some(
        ({ startMs, endMs }) =>
          toTokyoMinute(startMs) <= minute && minute < toTokyoMinute(endMs)
      )
    ) {
      meter.nextUnitMinute = minute + 1;
    } else if (minute === meter.nextUnitMinute) {
      const amountYen = Math.min(
        rule.unitYen,
        meter.allowanceYen,
        sessionAllowanceYen
      );
      meter.nextUnitMinute += rule.unitMinutes;
      meter.allowanceYen -= amountYen;
      sessionAllowanceYen -= amountYen;
      totalYen += amountYen;
    }
  }
  return Math.max(0, totalYen - stay.settledYen);
}
