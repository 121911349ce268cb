import type { ParkingSession } from '@komadome/core';
import { useEffect } from 'react';
import { useInvalidateRoutes } from '../../../hooks/useApiQuery';
import { useHasPassed } from '../../../hooks/useServerTime';

/** Applies nextIncrease at its exact time, also offline, and requests the increase that follows it. */
export function useLiveFee({
  feeYen,
  nextIncrease,
}: ParkingSession): Pick<ParkingSession, 'feeYen' | 'nextIncrease'> {
  const invalidateRoutes = useInvalidateRoutes();
  const hasIncreased = useHasPassed(nextIncrease?.at ?? null);

  useEffect(() => {
    if (hasIncreased) {
      invalidateRoutes('listSessions', 'getSession');
    }
  }, [hasIncreased, invalidateRoutes]);

  return nextIncrease && hasIncreased
    ? { feeYen: nextIncrease.feeYen, nextIncrease: null }
    : { feeYen, nextIncrease };
}
