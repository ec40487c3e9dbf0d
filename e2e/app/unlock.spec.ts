import { expect, test } from '../support/fixtures.ts';
import {
  deleteAppData,
  getField,
  readStorage,
  readWalletAddress,
  signIn,
  submitWords,
} from '../support/onboarding.ts';
import {
  approveUnlock,
  cancelUnlock,
  enterDigits,
  getButton,
  getHeading,
  getText,
  getUnlockPrompt,
  pressButton,
  setAppState,
  setControls,
} from '../support/phone.ts';

const PIN = '482913';
const NEW_PIN = '705126';

test.describe('device unlock', () => {
  test('a launch shows nothing until the unlock succeeds', async ({ openPhone, stack }) => {
    const page = await openPhone({ user: await stack.createUser(), controls: { skipsLockScreen: false } });

    await cancelUnlock(page);
    await expect(getHeading(page, 'Tramo is locked')).toBeVisible();
    await expect(getButton(page, 'Receive')).toBeHidden();

    await pressButton(page, 'Unlock with Face ID');
    await approveUnlock(page);
    await expect(getButton(page, 'Receive')).toBeVisible();
  });

  test('a passcode without biometrics gets the device prompt, not the PIN', async ({ openPhone, stack }) => {
    const page = await openPhone({ path: '/restore', controls: { unlockType: 'passcode' } });
    await submitWords(page, (await stack.createUser()).mnemonic);

    await pressButton(page, 'Use passcode');

    await expect(getUnlockPrompt(page)).toBeVisible();
  });

  test('auto-lock returns to the same screen with its typed text', async ({ openPhone, stack }) => {
    const page = await openPhone({ user: await stack.createUser(), path: '/settings/name' });
    await getField(page, 'Display name').fill('Ana');
    await setControls(page, { skipsLockScreen: false });

    await setAppState(page, 'background');
    await expect(getField(page, 'Display name')).toBeHidden();
    await page.clock.setSystemTime(Date.now() + 61_000);
    await setAppState(page, 'active');
    await approveUnlock(page);

    await expect(getField(page, 'Display name')).toHaveValue('Ana');
  });

  test('after the device lock is removed, the words lead to a PIN and the same wallet', async ({
    openPhone,
    stack,
  }) => {
    const user = await stack.createUser();
    const page = await openPhone({ user, path: '/settings/recovery-words' });
    await expect(getButton(page, 'Unlock to continue')).toBeVisible();
    await setControls(page, { unlockType: 'none' });

    await pressButton(page, 'Unlock to continue');
    await expect(getHeading(page, 'Your screen lock was turned off')).toBeVisible();
    await pressButton(page, 'Restore with recovery words');
    await submitWords(page, user.mnemonic);
    await enterDigits(page, PIN + PIN);

    expect(await readWalletAddress(page)).toBe(user.publicKey);
  });
});

test.describe('PIN', () => {
  test('a phone without a lock sets a PIN, which the next launch requires', async ({ openPhone, stack }) => {
    const page = await openPhone({ path: '/restore', controls: { unlockType: 'none' } });
    await submitWords(page, (await stack.createUser()).mnemonic);
    await enterDigits(page, PIN + NEW_PIN);
    await expect(getText(page, 'The two PINs didn’t match')).toBeVisible();
    await enterDigits(page, PIN + PIN);
    await signIn(page, stack);

    await page.reload();
    await enterDigits(page, PIN);

    await expect(getButton(page, 'Receive')).toBeVisible();
  });

  test('five wrong PINs disable the keypad, also after a restart', async ({ openPhone, stack }) => {
    const page = await openPhone({ user: await stack.createUser(), pin: PIN });
    await page.clock.setFixedTime(Date.now());

    await enterDigits(page, NEW_PIN.repeat(5));
    await expect(getText(page, 'Too many wrong PINs. Try again in 30 seconds.')).toBeVisible();
    await page.reload();

    await expect(getButton(page, '1')).toBeDisabled();
  });

  test('a changed PIN replaces the old one', async ({ openPhone, stack }) => {
    const page = await openPhone({ user: await stack.createUser(), pin: PIN, path: '/settings/pin' });
    await enterDigits(page, PIN);
    await pressButton(page, 'Unlock to continue');
    await enterDigits(page, PIN + NEW_PIN + NEW_PIN);
    await expect(getHeading(page, 'PIN changed')).toBeVisible();

    await page.goto('/');
    await enterDigits(page, PIN);
    await expect(getText(page, 'Wrong PIN. 4 attempts left')).toBeVisible();
    await enterDigits(page, NEW_PIN);

    await expect(getButton(page, 'Receive')).toBeVisible();
  });

  test('a phone that gains a lock can use it instead of the PIN', async ({ openPhone, stack }) => {
    const user = await stack.createUser();
    const page = await openPhone({
      user,
      pin: PIN,
      path: '/settings',
      controls: { unlockType: 'face', skipsLockScreen: false },
    });
    await enterDigits(page, PIN);
    await pressButton(page, /^Use Face ID/);
    await enterDigits(page, PIN);
    await approveUnlock(page);
    await expect(getText(page, 'Unlock with Face ID')).toBeVisible();

    await page.reload();
    await approveUnlock(page);

    expect(await readWalletAddress(page)).toBe(user.publicKey);
  });

  test('leaving "Forgot your PIN?" returns to the locked app', async ({ openPhone, stack }) => {
    const page = await openPhone({ user: await stack.createUser(), pin: PIN });

    await pressButton(page, 'Forgot your PIN?');
    await pressButton(page, 'I remember my PIN');

    await expect(getHeading(page, 'Enter your PIN')).toBeVisible();
    await expect(getButton(page, 'Receive')).toBeHidden();
  });

  test('a PIN reset refuses the words of another wallet', async ({ openPhone, stack }) => {
    const page = await openPhone({ user: await stack.createUser(), pin: PIN });
    await pressButton(page, 'Forgot your PIN?');
    await pressButton(page, 'Restore with recovery words');

    await submitWords(page, (await stack.createUser()).mnemonic);

    await expect(getText(page, 'These words belong to another wallet')).toBeVisible();
  });

  test('without the PIN or the words, erasing takes a typed confirmation', async ({ openPhone, stack }) => {
    const page = await openPhone({ user: await stack.createUser(), pin: PIN });
    await pressButton(page, 'Forgot your PIN?');
    await pressButton(page, 'I don’t have my words');
    await pressButton(page, 'Erase and start over');
    await expect(getText(page, 'Type ERASE to continue.')).toBeVisible();

    await getField(page, 'Type ERASE to confirm').fill('erase');
    await pressButton(page, 'Erase and start over');

    await expect(getButton(page, 'Create wallet')).toBeVisible();
  });
});

test.describe('stored keys', () => {
  for (const secureStorage of ['failing', 'empty'] as const) {
    test(`${secureStorage} secure storage offers Restore and never a new key`, async ({
      openPhone,
      stack,
    }) => {
      const page = await openPhone({ user: await stack.createUser() });
      await expect(getButton(page, 'Receive')).toBeVisible();
      const storedItems = await readStorage(page, 'secure');

      await setControls(page, { secureStorage });
      await page.reload();
      await expect(getButton(page, 'Restore with recovery words')).toBeVisible();
      await page.goto('/welcome');

      await expect(getHeading(page, 'Restore your wallet')).toBeVisible();
      expect(await readStorage(page, 'secure')).toEqual(storedItems);
    });
  }

  test('a secret that survives a reinstall is offered behind unlock', async ({ openPhone, stack }) => {
    const user = await stack.createUser();
    const page = await openPhone({ user });
    await expect(getButton(page, 'Receive')).toBeVisible();
    await setControls(page, { skipsLockScreen: false });

    await deleteAppData(page);
    await page.goto('/welcome');
    await expect(getHeading(page, 'Welcome back')).toBeVisible();
    await approveUnlock(page);

    expect(await readWalletAddress(page)).toBe(user.publicKey);
  });
});
