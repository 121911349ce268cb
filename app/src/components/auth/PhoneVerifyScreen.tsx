import type { PhoneVerification, User } from '@komadome/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAuth } from '../../providers/AuthProvider';
import type { ScreenProps } from '../../types/navigation';
import { AppText, Button, Dialog } from '../common';
import { PhoneVerificationFlow } from './components/PhoneVerificationFlow';
import {
  hasProfile,
  leaveAccountFlow,
  openProfileSetup,
} from './utils/accountFlow';

export function PhoneVerifyScreen({
  navigation,
  route,
}: ScreenProps<'PhoneVerify'>): ReactNode {
  const { t } = useTranslation();
  const { signIn } = useAuth();
  const [userWithRevokedMethods, setUserWithRevokedMethods] =
    useState<User | null>(null);
  const { tier = 'light' } = route.params;

  function continueAs(user: User): void {
    if (hasProfile(user) && (tier === 'light' || user.tier === 'full')) {
      navigation.dispatch(leaveAccountFlow);
    } else {
      navigation.dispatch((state) => openProfileSetup(state, tier));
    }
  }

  async function verifyPhone(verification: PhoneVerification): Promise<void> {
    const { user, revokedMethodCount } = await signIn(verification);
    if (revokedMethodCount > 0) {
      setUserWithRevokedMethods(user);
    } else {
      continueAs(user);
    }
  }

  return (
    <>
      <PhoneVerificationFlow
        title={t('auth.phone.title')}
        heading={t('auth.phone.heading')}
        onVerify={verifyPhone}
      />
      {userWithRevokedMethods && (
        <Dialog
          title={t('auth.revokedMethods.title')}
          onClose={() => continueAs(userWithRevokedMethods)}
        >
          <AppText color="textSecondary">
            {t('auth.revokedMethods.message')}
          </AppText>
          <Button
            label={t('auth.revokedMethods.confirm')}
            onPress={() => continueAs(userWithRevokedMethods)}
          />
        </Dialog>
      )}
    </>
  );
}
