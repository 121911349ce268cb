import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../../../hooks/useFormatter';
import { useCountdown } from '../../../../hooks/useServerTime';
import { colors, radii, spacing } from '../../../../theme';
import { AppText, Banner } from '../../../common';

export function ExitDeadlineBanner({
  exitDeadline,
}: {
  exitDeadline: string;
}): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const remainingSeconds = useCountdown(exitDeadline);

  if (remainingSeconds === 0) {
    return <Banner tone="warning" message={t('checkout.result.overstay')} />;
  }
  const time =
    remainingSeconds > 60
      ? t('format.minutes', { minutes: Math.ceil(remainingSeconds / 60) })
      : t('format.seconds', { seconds: remainingSeconds });
  return (
    <View accessible role="timer" style={styles.banner}>
      <Timer size={20} color={colors.warning} />
      <AppText color="warning" isBold isCentered style={styles.text}>
        {t('checkout.result.leaveBy', {
          time: formatter.formatTime(exitDeadline),
        })}
      </AppText>
      <AppText variant="small" color="warning" style={styles.text}>
        {t('checkout.result.timeLeft', { time })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.sm,
    paddingVertical: spacing.panel,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.panel,
    backgroundColor: colors.warningTint,
  },
  text: { flexShrink: 1 },
});
