import type { Transaction } from '../../database/Store';
import type { Where } from '../../database/Table';
import type { AuthSessionRow } from '../../database/tables';
import { deleteAuthSessions } from '../../modules/authSessions/authSessions';
import { endSeries } from '../../modules/qrTokens/tokenSeries';
import type { ServerContext } from '../../ServerContext';

/** Also ends their token series and disconnects their sockets. */
export async function revokeAuthSessions(
  { clock, events }: ServerContext,
  transaction: Transaction,
  where: Where<AuthSessionRow> & { userId: string }
): Promise<void> {
  const ids = await deleteAuthSessions(transaction, where);
  await endSeries(
    transaction,
    { userId: where.userId, authSessionId: { in: ids } },
    clock.now()
  );
  transaction.afterCommit(() =>
    ids.forEach((id) => events.disconnectCredential(id))
  );
}
