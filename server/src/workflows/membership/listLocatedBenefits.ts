import type {
  Coordinates,
  LocatedBenefit,
  Lot,
  Page,
  PageQuery,
} from '@komadome/core';
import { findOffsetPage } from '../../database/pagination';
import type { BenefitRow } from '../../database/tables';
import { listBenefits } from '../../modules/benefits/benefits';
import type { ServerContext } from '../../ServerContext';

type Facility = Pick<Lot, 'id' | 'name' | 'nameEn'> & {
  distanceMeters?: number;
};

function locateBenefits(
  benefits: BenefitRow[],
  facilities: Facility[]
): LocatedBenefit[] {
  const facilitiesById = new Map<string | null, Facility>(
    facilities.map((facility) => [facility.id, facility])
  );
  return benefits.map((benefit) => {
    const { name, nameEn, distanceMeters } =
      facilitiesById.get(benefit.lotId) ?? {};
    return {
      facilityName: name ?? null,
      facilityNameEn: nameEn ?? null,
      distanceMeters:
        distanceMeters === undefined ? null : Math.round(distanceMeters),
      ...benefit,
    };
  });
}

/** Reads more and more benefits, until it has minCount that belong to no unlisted facility, or every one. */
async function listBenefitsById(
  context: ServerContext,
  minCount: number,
  readCount = minCount
): Promise<LocatedBenefit[]> {
  const rows = await listBenefits(context.store, {}, readCount);
  const facilities = await context.store.lots.findMany({
    id: { in: rows.flatMap(({ lotId }) => lotId ?? []) },
    isListed: true,
  });
  const lotIds = new Set([null, ...facilities.map(({ id }) => id)]);
  const benefits = rows.filter(({ lotId }) => lotIds.has(lotId));
  return benefits.length < minCount && rows.length === readCount
    ? listBenefitsById(context, minCount, readCount * 2)
    : locateBenefits(benefits, facilities);
}

/** Reads the benefits of more and more facilities, until it has minCount benefits or every one. */
async function listNearestBenefits(
  context: ServerContext,
  origin: Coordinates,
  minCount: number,
  facilityCount = minCount
): Promise<LocatedBenefit[]> {
  const facilities = context.lotIndex.listNearest(origin, facilityCount, {
    type: ['partner'],
  });
  const lotIds = facilities.map(({ id }) => id);
  const ranks = new Map<string | null, number>(
    lotIds.map((id, index) => [id, index])
  );
  const benefits = (
    await listBenefits(context.store, { lotId: { in: lotIds } })
  ).sort(
    (left, right) =>
      Number(ranks.get(left.lotId)) - Number(ranks.get(right.lotId))
  );
  if (facilities.length < facilityCount) {
    benefits.push(...(await listBenefits(context.store, { lotId: null })));
  } else if (benefits.length < minCount) {
    return listNearestBenefits(context, origin, minCount, facilityCount * 4);
  }
  return locateBenefits(benefits, facilities);
}

/** With an origin, sorts by distance, and benefits without a facility come last. Without one, sorts by id. */
export function listLocatedBenefits(
  context: ServerContext,
  origin: Coordinates | null,
  query: PageQuery
): Promise<Page<LocatedBenefit>> {
  return findOffsetPage(query, (count) =>
    origin
      ? listNearestBenefits(context, origin, count)
      : listBenefitsById(context, count)
  );
}
