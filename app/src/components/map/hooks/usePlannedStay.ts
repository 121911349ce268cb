import { MINUTE_MS, type TimeInterval } from '@komadome/core';
import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useIsScreenActive } from '../../../hooks/useIsScreenActive';
import { useServerTime } from '../../../hooks/useServerTime';

const DEFAULT_STAY_MINUTES = 120;
const QUERY_KEY = ['plannedStayMinutes'];

export interface PlannedStay extends TimeInterval {
  minutes: number;
  setMinutes(minutes: number): void;
}

/** The stay that prices are estimated for, starting at the current minute. The map and Lot detail share its length. */
export function usePlannedStay(): PlannedStay {
  const queryClient = useQueryClient();
  const { data: minutes = DEFAULT_STAY_MINUTES } = useQuery<number>({
    queryKey: QUERY_KEY,
    queryFn: skipToken,
  });
  const isActive = useIsScreenActive();
  const nowMs = useServerTime((timeMs) =>
    isActive ? MINUTE_MS - (timeMs % MINUTE_MS) : Infinity
  );
  const startMs = Math.floor(nowMs / MINUTE_MS) * MINUTE_MS;
  return useMemo(
    () => ({
      startMs,
      endMs: startMs + minutes * MINUTE_MS,
      minutes,
      setMinutes: (value) => queryClient.setQueryData(QUERY_KEY, value),
    }),
    [queryClient, startMs, minutes]
  );
}
