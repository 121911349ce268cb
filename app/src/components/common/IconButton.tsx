import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { colors, type ColorName } from '../../theme';
import { Touchable } from './Touchable';

interface Props {
  icon: LucideIcon;
  label: string;
  onPress(): void;
  color?: ColorName;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon: Icon,
  label,
  onPress,
  color = 'accent',
  isDisabled,
  style,
}: Props): ReactNode {
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      disabled={isDisabled}
      style={[styles.button, style]}
    >
      <Icon size={24} color={colors[isDisabled ? 'border' : color]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
