import type { PaymentMethod } from '@komadome/core';
import Star from 'lucide-react-native/icons/star';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../../hooks/useApiMutation';
import { useFormatter } from '../../../hooks/useFormatter';
import {
  AppText,
  Button,
  Dialog,
  DoubleTapGuard,
  ErrorBanner,
} from '../../common';

interface Props {
  method: PaymentMethod;
  onClose(): void;
}

/** One dialog holds both steps, because iOS cannot present a modal while it dismisses another. */
export function MethodActionsDialog({ method, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const methodName = useFormatter().formatMethod(method);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const update = useApiMutation('updatePaymentMethod', ['listPaymentMethods']);
  const deletion = useApiMutation('deletePaymentMethod', [
    'listPaymentMethods',
  ]);
  const params = { id: method.id };

  return isConfirmingDeletion ? (
    <Dialog
      title={t('paymentMethods.deletion.title')}
      onClose={() => !deletion.isPending && onClose()}
    >
      <AppText color="textSecondary">
        {t('paymentMethods.deletion.message', { method: methodName })}
      </AppText>
      <ErrorBanner error={deletion.error} />
      <DoubleTapGuard>
        <Button
          label={t('common.delete')}
          variant="destructive"
          needsConnection
          isLoading={deletion.isPending}
          onPress={() => deletion.mutate({ params }, { onSuccess: onClose })}
        />
      </DoubleTapGuard>
      <Button
        label={t('common.cancel')}
        variant="secondary"
        isDisabled={deletion.isPending}
        onPress={onClose}
      />
    </Dialog>
  ) : (
    <Dialog title={methodName} onClose={onClose}>
      <ErrorBanner error={update.error} />
      {method.status === 'active' && !method.isDefault && (
        <Button
          label={t('paymentMethods.setDefault')}
          icon={Star}
          needsConnection
          isLoading={update.isPending}
          onPress={() =>
            update.mutate(
              { params, body: { isDefault: true } },
              { onSuccess: onClose }
            )
          }
        />
      )}
      <Button
        label={t('common.delete')}
        icon={Trash}
        variant="secondary"
        onPress={() => setIsConfirmingDeletion(true)}
      />
    </Dialog>
  );
}
