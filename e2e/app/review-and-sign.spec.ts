import type { Page } from '@playwright/test';
import { XLM, type TestStack } from '@tramo/dev-stack';
import { toStroops } from '@tramo/domain';
import type { PreparedTransaction } from '@tramo/domain/schemas';
import { expect, test, type OpenPhone } from '../support/fixtures.ts';
import {
  approveUnlock,
  cancelUnlock,
  enterDigits,
  getButton,
  getHeading,
  getText,
  pressButton,
  signTransaction,
  slideToSign,
} from '../support/phone.ts';
import {
  completeSigning,
  createRandomAddress,
  reviewPayment,
  transformResponses,
} from '../support/wallet.ts';

async function openReview(
  stack: TestStack,
  openPhone: OpenPhone,
  beforeLaunch?: (page: Page) => Promise<unknown>,
) {
  const [user, recipient] = await Promise.all([stack.createUser(), stack.createUser({ xlm: '10' })]);
  const page = await openPhone({ user, beforeLaunch });
  await reviewPayment(page, recipient.publicKey, '5');
  const getReceivedAmount = () => stack.network.getBalance(recipient.publicKey, XLM) - toStroops('10');
  return { page, recipient, getReceivedAmount };
}

test.afterEach(({ stack }) => stack.network.resumeLedgers());

test('stays pending after a lost submit response and a restart, and pays once', async ({
  stack,
  openPhone,
}) => {
  const { page, getReceivedAmount } = await openReview(stack, openPhone);
  await expect(getButton(page, 'Slide to sign')).toBeEnabled();
  stack.network.pauseLedgers();
  await page.route('**/tx/submit', (route) => route.fetch().then(() => route.abort()));

  await Promise.all([
    page.waitForEvent('requestfailed', (request) => request.url().endsWith('/tx/submit')),
    signTransaction(page),
  ]);
  await expect(getHeading(page, 'Sending 5 XLM')).toBeVisible();
  await page.goto('/');
  await pressButton(page, 'See progress');
  await expect(getText(page, 'Sending to the network')).toBeVisible();
  await page.unrouteAll({ behavior: 'wait' });
  stack.network.resumeLedgers();

  await expect(getHeading(page, '5 XLM sent')).toBeVisible();
  expect(getReceivedAmount()).toBe(toStroops('5'));
});

test('posts after a restart an envelope that never reached the server', async ({ stack, openPhone }) => {
  const { page, getReceivedAmount } = await openReview(stack, openPhone);
  await page.route('**/tx/submit', (route) => route.abort());
  await signTransaction(page);
  await expect(getText(page, 'Sending to the network')).toBeVisible();

  await page.goto('about:blank');
  await page.unrouteAll();
  await page.goto('/');

  await expect.poll(getReceivedAmount).toBe(toStroops('5'));
});

test('signs nothing when unlock is cancelled, and allows another slide', async ({ stack, openPhone }) => {
  const { page, getReceivedAmount } = await openReview(stack, openPhone);

  await slideToSign(page);
  await cancelUnlock(page);
  await completeSigning(page, '5 XLM sent');

  expect(getReceivedAmount()).toBe(toStroops('5'));
});

test('signs with the PIN on a phone that has no lock', async ({ stack, openPhone }) => {
  const page = await openPhone({ user: await stack.createUser(), pin: '481902' });
  await enterDigits(page, '481902');
  await reviewPayment(page, createRandomAddress(), '5');

  await slideToSign(page);
  await enterDigits(page, '481902');

  await expect(getHeading(page, '5 XLM sent')).toBeVisible();
});

test('explains a failed transaction and sends it on a second try', async ({ stack, openPhone }) => {
  const { page, getReceivedAmount } = await openReview(stack, openPhone);
  stack.network.failNextTransaction();

  await signTransaction(page);
  await expect(getHeading(page, 'Payment not sent')).toBeVisible();
  await expect(getText(page, 'No money was sent')).toBeVisible();
  await pressButton(page, 'Try again');
  await completeSigning(page, '5 XLM sent');

  expect(getReceivedAmount()).toBe(toStroops('5'));
});

test('reports on Home a failure that happens after the user has left', async ({ stack, openPhone }) => {
  const { page } = await openReview(stack, openPhone);
  stack.network.pauseLedgers();
  stack.network.failNextTransaction();
  await signTransaction(page);
  await pressButton(page, 'Close');

  stack.network.resumeLedgers();

  await expect(page.getByRole('alert')).toContainText('Payment not sent');
  await pressButton(page, 'See what happened');
  await pressButton(page, 'Close');
  await expect(getButton(page, 'Receive')).toBeVisible();
  await expect(page.getByRole('alert')).toBeHidden();
});

test('waits for the previous transaction before it offers to sign', async ({ stack, openPhone }) => {
  const { page } = await openReview(stack, openPhone);
  stack.network.pauseLedgers();
  await signTransaction(page);
  await pressButton(page, 'Close');

  await reviewPayment(page, createRandomAddress(), '6');

  await expect(getText(page, 'Waiting for your previous transaction')).toBeVisible();
  await expect(getButton(page, 'Slide to sign')).toBeDisabled();
  stack.network.resumeLedgers();
  await completeSigning(page, '6 XLM sent');
});

test('reports at the next review that the previous payment failed', async ({ stack, openPhone }) => {
  const { page } = await openReview(stack, openPhone);
  stack.network.pauseLedgers();
  stack.network.failNextTransaction();
  await signTransaction(page);
  await pressButton(page, 'Close');
  await reviewPayment(page, createRandomAddress(), '6');
  await expect(getHeading(page, 'Review & sign')).toBeVisible();

  stack.network.resumeLedgers();

  await expect(page.getByRole('alert')).toContainText('Payment not sent');
});

test('warns before the same payment is made again', async ({ stack, openPhone }) => {
  const { page, recipient } = await openReview(stack, openPhone);
  await completeSigning(page, '5 XLM sent');

  await reviewPayment(page, recipient.publicKey, '5');

  await expect(getText(page, 'Paying a second time?')).toBeVisible();
});

test('refreshes a quote that expires during unlock instead of signing it', async ({ stack, openPhone }) => {
  const { page, getReceivedAmount } = await openReview(stack, openPhone);
  await slideToSign(page);

  stack.network.advanceTime(600);
  const advancedTime = stack.network.getTime().getTime();
  const isAfterAdvance = (time = '') => Date.parse(time) >= advancedTime;
  await (
    await page.waitForResponse((response) => isAfterAdvance(response.headers()['x-network-time']))
  ).finished();
  await approveUnlock(page);

  await expect(getText(page, 'The fees were out of date')).toBeVisible();
  await completeSigning(page, '5 XLM sent');
  expect(getReceivedAmount()).toBe(toStroops('5'));
});

test('refuses a transaction that the server prepared for another recipient', async ({ stack, openPhone }) => {
  const { page } = await openReview(stack, openPhone, (newPage) =>
    newPage.route('**/tx/prepare', (route) =>
      route.continue({ postData: { ...route.request().postDataJSON(), destination: createRandomAddress() } }),
    ),
  );

  await expect(page.getByRole('alert')).toContainText('Stopped for your safety');
  await expect(getButton(page, 'Slide to sign')).toBeHidden();
});

test('refuses a network fee above the maximum of the build', async ({ stack, openPhone }) => {
  const { page } = await openReview(stack, openPhone, (newPage) =>
    transformResponses<PreparedTransaction>(newPage, '**/tx/prepare', (prepared) => ({
      ...prepared,
      parameters: { ...prepared.parameters, fee: toStroops('400').toString() },
    })),
  );

  await expect(page.getByRole('alert')).toContainText('The fee is too high');
});

test('disables signing while offline', async ({ stack, openPhone }) => {
  const { page } = await openReview(stack, openPhone);
  await expect(getButton(page, 'Slide to sign')).toBeEnabled();

  await page.context().setOffline(true);

  await expect(getText(page, 'Signing is paused while you’re offline.')).toBeVisible();
  await expect(getButton(page, 'Slide to sign')).toBeDisabled();
});
