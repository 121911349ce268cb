import {
  ERRORS,
  hasOverlappingRules,
  isErrorCode,
  lotInputSchema,
  type FeeRule,
  type LotInput,
} from '@komadome/core';
import type { z } from 'zod';
import type { LotDraft } from './groupLotRows';
import { mergeFeeRules, mergeSessionFeeCap } from './mergeTariff';
import type { LotIssues } from './LotIssues';

function describeIssue({ input, message }: z.core.$ZodIssue): string {
  if (isErrorCode(message)) {
    return ERRORS[message].en;
  }
  return input === null || input === undefined
    ? 'A value is required.'
    : `${message}, received ${JSON.stringify(input)}.`;
}

function addSchemaIssue(
  issue: z.core.$ZodIssue,
  draft: LotDraft,
  feeRules: unknown[],
  issues: LotIssues
): void {
  const [field = '', child, ruleField] = issue.path.map(String);
  const message = describeIssue(issue);
  if (field === 'sessionFeeCap') {
    issues.addForField(draft.rowNo, 'cap', child ?? 'maxYen', message);
  } else if (field !== 'feeRules') {
    issues.addForField(draft.rowNo, 'lot', field, message);
  } else {
    const ruleIndex =
      issue.message === 'fee_rules_overlap'
        ? feeRules.findIndex((_rule, index) =>
            hasOverlappingRules(feeRules.slice(0, index + 1) as FeeRule[])
          )
        : Number(child);
    const { rowNo } = draft.rules[ruleIndex] ?? draft;
    issues.addForField(rowNo, 'rule', ruleField ?? 'fromTime', message);
  }
}

/** Applies draft to storedLot. Returns null, after adding to issues, when the result is not a valid lot. */
export function buildLotInput(
  draft: LotDraft,
  storedLot: LotInput | undefined,
  issues: LotIssues
): LotInput | null {
  const feeRules = mergeFeeRules(draft, storedLot?.feeRules ?? [], issues);
  const fields: Record<string, unknown> = { ...storedLot };
  if (storedLot?.feeRules.length === 0) {
    // Both were false for lack of a tariff, not by the operator's choice.
    fields.appPayable = fields.reservable = undefined;
  }
  for (const [field, value] of Object.entries(draft.lot)) {
    fields[field] = value ?? undefined;
  }
  const type = fields.type ?? 'hourly';
  const hasTariff = feeRules.length > 0;
  const { data, error } = lotInputSchema.safeParse(
    {
      ...fields,
      type,
      appPayable:
        hasTariff &&
        (fields.appPayable ?? (type === 'hourly' || type === 'reservable')),
      reservable: hasTariff && (fields.reservable ?? type === 'reservable'),
      feeRules,
      sessionFeeCap: mergeSessionFeeCap(
        draft,
        storedLot?.sessionFeeCap ?? null
      ),
    },
    { reportInput: true }
  );
  error?.issues.forEach((issue) =>
    addSchemaIssue(issue, draft, feeRules, issues)
  );
  return data ?? null;
}
