import { Platform } from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import { NativeGeolocationClient } from './NativeGeolocationClient';

jest.mock('react-native-geolocation-service', () => ({
  watchPosition: jest.fn(() => 7),
  getCurrentPosition: jest.fn(),
  clearWatch: jest.fn(),
}));

const library = jest.mocked(Geolocation);
const FIX = { coords: { latitude: 35.68, longitude: 139.76, accuracy: 12 } };
const POSITION = { lat: 35.68, lng: 139.76, accuracyMeters: 12 };

function startWatch(platform = 'ios') {
  jest.replaceProperty(Platform, 'OS', platform);
  const positions = [];
  const unsubscribe = new NativeGeolocationClient().watchPosition((position) =>
    positions.push(position)
  );
  const [emitUpdate, emitError] = library.watchPosition.mock.lastCall;
  const [resolveFirstFix, rejectFirstFix] =
    library.getCurrentPosition.mock.lastCall;
  return {
    positions,
    unsubscribe,
    emitUpdate,
    emitError,
    resolveFirstFix,
    rejectFirstFix,
  };
}

test('reports a position while the device does not move', () => {
  const watch = startWatch();
  watch.resolveFirstFix(FIX);
  expect(watch.positions).toEqual([POSITION]);
});

test('reports null when the first fix times out, then a later position', () => {
  const watch = startWatch();
  watch.rejectFirstFix();
  watch.emitUpdate(FIX);
  expect(watch.positions).toEqual([null, POSITION]);
});

test('ignores a timeout of the first fix after an update', () => {
  const watch = startWatch();
  watch.emitUpdate(FIX);
  watch.rejectFirstFix();
  expect(watch.positions).toEqual([POSITION]);
});

test.each([
  ['keeps', 'ios', [POSITION]],
  ['clears', 'android', [POSITION, null]],
])('a watch error %s the position on %s', (_effect, platform, expected) => {
  const watch = startWatch(platform);
  watch.emitUpdate(FIX);
  watch.emitError();
  expect(watch.positions).toEqual(expected);
});

test('reports nothing after unsubscribing', () => {
  const watch = startWatch();
  watch.unsubscribe();
  watch.resolveFirstFix(FIX);
  expect(library.clearWatch).toHaveBeenCalledWith(7);
  expect(watch.positions).toEqual([]);
});
