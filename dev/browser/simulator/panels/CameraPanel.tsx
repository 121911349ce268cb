import { formatQrPayload, formatYen, type TicketOffer } from '@komadome/core';
import { useState, type ReactNode } from 'react';
import {
  CatalogField,
  InputField,
  SelectField,
  SimulatorPanel,
} from '../controls';
import { issueFacilityTicket } from '../simulatorApi';
import { useSimulator } from '../SimulatorContext';
import { usePanelActions } from '../usePanelActions';

const PRESET_AMOUNT_YEN = 1250;
const FOREIGN_PAYLOAD = 'https://example.com/pay-for-parking';

type Channel = 'cameraCodes' | 'incomingLinks';

interface CodeSourceProps {
  renderCodeButton(
    label: string,
    createPayload: () => string | Promise<string>
  ): ReactNode;
}

interface FacilityOffer {
  lotId: string;
  offer: TicketOffer;
}

function StallCodes({ renderCodeButton }: CodeSourceProps): ReactNode {
  const lots = useSimulator().lots.filter((lot) => lot.feeRules.length > 0);
  const [lotId, setLotId] = useState('yaesu-2');
  const [stallNo, setStallNo] = useState('12');
  return (
    <>
      <CatalogField
        label="Printed at"
        value={lotId}
        entries={lots}
        onChange={setLotId}
      />
      <div className="row">
        <InputField label="Number" value={stallNo} onChange={setStallNo} />
        {renderCodeButton('Stall code', () =>
          formatQrPayload({ kind: 'stall', lotId, stallNo })
        )}
      </div>
    </>
  );
}

function ShopCodes({ renderCodeButton }: CodeSourceProps): ReactNode {
  const { shops } = useSimulator();
  const [shopId, setShopId] = useState('kissa-tsubame');
  const formatPayload = (amountYen: number | null): string =>
    formatQrPayload({ kind: 'shop', shopId, amountYen });
  return (
    <>
      <CatalogField
        label="Register of"
        value={shopId}
        entries={shops}
        onChange={setShopId}
      />
      <div className="row">
        {renderCodeButton('Shop code', () => formatPayload(null))}
        {renderCodeButton(`Shop code for ${formatYen(PRESET_AMOUNT_YEN)}`, () =>
          formatPayload(PRESET_AMOUNT_YEN)
        )}
      </div>
    </>
  );
}

function describeOffer({
  valueYen,
  valueMinutes,
  appUsable,
}: TicketOffer): string {
  const value = valueYen === null ? `${valueMinutes} min` : formatYen(valueYen);
  return appUsable ? value : `${value}, machine only`;
}

function TicketCodes({ renderCodeButton }: CodeSourceProps): ReactNode {
  const options = useSimulator().lots.flatMap((lot) =>
    lot.ticketOffers.map((offer): [string, FacilityOffer] => [
      `${lot.nameEn ?? lot.name}: ${describeOffer(offer)}`,
      { lotId: lot.id, offer },
    ])
  );
  const [selection, setSelection] = useState(options[0]?.[1]);
  return (
    selection && (
      <>
        <SelectField
          label="Issued by"
          value={selection}
          options={options}
          onChange={setSelection}
        />
        <div className="row">
          {renderCodeButton(
            'New ticket',
            async () =>
              (await issueFacilityTicket(selection.lotId, selection.offer))
                .qrPayload
          )}
        </div>
      </>
    )
  );
}

export function CameraPanel(): ReactNode {
  const { device } = useSimulator();
  const { renderButton, display } = usePanelActions();
  const [channel, setChannel] = useState<Channel>('cameraCodes');

  const renderCodeButton: CodeSourceProps['renderCodeButton'] = (
    label,
    createPayload
  ) =>
    renderButton(label, async () => {
      const payload = await createPayload();
      device[channel].emit(payload);
      return payload;
    });

  return (
    <SimulatorPanel
      title="Codes to scan"
      hint="For the app's camera, open Scan on the phone first. A link works from any screen."
    >
      <SelectField<Channel>
        label="Read with"
        value={channel}
        options={[
          ["The app's camera", 'cameraCodes'],
          ['The system camera (opens a link)', 'incomingLinks'],
        ]}
        onChange={setChannel}
      />
      <StallCodes renderCodeButton={renderCodeButton} />
      <ShopCodes renderCodeButton={renderCodeButton} />
      <TicketCodes renderCodeButton={renderCodeButton} />
      {renderCodeButton('Foreign code', () => FOREIGN_PAYLOAD)}
      {display}
    </SimulatorPanel>
  );
}
