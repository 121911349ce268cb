import type { FakeDevice } from '../../appFakes/FakeDevice';

/** What the phone page exposes to the simulator and to end-to-end tests. */
export interface PhoneControls {
  device: FakeDevice;
  setForeground(isForeground: boolean): void;
}

export const DEVICE_SETTINGS_KEY = 'deviceSettings';
/** Holds { token, user } in localStorage to make the next launch signed in. */
export const LAUNCH_ACCOUNT_KEY = 'launchAccount';

declare global {
  interface Window {
    phoneControls?: PhoneControls;
  }
}
