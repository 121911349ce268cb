import {
  calculateParkingFee,
  findNextFeeIncrease,
  type ParkingSession,
  type Stay,
} from '@komadome/core';
import type { Tables } from '../../database/Store';
import type { LotRow, ParkingSessionRow } from '../../database/tables';
import { getLot } from '../../modules/lots/lots';
import {
  isFollowOnSession,
  sumSettledYen,
} from '../../modules/parkingSessions/parkingSessions';
import { listReservedIntervals } from '../../modules/reservations/reservations';
import type { ServerContext } from '../../ServerContext';

/** Returns the stay from the car's entry until now, with what reservations and earlier payments already cover. */
export async function loadStay(
  tables: Tables,
  session: ParkingSessionRow,
  now: Date
): Promise<Stay> {
  return {
    startMs: session.entryAt.getTime(),
    endMs: now.getTime(),
    reservedIntervals: await listReservedIntervals(tables, session),
    settledYen: await sumSettledYen(tables, session),
  };
}

/** Adds the fee so far to an unpaid session. knownLot saves a query when the caller has it. */
export async function describeSession(
  { store, clock }: ServerContext,
  session: ParkingSessionRow,
  knownLot?: LotRow
): Promise<ParkingSession> {
  const lot = knownLot ?? (await getLot(store, session.lotId));
  const isAccruing = session.status === 'open' || session.status === 'quoted';
  const stay = isAccruing ? await loadStay(store, session, clock.now()) : null;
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
