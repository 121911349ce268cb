import {
  buildParkingIdempotencyKey,
  DAY_MS,
  getTokyoDayStartMs,
  HOUR_MS,
  MINUTE_MS,
  toIsoTimestamp,
  toTokyoDate,
} from '@komadome/core';
import { randomUUID } from 'node:crypto';
import { getLot } from '../../../server/src/modules/lots/lots';
import {
  claimTicket,
  issueTicket,
} from '../../../server/src/modules/tickets/tickets';
import type { ServerContext } from '../../../server/src/ServerContext';
import { requireFound } from '../../../server/src/support/ApiError';
import {
  changeProfile,
  upgradeUser,
} from '../../../server/src/workflows/accounts/changeAccount';
import { signInVerifiedPhone } from '../../../server/src/workflows/accounts/signIn';
import {
  recordEntry,
  recordExit,
} from '../../../server/src/workflows/machine/recordStallEvent';
import { scanMemberCard } from '../../../server/src/workflows/membership/scanMemberCard';
import { createUserQuote } from '../../../server/src/workflows/parking/createQuote';
import { registerMethod } from '../../../server/src/workflows/paymentMethods/registerMethod';
import { payFromApp } from '../../../server/src/workflows/payments/payFromApp';
import { TEST_CARDS, TEST_LOGINS, type TestCard } from '../../testData';
import type { FakePaymentProcessor } from '../fakeProcessor/FakePaymentProcessor';

interface SeedMember {
  userId: string;
  memberNo: string;
  methodId: string;
}

// prettier-ignore
const PAST_STAYS: [daysAgo: number, lotId: string, minutes: number][] = [
  [148, 'ginza-1', 85], [131, 'yaesu-2', 190], [117, 'takaracho', 140], [96, 'nihombashi-3', 260], [88, 'yaesu-2', 75], [70, 'shibuya-jinnan', 110], [58, 'kyobashi-east', 130],
  [45, 'yaesu-2', 240], [37, 'marunouchi-3', 95], [26, 'ginza-1', 150], [19, 'takaracho', 65], [12, 'yaesu-2', 125], [4, 'kyobashi-east', 50], [1, 'yaesu-2', 70],
];
// prettier-ignore
const PAST_SHOP_PAYMENTS: [daysAgo: number, shopId: string, amountYen: number][] = [[64, 'hanadokoro-wakaba', 5500], [19, 'kissa-tsubame', 1480], [2, 'kissa-tsubame', 920]];
// prettier-ignore
const PAST_MEMBER_SCANS: [daysAgo: number, lotId: string, amountYen: number][] = [[120, 'kyobashi-market', 12_400], [92, 'yaesu-books', 8800], [51, 'kyobashi-market', 21_600], [22, 'marunouchi-cinema', 3800], [15, 'kyobashi-market', 16_200], [3, 'yaesu-books', 6380]];

const TICKETS = [
  {
    lotId: 'yaesu-books',
    valueYen: 300,
    valueMinutes: null,
    appUsable: true,
    validDayCount: 24,
  },
  {
    lotId: 'kyobashi-market',
    valueYen: null,
    valueMinutes: 60,
    appUsable: true,
    validDayCount: 33,
  },
  {
    lotId: 'marunouchi-cinema',
    valueYen: 500,
    valueMinutes: null,
    appUsable: false,
    validDayCount: 60,
  },
];

async function addCard(
  context: ServerContext,
  processor: FakePaymentProcessor,
  userId: string,
  { number }: TestCard
): Promise<string> {
  const now = context.clock.now();
  const cardToken = await processor.vault.tokeniseCard(
    {
      number,
      expMonth: 12,
      expYear: now.getFullYear() + 4,
      cvc: '123',
      name: 'CARD HOLDER',
    },
    now
  );
  return requireFound(
    (await registerMethod(context, userId, { kind: 'card', cardToken })).method
  ).id;
}

/** Returns a context whose clock stands in the afternoon of an earlier day. */
function backdateContext(
  context: ServerContext,
  daysAgo: number
): ServerContext {
  const time = new Date(
    getTokyoDayStartMs(context.clock.now()) -
      daysAgo * DAY_MS +
      14 * HOUR_MS +
      ((daysAgo * 37) % 240) * MINUTE_MS
  );
  return { ...context, clock: { now: () => time } };
}

async function seedPastStay(
  context: ServerContext,
  { userId, methodId }: SeedMember,
  lotId: string,
  minutes: number
): Promise<void> {
  const nowMs = context.clock.now().getTime();
  const stallNo = '4';
  await recordEntry(context, lotId, {
    eventId: randomUUID(),
    stallNo,
    occurredAt: toIsoTimestamp(nowMs - minutes * MINUTE_MS),
  });
  const quote = await createUserQuote(
    context,
    { role: 'full', userId },
    { lotId, stallNo }
  );
  await payFromApp(context, userId, buildParkingIdempotencyKey(quote), {
    ...quote,
    context: 'parking',
    methodId,
    ticketIds: [],
  });
  await recordExit(context, lotId, {
    eventId: randomUUID(),
    stallNo,
    occurredAt: toIsoTimestamp(nowMs + 3 * MINUTE_MS),
  });
}

/** Runs the real workflows at earlier times, so receipts, points and the processor's charges agree. */
async function seedHistory(
  context: ServerContext,
  member: SeedMember
): Promise<void> {
  for (const [daysAgo, lotId, minutes] of PAST_STAYS) {
    await seedPastStay(
      backdateContext(context, daysAgo),
      member,
      lotId,
      minutes
    );
  }
  for (const [daysAgo, shopId, amountYen] of PAST_SHOP_PAYMENTS) {
    await payFromApp(
      backdateContext(context, daysAgo),
      member.userId,
      randomUUID(),
      { context: 'shop', shopId, amountYen, methodId: member.methodId }
    );
  }
  for (const [daysAgo, lotId, amountYen] of PAST_MEMBER_SCANS) {
    await scanMemberCard(backdateContext(context, daysAgo), lotId, {
      transactionId: randomUUID(),
      scanPayload: member.memberNo,
      amountYen,
    });
  }
}

async function seedTickets(
  { store, clock }: ServerContext,
  userId: string
): Promise<void> {
  const now = clock.now();
  for (const { lotId, validDayCount, ...value } of TICKETS) {
    const { ticketCode } = await issueTicket(
      store,
      await getLot(store, lotId),
      {
        ...value,
        validUntil: toTokyoDate(now.getTime() + validDayCount * DAY_MS),
      },
      now
    );
    await claimTicket(store, userId, ticketCode, now);
  }
}

export async function seedUsers(
  context: ServerContext,
  processor: FakePaymentProcessor
): Promise<void> {
  const device = { installationId: 'seed' };
  const { user: lightUser } = await signInVerifiedPhone(
    context,
    TEST_LOGINS.light.phone,
    device
  );
  await changeProfile(context, lightUser.id, { nickname: 'たろう' });
  await addCard(context, processor, lightUser.id, TEST_CARDS.mastercard);

  const { user } = await signInVerifiedPhone(
    context,
    TEST_LOGINS.full.phone,
    device
  );
  const { memberNo } = await upgradeUser(context, user.id, {
    name: '山田 花子',
    birthDate: '1990-04-01',
    email: 'hanako@example.com',
  });
  const methodId = await addCard(context, processor, user.id, TEST_CARDS.visa);
  await seedHistory(context, {
    userId: user.id,
    memberNo: requireFound(memberNo),
    methodId,
  });
  await seedTickets(context, user.id);
}
