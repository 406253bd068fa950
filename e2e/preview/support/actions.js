import { fileURLToPath } from 'node:url';
import { expect, test } from '@playwright/test';

const SCREENSHOT_DIRECTORY = new URL('../../screenshots/', import.meta.url);
const ANIMATION_DURATION_MS = 350;
// Screens under the top one stay in the document.
const ON_TOP_SCREEN = ':not([aria-hidden="true"] *):visible';

/** Locates the control with this accessibility label or text. Of several, the last is on top. */
export function getControl(page, name) {
  const controls = page.getByLabel(name, { exact: true }).or(page.getByText(name, { exact: true }));
  return controls.and(page.locator(ON_TOP_SCREEN)).last();
}

export async function pressControl(page, name) {
  // Chromium draws a background tab about once a second, and a click waits for two frames.
  await page.bringToFront();
  await getControl(page, name).click();
}

export async function pressControls(page, names) {
  for (const name of names) await pressControl(page, name);
}

export function enterText(page, label, text) {
  return page.getByRole('textbox', { name: label, exact: true }).last().fill(text);
}

export function openTab(page, name) {
  return pressControl(page, new RegExp(`^${name} tab`));
}

export function expectText(page, text) {
  return expect(getControl(page, text)).toBeVisible();
}

/** Asserts that `expectedText` is on screen, and saves `e2e/screenshots/<project>/<name>.png`. */
export async function captureScreen(page, name, expectedText) {
  await expectText(page, expectedText);
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await page.screenshot({
    path: fileURLToPath(new URL(`${test.info().project.name}/${name}.png`, SCREENSHOT_DIRECTORY)),
  });
}

export async function chooseFile(page, buttonLabel, content) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressControl(page, buttonLabel);
  const file = { name: 'Fall roster.csv', mimeType: 'text/csv', buffer: Buffer.from(content) };
  await (await fileChooser).setFiles(file);
}
