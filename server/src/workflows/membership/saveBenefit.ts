import type { Benefit } from '@komadome/core';
import { upsertBenefit } from '../../modules/benefits/benefits';
import { getFacility } from '../../modules/lots/lots';
import type { ServerContext } from '../../ServerContext';

export async function saveBenefit(
  { store }: ServerContext,
  benefit: Benefit
): Promise<Benefit> {
  if (benefit.lotId) {
    await getFacility(store, benefit.lotId);
  }
  await upsertBenefit(store, benefit);
  return benefit;
}
