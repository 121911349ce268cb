import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { colors, radii, spacing } from '../../../../theme';
import { AppText, Touchable } from '../../../common';
import {
  PERIOD_HOURS,
  type ChoiceState,
  type GridSlot,
} from '../../utils/timeGrid';

const SELECTED_BAR: ViewStyle = { height: 14, backgroundColor: colors.accent };

/** Height carries the state as well as colour. */
const BAR_STYLES: Record<ChoiceState, ViewStyle> = {
  selected: SELECTED_BAR,
  included: SELECTED_BAR,
  available: { height: 8, backgroundColor: colors.success },
  taken: { height: 2, backgroundColor: colors.error },
  unavailable: { height: 1, backgroundColor: colors.textSecondary },
};

interface Props {
  periods: GridSlot[][];
  selectedIndex: number;
  onSelect(index: number): void;
}

/** Switches between the periods of a day. Its bars form a timeline of the whole day's availability. */
export function PeriodSelector({
  periods,
  selectedIndex,
  onSelect,
}: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <View
      role="radiogroup"
      aria-label={t('reservations.time.period')}
      style={styles.track}
    >
      {periods.map((slots, index) => (
        <Touchable
          key={index}
          role="radio"
          aria-checked={index === selectedIndex}
          onPress={() => onSelect(index)}
          style={[styles.period, index === selectedIndex && styles.selected]}
        >
          <AppText
            variant="caption"
            color={index === selectedIndex ? 'text' : 'textSecondary'}
            isBold
            isCentered
            maxFontSizeMultiplier={1.3}
          >
            {t('reservations.time.hourRange', {
              from: index * PERIOD_HOURS,
              to: (index + 1) * PERIOD_HOURS,
            })}
          </AppText>
          <View style={styles.timeline}>
            {slots.map(({ startMs, state }) => (
              <View key={startMs} style={[styles.bar, BAR_STYLES[state]]} />
            ))}
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    borderRadius: radii.chip,
    backgroundColor: colors.surface,
  },
  period: {
    flex: 1,
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radii.chip,
  },
  selected: { backgroundColor: colors.border },
  timeline: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 1,
    height: 16,
    paddingHorizontal: spacing.xs,
  },
  bar: { flex: 1, borderRadius: 1 },
});
