import type { Page } from '@playwright/test';
import { createDraftAgreement } from '@tramo/dev-stack';
import { expect, test } from '../support/fixtures.ts';
import {
  createWallet,
  fillBackupCheck,
  getField,
  readStorage,
  readWords,
  signIn,
  signOut,
} from '../support/onboarding.ts';
import {
  approveUnlock,
  cancelUnlock,
  getButton,
  getHeading,
  getText,
  openTab,
  pressButton,
} from '../support/phone.ts';

async function startRemoval(page: Page) {
  await openTab(page, 'Settings');
  await pressButton(page, 'Remove wallet');
  await pressButton(page, 'Unlock to continue');
  await approveUnlock(page);
}

async function removeWallet(page: Page, mnemonic: string) {
  await startRemoval(page);
  await fillBackupCheck(page, mnemonic.split(' '));
  await pressButton(page, 'Check words');
  await pressButton(page, 'Yes, remove wallet');
  await expect(getButton(page, 'Create wallet')).toBeVisible();
}

test('the recovery words appear only after an unlock, with the warning', async ({ openPhone, stack }) => {
  const user = await stack.createUser();
  const page = await openPhone({ user, path: '/settings' });
  await pressButton(page, /^Recovery words/);
  await pressButton(page, 'Unlock to continue');
  await cancelUnlock(page);
  await expect(page.getByRole('listitem')).toHaveCount(0);

  await pressButton(page, 'Unlock to continue');
  await approveUnlock(page);

  expect((await readWords(page)).join(' ')).toBe(user.mnemonic);
  await expect(getText(page, 'We can’t recover these for you')).toBeVisible();
});

test('the display name is saved', async ({ openPhone, stack }) => {
  const page = await openPhone({ user: await stack.createUser(), path: '/settings' });

  await pressButton(page, /^Add your name/);
  await getField(page, 'Display name').fill('  Lucía  Méndez ');
  await pressButton(page, 'Save name');

  await expect(getButton(page, /^Lucía Méndez/)).toBeVisible();
});

test('the currency changes the estimate on Home', async ({ openPhone, stack }) => {
  const page = await openPhone({ user: await stack.createUser(), path: '/settings/currency' });

  await page.getByRole('radio', { name: 'Euros' }).click();
  await pressButton(page, 'Back');

  await expect(getText(page, '€').first()).toBeVisible();
});

test('a country change lists what will change before it is saved', async ({ openPhone, stack }) => {
  const user = await stack.createUser({ country: 'US' });
  const page = await openPhone({ user, path: '/settings' });
  await pressButton(page, 'Country United States');
  await getField(page, 'Search countries').fill('mex');
  await page.getByRole('radio', { name: 'Mexico' }).click();

  await expect(page.getByRole('dialog')).toContainText(/No longer offered\s*EURC/);
  expect((await user.http.get('/profile')).data.country).toBe('US');
  await pressButton(page, 'Change country');

  await expect(getButton(page, 'Country Mexico')).toBeVisible();
});

test('the appearance survives a restart', async ({ openPhone, stack }) => {
  const page = await openPhone({ user: await stack.createUser(), path: '/settings' });
  await pressButton(page, /^Appearance/);
  await page.getByRole('radio', { name: 'Dark' }).click();

  await page.reload();

  await expect(getHeading(page, 'Settings')).toHaveCSS('color', 'rgb(245, 245, 247)');
});

test('signing out keeps the wallet working, and agreements ask for sign-in', async ({ openPhone, stack }) => {
  const user = await stack.createUser({ xlm: '100' });
  const page = await openPhone({ user });
  await signOut(page);

  stack.network.fundAccount(user.publicKey, 230_000_000n);
  await page.goto('/');

  await expect(getText(page, /^123$/)).toBeVisible();
  await expect(getButton(page, 'Send')).toBeEnabled();
  await openTab(page, 'Agreements');
  await expect(getHeading(page, 'You’re signed out')).toBeVisible();
});

test('signing out other phones ends the session of a lost one', async ({ openPhone, stack }) => {
  const user = await stack.createUser();
  const lostPhone = await openPhone({ user });
  const restoredUser = await stack.createUser({ mnemonic: user.mnemonic, xlm: '0' });
  const newPhone = await openPhone({ user: restoredUser, path: '/settings' });

  await pressButton(newPhone, /^Sign out other phones/);
  await pressButton(newPhone, 'Yes, sign them out');

  await expect(getText(newPhone, 'Other phones are signed out')).toBeVisible();
  await lostPhone.reload();
  await expect(getText(lostPhone, 'Your session ended')).toBeVisible();
});

test('a wallet cannot be removed with a failed backup check', async ({ openPhone, stack }) => {
  const page = await openPhone({ user: await stack.createUser() });
  await startRemoval(page);

  await fillBackupCheck(page, Array(24).fill('notaword'));
  await pressButton(page, 'Check words');

  await expect(getText(page, /That isn’t word/)).toHaveCount(3);
  await expect(getButton(page, 'Yes, remove wallet')).toBeHidden();
});

test('removing the wallet erases its data and revokes its session', async ({ openPhone, stack }) => {
  const user = await stack.createUser();
  const page = await openPhone({ user });

  await removeWallet(page, user.mnemonic);

  await expect.poll(() => readStorage(page, 'secure')).toEqual({});
  await expect.poll(async () => (await user.http.get('/profile')).status).toBe(401);
  expect(JSON.stringify(await readStorage(page, 'data'))).not.toContain(user.publicKey);
});

test('one wallet’s cache is never shown to another', async ({ openPhone, stack }) => {
  const { client, agreement } = await createDraftAgreement(stack);
  const page = await openPhone({ user: client, path: '/agreements' });
  await expect(getText(page, agreement.title)).toBeVisible();
  await removeWallet(page, client.mnemonic);
  // With these requests failing, anything on screen can only have come from a cache.
  await page.route(`${stack.apiUrl}/{agreements,account}**`, (route) => route.abort());

  await createWallet(page);
  await signIn(page, stack);
  await openTab(page, 'Agreements');

  await expect(getButton(page, 'Try again')).toBeVisible();
  await expect(page.locator('body')).not.toContainText(agreement.title);
  await expect(page.locator('body')).not.toContainText(client.publicKey.slice(-5));
});
