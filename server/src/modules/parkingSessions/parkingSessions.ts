import {
  addMilliseconds,
  EXIT_DEADLINE_MINUTES,
  MINUTE_MS,
} from '@komadome/core';
import type { Tables, Transaction } from '../../database/Store';
import type { Comparison } from '../../database/Table';
import type { ParkingSessionRow } from '../../database/tables';
import { requireFound } from '../../support/ApiError';
import { generateId } from '../../support/identifiers';

export interface Stall {
  lotId: string;
  stallNo: string;
}

export function isFollowOnSession(session: ParkingSessionRow): boolean {
  return session.id !== session.stayId;
}

export function isOverdue(session: ParkingSessionRow, now: Date): boolean {
  return (
    session.endedAt === null &&
    session.exitDeadline !== null &&
    session.exitDeadline < now
  );
}

export function calculateExitDeadline(paidAt: Date): Date {
  return addMilliseconds(paidAt, EXIT_DEADLINE_MINUTES * MINUTE_MS);
}

/** Starts a stay, or with stayId and startedAt a follow-on session. */
export async function insertSession(
  transaction: Transaction,
  {
    lotId,
    stallNo,
    entryAt,
    endedAt,
    stayId,
    startedAt,
  }: Stall & {
    entryAt: Date;
    endedAt: Date | null;
    stayId?: string;
    startedAt?: Date;
  }
): Promise<ParkingSessionRow> {
  const id = generateId();
  const session: ParkingSessionRow = {
    id,
    stayId: stayId ?? id,
    lotId,
    stallNo,
    entryAt,
    startedAt: startedAt ?? entryAt,
    endedAt,
    exitDeadline: null,
    status: endedAt ? 'expired' : 'open',
    feeYen: 0,
    feeLineItems: [],
    lastQuoteVersion: 0,
  };
  await transaction.parkingSessions.insert(session);
  return session;
}

export async function lockSession(
  transaction: Transaction,
  where: { id: string; lotId?: string }
): Promise<ParkingSessionRow> {
  return requireFound(
    await transaction.parkingSessions.findOne(where, { lock: 'wait' })
  );
}

export async function lockCurrentSession(
  transaction: Transaction,
  { lotId, stallNo }: Stall
): Promise<ParkingSessionRow> {
  const findSession = (): Promise<ParkingSessionRow | null> =>
    transaction.parkingSessions.findOne(
      { lotId, stallNo, endedAt: null },
      { lock: 'wait' }
    );
  // A statement that waited for the lock does not see the successor that the lock's holder inserted.
  return requireFound(
    (await findSession()) ?? (await findSession()),
    'stall_empty'
  );
}

export function lockLatestSession(
  transaction: Transaction,
  { lotId, stallNo }: Stall,
  startedAt: Comparison<Date>
): Promise<ParkingSessionRow | null> {
  return transaction.parkingSessions.findOne(
    { lotId, stallNo, startedAt },
    { orderBy: ['startedAt', 'entryAt', 'id'], direction: 'desc', lock: 'wait' }
  );
}

export function lockLaterSessionsOfStay(
  transaction: Transaction,
  { id, stayId, startedAt }: ParkingSessionRow
): Promise<ParkingSessionRow[]> {
  return transaction.parkingSessions.findMany(
    { stayId },
    { orderBy: ['startedAt', 'id'], startAfter: [startedAt, id], lock: 'wait' }
  );
}

export function listCurrentSessions(
  tables: Tables,
  lotId: string
): Promise<ParkingSessionRow[]> {
  return tables.parkingSessions.findMany(
    { lotId, endedAt: null },
    { orderBy: ['entryAt', 'id'] }
  );
}

export function listOverdueSessions(
  tables: Tables,
  now: Date,
  limit: number
): Promise<ParkingSessionRow[]> {
  return tables.parkingSessions.findMany(
    { endedAt: null, exitDeadline: { lt: now } },
    { orderBy: ['exitDeadline'], limit }
  );
}

/** Returns the gross amount paid for the other sessions of session's stay. */
export async function sumSettledYen(
  tables: Tables,
  session: ParkingSessionRow
): Promise<number> {
  return isFollowOnSession(session)
    ? tables.parkingSessions.sum('feeYen', {
        stayId: session.stayId,
        status: 'paid',
        id: { ne: session.id },
      })
    : 0;
}

export async function wasStallOccupied(
  tables: Tables,
  { lotId, stallNo, startAt, endAt }: Stall & { startAt: Date; endAt: Date }
): Promise<boolean> {
  const latest = await tables.parkingSessions.findOne(
    { lotId, stallNo, entryAt: { lt: endAt } },
    { orderBy: ['entryAt', 'startedAt'], direction: 'desc' }
  );
  return (
    latest !== null && (latest.endedAt === null || latest.endedAt > startAt)
  );
}
