import {
  calculateParkingFee,
  NEARBY_RADIUS_METERS,
  toEpochMs,
} from '@komadome/core';
import { toSinglePage } from '../../database/pagination';
import { listFacilityBenefits } from '../../modules/benefits/benefits';
import { listStations } from '../../modules/gazetteer/gazetteerEntries';
import { geocode } from '../../modules/gazetteer/geocode';
import { getLot, toLot } from '../../modules/lots/lots';
import { listFreeSlots } from '../../modules/reservations/reservations';
import { ApiError } from '../../support/ApiError';
import type { HandlerGroup } from '../RouteHandlers';
import { serializeLotSearch } from './serializeLotSearch';

export const lotHandlers = {
  searchLots: ({ query }, { lotIndex, clock }) =>
    serializeLotSearch(lotIndex.search(query.bbox, query), clock.now()),
  listNearbyLots: ({ query }, { lotIndex }) =>
    toSinglePage(
      lotIndex
        .listWithinRadius(query, NEARBY_RADIUS_METERS)
        .filter((lot) => lot.appPayable)
    ),
  async estimateFee({ params, query }, { store }) {
    const lot = await getLot(store, params.id);
    if (lot.feeRules.length === 0) {
      throw new ApiError('tariff_unknown');
    }
    return calculateParkingFee(lot, {
      startMs: toEpochMs(query.entryAt),
      endMs: toEpochMs(query.exitAt),
    });
  },
  async geocode({ query: { q, lat, lng } }, { store }) {
    const position =
      lat === undefined || lng === undefined ? null : { lat, lng };
    return toSinglePage(await geocode(store, q, position));
  },
  listStations: async ({ query }, { store }) =>
    toSinglePage(await listStations(store, query.bbox)),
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
