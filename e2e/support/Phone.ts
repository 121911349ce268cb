import { userSchema } from '@komadome/core';
import { expect } from '@playwright/test';
import { createRequire } from 'node:module';
import {
  DEVICE_SETTINGS_KEY,
  LAUNCH_ACCOUNT_KEY,
} from '../../dev/browser/phone/PhoneControls';
import { auditScreen } from './auditScreen';
import { decodeCodes } from './decodeCodes';

// The app workspace is CommonJS to Node.
const { createTranslator } = createRequire(import.meta.url)(
  '../../app/src/locales/index.ts'
);

/** The app alone in a phone-sized page, with controls for its fake device. */
export class Phone {
  constructor(page, apiUrl) {
    this.page = page;
    this.apiUrl = apiUrl;
  }

  /** Launches the app, signed in when user (from server.createUser or server.signIn) is given. */
  async launch({
    user = null,
    language = 'en',
    link = null,
    ...deviceSettings
  } = {}) {
    this.language = language;
    this.t = createTranslator(language).t;
    const storage = {
      [DEVICE_SETTINGS_KEY]: JSON.stringify({
        languageTag: language,
        ...deviceSettings,
      }),
      [LAUNCH_ACCOUNT_KEY]: JSON.stringify(
        user && { token: user.token, user: userSchema.parse(user) }
      ),
    };
    await this.page.route(
      '**/blank',
      (route) =>
        route.fulfill({
          contentType: 'text/html',
          body: '<link rel="icon" href="data:,">',
        }),
      { times: 1 }
    );
    await this.page.goto(`${process.env.PAGES_URL}blank`);
    await this.page.evaluate(
      (entries) => Object.assign(localStorage, entries),
      storage
    );
    await this.page.goto(
      `${process.env.PAGES_URL}phone.html?${new URLSearchParams({ api: this.apiUrl, ...(link && { link }) })}`
    );
  }

  /** Kills the app and launches it again with its storage intact. */
  relaunch() {
    return this.page.reload();
  }

  /** Screens lower in the stack stay in the document, so this matches visible text only. */
  getText(text, options) {
    return this.page.getByText(text, options).filter({ visible: true });
  }

  getButton(name, options) {
    return this.page.getByRole('button', { name, ...options });
  }

  getField(name) {
    return this.page
      .getByLabel(name, { exact: true })
      .filter({ visible: true });
  }

  /** Presses the last match, which is the one in a dialog when one is open. */
  press(name, options) {
    return this.getButton(name, options).last().click();
  }

  openTab(name) {
    return this.page
      .getByRole('tab', { name: this.t(`common.tabs.${name}`) })
      .click();
  }

  updateDevice(changes) {
    return this.page.evaluate(
      (values) => window.phoneControls.device.update(values),
      changes
    );
  }

  getDeviceState() {
    return this.page.evaluate(() => window.phoneControls.device.state);
  }

  setForeground(isForeground) {
    return this.page.evaluate(
      (value) => window.phoneControls.setForeground(value),
      isForeground
    );
  }

  /** Changes a permission as a user does: in the system settings, with the app in the background. */
  async setPermission(name, state) {
    await this.setForeground(false);
    await this.page.evaluate(
      (values) => window.phoneControls.device.setPermission(...values),
      [name, state]
    );
    await this.setForeground(true);
  }

  showCodeToCamera(payload) {
    return this.page.evaluate(
      (value) => window.phoneControls.device.cameraCodes.emit(value),
      payload
    );
  }

  openLink(url) {
    return this.page.evaluate(
      (value) => window.phoneControls.device.incomingLinks.emit(value),
      url
    );
  }

  /** Waits for a code other than previousText, and decodes it from a screenshot of the whole screen. */
  async readDisplayedCode(format = 'QRCode', previousText = null) {
    let text;
    await expect(async () => {
      [text] = await decodeCodes(await this.page.screenshot(), format);
      expect(text).toBeDefined();
      expect(text).not.toBe(previousText);
    }).toPass({ timeout: 30_000 });
    return text;
  }

  auditScreen(name) {
    return auditScreen(this.page, this.language, name);
  }
}
