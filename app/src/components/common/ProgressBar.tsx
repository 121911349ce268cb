import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, type ColorName } from '../../theme';

interface Props {
  /** 0 to 1. */
  fraction: number;
  color?: ColorName;
}

/** Decorative: nearby text gives the value. */
export function ProgressBar({ fraction, color = 'accent' }: Props): ReactNode {
  return (
    <View aria-hidden style={styles.track}>
      <View
        style={[
          styles.fill,
          {
            width: `${Math.min(1, Math.max(0, fraction)) * 100}%`,
            backgroundColor: colors[color],
          },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 6,
    borderRadius: radii.round,
    backgroundColor: colors.border,
  },
  fill: { height: '100%', borderRadius: radii.round },
});
