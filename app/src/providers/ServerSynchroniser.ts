import { SECOND_MS } from '@komadome/core';
import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useApiQuery, useInvalidateRoutes } from '../hooks/useApiQuery';
import { useIsForeground } from '../hooks/useIsScreenActive';
import { useIsOnline } from '../hooks/useIsOnline';
import { useLiveEvent } from '../hooks/useLiveEvent';
import { CACHE_KEYS } from '../services/OfflineCache';
import { useAuth } from './AuthProvider';
import { useServices } from './ServicesContext';
import { useOnlineStateUpdates } from './useOnlineStateUpdates';

/** Connects the query cache, the socket and the server clock to the app's lifecycle and connectivity. */
export function ServerSynchroniser(): null {
  const { apiClient, serverClock, liveUpdates, offlineCache } = useServices();
  const { user, updateUser } = useAuth();
  const invalidateRoutes = useInvalidateRoutes();
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();
  useOnlineStateUpdates();

  useEffect(() => {
    // focusManager outlives the root view, which Android mounts again in a new activity.
    focusManager.setFocused(AppState.currentState !== 'background');
    const subscription = AppState.addEventListener('change', (appState) => {
      serverClock.addSuspendedTime();
      focusManager.setFocused(appState === 'active');
    });
    return () => subscription.remove();
  }, [serverClock]);

  useEffect(() => {
    let storedErrorMs = Infinity;
    return apiClient.responses.subscribe(() => {
      const errorMs = serverClock.getDeviceClockErrorMs();
      if (Math.abs(errorMs - storedErrorMs) >= SECOND_MS) {
        storedErrorMs = errorMs;
        void offlineCache.setItem(
          CACHE_KEYS.deviceClockErrorMs,
          JSON.stringify(errorMs)
        );
      }
    });
  }, [apiClient, serverClock, offlineCache]);

  useEffect(
    () =>
      isForeground && isOnline
        ? liveUpdates.connect(apiClient.bearerToken)
        : undefined,
    [liveUpdates, apiClient, isForeground, isOnline, user?.id]
  );

  const { data: currentUser } = useApiQuery(
    'getMe',
    {},
    { enabled: user !== null }
  );
  useEffect(
    () => currentUser && updateUser(currentUser),
    [currentUser, updateUser]
  );

  const refreshPoints = (): void =>
    invalidateRoutes('listPoints', 'listMonthlyPoints');
  useLiveEvent('points:update', refreshPoints);
  useLiveEvent('connect', refreshPoints);
  return null;
}
