import { createAcceptedAgreement, createDraftAgreement, EURC, getMilestone } from '@tramo/dev-stack';
import { getProtectedBadge, getStatusPill, linkToAgreement } from '../support/agreements.ts';
import { expect, test } from '../support/fixtures.ts';
import { getField } from '../support/onboarding.ts';
import { getButton, getHeading, getText, pressButton, setAppState } from '../support/phone.ts';

const QUERY_ATTEMPT_COUNT = 3;

test('acceptance check 6: the second user accepts from the link and sees no protected badge', async ({
  stack,
  openPhone,
}) => {
  const { provider, agreement } = await createDraftAgreement(stack);
  const page = await openPhone({ user: provider, path: `/a/${agreement.shareCode}` });
  await expect(getText(page, 'If nothing is delivered')).toBeVisible();

  await pressButton(page, 'Accept terms');
  await pressButton(page, 'Accept as provider');

  await expect(getStatusPill(page)).toHaveText('Accepted');
  await expect(getText(page, 'Not protected yet')).toBeVisible();
  await expect(getProtectedBadge(page)).toBeHidden();
  await expect(getButton(page, 'Record delivery')).toBeDisabled();
});

test('the creator on the share screen is shown who accepted', async ({ stack, openPhone }) => {
  const { client, provider, agreement } = await createDraftAgreement(stack);
  const page = await openPhone(linkToAgreement(client, agreement));
  await pressButton(page, 'Share the terms');

  await provider.acceptAgreement(agreement);

  await expect(getText(page, `Check that ${provider.email} is the right person`)).toBeVisible();
  await expect(page.getByLabel(provider.publicKey)).toBeVisible();
});

test('a code typed in lower case with a space opens the terms', async ({ stack, openPhone }) => {
  const { provider, agreement } = await createDraftAgreement(stack);
  const page = await openPhone({ user: provider, path: '/agreements' });
  await pressButton(page, 'I have a link or code');

  await getField(page, 'Link or code').fill(agreement.shareCode.toLowerCase().replace(/.{5}/, '$& '));
  await pressButton(page, 'See the terms');

  await expect(getHeading(page, agreement.title)).toBeVisible();
});

test('a short code is refused with its length', async ({ stack, openPhone }) => {
  const page = await openPhone({ user: await stack.createUser(), path: '/agreement/open' });

  await getField(page, 'Link or code').fill('7K2M9');
  await pressButton(page, 'See the terms');

  await expect(page.getByRole('alert')).toHaveText('A code has 10 characters, and this one has 5.');
});

test('a third person cannot open the link of an accepted agreement', async ({ stack, openPhone }) => {
  const { agreement } = await createAcceptedAgreement(stack);

  const page = await openPhone({ user: await stack.createUser(), path: `/a/${agreement.shareCode}` });

  await expect(getHeading(page, 'This agreement can’t be opened')).toBeVisible();
  await expect(getText(page, agreement.title)).toBeHidden();
});

test('a refused acceptance shows its message and leaves the Draft on screen', async ({
  stack,
  openPhone,
}) => {
  const { provider, agreement } = await createDraftAgreement(stack);
  const page = await openPhone({ user: await stack.createUser(), path: `/a/${agreement.shareCode}` });
  await pressButton(page, 'Accept terms');
  await provider.acceptAgreement(agreement);

  await pressButton(page, 'Accept as provider');

  await expect(page.getByRole('alert')).toContainText('accepted');
  await pressButton(page, 'Not now');
  await expect(getStatusPill(page)).toHaveText('Draft');
});

test('the terms of a link stay on screen when a refresh fails', async ({ stack, openPhone }) => {
  const { provider, agreement } = await createDraftAgreement(stack);
  const page = await openPhone({ user: provider, path: `/a/${agreement.shareCode}` });
  await expect(getButton(page, 'Accept terms')).toBeVisible();
  let failureCount = 0;
  await page.route('**/agreements/by-code/*', (route) => route.abort().then(() => failureCount++));

  await setAppState(page, 'background');
  await setAppState(page, 'active');
  await expect.poll(() => failureCount).toBeGreaterThanOrEqual(QUERY_ATTEMPT_COUNT);

  await pressButton(page, 'Accept terms');
  await pressButton(page, 'Accept as provider');
  await expect(getStatusPill(page)).toHaveText('Accepted');
});

test('a cancelled draft moves from Active to Closed', async ({ stack, openPhone }) => {
  const { client } = await createDraftAgreement(stack);
  const page = await openPhone({ user: client, path: '/agreements' });
  await pressButton(page, /^Brand identity/);

  await pressButton(page, 'Cancel draft');
  await pressButton(page, 'Yes, cancel it');

  await expect(getStatusPill(page)).toHaveText('Cancelled');
  await pressButton(page, 'Back');
  await expect(getHeading(page, 'No active agreements')).toBeVisible();
  await page.getByRole('tab', { name: 'Closed' }).click();
  await expect(getButton(page, /^Brand identity/)).toBeVisible();
});

test('Awaiting me lists only the agreements in which it is the user’s turn', async ({ stack, openPhone }) => {
  const { client, provider } = await createAcceptedAgreement(stack, { title: 'To fund' });
  await createDraftAgreement(stack, { client, provider, title: 'To be accepted' });
  const page = await openPhone({ user: client, path: '/agreements' });

  await page.getByRole('tab', { name: 'Awaiting me · 1' }).click();

  await expect(getButton(page, /^To fund/)).toContainText('Waiting for you to fund');
  await expect(getButton(page, /^To be accepted/)).toBeHidden();
});

test('an unfunded agreement expires at its first deadline and can be duplicated', async ({
  stack,
  openPhone,
}) => {
  const { client, agreement } = await createAcceptedAgreement(stack);
  const page = await openPhone(linkToAgreement(client, agreement));

  stack.network.advanceTimeTo(getMilestone(agreement).deadline);

  await expect(getStatusPill(page)).toHaveText('Cancelled');
  await expect(getText(page, 'This agreement expired')).toBeVisible();
  await pressButton(page, 'Duplicate as a new draft');
  await pressButton(page, 'Edit the copy');
  await expect(getField(page, 'Agreement title')).toHaveValue(agreement.title);
  await pressButton(page, 'Continue');
  await expect(getField(page, 'Amount')).toHaveValue('10');
  await expect(getButton(page, 'Deadline: Choose a day')).toBeVisible();
});

test.describe('availability', () => {
  test('a link is refused across countries when its asset is not offered', async ({ stack, openPhone }) => {
    const client = await stack.createUser({ country: 'DE', eurc: '100' });
    const provider = await stack.createUser({ country: 'MX' });
    const { agreement } = await createDraftAgreement(stack, { client, provider, assetId: EURC });

    const page = await openPhone({ user: provider, path: `/a/${agreement.shareCode}` });

    await expect(page.getByRole('alert')).toContainText('EURC: Not offered in Mexico.');
    await expect(getButton(page, 'Accept terms')).toBeDisabled();
  });
});
