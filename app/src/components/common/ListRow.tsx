import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHasIconSpace } from '../../hooks/useHasIconSpace';
import {
  colors,
  spacing,
  wrappingItemStyle,
  type ColorName,
} from '../../theme';
import { AppText } from './AppText';
import { IconTile } from './IconTile';
import { SelectionIndicator, type Selection } from './SelectionIndicator';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  titleColor?: ColorName;
  subtitle?: string | null;
  subtitleColor?: ColorName;
  icon?: LucideIcon;
  iconColor?: ColorName;
  /** Replaces the icon. */
  leading?: ReactNode;
  /** Replaces the chevron. It must not be a control when the row has onPress. */
  trailing?: ReactNode;
  /** Makes the row a radio button, checkbox or switch. */
  selection?: Selection;
  onPress?(): void;
  isDisabled?: boolean;
}

export function ListRow({
  title,
  titleColor = 'text',
  subtitle,
  subtitleColor = 'textSecondary',
  icon,
  iconColor,
  leading,
  trailing,
  selection,
  onPress,
  isDisabled,
}: Props): ReactNode {
  const hasIconSpace = useHasIconSpace();
  const tile =
    leading ??
    (icon && (
      <IconTile icon={icon} color={isDisabled ? 'textSecondary' : iconColor} />
    ));
  const content = (
    <>
      {hasIconSpace && tile}
      <View style={styles.body}>
        <View style={styles.text}>
          <AppText isBold color={isDisabled ? 'textSecondary' : titleColor}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="small" color={subtitleColor}>
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </View>
      {selection && <SelectionIndicator {...selection} />}
      {onPress && !trailing && !selection && (
        <ChevronRight size={20} color={colors.textSecondary} />
      )}
    </>
  );
  return onPress ? (
    <Touchable
      role={selection?.role ?? 'button'}
      aria-checked={selection?.isChecked}
      onPress={() => onPress()}
      disabled={isDisabled}
      style={styles.row}
    >
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingVertical: 10,
    paddingHorizontal: spacing.panel,
  },
  // trailing moves below the text when it would leave the text less than its flexBasis.
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  text: { ...wrappingItemStyle, flexBasis: 104 },
  trailing: { maxWidth: '100%', alignItems: 'flex-end' },
});
