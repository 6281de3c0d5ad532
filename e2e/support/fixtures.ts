import { test as baseTest, expect } from '@playwright/test';
import { withBackend } from './backend';
import { createPhone } from './phone';

/** Chromium logs each 4xx and failed request. Tests cause those on purpose. */
const BROWSER_NETWORK_LOG = /^Failed to load resource/;

export { expect };

/** The tests of one worker share `backend`, so each gives its entities their own names. */
export const test = baseTest.extend({
  backend: [({}, provide) => withBackend(provide), { scope: 'worker', timeout: 300_000 }],

  page: async ({ page }, provide) => {
    const errors = [];
    page.on('pageerror', error => errors.push(error.stack));
    page.on('console', message => {
      if (message.type() === 'error' && !BROWSER_NETWORK_LOG.test(message.text())) {
        errors.push(message.text());
      }
    });
    // Metro's hot reload would restart a test when a file is saved.
    await page.routeWebSocket(/./, () => undefined);
    await provide(page);
    expect(errors, 'errors that the app logged').toEqual([]);
  },

  phone: ({ page, backend }, provide) => provide(createPhone(page, backend.apiUrl)),
});
