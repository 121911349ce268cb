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

const LIGHT_USER_SHORTCUTS = [
  ['MachinePayment', QrCode],
  ['ScanCode', ScanLine],
] as const;
const MEMBER_SHORTCUTS = [
  ...LIGHT_USER_SHORTCUTS,
  ['Tickets', Ticket],
  ['Reservations', CalendarClock],
] as const;

interface Props {
  isFullMember: boolean;
}

/** Tiles have equal widths, and wrap when large text no longer fits them. */
export function Shortcuts({ isFullMember }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const shortcuts = isFullMember ? MEMBER_SHORTCUTS : LIGHT_USER_SHORTCUTS;

  return (
    <View style={styles.grid}>
      {shortcuts.map(([screenName, Icon]) => (
        <View key={screenName} style={styles.cell}>
          <Touchable
            onPress={() => navigation.navigate(screenName)}
            style={styles.tile}
          >
            <Icon size={26} color={colors.accent} />
            <AppText variant="caption" isBold isCentered>
              {t(`home.shortcuts.${screenName}`)}
            </AppText>
          </Touchable>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { flexGrow: 1, minWidth: '24.9%', padding: spacing.xs },
  tile: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.panel,
    borderRadius: radii.panel,
    backgroundColor: colors.surface,
  },
});
