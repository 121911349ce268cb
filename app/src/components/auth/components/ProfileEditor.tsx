import type { UserTier } from '@komadome/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useInvalidateRoutes } from '../../../hooks/useApiQuery';
import { useBackGuard } from '../../../hooks/useBackGuard';
import { useAuth } from '../../../providers/AuthProvider';
import { useServices } from '../../../providers/ServicesContext';
import { Button, DiscardGuard, ErrorBanner, Screen } from '../../common';
import { useProfileForm, type Profile } from '../hooks/useProfileForm';
import { ProfileFields } from './ProfileFields';

interface Props {
  title: string;
  submitLabel: string;
  /** Selects the fields. Saving 'full' upgrades a light user. */
  tier: UserTier;
  /** Shown above the fields. */
  children?: ReactNode;
  onSaved(): void;
}

/** A whole screen that edits and saves the signed-in user's profile. */
export function ProfileEditor({
  title,
  submitLabel,
  tier,
  children,
  onSaved,
}: Props): ReactNode {
  const { apiClient } = useServices();
  const { user, updateUser } = useAuth();
  const invalidateRoutes = useInvalidateRoutes();
  const form = useProfileForm(tier);
  const { mutate, isPending, error } = useMutation({
    mutationFn: (body: Profile) =>
      'nickname' in body || user?.tier === 'full'
        ? apiClient.request('updateMe', { body })
        : apiClient.request('upgradeMe', { body }),
    onSuccess(savedUser) {
      updateUser(savedUser);
      onSaved();
    },
    // A lost response may hide the change, and a getMe in flight may predate it.
    onSettled: () => invalidateRoutes('getMe'),
  });
  useBackGuard(isPending);
  const submitProfile = form.handleSubmit(
    (profile) => !isPending && mutate(profile)
  );

  return (
    <Screen
      title={title}
      footer={
        <>
          <ErrorBanner error={error} />
          <Button
            label={submitLabel}
            needsConnection
            isLoading={isPending}
            onPress={submitProfile}
          />
        </>
      }
    >
      {children}
      <ProfileFields tier={tier} form={form} onSubmit={submitProfile} />
      <DiscardGuard hasUnsavedInput={form.formState.isDirty && !isPending} />
    </Screen>
  );
}
