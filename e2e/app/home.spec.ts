import type { Page } from '@playwright/test';
import { createDeliveredAgreement, USDC } from '@tramo/dev-stack';
import { addDays } from '@tramo/domain';
import type { AvailabilityConfig } from '@tramo/domain/schemas';
import { expect, test } from '../support/fixtures.ts';
import { getButton, getText, pressButton } from '../support/phone.ts';
import {
  completeSigning,
  createRandomAddress,
  enterRecipient,
  getRow,
  transformResponses,
} from '../support/wallet.ts';

async function waitForCachedText(page: Page, text: string) {
  await page.waitForFunction(
    (expected) => Object.values(localStorage).some((value) => value.includes(expected)),
    text,
  );
}

function setRateTime(page: Page, apiUrl: string, updatedAt: string) {
  return transformResponses<AvailabilityConfig>(page, `${apiUrl}/availability`, (config) => ({
    ...config,
    rates: config.rates.map((rate) => ({ ...rate, updatedAt })),
  }));
}

test('acceptance check 11: offline, Home shows cached balances and disables Send with a banner', async ({
  stack,
  openPhone,
}) => {
  const page = await openPhone({ user: await stack.createUser({ usdc: '2480.5' }) });
  await expect(getButton(page, /^USD Coin/)).toBeVisible();
  await waitForCachedText(page, '2480.5');
  await waitForCachedText(page, 'USD Coin');

  // The browser needs its connection to load the app, so until then only the API is cut off.
  await page.route(`${stack.apiUrl}/**`, (route) => route.abort());
  await page.goto('/');
  await expect(getButton(page, /^USD Coin/)).toContainText('2,480.50');
  await page.context().setOffline(true);

  await expect(getText(page, 'You’re offline')).toBeVisible();
  await expect(getText(page, /Last updated today at/)).toBeVisible();
  await expect(getButton(page, /^USD Coin/)).toContainText('2,480.50');
  await expect(getButton(page, 'Send')).toBeDisabled();
});

test('enables Send again when the connection returns', async ({ stack, openPhone }) => {
  const page = await openPhone({ user: await stack.createUser() });
  await expect(getButton(page, 'Send')).toBeEnabled();
  await page.context().setOffline(true);
  await expect(getButton(page, 'Send')).toBeDisabled();

  await page.context().setOffline(false);

  await expect(getButton(page, 'Send')).toBeEnabled();
});

test('shows 1.5 of 2 XLM as reserved with one added asset, and offers 0.5 less fees', async ({
  stack,
  openPhone,
}) => {
  const page = await openPhone({ user: await stack.createUser({ xlm: '2', usdc: '0' }) });

  await expect(getButton(page, /^Stellar Lumens/)).toContainText('1.50 XLM reserved');
  await expect(getButton(page, /^Stellar Lumens/)).toContainText('0.50 XLM available');
  await enterRecipient(page, createRandomAddress());
  await pressButton(page, 'Max');
  await expect(getButton(page, /^Send 0\.49\d+ XLM$/)).toBeVisible();
});

test('estimates the total in fiat', async ({ stack, openPhone }) => {
  const user = await stack.createUser({ xlm: '100', usdc: '50' });
  const updatedAt = stack.network.getTime().toISOString();
  const page = await openPhone({
    user,
    beforeLaunch: (newPage) => setRateTime(newPage, stack.apiUrl, updatedAt),
  });

  await expect(getText(page, '$75.00')).toBeVisible();
});

test('shows no fiat estimate for rates that are 24 hours old', async ({ stack, openPhone }) => {
  const user = await stack.createUser({ xlm: '100', usdc: '50' });
  const updatedAt = addDays(stack.network.getTime(), -1.01).toISOString();
  const page = await openPhone({
    user,
    beforeLaunch: (newPage) => setRateTime(newPage, stack.apiUrl, updatedAt),
  });

  await expect(getText(page, 'USDC balance')).toBeVisible();
  await expect(getText(page, /\$\d/)).toHaveCount(0);
});

test('keeps balances hidden after a restart', async ({ stack, openPhone }) => {
  const page = await openPhone({ user: await stack.createUser({ xlm: '777', usdc: '777' }) });

  await pressButton(page, 'Hide balances');
  await page.reload();

  await expect(getButton(page, 'Show balances')).toBeVisible();
  await expect(getButton(page, /^USD Coin/)).not.toContainText(/\d/);
  await expect(getButton(page, /^Stellar Lumens/)).not.toContainText(/\d/);
});

test('shows the money held in agreements and what awaits the user', async ({ stack, openPhone }) => {
  const { client } = await createDeliveredAgreement(stack, { assetId: USDC });

  const page = await openPhone({ user: client });

  await expect(getText(page, '25 USDC more is protected in agreements')).toBeVisible();
  await expect(getButton(page, /Review/)).toBeVisible();
});

test('adds an asset', async ({ stack, openPhone }) => {
  const page = await openPhone({ user: await stack.createUser() });

  await pressButton(page, /^Add asset/);
  await pressButton(page, /USD Coin/);
  await expect(getRow(page, 'Reserved in your wallet, 0.50 XLM')).toBeVisible();
  await completeSigning(page, 'USDC added');

  await expect(getButton(page, /^USD Coin USDC 0/)).toBeVisible();
});

test('warns until the account is activated by a deposit', async ({ stack, openPhone }) => {
  const user = await stack.createUser({ xlm: '0' });
  const page = await openPhone({ user });
  await expect(getText(page, 'Your wallet isn’t activated yet')).toBeVisible();

  stack.network.fundAccount(user.publicKey, 30_000_000n);

  await expect(getButton(page, /^Stellar Lumens/)).toContainText('2 XLM available');
  await expect(getText(page, 'Your wallet isn’t activated yet')).toBeHidden();
});

test('explains a balance that its issuer has frozen', async ({ stack, openPhone }) => {
  const user = await stack.createUser({ usdc: '10' });
  stack.network.setAuthorized(user.publicKey, USDC, false);
  const page = await openPhone({ user });

  await pressButton(page, /^USD Coin.*frozen/);

  await expect(getText(page, 'Your USDC is frozen')).toBeVisible();
  await expect(getButton(page, 'Send')).toBeHidden();
});
