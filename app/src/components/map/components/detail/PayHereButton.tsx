import type { Lot } from '@komadome/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DevicePosition } from '../../../../hooks/useDevicePosition';
import { usePaymentRange } from '../../../../hooks/usePaymentRange';
import { Button, LocationAccessButton } from '../../../common';

interface Props {
  lot: Lot;
  devicePosition: DevicePosition;
}

/** It is enabled for a visitor, whom the next screen asks to sign in. */
export function PayHereButton({ lot, devicePosition }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { disabledReason, missingPermission } = usePaymentRange(
    lot,
    devicePosition
  );
  return (
    <>
      <Button
        label={t('map.detail.payHere')}
        onPress={() => navigation.navigate('StallEntry', { lotId: lot.id })}
        needsConnection
        disabledReason={disabledReason}
      />
      <LocationAccessButton permission={missingPermission} />
    </>
  );
}
