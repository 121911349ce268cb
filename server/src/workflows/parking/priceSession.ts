import {
  calculateParkingFee,
  findNextFeeIncrease,
  toEpochMs,
  UPCOMING_INCREASE_COUNT,
  type FeeIncrease,
  type ParkingSession,
  type Stay,
  type TrackedSession,
} from '@komadome/core';
import type { Tables } from '../../database/Store';
import type {
  LotRow,
  ParkingSessionRow,
  ReservationRow,
} from '../../database/tables';
import { getLot } from '../../modules/lots/lots';
import {
  isFollowOnSession,
  listCurrentSessions,
  sumSettledYen,
} from '../../modules/parkingSessions/parkingSessions';
import {
  listSessionReservations,
  selectReservedIntervals,
} from '../../modules/reservations/reservations';
import type { ServerContext } from '../../ServerContext';

/** Returns the stay from the car's entry until now, with what reservations and earlier payments already cover. */
export async function loadStay(
  tables: Tables,
  session: ParkingSessionRow,
  now: Date,
  knownReservations?: ReservationRow[]
): Promise<Stay> {
  const reservations =
    knownReservations ??
    (await listSessionReservations(tables, session.lotId, [session]));
  return {
    startMs: session.entryAt.getTime(),
    endMs: now.getTime(),
    reservedIntervals: selectReservedIntervals(reservations, session),
    settledYen: await sumSettledYen(tables, session),
  };
}

/** Returns null while the fee is fixed: during and after payment, and after the session ends. */
async function loadAccruingStay(
  { store, clock }: ServerContext,
  session: ParkingSessionRow,
  knownReservations?: ReservationRow[]
): Promise<Stay | null> {
  const isAccruing = session.status === 'open' || session.status === 'quoted';
  return isAccruing
    ? loadStay(store, session, clock.now(), knownReservations)
    : null;
}

function toParkingSession(
  session: ParkingSessionRow,
  lot: LotRow,
  stay: Stay | null
): ParkingSession {
  return {
    ...session,
    ...(stay && calculateParkingFee(lot, stay)),
    nextIncrease: stay && findNextFeeIncrease(lot, stay),
    lotName: lot.name,
    lotNameEn: lot.nameEn,
    isFollowOn: isFollowOnSession(session),
    entryAt: session.entryAt.toISOString(),
    exitDeadline: session.exitDeadline?.toISOString() ?? null,
    endedAt: session.endedAt?.toISOString() ?? null,
  };
}

/** Adds the fee so far to an unpaid session. */
export async function describeSession(
  context: ServerContext,
  session: ParkingSessionRow
): Promise<ParkingSession> {
  const lot = await getLot(context.store, session.lotId);
  return toParkingSession(
    session,
    lot,
    await loadAccruingStay(context, session)
  );
}

/** Reads the reservations of all the lot's sessions in one query. */
export async function describeCurrentSessions(
  context: ServerContext,
  lotId: string
): Promise<ParkingSession[]> {
  const lot = await getLot(context.store, lotId);
  const sessions = await listCurrentSessions(context.store, lotId);
  const reservations = await listSessionReservations(
    context.store,
    lotId,
    sessions
  );
  return Promise.all(
    sessions.map(async (session) =>
      toParkingSession(
        session,
        lot,
        await loadAccruingStay(context, session, reservations)
      )
    )
  );
}

/** Also lists upcomingIncreases, from which the app schedules reminders for the time it spends in the background. */
export async function describeTrackedSession(
  context: ServerContext,
  session: ParkingSessionRow
): Promise<TrackedSession> {
  const lot = await getLot(context.store, session.lotId);
  const stay = await loadAccruingStay(context, session);
  const parkingSession = toParkingSession(session, lot, stay);
  const upcomingIncreases: FeeIncrease[] = [];
  let increase = parkingSession.nextIncrease;
  while (
    stay &&
    increase &&
    upcomingIncreases.length < UPCOMING_INCREASE_COUNT
  ) {
    upcomingIncreases.push(increase);
    increase = findNextFeeIncrease(lot, {
      ...stay,
      endMs: toEpochMs(increase.at),
    });
  }
  return { ...parkingSession, upcomingIncreases };
}
