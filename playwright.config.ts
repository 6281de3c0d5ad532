import { execSync } from 'node:child_process';
import { defineConfig } from '@playwright/test';

function findChromium(): string {
  try {
    return execSync('command -v chromium || command -v chromium-browser', {
      encoding: 'utf8',
    }).trim();
  } catch {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  }
}

const chromiumPath = process.env.CHROMIUM_PATH as string | undefined;

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/startPreview.ts',
  forbidOnly: true,
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    launchOptions: { executablePath: chromiumPath ?? findChromium() },
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'checks', testMatch: '*.spec.ts', use: { timezoneId: 'UTC' } },
    { name: 'screenshots', testMatch: '*.screenshots.ts', use: { deviceScaleFactor: 1.5 } },
    {
      name: 'screenshots-320',
      testMatch: '*.screenshots.ts',
      // A story image has one size.
      grepInvert: /Story image/,
      use: { deviceScaleFactor: 1.5, viewport: { width: 320, height: 640 } },
    },
    { name: 'benchmark', testMatch: '*.benchmark.ts', timeout: 600_000 },
  ],
});
