import { formatMobileNumber, type User } from '@komadome/core';
import { useNavigation } from '@react-navigation/native';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Smartphone from 'lucide-react-native/icons/smartphone';
import UserRoundPen from 'lucide-react-native/icons/user-round-pen';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../hooks/useFormatter';
import { usePaymentMethods } from '../../checkout';
import { ListGroup, ListRow, Section } from '../../common';

interface Props {
  user: User;
}

export function AccountSection({ user }: Props): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useNavigation();
  const activeMethods = usePaymentMethods().data?.items.filter(
    ({ status }) => status === 'active'
  );
  const defaultMethod = activeMethods?.find(({ isDefault }) => isDefault);
  return (
    <Section title={t('settings.sections.account')}>
      <ListGroup>
        <ListRow
          icon={UserRoundPen}
          title={t('settings.profile')}
          subtitle={user.email}
          onPress={() => navigation.navigate('EditProfile')}
        />
        <ListRow
          icon={Smartphone}
          title={t('settings.phone.row')}
          subtitle={formatMobileNumber(user.phone)}
          onPress={() => navigation.navigate('ChangePhone')}
        />
        <ListRow
          icon={CreditCard}
          title={t('paymentMethods.title')}
          subtitle={
            activeMethods?.length === 0
              ? t('settings.noUsableMethod')
              : defaultMethod && formatter.formatMethod(defaultMethod)
          }
          subtitleColor={defaultMethod ? undefined : 'warning'}
          onPress={() => navigation.navigate('PaymentMethods')}
        />
      </ListGroup>
    </Section>
  );
}
