import {
  calculateDistanceMeters,
  type Lot,
  type Position,
} from '@komadome/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../../../hooks/useFormatter';
import { spacing, wrappingItemStyle } from '../../../../theme';
import { AppText, Badge, LotStatusBadge } from '../../../common';
import { isParkingLot, LOT_TYPE_ICONS } from '../../utils/lotTypes';

interface Props {
  lot: Lot;
  position: Position | null;
}

export function LotHeading({ lot, position }: Props): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const subtitle = formatter.joinParts(
    formatter.localize(lot.address, lot.addressEn),
    position && formatter.formatDistance(calculateDistanceMeters(position, lot))
  );
  return (
    <View style={styles.heading}>
      <View style={styles.row}>
        <AppText role="heading" variant="title" style={styles.name}>
          {formatter.localize(lot.name, lot.nameEn)}
        </AppText>
        {lot.type !== 'hourly' && (
          <Badge
            label={t(`map.types.${lot.type}`)}
            color={LOT_TYPE_ICONS[lot.type].iconColor}
          />
        )}
        {isParkingLot(lot) && <LotStatusBadge status={lot.status} />}
      </View>
      {subtitle ? (
        <AppText variant="small" color="textSecondary" selectable>
          {subtitle}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    rowGap: spacing.xs,
    columnGap: spacing.sm,
  },
  name: wrappingItemStyle,
});
