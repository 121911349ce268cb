import Coins from 'lucide-react-native/icons/coins';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useFormatter } from '../../../hooks/useFormatter';
import { colors, radii, spacing } from '../../../theme';
import { AppText } from '../../common';
import type { PointsGain } from '../hooks/useLivePoints';
import { formatPointsDelta } from '../utils/formatPointsDelta';

interface Props {
  gain: PointsGain;
}

export function PointsGainBanner({ gain: { delta, entry } }: Props): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const title = formatPointsDelta(formatter, delta);
  const message = entry
    ? t('memberCard.earnedAt', {
        name: formatter.localize(entry.sourceName, entry.sourceNameEn),
      })
    : t('memberCard.earned');

  useAnnouncement(`${title} ${message}`);

  return (
    <View accessible role="status" style={styles.banner}>
      <Coins size={32} color={colors.onAccent} />
      <View style={styles.text}>
        <AppText variant="title" color="onAccent">
          {title}
        </AppText>
        <AppText variant="small" color="onAccent" numberOfLines={2}>
          {message}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.panel,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.screen,
    borderRadius: radii.mainPanel,
    backgroundColor: colors.success,
  },
  text: { flex: 1 },
});
