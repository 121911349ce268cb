import { press, renderApp } from '../support/renderApp';

/** Renders the app, opens the Settings tab and presses each of buttonNames in turn. */
export async function openSettings(buttonNames, options) {
  const app = await renderApp(options);
  await press('Settings', 'tab');
  for (const name of buttonNames) {
    await press(name);
  }
  return app;
}
