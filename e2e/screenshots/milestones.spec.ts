import {
  createFundedAgreement,
  createSampleImage,
  createSamplePdf,
  getMilestone,
  USDC,
  type TermsOptions,
  type TestStack,
} from '@tramo/dev-stack';
import { addDays, addGracePeriod } from '@tramo/domain';
import {
  attachFiles,
  linkToMilestone,
  pauseUploads,
  postponeAutoRelease,
  UPLOAD_URL_PATTERN,
} from '../support/agreements.ts';
import { test, type OpenPhone } from '../support/fixtures.ts';
import { getField } from '../support/onboarding.ts';
import { getButton, pressButton, setControls } from '../support/phone.ts';
import { CAFE_TERMS, captureScene, captureScrolledScene, createParties } from './agreement-scenes.ts';

const index = 1;

async function openMilestone(stack: TestStack, openPhone: OpenPhone, terms?: TermsOptions) {
  const scenario = await createFundedAgreement(stack, {
    ...(await createParties(stack)),
    ...CAFE_TERMS,
    ...terms,
  });
  const clientPage = await openPhone(linkToMilestone(scenario.client, scenario.agreement, index));
  const providerPage = await openPhone(linkToMilestone(scenario.provider, scenario.agreement, index));
  const captureBothRoles = (state: string, expectedText: string | RegExp) =>
    Promise.all([
      captureScene(clientPage, `milestone-${state}-client`, expectedText),
      captureScene(providerPage, `milestone-${state}-provider`, expectedText),
    ]);
  return { ...scenario, clientPage, providerPage, captureBothRoles };
}

test('delivery, dispute and decision', async ({ stack, openPhone }) => {
  const { client, provider, agreement, clientPage, providerPage, captureBothRoles } = await openMilestone(
    stack,
    openPhone,
  );
  const darkLogo = await createSampleImage('dark-logo.png', '#7A3E1D', '#F3E4CF');
  await captureBothRoles('pending', 'to deliver');
  await pressButton(providerPage, /^Refund 500/);
  await captureScene(providerPage, 'review-refund', 'Network fee');
  await pressButton(providerPage, 'Back');
  await provider.performAction('recordDelivery', agreement, {
    index,
    text: 'Both versions are attached, with the warmer brown you picked.',
    files: [await createSampleImage(), darkLogo, await createSamplePdf()],
  });
  await captureBothRoles('delivered', 'Releases automatically');
  await pressButton(clientPage, 'View logo.png');
  await captureScene(clientPage, 'evidence-image', 'of 3 ·');
  await pressButton(clientPage, 'Back');
  await pressButton(clientPage, 'View guide.pdf');
  await captureScene(clientPage, 'evidence-pdf', 'PDF document');
  await pressButton(clientPage, 'Back');

  const text = 'The usage guide has three of the five agreed colors, and the dark logo is cropped.';
  await pressButton(clientPage, 'Open dispute');
  await getField(clientPage, 'What went wrong?').fill(text);
  await attachFiles(clientPage, 'Photos', [darkLogo]);
  await getButton(clientPage, /^Remove dark-logo/).waitFor();
  await pauseUploads(clientPage);
  await attachFiles(clientPage, 'PDF', [await createSamplePdf('brief.pdf')]);
  await captureScene(clientPage, 'dispute-form', 'No need to wait');
  await pressButton(clientPage, /^Continue/);
  await captureScene(clientPage, 'review-dispute', 'Network fee');
  await pressButton(clientPage, 'Back');
  await pressButton(clientPage, 'Back');

  await client.performAction('openDispute', agreement, { index, text, files: [darkLogo] });
  await captureBothRoles('disputed', 'Dispute opened by');
  await pressButton(providerPage, 'Add a statement');
  await getField(providerPage, 'Your statement').fill('All five colors are on the second page.');
  await captureScene(providerPage, 'statement-form', 'Evidence');
  await pressButton(providerPage, 'Send statement');
  await captureScrolledScene(providerPage, 'milestone-statements', 'Dispute opened by');

  const admin = await stack.createAdmin();
  await admin.decideCase(
    getMilestone(agreement, index).id,
    'Refund',
    'The guide has one page, with three of five colors.',
  );
  await providerPage.reload();
  await captureBothRoles('refunded', 'The administrator’s note');
});

test('delivery form', async ({ stack, openPhone }) => {
  const { providerPage: page } = await openMilestone(stack, openPhone);
  await pressButton(page, 'Record delivery');
  await captureScene(page, 'delivery-form', 'Evidence');
  await page.route(UPLOAD_URL_PATTERN, (route) => route.abort());
  await attachFiles(page, 'PDF', [await createSamplePdf()]);
  await captureScene(page, 'delivery-upload-failed', 'Not uploaded');
  await pressButton(page, 'Cancel guide.pdf');
  await setControls(page, { isCameraAllowed: false });
  await pressButton(page, 'Camera');
  await captureScene(page, 'delivery-camera-denied', /camera access/i);
});

test('blocked payout and release', async ({ stack, openPhone }) => {
  const { provider, agreement, captureBothRoles } = await openMilestone(stack, openPhone);
  const delivered = await provider.performAction('recordDelivery', agreement, { index });
  stack.network.setAuthorized(provider.publicKey, USDC, false);
  stack.network.advanceTimeTo(getMilestone(delivered, index).reviewEndsAt!);
  await captureBothRoles('payout-blocked', 'The payment is on hold');
  stack.network.setAuthorized(provider.publicKey, USDC, true);
  await captureBothRoles('released', '500 USDC released');
});

test('overdue review and approval', async ({ stack, openPhone }) => {
  const { client, provider, agreement, captureBothRoles } = await openMilestone(stack, openPhone, {
    autoRelease: false,
  });
  const delivered = await provider.performAction('recordDelivery', agreement, { index });
  stack.network.advanceTimeTo(getMilestone(delivered, index).reviewEndsAt!);
  await captureBothRoles('review-overdue', 'disputes are closed');
  stack.network.pauseLedgers();
  await client.submitTransaction(await client.signMilestoneAction('approve', agreement, { index }));
  await captureBothRoles('approved', 'Releasing the payment');
  stack.network.resumeLedgers();
});

test('overdue delivery', async ({ stack, openPhone }) => {
  const { agreement, clientPage, captureBothRoles } = await openMilestone(stack, openPhone);
  const { deadline } = getMilestone(agreement, index);
  stack.network.advanceTimeTo(addDays(deadline, 2));
  await captureBothRoles('late', 'Without a delivery by');
  stack.network.advanceTimeTo(addGracePeriod(deadline));
  await captureBothRoles('undelivered', 'Not delivered in time');
  await pressButton(clientPage, 'Take back 500 USDC');
  await captureScene(clientPage, 'review-reclaim', 'Network fee');
});

test('claim', async ({ stack, openPhone }) => {
  const { provider, agreement, providerPage, captureBothRoles } = await openMilestone(stack, openPhone);
  const milestone = getMilestone(await provider.performAction('recordDelivery', agreement, { index }), index);
  await postponeAutoRelease(stack, milestone.id);
  stack.network.advanceTimeTo(milestone.reviewEndsAt!);
  await captureBothRoles('due', 'The payment is due');
  await pressButton(providerPage, 'Claim 500 USDC');
  await captureScene(providerPage, 'review-claim', 'Network fee');
});
