import {
  createDeliveredAgreement,
  createDisputedAgreement,
  createSamplePdf,
  getMilestone,
} from '@tramo/dev-stack';
import {
  attachFiles,
  getStatusPill,
  linkToAgreement,
  linkToMilestone,
  pauseUploads,
} from '../support/agreements.ts';
import { expect, test } from '../support/fixtures.ts';
import { getField } from '../support/onboarding.ts';
import { getButton, getText, pressButton } from '../support/phone.ts';
import { completeSigning } from '../support/wallet.ts';

test('acceptance check 9: Open dispute is unavailable once the review period has passed', async ({
  stack,
  openPhone,
}) => {
  const { client, agreement } = await createDeliveredAgreement(stack, { autoRelease: false });
  const page = await openPhone(linkToMilestone(client, agreement));
  await expect(getButton(page, 'Open dispute')).toBeEnabled();

  stack.network.advanceTimeTo(getMilestone(agreement).reviewEndsAt!);

  await expect(getText(page, 'The review period ended, so disputes are closed')).toBeVisible();
  await expect(getButton(page, 'Open dispute')).toBeHidden();
});

test('a slow upload does not block a dispute and is attached to the next statement', async ({
  stack,
  openPhone,
}) => {
  const { client, agreement } = await createDeliveredAgreement(stack);
  const page = await openPhone(linkToMilestone(client, agreement));
  const resumeUploads = await pauseUploads(page);
  await pressButton(page, 'Open dispute');
  await getField(page, 'What went wrong?').fill('Two colors are missing.');
  await attachFiles(page, 'PDF', [await createSamplePdf('brief.pdf')]);

  await pressButton(page, 'Continue without 1 file');
  await completeSigning(page, 'Dispute opened');

  await expect(getStatusPill(page)).toHaveText('Disputed');
  resumeUploads();
  await expect(getText(page, '1 file not sent yet')).toBeVisible();
  await pressButton(page, 'Finish sending');
  await expect(getButton(page, 'Remove brief.pdf')).toBeVisible();
  await expect(getField(page, 'Your statement')).toBeEmpty();
});

test('a dispute needs a reason', async ({ stack, openPhone }) => {
  const { provider, agreement } = await createDeliveredAgreement(stack);
  const page = await openPhone(linkToMilestone(provider, agreement));
  await pressButton(page, /^Open dispute/);

  await pressButton(page, 'Continue');

  await expect(page.getByRole('alert')).toHaveText('Describe what went wrong.');
});

test('a reason is sent as a statement when the other party opens the dispute first', async ({
  stack,
  openPhone,
}) => {
  const { client, provider, agreement } = await createDeliveredAgreement(stack);
  const page = await openPhone(linkToMilestone(client, agreement));
  await pressButton(page, 'Open dispute');
  await getField(page, 'What went wrong?').fill('Two colors are missing.');

  await provider.performAction('openDispute', agreement);
  await pressButton(page, 'Send statement');

  await expect(getText(page, 'Dispute opened by the provider')).toBeVisible();
  await expect(getText(page, 'Two colors are missing.')).toBeVisible();
});

test('the agreement asks a party to respond to a dispute until they do', async ({ stack, openPhone }) => {
  const { provider, agreement } = await createDisputedAgreement(stack);
  const page = await openPhone(linkToAgreement(provider, agreement));

  await pressButton(page, 'Respond to the dispute');
  await pressButton(page, 'Add a statement');
  await getField(page, 'Your statement').fill('All five colors are on page 2.');
  await pressButton(page, 'Send statement');

  await expect(getText(page, 'An administrator is reviewing')).toBeVisible();
  await pressButton(page, 'Back');
  await expect(getButton(page, 'Record delivery')).toBeVisible();
});

test('each party sees the other’s statements', async ({ stack, openPhone }) => {
  const { client, provider, agreement } = await createDisputedAgreement(stack);
  const clientPage = await openPhone(linkToMilestone(client, agreement));
  const providerPage = await openPhone(linkToMilestone(provider, agreement));

  await pressButton(providerPage, 'Add a statement');
  await getField(providerPage, 'Your statement').fill('All five colors are on page 2.');
  await pressButton(providerPage, 'Send statement');

  await expect(getText(providerPage, 'The work is incomplete.')).toBeVisible();
  await expect(getText(clientPage, 'All five colors are on page 2.')).toBeVisible();
});

test('the client closes a dispute by approving', async ({ stack, openPhone }) => {
  const { client, agreement } = await createDisputedAgreement(stack);
  const page = await openPhone(linkToMilestone(client, agreement));

  await pressButton(page, 'Approve and release 10 XLM');
  await completeSigning(page, '10 XLM released');

  await expect(getStatusPill(page)).toHaveText('Protected');
});

test('both parties see the decision with its note and transaction hash', async ({ stack, openPhone }) => {
  const { client, provider, agreement } = await createDisputedAgreement(stack);
  const admin = await stack.createAdmin();

  await admin.decideCase(getMilestone(agreement).id, 'Refund', 'Two of five colors are missing.');

  const decided = await client.waitForAgreement(agreement.id, ({ status }) => status === 'Protected');
  for (const party of [client, provider]) {
    const page = await openPhone(linkToMilestone(party, agreement));
    await expect(getText(page, 'Two of five colors are missing.')).toBeVisible();
    await expect(getText(page, getMilestone(decided).releaseTxHash!)).toBeVisible();
  }
});
