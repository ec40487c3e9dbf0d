import { randomUUID } from 'node:crypto';
import { expect, type Page } from '@playwright/test';
import { receiveCode, type TestStack } from '@tramo/dev-stack';
import { approveUnlock, getButton, getHeading, openTab, pressButton } from './phone.ts';

export function getField(page: Page, name: string | RegExp) {
  return page.getByRole('textbox', { name, exact: true });
}

export async function readWords(page: Page) {
  const items = page.getByRole('listitem');
  await expect(items).toHaveCount(24);
  return (await items.allTextContents()).map((text) => text.replace(/^\d+/, ''));
}

/** Fills in the three words that the backup check asks for, and returns their fields. */
export async function fillBackupCheck(page: Page, words: string[]) {
  await expect(getHeading(page, 'Check your backup')).toBeVisible();
  const fields = getField(page, /^Word \d+$/);
  for (const field of await fields.all()) {
    const position = Number((await field.getAttribute('aria-label'))!.replace('Word ', ''));
    await field.fill(words[position - 1]!);
  }
  return fields;
}

export async function enableDeviceUnlock(page: Page) {
  await pressButton(page, /^Use /);
  await approveUnlock(page);
}

/** Goes from Welcome to the sign-in screen, and returns the recovery words. */
export async function createWallet(page: Page) {
  await pressButton(page, 'Create wallet');
  const words = await readWords(page);
  await pressButton(page, 'I wrote them down');
  await fillBackupCheck(page, words);
  await pressButton(page, 'Check words');
  await enableDeviceUnlock(page);
  return words;
}

export async function submitWords(page: Page, text: string) {
  await getField(page, 'Recovery words').fill(text);
  await pressButton(page, 'Restore wallet');
}

/** Goes from Welcome to the sign-in screen. */
export async function restoreWallet(page: Page, text: string) {
  await pressButton(page, 'Restore wallet');
  await submitWords(page, text);
  await enableDeviceUnlock(page);
}

export async function requestCode(page: Page, stack: TestStack, email = `${randomUUID()}@tramo.test`) {
  await getField(page, 'Email').fill(email);
  return receiveCode(stack.mail, email, () => pressButton(page, 'Send code'));
}

export async function signIn(page: Page, stack: TestStack, email?: string) {
  await getField(page, 'Sign-in code').fill(await requestCode(page, stack, email));
  await expect(getField(page, 'Sign-in code')).toBeHidden();
}

export async function signOut(page: Page) {
  await openTab(page, 'Settings');
  await pressButton(page, 'Sign out');
  await pressButton(page, 'Yes, sign out');
  await expect(getButton(page, /^Sign in/)).toBeVisible();
}

export async function readWalletAddress(page: Page) {
  await openTab(page, 'Settings');
  await pressButton(page, 'Copy wallet address');
  return page.evaluate(() => navigator.clipboard.readText());
}

/** Deletes everything except secure storage, as an uninstall does on iOS. */
export async function deleteAppData(page: Page) {
  await page.evaluate(() => {
    for (const key of Object.keys(localStorage)) if (key.includes('/data/')) localStorage.removeItem(key);
  });
}

/** Returns the phone's `secure` storage or its ordinary `data` storage. */
export async function readStorage(page: Page, area: 'secure' | 'data') {
  const prefix = `default/${area}/`;
  const entries = await page.evaluate(() => Object.entries<string>(localStorage));
  return Object.fromEntries(
    entries
      .filter(([key]) => key.startsWith(prefix))
      .map(([key, value]) => [key.slice(prefix.length), value]),
  );
}
