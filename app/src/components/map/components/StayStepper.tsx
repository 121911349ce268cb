import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../../hooks/useFormatter';
import { colors, radii, spacing } from '../../../theme';
import { AppText, IconButton } from '../../common';
import type { PlannedStay } from '../hooks/usePlannedStay';

const STEP_MINUTES = [
  0.25, 0.5, 1, 1.5, 2, 2.5, 3, 4, 5, 6, 8, 10, 12, 18, 24, 36, 48, 72,
].map((hours) => hours * 60);

export function StayStepper({ stay }: { stay: PlannedStay }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const shorterMinutes =
    STEP_MINUTES.filter((minutes) => minutes < stay.minutes).at(-1) ??
    stay.minutes;
  const longerMinutes =
    STEP_MINUTES.find((minutes) => minutes > stay.minutes) ?? stay.minutes;
  return (
    <View style={styles.row}>
      <IconButton
        icon={Minus}
        label={t('map.stay.shorter')}
        isDisabled={shorterMinutes === stay.minutes}
        onPress={() => stay.setMinutes(shorterMinutes)}
        style={styles.button}
      />
      <View accessible aria-live="polite" style={styles.value}>
        <AppText isBold isCentered>
          {formatter.formatDuration(stay.endMs - stay.startMs)}
        </AppText>
        <AppText variant="caption" color="textSecondary" isCentered>
          {t('map.stay.until', { time: formatter.formatTime(stay.endMs) })}
        </AppText>
      </View>
      <IconButton
        icon={Plus}
        label={t('map.stay.longer')}
        isDisabled={longerMinutes === stay.minutes}
        onPress={() => stay.setMinutes(longerMinutes)}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  button: { borderRadius: radii.round, backgroundColor: colors.control },
  value: { flex: 1 },
});
