import type {
  ErrorCode,
  MethodKind,
  MethodRegistration,
  Payment,
  PaymentMethod,
  ReceiptSnapshot,
} from '@komadome/core';

export interface PaymentMethodRow extends Omit<PaymentMethod, 'threeDSReady'> {
  /** The processor's stable identifier of the card or wallet account. */
  fingerprint: string;
  createdAt: Date;
  /** The row remains until the method has been removed at the processor. */
  deletedAt: Date | null;
}

export interface MethodRegistrationRow {
  id: string;
  userId: string;
  kind: MethodKind;
  status: MethodRegistration['status'];
  actionUrl: string | null;
  /** On an unfinished registration, it refuses the method whatever the processor answers. */
  failureCode: ErrorCode | null;
  methodId: string | null;
  createdAt: Date;
}

export interface PaymentRow extends Omit<
  Payment,
  'createdAt' | 'paidAt' | 'exitDeadline' | 'reversedAt' | 'nextAction'
> {
  /** null for a machine payment, which its machine transaction identifies. */
  idempotencyKey: string | null;
  requestHash: string;
  quoteVersion: number | null;
  providerRef: string | null;
  ticketCount: number;
  earnsPoints: boolean;
  createdAt: Date;
  paidAt: Date | null;
  exitDeadline: Date | null;
  actionUrl: string | null;
  /** From this time the charge is cancelled at the processor instead of awaited. */
  cancelAt: Date | null;
  reversedAt: Date | null;
  failedRefundCount: number;
  /** When the reconciler is next due; null when nothing is outstanding at the processor. */
  reconcileAt: Date | null;
  reconcileCount: number;
}

export interface MachineTransactionRow {
  lotId: string;
  transactionId: string;
  /** null when the reversal arrived before the payment. */
  paymentId: string | null;
  createdAt: Date;
}

export interface ReceiptRow {
  /** The payment's id. */
  id: string;
  userId: string;
  paidAt: Date;
  netYen: number;
  snapshot: ReceiptSnapshot;
  addressee: string | null;
  exportCount: number;
  refundedAt: Date | null;
}
