import type { PhoneVerification } from '@komadome/core';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useSendSmsCode, type SentCode } from '../hooks/useSendSmsCode';
import { CodeStep } from './CodeStep';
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
  const sendSmsCode = useSendSmsCode();
  const [sentCode, setSentCode] = useState<SentCode>();
  const [isEditingPhone, setIsEditingPhone] = useState(true);

  async function sendCode(phone: string): Promise<void> {
    // On Android, the next step's Screen avoids only a keyboard that opens after it has mounted.
    Keyboard.dismiss();
    setSentCode(await sendSmsCode(phone));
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
      key={String(sentCode.expiresAt)}
      title={title}
      sentCode={sentCode}
      onVerify={onVerify}
      onResend={sendCode}
      onChangePhone={() => setIsEditingPhone(true)}
    />
  );
}
