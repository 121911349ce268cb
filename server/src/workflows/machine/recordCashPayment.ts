import type { CashPayment } from '@komadome/core';
import type { Transaction } from '../../database/Store';
import type { ParkingSessionRow } from '../../database/tables';
import { recordMachineEvent } from '../../modules/machineEvents/machineEvents';
import {
  calculateExitDeadline,
  lockLaterSessionsOfStay,
  lockSession,
} from '../../modules/parkingSessions/parkingSessions';
import { findEffectivePayment } from '../../modules/payments/payments';
import { consumeTicketCodes } from '../../modules/tickets/ticketUsage';
import type { ServerContext } from '../../ServerContext';
import { ApiError, requireFound } from '../../support/ApiError';
import { openFollowOnSession } from '../parking/openFollowOnSessions';
import { updateSession } from '../parking/updateSession';
import { reverseSessionPayment } from '../payments/reversePayment';

type SessionKey = Pick<ParkingSessionRow, 'id' | 'lotId'>;

/**
 * A machine that was offline reports cash against the session that it knows, which follow-on sessions may have
 * succeeded by occurredAt. The cash covers them all, and session is the last of them.
 */
async function lockCoveredSessions(
  transaction: Transaction,
  key: SessionKey,
  occurredAt: Date
): Promise<{
  session: ParkingSessionRow;
  earlierSessions: ParkingSessionRow[];
}> {
  const reportedSession = await lockSession(transaction, key);
  const followOns = (
    await lockLaterSessionsOfStay(transaction, reportedSession)
  ).filter(
    // A voided session ends when it starts.
    ({ startedAt, endedAt }) =>
      startedAt < occurredAt && (endedAt === null || startedAt < endedAt)
  );
  return {
    session: followOns.at(-1) ?? reportedSession,
    earlierSessions: [reportedSession, ...followOns].slice(0, -1),
  };
}

/** Queued reports can arrive before the job has opened the follow-on session that a later one pays. */
async function openOverdueFollowOn(
  context: ServerContext,
  key: SessionKey,
  occurredAt: Date
): Promise<void> {
  const { parkingSessions } = context.store;
  const { stayId } = requireFound(await parkingSessions.findOne(key));
  const overdueSession = await parkingSessions.findOne({
    stayId,
    endedAt: null,
    exitDeadline: { lt: occurredAt },
  });
  if (overdueSession) {
    await openFollowOnSession(context, overdueSession);
  }
}

/** The cash is already in the machine, so it wins: an app payment for the same time is cancelled or refunded. */
export async function recordCashPayment(
  context: ServerContext,
  key: SessionKey,
  { eventId, grossYen, ticketCodes, ...cashPayment }: CashPayment
): Promise<ParkingSessionRow> {
  const occurredAt = new Date(cashPayment.occurredAt);
  await openOverdueFollowOn(context, key, occurredAt);
  return context.store.runTransaction(async (transaction) => {
    const { session, earlierSessions } = await lockCoveredSessions(
      transaction,
      key,
      occurredAt
    );
    const { lotId, stallNo } = session;
    const isNew = await recordMachineEvent(
      transaction,
      { lotId, eventId, kind: 'cash', stallNo, occurredAt },
      context.clock.now()
    );
    if (!isNew) {
      if (session.status === 'paid' && session.feeYen !== grossYen) {
        throw new ApiError('event_id_conflict');
      }
      return session;
    }
    if (
      session.status === 'paid' &&
      !(await findEffectivePayment(transaction, session.id))
    ) {
      throw new ApiError('session_already_paid');
    }
    for (const { id } of [...earlierSessions, session]) {
      await reverseSessionPayment(context, transaction, id, 'paid_in_cash');
    }
    await consumeTicketCodes(transaction, ticketCodes);
    return updateSession(context, transaction, session, {
      status: 'paid',
      feeYen: grossYen,
      feeLineItems: [],
      exitDeadline: calculateExitDeadline(occurredAt),
    });
  });
}
