import type { Route } from '@playwright/test';
import { createDraftAgreement } from '@tramo/dev-stack';
import { expect, test } from '../support/fixtures.ts';
import {
  getButton,
  getHeading,
  getUnlockPrompt,
  pressButton,
  setAppState,
  setControls,
} from '../support/phone.ts';
import { createRandomAddress, enterRecipient, getAddressField, getMemoField } from '../support/wallet.ts';

test('a scanned address starts a payment', async ({ stack, openPhone }) => {
  const page = await openPhone({ user: await stack.createUser() });
  const address = createRandomAddress();

  await pressButton(page, 'Scan a QR code');
  await setControls(page, { scannedCode: address });

  await expect(getAddressField(page)).toHaveValue(address);
});

test('a scan within Send returns to the same form', async ({ stack, openPhone }) => {
  const page = await openPhone({ user: await stack.createUser() });
  const address = createRandomAddress();
  await pressButton(page, 'Send');

  await pressButton(page, 'Scan');
  await setControls(page, { scannedCode: address });

  await expect(getAddressField(page)).toHaveValue(address);
  await pressButton(page, 'Back');
  await expect(getButton(page, 'Receive')).toBeVisible();
});

test('a scan does not inherit the memo of an abandoned payment', async ({ stack, openPhone }) => {
  const page = await openPhone({ user: await stack.createUser() });
  await pressButton(page, 'Send');
  await pressButton(page, 'Add memo');
  await getMemoField(page).fill('123456');
  await pressButton(page, 'Back');

  await pressButton(page, 'Scan a QR code');
  await setControls(page, { scannedCode: createRandomAddress() });

  await expect(getButton(page, 'Add memo')).toBeVisible();
});

test('a slow check of the previous address does not interrupt a scan', async ({ stack, openPhone }) => {
  const page = await openPhone({ user: await stack.createUser() });
  const address = createRandomAddress();
  const heldRoutes: Route[] = [];
  await page.route('**/destinations/*', (route) => heldRoutes.push(route));
  await enterRecipient(page, createRandomAddress());
  await pressButton(page, 'Scan');
  await expect.poll(() => heldRoutes.length).toBe(1);

  await Promise.all([page.waitForResponse('**/destinations/*'), heldRoutes[0]!.continue()]);
  await setControls(page, { scannedCode: address });

  await expect(getAddressField(page)).toHaveValue(address);
});

test('the camera is off while the app is locked', async ({ stack, openPhone }) => {
  const page = await openPhone({ user: await stack.createUser(), path: '/scan' });
  const camera = page.getByLabel('Simulated camera');
  await expect(camera).toBeAttached();
  await setControls(page, { skipsLockScreen: false });

  await setAppState(page, 'background');
  await page.clock.setSystemTime(Date.now() + 61_000);
  await setAppState(page, 'active');

  await expect(getUnlockPrompt(page)).toBeVisible();
  await expect(camera).not.toBeAttached();
});

test('a scanned agreement link opens the agreement', async ({ stack, openPhone }) => {
  const { provider, agreement } = await createDraftAgreement(stack, { title: 'Oak counter' });
  const page = await openPhone({ user: provider });

  await pressButton(page, 'Scan a QR code');
  await setControls(page, { scannedCode: agreement.shareUrl });

  await expect(getHeading(page, 'Oak counter')).toBeVisible();
});

test('an unrelated code is explained and scanning continues', async ({ stack, openPhone }) => {
  const page = await openPhone({ user: await stack.createUser() });
  await pressButton(page, 'Scan a QR code');

  await setControls(page, { scannedCode: 'WIFI:T:WPA;S:Cafe;P:secret;;' });

  await expect(page.getByRole('alert')).toContainText('This code isn’t an address');
  await setControls(page, { scannedCode: createRandomAddress() });
  await expect(getAddressField(page)).not.toBeEmpty();
});

test('falls back to typing when camera access is denied', async ({ stack, openPhone }) => {
  const page = await openPhone({ user: await stack.createUser(), controls: { isCameraAllowed: false } });

  await pressButton(page, 'Scan a QR code');
  await expect(getHeading(page, 'Camera access is off')).toBeVisible();
  await pressButton(page, 'Type an address');
  await getAddressField(page).fill(createRandomAddress());
  await pressButton(page, 'Continue');

  await expect(getButton(page, 'Max')).toBeVisible();
});
