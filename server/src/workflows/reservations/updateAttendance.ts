import type { Tables, Transaction } from '../../database/Store';
import type { MachineEventRow, ReservationRow } from '../../database/tables';
import { wasStallOccupied } from '../../modules/parkingSessions/parkingSessions';
import type { ServerContext } from '../../ServerContext';

async function updateAttendance(
  tables: Tables,
  reservations: ReservationRow[],
  now: Date
): Promise<void> {
  for (const reservation of reservations) {
    const unattendedStatus = reservation.endAt <= now ? 'noShow' : 'booked';
    const status = (await wasStallOccupied(tables, reservation))
      ? 'used'
      : unattendedStatus;
    if (status !== reservation.status) {
      await tables.reservations.update(
        { id: reservation.id, status: reservation.status },
        { status }
      );
    }
  }
}

/** Re-evaluates the started reservations that an entry or exit can affect, so a late event corrects a noShow. */
export async function updateStallReservations(
  { clock }: ServerContext,
  transaction: Transaction,
  { lotId, stallNo, occurredAt }: MachineEventRow
): Promise<void> {
  const now = clock.now();
  await updateAttendance(
    transaction,
    await transaction.reservations.findMany(
      {
        lotId,
        stallNo,
        status: { ne: 'cancelled' },
        startAt: { lte: now },
        endAt: { gt: occurredAt },
      },
      { orderBy: ['id'], lock: 'wait' }
    ),
    now
  );
}

/** Marks a started reservation used when its car arrived early, and noShow when it ends without one. */
export async function updateStartedReservations({
  store,
  clock,
}: ServerContext): Promise<void> {
  const now = clock.now();
  await updateAttendance(
    store,
    await store.reservations.findMany({
      status: 'booked',
      startAt: { lte: now },
    }),
    now
  );
}
