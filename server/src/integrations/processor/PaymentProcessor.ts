import type {
  ChargeRequest,
  ProcessorCharge,
  ProcessorEvent,
  ProcessorRefund,
  ProcessorRegistration,
  RegistrationRequest,
} from './processorSchemas';

/**
 * Card acquiring and the wallets. Every write is idempotent by the id that the caller passes.
 * A rejected promise means that the outcome is unknown, never that the operation failed.
 */
export interface PaymentProcessor {
  /** Registers a card or starts a wallet link. */
  createRegistration(
    registrationId: string,
    request: RegistrationRequest
  ): Promise<ProcessorRegistration>;
  getRegistration(
    registrationId: string
  ): Promise<ProcessorRegistration | null>;
  removeMethod(providerRef: string): Promise<void>;
  createCharge(
    paymentId: string,
    request: ChargeRequest
  ): Promise<ProcessorCharge>;
  getCharge(paymentId: string): Promise<ProcessorCharge | null>;
  /** Yields the charges created on date (YYYY-MM-DD, Asia/Tokyo). */
  listCharges(date: string): AsyncIterable<ProcessorCharge>;
  /** Invalidates the action URL. An unknown paymentId is recorded as cancelled, and a finished charge is unchanged. */
  cancelCharge(paymentId: string): Promise<ProcessorCharge>;
  /** Refunds in full. A repeat returns the refund's current status. */
  refundCharge(paymentId: string, refundId: string): Promise<ProcessorRefund>;
  /** Throws for a bad signature, and returns null for an event type that this server does not use. */
  parseWebhook(
    rawBody: string,
    headers: Record<string, string>
  ): ProcessorEvent | null;
}
