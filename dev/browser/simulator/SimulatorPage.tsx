import { useQuery } from '@tanstack/react-query';
import { useState, type ComponentType, type ReactNode } from 'react';
import { CameraPanel } from './panels/CameraPanel';
import { ClockPanel } from './panels/ClockPanel';
import { DeviceEffectsPanel } from './panels/DeviceEffectsPanel';
import { DevicePanel } from './panels/DevicePanel';
import { FacilityPanel } from './panels/FacilityPanel';
import { LoginPanel } from './panels/LoginPanel';
import { MachinePanel } from './panels/MachinePanel';
import { ProcessorPanel } from './panels/ProcessorPanel';
import { ShopPanel } from './panels/ShopPanel';
import { SmsPanel } from './panels/SmsPanel';
import { TestCardsPanel } from './panels/TestCardsPanel';
import { callDevRoute } from './simulatorApi';
import { SimulatorContext, type Catalog, type Phone } from './SimulatorContext';

const PANELS_BY_TAB: Record<string, ComponentType[]> = {
  Account: [LoginPanel, SmsPanel, TestCardsPanel],
  Machine: [MachinePanel, ProcessorPanel, ClockPanel],
  'Facility and shop': [FacilityPanel, ShopPanel],
  'Codes to scan': [CameraPanel],
  Device: [DevicePanel, DeviceEffectsPanel],
};

export function SimulatorPage(): ReactNode {
  const [phone, setPhone] = useState<Phone | null>(null);
  const [selectedTab, setSelectedTab] = useState('Account');
  const { data: catalog, error } = useQuery({
    queryKey: ['catalog'],
    queryFn: () => callDevRoute<Catalog>('catalog'),
  });

  function connectPhone({
    contentWindow: phoneWindow,
  }: HTMLIFrameElement): void {
    setPhone(
      phoneWindow?.phoneControls
        ? { ...phoneWindow.phoneControls, phoneWindow }
        : null
    );
  }

  return (
    <main className="page">
      <iframe
        className="phone"
        title="Phone"
        src={`phone.html${window.location.search}`}
        onLoad={(event) => connectPhone(event.currentTarget)}
      />
      <div className="simulator">
        <header>
          <h1>Komadome simulator</h1>
          <p className="hint">
            The phone runs the real app against the real server. These panels
            play everything around it.
          </p>
        </header>
        <div role="tablist" className="tabs">
          {Object.keys(PANELS_BY_TAB).map((tab) => (
            <button
              key={tab}
              role="tab"
              aria-selected={tab === selectedTab}
              onClick={() => setSelectedTab(tab)}
            >
              {tab}
            </button>
          ))}
        </div>
        {error && (
          <output className="display error">
            The API does not answer: {error.message}
          </output>
        )}
        {phone && catalog && (
          <SimulatorContext value={{ ...phone, ...catalog }}>
            {Object.entries(PANELS_BY_TAB).map(([tab, panels]) => (
              <div
                key={tab}
                role="tabpanel"
                aria-label={tab}
                hidden={tab !== selectedTab}
                className="panels"
              >
                {panels.map((Panel, index) => (
                  <Panel key={index} />
                ))}
              </div>
            ))}
          </SimulatorContext>
        )}
      </div>
    </main>
  );
}
