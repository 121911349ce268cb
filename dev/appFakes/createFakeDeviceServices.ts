import type { AppServices } from '../../app/src/services/AppServices';
import type { BackendServices } from '../../app/src/services/createBackendServices';
import type { OfflineCache } from '../../app/src/services/OfflineCache';
import type { FakeDevice } from './FakeDevice';

export const FAKE_KEYCHAIN_KEY = 'keychain';

type DeviceServices = Omit<
  AppServices,
  keyof BackendServices | 'documentExporter' | 'views' | 'mapPageSource'
>;

/** The fakes that the browser page and component tests share. */
export function createFakeDeviceServices(
  device: FakeDevice,
  storage: OfflineCache,
  launchUrl: string | null = null
): DeviceServices {
  return {
    offlineCache: storage,
    authTokenStore: {
      readToken: () => storage.getItem(FAKE_KEYCHAIN_KEY),
      writeToken: (token) => storage.setItem(FAKE_KEYCHAIN_KEY, token),
      deleteToken: () => storage.removeItem(FAKE_KEYCHAIN_KEY),
    },
    connectivityMonitor: {
      subscribe: (listener) => device.watch('isOnline', listener),
    },
    geolocationClient: {
      watchPosition: (listener) => device.watch('position', listener),
    },
    permissionClient: {
      checkPermission: async (name) => device.state.permissions[name],
      async requestPermission(name) {
        if (device.state.permissions[name] === 'undetermined') {
          device.setPermission(name, 'granted');
        }
        return device.state.permissions[name];
      },
      openSystemSettings: async () =>
        device.update({
          systemSettingsOpenCount: device.state.systemSettingsOpenCount + 1,
        }),
    },
    brightnessController: {
      setBoosted: (isBrightnessBoosted) =>
        device.update({ isBrightnessBoosted }),
      setKeptAwake: (isKeptAwake) => device.update({ isKeptAwake }),
    },
    notificationScheduler: {
      replaceScheduled: async (scheduledNotifications) =>
        device.update({ scheduledNotifications }),
    },
    deviceInspector: {
      getDeviceDetails: () => ({
        platform: 'simulator',
        model: 'Simulator',
        osVersion: '1',
        appVersion: '0.1.0',
      }),
      getLanguageTag: () => device.state.languageTag,
      getTextScale: () => device.state.textScale,
      subscribeToTextScale: device.changes.subscribe,
    },
    clipboardWriter: {
      copyText: (clipboardText) => device.update({ clipboardText }),
    },
    linkHandler: {
      openUrl: async (url) =>
        device.update({ openedUrls: [...device.state.openedUrls, url] }),
      getLaunchUrl: async () => launchUrl,
      subscribe: device.incomingLinks.subscribe,
    },
  };
}
