import { createDraftAgreement } from '@tramo/dev-stack';
import { expect, test } from '../support/fixtures.ts';
import { createWallet, getField, requestCode, signIn, signOut } from '../support/onboarding.ts';
import { approveUnlock, enterDigits, getButton, getHeading, getText, pressButton } from '../support/phone.ts';

test('a cold start on a link leads through onboarding to the agreement, and Back reaches Home', async ({
  openPhone,
  stack,
}) => {
  const { agreement } = await createDraftAgreement(stack);
  const page = await openPhone({ path: `/a/${agreement.shareCode}` });

  await createWallet(page);
  await signIn(page, stack);
  await expect(getHeading(page, agreement.title)).toBeVisible();
  await pressButton(page, 'Back');

  await expect(getButton(page, 'Receive')).toBeVisible();
});

test('a link waits through a restart during onboarding', async ({ openPhone }) => {
  const page = await openPhone({ path: '/a/7K2M9XQ4BD' });

  await page.goto('/');

  await expect(getText(page, 'An agreement is waiting for you')).toBeVisible();
});

test('a link waits for the unlock', async ({ openPhone, stack }) => {
  const { agreement, provider } = await createDraftAgreement(stack);
  const page = await openPhone({
    user: provider,
    pin: '482913',
    path: `/a/${agreement.shareCode.toLowerCase()}`,
  });

  await enterDigits(page, '482913');

  await expect(getHeading(page, agreement.title)).toBeVisible();
});

test('a signed-out user signs in first and returns to the link', async ({ openPhone, stack }) => {
  const { agreement, provider } = await createDraftAgreement(stack);
  const page = await openPhone({ user: provider });
  await signOut(page);

  await page.goto(`/a/${agreement.shareCode}`);
  await getField(page, 'Sign-in code').fill(await requestCode(page, stack, provider.email));
  await approveUnlock(page);

  await expect(getHeading(page, agreement.title)).toBeVisible();
});

for (const path of ['/a/SHORT', '/no-such-screen']) {
  test(`${path} is explained and leads to Home`, async ({ openPhone, stack }) => {
    const page = await openPhone({ user: await stack.createUser(), path });

    await expect(getHeading(page, 'This link doesn’t work')).toBeVisible();
    await pressButton(page, 'Continue to Tramo');

    await expect(getButton(page, 'Receive')).toBeVisible();
  });
}
