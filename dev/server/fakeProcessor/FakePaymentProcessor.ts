import { randomUUID } from 'node:crypto';
import { Webhook } from 'standardwebhooks';
import type {
  ProcessorEvent,
  ProcessorRefund,
} from '../../../server/src/integrations/processor/processorSchemas';
import type { Clock } from '../../../server/src/support/Clock';
import type { ScriptedChargeOutcome } from '../../testData';
import type { FakeChargeLedger } from './FakeChargeLedger';
import type { FakeMethodVault } from './FakeMethodVault';

export const FAKE_PROCESSOR_CREDENTIALS = {
  apiKey: 'dev-processor-key',
  webhookSecret: `whsec_${Buffer.from('dev-processor-webhook-secret').toString('base64')}`,
};

export function signWebhook(event: ProcessorEvent): {
  headers: Record<string, string>;
  body: string;
} {
  const body = JSON.stringify(event);
  const id = randomUUID();
  const sentAt = new Date();
  const headers = {
    'content-type': 'application/json',
    'webhook-id': id,
    'webhook-timestamp': String(Math.floor(sentAt.getTime() / 1000)),
    'webhook-signature': new Webhook(
      FAKE_PROCESSOR_CREDENTIALS.webhookSecret
    ).sign(id, sentAt, body),
  };
  return { headers, body };
}

/** The state and the controls of the fake processor. startFakeProcessor serves it over HTTP. */
export class FakePaymentProcessor {
  /** Each new charge takes the first entry. Without one, its method decides. */
  readonly scriptedChargeOutcomes: ScriptedChargeOutcome[] = [];
  /** Each refund request takes the first entry. Without one, it succeeds. */
  readonly scriptedRefundStatuses: ProcessorRefund['status'][] = [];
  /** Awaited around each create call, so that a test can hold the request or its response. */
  chargeHooks: Partial<
    Record<
      'beforeCharge' | 'beforeResponse',
      (paymentId: string) => Promise<unknown>
    >
  > = {};
  /** null sends no webhooks. */
  webhookUrl: string | null = null;

  constructor(
    readonly vault: FakeMethodVault,
    readonly ledger: FakeChargeLedger,
    readonly clock: Clock
  ) {}

  /** Returns the response status, or null when the event was not delivered. */
  async sendWebhook(event: ProcessorEvent): Promise<number | null> {
    if (!this.webhookUrl) {
      return null;
    }
    const response = await fetch(this.webhookUrl, {
      method: 'POST',
      ...signWebhook(event),
    }).catch(() => null);
    await response?.body?.cancel();
    return response?.status ?? null;
  }

  /** A failureCode of null means success. */
  async completeCharge(
    paymentId: string,
    failureCode: string | null = null
  ): Promise<void> {
    await this.ledger.completeCharge(paymentId, failureCode);
    await this.sendWebhook({ type: 'charge.updated', paymentId });
  }

  async revokeMethod(providerRef: string): Promise<void> {
    await this.vault.setMethodState(providerRef, 'revoked');
    await this.sendWebhook({ type: 'method.revoked', providerRef });
  }
}
