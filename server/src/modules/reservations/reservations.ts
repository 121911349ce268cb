import {
  getTokyoDayInterval,
  isSlotBookable,
  RESERVATION_SLOT_MS,
  toIsoTimestamp,
  type FreeSlot,
  type Reservation,
  type TimeInterval,
} from '@komadome/core';
import type { Tables, Transaction } from '../../database/Store';
import { matchAny } from '../../database/Table';
import type {
  LotRow,
  ParkingSessionRow,
  PaymentRow,
  ReservationRow,
} from '../../database/tables';
import { ApiError, requireFound } from '../../support/ApiError';
import { generateId } from '../../support/identifiers';

export function toReservation(
  reservation: ReservationRow,
  payment: PaymentRow
): Reservation {
  return {
    ...reservation,
    lotName: payment.purchase.payeeName,
    lotNameEn: payment.purchase.payeeNameEn,
    startAt: reservation.startAt.toISOString(),
    endAt: reservation.endAt.toISOString(),
    paymentId: payment.id,
    isPaid: payment.paidAt !== null,
    refundYen: payment.refundStatus ? payment.netYen : 0,
  };
}

function toInterval({
  startAt,
  endAt,
}: Pick<ReservationRow, 'startAt' | 'endAt'>): TimeInterval {
  return { startMs: startAt.getTime(), endMs: endAt.getTime() };
}

function listOverlappingReservations(
  tables: Tables,
  lotId: string,
  { startMs, endMs }: TimeInterval
): Promise<ReservationRow[]> {
  return tables.reservations.findMany({
    lotId,
    status: { ne: 'cancelled' },
    endAt: { gt: new Date(startMs) },
    startAt: { lt: new Date(endMs) },
  });
}

function excludeBookedStalls(
  lot: LotRow,
  reservations: ReservationRow[],
  { startMs, endMs }: TimeInterval
): string[] {
  const bookedStallNos = new Set(
    reservations
      .filter(
        ({ startAt, endAt }) =>
          startAt.getTime() < endMs && endAt.getTime() > startMs
      )
      .map(({ stallNo }) => stallNo)
  );
  return lot.reservableStallNos.filter(
    (stallNo) => !bookedStallNos.has(stallNo)
  );
}

/** Returns the reservable stalls that are free for the whole window. */
export async function listFreeStallNos(
  tables: Tables,
  lot: LotRow,
  window: TimeInterval
): Promise<string[]> {
  return excludeBookedStalls(
    lot,
    await listOverlappingReservations(tables, lot.id, window),
    window
  );
}

export async function listFreeSlots(
  tables: Tables,
  lot: LotRow,
  date: string,
  now: Date
): Promise<FreeSlot[]> {
  const day = getTokyoDayInterval(date);
  const reservations = await listOverlappingReservations(tables, lot.id, day);
  const slots: FreeSlot[] = [];
  for (
    let startMs = day.startMs;
    startMs < day.endMs;
    startMs += RESERVATION_SLOT_MS
  ) {
    const slot = { startMs, endMs: startMs + RESERVATION_SLOT_MS };
    const freeStallNos = excludeBookedStalls(lot, reservations, slot);
    if (freeStallNos.length > 0 && isSlotBookable(slot, now)) {
      slots.push({
        startAt: toIsoTimestamp(slot.startMs),
        endAt: toIsoTimestamp(slot.endMs),
        freeStallNos,
      });
    }
  }
  return slots;
}

type StallEntry = Pick<ParkingSessionRow, 'stallNo' | 'entryAt'>;

/** Returns the reservations of the sessions' stalls that end after the earliest entryAt, in order. */
export async function listSessionReservations(
  tables: Tables,
  lotId: string,
  sessions: StallEntry[]
): Promise<ReservationRow[]> {
  if (sessions.length === 0) {
    return [];
  }
  const entryTimesMs = sessions.map(({ entryAt }) => entryAt.getTime());
  return tables.reservations.findMany(
    {
      lotId,
      stallNo: matchAny(sessions.map(({ stallNo }) => stallNo)),
      status: { ne: 'cancelled' },
      endAt: { gt: new Date(Math.min(...entryTimesMs)) },
    },
    { orderBy: ['startAt'] }
  );
}

/** Returns the windows of reservations that are in session's stall and end after its entryAt. */
export function selectReservedIntervals(
  reservations: ReservationRow[],
  session: StallEntry
): TimeInterval[] {
  return reservations
    .filter(
      ({ stallNo, endAt }) =>
        stallNo === session.stallNo && endAt > session.entryAt
    )
    .map(toInterval);
}

/** The exclusion constraint decides a race; the loser tries the next stall. */
export async function holdStall(
  transaction: Transaction,
  lot: LotRow,
  booking: Pick<ReservationRow, 'userId' | 'startAt' | 'endAt' | 'priceYen'>
): Promise<ReservationRow> {
  for (const stallNo of await listFreeStallNos(
    transaction,
    lot,
    toInterval(booking)
  )) {
    const reservation: ReservationRow = {
      ...booking,
      id: generateId(),
      lotId: lot.id,
      stallNo,
      status: 'booked',
      isAbandoned: false,
    };
    if (await transaction.reservations.insertIfAbsent(reservation)) {
      return reservation;
    }
  }
  throw new ApiError('slot_unavailable');
}

export async function lockReservation(
  transaction: Transaction,
  where: { id: string; userId?: string }
): Promise<ReservationRow> {
  return requireFound(
    await transaction.reservations.findOne(where, { lock: 'wait' })
  );
}

/** Frees the stall. A paid reservation that is already used or noShow keeps its status. */
export async function markReservationCancelled(
  transaction: Transaction,
  id: string,
  isAbandoned: boolean
): Promise<void> {
  await transaction.reservations.update(
    isAbandoned ? { id } : { id, status: 'booked' },
    { status: 'cancelled', isAbandoned }
  );
}
