import { HOUR_MS, toIsoTimestamp } from '@komadome/core';
import { screen } from '@testing-library/react-native';
import { SectionList } from 'react-native';
import { buildList } from '../support/entities';
import { advanceTime, applyChange, press } from '../support/renderApp';
import { buildPointsEntry, launchMemberApp } from './launchMemberApp';

const SCAN_ENTRY = buildPointsEntry({ id: 'entry-2', delta: 38 });
const FEBRUARY_START_MS = Date.parse('2027-02-01T00:00:00+09:00');

/** Entries of 1 pt at 6 h intervals. The newest is at the first instant of February, and January has 124. */
function buildLedger(entryCount) {
  return Array.from({ length: entryCount }, (_value, index) =>
    buildPointsEntry({
      id: `entry-${index}`,
      delta: 1,
      at: toIsoTimestamp(FEBRUARY_START_MS - index * 6 * HOUR_MS),
    })
  );
}

async function openHistory(options) {
  const app = await launchMemberApp(options);
  await press('Card', 'tab');
  await press(/Points history/);
  return app;
}

test('points:update closes the enlarged code and shows the earned points for a while', async () => {
  const { entries, liveUpdates } = await launchMemberApp();
  await press('Card', 'tab');
  expect(screen.queryByText(/Earned at/)).toBeNull();
  await press('Enlarge QR code');

  entries.unshift(SCAN_ENTRY);
  await applyChange(() => liveUpdates.emit('points:update', { delta: 38 }));
  expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();
  expect(screen.getByText('+38 pt')).toBeOnTheScreen();
  expect(screen.getByText('Earned at Yaesu Books')).toBeOnTheScreen();

  await advanceTime(8000);
  expect(screen.queryByText('+38 pt')).toBeNull();
  expect(screen.getByText('1,322')).toBeOnTheScreen();
});

test('a points:update during the first request for the balance is not lost', async () => {
  const { api, liveUpdates } = await launchMemberApp({
    handlers: {
      listPoints: () =>
        new Promise((resolve) =>
          setTimeout(resolve, 1000, buildList([], { balance: 100 }))
        ),
    },
  });
  await press('Card', 'tab');

  api.handlers.listPoints = () => buildList([SCAN_ENTRY], { balance: 138 });
  await applyChange(() => liveUpdates.emit('points:update', { delta: 38 }));
  await advanceTime(1500);

  expect(screen.getByText('138')).toBeOnTheScreen();
});

test('polls the balance only while the tab is active and the socket is disconnected', async () => {
  const { api, entries, liveUpdates } = await launchMemberApp();
  async function countPolls() {
    const initialCount = api.listRequests('listPoints').length;
    await advanceTime(6000);
    return api.listRequests('listPoints').length - initialCount;
  }
  await press('Card', 'tab');
  expect(await countPolls()).toBe(0);

  await applyChange(() => liveUpdates.setConnected(false));
  entries.unshift(SCAN_ENTRY);
  expect(await countPolls()).toBe(2);
  expect(screen.getByText('+38 pt')).toBeOnTheScreen();

  await press('Receipts', 'tab');
  expect(await countPolls()).toBe(0);
});

test('neither a refund nor points earned on another screen are announced as a gain', async () => {
  const { entries, liveUpdates } = await launchMemberApp();
  await press('Card', 'tab');
  entries.unshift(
    buildPointsEntry({ id: 'refund', delta: -4, reason: 'refund' })
  );
  await applyChange(() => liveUpdates.emit('points:update', { delta: -4 }));
  expect(screen.getByText('Today −4 pt')).toBeOnTheScreen();

  await press(/Points history/);
  entries.unshift(SCAN_ENTRY);
  await applyChange(() => liveUpdates.emit('points:update', { delta: 38 }));
  await press('Back');

  expect(screen.getByText('1,318')).toBeOnTheScreen();
  expect(screen.queryByRole('status')).toBeNull();
});

test("history shows a month's total once all of it has loaded, and retries a failed page", async () => {
  const { device } = await openHistory({ entries: buildLedger(130) });
  expect(screen.getByText('Feb 2027')).toBeOnTheScreen();
  expect(screen.getByText('Jan 2027')).toBeOnTheScreen();
  expect(screen.queryByText('+99 pt')).toBeNull();

  device.state.isOnline = false;
  await press('Show more');
  expect(screen.getByText('Connection needed.')).toBeOnTheScreen();

  device.state.isOnline = true;
  await press('Retry');
  expect(screen.getByText('+124 pt')).toBeOnTheScreen();
  expect(screen.queryByText('Show more')).toBeNull();
});

test('history mounts only a window of 5,000 entries', async () => {
  const entries = buildLedger(5000);
  await openHistory({
    handlers: { listPoints: () => buildList(entries, { balance: 5000 }) },
  });
  const { sections } = screen.UNSAFE_getByType(SectionList).props;
  expect(sections.flatMap(({ data }) => data)).toHaveLength(5000);
  expect(screen.getAllByText('Yaesu Books').length).toBeLessThan(100);
});

test('an empty history says how to earn points', async () => {
  await openHistory({ entries: [] });
  expect(screen.getByText(/Earn 1 pt for every ¥100/)).toBeOnTheScreen();
});
