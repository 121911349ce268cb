import {
  formatMobileNumber,
  SMS_CODE_LENGTH,
  type PhoneVerification,
} from '@komadome/core';
import { useMutation } from '@tanstack/react-query';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useBackGuard } from '../../../hooks/useBackGuard';
import { useFormatter } from '../../../hooks/useFormatter';
import { useCountdown } from '../../../hooks/useServerTime';
import { applyDigitMask } from '../../../utils/applyDigitMask';
import { Button, ErrorBanner, Screen, TextField } from '../../common';
import type { SentCode } from '../hooks/useSendSmsCode';
import { StepIntroduction } from './StepIntroduction';

interface Props {
  title: string;
  sentCode: SentCode;
  onVerify(verification: PhoneVerification): Promise<void>;
  onResend(phone: string): Promise<void>;
  onChangePhone(): void;
}

export function CodeStep({
  title,
  sentCode: { phone, expiresAt, resendAt },
  onVerify,
  onResend,
  onChangePhone,
}: Props): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [code, setCode] = useState('');
  const verification = useMutation({
    mutationFn: (verificationCode: string) =>
      onVerify({ phone, verificationCode }),
  });
  useBackGuard(verification.isPending);
  const resending = useMutation({ mutationFn: () => onResend(phone) });
  const validSeconds = useCountdown(expiresAt);
  const resendSeconds = useCountdown(resendAt);
  const error = validSeconds === 0 ? 'sms_code_expired' : verification.error;

  function changeCode(newCode: string): void {
    setCode(newCode);
    if (
      newCode !== code &&
      newCode.length === SMS_CODE_LENGTH &&
      !verification.isPending
    ) {
      verification.mutate(newCode);
    }
  }

  return (
    <Screen
      title={title}
      footer={
        <Button
          label={t('auth.code.verify')}
          needsConnection
          isLoading={verification.isPending}
          onPress={() => verification.mutate(code)}
        />
      }
    >
      <StepIntroduction
        icon={MessageSquareText}
        heading={t('auth.code.heading')}
        explanation={t('auth.code.sentTo', {
          phone: formatMobileNumber(phone),
        })}
      />
      <TextField
        label={t('auth.code.label')}
        hint={t('auth.code.validFor', {
          time: formatter.formatCountdown(validSeconds),
        })}
        errorText={error && formatter.formatError(error)}
        value={code}
        onChangeText={changeCode}
        formatInput={(text) =>
          applyDigitMask(text, '9'.repeat(SMS_CODE_LENGTH))
        }
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        isProminent
      />
      <ErrorBanner error={resending.error} />
      <View>
        <Button
          label={
            resendSeconds > 0
              ? t('auth.code.resendIn', { seconds: resendSeconds })
              : t('auth.code.resend')
          }
          variant="link"
          isDisabled={resendSeconds > 0}
          isLoading={resending.isPending}
          onPress={resending.mutate}
        />
        <Button
          label={t('auth.code.changeNumber')}
          variant="link"
          isDisabled={verification.isPending}
          onPress={onChangePhone}
        />
      </View>
    </Screen>
  );
}
