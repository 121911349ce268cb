import { createRoot } from 'react-dom/client';
import { App } from '../../../app/src/App';
import { TextViewsContext } from '../../../app/src/components/common/TextViewsContext';
import { buildSignedInStorage } from '../../appFakes/buildSignedInStorage';
import { FakeDevice, type DeviceSettings } from '../../appFakes/FakeDevice';
import { createBrowserServices } from './createBrowserServices';
import { createFakeTextViews } from './createFakeTextViews';
import { DEVICE_SETTINGS_KEY, LAUNCH_ACCOUNT_KEY } from './PhoneControls';

const launchAccount = JSON.parse(
  localStorage.getItem(LAUNCH_ACCOUNT_KEY) ?? 'null'
);
localStorage.removeItem(LAUNCH_ACCOUNT_KEY);
if (launchAccount) {
  Object.assign(
    localStorage,
    buildSignedInStorage(launchAccount.token, launchAccount.user)
  );
}

const device = new FakeDevice({
  languageTag: navigator.language,
  ...JSON.parse(localStorage.getItem(DEVICE_SETTINGS_KEY) ?? '{}'),
});

device.changes.subscribe(() => {
  const {
    languageTag,
    isOnline,
    networkDelayMs,
    position,
    permissions,
    textScale,
  } = device.state;
  localStorage.setItem(
    DEVICE_SETTINGS_KEY,
    JSON.stringify({
      languageTag,
      isOnline,
      networkDelayMs,
      position,
      permissions,
      textScale,
    } satisfies DeviceSettings)
  );
});

/** react-native-web derives AppState from the document's visibility. */
function setForeground(isForeground: boolean): void {
  if (isForeground) {
    Reflect.deleteProperty(document, 'visibilityState');
  } else {
    Object.defineProperty(document, 'visibilityState', {
      value: 'hidden',
      configurable: true,
    });
  }
  document.dispatchEvent(new Event('visibilitychange'));
}

window.phoneControls = { device, setForeground };
document.documentElement.lang = device.state.languageTag;
createRoot(document.getElementById('root')!).render(
  <TextViewsContext value={createFakeTextViews(device)}>
    <App services={createBrowserServices(device)} />
  </TextViewsContext>
);
