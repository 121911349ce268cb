import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHasIconSpace } from '../../../hooks/useHasIconSpace';
import { spacing } from '../../../theme';
import { AppText, IconTile } from '../../common';

interface Props {
  icon: LucideIcon;
  heading: string;
  explanation: string;
}

export function StepIntroduction({
  icon,
  heading,
  explanation,
}: Props): ReactNode {
  const hasIconSpace = useHasIconSpace();
  return (
    <View style={styles.introduction}>
      {hasIconSpace && <IconTile icon={icon} />}
      <View style={styles.text}>
        <AppText role="heading" variant="button">
          {heading}
        </AppText>
        <AppText variant="small" color="textSecondary">
          {explanation}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginVertical: spacing.md,
  },
  text: { flex: 1, gap: 2 },
});
