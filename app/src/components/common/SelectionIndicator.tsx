import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check-big';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../theme';

export interface Selection {
  role: 'radio' | 'checkbox' | 'switch';
  isChecked: boolean;
}

const ICONS = {
  radio: { checked: CircleCheck, unchecked: Circle },
  checkbox: { checked: SquareCheck, unchecked: Square },
};

/** Draws the state only. The enclosing row is the control. */
export function SelectionIndicator({ role, isChecked }: Selection): ReactNode {
  if (role === 'switch') {
    return (
      <View style={[styles.track, isChecked && styles.checkedTrack]}>
        <View style={[styles.thumb, isChecked && styles.checkedThumb]} />
      </View>
    );
  }
  const Icon = ICONS[role][isChecked ? 'checked' : 'unchecked'];
  return (
    <Icon size={24} color={isChecked ? colors.accent : colors.textSecondary} />
  );
}

const styles = StyleSheet.create({
  track: {
    width: 48,
    padding: 3,
    borderRadius: radii.round,
    backgroundColor: colors.border,
  },
  checkedTrack: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: {
    width: 22,
    height: 22,
    borderRadius: radii.round,
    backgroundColor: colors.textSecondary,
  },
  checkedThumb: { backgroundColor: colors.onAccent },
});
