import { setTimeout as delay } from 'node:timers/promises';
import { WEBHOOK_PATH } from '../../server/src/routes/processor/registerWebhook';
import { isChargeOpen } from '../server/fakeProcessor/FakeChargeLedger';
import type { Deployment } from '../testing/startDeployment';
import type { InstanceCluster } from './InstanceCluster';
import type { SeededRandom } from './SeededRandom';

const CHARGE_OUTCOME_WEIGHTS = [
  ['succeeded', 64],
  ['requires_action', 12],
  ['response_lost', 10],
  ['declined', 6],
  ['request_lost', 4],
  ['pending', 4],
] as const;
const REFUND_STATUS_WEIGHTS = [
  ['succeeded', 90],
  ['pending', 7],
  ['failed', 3],
] as const;
const REPEATED_WEBHOOK_PERCENT = 30;
const MAX_PROCESSOR_DELAY_MS = 3000;

export interface FaultCounts {
  killedInstances: number;
  terminatedConnections: number;
  lostResponses: number;
  lostRequests: number;
  repeatedWebhooks: number;
}

/** Injects faults as charges reach the processor, so that a short run on a fast machine has every kind. */
export class FaultInjector {
  readonly counts: FaultCounts = {
    killedInstances: 0,
    terminatedConnections: 0,
    lostResponses: 0,
    lostRequests: 0,
    repeatedWebhooks: 0,
  };
  private readonly tasks: Promise<unknown>[] = [];
  private readonly taskErrors: unknown[] = [];
  private outageCount = 0;
  /** Infinity while an outage is in progress. */
  private chargesUntilOutage: number;

  constructor(
    private readonly deployment: Deployment,
    private readonly cluster: InstanceCluster,
    private readonly random: SeededRandom,
    private readonly chargesPerOutage: number
  ) {
    this.chargesUntilOutage = chargesPerOutage;
  }

  start(): void {
    this.deployment.processor.chargeHooks = {
      beforeCharge: async (paymentId) => this.scriptOutcomes(paymentId),
      beforeResponse: async (paymentId) => this.injectFaults(paymentId),
    };
  }

  /** Waits for the faults in progress, and rejects when one could not be injected. */
  async stop(): Promise<void> {
    const { processor } = this.deployment;
    processor.chargeHooks = {};
    processor.scriptedChargeOutcomes.length = 0;
    processor.scriptedRefundStatuses.length = 0;
    await Promise.all(this.tasks);
    if (this.taskErrors.length > 0) {
      throw new AggregateError(this.taskErrors, 'Fault injection failed');
    }
  }

  private scriptOutcomes(paymentId: string): void {
    const { processor } = this.deployment;
    if (!processor.ledger.findCharge(paymentId)) {
      const outcome = this.random.drawWeightedItem(CHARGE_OUTCOME_WEIGHTS);
      processor.scriptedChargeOutcomes.push(outcome);
      processor.scriptedRefundStatuses.push(
        this.random.drawWeightedItem(REFUND_STATUS_WEIGHTS)
      );
      this.counts.lostResponses += Number(outcome === 'response_lost');
      this.counts.lostRequests += Number(outcome === 'request_lost');
    }
  }

  /** Runs when the processor has recorded the charge and the server does not know its outcome yet. */
  private injectFaults(paymentId: string): void {
    if (this.hasOpenCharge(paymentId)) {
      this.addTask(this.completeChargeLater(paymentId));
    }
    if (this.random.drawBoolean(REPEATED_WEBHOOK_PERCENT)) {
      this.addTask(this.repeatWebhook(paymentId));
    }
    this.chargesUntilOutage -= 1;
    if (this.chargesUntilOutage === 0) {
      this.addTask(this.injectOutage());
    }
  }

  private async injectOutage(): Promise<void> {
    this.chargesUntilOutage = Infinity;
    this.outageCount += 1;
    if (this.outageCount % 2 === 1) {
      this.counts.terminatedConnections +=
        await this.deployment.terminateConnections();
    } else {
      await this.cluster.replaceInstance();
      this.counts.killedInstances += 1;
    }
    this.chargesUntilOutage = this.chargesPerOutage;
  }

  /** Sends no webhook, which leaves the outcome to the reconciler. */
  private async completeChargeLater(paymentId: string): Promise<void> {
    const { ledger } = this.deployment.processor;
    const failureCode = this.random.drawBoolean(20) ? 'declined' : null;
    await delay(this.random.drawInteger(MAX_PROCESSOR_DELAY_MS));
    if (this.hasOpenCharge(paymentId)) {
      await ledger.completeCharge(paymentId, failureCode);
    }
  }

  /** Two copies race the direct response, one on each instance, and a third arrives late. */
  private async repeatWebhook(paymentId: string): Promise<void> {
    const { processor } = this.deployment;
    const sendWebhook = (): Promise<unknown> => {
      processor.webhookUrl = this.cluster.getNextApiUrl() + WEBHOOK_PATH;
      return processor.sendWebhook({ type: 'charge.updated', paymentId });
    };
    this.counts.repeatedWebhooks += 1;
    await Promise.all([
      sendWebhook(),
      sendWebhook(),
      delay(this.random.drawInteger(MAX_PROCESSOR_DELAY_MS)).then(sendWebhook),
    ]);
  }

  private hasOpenCharge(paymentId: string): boolean {
    const charge = this.deployment.processor.ledger.findCharge(paymentId);
    return charge !== undefined && isChargeOpen(charge);
  }

  private addTask(task: Promise<void>): void {
    this.tasks.push(task.catch((error) => this.taskErrors.push(error)));
  }
}
