import { SECOND_MS, type PointsEntry } from '@komadome/core';
import { useEffect, useRef } from 'react';
import { POLL_INTERVAL_MS } from '../../../hooks/useApiQuery';
import { useIsScreenActive } from '../../../hooks/useIsScreenActive';
import { useIsSocketConnected } from '../../../hooks/useLiveEvent';
import {
  usePointsSummary,
  type PointsSummary,
} from '../../../hooks/usePointsSummary';
import { useExpiringState } from './useExpiringState';

const GAIN_DISPLAY_MS = 8 * SECOND_MS;

export interface PointsGain {
  delta: number;
  balance: number;
  /** null when delta is the sum of several entries. */
  entry: PointsEntry | null;
}

export interface LivePoints {
  points: PointsSummary | null;
  /** An increase of the balance that arrived in the last few seconds, while the screen was active. */
  gain: PointsGain | null;
}

export function useLivePoints(): LivePoints {
  const isActive = useIsScreenActive();
  const isSocketConnected = useIsSocketConnected();
  const points = usePointsSummary({
    enabled: isActive,
    refetchInterval: ({ state }) =>
      isSocketConnected && !state.error ? false : POLL_INTERVAL_MS,
  });
  const { balance, latestEntry } = points ?? {};
  const [gain, setGain] = useExpiringState<PointsGain>(GAIN_DISPLAY_MS);
  const previousBalance = useRef(balance);

  useEffect(() => {
    if (balance === undefined) {
      return;
    }
    const delta = balance - (previousBalance.current ?? balance);
    previousBalance.current = balance;
    if (delta > 0 && isActive) {
      const entry = latestEntry?.delta === delta ? latestEntry : null;
      setGain({ delta, balance, entry });
    }
  }, [balance, latestEntry, isActive, setGain]);

  return { points, gain };
}
