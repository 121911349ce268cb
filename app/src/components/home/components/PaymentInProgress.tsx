import { isPaymentUnfinished } from '@komadome/core';
import { useNavigation } from '@react-navigation/native';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../../hooks/useApiQuery';
import { useIsScreenActive } from '../../../hooks/useIsScreenActive';
import { Banner, Button } from '../../common';

interface Props {
  sessionId: string;
}

/** Links to the payment only when it is this user's: a passenger can be paying for the same car. */
export function PaymentInProgress({ sessionId }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ownPayment = useApiQuery(
    'listPayments',
    { query: {} },
    { enabled: useIsScreenActive() }
  ).data?.items.find(
    (payment) => payment.sessionId === sessionId && isPaymentUnfinished(payment)
  );

  return (
    <>
      <Banner icon={Hourglass} message={t('home.paying')} />
      {ownPayment && (
        <Button
          label={t('home.viewPayment')}
          onPress={() =>
            navigation.navigate('PaymentResult', { paymentId: ownPayment.id })
          }
        />
      )}
    </>
  );
}
