import {
  findMethodError,
  type Coordinates,
  type QrToken,
  type QrTokenRequest,
} from '@komadome/core';
import type { Tables } from '../../database/Store';
import {
  findDefaultMethodId,
  getMethod,
} from '../../modules/paymentMethods/paymentMethods';
import {
  advanceSeries,
  issueLatestToken,
} from '../../modules/qrTokens/machinePayTokens';
import { issueMemberCardToken } from '../../modules/qrTokens/memberCardTokens';
import {
  createSeriesRow,
  startSeries,
} from '../../modules/qrTokens/tokenSeries';
import { getUsableTickets } from '../../modules/tickets/ticketUsage';
import { getUser, lockUser } from '../../modules/users/users';
import type { ServerContext } from '../../ServerContext';
import { requireFound, throwIfError } from '../../support/ApiError';
import type { UserCaller } from '../accounts/authenticateCaller';

/** A series may have no method: tickets can cover the fee, and a scan that needs one is refused. */
async function resolveMethodId(
  { clock, config }: ServerContext,
  tables: Tables,
  userId: string,
  requestedId: QrTokenRequest['methodId']
): Promise<string | null> {
  if (!requestedId) {
    return findDefaultMethodId(tables, userId);
  }
  throwIfError(
    findMethodError(await getMethod(tables, userId, requestedId), {
      context: 'parking',
      netYen: null,
      limits: config.methodLimits,
      now: clock.now(),
    })
  );
  return requestedId;
}

function issueFirstToken(
  context: ServerContext,
  { userId, credentialId }: UserCaller,
  { methodId: requestedId, ticketIds }: QrTokenRequest,
  position: Coordinates | null
): Promise<QrToken> {
  const { store, clock, config } = context;
  return store.runTransaction(async (transaction) => {
    const [, methodId] = await Promise.all([
      lockUser(transaction, userId),
      resolveMethodId(context, transaction, userId, requestedId),
    ]);
    const now = clock.now();
    await getUsableTickets(
      transaction,
      { userId, ticketIds, ticketCodes: [] },
      now
    );
    const series = createSeriesRow(
      { userId, authSessionId: credentialId, methodId, ticketIds },
      now
    );
    const writes = Promise.all([
      startSeries(transaction, series),
      issueLatestToken(transaction, config.secretKey, series, position, now),
    ]);
    transaction.commitEarly();
    const [, token] = await writes;
    return token;
  });
}

export async function issueQrToken(
  context: ServerContext,
  caller: UserCaller,
  request: QrTokenRequest
): Promise<QrToken> {
  const { store, clock, config } = context;
  if (request.purpose === 'memberCard') {
    return issueMemberCardToken(
      store,
      await getUser(store, caller.userId),
      clock.now()
    );
  }
  // A full member's position is not needed, so it is not stored.
  const position =
    caller.role === 'light'
      ? requireFound(request.position, 'location_required')
      : null;
  if (!request.seriesId) {
    return issueFirstToken(context, caller, request, position);
  }
  const now = clock.now();
  const series = await advanceSeries(
    store,
    { id: request.seriesId, userId: caller.userId },
    now
  );
  return issueLatestToken(store, config.secretKey, series, position, now);
}
