import type { TimeInterval } from '@komadome/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../../../hooks/useFormatter';
import { useHasIconSpace } from '../../../../hooks/useHasIconSpace';
import { spacing, wrappingItemStyle } from '../../../../theme';
import {
  AppText,
  Badge,
  IconTile,
  LOT_STATUS_COLORS,
  LotStatusBadge,
  Touchable,
} from '../../../common';
import { formatStayPrice } from '../../utils/describeListing';
import type { LotListing } from '../../utils/lotListings';
import { isParkingLot, LOT_TYPE_ICONS } from '../../utils/lotTypes';

interface Props {
  listing: LotListing;
  stay: TimeInterval;
  onPress(lotId: string): void;
}

/** Unlike in ListRow, the badge moves below the text when both do not fit. */
export function LotRow({ listing, stay, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const hasIconSpace = useHasIconSpace();
  const { type, status, available } = listing;
  return (
    <Touchable onPress={() => onPress(listing.id)} style={styles.row}>
      {hasIconSpace && (
        <IconTile
          icon={LOT_TYPE_ICONS[type].icon}
          color={LOT_TYPE_ICONS[type].iconColor}
        />
      )}
      <View style={styles.content}>
        <View style={styles.text}>
          <AppText isBold>
            {formatter.localize(listing.name, listing.nameEn)}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {formatter.joinParts(
              formatter.formatDistance(listing.distanceMeters),
              formatStayPrice(listing, { t, formatter, stay }) ??
                t(`map.types.${type}`)
            )}
          </AppText>
        </View>
        {isParkingLot(listing) && (
          <View style={styles.badges}>
            {type === 'reservable' && (
              <View style={styles.longBadge}>
                <Badge label={t('map.types.reservable')} />
              </View>
            )}
            {available ? (
              <Badge
                label={t('map.list.freeCount', { number: available })}
                color={LOT_STATUS_COLORS[status]}
              />
            ) : (
              <LotStatusBadge status={status} />
            )}
          </View>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
    paddingHorizontal: spacing.panel,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
  },
  badges: {
    flexDirection: 'row',
    flexShrink: 1,
    flexWrap: 'wrap',
    gap: spacing.xs,
  },
  longBadge: { flexShrink: 1 },
  text: wrappingItemStyle,
});
