import type { Lot } from '@komadome/core';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import type { DevicePosition } from '../../../../hooks/useDevicePosition';
import { useIsOnline } from '../../../../hooks/useIsOnline';
import { useServices } from '../../../../providers/ServicesContext';
import { spacing } from '../../../../theme';
import { Banner, Button, MaxTextScaleContext } from '../../../common';
import { buildDirectionsUrl } from '../../utils/buildDirectionsUrl';
import { PayHereButton } from './PayHereButton';

/** Above this scale two labels do not fit side by side on a 320 pt screen. */
const MAX_ROW_TEXT_SCALE = 1.15;

interface Props {
  lot: Lot;
  devicePosition: DevicePosition;
}

/** The primary action is the first that the lot offers of Pay here, Reserve and Directions. */
export function LotActions({ lot, devicePosition }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { linkHandler } = useServices();
  const isOnline = useIsOnline();
  const directions = useMutation({
    mutationFn: () => linkHandler.openUrl(buildDirectionsUrl(lot, Platform.OS)),
  });
  const reserveAction = {
    label: t('map.detail.reserve'),
    onPress: () => navigation.navigate('NewReservation', { lotId: lot.id }),
  };
  return (
    <>
      {directions.isError && (
        <Banner tone="error" message={t('map.detail.directionsFailed')} />
      )}
      <View style={styles.row}>
        <MaxTextScaleContext value={MAX_ROW_TEXT_SCALE}>
          {lot.reservable && lot.appPayable && (
            <Button
              {...reserveAction}
              variant="secondary"
              isDisabled={!isOnline}
              style={styles.rowButton}
            />
          )}
          <Button
            label={t('map.detail.directions')}
            variant={lot.appPayable || lot.reservable ? 'secondary' : 'primary'}
            onPress={directions.mutate}
            style={styles.rowButton}
          />
        </MaxTextScaleContext>
      </View>
      {lot.appPayable ? (
        <PayHereButton lot={lot} devicePosition={devicePosition} />
      ) : (
        lot.reservable && <Button {...reserveAction} needsConnection />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  rowButton: { flexGrow: 1, flexShrink: 1 },
});
