import type { Instant } from '@komadome/core';
import type { LucideIcon } from 'lucide-react-native';
import Clock from 'lucide-react-native/icons/clock';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../../hooks/useFormatter';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { colors, radii, spacing } from '../../../theme';
import { AppText, MaxTextScaleContext } from '../../common';
import { MAX_OVERLAY_TEXT_SCALE } from '../utils/overlayMetrics';

interface Props {
  icon: LucideIcon;
  message: string;
  /** A button. */
  children?: ReactNode;
}

/** A one-line banner, which hides less of the map than Banner does. */
export function Notice({ icon: Icon, message, children }: Props): ReactNode {
  return (
    <View role="status" aria-live="polite" style={styles.notice}>
      <Icon size={16} color={colors.warning} />
      <MaxTextScaleContext value={MAX_OVERLAY_TEXT_SCALE}>
        <AppText
          variant="caption"
          color="warning"
          isBold
          style={styles.message}
        >
          {message}
        </AppText>
        {children}
      </MaxTextScaleContext>
    </View>
  );
}

export function StaleDataNotice({
  fetchedAt,
}: {
  fetchedAt: Instant;
}): ReactNode {
  const { t } = useTranslation();
  const time = useFormatter().formatTime(fetchedAt);
  return useIsOnline() ? (
    <Notice icon={Clock} message={t('map.notices.outdated', { time })} />
  ) : (
    <Notice icon={WifiOff} message={t('map.notices.offline', { time })} />
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.panel,
    backgroundColor: colors.warningTint,
  },
  message: { flex: 1, paddingVertical: spacing.sm },
});
