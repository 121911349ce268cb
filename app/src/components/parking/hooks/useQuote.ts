import {
  findSessionError,
  type ErrorCode,
  type ParkingSession,
  type Position,
  type Quote,
} from '@komadome/core';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { useApiQuery, useInvalidateRoutes } from '../../../hooks/useApiQuery';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useIsScreenActive } from '../../../hooks/useIsScreenActive';
import { useHasPassed } from '../../../hooks/useServerTime';
import { useServices } from '../../../providers/ServicesContext';
import type { RootStackParamList } from '../../../types/navigation';
import { SESSION_POLL_INTERVAL_MS } from './useTrackedSessions';

export interface QuoteState {
  quote: Quote | undefined;
  /** The expired quote that quote replaced. */
  previousQuote: Quote | undefined;
  isExpired: boolean;
  /** The quoted parking session as it stands now. */
  session: ParkingSession | undefined;
  /** Set once that session has been paid or has ended. */
  sessionErrorCode: ErrorCode | null;
  /** Why the last request for a quote failed. */
  error: Error | null;
  requestQuote(): void;
}

/** Keeps a valid quote while the screen is active and canRequest is true, by requesting a new one at each expiry. */
export function useQuote(
  {
    lotId,
    stallNo,
    sessionId: trackedSessionId,
    quote: initialQuote,
  }: RootStackParamList['PayParking'],
  position: Position | null,
  canRequest: boolean
): QuoteState {
  const { apiClient } = useServices();
  const invalidateRoutes = useInvalidateRoutes();
  const isActive = useIsScreenActive();
  const isOnline = useIsOnline();
  const [[quote, previousQuote], setQuotes] = useState<[Quote?, Quote?]>([
    initialQuote,
  ]);
  const sessionId = quote?.sessionId ?? trackedSessionId;
  const isExpired = useHasPassed(quote?.expiresAt ?? null);
  const { data: session, refetch: refetchSession } = useApiQuery(
    'getSession',
    { params: { id: sessionId ?? '' } },
    {
      enabled: isActive && quote !== undefined,
      refetchInterval: SESSION_POLL_INTERVAL_MS,
      gcTime: 0,
    }
  );

  const { mutate, error, isPending } = useMutation({
    async mutationFn() {
      // A quote is requested by stall, so renewing it after the car left would price the next car.
      const quotedSession =
        sessionId && (await refetchSession({ throwOnError: true })).data;
      if (quotedSession && findSessionError(quotedSession)) {
        return;
      }
      const body = { lotId, stallNo, position };
      setQuotes([await apiClient.request('createQuote', { body }), quote]);
      invalidateRoutes('listSessions');
    },
  });

  const sessionErrorCode = session ? findSessionError(session) : null;
  const isDue =
    isActive && canRequest && !sessionErrorCode && (!quote || isExpired);
  const requestDueQuote = useEffectEvent(() => !isPending && mutate());
  // isOnline repeats a failed request when the connection returns.
  useEffect(() => {
    if (isDue) {
      requestDueQuote();
    }
  }, [isDue, isOnline]);

  return {
    quote,
    previousQuote,
    isExpired,
    session,
    sessionErrorCode,
    error,
    requestQuote: mutate,
  };
}
