import type { ReactNode } from 'react';
import { ErrorState, LoadingState, Screen } from '../../common';

interface Props {
  title: string;
  error: Error | null;
  onRetry(): void;
}

/** Replaces a payment screen until its data has loaded. */
export function LoadingScreen({ title, error, onRetry }: Props): ReactNode {
  return (
    <Screen title={title}>
      {error ? (
        <ErrorState error={error} onRetry={onRetry} />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
