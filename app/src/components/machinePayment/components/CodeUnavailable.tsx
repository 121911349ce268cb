import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CreditCard from 'lucide-react-native/icons/credit-card';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import QrCode from 'lucide-react-native/icons/qr-code';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../hooks/useFormatter';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { ConnectionError } from '../../../services/RequestError';
import {
  Button,
  EmptyState,
  LoadingState,
  LocationAccessButton,
} from '../../common';
import type { MachinePayment } from '../hooks/useMachinePayment';

/** Explains why there is no code, and offers the way to get one. */
export function CodeUnavailable({
  machinePayment: {
    needsMethod,
    devicePosition,
    isEnded,
    error,
    restartSeries,
  },
}: {
  machinePayment: MachinePayment;
}): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const retryButton = (
    <Button
      label={t('common.retry')}
      variant="secondary"
      onPress={restartSeries}
    />
  );

  if (needsMethod) {
    return (
      <EmptyState
        icon={CreditCard}
        title={t('machinePayment.noMethod.title')}
        message={t('machinePayment.noMethod.message')}
      >
        <Button
          label={t('checkout.method.addCard')}
          onPress={() => navigation.navigate('AddCard')}
        />
      </EmptyState>
    );
  }
  if (
    devicePosition?.status === 'notPermitted' ||
    devicePosition?.status === 'unavailable'
  ) {
    const { permission } = devicePosition;
    return (
      <EmptyState
        icon={MapPinOff}
        tone="warning"
        title={formatter.formatError('location_required')}
        message={t(
          permission.isGranted
            ? 'machinePayment.location.unavailable'
            : 'machinePayment.location.message'
        )}
      >
        <LocationAccessButton permission={permission} variant="primary" />
      </EmptyState>
    );
  }
  if (isEnded) {
    return (
      <EmptyState
        icon={QrCode}
        title={t('machinePayment.ended.title')}
        message={t('machinePayment.ended.message')}
      >
        <Button
          label={t('machinePayment.ended.action')}
          onPress={restartSeries}
        />
      </EmptyState>
    );
  }
  if (!isOnline || error instanceof ConnectionError) {
    return (
      <EmptyState
        icon={WifiOff}
        tone="warning"
        title={t('common.connectionNeeded')}
        message={t('machinePayment.offline')}
      >
        {retryButton}
      </EmptyState>
    );
  }
  return error ? (
    <EmptyState
      icon={CircleAlert}
      tone="error"
      title={t('machinePayment.failed')}
      message={formatter.formatError(error)}
    >
      {retryButton}
    </EmptyState>
  ) : (
    <LoadingState />
  );
}
