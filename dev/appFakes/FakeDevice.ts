import type { Position } from '@komadome/core';
import type { LocalFile } from '../../app/src/services/DocumentExporter';
import type { LocalNotification } from '../../app/src/services/NotificationScheduler';
import type {
  PermissionName,
  PermissionState,
} from '../../app/src/services/PermissionClient';
import { Emitter } from '../../app/src/utils/Emitter';

/** What the simulator or a test sets. */
export interface DeviceSettings {
  languageTag: string;
  isOnline: boolean;
  /** Added to every HTTP request. */
  networkDelayMs: number;
  /** null means that there is no fix. */
  position: Position | null;
  permissions: Record<PermissionName, PermissionState>;
  textScale: number;
}

/** What the app did to the device. */
export interface DeviceEffects {
  isBrightnessBoosted: boolean;
  isKeptAwake: boolean;
  clipboardText: string | null;
  openedUrls: string[];
  systemSettingsOpenCount: number;
  sharedFiles: LocalFile[];
  scheduledNotifications: LocalNotification[];
}

export type DeviceState = DeviceSettings & DeviceEffects;

/** 40 m from the seeded lot yaesu-2. */
export const DEFAULT_POSITION: Position = {
  lat: 35.67932,
  lng: 139.76906,
  accuracyMeters: 12,
};

const INITIAL_STATE: DeviceState = {
  languageTag: 'en-US',
  isOnline: true,
  networkDelayMs: 0,
  position: DEFAULT_POSITION,
  permissions: {
    location: 'granted',
    camera: 'granted',
    notifications: 'granted',
  },
  textScale: 1,
  isBrightnessBoosted: false,
  isKeptAwake: false,
  clipboardText: null,
  openedUrls: [],
  systemSettingsOpenCount: 0,
  sharedFiles: [],
  scheduledNotifications: [],
};

/** The observable phone behind the fake device services. */
export class FakeDevice {
  readonly changes = new Emitter();
  /** Emit a payload to hold its QR code in front of the camera. */
  readonly cameraCodes = new Emitter<string>();
  /** Emit a komadome:// link to open it in the running app. */
  readonly incomingLinks = new Emitter<string>();
  state: DeviceState;

  constructor(settings: Partial<DeviceSettings> = {}) {
    this.state = {
      ...INITIAL_STATE,
      ...settings,
      permissions: { ...INITIAL_STATE.permissions, ...settings.permissions },
    };
  }

  update(changes: Partial<DeviceState>): void {
    this.state = { ...this.state, ...changes };
    this.changes.emit();
  }

  setPermission(name: PermissionName, permissionState: PermissionState): void {
    this.update({
      permissions: { ...this.state.permissions, [name]: permissionState },
    });
  }

  /** Calls listener with the current value of key and at each change. Returns the unsubscribe function. */
  watch<Key extends keyof DeviceState>(
    key: Key,
    listener: (value: DeviceState[Key]) => void
  ): () => void {
    let value = this.state[key];
    listener(value);
    return this.changes.subscribe(() => {
      if (value !== this.state[key]) {
        value = this.state[key];
        listener(value);
      }
    });
  }
}
