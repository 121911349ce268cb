import { calculateDistanceMeters, NEARBY_RADIUS_METERS } from '@komadome/core';
import { toSinglePage } from '../../database/pagination';
import { listFacilityBenefits } from '../../modules/benefits/benefits';
import { getLot, toLot } from '../../modules/lots/lots';
import { listFreeSlots } from '../../modules/reservations/reservations';
import { ApiError } from '../../support/ApiError';
import type { HandlerGroup } from '../RouteHandlers';

export const lotHandlers = {
  async listNearbyLots({ query }, { store }) {
    const lots = await store.lots.findMany({ appPayable: true });
    return toSinglePage(
      lots
        .map((lot) => ({
          ...toLot(lot),
          distanceMeters: calculateDistanceMeters(query, lot),
        }))
        .filter((lot) => lot.distanceMeters <= NEARBY_RADIUS_METERS)
        .sort((left, right) => left.distanceMeters - right.distanceMeters)
    );
  },
  getLot: async ({ params }, { store }) =>
    toLot(await getLot(store, params.id)),
  async listLotBenefits({ params }, { store }) {
    const lot = await getLot(store, params.id);
    return toSinglePage(
      lot.type === 'partner' ? await listFacilityBenefits(store, lot.id) : []
    );
  },
  async listFreeSlots({ params, query }, { store, clock }) {
    const lot = await getLot(store, params.id);
    if (!lot.reservable) {
      throw new ApiError('lot_not_reservable');
    }
    return toSinglePage(
      await listFreeSlots(store, lot, query.date, clock.now())
    );
  },
} satisfies HandlerGroup;
