import {
  formatYen,
  MINUTE_MS,
  stallNoSchema,
  toIsoTimestamp,
  type MachineQuote,
} from '@komadome/core';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { CatalogField, InputField, SimulatorPanel } from '../controls';
import { parseIntegerField } from '../parseIntegerField';
import { readDisplayedCode } from '../readDisplayedCode';
import { createTerminalCaller, getServerTimeMs } from '../simulatorApi';
import { useSimulator } from '../SimulatorContext';
import { usePanelActions } from '../usePanelActions';

async function buildEvent(
  minutesAgo: number
): Promise<{ eventId: string; occurredAt: string }> {
  return {
    eventId: crypto.randomUUID(),
    occurredAt: toIsoTimestamp(
      (await getServerTimeMs()) - minutesAgo * MINUTE_MS
    ),
  };
}

function Machine({ lotId }: { lotId: string }): ReactNode {
  const { phoneWindow } = useSimulator();
  const { renderButton, display } = usePanelActions();
  const [stallText, setStallText] = useState('12');
  const stallNo = stallNoSchema.safeParse(stallText).data ?? stallText;
  const [minutesAgo, setMinutesAgo] = useState('0');
  const [ticketCode, setTicketCode] = useState('');
  const [transactionId, setTransactionId] = useState<string | null>(null);
  const callAsMachine = createTerminalCaller({ role: 'machine', lotId });
  const ticketCodes = ticketCode ? [ticketCode] : [];

  const sessions =
    useQuery({
      queryKey: ['sessions', lotId],
      queryFn: () => callAsMachine('listMachineSessions'),
      refetchInterval: 2000,
    }).data?.items ?? [];
  const session = sessions.find((candidate) => candidate.stallNo === stallNo);
  const { data: transaction } = useQuery({
    queryKey: ['transaction', transactionId],
    queryFn: transactionId
      ? () =>
          callAsMachine('getMachineTransaction', { params: { transactionId } })
      : skipToken,
    refetchInterval: 1000,
  });

  const requestQuote = (): Promise<MachineQuote> =>
    callAsMachine('createMachineQuote', { body: { stallNo, ticketCodes } });

  async function scanPhone(): Promise<string> {
    const qrPayload = await readDisplayedCode(phoneWindow, 'QRCode');
    const params = { transactionId: crypto.randomUUID() };
    await callAsMachine('payMachineTransaction', {
      params,
      body: { ...(await requestQuote()), qrPayload, ticketCodes },
    });
    setTransactionId(params.transactionId);
    return 'The code was accepted.';
  }

  async function payInCash(): Promise<string> {
    const { sessionId, feeYen, ticketDiscountYen } = await requestQuote();
    await callAsMachine('recordCashPayment', {
      params: { id: sessionId },
      body: { ...(await buildEvent(0)), grossYen: feeYen, ticketCodes },
    });
    return `${formatYen(feeYen - ticketDiscountYen)} was paid in cash.`;
  }

  async function parkCar(): Promise<string> {
    const minutes = parseIntegerField('Minutes ago', minutesAgo) ?? 0;
    const { endedAt } = await callAsMachine('recordEntry', {
      body: { ...(await buildEvent(minutes)), stallNo },
    });
    return endedAt
      ? 'That entry is older than the last event of this stall, so its stay has already ended.'
      : `A car entered stall ${stallNo}.`;
  }

  async function removeCar(): Promise<string> {
    await callAsMachine('recordExit', {
      body: { ...(await buildEvent(0)), stallNo },
    });
    return `Stall ${stallNo} is empty.`;
  }

  async function reverseTransaction(): Promise<string> {
    await callAsMachine('reverseMachineTransaction', {
      params: { transactionId: String(transactionId) },
    });
    return 'The transaction was reversed.';
  }

  return (
    <>
      <div className="row">
        <InputField label="Stall" value={stallText} onChange={setStallText} />
        <InputField
          label="Ticket code (optional)"
          value={ticketCode}
          onChange={setTicketCode}
        />
      </div>
      <p className="display">
        <strong>
          {session
            ? `Stall ${stallNo}: ${formatYen(session.feeYen)}, ${session.status}`
            : `Stall ${stallNo}: no car`}
        </strong>
        <br />
        <span className="hint">
          Occupied:{' '}
          {sessions
            .map((parked) => Number(parked.stallNo))
            .sort((left, right) => left - right)
            .join(', ') || 'none'}
        </span>
      </p>
      <div className="row">
        {renderButton("Scan the phone's QR code", scanPhone, true)}
        {renderButton('Pay in cash', payInCash)}
      </div>
      <div className="row">
        <InputField
          label="Minutes ago"
          value={minutesAgo}
          onChange={setMinutesAgo}
        />
        {renderButton('Car enters', parkCar)}
        {renderButton('Car leaves', removeCar)}
      </div>
      {display}
      {transaction && (
        <ul className="list">
          <li>
            <span>
              Last transaction: {formatYen(transaction.netYen)},{' '}
              {transaction.status}
            </span>
            {renderButton('Reverse', reverseTransaction)}
          </li>
        </ul>
      )}
    </>
  );
}

export function MachinePanel(): ReactNode {
  const lots = useSimulator().lots.filter((lot) => lot.feeRules.length > 0);
  const [lotId, setLotId] = useState('yaesu-2');
  return (
    <SimulatorPanel
      title="Payment machine"
      hint="Open Show QR on the phone, then scan it here."
    >
      <CatalogField
        label="Lot"
        value={lotId}
        entries={lots}
        onChange={setLotId}
      />
      <Machine key={lotId} lotId={lotId} />
    </SimulatorPanel>
  );
}
