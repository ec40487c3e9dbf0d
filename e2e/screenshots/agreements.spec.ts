import {
  createAcceptedAgreement,
  createDeliveredAgreement,
  createDisputedAgreement,
  createDraftAgreement,
  createFundedAgreement,
  EURC,
  getMilestone,
  readBody,
  USDC,
} from '@tramo/dev-stack';
import { toStroops } from '@tramo/domain';
import {
  fillMilestone,
  getFutureDay,
  getProtectedBadge,
  linkToAgreement,
  submitBasics,
} from '../support/agreements.ts';
import { captureScreen } from '../support/capture.ts';
import { test } from '../support/fixtures.ts';
import { getField } from '../support/onboarding.ts';
import { pressButton } from '../support/phone.ts';
import { CAFE_TERMS, captureScene, captureScrolledScene, createParties } from './agreement-scenes.ts';

test('list', async ({ stack, openPhone }) => {
  const parties = await createParties(stack);
  const page = await openPhone({ user: parties.client, path: '/agreements' });
  await captureScene(page, 'list-empty', 'No active agreements');
  await page.getByRole('tab', { name: 'Awaiting me' }).click();
  await captureScene(page, 'list-awaiting-empty', 'You’re all caught up');

  const terms = { ...parties, assetId: USDC };
  await createDraftAgreement(stack, { ...terms, title: 'Menu photography', milestones: [{ amount: '320' }] });
  await createDisputedAgreement(stack, {
    ...terms,
    title: 'Wedding catering',
    milestones: [{ amount: '800' }, { amount: '1200' }],
  });
  await createAcceptedAgreement(stack, {
    ...terms,
    title: 'Oak counter and shelves',
    milestones: [{ amount: '250' }, { amount: '600' }],
  });
  const { agreement } = await createDeliveredAgreement(stack, { ...parties, ...CAFE_TERMS });
  await parties.client.performAction('approve', agreement);
  await parties.provider.performAction('recordDelivery', agreement, { index: 1 });
  await page.reload();
  await captureScene(page, 'list', 'Review within');
  await pressButton(page, /^Café/);
  await getProtectedBadge(page).waitFor();
  await page.context().setOffline(true);
  await captureScene(page, 'offline', 'You’re offline');
  await pressButton(page, 'Review delivery');
  await captureScene(page, 'milestone-offline', 'You’re offline');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await captureScene(page, 'list-offline', 'You’re offline');
});

test('closed list', async ({ stack, openPhone }) => {
  const parties = await createParties(stack);
  const draft = await createDraftAgreement(stack, { ...parties, title: 'Menu photography' });
  await readBody(parties.client.http.post(`/agreements/${draft.agreement.id}/cancel`));
  const { agreement } = await createDeliveredAgreement(stack, { ...parties, milestones: [{}] });
  await parties.client.performAction('approve', agreement);
  const page = await openPhone({ user: parties.client, path: '/agreements' });
  await page.getByRole('tab', { name: 'Closed' }).click();
  await captureScene(page, 'list-closed', 'Completed');
});

test('list loading and error', async ({ stack, openPhone }) => {
  const urlPattern = `${stack.apiUrl}/agreements?*`;
  const page = await openPhone({
    user: await stack.createUser(),
    path: '/agreements',
    beforeLaunch: (newPage) => newPage.route(urlPattern, () => undefined),
  });
  await captureScene(page, 'list-loading', 'Awaiting me');
  await page.route(urlPattern, (route) => route.abort());
  await page.reload();
  await captureScene(page, 'list-error', 'This didn’t load');
});

test('new agreement', async ({ stack, openPhone }) => {
  const page = await openPhone({ user: await stack.createUser({ country: 'MX' }), path: '/agreements' });
  await pressButton(page, 'New agreement');
  await captureScene(page, 'new-basics', 'Paid in');
  await submitBasics(page, 'Oak counter and shelves', 'USDC');
  await captureScene(page, 'new-milestones-empty', 'Add another');
  await pressButton(page, 'Continue');
  await captureScene(page, 'new-milestones-invalid', 'Check the title');
  await fillMilestone(page, { amount: '250', day: getFutureDay(stack, 14) });
  await pressButton(page, 'Add another');
  await fillMilestone(page, {
    title: 'Build and install',
    deliverables: 'A 3 m oak counter and four wall shelves, oiled and fitted on site.',
    amount: '600',
    day: getFutureDay(stack, 35),
  });
  await captureScene(page, 'new-milestones', '850 USDC');
  await pressButton(page, 'Continue');
  await captureScene(page, 'new-review', 'Set the review');
  await pressButton(page, 'Save and get link');
  await captureScene(page, 'share', 'Sharing does not protect funds');
  await pressButton(page, 'View agreement');
  await captureScene(page, 'draft', 'Not protected yet');
  await pressButton(page, 'Cancel draft');
  await captureScene(page, 'draft-cancel', 'Its link stops working');
  await pressButton(page, 'Yes, cancel it');
  await captureScene(page, 'cancelled', 'This draft was cancelled');
});

test('invitation', async ({ stack, openPhone }) => {
  const parties = await createParties(stack);
  const { agreement } = await createDraftAgreement(stack, { ...parties, ...CAFE_TERMS });
  const page = await openPhone({ user: parties.provider, path: '/agreement/open' });
  await getField(page, 'Link or code').fill('7K2M9');
  await pressButton(page, 'See the terms');
  await captureScene(page, 'open-invalid', 'this one has 5');
  await page.goto(`/a/${agreement.shareCode}`);
  await captureScene(page, 'invitation', 'Your turn to accept');
  await captureScrolledScene(page, 'invitation-rules', 'How the money moves');
  await pressButton(page, 'Accept terms');
  await captureScene(page, 'invitation-accept', 'Accepting moves no money');

  const refused = await createDraftAgreement(stack, { ...parties, ...CAFE_TERMS, assetId: EURC });
  await page.goto(`/a/${refused.agreement.shareCode}`);
  await captureScene(page, 'invitation-not-offered', 'You can’t accept');
  await page.goto('/a/0000000000');
  await captureScene(page, 'invitation-not-found', 'can’t be opened');
});

test('unavailable, loading and error', async ({ stack, openPhone }) => {
  const page = await openPhone({ user: await stack.createUser({ country: 'JP' }), path: '/agreements' });
  await captureScene(page, 'list-not-offered', 'Not offered in Japan');
  await page.route('**/agreements/by-code/*', () => {});
  await page.goto('/invitation/0000000000');
  await page.getByRole('progressbar', { name: 'Loading' }).waitFor();
  await captureScreen(page, 'agreements/loading');
  await page.route('**/agreements/by-code/*', (route) => route.abort());
  await page.reload();
  await captureScene(page, 'error', 'This didn’t load');
});

test('funding', async ({ stack, openPhone }) => {
  const { client, provider, agreement } = await createAcceptedAgreement(stack, {
    ...(await createParties(stack)),
    ...CAFE_TERMS,
  });
  const clientPage = await openPhone(linkToAgreement(client, agreement));
  const providerPage = await openPhone(linkToAgreement(provider, agreement));
  const captureBothRoles = (name: string, expectedText: string) =>
    Promise.all([
      captureScene(clientPage, `${name}-client`, expectedText),
      captureScene(providerPage, `${name}-provider`, expectedText),
    ]);
  await captureBothRoles('accepted', 'Not protected yet');

  stack.network.pauseLedgers();
  await client.submitTransaction(await client.signFunding(agreement));
  await captureBothRoles('funding', 'Confirming the deposit');
  stack.network.resumeLedgers();
  await captureBothRoles('protected', 'Held in the contract');
  await getProtectedBadge(clientPage).click();
  await captureScene(clientPage, 'proof', 'Contract balance');
  await pressButton(clientPage, 'Close');

  await provider.performAction('recordDelivery', agreement);
  await client.performAction('approve', agreement);
  await provider.performAction('recordDelivery', agreement, { index: 1 });
  await captureBothRoles('in-review', 'Released ·');
  await client.performAction('openDispute', agreement, { index: 1 });
  await captureBothRoles('disputed', 'Disputed ·');

  await client.performAction('approve', agreement, { index: 1 });
  await provider.performAction('refund', agreement, { index: 2 });
  await captureBothRoles('completed', 'Every milestone is settled');
  await captureScrolledScene(clientPage, 'timeline', 'Timeline');
});

test('deposit problems', async ({ stack, openPhone }) => {
  const { provider, agreement } = await createFundedAgreement(stack, {
    ...(await createParties(stack)),
    ...CAFE_TERMS,
  });
  const page = await openPhone({ user: provider, path: '/agreements' });
  await pressButton(page, /^Café/);
  stack.network.clawback(agreement.contractId!, USDC, toStroops('800'));
  await captureScene(page, 'shortfall', 'Money is missing');
  stack.network.setAuthorized(agreement.contractId!, USDC, false);
  await captureScene(page, 'frozen', 'The funds are frozen');

  // The real state needs an outage longer than the RPC's retention, which gap-recovery.test.ts covers.
  const escrow = { ...agreement.escrow, fundingTxHash: null, problem: 'unverified' };
  await page.route(`${stack.apiUrl}/agreements/${agreement.id}`, (route) =>
    route.fulfill({ json: { ...agreement, viewerRole: 'provider', isProtected: false, escrow } }),
  );
  await captureScene(page, 'unverified', 'couldn’t be verified');
  await pressButton(page, 'Back');
  await captureScene(page, 'list-not-protected', 'Check the deposit');
});

test('empty-wallet provider and expiry', async ({ stack, openPhone }) => {
  const { client } = await createParties(stack);
  const terms = { client, provider: await stack.createUser({ xlm: '0' }), ...CAFE_TERMS };
  const accepted = await createAcceptedAgreement(stack, { ...terms, milestones: [{ amount: '5' }] });
  const page = await openPhone(linkToAgreement(terms.provider, accepted.agreement));
  await captureScene(page, 'provider-inactive', 'isn’t active yet');
  stack.network.advanceTimeTo(getMilestone(accepted.agreement).deadline);
  await captureScene(page, 'expired', 'Expired without funding');

  const funded = await createFundedAgreement(stack, terms);
  await page.goto(`/agreement/${funded.agreement.id}`);
  await captureScene(page, 'provider-activate', 'Tramo covers the cost');
});

test('extreme data', async ({ stack, openPhone }) => {
  const title = 'Complete restoration of the nineteenth-century façade, roof and stained glass 🏛️';
  const client = await stack.createUser({ displayName: '🎨 Studio Łódź 🌈' });
  const provider = await stack.createUser({ displayName: 'ليلى عبد الرحمن الحسيني' });
  const largest = {
    title,
    amount: '922337203685.4775807',
    deliverables: 'Every stone is cleaned and photographed. '.repeat(50).slice(0, 2000),
  };
  await createAcceptedAgreement(stack, { client, provider, title, milestones: [largest] });
  const milestones = Array.from({ length: 20 }, (_, index) => ({
    title: `المرحلة ${index + 1}`,
    amount: index % 2 ? '12' : '0.0000001',
  }));
  await createDeliveredAgreement(stack, { client, provider, title: 'تصميم هوية المقهى ☕', milestones });

  const page = await openPhone({ user: client, path: '/agreements' });
  await captureScene(page, 'extreme-list', title);
  await pressButton(page, /^تصميم/);
  await captureScene(page, 'extreme-20-milestones', 'Held in the contract');
  await captureScrolledScene(page, 'extreme-counterparty', 'المرحلة 19');
  await pressButton(page, 'Back');
  await pressButton(page, /^Complete restoration/);
  await captureScene(page, 'extreme-amount', 'Not protected yet');
  await pressButton(page, /^Complete restoration/);
  await captureScene(page, 'extreme-milestone', 'Every stone');
  await pressButton(page, 'Back');
  await pressButton(page, 'Duplicate as a new draft');
  await captureScene(page, 'duplicate', 'You get a new draft');
  await pressButton(page, 'Edit the copy');
  await pressButton(page, 'Continue');
  await captureScene(page, 'extreme-form', 'Split it into milestones');
});
