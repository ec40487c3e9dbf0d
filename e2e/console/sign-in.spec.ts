import { ADMIN_EMAILS } from '@tramo/dev-stack';
import { expect, test } from '../support/fixtures.ts';
import { clickButton, openConsole, requestCode } from './console-page.ts';

test('the console is served under a policy that allows no inline or remote script', async ({
  request,
  stack,
}) => {
  const response = await request.get(`${stack.apiUrl}/console/audit`);

  expect(response.headers()['content-security-policy']?.split(';')).toEqual(
    expect.arrayContaining(["default-src 'none'", "script-src 'self'", "frame-ancestors 'none'"]),
  );
});

test('sign-in accepts a capitalized email and a code with a space, then opens the requested page', async ({
  page,
  stack,
}) => {
  await page.goto(`${stack.apiUrl}/console/operations`);
  await page.getByLabel('Email').fill(ADMIN_EMAILS[0].toUpperCase());
  const code = await requestCode(page, stack);

  await page.getByLabel('6-digit code').fill(`${code.slice(0, 3)} ${code.slice(3)}`);
  await clickButton(page, 'Sign in');

  await expect(page.getByRole('region', { name: 'Fee account balance' })).toContainText('Funded');
});

test('sign-out holds after a reload', async ({ page, stack }) => {
  await openConsole(page, stack);

  await clickButton(page, 'Sign out');

  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
});

test('an expired session returns to sign-in and says why', async ({ page, stack }) => {
  await openConsole(page, stack);

  await stack.database.query(`UPDATE sessions SET expires_at = now() WHERE kind = 'admin'`);

  await expect(page.getByText('Your session ended')).toBeVisible();
});
