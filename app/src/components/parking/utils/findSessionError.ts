import type { ErrorCode, ParkingSession } from '@komadome/core';

/** Returns why session cannot be quoted or paid, or null when it can. */
export function findSessionError(session: ParkingSession): ErrorCode | null {
  if (session.status === 'paid') {
    return 'session_already_paid';
  }
  return session.endedAt ? 'session_ended' : null;
}
