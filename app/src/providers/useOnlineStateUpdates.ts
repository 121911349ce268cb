import { onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServices } from './ServicesContext';

/**
 * Sets the state that useIsOnline returns. The device's offline report can be wrong, so the response to a request
 * that was sent after the report overrides it, until a later request fails.
 */
export function useOnlineStateUpdates(): void {
  const { apiClient, connectivityMonitor } = useServices();

  useEffect(() => {
    let isReportedOnline = true;
    let minRequestIndex = 0;

    function applyReport(isOnline: boolean): void {
      isReportedOnline = isOnline;
      minRequestIndex = apiClient.requestCount;
      onlineManager.setOnline(isOnline);
      if (!isOnline) {
        // Verifies the report. The outcome reaches applyOutcome like any other.
        apiClient.request('getHealth', {}).catch(() => undefined);
      }
    }

    function applyOutcome(requestIndex: number, isAnswered: boolean): void {
      if (requestIndex >= minRequestIndex) {
        minRequestIndex = requestIndex;
        onlineManager.setOnline(isAnswered || isReportedOnline);
      }
    }

    const subscriptions = [
      apiClient.responses.subscribe((index) => applyOutcome(index, true)),
      apiClient.connectionFailures.subscribe((index) =>
        applyOutcome(index, false)
      ),
      connectivityMonitor.subscribe(applyReport),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [apiClient, connectivityMonitor]);
}
