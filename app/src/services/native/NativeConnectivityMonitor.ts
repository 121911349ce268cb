import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { ConnectivityMonitor } from '../ConnectivityMonitor';

export class NativeConnectivityMonitor implements ConnectivityMonitor {
  constructor() {
    // By default NetInfo polls a Google URL on iOS to compute isInternetReachable, which is unused here.
    NetInfo.configure({ reachabilityShouldRun: () => false });
  }

  subscribe(listener: (isOnline: boolean) => void): () => void {
    const unsubscribe = NetInfo.addEventListener(({ isConnected }) =>
      listener(isConnected !== false)
    );
    // A suspended app receives no network events.
    const appStateSubscription = AppState.addEventListener(
      'change',
      (appState) => {
        if (appState === 'active') {
          void NetInfo.refresh();
        }
      }
    );
    return () => {
      unsubscribe();
      appStateSubscription.remove();
    };
  }
}
