import type {
  Coordinates,
  Lot,
  MethodLimits,
  ServerEvents,
} from '@komadome/core';
import type { FastifyBaseLogger } from 'fastify';
import type { Store } from './database/Store';
import type { PaymentProcessor } from './integrations/processor/PaymentProcessor';
import type { SmsGateway } from './integrations/sms/SmsGateway';
import type { LotChangeFeed } from './modules/lots/LotChangeFeed';
import type { LotIndex } from './modules/lots/LotIndex';
import type { BackgroundTasks } from './support/BackgroundTasks';
import type { Clock } from './support/Clock';

export interface ServerConfig {
  /** The address at which phones reach this server, without a trailing slash. */
  publicUrl: string;
  /** Keys the hashes of SMS codes and phone numbers, and derives machinePay tokens. */
  secretKey: string;
  cardTokenUrl: string;
  methodLimits: MethodLimits;
  issuer: { name: string; registrationNo: string };
  /** null turns a limit off. */
  smsDailyLimits: { perIpAddress: number | null; total: number | null };
  requestsPerMinutePerIpAddress: number | null;
  /** How long a request waits for the processor before it answers with the payment as it stands. */
  processorWaitMs: number;
  /** Addresses or CIDR ranges of the proxies whose X-Forwarded-For is trusted. */
  trustedProxies: string[];
  /** Origins of web pages that may call the API. The native app needs none. */
  corsOrigins: (string | RegExp)[];
}

export interface ServerDependencies {
  store: Store;
  smsGateway: SmsGateway;
  paymentProcessor: PaymentProcessor;
  clock: Clock;
  config: ServerConfig;
}

type EventPayload<Name extends keyof ServerEvents> = Parameters<
  ServerEvents[Name]
>[0];

/** Call only after commit. */
export interface EventPublisher {
  publishPayment(userId: string, payment: EventPayload<'payment:update'>): void;
  publishPoints(userId: string, points: EventPayload<'points:update'>): void;
  publishSession(lotId: string, session: EventPayload<'session:update'>): void;
  /** Reaches this instance's sockets only; each instance publishes what its own lotIndex applies. */
  publishLot(lot: Lot, previousPosition: Coordinates): void;
  /** credentialId is the id of an auth session or API key. */
  disconnectCredential(credentialId: string): void;
}

export interface ServerContext extends ServerDependencies {
  events: EventPublisher;
  logger: FastifyBaseLogger;
  backgroundTasks: BackgroundTasks;
  lotIndex: LotIndex;
  lotChangeFeed: LotChangeFeed;
}

/** What a step needs while it runs in its caller's transaction. */
export type TransactionContext = Pick<ServerContext, 'clock' | 'events'>;
