import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAuth } from '../../providers/AuthProvider';
import type { ScreenProps } from '../../types/navigation';
import { ProfileEditor } from '../auth';

export function EditProfileScreen({
  navigation,
}: ScreenProps<'EditProfile'>): ReactNode {
  const { t } = useTranslation();
  const { user } = useAuth();
  return (
    <ProfileEditor
      title={t('settings.profile')}
      submitLabel={t('common.save')}
      tier={user?.tier ?? 'light'}
      onSaved={() => navigation.popTo('Tabs')}
    />
  );
}
