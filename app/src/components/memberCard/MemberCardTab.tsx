import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAuth } from '../../providers/AuthProvider';
import { TierGate } from '../auth';
import { MemberCardScreen } from './MemberCardScreen';

export function MemberCardTab(): ReactNode {
  const { t } = useTranslation();
  const { user } = useAuth();
  return (
    <TierGate requiredTier="full" title={t('common.tabs.Card')}>
      {user?.memberNo && user.name ? (
        <MemberCardScreen memberNo={user.memberNo} name={user.name} />
      ) : null}
    </TierGate>
  );
}
