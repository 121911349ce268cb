import { HOUR_MS, MINUTE_MS } from '@komadome/core';
import { screen } from '@testing-library/react-native';
import { buildSignedInStorage } from '../../../dev/appFakes/buildSignedInStorage';
import { getDisplayedPayload } from '../machinePayment/openQrScreen';
import { FULL_MEMBER, LIGHT_USER } from '../support/entities';
import {
  advanceTime,
  applyChange,
  fillField,
  press,
  setForeground,
} from '../support/renderApp';
import { launchMemberApp, waitForPersistence } from './launchMemberApp';

const CLOCK_ERRORS_MS = [0, 30 * HOUR_MS, -30 * HOUR_MS];

const skipTime = (durationMs) =>
  applyChange(() => jest.advanceTimersByTime(durationMs));
const withholdResponse = () => new Promise(() => {});

test.each(CLOCK_ERRORS_MS)(
  'a cold start offline shows the card for 24 h with a device clock error of %i ms',
  async (deviceClockErrorMs) => {
    const { device, relaunch } = await launchMemberApp({ deviceClockErrorMs });
    await waitForPersistence();
    await applyChange(() => device.update({ isOnline: false }));
    await setForeground(false);
    await skipTime(24 * HOUR_MS - MINUTE_MS);

    await relaunch();
    await press('Card', 'tab');
    expect(getDisplayedPayload()).toBe('card:1');
    expect(screen.getByText('Card as of yesterday 14:20')).toBeOnTheScreen();
    expect(screen.getByText('1,284')).toBeOnTheScreen();

    await skipTime(MINUTE_MS);
    expect(getDisplayedPayload()).toBeNull();
    expect(screen.getByText('Connection needed.')).toBeOnTheScreen();
    expect(device.state.isBrightnessBoosted).toBe(false);

    await applyChange(() => device.update({ isOnline: true }));
    expect(getDisplayedPayload()).toBe('card:2');
    expect(screen.queryByText(/Card as of/)).toBeNull();
  }
);

test('draws the stored card before any response, and notes its age after the timeout', async () => {
  const { api, relaunch } = await launchMemberApp();
  await waitForPersistence();
  for (const routeName of Object.keys(api.handlers)) {
    api.handlers[routeName] = withholdResponse;
  }

  await relaunch();
  await press('Card', 'tab');
  expect(getDisplayedPayload()).toBe('card:1');

  await advanceTime(16_000);
  expect(screen.getByText('Card as of 14:20')).toBeOnTheScreen();
});

test.each(CLOCK_ERRORS_MS)(
  'renews a token at one hour while another tab is open, with a device clock error of %i ms',
  async (deviceClockErrorMs) => {
    const { api, relaunch } = await launchMemberApp({ deviceClockErrorMs });
    await waitForPersistence();
    await skipTime(59 * MINUTE_MS);
    await relaunch();
    expect(api.listRequests('issueQrToken')).toHaveLength(1);

    await skipTime(MINUTE_MS);
    expect(api.listRequests('issueQrToken')).toHaveLength(2);
  }
);

test('renews on resume, keeps the card when that fails, and retries', async () => {
  const { api } = await launchMemberApp();
  const { issueQrToken } = api.handlers;
  await press('Card', 'tab');
  await setForeground(false);
  await skipTime(3 * HOUR_MS);
  expect(api.listRequests('issueQrToken')).toHaveLength(1);

  api.handlers.issueQrToken = () => 'service_unavailable';
  await setForeground(true);
  expect(api.listRequests('issueQrToken')).toHaveLength(2);
  expect(getDisplayedPayload()).toBe('card:1');

  api.handlers.issueQrToken = issueQrToken;
  await skipTime(30_000);
  expect(getDisplayedPayload()).toBe('card:2');
});

test("another member never sees a card that is still in the device's storage", async () => {
  const { device, storage, relaunch } = await launchMemberApp();
  await waitForPersistence();
  const otherMember = {
    ...FULL_MEMBER,
    id: 'user-other',
    memberNo: '200000000006',
  };
  Object.entries(buildSignedInStorage('other-token', otherMember)).forEach(
    (entry) => storage.set(...entry)
  );
  await applyChange(() => device.update({ isOnline: false }));

  await relaunch();
  await press('Card', 'tab');

  expect(storage.get('queries')).toContain('card:1');
  expect(getDisplayedPayload()).toBeNull();
  expect(screen.queryByText('1,284')).toBeNull();
  expect(screen.getByText('Connection needed.')).toBeOnTheScreen();
});

test('a sign-out removes the card from storage and restores the brightness', async () => {
  const { api, device, storage, liveUpdates } = await launchMemberApp();
  await press('Card', 'tab');
  await waitForPersistence();
  expect(storage.get('queries')).toContain('card:1');

  api.handlers.listPoints = () => 'unauthenticated';
  await applyChange(() => liveUpdates.emit('points:update', { delta: 1 }));
  await waitForPersistence();

  expect([...storage.values()].join()).not.toMatch(
    new RegExp(`card:|${FULL_MEMBER.memberNo}`)
  );
  expect(device.state.isBrightnessBoosted).toBe(false);
});

test("a light user's upgrade ends on the new card", async () => {
  const { api } = await launchMemberApp({
    user: LIGHT_USER,
    handlers: { upgradeMe: () => ({ ...FULL_MEMBER, id: LIGHT_USER.id }) },
  });
  await press('Card', 'tab');
  expect(api.listRequests('issueQrToken')).toEqual([]);

  await press('Upgrade to full member');
  await fillField('Name', FULL_MEMBER.name);
  await fillField('Birth date', FULL_MEMBER.birthDate);
  await fillField('Email', FULL_MEMBER.email);
  await press('Become a full member');

  expect(screen.getByText(FULL_MEMBER.name)).toBeOnTheScreen();
  expect(getDisplayedPayload()).toBe('card:1');
});
