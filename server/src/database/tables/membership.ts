import type {
  Coordinates,
  PointsEntry,
  QrPurpose,
  ScanRejection,
  Ticket,
} from '@komadome/core';

export interface TicketRow extends Omit<Ticket, 'userId'> {
  /** null until a member claims the code. */
  userId: string | null;
  lotId: string;
  paymentId: string | null;
}

export interface PointsEntryRow extends Omit<PointsEntry, 'at'> {
  at: Date;
}

export interface MemberScanRow {
  lotId: string;
  transactionId: string;
  userId: string;
  amountYen: number;
  scannedAt: Date;
}

export interface TokenSeriesRow {
  id: string;
  userId: string;
  authSessionId: string;
  /** Random input from which the server's secret key derives each token of the series. */
  tokenSeed: string;
  latestValidFrom: Date;
  methodId: string | null;
  ticketIds: string[];
  paymentId: string | null;
  lastRejection: ScanRejection | null;
  endedAt: Date | null;
}

export interface QrTokenRow {
  tokenHash: string;
  userId: string;
  purpose: QrPurpose;
  seriesId: string | null;
  /** A light user's position when the token was issued. */
  position: Coordinates | null;
  validFrom: Date;
  expiresAt: Date;
}
