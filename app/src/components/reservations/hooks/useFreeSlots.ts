import {
  DAY_MS,
  indexFreeSlots,
  SECOND_MS,
  toTokyoDate,
  type FreeSlot,
  type FreeSlotIndex,
  type Page,
} from '@komadome/core';
import type { UseQueryResult } from '@tanstack/react-query';
import { useApiQuery } from '../../../hooks/useApiQuery';
import { useIsScreenActive } from '../../../hooks/useIsScreenActive';

const REFRESH_INTERVAL_MS = 30 * SECOND_MS;

export interface FreeSlotsQuery {
  data: FreeSlotIndex | undefined;
  error: unknown;
  refetch(): unknown;
}

function useDaySlots(
  lotId: string | null,
  dayStartMs: number
): UseQueryResult<Page<FreeSlot>> {
  return useApiQuery(
    'listFreeSlots',
    { params: { id: lotId ?? '' }, query: { date: toTokyoDate(dayStartMs) } },
    {
      enabled: useIsScreenActive() && lotId !== null,
      refetchInterval: REFRESH_INTERVAL_MS,
    }
  );
}

/** Loads the day and the day after it, into which a window can run. */
export function useFreeSlots(
  lotId: string | null,
  dayStartMs: number
): FreeSlotsQuery {
  const day = useDaySlots(lotId, dayStartMs);
  const nextDay = useDaySlots(lotId, dayStartMs + DAY_MS);
  return {
    data:
      day.data &&
      nextDay.data &&
      indexFreeSlots([...day.data.items, ...nextDay.data.items]),
    error: day.error ?? nextDay.error,
    refetch: () => Promise.all([day.refetch(), nextDay.refetch()]),
  };
}
