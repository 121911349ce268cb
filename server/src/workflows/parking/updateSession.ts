import type { Transaction } from '../../database/Store';
import { updateRow } from '../../database/Table';
import type { ParkingSessionRow } from '../../database/tables';
import type { TransactionContext } from '../../ServerContext';

export function publishSession(
  { events }: TransactionContext,
  transaction: Transaction,
  { id, lotId, stallNo, status, exitDeadline }: ParkingSessionRow
): void {
  transaction.afterCommit(() =>
    events.publishSession(lotId, {
      id,
      stallNo,
      status,
      exitDeadline: exitDeadline?.toISOString() ?? null,
    })
  );
}

/** Writes changes to a locked session and tells the lot's machine after commit. */
export async function updateSession(
  context: TransactionContext,
  transaction: Transaction,
  session: ParkingSessionRow,
  changes: Partial<ParkingSessionRow>
): Promise<ParkingSessionRow> {
  const updatedSession = await updateRow(
    transaction.parkingSessions,
    session,
    changes
  );
  publishSession(context, transaction, updatedSession);
  return updatedSession;
}
