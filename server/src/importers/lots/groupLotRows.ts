import { slugSchema } from '@komadome/core';
import { createHash } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { LotIssues } from './LotIssues';
import type { LotFileRow } from './readLotFile';

interface RuleDraft {
  rowNo: number;
  fields: Record<string, unknown>;
}

/** What the rows of one lot say about it. */
export interface LotDraft extends Pick<LotFileRow, 'rowNo' | 'lot' | 'cap'> {
  id: string;
  /** True when the file gives no id, so that id derives from the name and position. */
  isIdGenerated: boolean;
  /** The fee rule fields for which the file has a column. */
  ruleFields: string[];
  rules: RuleDraft[];
}

export function hasAnyValue(fields: Record<string, unknown>): boolean {
  return Object.values(fields).some((value) => value !== null);
}

/** Cities number their lots independently, so a city's number counts only together with its code. */
function getGivenId({ key }: LotFileRow): string | null {
  const { id, municipalityCode, serialNo } = key;
  if (municipalityCode && (id ?? serialNo)) {
    return `${municipalityCode}-${id ?? serialNo}`;
  }
  return id ? String(id) : null;
}

function generateLotId({ lot: { name, lat, lng } }: LotFileRow): string {
  const digest = createHash('sha256')
    .update(JSON.stringify([name, lat, lng]))
    .digest('hex');
  return `lot-${digest.slice(0, 16)}`;
}

/** A further fee rule may leave the lot's cells blank, as merged cells are saved. */
function isContinuation(row: LotFileRow, previous: LotDraft): boolean {
  const { name = null, ...otherFields } = row.lot;
  return (
    getGivenId(row) === null &&
    hasAnyValue(row.rule) &&
    !hasAnyValue(otherFields) &&
    (name === null || name === previous.lot.name)
  );
}

function addRow(draft: LotDraft, row: LotFileRow, issues: LotIssues): void {
  for (const group of ['lot', 'cap'] as const) {
    for (const [field, value] of Object.entries(row[group])) {
      draft[group][field] ??= value;
      if (value !== null && !isDeepStrictEqual(draft[group][field], value)) {
        issues.addForField(
          row.rowNo,
          group,
          field,
          `An earlier row of this lot, which starts in row ${draft.rowNo}, has a different value.`
        );
      }
    }
  }
  if (
    hasAnyValue(row.rule) &&
    !draft.rules.some(({ fields }) => isDeepStrictEqual(fields, row.rule))
  ) {
    draft.rules.push({ rowNo: row.rowNo, fields: row.rule });
  }
}

/** Returns one draft for each lot, in the order of the file. */
export async function groupLotRows(
  rows: AsyncIterable<LotFileRow>,
  issues: LotIssues
): Promise<LotDraft[]> {
  const drafts = new Map<string, LotDraft>();
  let draft: LotDraft | undefined;
  for await (const row of rows) {
    if (!draft || !isContinuation(row, draft)) {
      const givenId = getGivenId(row);
      const id = givenId ?? generateLotId(row);
      const idIssue = slugSchema.safeParse(id).error?.issues[0];
      if (idIssue) {
        const field = row.key.id ? 'id' : 'serialNo';
        issues.addForField(row.rowNo, 'key', field, `${idIssue.message}.`);
      }
      draft = drafts.get(id) ?? {
        id,
        isIdGenerated: givenId === null,
        rowNo: row.rowNo,
        lot: {},
        cap: {},
        ruleFields: Object.keys(row.rule),
        rules: [],
      };
      drafts.set(id, draft);
    }
    addRow(draft, row, issues);
  }
  return [...drafts.values()];
}
