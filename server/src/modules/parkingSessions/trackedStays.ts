import type { Tables } from '../../database/Store';
import type { ParkingSessionRow } from '../../database/tables';
import { requireFound } from '../../support/ApiError';

/** Home considers the stays that the user quoted most recently. */
const MAX_LISTED_STAYS = 50;

export function trackStay(
  tables: Tables,
  userId: string,
  stayId: string,
  now: Date
): Promise<void> {
  return tables.trackedStays.upsert(
    ['userId', 'stayId'],
    [{ userId, stayId, trackedAt: now }]
  );
}

export async function listTrackedSessions(
  tables: Tables,
  userId: string
): Promise<ParkingSessionRow[]> {
  const stays = await tables.trackedStays.findMany(
    { userId },
    { orderBy: ['trackedAt'], direction: 'desc', limit: MAX_LISTED_STAYS }
  );
  return tables.parkingSessions.findMany(
    { stayId: { in: stays.map(({ stayId }) => stayId) }, endedAt: null },
    { orderBy: ['entryAt', 'id'], direction: 'desc' }
  );
}

export async function getTrackedSession(
  tables: Tables,
  userId: string,
  sessionId: string
): Promise<ParkingSessionRow> {
  const session = requireFound(
    await tables.parkingSessions.findOne({ id: sessionId })
  );
  requireFound(
    await tables.trackedStays.findOne({ userId, stayId: session.stayId })
  );
  return session;
}

export async function untrackSession(
  tables: Tables,
  userId: string,
  sessionId: string
): Promise<void> {
  const { stayId } = await getTrackedSession(tables, userId, sessionId);
  await tables.trackedStays.delete({ userId, stayId });
}
