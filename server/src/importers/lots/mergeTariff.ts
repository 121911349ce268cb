import type { FeeRule, LotInput } from '@komadome/core';
import { hasAnyValue, type LotDraft } from './groupLotRows';
import type { LotIssues } from './LotIssues';

type Fields = Record<string, unknown>;

const WINDOW_FIELDS = ['fromTime', 'toTime', 'dayType'] as const;
const OPTIONAL_FIELDS = [...WINDOW_FIELDS, 'maxYen', 'maxWindowHours'] as const;

/** Returns null for every value that a blank cell stands for. */
function normalizeDefault(value: unknown): unknown {
  return value === '00:00' || value === '24:00' ? null : (value ?? null);
}

function hasSameWindow(fields: Fields, storedRule: FeeRule): boolean {
  return WINDOW_FIELDS.every(
    (field) =>
      !(field in fields) ||
      normalizeDefault(fields[field]) === normalizeDefault(storedRule[field])
  );
}

/** The file's rules replace the stored ones. A column that the file lacks comes from the stored rule of the same window. */
export function mergeFeeRules(
  draft: LotDraft,
  storedRules: FeeRule[],
  issues: LotIssues
): Fields[] {
  if (draft.rules.length === 0 && !draft.ruleFields.includes('unitYen')) {
    return storedRules;
  }
  const unmatchedRules = new Set(storedRules);
  const rules = draft.rules.map(({ fields }) => {
    const storedRule = [...unmatchedRules].find((candidate) =>
      hasSameWindow(fields, candidate)
    );
    if (storedRule) {
      unmatchedRules.delete(storedRule);
    }
    const { fromTime, toTime, dayType, ...rates }: Fields = {
      ...storedRule,
      ...fields,
    };
    const isAllDay = (fromTime ?? toTime ?? null) === null;
    return {
      ...rates,
      fromTime: isAllDay ? '00:00' : fromTime,
      toTime: isAllDay ? '00:00' : toTime,
      ...((dayType ?? null) !== null && { dayType }),
    };
  });
  for (const field of OPTIONAL_FIELDS) {
    if (
      !draft.ruleFields.includes(field) &&
      [...unmatchedRules].some((rule) => normalizeDefault(rule[field]) !== null)
    ) {
      issues.addForField(
        draft.rowNo,
        'rule',
        field,
        'The file lacks this column, and replaces a stored fee rule that has a value in it. Add the column.'
      );
    }
  }
  return rules;
}

export function mergeSessionFeeCap(
  { cap }: LotDraft,
  storedCap: LotInput['sessionFeeCap']
): Fields | null {
  if (cap.maxYen === null && !cap.periodHours) {
    return null;
  }
  const fields: Fields = { ...storedCap, ...cap };
  return hasAnyValue(fields)
    ? { periodHours: null, ...fields, isRecurring: fields.isRecurring ?? true }
    : null;
}
