import { USER_TIERS } from '@komadome/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAuth } from '../../providers/AuthProvider';
import type { ScreenProps } from '../../types/navigation';
import { Banner, SegmentedControl } from '../common';
import { ProfileEditor } from './components/ProfileEditor';
import { hasProfile, leaveAccountFlow } from './utils/accountFlow';

export function ProfileSetupScreen({
  navigation,
  route,
}: ScreenProps<'ProfileSetup'>): ReactNode {
  const { t } = useTranslation();
  const { user } = useAuth();
  const [isUpgrade] = useState(user !== null && hasProfile(user));
  const [tier, setTier] = useState(route.params?.tier ?? 'light');

  function leaveScreen(): void {
    // An upgrade that no other screen is waiting for ends on the new card.
    if (isUpgrade && navigation.getState().routes.at(-2)?.name === 'Tabs') {
      navigation.popTo('Tabs', { screen: 'Card' });
    } else {
      navigation.dispatch(leaveAccountFlow);
    }
  }

  return (
    <ProfileEditor
      title={t(isUpgrade ? 'auth.upgrade.title' : 'auth.profile.title')}
      submitLabel={t(
        tier === 'full' ? 'auth.profile.becomeMember' : 'auth.profile.finish'
      )}
      tier={tier}
      onSaved={leaveScreen}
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
    </ProfileEditor>
  );
}
