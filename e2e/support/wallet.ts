import { randomBytes } from 'node:crypto';
import { expect, type Page } from '@playwright/test';
import { decodeStrKey, encodeStrKey } from '@tramo/stellar';
import { enterDigits, getHeading, pressButton, signTransaction } from './phone.ts';

export function createRandomAddress() {
  return encodeStrKey('account', randomBytes(32));
}

/** Returns another valid address with the first and last three characters of `address`. */
export function createSimilarAddress(address: string) {
  const prefixBytes = decodeStrKey('account', address).slice(0, 2);
  for (;;) {
    const candidate = encodeStrKey('account', Buffer.concat([prefixBytes, randomBytes(30)]));
    if (candidate.endsWith(address.slice(-3))) return candidate;
  }
}

export function getAddressField(page: Page) {
  return page.getByRole('textbox', { name: 'Recipient’s address' });
}

export function getMemoField(page: Page) {
  return page.getByRole('textbox', { name: 'Memo' });
}

/** `name` is the row's label, value and caption, joined by commas. */
export function getRow(page: Page, name: string | RegExp) {
  return page.getByRole('group', { name, exact: true });
}

export async function enterRecipient(page: Page, addressOrUri: string) {
  await pressButton(page, 'Send');
  await getAddressField(page).fill(addressOrUri);
  await pressButton(page, 'Continue');
}

export async function submitAmount(page: Page, amount: string) {
  await enterDigits(page, amount);
  await pressButton(page, /^Send \d/);
}

/** Goes from Home to Review & sign, in the asset that the app preselects. */
export async function reviewPayment(page: Page, address: string, amount: string) {
  await enterRecipient(page, address);
  await submitAmount(page, amount);
}

/** Signs the open review, expects the result heading `title`, and closes the result. */
export async function completeSigning(page: Page, title: string | RegExp) {
  await signTransaction(page);
  await expect(getHeading(page, title)).toBeVisible();
  await pressButton(page, 'Done');
}

/** Passes requests that match `url` to the server, and gives the app `transform` of each JSON response. */
export async function transformResponses<Body>(page: Page, url: string, transform: (body: Body) => Body) {
  await page.route(url, async (route) => {
    // The test can end, and close the page, while a poll is in flight.
    try {
      const response = await route.fetch();
      await route.fulfill({ response, json: transform(await response.json()) });
    } catch (error) {
      if (!/closed|disposed/.test(String(error))) throw error;
    }
  });
}
