import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActivityIndicator,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import { colors, radii, spacing, type ColorName } from '../../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  primary: { background: 'accent', label: 'onAccent', caption: 'onAccent' },
  secondary: { background: 'control', label: 'text', caption: 'textSecondary' },
  destructive: { background: 'error', label: 'onAccent', caption: 'onAccent' },
  link: { background: null, label: 'accent', caption: 'textSecondary' },
} satisfies Record<string, Record<string, ColorName | null>>;

interface Props {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANT_COLORS;
  caption?: string;
  icon?: LucideIcon;
  isLoading?: boolean;
  /** Disables the button and is shown above it. */
  disabledReason?: string | null;
  /** For a button whose label already says why it is disabled. */
  isDisabled?: boolean;
  /** Disables the button with "Connection needed." while offline. */
  needsConnection?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  caption,
  icon: Icon,
  isLoading,
  disabledReason,
  isDisabled,
  needsConnection,
  style,
}: Props): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const reason =
    needsConnection && !isOnline
      ? t('common.connectionNeeded')
      : disabledReason;
  const isUnavailable = Boolean(isDisabled || reason);
  const { background, ...textColors } = VARIANT_COLORS[variant];
  const labelColor = isUnavailable ? 'textSecondary' : textColors.label;

  return (
    <View style={[styles.container, style]}>
      {reason ? (
        <AppText variant="small" color="warning" isCentered aria-live="polite">
          {reason}
        </AppText>
      ) : null}
      <Touchable
        onPress={() => onPress()}
        disabled={isUnavailable || isLoading}
        aria-busy={isLoading}
        style={[
          styles.button,
          variant === 'secondary' && styles.outlined,
          background && [
            styles.filled,
            { backgroundColor: colors[isUnavailable ? 'control' : background] },
          ],
        ]}
      >
        <View style={styles.labelRow}>
          {isLoading ? (
            <ActivityIndicator color={colors[labelColor]} aria-hidden />
          ) : (
            Icon && <Icon size={20} color={colors[labelColor]} />
          )}
          <AppText
            variant={background ? 'button' : 'body'}
            color={labelColor}
            isBold
            isCentered
            style={styles.label}
          >
            {label}
          </AppText>
        </View>
        {caption ? (
          <AppText
            variant="caption"
            color={isUnavailable ? 'textSecondary' : textColors.caption}
            isCentered
          >
            {caption}
          </AppText>
        ) : null}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  button: {
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: spacing.md,
    borderRadius: radii.panel,
  },
  filled: { minHeight: 56, paddingVertical: spacing.md },
  outlined: { borderWidth: 1, borderColor: colors.border },
  labelRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  label: { flexShrink: 1 },
});
