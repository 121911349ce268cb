import { toEpochMs, type Reservation } from '@komadome/core';

/** A reservation's status, refined by its payment and the current time. */
export type ReservationPhase =
  | 'unpaid'
  | 'booked'
  | 'started'
  | 'inUse'
  | 'ended'
  | 'used'
  | 'noShow'
  | 'cancelled';

export type ReservationGroup = 'upcoming' | 'past';

const UPCOMING_PHASES: ReservationPhase[] = [
  'unpaid',
  'booked',
  'started',
  'inUse',
];

export function getReservationPhase(
  { status, isPaid, startAt, endAt }: Reservation,
  nowMs: number
): ReservationPhase {
  const hasEnded = toEpochMs(endAt) <= nowMs;
  if (status !== 'booked') {
    return status === 'used' && !hasEnded ? 'inUse' : status;
  }
  if (hasEnded) {
    // The server has yet to report used or noShow.
    return 'ended';
  }
  if (!isPaid) {
    return 'unpaid';
  }
  return toEpochMs(startAt) <= nowMs ? 'started' : 'booked';
}

export function isUpcomingPhase(phase: ReservationPhase): boolean {
  return UPCOMING_PHASES.includes(phase);
}

/** reservations are ordered latest start first. past keeps that order, and upcoming has the soonest first. */
export function groupReservations(
  reservations: Reservation[],
  nowMs: number
): Record<ReservationGroup, Reservation[]> {
  const isUpcoming = (reservation: Reservation): boolean =>
    isUpcomingPhase(getReservationPhase(reservation, nowMs));
  return {
    upcoming: reservations.filter(isUpcoming).reverse(),
    past: reservations.filter((reservation) => !isUpcoming(reservation)),
  };
}
