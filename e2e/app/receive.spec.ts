import type { Page } from '@playwright/test';
import { USDC } from '@tramo/dev-stack';
import { toStroops } from '@tramo/domain';
import { parseDestination } from '@tramo/stellar';
import { expect, test } from '../support/fixtures.ts';
import { getButton, getPhoneLog, getText, pressButton } from '../support/phone.ts';
import { completeSigning } from '../support/wallet.ts';

async function waitForShare(page: Page) {
  await expect.poll(async () => (await getPhoneLog(page)).shares.length).toBe(1);
  return (await getPhoneLog(page)).shares[0]!;
}

test('copies the address', async ({ stack, openPhone }) => {
  const user = await stack.createUser();
  const page = await openPhone({ user, path: '/receive' });

  await pressButton(page, 'Copy');

  await expect(getButton(page, 'Copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(user.publicKey);
});

test('shares the QR code as a PNG', async ({ stack, openPhone }) => {
  const page = await openPhone({ user: await stack.createUser(), path: '/receive' });

  await pressButton(page, 'Share');
  await pressButton(page, /^As a QR image/);

  const { content } = await waitForShare(page);
  expect(Buffer.from(content, 'base64').subarray(1, 4).toString()).toBe('PNG');
});

test('shares a request for an amount as a SEP-7 URI', async ({ stack, openPhone }) => {
  const user = await stack.createUser({ usdc: '0' });
  const page = await openPhone({ user, path: '/receive', locale: 'de-DE' });

  await pressButton(page, 'Request an amount');
  await page.getByRole('textbox', { name: 'Amount in USDC' }).fill('0,024');
  await pressButton(page, 'Request 0,024 USDC');
  await pressButton(page, 'Share');
  await pressButton(page, /^As text/);

  const { content } = await waitForShare(page);
  expect(parseDestination(content)).toEqual({
    address: user.publicKey,
    assetId: USDC,
    amount: toStroops('0.024'),
    memo: null,
  });
});

test('refuses a requested amount that could mean two values', async ({ stack, openPhone }) => {
  const page = await openPhone({ user: await stack.createUser(), path: '/receive', locale: 'de-DE' });

  await pressButton(page, 'Request an amount');
  await page.getByRole('textbox', { name: 'Amount in XLM' }).fill('1.024');
  await pressButton(page, 'Request');

  await expect(page.getByRole('alert')).toContainText('“1.024” could mean 1024 or 1,024');
});

test('says that an asset has to be added first, and adds it', async ({ stack, openPhone }) => {
  const page = await openPhone({ user: await stack.createUser(), path: '/receive' });

  await pressButton(page, /Add USDC first to receive it/);
  await completeSigning(page, 'USDC added');

  await expect(getText(page, 'Ready to receive USDC')).toBeVisible();
});
