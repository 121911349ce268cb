import { RESERVATION_SLOT_MS, type TimeInterval } from '@komadome/core';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../../../hooks/useFormatter';
import { colors, radii, spacing } from '../../../../theme';
import { AppText, IconButton } from '../../../common';
import type { WindowSelection } from '../../hooks/useWindowSelection';
import { formatWindowTimes } from '../../utils/formatWindowTimes';

interface Props {
  window: TimeInterval;
  selection: WindowSelection;
}

/** Shows the window, and moves its end by one slot. */
export function WindowStepper({
  window,
  selection: { durationMs, maxDurationMs, selectDuration },
}: Props): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <View style={styles.row}>
      <IconButton
        icon={Minus}
        label={t('reservations.time.shorten')}
        isDisabled={durationMs <= RESERVATION_SLOT_MS}
        onPress={() => selectDuration(durationMs - RESERVATION_SLOT_MS)}
        style={styles.button}
      />
      <View accessible aria-live="polite" style={styles.summary}>
        <AppText variant="small" isBold isCentered>
          {formatWindowTimes(t, window.startMs, window.endMs)}
        </AppText>
        <AppText variant="caption" color="textSecondary" isCentered>
          {formatter.joinParts(
            formatter.formatDay(window.startMs),
            formatter.formatDuration(durationMs)
          )}
        </AppText>
      </View>
      <IconButton
        icon={Plus}
        label={t('reservations.time.extend')}
        isDisabled={durationMs >= maxDurationMs}
        onPress={() => selectDuration(durationMs + RESERVATION_SLOT_MS)}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  summary: { flex: 1 },
  button: { borderRadius: radii.round, backgroundColor: colors.control },
});
