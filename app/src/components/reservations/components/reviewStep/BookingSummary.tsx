import {
  formatYen,
  type Lot,
  type ParkingFee,
  type TimeInterval,
} from '@komadome/core';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../../../hooks/useFormatter';
import { spacing } from '../../../../theme';
import { FeeLineItems } from '../../../checkout';
import { AmountPanel, ListGroup, ListRow } from '../../../common';
import { formatWindowTimes } from '../../utils/formatWindowTimes';

interface Props {
  lot: Lot;
  window: TimeInterval;
  fee: ParkingFee;
  onChangeTime(): void;
}

export function BookingSummary({
  lot,
  window: { startMs, endMs },
  fee,
  onChangeTime,
}: Props): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <>
      <AmountPanel
        label={t('reservations.review.price')}
        amount={formatYen(fee.feeYen)}
        title={formatter.localize(lot.name, lot.nameEn)}
      >
        <View style={styles.lineItems}>
          <FeeLineItems items={fee.feeLineItems} />
        </View>
      </AmountPanel>
      <ListGroup>
        <ListRow
          icon={CalendarClock}
          title={formatWindowTimes(t, startMs, endMs)}
          subtitle={formatter.joinParts(
            formatter.formatDateWithWeekday(startMs),
            formatter.formatDuration(endMs - startMs)
          )}
          onPress={onChangeTime}
        />
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  lineItems: { marginTop: spacing.sm },
});
