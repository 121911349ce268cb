import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { NativeConnectivityMonitor } from './NativeConnectivityMonitor';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
  refresh: jest.fn(),
}));

test.each([
  [true, true],
  [null, true],
  [false, false],
])('isConnected %p is reported as isOnline %p', (isConnected, expected) => {
  const listener = jest.fn();
  new NativeConnectivityMonitor().subscribe(listener);
  const [emitNetworkState] = jest.mocked(NetInfo.addEventListener).mock
    .lastCall;
  emitNetworkState({ isConnected, isInternetReachable: false });
  expect(listener).toHaveBeenCalledWith(expected);
});

test('reads the network state again on resume', () => {
  new NativeConnectivityMonitor().subscribe(jest.fn());
  const [, emitAppState] = jest.mocked(AppState.addEventListener).mock.lastCall;
  emitAppState('background');
  emitAppState('active');
  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});

test("turns off the library's requests to its reachability URL", () => {
  new NativeConnectivityMonitor().subscribe(jest.fn());
  const [{ reachabilityShouldRun }] = jest.mocked(NetInfo.configure).mock
    .lastCall;
  expect(reachabilityShouldRun()).toBe(false);
});
