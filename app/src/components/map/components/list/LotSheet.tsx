import { formatInteger } from '@komadome/core';
import List from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import { useContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useFormatter } from '../../../../hooks/useFormatter';
import { colors, radii, spacing } from '../../../../theme';
import { AppText, Button, MaxTextScaleContext } from '../../../common';
import type { LotMap } from '../../hooks/useLotMap';
import { sortListings } from '../../utils/lotListings';
import { MAX_OVERLAY_TEXT_SCALE } from '../../utils/overlayMetrics';
import { ListOptions } from './ListOptions';
import { ListStatus } from './ListStatus';
import { LotRow } from './LotRow';

const HEADER_HEIGHT = 56;
const ROW_HEIGHT = 62;
const MIN_TWO_ROW_WINDOW_HEIGHT = 640;

/** The height is independent of the rows, because it sets the map's size and thereby which rows there are. */
export function useCollapsedSheetHeight(): number {
  const { height } = useWindowDimensions();
  return (
    HEADER_HEIGHT + ROW_HEIGHT * (height < MIN_TWO_ROW_WINDOW_HEIGHT ? 1.3 : 2)
  );
}

interface Props {
  lotMap: LotMap;
  isExpanded: boolean;
  onToggle(): void;
}

/** Lists the lots in view, below the map or in its place. */
export function LotSheet({ lotMap, isExpanded, onToggle }: Props): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const height = useCollapsedSheetHeight();
  const maxTextScale = useContext(MaxTextScaleContext);
  const { stay } = lotMap;
  const listings = sortListings(lotMap.visibleListings, lotMap.sortOrder);
  const totalCount = listings.length + lotMap.clusteredCount;
  return (
    <View
      testID="lot-list"
      style={[styles.sheet, isExpanded ? styles.fill : { height }]}
    >
      <MaxTextScaleContext value={MAX_OVERLAY_TEXT_SCALE}>
        <View style={styles.header}>
          <View style={styles.fill}>
            <AppText role="heading" variant="small" isBold>
              {totalCount > 0
                ? t('map.list.title', { number: formatInteger(totalCount) })
                : t('map.list.emptyTitle')}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {t('map.list.priceBasis', {
                duration: formatter.formatDuration(stay.endMs - stay.startMs),
              })}
            </AppText>
          </View>
          <Button
            label={t(isExpanded ? 'map.list.collapse' : 'map.list.expand')}
            icon={isExpanded ? MapIcon : List}
            variant="link"
            onPress={onToggle}
          />
        </View>
      </MaxTextScaleContext>
      <MaxTextScaleContext
        value={isExpanded ? maxTextScale : MAX_OVERLAY_TEXT_SCALE}
      >
        <FlatList
          // The collapsed list returns to its top when another lot leads it.
          key={isExpanded ? 'expanded' : `collapsed:${listings[0]?.id}`}
          tabIndex={0}
          data={listings}
          renderItem={({ item }) => (
            <View style={styles.divided}>
              <LotRow listing={item} stay={stay} onPress={lotMap.openLot} />
            </View>
          )}
          ListHeaderComponent={
            isExpanded ? <ListOptions lotMap={lotMap} /> : null
          }
          ListFooterComponent={<ListStatus lotMap={lotMap} />}
          ListFooterComponentStyle={styles.divided}
        />
      </MaxTextScaleContext>
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: {
    borderTopLeftRadius: radii.mainPanel,
    borderTopRightRadius: radii.mainPanel,
    backgroundColor: colors.surface,
  },
  fill: { flex: 1 },
  divided: { borderTopWidth: 1, borderTopColor: colors.control },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: HEADER_HEIGHT,
    paddingLeft: spacing.panel,
    paddingRight: spacing.xs,
  },
});
