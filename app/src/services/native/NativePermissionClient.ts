import { Platform } from 'react-native';
import {
  checkLocationAccuracy,
  checkMultiple,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  requestNotifications,
  type NotificationsResponse,
  type PermissionStatus,
} from 'react-native-permissions';
import type {
  PermissionClient,
  PermissionName,
  PermissionState,
} from '../PermissionClient';

/** The library's check functions, or its request functions. */
interface StatusSource {
  getStatuses: typeof checkMultiple;
  getNotificationStatus(): Promise<NotificationsResponse>;
}

const STATE_BY_STATUS: Record<PermissionStatus, PermissionState> = {
  denied: 'undetermined',
  granted: 'granted',
  limited: 'granted',
  blocked: 'denied',
  unavailable: 'denied',
};

async function getLocationState({
  getStatuses,
}: StatusSource): Promise<PermissionState> {
  if (Platform.OS === 'ios') {
    const { LOCATION_WHEN_IN_USE } = PERMISSIONS.IOS;
    const statuses = await getStatuses([LOCATION_WHEN_IN_USE]);
    const state = STATE_BY_STATUS[statuses[LOCATION_WHEN_IN_USE]];
    return state === 'granted' && (await checkLocationAccuracy()) === 'reduced'
      ? 'approximate'
      : state;
  }
  // Android 12 ignores a request for fine location that does not include coarse location.
  const { ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION } = PERMISSIONS.ANDROID;
  const statuses = await getStatuses([
    ACCESS_FINE_LOCATION,
    ACCESS_COARSE_LOCATION,
  ]);
  const state = STATE_BY_STATUS[statuses[ACCESS_FINE_LOCATION]];
  return state !== 'granted' && statuses[ACCESS_COARSE_LOCATION] === 'granted'
    ? 'approximate'
    : state;
}

async function getPermissionState(
  name: PermissionName,
  source: StatusSource
): Promise<PermissionState> {
  if (name === 'location') {
    return getLocationState(source);
  }
  if (name === 'notifications') {
    return STATE_BY_STATUS[(await source.getNotificationStatus()).status];
  }
  const { CAMERA } = PERMISSIONS[Platform.OS === 'ios' ? 'IOS' : 'ANDROID'];
  return STATE_BY_STATUS[(await source.getStatuses([CAMERA]))[CAMERA]];
}

export class NativePermissionClient implements PermissionClient {
  /** Android reveals a permanent denial only in the result of a request. */
  private readonly deniedNames = new Set<PermissionName>();

  async checkPermission(name: PermissionName): Promise<PermissionState> {
    const state = await getPermissionState(name, {
      getStatuses: checkMultiple,
      getNotificationStatus: checkNotifications,
    });
    return state === 'undetermined' && this.deniedNames.has(name)
      ? 'denied'
      : this.recordState(name, state);
  }

  async requestPermission(name: PermissionName): Promise<PermissionState> {
    const state = await getPermissionState(name, {
      getStatuses: requestMultiple,
      getNotificationStatus: () => requestNotifications(['alert', 'sound']),
    });
    return this.recordState(name, state);
  }

  openSystemSettings(): Promise<void> {
    return openSettings('application');
  }

  private recordState(
    name: PermissionName,
    state: PermissionState
  ): PermissionState {
    if (state === 'denied' && Platform.OS === 'android') {
      this.deniedNames.add(name);
    } else {
      this.deniedNames.delete(name);
    }
    return state;
  }
}
