import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, wrappingItemStyle, type ColorName } from '../../theme';
import { AppText } from './AppText';

interface Props {
  label: string;
  value: string;
  valueColor?: ColorName;
  variant?: 'body' | 'small';
  isBold?: boolean;
}

/** A label and its value. The value moves to its own line when both do not fit. */
export function DetailRow({
  label,
  value,
  valueColor,
  variant,
  isBold,
}: Props): ReactNode {
  return (
    <View accessible style={styles.row}>
      <AppText variant={variant} color="textSecondary" style={styles.label}>
        {label}
      </AppText>
      <AppText
        variant={variant}
        color={valueColor}
        isBold={isBold}
        style={styles.value}
      >
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  label: { flexShrink: 1 },
  value: { ...wrappingItemStyle, textAlign: 'right' },
});
