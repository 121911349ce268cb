import { endSeries } from '../../modules/qrTokens/tokenSeries';
import { describeSeries } from '../../workflows/qrTokens/describeSeries';
import { issueQrToken } from '../../workflows/qrTokens/issueQrToken';
import type { HandlerGroup } from '../RouteHandlers';

export const qrTokenHandlers = {
  issueQrToken: ({ caller, body }, context) =>
    issueQrToken(context, caller, body),
  getTokenSeries: ({ caller, params }, context) =>
    describeSeries(context, { id: params.id, userId: caller.userId }),
  async endTokenSeries({ caller, params }, context) {
    const key = { id: params.id, userId: caller.userId };
    await endSeries(context.store, key, context.clock.now());
    return describeSeries(context, key);
  },
} satisfies HandlerGroup;
