import type { ParkingSession } from '@komadome/core';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useApiMutation } from '../../../hooks/useApiMutation';
import { useFormatter } from '../../../hooks/useFormatter';
import { spacing } from '../../../theme';
import { AppText, ConfirmDialog, IconButton } from '../../common';

interface Props {
  session: ParkingSession;
}

export function DismissButton({ session }: Props): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const dismissal = useApiMutation('dismissSession', ['listSessions']);
  const [isConfirming, setIsConfirming] = useState(false);
  const stall = formatter.formatLotAndStall(
    formatter.localize(session.lotName, session.lotNameEn),
    session.stallNo
  );

  function closeDialog(): void {
    setIsConfirming(false);
    dismissal.reset();
  }

  return (
    <>
      <IconButton
        icon={X}
        color="textSecondary"
        label={t('home.dismiss.label', { stall })}
        onPress={() => setIsConfirming(true)}
        style={styles.button}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('home.dismiss.title')}
          message={t('home.dismiss.message')}
          confirmLabel={t('home.dismiss.confirm')}
          needsConnection
          isLoading={dismissal.isPending}
          error={dismissal.error}
          onConfirm={() =>
            dismissal.mutate(
              { params: { id: session.id } },
              { onSuccess: closeDialog }
            )
          }
          onCancel={closeDialog}
        >
          <AppText isBold>{stall}</AppText>
        </ConfirmDialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', top: spacing.xs, right: spacing.xs },
});
