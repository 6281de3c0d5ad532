import { set } from 'date-fns';
import { seedDatabase } from '../../dev/commands/seedDatabase';
import { MIN_TARGET_SIZE } from '../../theme/metrics';
import { connectBackend, withBackend } from './backend';
import { test as baseTest, expect } from './fixtures';
import { createPhone, getClockState } from './phone';

const ANIMATION_TIMEOUT_MS = 400;

/** Every screenshot is taken at 18:45 today. */
export const SCREENSHOT_TIME = set(Date.now(), {
  hours: 18,
  minutes: 45,
  seconds: 0,
  milliseconds: 0,
});

export { expect };

/** Returns the visible controls that are smaller than a thumb or have no name. */
function findInaccessibleControls(page) {
  const roles = ['button', 'link', 'tab', 'radio', 'checkbox', 'switch'];
  const controls = page
    .locator(roles.map(role => `[role=${role}]`).join())
    .filter({ visible: true });
  return controls.evaluateAll(
    (elements, minSize) =>
      elements
        .map(element => ({
          name: element.ariaLabel ?? element.textContent,
          width: element.offsetWidth,
          height: element.offsetHeight,
        }))
        .filter(({ name, width, height }) => !name || Math.min(width, height) < minSize),
    MIN_TARGET_SIZE,
  );
}

export const test = baseTest.extend({
  /** Holds the sample catalog. Set `API_URL` to use the server of `npm run dev` instead. */
  backend: [
    async ({}, provide) => {
      if (process.env.API_URL) {
        await provide(await connectBackend({ apiUrl: process.env.API_URL }));
        return;
      }
      await withBackend(async backend => {
        await seedDatabase(backend, SCREENSHOT_TIME);
        await provide(backend);
      });
    },
    { scope: 'worker', timeout: 300_000 },
  ],

  phone: ({ page, backend }, provide) =>
    provide(
      createPhone(page, backend.apiUrl, {
        slices: { preferences: { appearance: 'system' } },
        device: getClockState(SCREENSHOT_TIME),
      }),
    ),

  /** Returns the first published entity at `path` whose name or title is `match`, or that passes it. */
  findEntity: ({ backend }, provide) =>
    provide(async (path, match) => {
      const { items } = await backend.editor.sendRequest('GET', `/${path}?limit=200`);
      const entity = items.find(
        typeof match === 'function' ? match : item => (item.name ?? item.title) === match,
      );
      expect(entity, `an entity of /${path} that matches ${match}`).toBeDefined();
      return entity;
    }),

  /** Saves the current screen in both themes, as screenshots/NAME.THEME.WIDTH.png. */
  captureScreen: ({ page }, provide) =>
    provide(async name => {
      const { width } = page.viewportSize();
      for (const colorScheme of ['light', 'dark']) {
        await page.emulateMedia({ colorScheme });
        await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
        await page.screenshot({ path: `screenshots/${name}.${colorScheme}.${width}.png` });
      }
      expect
        .soft(await findInaccessibleControls(page), `controls of ${name} at ${width} points`)
        .toEqual([]);
    }),
});
