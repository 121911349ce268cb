import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { buildSignedInStorage } from '../../../dev/appFakes/buildSignedInStorage';
import { createFakeDeviceServices } from '../../../dev/appFakes/createFakeDeviceServices';
import { FakeDevice } from '../../../dev/appFakes/FakeDevice';
import { FakePaymentGateway } from '../../../dev/appFakes/FakePaymentGateway';
import { App } from '../../src/App';
import { ApiClient } from '../../src/services/ApiClient';
import { ServerClock } from '../../src/services/ServerClock';
import { buildList, buildMethod, CLIENT_CONFIG, FULL_MEMBER } from './entities';
import { FakeApi, SERVER_START_MS } from './FakeApi';
import { FakeLiveUpdates } from './FakeLiveUpdates';

const SAFE_AREA_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, left: 0, right: 0, bottom: 34 },
};
const TIME_STEP_MS = 500;
const FLUSH_ROUND_COUNT = 6;

/** Each native view renders a View with its name as testID and its props, so a test can fire its callbacks. */
const FAKE_VIEWS = Object.fromEntries(
  ['WebPageView', 'CodeScannerView', 'PdfView', 'DatePickerDialog'].map(
    (name) => [name, (props) => <View testID={name} {...props} />]
  )
);

/** Lets requests, their renders and the requests that follow from those finish, without moving the clock. */
async function flushUpdates() {
  for (let round = 0; round < FLUSH_ROUND_COUNT; round++) {
    await act(() => jest.advanceTimersByTimeAsync(0));
  }
}

/** Moves the device's and the server's clocks together, rendering between steps as the real app would. */
export async function advanceTime(durationMs) {
  for (
    let remainingMs = durationMs;
    remainingMs > 0;
    remainingMs -= TIME_STEP_MS
  ) {
    await act(() =>
      jest.advanceTimersByTimeAsync(Math.min(remainingMs, TIME_STEP_MS))
    );
  }
  await flushUpdates();
}

/** Runs a change that comes from outside React, such as device.update or liveUpdates.emit. */
export async function applyChange(change) {
  await act(async () => change());
  await flushUpdates();
}

export async function press(name, role = 'button') {
  fireEvent.press(screen.getAllByRole(role, { name }).at(-1));
  await flushUpdates();
}

export async function fillField(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}

export function setForeground(isForeground) {
  return applyChange(() =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) =>
      listener(isForeground ? 'active' : 'background')
    )
  );
}

/** Renders the whole app in English with fake services. Pass user: null for a visitor. */
export async function renderApp({
  user = FULL_MEMBER,
  handlers = {},
  deviceSettings,
  launchUrl,
  deviceClockErrorMs = 0,
  serviceOverrides,
} = {}) {
  jest.setSystemTime(SERVER_START_MS + deviceClockErrorMs);
  const device = new FakeDevice(deviceSettings);
  const storage = new Map(
    Object.entries(user ? buildSignedInStorage('bearer-token', user) : {})
  );
  const api = new FakeApi(device, {
    getConfig: () => CLIENT_CONFIG,
    getMe: () => user,
    listPoints: () => buildList([], { balance: 1284 }),
    listPaymentMethods: () => buildList([buildMethod()]),
    issueQrToken: () => 'service_unavailable',
    ...handlers,
  });
  const cache = {
    getItem: async (key) => storage.get(key) ?? null,
    setItem: async (key, value) => storage.set(key, value),
    removeItem: async (key) => storage.delete(key),
  };
  const fakes = {
    liveUpdates: new FakeLiveUpdates(),
    paymentGateway: new FakePaymentGateway(),
  };

  async function launch() {
    AppState.addEventListener.mockClear();
    const serverClock = new ServerClock();
    const apiClient = new ApiClient('https://api.test', serverClock, api.fetch);
    const services = {
      ...createFakeDeviceServices(device, cache, launchUrl),
      ...fakes,
      serverClock,
      apiClient,
      views: FAKE_VIEWS,
      mapPageSource: null,
      ...serviceOverrides,
    };
    render(
      <SafeAreaProvider initialMetrics={SAFE_AREA_METRICS}>
        <App services={services} />
      </SafeAreaProvider>
    );
    await flushUpdates();
  }

  /** Kills the app, so that no clean-up reaches the server or the storage, and launches it again. */
  async function relaunch() {
    const { isOnline } = device.state;
    const storedEntries = [...storage];
    device.state = { ...device.state, isOnline: false };
    screen.unmount();
    await flushUpdates();
    device.state = { ...device.state, isOnline };
    storedEntries.forEach(([key, value]) => storage.set(key, value));
    await launch();
  }

  await launch();
  return { ...fakes, api, device, storage, relaunch };
}
