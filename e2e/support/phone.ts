import { expect } from '@playwright/test';
import { toMerged } from 'es-toolkit';
import { buildStorageEntries } from '../../test/buildStorageEntries';

/** Returns the fake device state whose clock reads `instant` now. */
export function getClockState(instant) {
  return { clockOffsetMs: new Date(instant).getTime() - Date.now() };
}

/** Drives the preview in `page` and its fake device. */
export function createPhone(page, apiUrl, defaultOptions = {}) {
  const getDeviceState = () => page.evaluate(() => window.fakeDevice.getState());
  const setDeviceState = changes =>
    page.evaluate(state => window.fakeDevice.setState(state), changes);

  return {
    getDeviceState,
    setDeviceState,
    /** Returns a retrying `expect` of the fake device's `field`. */
    pollDeviceState: field => expect.poll(async () => (await getDeviceState())[field]),
    setTime: instant => setDeviceState(getClockState(instant)),
    returnToForeground: () => page.evaluate(() => window.fakeDevice.foregroundEvents.emit()),
    pressNotification: ({ url }) =>
      page.evaluate(link => window.fakeDevice.notificationPresses.emit(link), url),

    /**
     * Launches the app at the deep link `path`. The first launch of a test takes `options`:
     * the signed-in `account`, the fake `device` state and persisted `slices`.
     */
    async launchApp(path = '', options = {}) {
      const { account, device, slices } = toMerged(defaultOptions, options);
      const entries = {
        ...(await buildStorageEntries(account?.user, slices)),
        apiUrl,
        fakeDevice: JSON.stringify({ sessionToken: account?.token ?? null, ...device }),
      };
      await page.addInitScript(initialEntries => {
        if (localStorage.length === 0) {
          Object.assign(localStorage, initialEntries);
        }
      }, entries);
      await page.goto(`${process.env.PREVIEW_URL}/${path}`);
      await expect(page.getByRole('button').first()).toBeVisible();
    },

    /** Scrolls whatever lies in the middle of the screen. */
    async scrollBy(deltaY, deltaX = 0) {
      await page.mouse.move(160, 480);
      await page.mouse.wheel(deltaX, deltaY);
    },

    /** Fills in and submits the sign-in sheet, which must be open. */
    async signIn({ email, password }) {
      const sheet = page.getByRole('dialog');
      await sheet.getByLabel('E-mail', { exact: true }).fill(email);
      await sheet.getByLabel('Password', { exact: true }).fill(password);
      await sheet.getByRole('button', { name: 'Sign in', exact: true }).click();
    },

    /** Screens below the top one stay mounted, so this leaves out their hidden text. */
    getByText: (text, options) => page.getByText(text, options).filter({ visible: true }),
    getButton: name => page.getByRole('button', { name, exact: typeof name === 'string' }),
  };
}
