import type { PaymentStatus } from '@komadome/core';
import type {
  ChargeRequest,
  ProcessorCharge,
  ProcessorRefund,
} from '../../../server/src/integrations/processor/processorSchemas';
import { requireFound } from '../../../server/src/support/ApiError';
import type { Clock } from '../../../server/src/support/Clock';
import type { ScriptedChargeOutcome } from '../../testData';
import type { FakeCollection } from '../fakes/FakeState';
import type { FakeMethod } from './FakeMethodVault';

export interface FakeCharge extends ProcessorCharge {
  /** null for a paymentId that was cancelled before its create call arrived. */
  request: ChargeRequest | null;
}

export interface ChargeSummary {
  paymentId: string;
  amountYen: number;
  status: PaymentStatus;
}

type ChargeResult = Pick<ProcessorCharge, 'status' | 'failureCode'>;

function decideCharge(
  method: FakeMethod | undefined,
  outcome: ScriptedChargeOutcome | undefined
): ChargeResult {
  if (method?.state !== 'active') {
    return { status: 'failed', failureCode: 'method_revoked' };
  }
  if (outcome === 'declined' || (!outcome && method.declinesCharges)) {
    return { status: 'failed', failureCode: 'declined' };
  }
  if (
    outcome === 'requires_action' ||
    (!outcome && (!method.card || method.transStatus === 'C'))
  ) {
    return { status: 'requires_action', failureCode: null };
  }
  return {
    status: outcome === 'pending' ? 'pending' : 'succeeded',
    failureCode: null,
  };
}

export function isChargeOpen({
  status,
}: Pick<ProcessorCharge, 'status'>): boolean {
  return status === 'pending' || status === 'requires_action';
}

export class FakeChargeLedger {
  constructor(
    private readonly charges: FakeCollection<FakeCharge>,
    private readonly clock: Clock
  ) {}

  findCharge(paymentId: string): FakeCharge | undefined {
    return this.charges.get(paymentId);
  }

  listCharges(): FakeCharge[] {
    return this.charges.listValues().filter((charge) => charge.request);
  }

  /** Lists the charges with Payment's statuses. */
  summariseCharges(): ChargeSummary[] {
    return this.listCharges().map(
      ({ paymentId, amountYen, status, refunds }) => {
        const chargeStatus =
          status === 'requires_action' ? 'authorising' : status;
        return {
          paymentId,
          amountYen,
          status: refunds.some((refund) => refund.status === 'succeeded')
            ? 'refunded'
            : chargeStatus,
        };
      }
    );
  }

  insertCharge(
    paymentId: string,
    request: ChargeRequest,
    {
      method,
      outcome,
      actionUrl,
    }: {
      method?: FakeMethod;
      outcome?: ScriptedChargeOutcome;
      actionUrl: string;
    }
  ): Promise<FakeCharge> {
    const result = decideCharge(method, outcome);
    return this.charges.set(paymentId, {
      ...this.buildCharge(paymentId, request),
      ...result,
      actionUrl: result.status === 'requires_action' ? actionUrl : null,
    });
  }

  /** Sets the result whatever the charge's status is. A failureCode of null means success. */
  completeCharge(
    paymentId: string,
    failureCode: string | null
  ): Promise<FakeCharge> {
    const charge =
      this.findCharge(paymentId) ?? this.buildCharge(paymentId, null);
    return this.charges.set(paymentId, {
      ...charge,
      status: failureCode ? 'failed' : 'succeeded',
      failureCode,
      actionUrl: null,
    });
  }

  async cancelCharge(paymentId: string): Promise<FakeCharge> {
    const charge = this.findCharge(paymentId);
    return charge && !isChargeOpen(charge)
      ? charge
      : this.completeCharge(paymentId, 'cancelled');
  }

  /** A refund that was pending takes its next status when it is repeated. A second refund of one charge fails. */
  async refundCharge(
    paymentId: string,
    refundId: string,
    getNextStatus: () => ProcessorRefund['status']
  ): Promise<ProcessorRefund> {
    const charge = requireFound(this.findCharge(paymentId));
    const existing = charge.refunds.find(
      (refund) => refund.refundId === refundId
    );
    if (existing && existing.status !== 'pending') {
      return existing;
    }
    const otherRefunds = charge.refunds.filter((refund) => refund !== existing);
    const isRefundable =
      charge.status === 'succeeded' &&
      otherRefunds.every(({ status }) => status === 'failed');
    const refund: ProcessorRefund = {
      refundId,
      status: isRefundable ? getNextStatus() : 'failed',
    };
    await this.charges.set(paymentId, {
      ...charge,
      refunds: [...otherRefunds, refund],
    });
    return refund;
  }

  private buildCharge(
    paymentId: string,
    request: ChargeRequest | null
  ): FakeCharge {
    return {
      paymentId,
      request,
      amountYen: request?.amountYen ?? 0,
      status: 'pending',
      actionUrl: null,
      failureCode: null,
      refunds: [],
      createdAt: this.clock.now().toISOString(),
    };
  }
}
