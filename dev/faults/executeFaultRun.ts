import { SECOND_MS } from '@komadome/core';
import { setTimeout as delay } from 'node:timers/promises';
import type { Store } from '../../server/src/database/Store';
import { OUTSTANDING_PAYMENT_FILTER } from '../../server/src/modules/payments/payments';
import type { Deployment } from '../testing/startDeployment';
import { createLot, createMember, createShop } from './createFixtures';
import { FaultInjector, type FaultCounts } from './FaultInjector';
import { findDiscrepancies } from './findDiscrepancies';
import { InstanceCluster } from './InstanceCluster';
import { runRandomScenario } from './scenarios';
import { SeededRandom } from './SeededRandom';
import { SimulatedClient, type ClientRecords } from './SimulatedClient';

const CLIENT_COUNT = 16;
const CHARGES_PER_OUTAGE = 50;
/** Longer than the reconciler's longest delay between two attempts. */
const RECOVERY_TIMEOUT_MS = 90 * SECOND_MS;
const POLL_INTERVAL_MS = 250;

export interface FaultRunOptions {
  /** The run ends once clients have received this many distinct payments. */
  paymentCount: number;
  seed: string;
  onProgress?(receivedCount: number): void;
}

export interface FaultReport {
  records: ClientRecords;
  faultCounts: FaultCounts & { clientRetries: number };
  discrepancies: string[];
}

async function createClients(
  { smppServer }: Deployment,
  cluster: InstanceCluster,
  seed: string,
  records: ClientRecords
): Promise<SimulatedClient[]> {
  const facility = await createLot(cluster, 'facility', 'partner');
  const shop = await createShop(cluster, 'shop');
  return Promise.all(
    Array.from(
      { length: CLIENT_COUNT },
      async (_item, index) =>
        new SimulatedClient(
          {
            members: [
              await createMember(cluster, smppServer.inbox, 2 * index),
              await createMember(cluster, smppServer.inbox, 2 * index + 1),
            ],
            lot: await createLot(cluster, `hourly-${index}`, 'hourly'),
            reservableLot: await createLot(
              cluster,
              `reservable-${index}`,
              'reservable'
            ),
            facility,
            shop,
          },
          new SeededRandom(`${seed}:client:${index}`),
          records
        )
    )
  );
}

/** Also returns on timeout, because findDiscrepancies reports what is still unfinished. */
async function waitForRecovery(store: Store): Promise<void> {
  const timeoutSignal = AbortSignal.timeout(RECOVERY_TIMEOUT_MS);
  while (
    !timeoutSignal.aborted &&
    (await store.payments.findOne(OUTSTANDING_PAYMENT_FILTER))
  ) {
    await delay(POLL_INTERVAL_MS);
  }
}

/** deployment must have a prepared database without payments. */
export async function executeFaultRun(
  deployment: Deployment,
  { paymentCount, seed, onProgress }: FaultRunOptions
): Promise<FaultReport> {
  const { store, processor } = deployment;
  const records: ClientRecords = {
    payments: new Map(),
    cashSessionIds: new Set(),
  };
  const cluster = new InstanceCluster(deployment);
  await Promise.all([cluster.addInstance(), cluster.addInstance()]);
  const clients = await createClients(deployment, cluster, seed, records);
  const random = new SeededRandom(`${seed}:faults`);
  const injector = new FaultInjector(
    deployment,
    cluster,
    random,
    CHARGES_PER_OUTAGE
  );
  const requestErrors: string[] = [];

  injector.start();
  await Promise.all(
    clients.map(async (client) => {
      while (
        records.payments.size < paymentCount &&
        requestErrors.length === 0
      ) {
        await runRandomScenario(client).catch((error: Error) =>
          requestErrors.push(`unexpected error: ${error.stack}`)
        );
        onProgress?.(records.payments.size);
      }
    })
  );
  await injector.stop();
  await waitForRecovery(store);

  const charges = processor.ledger.listCharges();
  return {
    records,
    faultCounts: { ...injector.counts, clientRetries: cluster.retryCount },
    discrepancies: [
      ...requestErrors,
      ...cluster.listLoggedDefects(),
      ...(await findDiscrepancies(store, charges, records)),
    ],
  };
}
