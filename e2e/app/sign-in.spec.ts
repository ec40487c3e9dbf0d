import { receiveCode } from '@tramo/dev-stack';
import { expect, test } from '../support/fixtures.ts';
import { createWallet, getField, requestCode, signIn } from '../support/onboarding.ts';
import { approveUnlock, cancelUnlock, getButton, getText, openTab, pressButton } from '../support/phone.ts';

test('a wrong code shows "Code invalid", and a resent code signs in', async ({ openPhone, stack }) => {
  const page = await openPhone();
  const email = 'resend@tramo.test';
  await createWallet(page);
  const code = await requestCode(page, stack, email);

  await getField(page, 'Sign-in code').fill(code === '000000' ? '111111' : '000000');
  await expect(getText(page, 'Code invalid')).toBeVisible();

  const newCode = await receiveCode(stack.mail, email, () => pressButton(page, 'Resend code'));
  await getField(page, 'Sign-in code').fill(`${newCode.slice(0, 3)} ${newCode.slice(3)}`);
  await expect(getButton(page, 'Receive')).toBeVisible();
});

test('a code typed in Arabic digits signs in', async ({ openPhone, stack }) => {
  const page = await openPhone();
  await createWallet(page);
  const code = await requestCode(page, stack);

  await getField(page, 'Sign-in code').fill(code.replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'[Number(digit)]!));

  await expect(getButton(page, 'Receive')).toBeVisible();
});

test('a malformed email gets its message beside the field', async ({ openPhone }) => {
  const page = await openPhone();
  await createWallet(page);

  await getField(page, 'Email').fill('ana@');
  await pressButton(page, 'Send code');

  await expect(page.getByRole('alert')).toHaveText('Enter an email address, like name@example.com.');
});

test('an unreachable server gives a banner whose Retry sends the code', async ({ openPhone, stack }) => {
  const page = await openPhone();
  await createWallet(page);
  await page.route(`${stack.apiUrl}/health`, (route) => route.abort());
  await page.route(`${stack.apiUrl}/auth/request`, (route) => route.abort(), { times: 1 });
  await getField(page, 'Email').fill('retry@tramo.test');
  await pressButton(page, 'Send code');

  await pressButton(page, 'Retry');

  await expect(getText(page, 'We sent a 6-digit code to retry@tramo.test.')).toBeVisible();
});

test('the country is prefilled from the device and can be searched', async ({ openPhone, stack }) => {
  const page = await openPhone({ locale: 'es-MX' });
  await createWallet(page);

  await pressButton(page, /^Mexico/);
  await getField(page, 'Search countries').fill('espana');
  await page.getByRole('radio', { name: 'Spain' }).click();
  await signIn(page, stack);

  await openTab(page, 'Settings');
  await expect(getButton(page, 'Country Spain')).toBeVisible();
});

test('after a restart sign-in asks for unlock, and a cancelled prompt keeps the code', async ({
  openPhone,
  stack,
}) => {
  const page = await openPhone();
  await createWallet(page);
  await expect(getField(page, 'Email')).toBeVisible();
  await page.reload();

  await getField(page, 'Sign-in code').fill(await requestCode(page, stack));
  await cancelUnlock(page);
  await pressButton(page, 'Sign in');
  await approveUnlock(page);

  await expect(getButton(page, 'Receive')).toBeVisible();
});
