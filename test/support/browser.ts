import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { test as baseTest, expect } from '@playwright/test';
import { RECORD_ROW_COLUMNS } from '../../src/data/storage/recordRows';
import { openTestRepository, seedRecords } from './testRepository';

export { expect };

/** Lets list rows load and the pressed state end. */
const SCREENSHOT_DELAY_MS = 250;

/** Opens the app, and fails a test on any console error or any request to another origin. */
export const test = baseTest.extend({
  page: async ({ page, baseURL }, runTest) => {
    const problems = [];
    page.on('pageerror', (error) => problems.push(`Uncaught error: ${error.message}`));
    page.on('console', (message) => {
      if (message.type() === 'error') problems.push(`Console error: ${message.text()}`);
    });
    page.on('request', (request) => {
      const { origin, protocol } = new URL(request.url());
      if (protocol !== 'data:' && origin !== baseURL) problems.push(`Request to ${request.url()}`);
    });
    await page.goto('/');
    await runTest(page);
    expect(problems).toEqual([]);
  },
});

/** A string `name` must match the whole accessible name. */
export function tapControl(page, role, name) {
  return page.getByRole(role, { name, exact: true }).tap();
}

export function tapButton(page, name) {
  return tapControl(page, 'button', name);
}

export function fillField(page, label, text) {
  return page.getByRole('textbox', { name: label, exact: true }).fill(text);
}

/** Screens below the top of a stack stay in the DOM, so this skips hidden matches. */
export function getVisibleText(page, text) {
  return page.getByText(text, { exact: true }).filter({ visible: true }).first();
}

/** Taps a button that opens the file chooser. `file` is a path or `{ name, bytes }`. */
export async function chooseFile(page, buttonName, file) {
  const chooserPromise = page.waitForEvent('filechooser');
  await tapButton(page, buttonName);
  const chooser = await chooserPromise;
  await chooser.setFiles(
    typeof file === 'string'
      ? file
      : { name: file.name, mimeType: 'application/octet-stream', buffer: Buffer.from(file.bytes) },
  );
}

/** Taps a button that shares a file, and returns the file's bytes. */
export async function shareFile(page, buttonName) {
  const downloadPromise = page.waitForEvent('download');
  await tapButton(page, buttonName);
  const download = await downloadPromise;
  const filePath = test.info().outputPath(download.suggestedFilename());
  await download.saveAs(filePath);
  return readFileSync(filePath);
}

/** Activates one of the preview's faults, or none for `null`. */
export function setFault(page, fault) {
  return page.evaluate((value) => sessionStorage.setItem('fault', value), fault);
}

export function selectLocalRows({ database }) {
  return database.getAllAsync(
    `SELECT ${RECORD_ROW_COLUMNS} FROM records WHERE origin = 'local' ORDER BY sequence`,
  );
}

/** Copies the records of a seeded `openTestRepository()` into the preview and restarts it. */
export async function loadRecords(page, storage) {
  await insertPreviewRows(page, await selectLocalRows(storage));
}

/** Commits the writes of `insertRecords(transaction)` to the preview and restarts it. */
export async function seedPreview(page, insertRecords) {
  const storage = await openTestRepository();
  await seedRecords(storage.repository, insertRecords);
  await loadRecords(page, storage);
}

export async function insertPreviewRows(page, rows) {
  // The first screen appears after the migrations have created the tables.
  await page.getByRole('heading').first().waitFor({ state: 'attached' });
  await page.addInitScript(
    ({ json, key }) => {
      // An init script runs on every reload, but the rows are inserted once.
      if (sessionStorage.getItem(key)) return;
      window.takePreviewRows = () => {
        sessionStorage.setItem(key, 'inserted');
        return JSON.parse(json);
      };
    },
    { json: JSON.stringify(rows), key: randomUUID() },
  );
  await page.reload();
  await page.getByRole('heading').first().waitFor({ state: 'attached' });
}

/** Writes `screenshots/<device and theme>/<name>.png`. */
export async function saveScreenshot(page, name) {
  const directoryName = test.info().project.name.replace(/^(screenshots|sizes)-/, '');
  await page.waitForTimeout(SCREENSHOT_DELAY_MS);
  await page.screenshot({
    path: `screenshots/${directoryName}/${name}.png`,
    style: '#simulation-panel { display: none }',
  });
}

/** Like `saveScreenshot`, once `expectedText` is visible. */
export async function captureScreen(page, expectedText, name) {
  await expect(getVisibleText(page, expectedText)).toBeVisible();
  await saveScreenshot(page, name);
}
