import type { Transaction } from '../../../database/Store';
import type { PaymentRow, TicketRow } from '../../../database/tables';
import type { TransactionContext } from '../../../ServerContext';

/** What is being paid for, validated and locked or held. */
export interface PreparedPurchase extends Pick<
  PaymentRow,
  'context' | 'purchase' | 'grossYen' | 'earnsPoints'
> {
  references: Partial<
    Pick<
      PaymentRow,
      'sessionId' | 'quoteVersion' | 'shopId' | 'reservationId' | 'lotId'
    >
  >;
  tickets?: TicketRow[];
  ticketDiscountYen?: number;
}

/** The effects of a payment's outcome on what it pays for. A method's result is merged into the payment. */
export interface LockedPurchase {
  complete?(): Promise<Partial<PaymentRow>>;
  /** Undoes the purchase. canRetry is true after a decline or cancel, and false for a reversal. */
  release?(options: {
    canRetry: boolean;
    wasPaid: boolean;
  }): Promise<Partial<PaymentRow>>;
}

/** Must start its locking statement before its first await, because lockPayment sends the payment's right after it. */
export type PurchaseLocker = (
  context: TransactionContext,
  transaction: Transaction,
  payment: PaymentRow
) => Promise<LockedPurchase>;
