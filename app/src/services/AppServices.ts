import type { AuthTokenStore } from './AuthTokenStore';
import type { BrightnessController } from './BrightnessController';
import type { BackendServices } from './createBackendServices';
import type { DeviceInspector } from './DeviceInspector';
import type { DocumentExporter } from './DocumentExporter';
import type { GeolocationClient } from './GeolocationClient';
import type { LinkHandler } from './LinkHandler';
import type { NativeViews, WebPageSource } from './NativeViews';
import type { NotificationScheduler } from './NotificationScheduler';
import type { OfflineCache } from './OfflineCache';
import type { PermissionClient } from './PermissionClient';
import type { ConnectivityMonitor } from './ConnectivityMonitor';
import type { ClipboardWriter } from './ClipboardWriter';

/** Everything that App takes from its entry point. */
export interface AppServices extends BackendServices {
  authTokenStore: AuthTokenStore;
  offlineCache: OfflineCache;
  connectivityMonitor: ConnectivityMonitor;
  geolocationClient: GeolocationClient;
  permissionClient: PermissionClient;
  brightnessController: BrightnessController;
  documentExporter: DocumentExporter;
  notificationScheduler: NotificationScheduler;
  deviceInspector: DeviceInspector;
  clipboardWriter: ClipboardWriter;
  linkHandler: LinkHandler;
  views: NativeViews;
  /** The page that draws the map. null shows the tile-free pin view. */
  mapPageSource: WebPageSource | null;
}
