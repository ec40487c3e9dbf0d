import { Asset, Keypair, Operation } from '@stellar/stellar-sdk';
import {
  createDeliveredAgreement,
  createFundedAgreement,
  DEV_KEYS,
  getMilestone,
  USDC,
  XLM,
  type ApiUser,
} from '@tramo/dev-stack';
import { addGracePeriod, getAssetCode, toEpochMs, toStroops } from '@tramo/domain';
import { deriveSeed } from '@tramo/stellar';
import { buildCallOperation } from '../api/support/escrow-operations.ts';
import { SdkClient } from '../api/support/sdk-client.ts';
import {
  getStatusPill,
  linkToAgreement,
  linkToMilestone,
  trackBalance,
  postponeAutoRelease,
} from '../support/agreements.ts';
import { expect, test } from '../support/fixtures.ts';
import { getField } from '../support/onboarding.ts';
import { getButton, getPhoneLog, getText, pressButton } from '../support/phone.ts';
import { completeSigning } from '../support/wallet.ts';

/** The server's backoff between payout attempts grows to 60 seconds. */
const PAYOUT_RETRY_TIMEOUT_MS = 90_000;

function createSdkKeypair(user: ApiUser) {
  return Keypair.fromRawEd25519Seed(deriveSeed(user.mnemonic));
}

for (const assetId of [XLM, USDC]) {
  const assetCode = getAssetCode(assetId);

  test(`delivery, approval and payout in ${assetCode}`, async ({ stack, openPhone }) => {
    const { client, provider, agreement } = await createFundedAgreement(stack, { assetId });
    const getProviderGain = trackBalance(stack, provider, assetId);
    const providerPage = await openPhone(linkToAgreement(provider, agreement));
    await pressButton(providerPage, 'Record delivery');
    await getField(providerPage, 'What did you deliver?').fill('Both logo versions.');
    await pressButton(providerPage, 'Continue');
    await completeSigning(providerPage, 'Delivery recorded');

    const clientPage = await openPhone(linkToAgreement(client, agreement));
    await pressButton(clientPage, 'Review delivery');
    await expect(getText(clientPage, 'Both logo versions.')).toBeVisible();
    await pressButton(clientPage, `Approve and release 10 ${assetCode}`);
    await completeSigning(clientPage, `10 ${assetCode} released`);

    await expect(getButton(providerPage, /^Part 1/)).toContainText('Released');
    expect(getProviderGain()).toBe(toStroops('10'));
  });
}

test('acceptance check 8: a delivery is released automatically after its review period', async ({
  stack,
  openPhone,
}) => {
  const { provider, agreement } = await createFundedAgreement(stack, { reviewDays: 1 });
  const getProviderGain = trackBalance(stack, provider);
  const page = await openPhone(linkToAgreement(provider, agreement));
  await pressButton(page, 'Record delivery');
  await getField(page, 'What did you deliver?').fill('The first part.');
  await pressButton(page, 'Continue');
  await completeSigning(page, 'Delivery recorded');
  await expect(getText(page, 'Releases automatically')).toBeVisible();

  stack.network.advanceTime(24 * 60 * 60);

  await expect(getButton(page, /^Part 1/)).toContainText('Released');
  expect(getProviderGain()).toBe(toStroops('10'));
});

test('the provider claims a due payment that the server has not released', async ({ stack, openPhone }) => {
  const { provider, agreement } = await createDeliveredAgreement(stack);
  const milestone = getMilestone(agreement);
  const getProviderGain = trackBalance(stack, provider);
  await postponeAutoRelease(stack, milestone.id);
  stack.network.advanceTimeTo(milestone.reviewEndsAt!);
  const page = await openPhone(linkToMilestone(provider, agreement));

  await pressButton(page, 'Claim 10 XLM');
  await completeSigning(page, '10 XLM released');

  expect(getProviderGain()).toBe(toStroops('10'));
});

test('a delivery one minute before the deadline gets the full review period', async ({
  stack,
  openPhone,
}) => {
  const { client, provider, agreement } = await createFundedAgreement(stack, { reviewDays: 3 });
  stack.network.advanceTimeTo(new Date(toEpochMs(getMilestone(agreement).deadline) - 60_000));
  await provider.performAction('recordDelivery', agreement);

  const page = await openPhone(linkToMilestone(client, agreement));

  await expect(getText(page, /^(3 d|2 d 23 h) left to review$/)).toBeVisible();
});

test('the provider refunds a milestone', async ({ stack, openPhone }) => {
  const { client, provider, agreement } = await createFundedAgreement(stack);
  const getClientGain = trackBalance(stack, client);
  const page = await openPhone(linkToMilestone(provider, agreement));

  await pressButton(page, /^Refund 10 XLM/);
  await completeSigning(page, '10 XLM refunded');

  await expect(getText(page, 'Refunded by you')).toBeVisible();
  expect(getClientGain()).toBe(toStroops('10'));
});

const UNDELIVERED_EXITS = [
  { button: 'Take back 10 XLM', result: '10 XLM refunded', recipient: 'client' },
  { button: 'Pay 10 XLM anyway', result: '10 XLM released', recipient: 'provider' },
] as const;

for (const { button, result, recipient } of UNDELIVERED_EXITS) {
  test(`the client settles an undelivered milestone to the ${recipient} after the grace period`, async ({
    stack,
    openPhone,
  }) => {
    const scenario = await createFundedAgreement(stack);
    const getRecipientGain = trackBalance(stack, scenario[recipient]);
    stack.network.advanceTimeTo(addGracePeriod(getMilestone(scenario.agreement).deadline));
    const page = await openPhone(linkToMilestone(scenario.client, scenario.agreement));

    await pressButton(page, button);
    await completeSigning(page, result);

    expect(getRecipientGain()).toBe(toStroops('10'));
  });
}

test('an unanswered delivery without automatic release is decided by an administrator', async ({
  stack,
  openPhone,
}) => {
  const { provider, agreement } = await createDeliveredAgreement(stack, { autoRelease: false });
  const milestone = getMilestone(agreement);
  stack.network.advanceTimeTo(addGracePeriod(milestone.reviewEndsAt!));
  const page = await openPhone(linkToMilestone(provider, agreement));
  await expect(getText(page, 'an administrator can decide')).toBeVisible();

  await (await stack.createAdmin()).decideCase(milestone.id, 'Release');

  await expect(getText(page, '10 XLM released to you')).toBeVisible();
});

test('a delivery recorded directly on the contract is shown', async ({ stack, openPhone }) => {
  const { client, provider, agreement } = await createFundedAgreement(stack);
  const page = await openPhone(linkToMilestone(client, agreement));
  const call = buildCallOperation(agreement.contractId!, 'recordDelivery', 0, provider.publicKey);

  await new SdkClient(stack.network).invokeHostFunction(createSdkKeypair(provider), call);

  await expect(getStatusPill(page)).toHaveText('Delivered');
  await expect(getText(page, 'recorded outside Tramo')).toBeVisible();
});

test('a payout to a removed trustline is explained to both parties and paid once it is added', async ({
  stack,
  openPhone,
}) => {
  const { client, provider, agreement } = await createDeliveredAgreement(stack, { assetId: USDC });
  const removal = Operation.changeTrust({
    asset: new Asset('USDC', DEV_KEYS.issuer.publicKey()),
    limit: '0',
  });
  await new SdkClient(stack.network).submitOperations(createSdkKeypair(provider), [removal]);
  stack.network.advanceTimeTo(getMilestone(agreement).reviewEndsAt!);
  const clientPage = await openPhone(linkToMilestone(client, agreement));
  const providerPage = await openPhone(linkToMilestone(provider, agreement));
  await expect(getText(clientPage, 'The provider’s wallet can’t receive USDC until')).toBeVisible();
  await expect(getText(providerPage, 'Your wallet can’t receive USDC until')).toBeVisible();

  await pressButton(providerPage, 'Add USDC');
  await completeSigning(providerPage, 'USDC added');

  await expect(getStatusPill(providerPage)).toHaveText('Released', { timeout: PAYOUT_RETRY_TIMEOUT_MS });
  expect(stack.network.getBalance(provider.publicKey, USDC)).toBe(toStroops('10'));
});

test('the receipt of a released milestone has its hash, and markup stays text', async ({
  stack,
  openPhone,
}) => {
  const { client, provider, agreement } = await createDeliveredAgreement(stack, { title: '<b>Logo</b>' });
  const { releaseTxHash } = getMilestone(await client.performAction('approve', agreement));
  const page = await openPhone(linkToMilestone(provider, agreement));

  await Promise.all([page.waitForEvent('download'), pressButton(page, 'Save PDF receipt')]);

  const receiptPage = await page.context().newPage();
  await receiptPage.setContent((await getPhoneLog(page)).shares[0]!.content);
  await expect(receiptPage.getByRole('cell', { name: '<b>Logo</b>' })).toBeVisible();
  await expect(receiptPage.getByRole('cell', { name: releaseTxHash! })).toBeVisible();
});
