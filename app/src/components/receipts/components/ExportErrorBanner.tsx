import type { ReactNode } from 'react';
import { ConnectionError, ResponseError } from '../../../services/RequestError';
import { Banner, ErrorBanner } from '../../common';

interface Props {
  error: Error | null;
  /** Shown for a failure on the device, whose error has no text for users. */
  deviceFailureMessage: string;
}

export function ExportErrorBanner({
  error,
  deviceFailureMessage,
}: Props): ReactNode {
  if (error instanceof ConnectionError || error instanceof ResponseError) {
    return <ErrorBanner error={error} />;
  }
  return error && <Banner tone="error" message={deviceFailureMessage} />;
}
