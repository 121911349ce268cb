import { toTokyoDate, toTokyoTime } from '@komadome/core';
import type { ReactNode } from 'react';
import { SimulatorPanel } from '../controls';
import { useDeviceState } from '../SimulatorContext';

export function DeviceEffectsPanel(): ReactNode {
  const state = useDeviceState();
  const effects = {
    Brightness: state.isBrightnessBoosted ? 'Full' : 'Normal',
    'Kept awake': state.isKeptAwake ? 'Yes' : 'No',
    Clipboard: state.clipboardText,
    'Last opened link': state.openedUrls.at(-1),
    'Last shared file': state.sharedFiles.at(-1)?.fileName,
    'System settings opened': `${state.systemSettingsOpenCount}×`,
  };
  return (
    <SimulatorPanel
      title="What the app did"
      hint="Effects that a browser cannot show, and scheduled notifications."
    >
      <ul className="list">
        {Object.entries(effects).map(([label, value]) => (
          <li key={label}>
            <span className="hint">{label}</span>
            <span>{value ?? '–'}</span>
          </li>
        ))}
        {state.scheduledNotifications.map(
          ({ id, title, body, triggerAtMs }) => (
            <li key={id} className="display">
              <div>
                <strong>{title}</strong>
                <p>{body}</p>
                <p className="hint">
                  {toTokyoDate(triggerAtMs)} {toTokyoTime(triggerAtMs)}
                </p>
              </div>
            </li>
          )
        )}
      </ul>
    </SimulatorPanel>
  );
}
