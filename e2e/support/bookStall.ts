import { randomUUID } from 'node:crypto';

/** One stall at ¥300 per 30 minutes, capped at ¥3,000. */
export const RESERVABLE_LOT_ID = 'kajibashi-reserved';

/** dayAndTime is DDTHH:mm in February 2027, in Asia/Tokyo. */
export function toTimestamp(dayAndTime) {
  return new Date(`2027-02-${dayAndTime}+09:00`).toISOString();
}

export function bookStall(user, start, end, lotId = RESERVABLE_LOT_ID) {
  return user.call('createReservation', {
    headers: { 'idempotency-key': randomUUID() },
    body: {
      lotId,
      startAt: toTimestamp(start),
      endAt: toTimestamp(end),
      methodId: user.methodId,
    },
  });
}
