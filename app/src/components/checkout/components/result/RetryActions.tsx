import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, DoubleTapGuard } from '../../../common';

export interface RetryActionsProps {
  onRetry(): void;
  onDone(): void;
}

export function RetryActions({
  onRetry,
  onDone,
}: RetryActionsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <DoubleTapGuard>
      <Button label={t('common.close')} variant="secondary" onPress={onDone} />
      <Button label={t('checkout.result.retry')} onPress={onRetry} />
    </DoubleTapGuard>
  );
}
