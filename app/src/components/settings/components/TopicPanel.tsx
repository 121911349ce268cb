import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme';
import { AppText, IconTile, Panel } from '../../common';

interface Props {
  icon: LucideIcon;
  title: string;
  text: string;
  badge?: ReactNode;
  children?: ReactNode;
}

export function TopicPanel({
  icon,
  title,
  text,
  badge,
  children,
}: Props): ReactNode {
  return (
    <Panel>
      <View style={styles.header}>
        <IconTile icon={icon} />
        <View style={styles.titleRow}>
          <AppText role="heading" isBold style={styles.title}>
            {title}
          </AppText>
          {badge}
        </View>
      </View>
      <AppText variant="small" color="textSecondary">
        {text}
      </AppText>
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titleRow: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  title: { flexShrink: 1 },
});
