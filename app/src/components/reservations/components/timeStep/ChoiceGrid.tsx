import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../../theme';

interface Props {
  label: string;
  children: ReactNode;
}

/** A radio group whose tiles wrap into fewer columns when text is enlarged. */
export function ChoiceGrid({ label, children }: Props): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
