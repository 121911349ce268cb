import type { Lot } from '@komadome/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../../../hooks/useFormatter';
import { wrappingItemStyle } from '../../../../theme';
import {
  AppText,
  LOT_STATUS_COLORS,
  Panel,
  ProgressBar,
} from '../../../common';
import { isParkingLot } from '../../utils/lotTypes';

export function AvailabilityPanel({ lot }: { lot: Lot }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { available, capacity } = lot;

  if (available !== null && capacity !== null) {
    return (
      <Panel accessible aria-live="polite">
        <View style={styles.row}>
          <AppText variant="display">{available}</AppText>
          <AppText color="textSecondary" style={styles.capacity}>
            {t('map.detail.freeOfCapacity', { capacity })}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {t('map.detail.updated', {
              time: formatter.formatTime(lot.updatedAt),
            })}
          </AppText>
        </View>
        <ProgressBar
          fraction={available / capacity}
          color={LOT_STATUS_COLORS[lot.status]}
        />
      </Panel>
    );
  }
  return capacity === null && !isParkingLot(lot) ? null : (
    <Panel>
      {capacity !== null && (
        <View accessible style={styles.row}>
          <AppText color="textSecondary" style={styles.capacity}>
            {t('map.detail.capacity')}
          </AppText>
          <AppText variant="display">
            {t('map.detail.carCount', { number: capacity })}
          </AppText>
        </View>
      )}
      {isParkingLot(lot) && (
        <AppText variant="small" color="textSecondary">
          {t('map.detail.noAvailability')}
        </AppText>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 6,
  },
  capacity: wrappingItemStyle,
});
