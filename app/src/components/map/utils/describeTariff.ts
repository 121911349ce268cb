import {
  findRuleAt,
  formatYen,
  getRuleOffsets,
  isAllDayRule,
  type FeeRule,
  type Tariff,
} from '@komadome/core';
import type { TFunction } from 'i18next';
import type { Formatter } from '../../../utils/Formatter';

export interface TariffRow {
  label: string;
  value: string;
  note: string | null;
  isCurrent?: boolean;
}

interface TariffGroup {
  title: string | null;
  rows: TariffRow[];
}

const DAY_TYPES = ['weekday', 'holiday', 'everyDay'] as const;

function describeRuleCap(rule: FeeRule, t: TFunction): string | null {
  if (rule.maxYen === null) {
    return null;
  }
  const amount = formatYen(rule.maxYen);
  if (rule.maxWindowHours !== null) {
    return t('map.fees.maxPerHours', { amount, hours: rule.maxWindowHours });
  }
  return isAllDayRule(rule)
    ? t('map.fees.maxPerDay', { amount, time: rule.fromTime })
    : t('map.fees.max', { amount });
}

function describeStayTerms(
  { sessionFeeCap: cap, graceMinutes }: Tariff,
  t: TFunction
): TariffRow[] {
  const rows: TariffRow[] = [];
  if (cap) {
    rows.push({
      label:
        cap.periodHours === null
          ? t('map.fees.capCalendarDay')
          : t('map.fees.capHours', { hours: cap.periodHours }),
      value: t('map.fees.max', { amount: formatYen(cap.maxYen) }),
      note: t(cap.isRecurring ? 'map.fees.capRecurring' : 'map.fees.capOnce'),
    });
  }
  if (graceMinutes) {
    rows.push({
      label: t('map.fees.grace', { minutes: graceMinutes }),
      value: t('map.fees.free'),
      note: t('map.fees.graceNote'),
    });
  }
  return rows;
}

/** Returns the rules grouped by day type and ordered by fromTime, then the terms that apply to the whole stay. */
export function describeTariff(
  tariff: Tariff,
  nowMs: number,
  t: TFunction,
  formatter: Formatter
): TariffGroup[] {
  const currentRule = findRuleAt(tariff.feeRules, nowMs);
  const hasDayTypes = tariff.feeRules.some((rule) => rule.dayType);
  const describeRule = (rule: FeeRule): TariffRow => ({
    label: isAllDayRule(rule)
      ? t('map.fees.allDay')
      : t('format.range', { start: rule.fromTime, end: rule.toTime }),
    value: rule.unitYen === 0 ? t('map.fees.free') : formatter.formatRate(rule),
    note: describeRuleCap(rule, t),
    isCurrent: tariff.feeRules.length > 1 && rule === currentRule,
  });
  const ruleGroups = DAY_TYPES.map((dayType) => ({
    title: hasDayTypes ? t(`map.fees.dayTypes.${dayType}`) : null,
    rows: tariff.feeRules
      .filter((rule) => (rule.dayType ?? 'everyDay') === dayType)
      .sort(
        (left, right) =>
          getRuleOffsets(left).startMs - getRuleOffsets(right).startMs
      )
      .map(describeRule),
  }));
  return [
    ...ruleGroups,
    { title: null, rows: describeStayTerms(tariff, t) },
  ].filter(({ rows }) => rows.length > 0);
}
