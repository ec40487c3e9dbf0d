import {
  createAcceptedAgreement,
  createDeliveredAgreement,
  createFundedAgreement,
  USDC,
} from '@tramo/dev-stack';
import { toStroops } from '@tramo/domain';
import { getProtectedBadge, getStatusPill, linkToAgreement, linkToMilestone } from '../support/agreements.ts';
import { expect, test } from '../support/fixtures.ts';
import { getButton, getPhoneLog, getText, pressButton, signTransaction } from '../support/phone.ts';
import { completeSigning } from '../support/wallet.ts';

test.afterEach(({ stack }) => stack.network.resumeLedgers());

test('acceptance check 7: both parties get the badge only after the network confirms', async ({
  stack,
  openPhone,
}) => {
  const { client, provider, agreement } = await createAcceptedAgreement(stack);
  const providerPage = await openPhone(linkToAgreement(provider, agreement));
  const clientPage = await openPhone(linkToAgreement(client, agreement));
  stack.network.pauseLedgers();
  await pressButton(clientPage, 'Fund 25 XLM');
  await signTransaction(clientPage);
  await pressButton(clientPage, 'Back to agreement');
  for (const page of [clientPage, providerPage]) {
    await expect(getStatusPill(page)).toHaveText('Funding');
    await expect(getProtectedBadge(page)).toBeHidden();
  }

  stack.network.advanceTime(20);
  stack.network.resumeLedgers();

  for (const page of [clientPage, providerPage]) {
    await expect(getProtectedBadge(page)).toBeVisible();
    await expect(getStatusPill(page)).toHaveText('Protected');
  }
});

test('the badge opens the proof of deposit', async ({ stack, openPhone }) => {
  const { provider, agreement } = await createFundedAgreement(stack);
  const page = await openPhone(linkToAgreement(provider, agreement));

  await getProtectedBadge(page).click();

  const sheet = page.getByRole('dialog', { name: 'Proof of deposit' });
  await expect(sheet.getByRole('group', { name: 'Contract balance, 25 XLM' })).toBeVisible();
  await expect(sheet.getByLabel(agreement.contractId!)).toBeVisible();
  await expect(sheet).toContainText(agreement.escrow!.fundingTxHash);
});

test('26 XLM cannot fund 25 plus the fee, and no unlock is requested', async ({ stack, openPhone }) => {
  const client = await stack.createUser({ xlm: '26' });
  const { agreement } = await createAcceptedAgreement(stack, { client });
  const page = await openPhone(linkToAgreement(client, agreement));

  await pressButton(page, 'Fund 25 XLM');

  await expect(page.getByRole('alert')).toContainText('Insufficient balance');
  expect((await getPhoneLog(page)).unlockPrompts).toEqual([]);
});

test('a failed deposit returns the agreement to Accepted', async ({ stack, openPhone }) => {
  const { client, agreement } = await createAcceptedAgreement(stack);
  const page = await openPhone(linkToAgreement(client, agreement));
  await pressButton(page, 'Fund 25 XLM');
  stack.network.failNextTransaction();

  await signTransaction(page);

  await expect(getButton(page, 'Try again')).toBeVisible();
  await pressButton(page, 'Back to agreement');
  await expect(getStatusPill(page)).toHaveText('Accepted');
  await expect(getButton(page, 'Fund 25 XLM')).toBeEnabled();
});

test('the badge is withdrawn when the issuer freezes the contract’s balance', async ({
  stack,
  openPhone,
}) => {
  const { provider, agreement } = await createFundedAgreement(stack, { assetId: USDC });
  const page = await openPhone(linkToAgreement(provider, agreement));
  await expect(getProtectedBadge(page)).toBeVisible();

  stack.network.setAuthorized(agreement.contractId!, USDC, false);

  await expect(page.getByRole('alert')).toContainText('The funds are frozen');
  await expect(getStatusPill(page)).toHaveText('Not protected');
  await expect(getProtectedBadge(page)).toBeHidden();
});

test('a clawback is reported with the remaining balance, and approval is disabled', async ({
  stack,
  openPhone,
}) => {
  const { client, agreement } = await createDeliveredAgreement(stack, { assetId: USDC });
  const page = await openPhone(linkToMilestone(client, agreement));
  await expect(getText(page, '10 USDC is protected')).toBeVisible();

  stack.network.clawback(agreement.contractId!, USDC, toStroops('20'));

  await expect(page.getByRole('alert')).toContainText('leaving 5 of 25 USDC');
  await expect(getText(page, '10 USDC is protected')).toBeHidden();
  await expect(getButton(page, 'Approve and release 10 USDC')).toBeDisabled();
});

test('a provider with an empty wallet is told when the total is too small for sponsorship', async ({
  stack,
  openPhone,
}) => {
  const provider = await stack.createUser({ xlm: '0' });
  const { agreement } = await createAcceptedAgreement(stack, {
    provider,
    assetId: USDC,
    milestones: [{ amount: '5' }],
  });

  const page = await openPhone(linkToAgreement(provider, agreement));

  await expect(getText(page, 'doesn’t qualify for free activation')).toBeVisible();
});

test('a provider adds the agreement’s asset from its prompt', async ({ stack, openPhone }) => {
  const provider = await stack.createUser();
  const { agreement } = await createAcceptedAgreement(stack, { provider, assetId: USDC });
  const page = await openPhone(linkToAgreement(provider, agreement));

  await pressButton(page, 'Add USDC');
  await completeSigning(page, 'USDC added');

  await expect(getStatusPill(page)).toHaveText('Accepted');
  await expect(getButton(page, 'Add USDC')).toBeHidden();
});

test('offline, the agreement stays readable and funding is disabled with the reason', async ({
  stack,
  openPhone,
}) => {
  const { client, agreement } = await createAcceptedAgreement(stack);
  const page = await openPhone(linkToAgreement(client, agreement));
  await expect(getButton(page, 'Fund 25 XLM')).toBeEnabled();

  await page.context().setOffline(true);

  await expect(getButton(page, 'Fund 25 XLM')).toBeDisabled();
  await expect(getText(page, 'Available when you’re back online.')).toBeVisible();
});
