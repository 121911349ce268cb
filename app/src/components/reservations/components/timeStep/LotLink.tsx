import type { Lot } from '@komadome/core';
import SquareParking from 'lucide-react-native/icons/square-parking';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatter } from '../../../../hooks/useFormatter';
import { colors, spacing } from '../../../../theme';
import { AppText, MaxTextScaleContext, Touchable } from '../../../common';

interface Props {
  lot: Lot;
  onPress(): void;
}

/** Lower than a ListRow, so that every start time fits on a 320 × 568 screen. */
export function LotLink({ lot, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      <MaxTextScaleContext value={1.3}>
        <SquareParking size={22} color={colors.accent} />
        <AppText isBold style={styles.name}>
          {formatter.localize(lot.name, lot.nameEn)}
        </AppText>
        <AppText variant="small" color="accent" isBold>
          {t('reservations.time.changeLot')}
        </AppText>
      </MaxTextScaleContext>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginVertical: -spacing.sm,
  },
  name: { flex: 1 },
});
