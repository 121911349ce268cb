import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Screen } from '../common';

export function SettingsTab(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen title={t('common.tabs.Settings')}>
      <Button
        label={t('paymentMethods.title')}
        onPress={() => navigation.navigate('PaymentMethods')}
      />
    </Screen>
  );
}
