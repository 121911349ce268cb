import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing, wrappingItemStyle } from '../../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface Props<Value> {
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
  /** Darkens the track, so that it shows on a panel. */
  isOnPanel?: boolean;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  isOnPanel,
}: Props<Value>): ReactNode {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, isOnPanel && styles.darkTrack]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <AppText
              variant="small"
              color={isSelected ? 'text' : 'textSecondary'}
              isBold
              isCentered
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: spacing.xs,
    borderRadius: radii.panel,
    backgroundColor: colors.surface,
  },
  darkTrack: { backgroundColor: colors.background },
  segment: {
    ...wrappingItemStyle,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.chip,
  },
  selected: { backgroundColor: colors.border },
});
