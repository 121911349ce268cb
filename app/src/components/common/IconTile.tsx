import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, type ColorName } from '../../theme';

interface Props {
  icon: LucideIcon;
  color?: ColorName;
}

export function IconTile({ icon: Icon, color = 'accent' }: Props): ReactNode {
  return (
    <View style={styles.tile}>
      <Icon size={22} color={colors[color]} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.chip,
    backgroundColor: colors.accentTint,
  },
});
