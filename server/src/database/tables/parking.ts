import type {
  ParkingFee,
  ParkingSessionStatus,
  Reservation,
} from '@komadome/core';

/** feeYen and feeLineItems hold the gross amount while status is paying or paid, and are empty otherwise. */
export interface ParkingSessionRow extends ParkingFee {
  id: string;
  /** The id of the first parking session of this car's stay, shared by its follow-on sessions. */
  stayId: string;
  lotId: string;
  stallNo: string;
  entryAt: Date;
  /** entryAt, or for a follow-on session the previous exitDeadline. */
  startedAt: Date;
  endedAt: Date | null;
  exitDeadline: Date | null;
  status: ParkingSessionStatus;
  lastQuoteVersion: number;
}

export interface QuoteRow extends ParkingFee {
  sessionId: string;
  quoteVersion: number;
  /** null for the machine's quote. */
  userId: string | null;
  quotedAt: Date;
  expiresAt: Date;
}

export interface TrackedStayRow {
  userId: string;
  stayId: string;
  trackedAt: Date;
}

export interface MachineEventRow {
  lotId: string;
  eventId: string;
  kind: 'entry' | 'exit' | 'cash';
  stallNo: string;
  occurredAt: Date;
  /** Only for cash. */
  grossYen?: number | null;
}

export interface ReservationRow {
  id: string;
  userId: string;
  lotId: string;
  stallNo: string;
  startAt: Date;
  endAt: Date;
  priceYen: number;
  status: Reservation['status'];
  /** true when the hold ended without a payment. Such a row is not listed. */
  isAbandoned: boolean;
}
