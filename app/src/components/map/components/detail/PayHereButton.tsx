import { findPaymentRangeError, type Lot } from '@komadome/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DevicePosition } from '../../../../hooks/useDevicePosition';
import { useFormatter } from '../../../../hooks/useFormatter';
import { useAuth } from '../../../../providers/AuthProvider';
import { Button } from '../../../common';

const PERMISSION_ACTION_KEYS = {
  undetermined: 'common.turnOnLocation',
  denied: 'common.openSettings',
  approximate: 'map.location.usePrecise',
} as const;

interface Props {
  lot: Lot;
  devicePosition: DevicePosition;
}

/** It is enabled for a visitor, whom the next screen asks to sign in. */
export function PayHereButton({
  lot,
  devicePosition: { status, position, permission },
}: Props): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useNavigation();
  const { user } = useAuth();
  const rangeError = user && findPaymentRangeError(user.tier, position, lot);
  return (
    <>
      <Button
        label={t('map.detail.payHere')}
        onPress={() => navigation.navigate('StallEntry', { lotId: lot.id })}
        needsConnection
        disabledReason={
          rangeError &&
          (status === 'locating'
            ? t('common.locating')
            : formatter.formatError(rangeError))
        }
      />
      {rangeError && permission.state && permission.state !== 'granted' && (
        <Button
          label={t(PERMISSION_ACTION_KEYS[permission.state])}
          variant="link"
          onPress={permission.requestAccess}
        />
      )}
    </>
  );
}
