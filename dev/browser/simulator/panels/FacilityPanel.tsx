import { formatCodeGroups, formatQrPayload } from '@komadome/core';
import { useState, type ReactNode } from 'react';
import {
  CatalogField,
  InputField,
  SelectField,
  SimulatorPanel,
} from '../controls';
import { parseIntegerField } from '../parseIntegerField';
import { readDisplayedCode } from '../readDisplayedCode';
import {
  createTerminalCaller,
  issueFacilityTicket,
  TICKET_VALIDITY_DAYS,
  type TicketValue,
} from '../simulatorApi';
import { useSimulator } from '../SimulatorContext';
import { usePanelActions } from '../usePanelActions';

const YEN_TICKET = { valueYen: 300, valueMinutes: null, appUsable: true };
const TICKET_OPTIONS: [string, TicketValue][] = [
  ['¥300 off', YEN_TICKET],
  ['60 min free', { valueYen: null, valueMinutes: 60, appUsable: true }],
  ['¥300 off, machine only', { ...YEN_TICKET, appUsable: false }],
];

interface TerminalProps {
  lotId: string;
}

function CardReader({ lotId }: TerminalProps): ReactNode {
  const { phoneWindow } = useSimulator();
  const { renderButton, display } = usePanelActions();
  const [amountText, setAmountText] = useState('2400');
  const callAsFacility = createTerminalCaller({ role: 'facility', lotId });

  async function scanCard(format: 'QRCode' | 'Code128'): Promise<string> {
    const { pointsEarned, benefits } = await callAsFacility('scanMemberCard', {
      body: {
        transactionId: crypto.randomUUID(),
        amountYen: parseIntegerField('The purchase', amountText),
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

function TicketPrinter({ lotId }: TerminalProps): ReactNode {
  const { device } = useSimulator();
  const { renderButton, display } = usePanelActions();
  const [ticketValue, setTicketValue] = useState<TicketValue>(YEN_TICKET);
  const [ticketCode, setTicketCode] = useState<string | null>(null);

  async function issueTicket(): Promise<string> {
    const ticket = await issueFacilityTicket(lotId, ticketValue);
    setTicketCode(ticket.ticketCode);
    return `The ticket is valid for ${TICKET_VALIDITY_DAYS} days.`;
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
  return (
    <SimulatorPanel
      title="Facility terminal"
      hint="Open the Card tab on the phone, then scan it here."
    >
      <CatalogField
        label="Facility"
        value={lotId}
        entries={facilities}
        onChange={setLotId}
      />
      <CardReader lotId={lotId} />
      <TicketPrinter lotId={lotId} />
    </SimulatorPanel>
  );
}
