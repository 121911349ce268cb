import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../../../hooks/useFormatter';
import { spacing } from '../../../../theme';
import { AppText, SegmentedControl } from '../../../common';
import type { LotMap } from '../../hooks/useLotMap';
import { SORT_ORDERS } from '../../utils/lotListings';
import { StayStepper } from '../StayStepper';

export function ListOptions({
  lotMap: { sortOrder, setSortOrder, stay, destination, devicePosition },
}: {
  lotMap: LotMap;
}): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const defaultOriginKey = devicePosition.position
    ? 'map.list.fromUser'
    : 'map.list.fromCenter';
  return (
    <View style={styles.options}>
      <SegmentedControl
        label={t('map.list.sortLabel')}
        options={SORT_ORDERS.map((value) => ({
          value,
          label: t(`map.list.sort.${value}`),
        }))}
        value={sortOrder}
        onChange={setSortOrder}
        isOnPanel
      />
      <StayStepper stay={stay} />
      <AppText variant="caption" color="textSecondary" isCentered>
        {destination
          ? t('map.list.fromDestination', {
              name: formatter.localize(destination.name, destination.nameEn),
            })
          : t(defaultOriginKey)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  options: {
    gap: spacing.sm,
    paddingHorizontal: spacing.panel,
    paddingBottom: spacing.md,
  },
});
