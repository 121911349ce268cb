export type PermissionName = 'location' | 'camera' | 'notifications';

/**
 * undetermined can still be requested; denied can be changed only in the system settings.
 * approximate is a granted location permission without precise location.
 */
export type PermissionState =
  'undetermined' | 'granted' | 'approximate' | 'denied';

export interface PermissionClient {
  checkPermission(name: PermissionName): Promise<PermissionState>;
  requestPermission(name: PermissionName): Promise<PermissionState>;
  openSystemSettings(): Promise<void>;
}
