import holidayCalendar from '@holiday-jp/holiday_jp';
import {
  DAY_MS,
  getTokyoDateParts,
  getTokyoDayStartMs,
  MINUTE_MS,
  toTokyoDate,
  type Instant,
  type TimeInterval,
} from '../time';
import type { DayType, FeeRule } from './schemas';

/** The part of a stay that falls in one occurrence of a rule. */
export interface RuleWindow extends TimeInterval {
  rule: FeeRule;
}

export function getDayType(instant: Instant): DayType {
  const { weekday } = getTokyoDateParts(instant);
  const isWeekend = weekday === 0 || weekday === 6;
  // holidayCalendar.isHoliday lists every holiday since 1970 on each call.
  return isWeekend || toTokyoDate(instant) in holidayCalendar.holidays
    ? 'holiday'
    : 'weekday';
}

function parseTimeOfDayMs(time: string): number {
  return (
    ((Number(time.slice(0, 2)) * 60 + Number(time.slice(3))) * MINUTE_MS) %
    DAY_MS
  );
}

/** Returns offsets from the midnight before the rule starts; endMs exceeds DAY_MS for a rule that runs past midnight. */
export function getRuleOffsets(rule: FeeRule): TimeInterval {
  const startMs = parseTimeOfDayMs(rule.fromTime);
  const endMs = parseTimeOfDayMs(rule.toTime);
  return { startMs, endMs: endMs > startMs ? endMs : endMs + DAY_MS };
}

export function isAllDayRule(rule: FeeRule): boolean {
  return parseTimeOfDayMs(rule.fromTime) === parseTimeOfDayMs(rule.toTime);
}

function listWindowsOfRule(rule: FeeRule, stay: TimeInterval): RuleWindow[] {
  const offsets = getRuleOffsets(rule);
  const hasDailyCap = rule.maxYen !== null && rule.maxWindowHours === null;
  const isContinuous = isAllDayRule(rule) && !hasDailyCap;
  const windows: RuleWindow[] = [];
  for (
    let dayMs = getTokyoDayStartMs(stay.startMs) - DAY_MS;
    dayMs < stay.endMs;
    dayMs += DAY_MS
  ) {
    const startMs = Math.max(stay.startMs, dayMs + offsets.startMs);
    const endMs = Math.min(stay.endMs, dayMs + offsets.endMs);
    if (
      startMs >= endMs ||
      (rule.dayType && rule.dayType !== getDayType(dayMs))
    ) {
      continue;
    }
    const previous = windows.at(-1);
    if (isContinuous && previous?.endMs === startMs) {
      previous.endMs = endMs;
    } else {
      windows.push({ rule, startMs, endMs });
    }
  }
  return windows;
}

/** Returns the separately priced windows of stay in chronological order. */
export function listRuleWindows(
  feeRules: FeeRule[],
  stay: TimeInterval
): RuleWindow[] {
  return feeRules
    .flatMap((rule) => listWindowsOfRule(rule, stay))
    .sort((left, right) => left.startMs - right.startMs);
}

export function findRuleAt(
  feeRules: FeeRule[],
  timeMs: number
): FeeRule | null {
  return (
    listRuleWindows(feeRules, { startMs: timeMs, endMs: timeMs + 1 })[0]
      ?.rule ?? null
  );
}
