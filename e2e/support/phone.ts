import { expect, type Page } from '@playwright/test';
import type { PhoneControls } from '../../dev/mobile/src/browser/phone-types.ts';

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function getHeading(page: Page, name: string | RegExp) {
  return page.getByRole('heading', { name, exact: true });
}

/** Screens beneath the current one stay in the DOM, so a text query has to skip them. */
export function getText(page: Page, text: string | RegExp) {
  return page.getByText(text).and(page.locator(':visible:not([aria-hidden="true"] *)'));
}

export async function pressButton(page: Page, name: string | RegExp) {
  await getButton(page, name).click();
}

export async function openTab(page: Page, name: 'Home' | 'Agreements' | 'Activity' | 'Settings') {
  await page.getByRole('tab', { name, exact: true }).and(page.locator('a')).click();
}

export function getUnlockPrompt(page: Page) {
  return page.getByRole('dialog', { name: 'Device unlock' });
}

export async function approveUnlock(page: Page) {
  await getUnlockPrompt(page).getByRole('button', { name: 'Approve' }).click();
}

export async function cancelUnlock(page: Page) {
  await getUnlockPrompt(page).getByRole('button', { name: 'Cancel' }).click();
}

export async function enterDigits(page: Page, digits: string) {
  for (const digit of digits) await pressButton(page, /\d/.test(digit) ? digit : 'Decimal point');
}

export async function slideToSign(page: Page) {
  const slider = getButton(page, 'Slide to sign');
  await expect(slider).toBeEnabled();
  await slider.hover({ position: { x: 32, y: 32 } });
  const { x, y, width } = (await slider.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x + width - 4, y + 32, { steps: 12 });
  await page.mouse.up();
}

/** Completes Review & sign with device unlock; the pending screen follows. */
export async function signTransaction(page: Page) {
  await slideToSign(page);
  await approveUnlock(page);
}

/** Answers the open date picker. `day` is YYYY-MM-DD. */
export async function pickDate(page: Page, day: string) {
  const picker = page.getByRole('dialog', { name: 'Date picker' });
  await picker.getByLabel('Date').fill(day);
  await picker.getByRole('button', { name: 'Done' }).click();
}

export async function pickFiles(
  page: Page,
  buttonName: string,
  files: { name: string; mimeType: string; buffer: Buffer }[],
) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), pressButton(page, buttonName)]);
  await chooser.setFiles(files);
}

export async function setControls(page: Page, changes: Partial<PhoneControls>) {
  await page.evaluate((controls) => window.phone.setControls(controls), changes);
}

export function getPhoneLog(page: Page) {
  return page.evaluate(() => window.phone.log);
}

/** react-native-web derives AppState from the document's visibility. */
export async function setAppState(page: Page, state: 'active' | 'background') {
  await page.evaluate(
    (value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    },
    state === 'active' ? 'visible' : 'hidden',
  );
}
