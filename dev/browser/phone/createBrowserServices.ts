import type { FetchFunction } from '../../../app/src/services/ApiClient';
import type { AppServices } from '../../../app/src/services/AppServices';
import { createBackendServices } from '../../../app/src/services/createBackendServices';
import type { OfflineCache } from '../../../app/src/services/OfflineCache';
import { createFakeDeviceServices } from '../../appFakes/createFakeDeviceServices';
import type { FakeDevice } from '../../appFakes/FakeDevice';
import { API_URL } from '../apiUrl';
import { createFakeCodeScannerView } from './createFakeCodeScannerView';
import { FakeDatePickerDialog } from './FakeDatePickerDialog';
import { FakeDocumentExporter } from './FakeDocumentExporter';
import { FakePdfView } from './FakePdfView';
import { FakeWebPageView } from './FakeWebPageView';
import { getMapPageSource } from './getMapPageSource';

const localStorageCache: OfflineCache = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async (key) => localStorage.removeItem(key),
};

function createDeviceFetch(device: FakeDevice): FetchFunction {
  return async (url, init) => {
    if (device.state.networkDelayMs > 0) {
      await new Promise((resolve) =>
        setTimeout(resolve, device.state.networkDelayMs)
      );
    }
    if (!device.state.isOnline) {
      throw new TypeError('Network request failed: the fake device is offline');
    }
    return fetch(url, init);
  };
}

export function createBrowserServices(device: FakeDevice): AppServices {
  return {
    ...createBackendServices(API_URL, createDeviceFetch(device)),
    ...createFakeDeviceServices(
      device,
      localStorageCache,
      new URLSearchParams(window.location.search).get('link')
    ),
    documentExporter: new FakeDocumentExporter(device),
    mapPageSource: getMapPageSource(),
    views: {
      WebPageView: FakeWebPageView,
      CodeScannerView: createFakeCodeScannerView(device),
      PdfView: FakePdfView,
      DatePickerDialog: FakeDatePickerDialog,
    },
  };
}
