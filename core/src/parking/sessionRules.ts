import type { Instant } from '../time';
import type { ParkingSessionStatus } from './schemas';

/** Returns why session cannot be quoted or paid, or null when it can. */
export function findSessionError(session: {
  status: ParkingSessionStatus;
  endedAt: Instant | null;
}): 'session_already_paid' | 'session_ended' | null {
  if (session.status === 'paid') {
    return 'session_already_paid';
  }
  return session.endedAt ? 'session_ended' : null;
}
