import { HOUR_MS, RESERVATION_SLOT_MS, toIsoTimestamp } from '@komadome/core';
import { randomUUID } from 'node:crypto';

/** Returns a window that starts startHours after the server's next half hour. One hour costs ¥660 at a test lot. */
export function buildWindow(server, startHours = 3, durationHours = 1) {
  const startMs =
    Math.ceil(server.clock.now() / RESERVATION_SLOT_MS) * RESERVATION_SLOT_MS +
    startHours * HOUR_MS;
  return {
    startAt: toIsoTimestamp(startMs),
    endAt: toIsoTimestamp(startMs + durationHours * HOUR_MS),
  };
}

export function bookWindow(
  user,
  lot,
  { idempotencyKey = randomUUID(), ...fields }
) {
  return user.call('createReservation', {
    headers: { 'idempotency-key': idempotencyKey },
    body: { lotId: lot.id, methodId: user.methodId, ...fields },
  });
}

/** Returns a new member, a new lot whose only reservable stall is 1, and a free window. */
export async function createBookingFixture(server, lotFields = {}) {
  return {
    user: await server.createUser(),
    lot: await server.createLot({ reservable: true, ...lotFields }),
    window: buildWindow(server),
  };
}

/** Returns the fixture with its window booked, as reservation and payment. */
export async function createBooking(server) {
  const fixture = await createBookingFixture(server);
  return {
    ...fixture,
    ...(await bookWindow(fixture.user, fixture.lot, fixture.window)),
  };
}

export function advanceClockTo(server, timestamp, offsetSeconds = 0) {
  return server.advanceClock(
    (Date.parse(timestamp) - server.clock.now()) / 1000 + offsetSeconds
  );
}
