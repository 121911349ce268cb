import {
  useCallback,
  useEffect,
  useEffectEvent,
  useSyncExternalStore,
} from 'react';
import { useServices } from '../providers/ServicesContext';
import type { LiveEvents } from '../services/LiveUpdates';

export function useLiveEvent<Name extends keyof LiveEvents>(
  name: Name,
  listener: LiveEvents[Name]
): void {
  const { liveUpdates } = useServices();
  const onEvent = useEffectEvent(listener as (payload?: unknown) => void);
  useEffect(
    () => liveUpdates.subscribe(name, (payload?: unknown) => onEvent(payload)),
    [liveUpdates, name]
  );
}

export function useIsSocketConnected(): boolean {
  const { liveUpdates } = useServices();
  const subscribe = useCallback(
    (onChange: () => void) => {
      const unsubscribeFunctions = [
        liveUpdates.subscribe('connect', onChange),
        liveUpdates.subscribe('disconnect', onChange),
      ];
      return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    },
    [liveUpdates]
  );
  return useSyncExternalStore(subscribe, () => liveUpdates.isConnected());
}
