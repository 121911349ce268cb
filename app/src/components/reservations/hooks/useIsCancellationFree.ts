import { getFreeCancellationDeadlineMs, type Instant } from '@komadome/core';
import { useHasPassed } from '../../../hooks/useServerTime';

/** Renders again when the free period ends. The deadline itself is still free. */
export function useIsCancellationFree(startAt: Instant): boolean {
  return !useHasPassed(getFreeCancellationDeadlineMs(startAt) + 1);
}
