import {
  DAY_MS,
  HOUR_MS,
  toIsoTimestamp,
  type ErrorCode,
} from '@komadome/core';
import { randomUUID } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';
import { requireFound } from '../../server/src/support/ApiError';
import { ApiCallError } from '../createApiCaller';
import type { Member } from './createFixtures';
import type { SimulatedClient } from './SimulatedClient';

/** The refusals of a request that races another, or its own retry. Any other refusal fails the run. */
const RACE_ERROR_CODES: string[] = [
  'payment_in_progress',
  'session_already_paid',
  'transaction_reversed',
  'ticket_applied',
  'ticket_used',
  'ticket_already_claimed',
  'slot_unavailable',
] satisfies ErrorCode[];
const RESERVATION_SLOT_COUNT = 200;
const MAX_CASH_DELAY_MS = 300;

function ignoreRaceError(error: unknown): void {
  if (!(
    error instanceof ApiCallError && RACE_ERROR_CODES.includes(error.code)
  )) {
    throw error;
  }
}

async function waitForRace(attempts: Promise<unknown>[]): Promise<void> {
  await Promise.all(attempts.map((attempt) => attempt.catch(ignoreRaceError)));
}

async function payForParking(client: SimulatedClient): Promise<void> {
  const member = client.random.drawItem(client.fixtures.members);
  const session = await client.recordEntry();
  const ticketIds = await client.claimTickets(member);
  await (client.random.drawBoolean(50)
    ? client.payFromPhone(member, session, ticketIds)
    : client.payAtMachine(member, session, ticketIds));
  if (client.random.drawBoolean(70)) {
    const occurredAt = toIsoTimestamp(Date.now());
    await client.fixtures.lot.call('recordExit', {
      body: { eventId: randomUUID(), stallNo: session.stallNo, occurredAt },
    });
  }
}

async function raceForSession(client: SimulatedClient): Promise<void> {
  const [firstMember, secondMember] = client.fixtures.members;
  const session = await client.recordEntry();
  const ticketIds = await client.claimTickets(firstMember);
  await waitForRace([
    client.payFromPhone(firstMember, session, ticketIds),
    client.payAtMachine(secondMember, session, []),
    client.random.drawBoolean(50)
      ? client.payFromPhone(secondMember, session, [])
      : delay(client.random.drawInteger(MAX_CASH_DELAY_MS)).then(() =>
          client.payInCash(session)
        ),
  ]);
}

async function raceForTickets(client: SimulatedClient): Promise<void> {
  const [member] = client.fixtures.members;
  const sessions = [await client.recordEntry(), await client.recordEntry()];
  const ticketIds = await client.claimTickets(member);
  await waitForRace(
    sessions.map((session) => client.payFromPhone(member, session, ticketIds))
  );
}

async function payAtShop(client: SimulatedClient): Promise<void> {
  const { members, shop } = client.fixtures;
  const member = client.random.drawItem(members);
  const idempotencyKey = randomUUID();
  const amountYen = 1 + client.random.drawInteger(5000);
  const { id, status } = await client.submitPayment(
    member,
    idempotencyKey,
    () =>
      member.call('createPayment', {
        headers: { 'idempotency-key': idempotencyKey },
        body: {
          context: 'shop',
          shopId: shop.id,
          amountYen,
          methodId: member.methodId,
        },
      })
  );
  if (status === 'succeeded' && client.random.drawBoolean(15)) {
    await Promise.all([
      shop.call('refundShopPayment', { params: { id } }),
      shop.call('refundShopPayment', { params: { id } }),
    ]);
  }
}

async function reserveSlot(
  client: SimulatedClient,
  member: Member,
  startMs: number
): Promise<void> {
  const lotId = client.fixtures.reservableLot.id;
  const request = {
    headers: { 'idempotency-key': randomUUID() },
    body: {
      lotId,
      startAt: toIsoTimestamp(startMs),
      endAt: toIsoTimestamp(startMs + HOUR_MS),
      methodId: member.methodId,
    },
  };
  const { reservationId, status } = await client.submitPayment(
    member,
    `${lotId} ${request.body.startAt}`,
    async () => (await member.call('createReservation', request)).payment
  );
  if (status !== 'failed' && client.random.drawBoolean(25)) {
    await member.call('cancelReservation', {
      params: { id: requireFound(reservationId) },
      query: {},
    });
  }
}

function raceForSlot(client: SimulatedClient): Promise<void> {
  const firstHourIndex = Math.floor((Date.now() + DAY_MS) / HOUR_MS);
  const startMs =
    (firstHourIndex + client.random.drawInteger(RESERVATION_SLOT_COUNT)) *
    HOUR_MS;
  return waitForRace(
    client.fixtures.members.map((member) =>
      reserveSlot(client, member, startMs)
    )
  );
}

export function runRandomScenario(client: SimulatedClient): Promise<void> {
  const runScenario = client.random.drawWeightedItem([
    [payForParking, 9],
    [payAtShop, 4],
    [raceForSession, 3],
    [raceForSlot, 3],
    [raceForTickets, 1],
  ]);
  return runScenario(client).catch(ignoreRaceError);
}
