import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from './AppText';
import { ErrorBanner } from './Banner';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { DoubleTapGuard } from './DoubleTapGuard';

interface Props {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm(): void;
  onCancel(): void;
  isDestructive?: boolean;
  needsConnection?: boolean;
  isLoading?: boolean;
  error?: unknown;
  children?: ReactNode;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
  isDestructive,
  needsConnection,
  isLoading,
  error,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const ConfirmGuard = isDestructive ? DoubleTapGuard : Fragment;
  return (
    <Dialog
      title={title}
      // A request that is under way cannot be called back.
      onClose={() => !isLoading && onCancel()}
      footer={
        <>
          <ErrorBanner error={error} />
          <ConfirmGuard>
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'destructive' : 'primary'}
              needsConnection={needsConnection}
              isLoading={isLoading}
              onPress={onConfirm}
            />
          </ConfirmGuard>
          <Button
            label={cancelLabel ?? t('common.cancel')}
            variant="secondary"
            isDisabled={isLoading}
            onPress={onCancel}
          />
        </>
      }
    >
      <AppText color="textSecondary">{message}</AppText>
      {children}
    </Dialog>
  );
}
