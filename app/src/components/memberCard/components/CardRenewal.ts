import { SECOND_MS } from '@komadome/core';
import { useHasPassed } from '../../../hooks/useServerTime';
import { useAuth } from '../../../providers/AuthProvider';
import { useCardToken } from '../hooks/useCardToken';
import { getRenewalTime } from '../utils/cardDeadlines';

const RETRY_INTERVAL_MS = 30 * SECOND_MS;

/** Requests a token while the stored one is missing or over an hour old: at once, on resume, on reconnection and at an interval. */
export function CardRenewal(): null {
  const { user } = useAuth();
  const { data: token } = useCardToken();
  const isDue = useHasPassed(token ? getRenewalTime(token) : null) || !token;
  useCardToken({
    enabled: user?.tier === 'full' && isDue,
    refetchInterval: RETRY_INTERVAL_MS,
  });
  return null;
}
