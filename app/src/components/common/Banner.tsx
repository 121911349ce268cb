import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFormatter } from '../../hooks/useFormatter';
import { useHasIconSpace } from '../../hooks/useHasIconSpace';
import { colors, radii, spacing, type Tone } from '../../theme';
import { AppText } from './AppText';

const TONE_ICONS: Record<Tone, LucideIcon> = {
  accent: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  error: CircleAlert,
};

interface Props {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: LucideIcon;
}

export function Banner({
  message,
  title,
  tone = 'accent',
  icon: Icon = TONE_ICONS[tone],
}: Props): ReactNode {
  const hasIconSpace = useHasIconSpace();
  useAnnouncement(tone === 'error' ? message : null);
  return (
    <View
      role={tone === 'error' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.banner, { backgroundColor: colors[`${tone}Tint`] }]}
    >
      {hasIconSpace && <Icon size={20} color={colors[tone]} />}
      <View style={styles.text}>
        {title ? (
          <AppText color={tone} isBold>
            {title}
          </AppText>
        ) : null}
        <AppText variant="small">{message}</AppText>
      </View>
    </View>
  );
}

/** Shows a thrown error or an error code. Renders nothing without one. */
export function ErrorBanner({ error }: { error: unknown }): ReactNode {
  const formatter = useFormatter();
  return error ? (
    <Banner tone="error" message={formatter.formatError(error)} />
  ) : null;
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.panel,
    borderRadius: radii.panel,
  },
  text: { flexShrink: 1 },
});
