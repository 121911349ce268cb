import { formatYen, type PaymentStatus } from '@komadome/core';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { FAKE_KEYCHAIN_KEY } from '../../../appFakes/createFakeDeviceServices';
import { createApiCaller } from '../../../createApiCaller';
import type { ScriptedChargeOutcome } from '../../../testData';
import { API_URL } from '../../apiUrl';
import { SimulatorPanel } from '../controls';
import { callDevRoute } from '../simulatorApi';
import { useSimulator } from '../SimulatorContext';
import { usePanelActions } from '../usePanelActions';

const OUTCOME_LABELS: Partial<Record<ScriptedChargeOutcome, string>> = {
  declined: 'Decline',
  requires_action: 'Ask for approval',
  pending: 'Stay pending',
  response_lost: 'Lose the response',
};

interface ChargeList {
  items: { paymentId: string; amountYen: number; status: PaymentStatus }[];
}

async function scriptOutcome(outcome: string, label: string): Promise<string> {
  await callDevRoute('processor/outcomes', { outcome });
  return `The next charge: ${label.toLowerCase()}.`;
}

async function completeCharge(paymentId: string): Promise<string> {
  await callDevRoute('processor/completions', { paymentId });
  return 'The charge succeeded.';
}

export function ProcessorPanel(): ReactNode {
  const { phoneWindow } = useSimulator();
  const { renderButton, display } = usePanelActions();
  const { data } = useQuery({
    queryKey: ['charges'],
    queryFn: () => callDevRoute<ChargeList>('processor/charges'),
    refetchInterval: 2000,
  });

  async function revokeWallets(): Promise<string> {
    const { items } = await createApiCaller(
      API_URL,
      phoneWindow.localStorage.getItem(FAKE_KEYCHAIN_KEY) ?? undefined
    )('listPaymentMethods');
    const wallets = items.filter(
      ({ kind, status }) => kind !== 'card' && status === 'active'
    );
    await Promise.all(
      wallets.map(({ providerRef }) =>
        callDevRoute('processor/revocations', { providerRef })
      )
    );
    return `Wallet links revoked: ${wallets.length}.`;
  }

  return (
    <SimulatorPanel
      title="Payment processor"
      hint="Choose what happens to the next charge."
    >
      <div className="row">
        {Object.entries(OUTCOME_LABELS).map(([outcome, label]) =>
          renderButton(label, () => scriptOutcome(outcome, label))
        )}
      </div>
      {renderButton("Revoke the user's wallet links", revokeWallets)}
      {display}
      <ul className="list" aria-label="Latest charges">
        {data?.items
          .slice(-3)
          .reverse()
          .map(({ paymentId, amountYen, status }) => (
            <li key={paymentId}>
              <strong>{formatYen(amountYen)}</strong>
              {status === 'pending' ? (
                renderButton('Complete', () => completeCharge(paymentId), true)
              ) : (
                <span className="hint">{status}</span>
              )}
            </li>
          ))}
      </ul>
    </SimulatorPanel>
  );
}
