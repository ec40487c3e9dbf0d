import { captureScreen } from '../support/capture.ts';
import { test } from '../support/fixtures.ts';
import {
  enableDeviceUnlock,
  fillBackupCheck,
  getField,
  readWords,
  requestCode,
  submitWords,
} from '../support/onboarding.ts';
import { enterDigits, getText, pressButton } from '../support/phone.ts';

const WORDS = 'illness spike retreat truth genius clock brain pass fit cave bargain toe';

test('create a wallet and sign in', async ({ openPhone, stack }) => {
  const page = await openPhone({ locale: 'en-MX' });
  await captureScreen(page, 'onboarding/welcome');
  await pressButton(page, 'Create wallet');
  const words = await readWords(page);
  await captureScreen(page, 'onboarding/words');

  await pressButton(page, 'I wrote them down');
  await (await fillBackupCheck(page, words)).nth(1).fill('harbour');
  await pressButton(page, 'Check words');
  await captureScreen(page, 'onboarding/backup-check-failed');
  await fillBackupCheck(page, words);
  await pressButton(page, 'Check words');
  await captureScreen(page, 'onboarding/device-unlock');

  await enableDeviceUnlock(page);
  await captureScreen(page, 'onboarding/sign-in');
  await pressButton(page, /^Mexico/);
  await captureScreen(page, 'onboarding/country');
  await getField(page, 'Search countries').fill('Atlantis');
  await captureScreen(page, 'onboarding/country-empty');
  await pressButton(page, 'Back');

  const code = await requestCode(page, stack, 'lucia.mendez@tramo.test');
  await getField(page, 'Sign-in code').fill('482');
  await captureScreen(page, 'onboarding/code');
  await getField(page, 'Sign-in code').fill(code === '000000' ? '111111' : '000000');
  await getText(page, 'Code invalid').waitFor();
  await captureScreen(page, 'onboarding/code-invalid');
});

test('restore a wallet from a link, with a PIN', async ({ openPhone }) => {
  const page = await openPhone({ path: '/a/7K2M9XQ4BD', controls: { unlockType: 'none' } });
  await captureScreen(page, 'onboarding/welcome-with-link');
  await pressButton(page, 'Restore wallet');
  await getField(page, 'Recovery words').fill('illness spike retreat tr');
  await captureScreen(page, 'onboarding/restore');
  await submitWords(page, WORDS.replace('genius', 'genious'));
  await captureScreen(page, 'onboarding/restore-misspelled');

  await submitWords(page, WORDS);
  await enterDigits(page, '111111482');
  await captureScreen(page, 'onboarding/pin');
});
