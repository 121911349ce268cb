import {
  findMethodError,
  type Coordinates,
  type QrToken,
  type QrTokenRequest,
} from '@komadome/core';
import {
  findDefaultMethod,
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
function issueFirstToken(
  { store, clock, config }: ServerContext,
  { userId, credentialId }: UserCaller,
  { methodId, ticketIds }: QrTokenRequest,
  position: Coordinates | null
): Promise<QrToken> {
  return store.runTransaction(async (transaction) => {
    const [, method] = await Promise.all([
      lockUser(transaction, userId),
      methodId
        ? getMethod(transaction, userId, methodId)
        : findDefaultMethod(transaction, userId),
    ]);
    const now = clock.now();
    if (method && methodId) {
      throwIfError(
        findMethodError(method, {
          context: 'parking',
          netYen: null,
          limits: config.methodLimits,
          now,
        })
      );
    }
    await getUsableTickets(
      transaction,
      { userId, ticketIds, ticketCodes: [] },
      now
    );
    const series = createSeriesRow(
      {
        userId,
        authSessionId: credentialId,
        methodId: method?.id ?? null,
        ticketIds,
      },
      now
    );
    const [, token] = await Promise.all([
      startSeries(transaction, series),
      issueLatestToken(transaction, config.secretKey, series, position, now),
    ]);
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
