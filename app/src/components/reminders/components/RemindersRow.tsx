import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePermission } from '../../../hooks/usePermission';
import { ListRow } from '../../common';

export function RemindersRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { state } = usePermission('notifications');
  return (
    <ListRow
      icon={Bell}
      title={t('reminders.title')}
      subtitle={state === 'denied' ? t('reminders.blocked') : null}
      subtitleColor="warning"
      onPress={() => navigation.navigate('Reminders')}
    />
  );
}
