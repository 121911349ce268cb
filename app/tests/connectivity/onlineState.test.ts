import { screen } from '@testing-library/react-native';
import { Emitter } from '../../src/utils/Emitter';
import { buildList } from '../support/entities';
import { advanceTime, applyChange, renderApp } from '../support/renderApp';

const OFFLINE_BANNER = "You're offline. Fees may be out of date.";
const HOME_POLL_INTERVAL_MS = 15_500;

/** Renders Home with a connectivity monitor whose reports are independent of the fake device's network. */
async function renderWithSeparateMonitor() {
  const reports = new Emitter();
  const app = await renderApp({
    serviceOverrides: { connectivityMonitor: reports },
  });
  await applyChange(() => reports.emit(true));
  return { ...app, reports };
}

test('a response to a request sent before an offline report leaves the app offline', async () => {
  let resolveSessions;
  const { device } = await renderApp({
    handlers: {
      listSessions: () => new Promise((resolve) => (resolveSessions = resolve)),
    },
  });
  await applyChange(() => device.update({ isOnline: false }));

  await applyChange(() => resolveSessions(buildList([])));

  expect(screen.getByText(OFFLINE_BANNER)).toBeVisible();
});

test('a wrong offline report is overridden without waiting for a poll', async () => {
  const { reports } = await renderWithSeparateMonitor();

  await applyChange(() => reports.emit(false));

  expect(screen.queryByText(OFFLINE_BANNER)).toBeNull();
});

test('an overridden offline report applies again when a request fails', async () => {
  const { device, reports } = await renderWithSeparateMonitor();
  await applyChange(() => reports.emit(false));
  await advanceTime(HOME_POLL_INTERVAL_MS);
  expect(screen.queryByText(OFFLINE_BANNER)).toBeNull();

  await applyChange(() => device.update({ isOnline: false }));
  await advanceTime(HOME_POLL_INTERVAL_MS);

  expect(screen.getByText(OFFLINE_BANNER)).toBeVisible();
});

test('a failed request does not make the app offline while the device reports online', async () => {
  const { device } = await renderWithSeparateMonitor();

  await applyChange(() => device.update({ isOnline: false }));
  await advanceTime(HOME_POLL_INTERVAL_MS);

  expect(screen.queryByText(OFFLINE_BANNER)).toBeNull();
});
