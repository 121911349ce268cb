import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useFormatter } from '../../hooks/useFormatter';
import { ConnectionError } from '../../services/RequestError';
import { colors, spacing } from '../../theme';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

export function LoadingState(): ReactNode {
  const { t } = useTranslation();
  return (
    <ActivityIndicator
      size="large"
      color={colors.accent}
      aria-label={t('common.loading')}
      style={styles.indicator}
    />
  );
}

export function ErrorState({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry(): void;
}): ReactNode {
  const { t } = useTranslation();
  const text = useFormatter().formatError(error);
  const content =
    error instanceof ConnectionError && error.reason === 'unreachable'
      ? { icon: WifiOff, title: text, message: t('common.connectionHint') }
      : { icon: CircleAlert, title: t('common.loadFailed'), message: text };
  return (
    <EmptyState {...content} tone="warning">
      <Button label={t('common.retry')} variant="secondary" onPress={onRetry} />
    </EmptyState>
  );
}

interface Props<Data> {
  query: { data: Data | undefined; error: unknown; refetch(): unknown };
  children(data: Data): ReactNode;
}

/** Renders children whenever there is data, even stale data, and otherwise the loading or error state. */
export function QueryBoundary<Data>({
  query,
  children,
}: Props<Data>): ReactNode {
  if (query.data !== undefined) {
    return children(query.data);
  }
  return query.error ? (
    <ErrorState error={query.error} onRetry={query.refetch} />
  ) : (
    <LoadingState />
  );
}

const styles = StyleSheet.create({
  indicator: { flexGrow: 1, padding: spacing.xl },
});
