import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from './AppText';

interface Props {
  title: string;
  /** Shown opposite the title. */
  detail?: string;
  children?: ReactNode;
}

export function Section({ title, detail, children }: Props): ReactNode {
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <AppText
          role="heading"
          variant="small"
          color="textSecondary"
          style={styles.text}
          isBold
        >
          {title}
        </AppText>
        {detail ? (
          <AppText variant="small" color="textSecondary" style={styles.text}>
            {detail}
          </AppText>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, marginTop: spacing.xs },
  text: { flexShrink: 1 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
