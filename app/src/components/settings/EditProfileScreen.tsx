import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useAuth } from '../../providers/AuthProvider';
import type { ScreenProps } from '../../types/navigation';
import { ProfileFields, useProfileForm } from '../auth';
import { Button, DiscardGuard, ErrorBanner, Screen } from '../common';

export function EditProfileScreen({
  navigation,
}: ScreenProps<'EditProfile'>): ReactNode {
  const { t } = useTranslation();
  const { user, updateUser } = useAuth();
  const tier = user?.tier ?? 'light';
  const form = useProfileForm(tier);
  const saving = useApiMutation('updateMe', ['getMe']);
  const submitProfile = form.handleSubmit((body) =>
    saving.mutate(
      { body },
      {
        onSuccess(savedUser) {
          updateUser(savedUser);
          navigation.popTo('Tabs');
        },
      }
    )
  );

  return (
    <Screen
      title={t('settings.profile')}
      footer={
        <>
          <ErrorBanner error={saving.error} />
          <Button
            label={t('common.save')}
            needsConnection
            isLoading={saving.isPending}
            onPress={submitProfile}
          />
        </>
      }
    >
      <ProfileFields tier={tier} form={form} onSubmit={submitProfile} />
      <DiscardGuard hasUnsavedInput={form.formState.isDirty} />
    </Screen>
  );
}
