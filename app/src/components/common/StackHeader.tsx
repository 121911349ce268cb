import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, MIN_TOUCH_SIZE, spacing } from '../../theme';
import { AppText } from './AppText';

interface Props {
  title: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function StackHeader({ title, leading, trailing }: Props): ReactNode {
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: top + spacing.xs }]}>
      <View style={styles.side}>{leading}</View>
      <AppText
        role="heading"
        variant="button"
        isCentered
        maxFontSizeMultiplier={1.4}
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={styles.side}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    paddingBottom: spacing.xs,
    backgroundColor: colors.surface,
  },
  side: { minWidth: MIN_TOUCH_SIZE, minHeight: 48, justifyContent: 'center' },
  title: { flex: 1 },
});
