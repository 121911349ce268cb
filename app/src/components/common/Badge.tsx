import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing, type ColorName } from '../../theme';
import { AppText } from './AppText';

interface Props {
  label: string;
  /** A light colour; the label is dark. */
  color?: ColorName;
}

export function Badge({ label, color = 'accent' }: Props): ReactNode {
  return (
    <View style={[styles.badge, { backgroundColor: colors[color] }]}>
      <AppText variant="caption" color="onAccent" isBold isCentered>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.chip,
  },
});
