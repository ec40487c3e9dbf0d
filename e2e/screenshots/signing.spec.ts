import { Keypair } from '@stellar/stellar-sdk';
import {
  createAcceptedAgreement,
  createDeliveredAgreement,
  createFundedAgreement,
  USDC,
} from '@tramo/dev-stack';
import { MAX_AMOUNT, toDecimal } from '@tramo/domain';
import { linkToAgreement, linkToMilestone } from '../support/agreements.ts';
import { test } from '../support/fixtures.ts';
import { getField } from '../support/onboarding.ts';
import { enterDigits, pressButton, signTransaction } from '../support/phone.ts';
import {
  createSimilarAddress,
  enterRecipient,
  getAddressField,
  getMemoField,
  submitAmount,
} from '../support/wallet.ts';
import { CAFE_TERMS, createParties } from './agreement-scenes.ts';
import { captureScene } from './capture-scene.ts';

test.afterEach(({ stack }) => stack.network.resumeLedgers());

test('Send', async ({ stack, openPhone }) => {
  const [user, recipient] = await Promise.all([
    stack.createUser({ usdc: '2480.5' }),
    stack.createUser({ usdc: '0' }),
  ]);
  stack.network.requireMemo(recipient.publicKey);
  const page = await openPhone({ user });

  await enterRecipient(page, recipient.publicKey);
  await captureScene(page, 'send/memo-required', 'requires a memo');
  await getMemoField(page).fill('123456');
  await pressButton(page, 'Continue');
  await captureScene(page, 'send/amount-empty', 'USDC available');
  await enterDigits(page, '4500');
  await captureScene(page, 'send/amount-insufficient', 'Insufficient balance');
  await pressButton(page, 'Delete');
  await captureScene(page, 'send/amount', 'USDC available');
  await pressButton(page, /^Change asset/);
  await captureScene(page, 'send/asset-picker', 'Stellar Lumens');
  await pressButton(page, 'Close');
  await pressButton(page, 'Send 450 USDC');
  await captureScene(page, 'sign/review-send', 'Operator fee');

  stack.network.failNextTransaction();
  await signTransaction(page);
  await captureScene(page, 'sign/failed', 'Payment not sent');
  await pressButton(page, 'Try again');
  await signTransaction(page);
  await captureScene(page, 'sign/confirmed', '450 USDC sent');
  await pressButton(page, 'Done');

  await pressButton(page, 'Send');
  await captureScene(page, 'send/recipient', 'Paid today');
  await getAddressField(page).fill(Keypair.random().secret());
  await captureScene(page, 'send/secret-key', 'This is a secret key');
  await getAddressField(page).fill(createSimilarAddress(recipient.publicKey));
  await pressButton(page, 'Continue');
  await captureScene(page, 'send/similar-address', 'You entered');

  await page.goto('/activity');
  await pressButton(page, /^Sent/);
  await captureScene(page, 'activity/detail-send-again', 'Send again');
  await pressButton(page, 'Send again');
  await pressButton(page, 'Continue');
  await submitAmount(page, '450');
  await captureScene(page, 'sign/review-repeated', 'You pay');
});

test('the largest payment', async ({ stack, openPhone }) => {
  const [user, recipient] = await Promise.all([
    stack.createUser({ country: 'MX', eurc: toDecimal(MAX_AMOUNT) }),
    stack.createUser({ eurc: '0' }),
  ]);
  const page = await openPhone({ user, path: '/availability' });
  await pressButton(page, /^Move out/);
  await getAddressField(page).fill(recipient.publicKey);
  await pressButton(page, 'Continue');
  await captureScene(page, 'send/move-out', /^Move out 922/);

  await page.route('**/tx/prepare', () => undefined, { times: 1 });
  await pressButton(page, /^Move out 922/);
  await captureScene(page, 'sign/review-loading', 'Review & sign');
  await pressButton(page, 'Back');
  await pressButton(page, /^Move out 922/);
  await captureScene(page, 'sign/review-largest', 'Operator fee');
  await page.context().setOffline(true);
  await captureScene(page, 'sign/review-offline', 'Signing is paused');
  await page.context().setOffline(false);

  stack.network.pauseLedgers();
  await signTransaction(page);
  await captureScene(page, 'sign/pending-largest', 'Sent to the network');
  await pressButton(page, 'Close');
  await captureScene(page, 'home/pending', 'See progress');
});

test('funding', async ({ stack, openPhone }) => {
  const { client, agreement } = await createAcceptedAgreement(stack, {
    ...CAFE_TERMS,
    ...(await createParties(stack)),
  });
  const page = await openPhone(linkToAgreement(client, agreement));
  await pressButton(page, /^Fund /);
  await captureScene(page, 'sign/review-fund', 'Network fee');
  stack.network.pauseLedgers();
  await signTransaction(page);
  await captureScene(page, 'sign/pending', 'Sent to the network');
});

test('funding 20 milestones without the balance', async ({ stack, openPhone }) => {
  const title = 'تصميم الهوية 🎨 '.padEnd(80, 'A very long agreement title ');
  const milestones = Array.from({ length: 20 }, () => ({ title, amount: '1234.0000001' }));
  const { client, agreement } = await createAcceptedAgreement(stack, { title, milestones, assetId: USDC });
  const page = await openPhone(linkToAgreement(client, agreement));
  await pressButton(page, /^Fund /);
  await captureScene(page, 'sign/review-refused', 'Insufficient balance');
});

test('milestone actions and adding an asset', async ({ stack, openPhone }) => {
  const { client, provider, agreement } = await createDeliveredAgreement(stack, {
    ...CAFE_TERMS,
    ...(await createParties(stack)),
  });
  const page = await openPhone(linkToMilestone(client, agreement));
  await pressButton(page, /^Approve and release/);
  await captureScene(page, 'sign/review-approve', 'Network fee');
  await page.goto('/receive');
  await pressButton(page, /Add EURC first/);
  await captureScene(page, 'sign/review-add-asset', 'Network fee');

  const providerPage = await openPhone(linkToMilestone(provider, agreement, 1));
  await pressButton(providerPage, 'Record delivery');
  await getField(providerPage, 'What did you deliver?').fill(
    'Both versions are ready, with the warmer brown you picked.',
  );
  await pressButton(providerPage, 'Continue');
  await captureScene(providerPage, 'sign/review-delivery', 'Network fee');
});

test('sponsored activation', async ({ stack, openPhone }) => {
  const provider = await stack.createUser({ xlm: '0' });
  await createFundedAgreement(stack, { provider, assetId: USDC });
  const page = await openPhone({ user: provider });
  await captureScene(page, 'home/sponsored', 'Awaiting you');
  await pressButton(page, 'Activate for free');
  await captureScene(page, 'sign/review-activate', 'Total fees');
});
