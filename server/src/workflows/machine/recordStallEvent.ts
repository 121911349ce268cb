import type { StallEvent } from '@komadome/core';
import type { Transaction } from '../../database/Store';
import type { MachineEventRow, ParkingSessionRow } from '../../database/tables';
import { lockLot } from '../../modules/lots/lots';
import {
  findNextStallChangeTime,
  recordMachineEvent,
} from '../../modules/machineEvents/machineEvents';
import {
  insertSession,
  lockLaterSessionsOfStay,
  lockLatestSession,
} from '../../modules/parkingSessions/parkingSessions';
import type { ServerContext } from '../../ServerContext';
import { updateLot } from '../lots/updateLot';
import { publishSession, updateSession } from '../parking/updateSession';
import { reverseSessionPayment } from '../payments/reversePayment';
import { updateStallReservations } from '../reservations/updateAttendance';

/** An app payment is refunded. The server cannot return cash, so a session that cash paid keeps its status and amount. */
async function voidFollowOnSession(
  context: ServerContext,
  transaction: Transaction,
  session: ParkingSessionRow,
  endedAt: Date
): Promise<void> {
  const appPayment = await reverseSessionPayment(
    context,
    transaction,
    session.id,
    'session_voided'
  );
  const isPaidInCash = session.status === 'paid' && !appPayment;
  await updateSession(context, transaction, session, {
    // startedAt moves back too, so that a voided session never sorts after the next car's.
    startedAt: endedAt,
    endedAt,
    ...(!isPaidInCash && { status: 'expired', exitDeadline: null }),
  });
}

/** Ends session at endedAt, unless it ended earlier, and voids the follow-on sessions that the car never stayed for. */
async function endStay(
  context: ServerContext,
  transaction: Transaction,
  session: ParkingSessionRow,
  endedAt: Date
): Promise<ParkingSessionRow> {
  if (session.endedAt && session.endedAt < endedAt) {
    return session;
  }
  for (const followOn of await lockLaterSessionsOfStay(transaction, session)) {
    await voidFollowOnSession(context, transaction, followOn, endedAt);
  }
  const isUnpaid = session.status === 'open' || session.status === 'quoted';
  return updateSession(context, transaction, session, {
    endedAt,
    status: isUnpaid ? 'expired' : session.status,
  });
}

/** applyEvent must be idempotent: it also runs for a repeated eventId, to find the session for the response. */
function recordStallEvent<Result>(
  context: ServerContext,
  event: MachineEventRow,
  applyEvent: (transaction: Transaction) => Promise<Result>
): Promise<Result> {
  return context.store.runTransaction(async (transaction) => {
    const lot = await lockLot(transaction, event.lotId);
    const isNew = await recordMachineEvent(
      transaction,
      event,
      context.clock.now()
    );
    const result = await applyEvent(transaction);
    if (isNew) {
      if (lot.reservable) {
        await updateStallReservations(context, transaction, event);
      }
      await updateLot(context, transaction, lot, { hasMachineEvents: true });
    }
    return result;
  });
}

function toEventRow(
  kind: MachineEventRow['kind'],
  lotId: string,
  { eventId, stallNo, occurredAt }: StallEvent
): MachineEventRow {
  return { lotId, eventId, kind, stallNo, occurredAt: new Date(occurredAt) };
}

export function recordEntry(
  context: ServerContext,
  lotId: string,
  stallEvent: StallEvent
): Promise<ParkingSessionRow> {
  const event = toEventRow('entry', lotId, stallEvent);
  const entryAt = event.occurredAt;
  return recordStallEvent(context, event, async (transaction) => {
    const previous = await lockLatestSession(transaction, event, {
      lte: entryAt,
    });
    if (previous?.entryAt.getTime() === entryAt.getTime()) {
      return previous;
    }
    if (previous) {
      await endStay(context, transaction, previous, entryAt);
    }
    const session = await insertSession(transaction, {
      ...event,
      entryAt,
      endedAt: await findNextStallChangeTime(transaction, event),
    });
    publishSession(context, transaction, session);
    return session;
  });
}

/** Returns null when no session began before the exit. The event is kept, and ends the session of a late entry. */
export function recordExit(
  context: ServerContext,
  lotId: string,
  stallEvent: StallEvent
): Promise<ParkingSessionRow | null> {
  const event = toEventRow('exit', lotId, stallEvent);
  return recordStallEvent(context, event, async (transaction) => {
    const session = await lockLatestSession(transaction, event, {
      lt: event.occurredAt,
    });
    return session && endStay(context, transaction, session, event.occurredAt);
  });
}
