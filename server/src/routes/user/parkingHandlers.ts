import { toSinglePage } from '../../database/pagination';
import {
  getTrackedSession,
  listTrackedSessions,
  untrackSession,
} from '../../modules/parkingSessions/trackedStays';
import { createUserQuote } from '../../workflows/parking/createQuote';
import {
  describeSession,
  describeTrackedSession,
} from '../../workflows/parking/priceSession';
import type { HandlerGroup } from '../RouteHandlers';

export const parkingHandlers = {
  createQuote: ({ caller, body }, context) =>
    createUserQuote(context, caller, body),
  async listSessions({ caller }, context) {
    const sessions = await listTrackedSessions(context.store, caller.userId);
    return toSinglePage(
      await Promise.all(
        sessions.map((session) => describeTrackedSession(context, session))
      )
    );
  },
  getSession: async ({ caller, params }, context) =>
    describeSession(
      context,
      await getTrackedSession(context.store, caller.userId, params.id)
    ),
  dismissSession: ({ caller, params }, { store }) =>
    untrackSession(store, caller.userId, params.id).then(() => ({})),
} satisfies HandlerGroup;
