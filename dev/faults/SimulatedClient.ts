import {
  buildParkingIdempotencyKey,
  DAY_MS,
  MINUTE_MS,
  toIsoTimestamp,
  toTokyoDate,
  type ParkingSession,
  type Payment,
  type PaymentStatus,
} from '@komadome/core';
import { randomUUID } from 'node:crypto';
import { requireFound } from '../../server/src/support/ApiError';
import { STALL_COUNT, type Member, type Site } from './createFixtures';
import type { SeededRandom } from './SeededRandom';

/** What the clients were told, which the database must confirm after recovery. */
export interface ClientRecords {
  /** By payment id. Payments with one purchaseKey are for the same parking session, shop purchase or reservation slot. */
  payments: Map<string, { purchaseKey: string; status: PaymentStatus }>;
  cashSessionIds: Set<string>;
}

export interface ClientFixtures {
  members: [Member, Member];
  lot: Site;
  reservableLot: Site;
  facility: Site;
  shop: Site;
}

/** Two members and a payment machine, with the steps that the scenarios share. */
export class SimulatedClient {
  private entryCount = 0;

  constructor(
    readonly fixtures: ClientFixtures,
    readonly random: SeededRandom,
    private readonly records: ClientRecords
  ) {}

  recordEntry(): Promise<ParkingSession> {
    this.entryCount += 1;
    const stayMinutes = 5 + this.random.drawInteger(300);
    return this.fixtures.lot.call('recordEntry', {
      body: {
        eventId: randomUUID(),
        stallNo: String(this.entryCount % STALL_COUNT),
        occurredAt: toIsoTimestamp(Date.now() - stayMinutes * MINUTE_MS),
      },
    });
  }

  /** Returns the ids of 0 to 2 new tickets. */
  async claimTickets(member: Member): Promise<string[]> {
    const ticketIds: string[] = [];
    const ticketCount = this.random.drawItem([0, 0, 0, 1, 2]);
    while (ticketIds.length < ticketCount) {
      const validUntil = toTokyoDate(Date.now() + DAY_MS);
      const body = await this.fixtures.facility.call('issueTicket', {
        body: { valueYen: 300, validUntil, appUsable: true },
      });
      ticketIds.push((await member.call('claimTicket', { body })).id);
    }
    return ticketIds;
  }

  /** Sends the request, sometimes to both instances at once, then completes or cancels its action. */
  async submitPayment(
    member: Member,
    purchaseKey: string,
    sendRequest: () => Promise<Payment>
  ): Promise<Payment> {
    const sendAndRecord = async (): Promise<Payment> => {
      const payment = await sendRequest();
      this.records.payments.set(payment.id, {
        purchaseKey,
        status: payment.status,
      });
      return payment;
    };
    const attempts = [
      sendAndRecord(),
      this.random.drawBoolean(20) && sendAndRecord(),
    ] as const;
    // One attempt can be accepted after the other was refused.
    await Promise.allSettled(attempts);
    const [payment] = await Promise.all(attempts);
    if (payment.nextAction) {
      const decision = this.random.drawItem(['approve', 'approve', 'reject']);
      await Promise.all([
        this.random.drawBoolean(30) &&
          member.call('cancelPayment', { params: { id: payment.id } }),
        fetch(payment.nextAction.url, {
          method: 'POST',
          body: new URLSearchParams({ decision }),
          redirect: 'manual',
        }),
      ]);
    }
    return payment;
  }

  async payFromPhone(
    member: Member,
    { lotId, stallNo }: ParkingSession,
    ticketIds: string[]
  ): Promise<void> {
    const quote = await member.call('createQuote', {
      body: { lotId, stallNo },
    });
    const { sessionId, quoteVersion } = quote;
    const { methodId } = member;
    await this.submitPayment(member, sessionId, () =>
      member.call('createPayment', {
        headers: { 'idempotency-key': buildParkingIdempotencyKey(quote) },
        body: {
          context: 'parking',
          sessionId,
          quoteVersion,
          methodId,
          ticketIds,
        },
      })
    );
  }

  /** The machine sometimes reverses the transaction while it is in progress, or after it. */
  async payAtMachine(
    member: Member,
    { stallNo }: ParkingSession,
    ticketIds: string[]
  ): Promise<void> {
    const { lot } = this.fixtures;
    const { qrPayload } = await member.call('issueQrToken', {
      body: { purpose: 'machinePay', methodId: member.methodId, ticketIds },
    });
    const { sessionId, quoteVersion } = await lot.call('createMachineQuote', {
      body: { stallNo },
    });
    const params = { transactionId: randomUUID() };
    const [{ paymentId, status }] = await Promise.all([
      lot.call('payMachineTransaction', {
        params,
        body: { qrPayload, sessionId, quoteVersion },
      }),
      this.random.drawBoolean(10) &&
        lot.call('reverseMachineTransaction', { params }),
    ]);
    this.records.payments.set(requireFound(paymentId), {
      purchaseKey: sessionId,
      status,
    });
    if (this.random.drawBoolean(10)) {
      await lot.call('reverseMachineTransaction', { params });
    }
  }

  async payInCash({ id, feeYen }: ParkingSession): Promise<void> {
    const occurredAt = toIsoTimestamp(Date.now());
    await this.fixtures.lot.call('recordCashPayment', {
      params: { id },
      body: { eventId: randomUUID(), occurredAt, grossYen: feeYen },
    });
    this.records.cashSessionIds.add(id);
  }
}
