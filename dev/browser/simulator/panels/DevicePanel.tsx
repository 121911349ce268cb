import type { Position } from '@komadome/core';
import type { ReactNode } from 'react';
import type {
  PermissionName,
  PermissionState,
} from '../../../../app/src/services/PermissionClient';
import { DEFAULT_POSITION } from '../../../appFakes/FakeDevice';
import { SelectField, SimulatorPanel } from '../controls';
import { useDeviceState, useSimulator } from '../SimulatorContext';

const NETWORKS: [string, { isOnline: boolean; networkDelayMs: number }][] = [
  ['Online', { isOnline: true, networkDelayMs: 0 }],
  ['Slow (2 s)', { isOnline: true, networkDelayMs: 2000 }],
  ['Timing out', { isOnline: true, networkDelayMs: 15_500 }],
  ['Offline', { isOnline: false, networkDelayMs: 0 }],
];

const POSITIONS: [string, Position | null][] = [
  ['At Yaesu 2-chome', DEFAULT_POSITION],
  ['At Yaesu 2-chome, ±150 m', { ...DEFAULT_POSITION, accuracyMeters: 150 }],
  ['1 km away', { lat: 35.6801, lng: 139.7583, accuracyMeters: 12 }],
  ['Shibuya', { lat: 35.658, lng: 139.7016, accuracyMeters: 12 }],
  ['No fix', null],
];

const PERMISSION_LABELS: [PermissionName, string][] = [
  ['location', 'Location access'],
  ['camera', 'Camera access'],
  ['notifications', 'Notifications'],
];
const PERMISSION_STATES: [string, PermissionState][] = [
  ['Granted', 'granted'],
  ['Not asked', 'undetermined'],
  ['Denied', 'denied'],
  ['Approximate', 'approximate'],
];

export function DevicePanel(): ReactNode {
  const { device, phoneWindow, setForeground } = useSimulator();
  const {
    isOnline,
    networkDelayMs,
    position,
    permissions,
    languageTag,
    textScale,
  } = useDeviceState();
  const restartApp = (): void => phoneWindow.location.reload();

  /** As on a phone, the app is in the background while a permission changes. */
  function changePermission(
    name: PermissionName,
    state: PermissionState
  ): void {
    setForeground(false);
    device.setPermission(name, state);
    setForeground(true);
  }

  function changeLanguage(newTag: string): void {
    device.update({ languageTag: newTag });
    restartApp();
  }

  return (
    <SimulatorPanel title="Device settings">
      <SelectField
        label="Network"
        value={{ isOnline, networkDelayMs }}
        options={NETWORKS}
        onChange={(network) => device.update(network)}
      />
      <SelectField
        label="Position"
        value={position}
        options={POSITIONS}
        onChange={(value) => device.update({ position: value })}
      />
      <div className="row">
        {PERMISSION_LABELS.map(([name, label]) => (
          <SelectField
            key={name}
            label={label}
            value={permissions[name]}
            options={
              name === 'location'
                ? PERMISSION_STATES
                : PERMISSION_STATES.slice(0, -1)
            }
            onChange={(state) => changePermission(name, state)}
          />
        ))}
      </div>
      <div className="row">
        <SelectField
          label="Device language"
          value={languageTag.startsWith('ja') ? 'ja-JP' : 'en-US'}
          options={[
            ['English', 'en-US'],
            ['日本語', 'ja-JP'],
          ]}
          onChange={changeLanguage}
        />
        <SelectField
          label="Text size"
          value={textScale}
          options={[
            ['100%', 1],
            ['150%', 1.5],
            ['200%', 2],
          ]}
          onChange={(value) => device.update({ textScale: value })}
        />
      </div>
      <div className="row">
        <button onClick={() => setForeground(false)}>Background</button>
        <button onClick={() => setForeground(true)}>Resume</button>
        <button onClick={restartApp}>Kill and relaunch</button>
      </div>
    </SimulatorPanel>
  );
}
