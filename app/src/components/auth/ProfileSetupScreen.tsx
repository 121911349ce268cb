import { USER_TIERS } from '@komadome/core';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAuth } from '../../providers/AuthProvider';
import { useServices } from '../../providers/ServicesContext';
import type { ScreenProps } from '../../types/navigation';
import {
  Banner,
  Button,
  DiscardGuard,
  ErrorBanner,
  Screen,
  SegmentedControl,
} from '../common';
import { ProfileFields } from './components/ProfileFields';
import { useProfileForm, type Profile } from './hooks/useProfileForm';
import { hasProfile, leaveAccountFlow } from './utils/accountFlow';

export function ProfileSetupScreen({
  navigation,
  route,
}: ScreenProps<'ProfileSetup'>): ReactNode {
  const { t } = useTranslation();
  const { apiClient } = useServices();
  const { user, updateUser } = useAuth();
  const [isUpgrade] = useState(user !== null && hasProfile(user));
  const [tier, setTier] = useState(route.params?.tier ?? 'light');
  const form = useProfileForm(tier);

  const saving = useMutation({
    mutationFn: (body: Profile) =>
      'nickname' in body
        ? apiClient.request('updateMe', { body })
        : apiClient.request('upgradeMe', { body }),
    onSuccess(savedUser) {
      updateUser(savedUser);
      // An upgrade that no other screen is waiting for ends on the new card.
      if (isUpgrade && navigation.getState().routes.at(-2)?.name === 'Tabs') {
        navigation.popTo('Tabs', { screen: 'Card' });
      } else {
        navigation.dispatch(leaveAccountFlow);
      }
    },
  });
  const submitProfile = form.handleSubmit(
    (profile) => !saving.isPending && saving.mutate(profile)
  );

  return (
    <Screen
      title={t(isUpgrade ? 'auth.upgrade.title' : 'auth.profile.title')}
      footer={
        <>
          <ErrorBanner error={saving.error} />
          <Button
            label={t(
              tier === 'full'
                ? 'auth.profile.becomeMember'
                : 'auth.profile.finish'
            )}
            needsConnection
            isLoading={saving.isPending}
            onPress={submitProfile}
          />
        </>
      }
    >
      {!isUpgrade && (
        <SegmentedControl
          label={t('auth.profile.membership')}
          options={USER_TIERS.map((value) => ({
            value,
            label: t(`auth.profile.${value}`),
          }))}
          value={tier}
          onChange={setTier}
        />
      )}
      <Banner
        message={
          isUpgrade
            ? t('auth.upgrade.message')
            : t(`auth.profile.${tier}Explanation`)
        }
      />
      <ProfileFields tier={tier} form={form} onSubmit={submitProfile} />
      <DiscardGuard hasUnsavedInput={form.formState.isDirty} />
    </Screen>
  );
}
