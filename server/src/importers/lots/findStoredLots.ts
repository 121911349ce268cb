import { calculateDistanceMeters, coordinatesSchema } from '@komadome/core';
import type { Tables } from '../../database/Store';
import type { LotRow } from '../../database/tables';
import type { LotDraft } from './groupLotRows';
import type { LotIssues } from './LotIssues';

/** A lot of the same name within this distance is the same lot, with corrected coordinates. */
const SAME_LOT_RADIUS_METERS = 100;

function findSameLot(draft: LotDraft, lots: LotRow[]): LotRow | undefined {
  const position = coordinatesSchema.safeParse(draft.lot).data;
  return lots.find(
    (lot) =>
      lot.name === draft.lot.name &&
      position &&
      calculateDistanceMeters(position, lot) <= SAME_LOT_RADIUS_METERS
  );
}

/**
 * Returns the stored lot of each draft that has one: the lot with its id or, when the file gives no
 * id, with its name and position. claimedIds holds every id of the file, and gains those matched here.
 */
export async function findStoredLots(
  tables: Tables,
  drafts: LotDraft[],
  claimedIds: Set<string>,
  issues: LotIssues
): Promise<Map<LotDraft, LotRow | undefined>> {
  const lots = await tables.lots.findMany({
    id: { in: drafts.map(({ id }) => id) },
  });
  const lotsById = new Map(lots.map((lot) => [lot.id, lot]));
  const storedLots = new Map(
    drafts.map((draft) => [draft, lotsById.get(draft.id)])
  );
  const newDrafts = drafts.filter(({ id }) => !lotsById.has(id));
  const sameNamedLots = await tables.lots.findMany({
    name: { in: newDrafts.map(({ lot }) => String(lot.name)) },
  });
  for (const draft of newDrafts) {
    const sameLot = findSameLot(
      draft,
      sameNamedLots.filter(({ id }) => !claimedIds.has(id))
    );
    if (sameLot && draft.isIdGenerated) {
      claimedIds.add(sameLot.id);
      storedLots.set(draft, sameLot);
    } else if (sameLot) {
      issues.addForField(
        draft.rowNo,
        'key',
        'id',
        `A lot with this name and position is stored as ${sameLot.id}. Use that id, or another name.`
      );
    }
  }
  return storedLots;
}
