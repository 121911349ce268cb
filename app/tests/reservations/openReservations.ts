import {
  calculateParkingFee,
  getTokyoDayInterval,
  isSlotBookable,
  lotInputSchema,
  RESERVATION_SLOT_MS,
  toIsoTimestamp,
} from '@komadome/core';
import { buildList } from '../support/entities';
import { press, renderApp, setForeground } from '../support/renderApp';

export const LOT = {
  id: 'kajibashi',
  ...lotInputSchema.parse({
    name: '鍛冶橋',
    nameEn: 'Kajibashi',
    type: 'reservable',
    lat: 35.6768,
    lng: 139.7674,
    appPayable: true,
    reservable: true,
    feeRules: [
      { fromTime: '00:00', toTime: '00:00', unitMinutes: 30, unitYen: 300 },
    ],
  }),
};

/** dayAndTime is DDTHH:mm in February 2027. The clock starts at 01T14:20. */
export function toTimestamp(dayAndTime) {
  return toIsoTimestamp(`2027-02-${dayAndTime}+09:00`);
}

export function buildReservation(start, end, fields = {}) {
  return {
    id: `reservation-${start}`,
    lotId: LOT.id,
    lotName: LOT.name,
    lotNameEn: LOT.nameEn,
    stallNo: '1',
    startAt: toTimestamp(start),
    endAt: toTimestamp(end),
    priceYen: 1200,
    status: 'booked',
    paymentId: 'payment-1',
    isPaid: true,
    refundYen: 0,
    ...fields,
  };
}

/** freeStallNos maps a slot's dayAndTime to its free stalls; every other slot has stalls 1 and 2. */
export async function openReservations({
  handlers,
  freeStallNos = {},
  ...options
} = {}) {
  function listFreeSlots({ query }, api) {
    const overrides = new Map(
      Object.entries(freeStallNos).map(([key, stallNos]) => [
        toTimestamp(key),
        stallNos,
      ])
    );
    const slots = Array.from(
      { length: 48 },
      (_, index) =>
        getTokyoDayInterval(query.date).startMs + index * RESERVATION_SLOT_MS
    )
      .filter((startMs) =>
        isSlotBookable(
          { startMs, endMs: startMs + RESERVATION_SLOT_MS },
          api.getTimeMs()
        )
      )
      .map((startMs) => toIsoTimestamp(startMs))
      .map((startAt) => ({
        startAt,
        freeStallNos: overrides.get(startAt) ?? ['1', '2'],
      }));
    return buildList(slots.filter((slot) => slot.freeStallNos.length > 0));
  }

  const app = await renderApp({
    ...options,
    handlers: {
      searchLots: () => buildList([LOT], { clusters: [] }),
      getLot: () => LOT,
      listFreeSlots,
      estimateFee: ({ query }) =>
        calculateParkingFee(LOT, {
          startMs: Date.parse(query.entryAt),
          endMs: Date.parse(query.exitAt),
        }),
      ...handlers,
    },
  });
  await press('Reserve');
  return app;
}

/** Moves the server's clock while the app is in the background. */
export async function resumeAt({ api }, dayAndTime) {
  await setForeground(false);
  api.clockOffsetMs += Date.parse(toTimestamp(dayAndTime)) - api.getTimeMs();
  await setForeground(true);
}
