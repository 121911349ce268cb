import {
  DAY_MS,
  formatCodeGroups,
  formatQrPayload,
  toTokyoDate,
  type TicketRequest,
} from '@komadome/core';
import { useState, type ReactNode } from 'react';
import type { ApiCaller } from '../../../createApiCaller';
import {
  InputField,
  SelectField,
  SimulatorPanel,
  usePanelActions,
} from '../controls';
import { readDisplayedCode } from '../readDisplayedCode';
import { createTerminalCaller, getServerTimeMs } from '../simulatorApi';
import { useSimulator } from '../SimulatorContext';

type TicketValue = Omit<TicketRequest, 'validUntil'>;

const TICKET_VALIDITY_MS = 30 * DAY_MS;
const YEN_TICKET = { valueYen: 300, valueMinutes: null, appUsable: true };
const TICKET_OPTIONS: [string, TicketValue][] = [
  ['¥300 off', YEN_TICKET],
  ['60 min free', { valueYen: null, valueMinutes: 60, appUsable: true }],
  ['¥300 off, machine only', { ...YEN_TICKET, appUsable: false }],
];

interface TerminalProps {
  callAsFacility: ApiCaller;
}

/** Returns null for a blank field. */
function parseAmountYen(text: string): number | null {
  const digits = text.normalize('NFKC').replace(/[\s,¥円]/g, '');
  if (!/^\d*$/.test(digits)) {
    throw new Error('Enter the purchase in whole yen, or leave it blank.');
  }
  return digits ? Number(digits) : null;
}

function CardReader({ callAsFacility }: TerminalProps): ReactNode {
  const { phoneWindow } = useSimulator();
  const { renderButton, display } = usePanelActions();
  const [amountText, setAmountText] = useState('2400');

  async function scanCard(format: 'QRCode' | 'Code128'): Promise<string> {
    const { pointsEarned, benefits } = await callAsFacility('scanMemberCard', {
      body: {
        transactionId: crypto.randomUUID(),
        amountYen: parseAmountYen(amountText),
        scanPayload: await readDisplayedCode(phoneWindow, format),
      },
    });
    const benefitNames = benefits.map(({ name, nameEn }) => nameEn ?? name);
    return `The card is valid and earned ${pointsEarned} pt. Benefits: ${benefitNames.join(', ') || 'none'}.`;
  }

  return (
    <>
      <InputField
        label="Purchase in yen (optional)"
        value={amountText}
        onChange={setAmountText}
      />
      <div className="row">
        {renderButton('Scan the QR code', () => scanCard('QRCode'), true)}
        {renderButton('Scan the barcode', () => scanCard('Code128'))}
      </div>
      {display}
    </>
  );
}

function TicketPrinter({ callAsFacility }: TerminalProps): ReactNode {
  const { device } = useSimulator();
  const { renderButton, display } = usePanelActions();
  const [ticketValue, setTicketValue] = useState<TicketValue>(YEN_TICKET);
  const [ticketCode, setTicketCode] = useState<string | null>(null);

  async function issueTicket(): Promise<string> {
    const validUntil = toTokyoDate(
      (await getServerTimeMs()) + TICKET_VALIDITY_MS
    );
    const ticket = await callAsFacility('issueTicket', {
      body: { ...ticketValue, validUntil },
    });
    setTicketCode(ticket.ticketCode);
    return `The ticket is valid through ${validUntil}.`;
  }

  async function showToCamera(code: string): Promise<string> {
    device.cameraCodes.emit(
      formatQrPayload({ kind: 'ticket', ticketCode: code })
    );
    return 'The phone reads the ticket if its Scan screen is open.';
  }

  return (
    <>
      <div className="row">
        <SelectField
          label="Parking ticket"
          value={ticketValue}
          options={TICKET_OPTIONS}
          onChange={setTicketValue}
        />
        {renderButton('Issue a ticket', issueTicket)}
      </div>
      {ticketCode && (
        <ul className="list">
          <li>
            <strong>{formatCodeGroups(ticketCode, '-')}</strong>
            {renderButton('Hold it to the camera', () =>
              showToCamera(ticketCode)
            )}
          </li>
        </ul>
      )}
      {display}
    </>
  );
}

export function FacilityPanel(): ReactNode {
  const facilities = useSimulator().lots.filter(
    ({ type }) => type === 'partner'
  );
  const [lotId, setLotId] = useState('yaesu-books');
  const callAsFacility = createTerminalCaller({ role: 'facility', lotId });
  return (
    <SimulatorPanel
      title="Facility terminal"
      hint="Open the Card tab on the phone, then scan it here."
    >
      <SelectField
        label="Facility"
        value={lotId}
        options={facilities.map(({ id, name, nameEn }) => [nameEn ?? name, id])}
        onChange={setLotId}
      />
      <CardReader callAsFacility={callAsFacility} />
      <TicketPrinter callAsFacility={callAsFacility} />
    </SimulatorPanel>
  );
}
