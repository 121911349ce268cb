import { MINUTE_MS, toIsoTimestamp } from '@komadome/core';
import { saveShop } from '../../../server/src/modules/shops/shops';
import type { ServerContext } from '../../../server/src/ServerContext';
import { saveLot } from '../../../server/src/workflows/lots/updateLot';
import {
  recordEntry,
  recordExit,
} from '../../../server/src/workflows/machine/recordStallEvent';
import { saveBenefit } from '../../../server/src/workflows/membership/saveBenefit';
import type { FakePaymentProcessor } from '../fakeProcessor/FakePaymentProcessor';
import { SEED_BENEFITS, SEED_SHOPS } from './seedCatalog';
import { SEED_LOTS, type SeedLot } from './seedLots';
import { seedStations } from './seedStations';
import { seedUsers } from './seedUsers';

/** The car in stall n entered 7n + 1 minutes ago. */
async function parkCars(
  context: ServerContext,
  { id, input, parkedCount }: SeedLot
): Promise<void> {
  const nowMs = context.clock.now().getTime();
  const firstStallNo = input.reservable
    ? input.reservableStallNos.length + 1
    : 1;
  for (
    let stallNo = firstStallNo;
    stallNo < firstStallNo + parkedCount;
    stallNo++
  ) {
    await recordEntry(context, id, {
      eventId: `seed-${stallNo}`,
      stallNo: String(stallNo),
      occurredAt: toIsoTimestamp(nowMs - (7 * stallNo + 1) * MINUTE_MS),
    });
  }
  if (input.type === 'reservable') {
    // A lot's availability is unknown before its first machine event.
    await recordExit(context, id, {
      eventId: 'seed',
      stallNo: '1',
      occurredAt: toIsoTimestamp(nowMs - 24 * 60 * MINUTE_MS),
    });
  }
}

export async function seedDatabase(
  context: ServerContext,
  processor: FakePaymentProcessor
): Promise<void> {
  await Promise.all(
    SEED_LOTS.map(({ id, input }) => saveLot(context, id, input))
  );
  await Promise.all(SEED_SHOPS.map((shop) => saveShop(context.store, shop)));
  await Promise.all(
    SEED_BENEFITS.map((benefit) => saveBenefit(context, benefit))
  );
  await seedStations(context.store);
  await seedUsers(context, processor);
  for (const lot of SEED_LOTS) {
    await parkCars(context, lot);
  }
}
