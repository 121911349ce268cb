export interface ConnectivityMonitor {
  /** Calls listener with the current state and at each change. Returns the unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}
