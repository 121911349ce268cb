import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Screen } from '../common';

function RenderFailure({ onRetry }: { onRetry(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen
      title="Komadome"
      footer={<Button label={t('common.retry')} onPress={onRetry} />}
    >
      <EmptyState
        icon={CircleAlert}
        tone="error"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
      />
    </Screen>
  );
}

/** Confines a rendering error to its screen, where it would otherwise close the app. */
export class ScreenErrorBoundary extends Component<
  { children: ReactNode },
  { hasFailed: boolean }
> {
  override state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  override render(): ReactNode {
    return this.state.hasFailed ? (
      <RenderFailure onRetry={() => this.setState({ hasFailed: false })} />
    ) : (
      this.props.children
    );
  }
}
