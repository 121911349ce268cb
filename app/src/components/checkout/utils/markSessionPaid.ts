import type { Page, Payment, TrackedSession } from '@komadome/core';

/** Returns sessions as the server lists them once payment has succeeded. */
export function markSessionPaid(
  sessions: Page<TrackedSession>,
  { sessionId, grossYen, purchase, exitDeadline }: Payment
): Page<TrackedSession> {
  return {
    ...sessions,
    items: sessions.items.map((session) =>
      session.id === sessionId
        ? {
            ...session,
            status: 'paid',
            feeYen: grossYen,
            feeLineItems: purchase.feeLineItems,
            exitDeadline,
            nextIncrease: null,
            upcomingIncreases: [],
          }
        : session
    ),
  };
}
