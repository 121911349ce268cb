import type { ParkingSessionRow } from '../../database/tables';
import { lockLot } from '../../modules/lots/lots';
import {
  insertSession,
  isOverdue,
  listOverdueSessions,
  lockSession,
} from '../../modules/parkingSessions/parkingSessions';
import type { ServerContext } from '../../ServerContext';
import { publishSession, updateSession } from './updateSession';

const BATCH_SIZE = 500;

/** Ends a paid session at its exitDeadline and continues the stay in a new one. Does nothing unless it is overdue. */
export function openFollowOnSession(
  context: ServerContext,
  { id, lotId }: ParkingSessionRow
): Promise<void> {
  return context.store.runTransaction(async (transaction) => {
    // Entries and exits hold the lot's lock, so none can miss the new session.
    await lockLot(transaction, lotId);
    const session = await lockSession(transaction, { id });
    if (isOverdue(session, context.clock.now())) {
      const startedAt = new Date(
        Math.max(Number(session.exitDeadline), session.startedAt.getTime())
      );
      await updateSession(context, transaction, session, {
        endedAt: startedAt,
      });
      publishSession(
        context,
        transaction,
        await insertSession(transaction, { ...session, startedAt })
      );
    }
  });
}

export async function openFollowOnSessions(
  context: ServerContext
): Promise<void> {
  for (const session of await listOverdueSessions(
    context.store,
    context.clock.now(),
    BATCH_SIZE
  )) {
    await openFollowOnSession(context, session);
  }
}
