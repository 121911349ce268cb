import { formatMobileNumber, type PhoneVerification } from '@komadome/core';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useFormatter } from '../../hooks/useFormatter';
import { useAuth } from '../../providers/AuthProvider';
import { hasErrorCode } from '../../services/RequestError';
import type { ScreenProps } from '../../types/navigation';
import { PhoneVerificationFlow } from '../auth';
import {
  Banner,
  Button,
  DetailRow,
  EmptyState,
  Panel,
  Screen,
} from '../common';

export function ChangePhoneScreen({
  navigation,
}: ScreenProps<'ChangePhone'>): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { user, updateUser } = useAuth();
  const currentPhone = user?.phone ?? '';
  const [initialPhone] = useState(currentPhone);
  const change = useApiMutation('changePhone', ['getMe']);
  const title = t('settings.phone.title');

  async function changePhone(body: PhoneVerification): Promise<void> {
    updateUser(await change.mutateAsync({ body }));
  }

  function findPhoneError(phone: string): string | null {
    if (phone === currentPhone) {
      return t('settings.phone.unchanged');
    }
    return phone === change.variables?.body.phone &&
      hasErrorCode(change.error, 'phone_in_use')
      ? formatter.formatError(change.error)
      : null;
  }

  // Comparing the numbers also detects a change whose response was lost.
  if (currentPhone !== initialPhone) {
    return (
      <Screen
        title={title}
        footer={<Button label={t('common.done')} onPress={navigation.goBack} />}
      >
        <EmptyState
          icon={Check}
          tone="success"
          title={t('settings.phone.changed')}
          message={t('settings.phone.changedMessage', {
            phone: formatMobileNumber(currentPhone),
          })}
        />
      </Screen>
    );
  }
  return (
    <PhoneVerificationFlow
      title={title}
      heading={t('settings.phone.heading')}
      findPhoneError={findPhoneError}
      onVerify={changePhone}
    >
      <Panel>
        <DetailRow
          label={t('settings.phone.current')}
          value={formatMobileNumber(currentPhone)}
        />
      </Panel>
      <Banner message={t('settings.phone.otherDevices')} />
    </PhoneVerificationFlow>
  );
}
