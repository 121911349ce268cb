import { zodResolver } from '@hookform/resolvers/zod';
import { formatMobileNumber, parseMobileNumber, ROUTES } from '@komadome/core';
import { useMutation } from '@tanstack/react-query';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner, Button, ErrorBanner, FormField, Screen } from '../../common';
import { formatPhoneInput } from '../utils/inputFormats';
import { StepIntroduction } from './StepIntroduction';

interface Props {
  title: string;
  heading: string;
  initialPhone: string;
  children?: ReactNode;
  findPhoneError?(phone: string): string | null;
  onSubmit(phone: string): Promise<void>;
}

export function PhoneStep({
  title,
  heading,
  initialPhone,
  children,
  findPhoneError,
  onSubmit,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit, watch } = useForm({
    resolver: zodResolver(ROUTES.sendSmsCode.body),
    defaultValues: { phone: formatMobileNumber(initialPhone) },
  });
  const sending = useMutation({ mutationFn: onSubmit });
  const typedPhone = parseMobileNumber(watch('phone'));
  const errorText = typedPhone && findPhoneError?.(typedPhone);
  const submitPhone = handleSubmit(
    ({ phone }) => !errorText && !sending.isPending && sending.mutate(phone)
  );

  return (
    <Screen
      title={title}
      footer={
        <>
          {errorText ? (
            <Banner tone="error" message={errorText} />
          ) : (
            <ErrorBanner error={sending.error} />
          )}
          <Button
            label={t('auth.phone.send')}
            needsConnection
            isDisabled={Boolean(errorText)}
            isLoading={sending.isPending}
            onPress={submitPhone}
          />
        </>
      }
    >
      <StepIntroduction
        icon={Smartphone}
        heading={heading}
        explanation={t('auth.phone.explanation')}
      />
      <FormField
        control={control}
        name="phone"
        label={t('auth.phone.label')}
        hint={t('auth.phone.hint')}
        placeholder="0X0-XXXX-XXXX"
        maxFontSizeMultiplier={1.4}
        inputMode="tel"
        autoComplete="tel"
        autoFocus
        formatInput={formatPhoneInput}
        onSubmitEditing={() => submitPhone()}
      />
      {children}
    </Screen>
  );
}
