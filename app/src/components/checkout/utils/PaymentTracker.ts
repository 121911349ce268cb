import type { Payment } from '@komadome/core';
import {
  readCachedJson,
  type OfflineCache,
} from '../../../services/OfflineCache';
import type { RetryParams } from '../../../types/navigation';
import { Emitter } from '../../../utils/Emitter';

/** Something that may lead to a payment result that the user has not seen. */
export interface PaymentReference {
  /** The user has seen the success of a reversiblePayment, but the machine can still reverse it. */
  kind: 'series' | 'idempotencyKey' | 'payment' | 'reversiblePayment';
  id: string;
  retryParams?: RetryParams;
}

/**
 * Stores a reference before anything can be charged, so that an interruption cannot hide a payment.
 * A screen holds its reference while it watches for the result; PaymentRecovery resolves the released ones.
 */
export class PaymentTracker {
  readonly releases = new Emitter();
  private readonly references = new Map<string, PaymentReference>();
  private readonly heldIds = new Set<string>();
  private readonly presentedPaymentIds = new Set<string>();
  private readonly restoration: Promise<void>;

  constructor(
    private readonly cache: OfflineCache,
    private readonly cacheKey: string,
    private readonly openResult: (
      payment: Payment,
      retryParams?: RetryParams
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
  holdPayment(
    paymentId: string,
    retryParams = this.references.get(paymentId)?.retryParams
  ): void {
    void this.holdReference({ kind: 'payment', id: paymentId, retryParams });
    this.presentedPaymentIds.add(paymentId);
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

  /** Returns false while a screen holds reference, and once it has been deleted or replaced. */
  isReleased(reference: PaymentReference): boolean {
    return (
      this.references.get(reference.id) === reference &&
      !this.heldIds.has(reference.id)
    );
  }

  wasPresented(paymentId: string): boolean {
    return this.presentedPaymentIds.has(paymentId);
  }

  async listReferences(): Promise<PaymentReference[]> {
    await this.restoration;
    return [...this.references.values()];
  }

  /** Opens the Result screen. A repeated call has no effect until referenceId is held again. */
  presentPayment(referenceId: string, payment: Payment): void {
    const retryParams = this.references.get(referenceId)?.retryParams;
    if (this.deleteReference(referenceId) || !this.wasPresented(payment.id)) {
      this.holdPayment(payment.id, retryParams);
      this.openResult(payment, retryParams);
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
