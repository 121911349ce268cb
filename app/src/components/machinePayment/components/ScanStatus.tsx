import { addMilliseconds, SECOND_MS } from '@komadome/core';
import Radio from 'lucide-react-native/icons/radio';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../hooks/useFormatter';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useHasPassed } from '../../../hooks/useServerTime';
import { Banner, Button, LocationAccessButton } from '../../common';
import type { MachinePayment } from '../hooks/useMachinePayment';

const REJECTION_DISPLAY_MS = 30 * SECOND_MS;

/** The state of the scan while a code is displayed. */
export function ScanStatus({
  machinePayment: { lastRejection, error, devicePosition, restartSeries },
}: {
  machinePayment: MachinePayment;
}): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const isOnline = useIsOnline();
  const isRejectionOld = useHasPassed(
    lastRejection && addMilliseconds(lastRejection.at, REJECTION_DISPLAY_MS)
  );

  if (lastRejection && !isRejectionOld) {
    return (
      <>
        <Banner
          tone="error"
          title={t('machinePayment.refused')}
          message={formatter.formatError(lastRejection.code)}
        />
        {/* A token carries the position from when it was issued, and the user may have walked closer since. */}
        {lastRejection.code === 'out_of_range' &&
          (devicePosition?.permission.state === 'approximate' ? (
            <LocationAccessButton
              permission={devicePosition.permission}
              variant="primary"
            />
          ) : (
            <Button
              label={t('machinePayment.location.update')}
              variant="secondary"
              onPress={restartSeries}
            />
          ))}
      </>
    );
  }
  return !isOnline || error ? (
    <Banner
      tone="warning"
      icon={WifiOff}
      message={t('machinePayment.offlineWithCode')}
    />
  ) : (
    <Banner icon={Radio} message={t('machinePayment.waiting')} />
  );
}
