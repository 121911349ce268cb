import { useNavigation } from '@react-navigation/native';
import Coins from 'lucide-react-native/icons/coins';
import QrCode from 'lucide-react-native/icons/qr-code';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/useFormatter';
import { usePointsSummary } from '../../hooks/usePointsSummary';
import { usePaymentMethods } from '../checkout';
import { Button, Chip, Screen } from '../common';

export function HomeTab(): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useNavigation();
  const points = usePointsSummary();
  // Loaded ahead, so that the QR screen needs only its token request.
  usePaymentMethods();

  return (
    <Screen
      title="Komadome"
      headerAccessory={
        points && (
          <Chip
            icon={Coins}
            iconColor="warning"
            label={formatter.formatPoints(points.balance)}
            onPress={() => navigation.navigate('Tabs', { screen: 'Card' })}
          />
        )
      }
    >
      <Button
        label={t('home.shortcuts.MachinePayment')}
        icon={QrCode}
        onPress={() => navigation.navigate('MachinePayment')}
      />
    </Screen>
  );
}
