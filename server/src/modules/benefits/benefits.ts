import type { Tables } from '../../database/Store';
import type { Where } from '../../database/Table';
import type { BenefitRow } from '../../database/tables';
import { ApiError } from '../../support/ApiError';

export function listBenefits(
  tables: Tables,
  where: Where<BenefitRow>,
  limit?: number
): Promise<BenefitRow[]> {
  return tables.benefits.findMany(where, { orderBy: ['id'], limit });
}

/** Returns the facility's own benefits, then those that every facility gives. */
export async function listFacilityBenefits(
  tables: Tables,
  lotId: string
): Promise<BenefitRow[]> {
  return [
    ...(await listBenefits(tables, { lotId })),
    ...(await listBenefits(tables, { lotId: null })),
  ];
}

export function upsertBenefit(
  tables: Tables,
  benefit: BenefitRow
): Promise<void> {
  return tables.benefits.upsert(['id'], [benefit]);
}

export async function deleteBenefit(tables: Tables, id: string): Promise<void> {
  if ((await tables.benefits.delete({ id })) === 0) {
    throw new ApiError('not_found');
  }
}
