import { renderApp, setForeground } from '../support/renderApp';

test('a root view that mounts after an earlier one ended in the background is in the foreground', async () => {
  const { liveUpdates, relaunch } = await renderApp();
  await setForeground(false);
  expect(liveUpdates.isConnected()).toBe(false);

  await relaunch();

  expect(liveUpdates.isConnected()).toBe(true);
});
