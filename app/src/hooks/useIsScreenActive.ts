import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

export function useIsForeground(): boolean {
  return useSyncExternalStore(focusManager.subscribe, () =>
    focusManager.isFocused()
  );
}

/** true while the screen is focused and the app is in the foreground. Gates brightness, polls and live codes. */
export function useIsScreenActive(): boolean {
  const isFocused = useIsFocused();
  return useIsForeground() && isFocused;
}
