import { isInBox, toIsoTimestamp } from '@komadome/core';
import { buildList } from '../support/entities';
import { press, renderApp } from '../support/renderApp';

/** 40 m from the fake device's position. */
export function buildLot(fields = {}) {
  return {
    id: 'yaesu-2',
    name: 'Yaesu',
    nameEn: null,
    address: null,
    addressEn: null,
    type: 'hourly',
    lat: 35.67905,
    lng: 139.76935,
    capacity: 24,
    available: 6,
    status: 'vacant',
    appPayable: true,
    reservable: false,
    reservableStallNos: ['1'],
    feeRules: [
      {
        fromTime: '00:00',
        toTime: '00:00',
        unitMinutes: 20,
        unitYen: 220,
        maxYen: null,
        maxWindowHours: null,
      },
    ],
    sessionFeeCap: null,
    graceMinutes: null,
    earnsPoints: true,
    isListed: true,
    ticketOffers: [],
    updatedAt: '2027-02-01T05:00:00.000Z',
    ...fields,
  };
}

export function getSearchedBox(request) {
  return request.query.bbox.split(',').map(Number);
}

/** Opens the Map tab as a visitor. The fake API answers from lots, which a test may change. */
export async function openMap({ lots = [buildLot()], ...options } = {}) {
  const app = await renderApp({
    user: null,
    ...options,
    handlers: {
      searchLots: (request, api) =>
        buildList(
          lots.filter((lot) => isInBox(lot, getSearchedBox(request))),
          { clusters: [], generatedAt: toIsoTimestamp(api.getTimeMs()) }
        ),
      getLot: ({ params }) =>
        lots.find(({ id }) => id === params.id) ?? 'lot_not_found',
      ...options.handlers,
    },
  });
  await press('Browse map');
  return { ...app, lots };
}
