import { createDisputedAgreement } from '@tramo/dev-stack';
import { captureScreen } from '../support/capture.ts';
import { test } from '../support/fixtures.ts';
import { fillBackupCheck, getField, signOut } from '../support/onboarding.ts';
import { approveUnlock, getButton, getHeading, getText, pressButton } from '../support/phone.ts';
import { captureScene } from './capture-scene.ts';

test('settings', async ({ openPhone, stack }) => {
  const user = await stack.createUser({
    displayName: 'Lucía Méndez',
    email: 'lucia@estudio.test',
    country: 'ES',
  });
  const page = await openPhone({ user, path: '/settings', controls: { areNotificationsAllowed: false } });
  await getButton(page, /^Lucía/).waitFor();
  await captureScreen(page, 'settings/overview');

  const rows = [
    { row: /^Lucía/, name: 'name', exit: 'Back' },
    { row: /^Recovery words/, name: 'recovery-words', exit: 'Back' },
    { row: /^Auto-lock/, name: 'auto-lock', exit: 'Close' },
    { row: /^Currency/, name: 'currency', exit: 'Back' },
    { row: /^Notifications/, name: 'notifications-denied', exit: 'Back' },
    { row: /^Sign out other phones/, name: 'other-phones', exit: 'Not now' },
    { row: 'Sign out', name: 'sign-out', exit: 'Not now' },
  ];
  for (const { row, name, exit } of rows) {
    await pressButton(page, row);
    await captureScreen(page, `settings/${name}`);
    await pressButton(page, exit);
  }

  await pressButton(page, /^Country/);
  await getField(page, 'Search countries').fill('mex');
  await page.getByRole('radio', { name: 'Mexico' }).click();
  await captureScreen(page, 'settings/country-change');
  await pressButton(page, 'Change country');

  await signOut(page);
  await page.context().setOffline(true);
  await getText(page, 'You’re offline').scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings/signed-out-offline');

  await pressButton(page, 'Remove wallet');
  await pressButton(page, 'Unlock to continue');
  await approveUnlock(page);
  await fillBackupCheck(page, user.mnemonic.split(' '));
  await pressButton(page, 'Check words');
  await captureScreen(page, 'settings/remove-wallet');
});

test('notifications', async ({ openPhone, stack }) => {
  const provider = await stack.createUser();
  const page = await openPhone({ user: provider, path: '/notifications' });
  await getHeading(page, 'No notifications yet').waitFor();
  await captureScreen(page, 'notifications/empty');

  const { client, agreement } = await createDisputedAgreement(stack, { provider });
  await client.performAction('approve', agreement);
  await page.reload();
  await getButton(page, /^Unread/)
    .first()
    .waitFor();
  await captureScreen(page, 'notifications/filled');
  await page.context().setOffline(true);
  await captureScene(page, 'notifications/offline', 'You’re offline');
});

test('notifications loading and error', async ({ openPhone, stack }) => {
  const urlPattern = `${stack.apiUrl}/notifications*`;
  const page = await openPhone({
    user: await stack.createUser(),
    path: '/notifications',
    beforeLaunch: (newPage) => newPage.route(urlPattern, () => undefined),
  });
  await captureScene(page, 'notifications/loading', 'Notifications');
  await page.route(urlPattern, (route) => route.abort());
  await page.reload();
  await captureScene(page, 'notifications/error', 'This didn’t load');
});

test('errors', async ({ openPhone, stack }) => {
  const page = await openPhone({ user: await stack.createUser(), path: '/a/SHORT' });
  await captureScreen(page, 'errors/invalid-link');

  await page.route(`${stack.apiUrl}/**`, () => undefined);
  await page.goto('/notifications');
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'errors/slow-server');

  await page.unrouteAll();
  await page.route(`${stack.apiUrl}/availability`, (route) => route.fulfill({ json: {} }));
  await page.goto('/');
  await getButton(page, 'Restart Tramo').waitFor();
  await captureScreen(page, 'errors/crash');
});
