import { expect, test } from '../support/fixtures.ts';
import { readStorage } from '../support/onboarding.ts';
import { approveUnlock, getButton, getHeading, getText, pressButton } from '../support/phone.ts';

test('a cold start shows Home from the cache without the server, then recovers by itself', async ({
  openPhone,
  stack,
}) => {
  const user = await stack.createUser({ xlm: '321' });
  const page = await openPhone({ user });
  await expect(getText(page, /^321$/)).toBeVisible();
  for (const queryName of ['account', 'profile', 'availability']) {
    await expect
      .poll(async () => Object.values(await readStorage(page, 'data')).join())
      .toContain(`["${queryName}"]`);
  }

  await page.route(`${stack.apiUrl}/**`, (route) => route.abort());
  await page.reload();
  stack.network.fundAccount(user.publicKey, 10_000_000n);
  await expect(getText(page, /^321$/)).toBeVisible();
  await expect(getText(page, 'Tramo isn’t responding')).toBeVisible();
  await page.unrouteAll();

  await expect(getText(page, /^322$/)).toBeVisible();
  await expect(getText(page, 'Tramo isn’t responding')).toBeHidden();
});

test('a slow server gives a banner whose Retry repeats the request', async ({ openPhone, stack }) => {
  const page = await openPhone({
    user: await stack.createUser({ xlm: '321' }),
    beforeLaunch: (newPage) => newPage.route(`${stack.apiUrl}/account`, () => undefined),
  });
  await expect(getText(page, 'This is taking longer than usual')).toBeVisible();
  await page.route(`${stack.apiUrl}/account`, (route) => route.continue());

  await pressButton(page, 'Retry');

  await expect(getText(page, /^321$/)).toBeVisible();
  await expect(getText(page, 'This is taking longer than usual')).toBeHidden();
});

test('a revoked session reconnects with an unlock and no email', async ({ openPhone, stack }) => {
  const user = await stack.createUser({ xlm: '321' });
  await user.http.delete('/auth/session');
  const page = await openPhone({ user });

  await pressButton(page, 'Reconnect');
  await approveUnlock(page);

  await expect(getText(page, /^321$/)).toBeVisible();
});

test('a rendering error shows the crash screen, from which the app restarts', async ({
  openPhone,
  stack,
}) => {
  const page = await openPhone({
    user: await stack.createUser(),
    beforeLaunch: (newPage) =>
      newPage.route(`${stack.apiUrl}/availability`, (route) => route.fulfill({ json: {} })),
  });
  await expect(getHeading(page, 'Something went wrong')).toBeVisible();
  await page.unrouteAll();

  await pressButton(page, 'Restart Tramo');

  await expect(getButton(page, 'Receive')).toBeVisible();
});
