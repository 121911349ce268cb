import {
  toEpochMs,
  type Position,
  type QrToken,
  type ScanRejection,
} from '@komadome/core';
import { useIsFocused } from '@react-navigation/native';
import {
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { POLL_INTERVAL_MS } from '../../../hooks/useApiQuery';
import { useIsScreenActive } from '../../../hooks/useIsScreenActive';
import { useLiveEvent } from '../../../hooks/useLiveEvent';
import { useServerTime } from '../../../hooks/useServerTime';
import { useServices } from '../../../providers/ServicesContext';
import { usePaymentTracker } from '../../checkout';
import {
  TokenSeriesClient,
  type SeriesSelection,
} from '../utils/TokenSeriesClient';

export interface RotatingQrToken {
  /** The token that is valid at this instant. */
  token: QrToken | null;
  lastRejection: ScanRejection | null;
  isEnded: boolean;
  /** The error of the latest request. */
  error: Error | null;
  restartSeries(): void;
}

/** Renders again exactly when a token starts or expires. */
function useValidToken(tokens: QrToken[]): QrToken | null {
  const boundariesMs = tokens.flatMap(({ validFrom, expiresAt }) => [
    toEpochMs(validFrom),
    toEpochMs(expiresAt),
  ]);
  const nowMs = useServerTime(
    (timeMs) =>
      Math.min(...boundariesMs.filter((boundaryMs) => boundaryMs > timeMs)) -
      timeMs
  );
  return (
    tokens.find(
      ({ validFrom, expiresAt }) =>
        toEpochMs(validFrom) <= nowMs && nowMs < toEpochMs(expiresAt)
    ) ?? null
  );
}

/** Runs a token series while the screen is focused and selection is not null. A changed selection starts another. */
export function useRotatingQrToken(
  selection: SeriesSelection | null,
  position: Position | null
): RotatingQrToken {
  const services = useServices();
  const tracker = usePaymentTracker();
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const isActive = useIsScreenActive();
  const [restartCount, setRestartCount] = useState(0);
  // A new series ends the user's others, so an earlier selection's request must not reach the server last.
  const { mutateAsync: enqueueStart } = useMutation({
    mutationFn: (start: () => Promise<void>) => start(),
    scope: { id: 'tokenSeriesStart' },
  });

  const seriesKey =
    isFocused && selection ? JSON.stringify({ selection, restartCount }) : null;
  const client = useMemo(
    () =>
      seriesKey
        ? new TokenSeriesClient(
            services,
            tracker,
            JSON.parse(seriesKey).selection,
            enqueueStart
          )
        : null,
    [services, tracker, seriesKey, enqueueStart]
  );
  useEffect(() => () => client?.close(), [client]);

  const queryKey = ['tokenSeries', client?.instanceId];
  // The poll runs even with a connected socket, because a dead socket can report that it is connected.
  const { data, error } = useQuery({
    queryKey,
    queryFn: client
      ? ({ signal }) => client.synchronise(position, signal)
      : skipToken,
    enabled: isActive,
    refetchInterval: POLL_INTERVAL_MS,
    gcTime: 0,
  });
  const pollNow = (): void => {
    void queryClient.invalidateQueries({ queryKey });
  };
  useLiveEvent('payment:update', pollNow);
  useLiveEvent('connect', pollNow);

  const isEnded = data?.isEnded ?? false;
  const token = useValidToken(data && isActive && !isEnded ? data.tokens : []);
  return {
    token,
    isEnded,
    error,
    lastRejection: data?.lastRejection ?? null,
    restartSeries: () => setRestartCount(restartCount + 1),
  };
}
