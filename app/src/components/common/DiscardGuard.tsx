import { useNavigation, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useBackGuard } from '../../hooks/useBackGuard';
import { ConfirmDialog } from './ConfirmDialog';

/** Asks before going back from a form with unsaved text. Pass false once it is saved. */
export function DiscardGuard({
  hasUnsavedInput,
}: {
  hasUnsavedInput: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null
  );

  useBackGuard(hasUnsavedInput, setBlockedAction);

  return (
    blockedAction && (
      <ConfirmDialog
        title={t('common.discard.title')}
        message={t('common.discard.message')}
        confirmLabel={t('common.discard.confirm')}
        cancelLabel={t('common.discard.cancel')}
        isDestructive
        onConfirm={() => navigation.dispatch(blockedAction)}
        onCancel={() => setBlockedAction(null)}
      />
    )
  );
}
