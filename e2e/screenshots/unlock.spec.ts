import { captureScreen } from '../support/capture.ts';
import { test } from '../support/fixtures.ts';
import { deleteAppData } from '../support/onboarding.ts';
import {
  cancelUnlock,
  enterDigits,
  getButton,
  getText,
  pressButton,
  setAppState,
  setControls,
} from '../support/phone.ts';
import { captureScene } from './capture-scene.ts';

test('lock and recovery', async ({ openPhone, stack }) => {
  const page = await openPhone({ user: await stack.createUser(), controls: { skipsLockScreen: false } });
  await cancelUnlock(page);
  await captureScreen(page, 'unlock/locked');
  await deleteAppData(page);
  await page.reload();
  await cancelUnlock(page);
  await captureScreen(page, 'unlock/reinstalled');
  await setAppState(page, 'background');
  await captureScreen(page, 'unlock/app-switcher');

  await setControls(page, { secureStorage: 'failing' });
  await page.reload();
  await getButton(page, 'Try again').waitFor();
  await captureScreen(page, 'unlock/key-unreadable');

  await setControls(page, { secureStorage: 'working', unlockType: 'none' });
  await pressButton(page, 'Try again');
  await captureScreen(page, 'unlock/device-lock-removed');
  await pressButton(page, 'I don’t have my words');
  await captureScreen(page, 'unlock/erase');
});

test('PIN', async ({ openPhone, stack }) => {
  const page = await openPhone({ user: await stack.createUser(), pin: '482913' });
  await enterDigits(page, '000');
  await captureScreen(page, 'unlock/pin');
  await enterDigits(page, '0'.repeat(27));
  await getText(page, 'Too many wrong PINs').waitFor();
  await captureScreen(page, 'unlock/pin-lockout');
});

test('change PIN', async ({ openPhone, stack }) => {
  const page = await openPhone({ user: await stack.createUser(), pin: '482913', path: '/settings/pin' });
  await enterDigits(page, '482913');
  await captureScene(page, 'unlock/change-pin', 'Change your PIN');
  await pressButton(page, 'Unlock to continue');
  await enterDigits(page, '482913');
  await captureScene(page, 'unlock/change-pin-new', 'Choose a new PIN');
  await enterDigits(page, '731842731842');
  await captureScene(page, 'unlock/change-pin-saved', 'PIN changed');
});
