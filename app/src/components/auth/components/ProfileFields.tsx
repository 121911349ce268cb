import type { UserTier } from '@komadome/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormField } from '../../common';
import type { ProfileForm } from '../hooks/useProfileForm';
import { formatBirthDateInput } from '../utils/inputFormats';

interface Props {
  tier: UserTier;
  form: ProfileForm;
  onSubmit(): void;
}

export function ProfileFields({
  tier,
  form: { control, setFocus },
  onSubmit,
}: Props): ReactNode {
  const { t } = useTranslation();
  if (tier === 'light') {
    return (
      <FormField
        key="nickname"
        control={control}
        name="nickname"
        label={t('auth.profile.nickname')}
        hint={t('auth.profile.nicknameHint')}
        autoComplete="nickname"
        enterKeyHint="done"
        onSubmitEditing={() => onSubmit()}
      />
    );
  }
  return (
    <>
      <FormField
        control={control}
        name="name"
        label={t('auth.profile.name')}
        hint={t('auth.profile.nameHint')}
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('birthDate')}
      />
      <FormField
        control={control}
        name="birthDate"
        label={t('auth.profile.birthDate')}
        hint={t('auth.profile.birthDateHint')}
        inputMode="numeric"
        formatInput={formatBirthDateInput}
        onSubmitEditing={() => setFocus('email')}
      />
      <FormField
        control={control}
        name="email"
        label={t('auth.profile.email')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        enterKeyHint="done"
        onSubmitEditing={() => onSubmit()}
      />
    </>
  );
}
