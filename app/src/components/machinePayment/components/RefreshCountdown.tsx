import { QR_TOKEN_TTL_SECONDS } from '@komadome/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCountdown } from '../../../hooks/useServerTime';
import { spacing } from '../../../theme';
import { AppText, ProgressBar } from '../../common';

/** Owns the one-second timer, so that a tick renders nothing else. */
export function RefreshCountdown({
  expiresAt,
}: {
  expiresAt: string;
}): ReactNode {
  const { t } = useTranslation();
  const seconds = useCountdown(expiresAt);
  return (
    <View accessible role="timer" style={styles.countdown}>
      <View style={styles.labels}>
        <AppText color="textSecondary" maxFontSizeMultiplier={1.3}>
          {t('machinePayment.newCodeIn')}
        </AppText>
        <AppText variant="title" maxFontSizeMultiplier={1.3}>
          {t('format.seconds', { seconds })}
        </AppText>
      </View>
      <ProgressBar fraction={seconds / QR_TOKEN_TTL_SECONDS} />
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: { gap: spacing.sm, marginBottom: spacing.xs },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
