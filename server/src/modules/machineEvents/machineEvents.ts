import { DAY_MS, HOUR_MS } from '@komadome/core';
import type { Tables, Transaction } from '../../database/Store';
import type { MachineEventRow } from '../../database/tables';
import { ApiError, requireFound } from '../../support/ApiError';

/** Less than 9 h, so that Japanese local time labelled as UTC is refused. */
const MAX_CLOCK_LEAD_MS = HOUR_MS;
const MAX_EVENT_AGE_MS = 366 * DAY_MS;

/** Returns false for a repeat, and throws when eventId was used for a different event. */
export async function recordMachineEvent(
  transaction: Transaction,
  event: MachineEventRow,
  now: Date
): Promise<boolean> {
  const ageMs = now.getTime() - event.occurredAt.getTime();
  if (ageMs < -MAX_CLOCK_LEAD_MS || ageMs > MAX_EVENT_AGE_MS) {
    throw new ApiError('event_time_out_of_range');
  }
  const isNew = await transaction.machineEvents.insertIfAbsent(event);
  if (!isNew) {
    requireFound(
      await transaction.machineEvents.findOne(event),
      'event_id_conflict'
    );
  }
  return isNew;
}

/** Returns the time of the first entry or exit in the stall after event, which exists when event arrived late. */
export async function findNextStallChangeTime(
  tables: Tables,
  { lotId, stallNo, occurredAt }: MachineEventRow
): Promise<Date | null> {
  const next = await tables.machineEvents.findOne(
    { lotId, stallNo, occurredAt: { gt: occurredAt }, kind: { ne: 'cash' } },
    { orderBy: ['occurredAt'] }
  );
  return next?.occurredAt ?? null;
}
