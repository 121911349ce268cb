import { formatMobileNumber } from '@komadome/core';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import type { SentSms } from '../../../server/fakes/FakeSmsGateway';
import { SimulatorPanel } from '../controls';
import { callDevRoute } from '../simulatorApi';

const DISPLAYED_MESSAGE_COUNT = 3;

export function SmsPanel(): ReactNode {
  const { data } = useQuery({
    queryKey: ['sms'],
    queryFn: () => callDevRoute<{ items: SentSms[] }>('sms'),
    refetchInterval: 1000,
  });
  return (
    <SimulatorPanel
      title="SMS inbox"
      hint="Verification codes arrive here, newest first."
    >
      <ul className="list">
        {data?.items
          .slice(0, DISPLAYED_MESSAGE_COUNT)
          .map(({ phone, text, verificationCode }, index) => (
            <li key={index} className="display">
              <div>
                <strong>{formatMobileNumber(phone)}</strong>
                <p className="hint">{text}</p>
              </div>
              <span className="code">{verificationCode}</span>
            </li>
          ))}
        {data?.items.length === 0 && (
          <li className="display">No messages yet.</li>
        )}
      </ul>
    </SimulatorPanel>
  );
}
