import type { Tables } from '../../database/Store';
import type { BenefitRow } from '../../database/tables';
import { ApiError } from '../../support/ApiError';

/** Returns the facility's own benefits, then those that every facility gives. */
export async function listFacilityBenefits(
  tables: Tables,
  lotId: string
): Promise<BenefitRow[]> {
  return [
    ...(await tables.benefits.findMany({ lotId }, { orderBy: ['id'] })),
    ...(await tables.benefits.findMany({ lotId: null }, { orderBy: ['id'] })),
  ];
}

export function listAllBenefits(tables: Tables): Promise<BenefitRow[]> {
  return tables.benefits.findMany({}, { orderBy: ['id'] });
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
