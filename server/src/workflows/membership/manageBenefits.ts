import {
  calculateDistanceMeters,
  type Benefit,
  type Coordinates,
  type LocatedBenefit,
} from '@komadome/core';
import {
  listAllBenefits,
  upsertBenefit,
} from '../../modules/benefits/benefits';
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

/** Sorts by distance from origin. Benefits without a facility come last. */
export async function listLocatedBenefits(
  { store }: ServerContext,
  origin: Coordinates | null
): Promise<LocatedBenefit[]> {
  const benefits = await listAllBenefits(store);
  const facilities = await store.lots.findMany({
    id: { in: benefits.flatMap(({ lotId }) => lotId ?? []) },
  });
  const facilitiesById = new Map(
    facilities.map((facility) => [facility.id, facility])
  );
  const getSortDistance = (benefit: LocatedBenefit): number =>
    benefit.distanceMeters ?? Number.MAX_SAFE_INTEGER;
  return benefits
    .map((benefit) => {
      const facility = benefit.lotId
        ? facilitiesById.get(benefit.lotId)
        : undefined;
      return {
        ...benefit,
        facilityName: facility?.name ?? null,
        facilityNameEn: facility?.nameEn ?? null,
        distanceMeters:
          origin && facility
            ? Math.round(calculateDistanceMeters(origin, facility))
            : null,
      };
    })
    .sort((left, right) => getSortDistance(left) - getSortDistance(right));
}
