import type { Tables } from '../../database/Store';
import type { LotRow } from '../../database/tables';
import { lockLot } from '../../modules/lots/lots';
import type { ServerContext } from '../../ServerContext';
import { countAvailableStalls, updateLot } from './updateLot';

const PAGE_SIZE = 500;

/** Returns the lots whose available and booked stalls do not add up, in one query instead of one for each lot. */
async function selectStaleCandidates(
  tables: Tables,
  lots: LotRow[],
  now: Date
): Promise<LotRow[]> {
  const reservations = await tables.reservations.findMany({
    lotId: { in: lots.map(({ id }) => id) },
    status: { ne: 'cancelled' },
    startAt: { lte: now },
    endAt: { gt: now },
  });
  const bookedCounts = new Map<string, number>();
  for (const { lotId } of reservations) {
    bookedCounts.set(lotId, (bookedCounts.get(lotId) ?? 0) + 1);
  }
  return lots.filter(
    ({ id, available, reservableStallNos }) =>
      available !== reservableStallNos.length - (bookedCounts.get(id) ?? 0)
  );
}

/** The availability of a reservation-only lot changes as bookings start and end, without any event. */
export async function recountReservationOnlyLots(
  context: ServerContext
): Promise<void> {
  const { store, clock } = context;
  let lots: LotRow[] = [];
  do {
    lots = await store.lots.findMany(
      {
        type: 'reservable',
        hasMachineEvents: true,
        id: { gt: lots.at(-1)?.id ?? '' },
      },
      { orderBy: ['id'], limit: PAGE_SIZE }
    );
    const now = clock.now();
    for (const lot of await selectStaleCandidates(store, lots, now)) {
      if ((await countAvailableStalls(store, lot, now)) !== lot.available) {
        await store.runTransaction(async (transaction) =>
          updateLot(
            context,
            transaction,
            await lockLot(transaction, lot.id),
            {}
          )
        );
      }
    }
  } while (lots.length === PAGE_SIZE);
}
