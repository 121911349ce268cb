import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radii, spacing } from '../../theme';

interface Props extends ViewProps {
  /** The screen's leading panel, which is rounder and has more padding. */
  isMain?: boolean;
}

export function Panel({ isMain, style, ...viewProps }: Props): ReactNode {
  return (
    <View {...viewProps} style={[styles.panel, isMain && styles.main, style]} />
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: spacing.md,
    padding: spacing.panel,
    borderRadius: radii.panel,
    backgroundColor: colors.surface,
  },
  main: { padding: spacing.screen, borderRadius: radii.mainPanel },
});
