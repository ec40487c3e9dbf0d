import { createDeliveredAgreement } from '@tramo/dev-stack';
import { test } from '../support/fixtures.ts';
import { enterDigits, openTab, pressButton, signTransaction } from '../support/phone.ts';
import { enterRecipient } from '../support/wallet.ts';
import { CAFE_TERMS, createParties } from './agreement-scenes.ts';
import { captureScene } from './capture-scene.ts';

const controls = { fontScale: 2 };

test('onboarding at 200% text', async ({ openPhone }) => {
  const page = await openPhone({ controls });
  await captureScene(page, 'large-text/welcome', 'Create wallet');
  await pressButton(page, 'Create wallet');
  await captureScene(page, 'large-text/words', 'Your recovery words');
});

test('unlock at 200% text', async ({ stack, openPhone }) => {
  const page = await openPhone({ user: await stack.createUser(), pin: '482913', controls });
  await captureScene(page, 'large-text/pin', 'Enter your PIN');
  await pressButton(page, 'Forgot your PIN?');
  await captureScene(page, 'large-text/recover', 'Reset your PIN');
  await pressButton(page, 'I don’t have my words');
  await captureScene(page, 'large-text/erase', 'Erase this wallet?');
});

test('wallet at 200% text', async ({ stack, openPhone }) => {
  const { client, provider } = await createParties(stack);
  const page = await openPhone({ user: client, controls });
  await captureScene(page, 'large-text/home', 'USD Coin');
  await enterRecipient(page, provider.publicKey);
  await enterDigits(page, '450');
  await captureScene(page, 'large-text/amount', 'USDC available');
  await pressButton(page, /^Send \d/);
  await captureScene(page, 'large-text/review', 'Total');
  await signTransaction(page);
  await captureScene(page, 'large-text/sent', 'Done');
  await pressButton(page, 'Done');
  await openTab(page, 'Activity');
  await captureScene(page, 'large-text/activity', '450');
  await openTab(page, 'Settings');
  await captureScene(page, 'large-text/settings', 'Recovery words');
  await page.goto('/receive');
  await captureScene(page, 'large-text/receive', 'Share');
});

test('agreements at 200% text', async ({ stack, openPhone }) => {
  const { client, agreement } = await createDeliveredAgreement(stack, {
    ...(await createParties(stack)),
    ...CAFE_TERMS,
  });
  const page = await openPhone({ user: client, path: '/agreements', controls });
  await captureScene(page, 'large-text/agreements', CAFE_TERMS.title);
  await page.goto(`/agreement/${agreement.id}`);
  await captureScene(page, 'large-text/agreement', 'Funds protected');
  await page.goto(`/agreement/${agreement.id}/milestone/0`);
  await captureScene(page, 'large-text/milestone', 'Open dispute');
  await page.goto('/agreement/new');
  await captureScene(page, 'large-text/new-agreement', 'USDC');
});
