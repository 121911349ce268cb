import { Platform } from 'react-native';
import * as permissions from 'react-native-permissions';
import { NativePermissionClient } from './NativePermissionClient';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock')
);

const library = jest.mocked(permissions);
const { ANDROID, IOS } = permissions.PERMISSIONS;
let client;

function mockStatuses(libraryFunction, statuses) {
  libraryFunction.mockImplementation(async (names) =>
    Object.fromEntries(names.map((name) => [name, statuses[name]]))
  );
}

beforeEach(() => {
  jest.clearAllMocks();
  client = new NativePermissionClient();
});

describe('on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  test.each([
    ['granted', 'granted', 'granted'],
    ['denied', 'granted', 'approximate'],
    ['blocked', 'granted', 'approximate'],
    ['denied', 'denied', 'undetermined'],
    ['blocked', 'blocked', 'denied'],
  ])(
    'fine location %s with coarse location %s is %s',
    async (fineStatus, coarseStatus, expected) => {
      mockStatuses(library.requestMultiple, {
        [ANDROID.ACCESS_FINE_LOCATION]: fineStatus,
        [ANDROID.ACCESS_COARSE_LOCATION]: coarseStatus,
      });
      expect(await client.requestPermission('location')).toBe(expected);
    }
  );

  test('a blocked request stays denied until a check finds it granted', async () => {
    const checkCamera = (status) => {
      mockStatuses(library.checkMultiple, { [ANDROID.CAMERA]: status });
      return client.checkPermission('camera');
    };
    expect(await checkCamera('denied')).toBe('undetermined');
    mockStatuses(library.requestMultiple, { [ANDROID.CAMERA]: 'blocked' });
    await client.requestPermission('camera');

    expect(await checkCamera('denied')).toBe('denied');
    expect(await checkCamera('granted')).toBe('granted');
    expect(await checkCamera('denied')).toBe('undetermined');
  });
});

describe('on iOS', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
  });

  test.each([
    ['full', 'granted'],
    ['reduced', 'approximate'],
  ])('location with %s accuracy is %s', async (accuracy, expected) => {
    mockStatuses(library.checkMultiple, {
      [IOS.LOCATION_WHEN_IN_USE]: 'granted',
    });
    library.checkLocationAccuracy.mockResolvedValue(accuracy);
    expect(await client.checkPermission('location')).toBe(expected);
  });

  test('blocked location is denied, although its accuracy cannot be checked', async () => {
    mockStatuses(library.checkMultiple, {
      [IOS.LOCATION_WHEN_IN_USE]: 'blocked',
    });
    library.checkLocationAccuracy.mockRejectedValue(
      new Error('cannot_check_location_accuracy')
    );
    expect(await client.checkPermission('location')).toBe('denied');
  });

  test('only a request prompts for notifications', async () => {
    library.checkNotifications.mockResolvedValue({
      status: 'denied',
      settings: {},
    });
    library.requestNotifications.mockResolvedValue({
      status: 'granted',
      settings: {},
    });
    expect(await client.checkPermission('notifications')).toBe('undetermined');
    expect(library.requestNotifications).not.toHaveBeenCalled();
    expect(await client.requestPermission('notifications')).toBe('granted');
  });
});
