import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing, type ColorName } from '../../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress(): void;
  icon?: LucideIcon;
  iconColor?: ColorName;
  trailingIcon?: LucideIcon;
  /** Fills the chip with the accent colour. */
  isSelected?: boolean;
  /** A switch reports isSelected as its checked state. */
  role?: 'button' | 'switch';
}

export function Chip({
  label,
  onPress,
  icon: Icon,
  iconColor = 'accent',
  trailingIcon: TrailingIcon,
  isSelected = false,
  role = 'button',
}: Props): ReactNode {
  const labelColor = isSelected ? 'onAccent' : 'text';
  return (
    <Touchable
      role={role}
      aria-checked={role === 'switch' ? isSelected : undefined}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {Icon && (
          <Icon size={16} color={colors[isSelected ? labelColor : iconColor]} />
        )}
        <AppText variant="small" color={labelColor} isBold style={styles.label}>
          {label}
        </AppText>
        {TrailingIcon && <TrailingIcon size={16} color={colors[labelColor]} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', maxWidth: '100%' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 36,
    paddingHorizontal: spacing.md,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.accent },
  label: { flexShrink: 1 },
});
