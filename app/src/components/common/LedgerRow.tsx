import type { PaymentContext } from '@komadome/core';
import type { LucideIcon } from 'lucide-react-native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import SquareParking from 'lucide-react-native/icons/square-parking';
import Store from 'lucide-react-native/icons/store';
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
import { Touchable } from './Touchable';

export const PAYMENT_CONTEXT_ICONS: Record<PaymentContext, LucideIcon> = {
  parking: SquareParking,
  shop: Store,
  reservation: CalendarClock,
};

const CHEVRON_SIZE = 16;
/** In a narrower window, or with larger text, the title needs the icon's space. */
const MIN_ICON_WINDOW_WIDTH = 340;

interface Props {
  icon: LucideIcon;
  iconColor?: ColorName;
  title: string;
  detail: string;
  detailColor?: ColorName;
  amount: string;
  amountColor?: ColorName;
  isStruckThrough?: boolean;
  onPress?(): void;
  /** A second control, which replaces the chevron. */
  action?: ReactNode;
}

/** A dated entry with an amount of yen or points. The amount moves to its own line when it does not fit beside the title. */
export function LedgerRow({
  icon,
  iconColor,
  title,
  detail,
  detailColor = 'textSecondary',
  amount,
  amountColor,
  isStruckThrough,
  onPress,
  action,
}: Props): ReactNode {
  const hasIconSpace = useHasIconSpace(MIN_ICON_WINDOW_WIDTH);
  const content = (
    <>
      {hasIconSpace && <IconTile icon={icon} color={iconColor} />}
      <View style={styles.text}>
        <View style={styles.titleLine}>
          <AppText isBold numberOfLines={3} style={styles.title}>
            {title}
          </AppText>
          <AppText
            isBold
            color={amountColor}
            style={isStruckThrough && styles.struckThrough}
          >
            {amount}
          </AppText>
        </View>
        <AppText variant="small" color={detailColor}>
          {detail}
        </AppText>
      </View>
      {!action && (
        <View style={styles.chevron}>
          {onPress && (
            <ChevronRight size={CHEVRON_SIZE} color={colors.textSecondary} />
          )}
        </View>
      )}
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable onPress={() => onPress()} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View accessible style={styles.content}>
          {content}
        </View>
      )}
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
  },
  text: { flex: 1, marginLeft: spacing.xs },
  titleLine: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  title: { ...wrappingItemStyle, flexBasis: 96 },
  struckThrough: { textDecorationLine: 'line-through' },
  chevron: {
    alignSelf: 'flex-start',
    width: CHEVRON_SIZE,
    marginTop: spacing.xs,
  },
});
