import { Asset, Keypair, Memo, Operation } from '@stellar/stellar-sdk';
import { createDeliveredAgreement, XLM, type TestStack } from '@tramo/dev-stack';
import { toStroops } from '@tramo/domain';
import type { ActivityItem } from '@tramo/domain/schemas';
import { SdkClient } from '../api/support/sdk-client.ts';
import { expect, test } from '../support/fixtures.ts';
import { getButton, getHeading, getText, pressButton } from '../support/phone.ts';
import {
  completeSigning,
  createRandomAddress,
  createSimilarAddress,
  getRow,
  submitAmount,
  transformResponses,
} from '../support/wallet.ts';

async function payWithSdk(stack: TestStack, destination: string, amounts: string[], memo?: Memo) {
  const sender = Keypair.random();
  stack.network.fundAccount(sender.publicKey(), toStroops('100000'));
  const operations = amounts.map((amount) =>
    Operation.payment({ destination, asset: Asset.native(), amount }),
  );
  return new SdkClient(stack.network).submitOperations(sender, operations, memo);
}

test.afterEach(({ stack }) => stack.network.resumeLedgers());

test('lists a payment sent by the Stellar SDK, with its memo and hash', async ({ stack, openPhone }) => {
  const user = await stack.createUser();
  const page = await openPhone({ user, path: '/activity' });

  const { hash } = await payWithSdk(stack, user.publicKey, ['120'], Memo.text('Rent'));
  await pressButton(page, /^Received.* \+120 XLM$/);

  await expect(getRow(page, 'Memo, Rent')).toBeVisible();
  await expect(getText(page, hash)).toBeVisible();
});

test('lists a pending payment first, and confirms it with its fee in the open detail', async ({
  stack,
  openPhone,
}) => {
  const user = await stack.createUser();
  const signed = await user.signPayment({ destination: createRandomAddress(), assetId: XLM, amount: '45' });
  stack.network.pauseLedgers();
  await user.submitTransaction(signed);
  const page = await openPhone({ user, path: '/activity' });

  await expect(getButton(page, /XLM$/).first()).toHaveAccessibleName(/^Sending.* −45 XLM$/);
  await pressButton(page, /^Sending/);
  stack.network.resumeLedgers();

  await expect(page.getByRole('status', { name: 'Status: Confirmed' })).toBeVisible();
  await expect(getRow(page, 'Operator fee, 0.45 XLM')).toBeVisible();
  await expect(getRow(page, /^Total, 45\.45\d+ XLM$/)).toBeVisible();
});

test('names a recipient and pays them again', async ({ stack, openPhone }) => {
  const user = await stack.createUser();
  const destination = createRandomAddress();
  await user.sendPayment({ destination, assetId: XLM, amount: '45' });
  const page = await openPhone({ user, path: '/activity' });
  await pressButton(page, /^Sent/);
  await pressButton(page, /^Add a name/);
  await page.getByRole('textbox', { name: 'Name' }).fill(' Ana  Ruiz ');
  await pressButton(page, 'Save name');

  await page.goto('/activity');
  await pressButton(page, /^Sent To Ana Ruiz/);
  await pressButton(page, 'Send again');
  await pressButton(page, 'Continue');
  await submitAmount(page, '3');
  await completeSigning(page, '3 XLM sent');

  expect(stack.network.getBalance(destination, XLM)).toBe(toStroops('48'));
});

test('warns about a sender who only resembles a paid recipient', async ({ stack, openPhone }) => {
  const user = await stack.createUser();
  const destination = createRandomAddress();
  const counterparty = createSimilarAddress(destination);
  await user.sendPayment({ destination, assetId: XLM, amount: '45' });
  await payWithSdk(stack, user.publicKey, ['0.001']);
  const page = await openPhone({ user, path: '/activity' });
  // No test can derive the key of a look-alike address, so the sender is replaced in the response.
  await transformResponses<ActivityItem>(page, `${stack.apiUrl}/activity/*`, (item) => ({
    ...item,
    counterparty,
  }));

  await pressButton(page, /^Received.* \+0\.001 XLM$/);

  await expect(getText(page, 'Don’t copy this address')).toBeVisible();
});

test('filters agreement activity and links it to the agreement', async ({ stack, openPhone }) => {
  const { client, provider, agreement } = await createDeliveredAgreement(stack, {
    title: 'Wedding catering',
  });
  await client.performAction('approve', agreement);
  const page = await openPhone({ user: provider, path: '/activity' });

  await page
    .getByRole('tablist', { name: 'Activity filter' })
    .getByRole('tab', { name: 'Agreements' })
    .click();

  await expect(getButton(page, /XLM$/)).toHaveCount(1);
  await pressButton(page, /^Milestone released Wedding catering.* \+10 XLM$/);
  await expect(getButton(page, 'Save PDF receipt')).toBeVisible();
  await pressButton(page, /^Wedding catering/);
  await expect(getHeading(page, 'Wedding catering')).toBeVisible();
});

test('pages to the start of the history with no item skipped while a new one arrives', async ({
  stack,
  openPhone,
}) => {
  const user = await stack.createUser();
  const amounts = Array.from({ length: 90 }, (_, index) => String(index + 1));
  await payWithSdk(stack, user.publicKey, amounts);
  const page = await openPhone({ user, path: '/activity' });
  await getButton(page, /\+90 XLM$/).hover();
  const seenAmounts = new Set<string>();

  async function scrollUntilSeen(amount: string) {
    await expect(async () => {
      await page.mouse.wheel(0, 300);
      await page.evaluate(() => new Promise(requestAnimationFrame));
      // The list recycles its cells, so all of them are read in one step.
      for (const text of (await page.innerText('body')).match(/^\+\d+$/gm) ?? [])
        seenAmounts.add(text.slice(1));
      expect(seenAmounts).toContain(amount);
    }).toPass({ intervals: [100] });
  }
  await scrollUntilSeen('50');
  await payWithSdk(stack, user.publicKey, ['500']);
  await page.waitForResponse(
    async (response) => response.url().includes('/activity') && (await response.text()).includes('"500"'),
  );
  await scrollUntilSeen('1');

  expect([...seenAmounts].sort()).toEqual(amounts.sort());
});

test('opens an item from the cache while offline', async ({ stack, openPhone }) => {
  const page = await openPhone({ user: await stack.createUser({ xlm: '25' }), path: '/activity' });
  await expect(getButton(page, /\+25 XLM$/)).toBeVisible();

  await page.context().setOffline(true);

  await expect(getText(page, /Last updated today at/)).toBeVisible();
  await pressButton(page, /\+25 XLM$/);
  await expect(getButton(page, 'Copy transaction hash')).toBeVisible();
});

test('exports the activity as CSV', async ({ stack, openPhone }) => {
  const user = await stack.createUser();
  const { hash } = await payWithSdk(stack, user.publicKey, ['120']);
  const page = await openPhone({ user, path: '/activity' });
  await expect(getButton(page, /\+120 XLM$/)).toBeVisible();

  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, 'Export as CSV')]);

  expect(download.suggestedFilename()).toBe('tramo-activity.csv');
  expect((await (await download.createReadStream()).toArray()).join('')).toContain(hash);
});
