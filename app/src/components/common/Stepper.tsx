import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface StepAction {
  label: string;
  isDisabled: boolean;
  onPress(): void;
}

interface Props {
  value: string;
  valueVariant?: 'body' | 'small';
  caption: string;
  decrement: StepAction;
  increment: StepAction;
}

/** A value between a minus and a plus button. */
export function Stepper({
  value,
  valueVariant,
  caption,
  decrement,
  increment,
}: Props): ReactNode {
  return (
    <View style={styles.row}>
      <IconButton {...decrement} icon={Minus} style={styles.button} />
      <View accessible aria-live="polite" style={styles.value}>
        <AppText variant={valueVariant} isBold isCentered>
          {value}
        </AppText>
        <AppText variant="caption" color="textSecondary" isCentered>
          {caption}
        </AppText>
      </View>
      <IconButton {...increment} icon={Plus} style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  value: { flex: 1 },
  button: { borderRadius: radii.round, backgroundColor: colors.control },
});
