import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/useFormatter';
import {
  Banner,
  Button,
  ConfirmDialog,
  QueryBoundary,
  Screen,
} from '../common';
import { DeletionConsequences } from './components/DeletionConsequences';
import { PendingPaymentRow } from './components/PendingPaymentRow';
import { useAccountDeletion } from './hooks/useAccountDeletion';
import { useDeletionPreview } from './hooks/useDeletionPreview';

export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [isConfirming, setIsConfirming] = useState(false);
  const preview = useDeletionPreview(!isConfirming);
  const unfinishedPayment = preview.data?.unfinishedPayment;
  const deletion = useAccountDeletion();

  return (
    <Screen
      title={t('settings.deletion.title')}
      footer={
        preview.data && (
          <Button
            label={t('settings.deletion.action')}
            variant="destructive"
            needsConnection
            isLoading={deletion.isPending}
            disabledReason={
              unfinishedPayment &&
              formatter.formatError('deletion_blocked_by_payment')
            }
            onPress={() => {
              deletion.reset();
              setIsConfirming(true);
            }}
          />
        )
      }
    >
      <QueryBoundary query={preview}>
        {(data) => (
          <>
            <Banner tone="warning" message={t('settings.deletion.warning')} />
            {unfinishedPayment && (
              <PendingPaymentRow payment={unfinishedPayment} />
            )}
            <DeletionConsequences preview={data} />
          </>
        )}
      </QueryBoundary>
      {isConfirming && (
        <ConfirmDialog
          title={t('settings.deletion.confirmTitle')}
          message={t('settings.deletion.confirmMessage')}
          confirmLabel={t('settings.deletion.confirm')}
          cancelLabel={t('settings.deletion.keep')}
          isDestructive
          needsConnection
          isLoading={deletion.isPending}
          error={deletion.error}
          onConfirm={deletion.mutate}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
