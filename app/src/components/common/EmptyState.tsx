import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing, type Tone } from '../../theme';
import { AppText } from './AppText';

interface Props {
  icon: LucideIcon;
  title: string;
  /** Says what to do next. */
  message?: string;
  tone?: Tone;
  /** Buttons. */
  children?: ReactNode;
}

export function EmptyState({
  icon: Icon,
  title,
  message,
  tone = 'accent',
  children,
}: Props): ReactNode {
  return (
    <View style={styles.container}>
      <View style={[styles.circle, { backgroundColor: colors[`${tone}Tint`] }]}>
        <Icon size={32} color={colors[tone]} />
      </View>
      <AppText role="heading" variant="button" isCentered>
        {title}
      </AppText>
      {message ? (
        <AppText variant="small" color="textSecondary" isCentered>
          {message}
        </AppText>
      ) : null}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.panel,
  },
  circle: {
    width: 72,
    height: 72,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderRadius: radii.round,
  },
  actions: { gap: spacing.md, marginTop: spacing.md },
});
