import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import QrCode from 'lucide-react-native/icons/qr-code';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../../theme';
import { AppText, Touchable } from '../../common';

const COMMON_SHORTCUTS = [
  ['MachinePayment', QrCode],
  ['ScanCode', ScanLine],
] as const;
const MEMBER_SHORTCUTS = [
  ['Tickets', Ticket],
  ['Reservations', CalendarClock],
] as const;

interface Props {
  isFullMember: boolean;
}

/** Tiles come in pairs, so that large text wraps them into two rows of two. */
export function Shortcuts({ isFullMember }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const pairs = isFullMember
    ? [COMMON_SHORTCUTS, MEMBER_SHORTCUTS]
    : [COMMON_SHORTCUTS];

  return (
    <View style={styles.grid}>
      {pairs.map((pair, index) => (
        <View key={index} style={styles.pair}>
          {pair.map(([screenName, Icon]) => (
            <Touchable
              key={screenName}
              onPress={() => navigation.navigate(screenName)}
              style={styles.tile}
            >
              <Icon size={26} color={colors.accent} />
              <AppText variant="caption" isBold isCentered>
                {t(`home.shortcuts.${screenName}`)}
              </AppText>
            </Touchable>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  pair: { flexDirection: 'row', flexGrow: 1, gap: spacing.sm },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.sm,
    minWidth: 64,
    paddingVertical: spacing.panel,
    borderRadius: radii.panel,
    backgroundColor: colors.surface,
  },
});
