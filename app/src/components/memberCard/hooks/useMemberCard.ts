import type { QrToken } from '@komadome/core';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useCodeDisplay } from '../../../hooks/useCodeDisplay';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useHasPassed } from '../../../hooks/useServerTime';
import { getCacheExpiryTime } from '../utils/cardDeadlines';
import {
  useBrightnessPreference,
  type BrightnessPreference,
} from './useBrightnessPreference';
import { useCardToken } from './useCardToken';
import { useLivePoints, type LivePoints } from './useLivePoints';

export type CodeKind = 'qrCode' | 'barcode';

interface MemberCard extends LivePoints {
  /** null without a token from the last 24 hours. */
  token: QrToken | null;
  /** The server cannot confirm the card or the balance at the moment. */
  isFromCache: boolean;
  brightness: BrightnessPreference;
  enlargedKind: CodeKind | null;
  setEnlargedKind(kind: CodeKind | null): void;
}

export function useMemberCard(): MemberCard {
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const { data: storedToken = null, isError } = useCardToken();
  const isExpired = useHasPassed(
    storedToken && getCacheExpiryTime(storedToken)
  );
  const token = isExpired ? null : storedToken;
  const { points, gain } = useLivePoints();
  const brightness = useBrightnessPreference();
  const [enlargedKind, setEnlargedKind] = useState<CodeKind | null>(null);

  // A code is enlarged because a reader failed, so it always gets full brightness.
  useCodeDisplay(token !== null, brightness.isBoosted || enlargedKind !== null);

  // The enlarged code would cover the earned points, or a screen that a link opened.
  useEffect(() => {
    if (gain || !isFocused) {
      setEnlargedKind(null);
    }
  }, [gain, isFocused]);

  return {
    token,
    isFromCache: !isOnline || isError || points?.isOutdated === true,
    points,
    gain,
    brightness,
    enlargedKind,
    setEnlargedKind,
  };
}
