import { useState } from 'react';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useServices } from '../../../providers/ServicesContext';
import type { WebPageSource } from '../../../services/NativeViews';

export interface MapPage {
  /** null while the pin view serves: offline, without a configured page, or after a failure. */
  source: WebPageSource | null;
  hasFailed: boolean;
  reportFailure(): void;
  retryLoad(): void;
}

/** A failed page is loaded again on request, and when the connection returns. */
export function useMapPage(): MapPage {
  const { mapPageSource } = useServices();
  const isOnline = useIsOnline();
  const [hasFailed, setHasFailed] = useState(false);
  if (hasFailed && !isOnline) {
    setHasFailed(false);
  }
  return {
    source: isOnline && !hasFailed ? mapPageSource : null,
    hasFailed,
    reportFailure: () => setHasFailed(true),
    retryLoad: () => setHasFailed(false),
  };
}
