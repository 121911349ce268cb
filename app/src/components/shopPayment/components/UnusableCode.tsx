import { StackActions, useNavigation } from '@react-navigation/native';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenName } from '../../../types/navigation';
import { Button, EmptyState, Screen } from '../../common';

interface Props {
  title: string;
  message: string;
}

export function UnusableCode({ title, message }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen
      title={t('shopPayment.title')}
      footer={
        <Button
          label={t('shopPayment.scanAgain')}
          icon={ScanLine}
          onPress={() =>
            navigation.dispatch(
              StackActions.popTo('ScanCode' satisfies ScreenName, {
                isForShop: true,
              })
            )
          }
        />
      }
    >
      <EmptyState icon={Store} tone="warning" title={title} message={message} />
    </Screen>
  );
}
