import type { AppServices } from '../AppServices';
import { createBackendServices } from '../createBackendServices';
import { readMapPageSource } from './buildSettings';
import { NativeAuthTokenStore } from './NativeAuthTokenStore';
import { NativeBrightnessController } from './NativeBrightnessController';
import { NativeClipboardWriter } from './NativeClipboardWriter';
import { NativeConnectivityMonitor } from './NativeConnectivityMonitor';
import { NativeDeviceInspector } from './NativeDeviceInspector';
import { NativeDocumentExporter } from './NativeDocumentExporter';
import { NativeGeolocationClient } from './NativeGeolocationClient';
import { NativeLinkHandler } from './NativeLinkHandler';
import { NativeNotificationScheduler } from './NativeNotificationScheduler';
import { NativeOfflineCache } from './NativeOfflineCache';
import { NativePermissionClient } from './NativePermissionClient';
import { NativeCodeScannerView } from './views/NativeCodeScannerView';
import { NativeDatePickerDialog } from './views/NativeDatePickerDialog';
import { NativePdfView } from './views/NativePdfView';
import { NativeWebPageView } from './views/NativeWebPageView';

export function createNativeServices(apiUrl: string): AppServices {
  return {
    ...createBackendServices(apiUrl, fetch),
    authTokenStore: new NativeAuthTokenStore(),
    offlineCache: new NativeOfflineCache(),
    connectivityMonitor: new NativeConnectivityMonitor(),
    geolocationClient: new NativeGeolocationClient(),
    permissionClient: new NativePermissionClient(),
    brightnessController: new NativeBrightnessController(),
    documentExporter: new NativeDocumentExporter(),
    notificationScheduler: new NativeNotificationScheduler(),
    deviceInspector: new NativeDeviceInspector(),
    clipboardWriter: new NativeClipboardWriter(),
    linkHandler: new NativeLinkHandler(),
    mapPageSource: readMapPageSource(),
    views: {
      WebPageView: NativeWebPageView,
      CodeScannerView: NativeCodeScannerView,
      PdfView: NativePdfView,
      DatePickerDialog: NativeDatePickerDialog,
    },
  };
}
