import type { Payment } from '@komadome/core';
import {
  readCachedJson,
  type OfflineCache,
} from '../../../services/OfflineCache';
import { Emitter } from '../../../utils/Emitter';

/** Something that may have led to a payment whose result the user has not seen. */
export interface PaymentReference {
  kind: 'series' | 'idempotencyKey' | 'payment';
  id: string;
}

/**
 * Stores a reference before anything can be charged, so that an interruption cannot hide a payment.
 * A screen holds its reference while it watches for the result; PaymentRecovery resolves the released ones.
 */
export class PaymentTracker {
  readonly releases = new Emitter();
  /** The payment of the last closed Result screen, until another Result opens. */
  private dismissedPayment: Payment | undefined;
  private readonly references = new Map<string, PaymentReference>();
  private readonly heldIds = new Set<string>();
  private readonly presentedPaymentIds = new Set<string>();
  private readonly restoration: Promise<void>;

  constructor(
    private readonly cache: OfflineCache,
    private readonly cacheKey: string,
    private readonly openResult: (
      payment: Payment,
      ticketIds?: string[]
    ) => void
  ) {
    this.restoration = readCachedJson<PaymentReference[]>(cache, cacheKey).then(
      (references) =>
        references?.forEach((reference) =>
          this.references.set(reference.id, reference)
        )
    );
  }

  /** Resolves once reference is stored. */
  holdReference(reference: PaymentReference): Promise<void> {
    this.references.set(reference.id, reference);
    this.heldIds.add(reference.id);
    return this.persistReferences();
  }

  /** Records that a Result screen shows paymentId. */
  holdPayment(paymentId: string): void {
    void this.holdReference({ kind: 'payment', id: paymentId });
    this.presentedPaymentIds.add(paymentId);
    this.dismissedPayment = undefined;
  }

  /** Records that the Result screen closed. lastShownPayment is undefined when it never loaded. */
  releasePayment(
    paymentId: string,
    lastShownPayment: Payment | undefined
  ): void {
    this.dismissedPayment = lastShownPayment;
    this.releaseReference(paymentId);
  }

  getDismissedPayment(): Payment | undefined {
    return this.dismissedPayment;
  }

  releaseReference(id: string): void {
    if (this.heldIds.delete(id)) {
      this.releases.emit();
    }
  }

  /** Returns false when id was not tracked. */
  deleteReference(id: string): boolean {
    this.heldIds.delete(id);
    const wasTracked = this.references.delete(id);
    void this.persistReferences();
    return wasTracked;
  }

  isHeld(id: string): boolean {
    return this.heldIds.has(id);
  }

  wasPresented(paymentId: string): boolean {
    return this.presentedPaymentIds.has(paymentId);
  }

  async listReleasedReferences(): Promise<PaymentReference[]> {
    await this.restoration;
    return [...this.references.values()].filter(({ id }) => !this.isHeld(id));
  }

  /** Opens the Result screen. Only the first call for a referenceId has any effect. */
  presentPayment(
    referenceId: string,
    payment: Payment,
    ticketIds?: string[]
  ): void {
    if (this.deleteReference(referenceId)) {
      this.holdPayment(payment.id);
      this.openResult(payment, ticketIds);
    }
  }

  /** Opens the Result screen of the dismissed payment again. Only the first call has any effect. */
  reopenResult(payment: Payment): void {
    if (payment.id === this.dismissedPayment?.id) {
      this.holdPayment(payment.id);
      this.openResult(payment);
    }
  }

  private async persistReferences(): Promise<void> {
    await this.restoration;
    await (this.references.size > 0
      ? this.cache.setItem(
          this.cacheKey,
          JSON.stringify([...this.references.values()])
        )
      : this.cache.removeItem(this.cacheKey));
  }
}
