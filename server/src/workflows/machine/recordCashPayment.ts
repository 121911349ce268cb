import {
  EXIT_DEADLINE_MINUTES,
  MINUTE_MS,
  type CashPayment,
} from '@komadome/core';
import type { Transaction } from '../../database/Store';
import type { ParkingSessionRow } from '../../database/tables';
import { recordMachineEvent } from '../../modules/machineEvents/machineEvents';
import {
  calculateExitDeadline,
  lockLaterSessionsOfStay,
  lockSession,
} from '../../modules/parkingSessions/parkingSessions';
import { consumeTicketCodes } from '../../modules/tickets/ticketUsage';
import type { ServerContext } from '../../ServerContext';
import { ApiError, requireFound } from '../../support/ApiError';
import { openFollowOnSession } from '../parking/openFollowOnSessions';
import { updateSession } from '../parking/updateSession';
import { reverseSessionPayment } from '../payments/reversePayment';

type SessionKey = Pick<ParkingSessionRow, 'id' | 'lotId'>;
type CashTotal = Pick<ParkingSessionRow, 'feeYen' | 'exitDeadline'>;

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

/** The report of an overstay finds no follow-on session when it arrives before the first payment's, or after the exit. */
function addCash(recorded: CashTotal, reported: CashTotal): CashTotal {
  const intervalMs =
    Number(reported.exitDeadline) - Number(recorded.exitDeadline);
  if (Math.abs(intervalMs) <= EXIT_DEADLINE_MINUTES * MINUTE_MS) {
    throw new ApiError('session_already_paid');
  }
  return {
    feeYen: recorded.feeYen + reported.feeYen,
    exitDeadline: (intervalMs > 0 ? reported : recorded).exitDeadline,
  };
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
      { lotId, eventId, kind: 'cash', stallNo, occurredAt, grossYen },
      context.clock.now()
    );
    if (!isNew) {
      return session;
    }
    for (const { id } of earlierSessions) {
      await reverseSessionPayment(context, transaction, id, 'paid_in_cash');
    }
    const appPayment = await reverseSessionPayment(
      context,
      transaction,
      session.id,
      'paid_in_cash'
    );
    await consumeTicketCodes(transaction, ticketCodes);
    const cash = {
      feeYen: grossYen,
      exitDeadline: calculateExitDeadline(occurredAt),
    };
    return updateSession(context, transaction, session, {
      ...(session.status === 'paid' && !appPayment
        ? addCash(session, cash)
        : cash),
      status: 'paid',
      feeLineItems: [],
    });
  });
}
