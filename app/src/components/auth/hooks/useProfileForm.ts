import { zodResolver } from '@hookform/resolvers/zod';
import {
  fullProfileSchema,
  isBirthDateInPast,
  lightProfileSchema,
  type FullProfile,
  type UserTier,
} from '@komadome/core';
import { useForm, type Resolver, type UseFormReturn } from 'react-hook-form';
import { useAuth } from '../../../providers/AuthProvider';
import { useServices } from '../../../providers/ServicesContext';
import { formatBirthDateInput } from '../utils/inputFormats';

type ProfileInput = Record<keyof FullProfile | 'nickname', string>;
export type Profile = FullProfile | { nickname: string };

export type ProfileForm = UseFormReturn<ProfileInput, unknown, Profile>;

/** A form over the signed-in user's profile. It validates and submits only the fields of tier. */
export function useProfileForm(tier: UserTier): ProfileForm {
  const { user } = useAuth();
  const { serverClock } = useServices();
  const memberSchema = fullProfileSchema.refine(
    ({ birthDate }) => isBirthDateInPast(birthDate, serverClock.getTimeMs()),
    { error: 'invalid_birth_date', path: ['birthDate'] }
  );
  const resolver =
    tier === 'full'
      ? zodResolver(memberSchema)
      : zodResolver(lightProfileSchema);
  return useForm({
    resolver: resolver as unknown as Resolver<ProfileInput, unknown, Profile>,
    defaultValues: {
      nickname: user?.nickname ?? '',
      name: user?.name ?? '',
      birthDate: formatBirthDateInput(user?.birthDate ?? ''),
      email: user?.email ?? '',
    },
  });
}
