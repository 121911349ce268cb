import { formatYen, type Payment } from '@komadome/core';
import { useNavigation } from '@react-navigation/native';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../hooks/useFormatter';
import { ListGroup, ListRow } from '../../common';

interface Props {
  payment: Payment;
}

export function PendingPaymentRow({
  payment: { id, purchase, netYen },
}: Props): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useNavigation();
  return (
    <ListGroup>
      <ListRow
        icon={Hourglass}
        iconColor="warning"
        title={t('settings.deletion.pendingPayment')}
        subtitle={formatter.joinParts(
          formatter.localize(purchase.payeeName, purchase.payeeNameEn),
          formatYen(netYen)
        )}
        onPress={() => navigation.navigate('PaymentResult', { paymentId: id })}
      />
    </ListGroup>
  );
}
