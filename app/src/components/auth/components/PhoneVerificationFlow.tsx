import type { PhoneVerification } from '@komadome/core';
import { useQueryClient } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useServices } from '../../../providers/ServicesContext';
import { hasErrorCode } from '../../../services/RequestError';
import { CodeStep, type SentCode } from './CodeStep';
import { PhoneStep } from './PhoneStep';

interface Props {
  title: string;
  heading: string;
  /** Shown below the phone number field. */
  children?: ReactNode;
  /** Returns user text that says why phone (E.164) cannot be used. The flow then asks for another number. */
  findPhoneError?(phone: string): string | null;
  /** Submits the code. A rejection is shown beside the code field. */
  onVerify(verification: PhoneVerification): Promise<void>;
}

/** A whole screen that asks for a mobile number, sends an SMS code and asks for the code. */
export function PhoneVerificationFlow({
  title,
  heading,
  children,
  findPhoneError,
  onVerify,
}: Props): ReactNode {
  const { apiClient } = useServices();
  const queryClient = useQueryClient();
  const [sentCode, setSentCode] = useState<SentCode>();
  const [isEditingPhone, setIsEditingPhone] = useState(true);

  async function sendCode(phone: string): Promise<void> {
    // The query cache outlives this screen, so the code can still be entered after going back.
    const queryKey = ['sentSmsCode', phone];
    try {
      queryClient.setQueryData<SentCode>(queryKey, {
        phone,
        ...(await apiClient.request('sendSmsCode', { body: { phone } })),
      });
    } catch (error) {
      // The code that was just sent to the same number is still valid.
      if (
        !queryClient.getQueryData(queryKey) ||
        !hasErrorCode(error, 'sms_resend_too_early')
      ) {
        throw error;
      }
    }
    setSentCode(queryClient.getQueryData<SentCode>(queryKey));
    setIsEditingPhone(false);
  }

  return isEditingPhone || !sentCode || findPhoneError?.(sentCode.phone) ? (
    <PhoneStep
      title={title}
      heading={heading}
      initialPhone={sentCode?.phone ?? ''}
      findPhoneError={findPhoneError}
      onSubmit={sendCode}
    >
      {children}
    </PhoneStep>
  ) : (
    <CodeStep
      key={sentCode.expiresAt}
      title={title}
      sentCode={sentCode}
      onVerify={onVerify}
      onResend={sendCode}
      onChangePhone={() => setIsEditingPhone(true)}
    />
  );
}
