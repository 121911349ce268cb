import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';
import { NativeGeolocationClient } from './NativeGeolocationClient';

// The library's JavaScript runs unchanged, because it decides when the native stream starts and stops.
jest.mock('react-native-geolocation-service', () => {
  require('react-native').NativeModules.RNFusedLocation = {
    getCurrentPosition: jest.fn(),
    startObserving: jest.fn(),
    stopObserving: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  };
  return jest.requireActual('react-native-geolocation-service');
});

const nativeModule = NativeModules.RNFusedLocation;
const FIX = { coords: { latitude: 35.68, longitude: 139.76, accuracy: 12 } };
const POSITION = { lat: 35.68, lng: 139.76, accuracyMeters: 12 };
const emitError = () => DeviceEventEmitter.emit('geolocationError', {});
const watches = [];
let isLocationEnabled;
let isStreaming;

nativeModule.startObserving.mockImplementation(() => {
  isStreaming = isLocationEnabled;
  if (!isStreaming) {
    setTimeout(emitError);
  }
});
nativeModule.stopObserving.mockImplementation(() => (isStreaming = false));

function emitUpdate() {
  if (isStreaming) {
    DeviceEventEmitter.emit('geolocationDidChange', FIX);
  }
}

function startWatch(platform = 'ios') {
  jest.replaceProperty(Platform, 'OS', platform);
  const positions = [];
  const unsubscribe = new NativeGeolocationClient().watchPosition((position) =>
    positions.push(position)
  );
  const [, resolveFirstFix, rejectFirstFix] =
    nativeModule.getCurrentPosition.mock.lastCall;
  watches.push({ positions, unsubscribe, resolveFirstFix, rejectFirstFix });
  return watches.at(-1);
}

beforeEach(() => {
  isLocationEnabled = true;
});
afterEach(() => watches.splice(0).forEach((watch) => watch.unsubscribe()));

test('reports a position while the device does not move', () => {
  const watch = startWatch();
  watch.resolveFirstFix(FIX);
  expect(watch.positions).toEqual([POSITION]);
});

test('reports null when the first fix times out, then a later position', () => {
  const watch = startWatch();
  watch.rejectFirstFix();
  emitUpdate();
  expect(watch.positions).toEqual([null, POSITION]);
});

test('ignores a timeout of the first fix after an update', () => {
  const watch = startWatch();
  emitUpdate();
  watch.rejectFirstFix();
  expect(watch.positions).toEqual([POSITION]);
});

test.each([
  ['keeps', 'ios', [POSITION]],
  ['clears', 'android', [POSITION, null]],
])('a watch error %s the position on %s', (_effect, platform, expected) => {
  const watch = startWatch(platform);
  emitUpdate();
  emitError();
  expect(watch.positions).toEqual(expected);
});

test('every watch resumes when location is switched on in the Quick Settings of Android', () => {
  isLocationEnabled = false;
  startWatch('android');
  startWatch('android');
  const listLatestPositions = () =>
    watches.map(({ positions }) => positions.at(-1));
  jest.advanceTimersByTime(60_000);
  expect(listLatestPositions()).toEqual([null, null]);

  isLocationEnabled = true;
  jest.advanceTimersByTime(5_000);
  emitUpdate();
  expect(listLatestPositions()).toEqual([POSITION, POSITION]);
});

test('unsubscribing stops the stream and ignores a late first fix', () => {
  const watch = startWatch();
  watch.unsubscribe();
  watch.resolveFirstFix(FIX);
  expect(isStreaming).toBe(false);
  expect(watch.positions).toEqual([]);
});

test('unsubscribing after an error neither restarts the watch nor ends a later one with the same id', () => {
  const failedWatch = startWatch('android');
  emitError();
  const laterWatch = startWatch('android');
  failedWatch.unsubscribe();
  jest.advanceTimersByTime(60_000);
  emitUpdate();
  expect(failedWatch.positions).toEqual([null]);
  expect(laterWatch.positions).toEqual([POSITION]);
});
