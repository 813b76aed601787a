const fs = require('node:fs');
const path = require('node:path');
const { defineConfig } = require('@playwright/test');

const EXPORT_PORT = 8090;
const PHONE_VIEWPORT = { width: 390, height: 844 };
const TABLET_VIEWPORT = { width: 1180, height: 820 };

/** Set `PREVIEW_URL` to test a running `npm run dev` instead of a new production export. */
const previewUrl = process.env.PREVIEW_URL;
const baseURL = previewUrl ?? `http://localhost:${EXPORT_PORT}`;

const LARGE_TEXT_STORAGE = {
  cookies: [],
  origins: [{ origin: baseURL, localStorage: [{ name: 'fontScale', value: '2' }] }],
};

function findChromiumPath() {
  return process.env.PATH.split(path.delimiter)
    .flatMap((directory) =>
      ['chromium', 'chromium-browser', 'google-chrome'].map((name) => path.join(directory, name)),
    )
    .find((filePath) => fs.existsSync(filePath));
}

function createScreenshotProject(name, viewport, colorScheme, storageState) {
  return { name, testDir: 'test/screenshots', use: { viewport, colorScheme, storageState } };
}

module.exports = defineConfig({
  timeout: 180_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  retries: process.env.CI ? 2 : 0,
  use: {
    baseURL,
    actionTimeout: 15_000,
    hasTouch: true,
    isMobile: true,
    viewport: PHONE_VIEWPORT,
    permissions: ['clipboard-read', 'clipboard-write'],
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? findChromiumPath(),
      args: ['--disable-gpu'],
    },
  },
  webServer: previewUrl
    ? undefined
    : {
        command: `npm run export:web && node scripts/run-expo.cjs serve dev/dist --port ${EXPORT_PORT}`,
        port: EXPORT_PORT,
        timeout: 600_000,
      },
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    { name: 'benchmark', testDir: 'benchmarks/screens', timeout: 0 },
    createScreenshotProject('screenshots-phone-light', PHONE_VIEWPORT, 'light'),
    createScreenshotProject('screenshots-phone-dark', PHONE_VIEWPORT, 'dark'),
    createScreenshotProject('screenshots-tablet-light', TABLET_VIEWPORT, 'light'),
    createScreenshotProject('screenshots-tablet-dark', TABLET_VIEWPORT, 'dark'),
    createScreenshotProject('sizes-phone-narrow', { width: 320, height: 568 }, 'light'),
    createScreenshotProject('sizes-phone-landscape', { width: 844, height: 390 }, 'light'),
    createScreenshotProject('sizes-phone-large-text', PHONE_VIEWPORT, 'light', LARGE_TEXT_STORAGE),
    createScreenshotProject('sizes-tablet-portrait', { width: 820, height: 1180 }, 'light'),
  ],
});
