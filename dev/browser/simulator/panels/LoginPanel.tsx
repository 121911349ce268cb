import { formatMobileNumber } from '@komadome/core';
import type { ReactNode } from 'react';
import { TEST_LOGINS } from '../../../testData';
import { LAUNCH_ACCOUNT_KEY } from '../../phone/PhoneControls';
import { SimulatorPanel } from '../controls';
import { callDevRoute } from '../simulatorApi';
import { useSimulator } from '../SimulatorContext';
import { usePanelActions } from '../usePanelActions';

export function LoginPanel(): ReactNode {
  const { phoneWindow } = useSimulator();
  const { renderButton, display } = usePanelActions();

  async function signIn(phone: string): Promise<string> {
    const account = await callDevRoute('sign-in', { phone });
    phoneWindow.localStorage.setItem(
      LAUNCH_ACCOUNT_KEY,
      JSON.stringify(account)
    );
    phoneWindow.location.reload();
    return `Signed in as ${formatMobileNumber(phone)}.`;
  }

  async function reinstallApp(): Promise<string> {
    phoneWindow.localStorage.clear();
    phoneWindow.location.reload();
    return 'The app is newly installed. Sign up with any Japanese mobile number.';
  }

  return (
    <SimulatorPanel
      title="Test logins"
      hint="Or sign up on the phone with any Japanese mobile number."
    >
      <div className="row">
        {Object.values(TEST_LOGINS).map(({ label, phone }) =>
          renderButton(label, () => signIn(phone), true)
        )}
      </div>
      {renderButton('Reinstall the app', reinstallApp)}
      {display}
    </SimulatorPanel>
  );
}
