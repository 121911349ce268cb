import {
  calculateParkingFee,
  formatYen,
  MINUTE_MS,
  type Tariff,
} from '@komadome/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../../../hooks/useFormatter';
import { spacing } from '../../../../theme';
import { FeeLineItems } from '../../../checkout';
import { AppText, Panel, Section, SegmentedControl } from '../../../common';
import { usePlannedStay } from '../../hooks/usePlannedStay';
import { StayStepper } from '../StayStepper';

const PRESET_MINUTES = [60, 120, 240, 720];

/** Runs the server's own fee calculation on the device, so that it also works offline. */
export function FeeEstimate({ tariff }: { tariff: Tariff }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const stay = usePlannedStay();
  const { feeYen, feeLineItems } = calculateParkingFee(tariff, stay);
  return (
    <Section title={t('map.fees.estimate')}>
      <Panel>
        <SegmentedControl
          label={t('map.stay.label')}
          options={PRESET_MINUTES.map((minutes) => ({
            value: minutes,
            label: formatter.formatDuration(minutes * MINUTE_MS),
          }))}
          value={stay.minutes}
          onChange={stay.setMinutes}
          isOnPanel
        />
        <StayStepper stay={stay} />
        <View accessible aria-live="polite" style={styles.total}>
          <AppText variant="small" color="textSecondary">
            {t('map.fees.total')}
          </AppText>
          <AppText variant="display" style={styles.amount}>
            {formatYen(feeYen)}
          </AppText>
        </View>
        <FeeLineItems items={feeLineItems} />
      </Panel>
    </Section>
  );
}

const styles = StyleSheet.create({
  total: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  amount: { flexGrow: 1, textAlign: 'right' },
});
