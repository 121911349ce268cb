import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_CONTENT_WIDTH, MIN_TOUCH_SIZE, spacing } from '../../theme';
import { AppText, MaxTextScaleContext } from './AppText';

interface Props {
  title: string;
  trailing?: ReactNode;
}

export function TabHeader({ title, trailing }: Props): ReactNode {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="title" maxFontSizeMultiplier={1.4}>
        {title}
      </AppText>
      <MaxTextScaleContext value={1.2}>{trailing}</MaxTextScaleContext>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    alignSelf: 'center',
    columnGap: spacing.sm,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    minHeight: MIN_TOUCH_SIZE,
    marginTop: spacing.md,
    paddingHorizontal: spacing.screen,
  },
});
