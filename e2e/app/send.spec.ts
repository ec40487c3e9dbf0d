import { USDC, XLM } from '@tramo/dev-stack';
import { shortenAddress, toStroops } from '@tramo/domain';
import { expect, test } from '../support/fixtures.ts';
import {
  approveUnlock,
  enterDigits,
  getButton,
  getHeading,
  getPhoneLog,
  getText,
  getUnlockPrompt,
  openTab,
  pressButton,
  slideToSign,
} from '../support/phone.ts';
import {
  completeSigning,
  createRandomAddress,
  enterRecipient,
  getRow,
  reviewPayment,
} from '../support/wallet.ts';

test('acceptance check 3: a send shows its fee and total, asks for unlock, and appears in Activity', async ({
  stack,
  openPhone,
}) => {
  const [user, recipient] = await Promise.all([stack.createUser(), stack.createUser({ xlm: '10' })]);
  const page = await openPhone({ user });

  await reviewPayment(page, recipient.publicKey, '5');
  await expect(getRow(page, 'Operator fee (1%), 0.05 XLM')).toBeVisible();
  await expect(getRow(page, /^Network fee, up to 0\.\d+ XLM$/)).toBeVisible();
  await expect(getRow(page, /^Total, 5\.05\d+ XLM/)).toBeVisible();
  await slideToSign(page);
  await expect(getUnlockPrompt(page)).toContainText('Send 5 XLM');
  await approveUnlock(page);
  await expect(getHeading(page, '5 XLM sent')).toBeVisible();
  await pressButton(page, 'Done');
  await openTab(page, 'Activity');

  await expect(getButton(page, /^Sent/)).toHaveCount(1);
  await expect(getButton(page, /^Sent/)).toHaveAccessibleName(
    new RegExp(`${shortenAddress(recipient.publicKey)}.* −5 XLM$`),
  );
  expect(stack.network.getBalance(recipient.publicKey, XLM)).toBe(toStroops('15'));
});

test('acceptance check 4: a balance below the reserve plus the amount blocks the send', async ({
  stack,
  openPhone,
}) => {
  const user = await stack.createUser({ xlm: '5.5' });
  const page = await openPhone({ user });

  await reviewPayment(page, createRandomAddress(), '5');

  await expect(page.getByRole('alert')).toContainText('Insufficient balance');
  await expect(getHeading(page, 'Review & sign')).toBeHidden();
  expect((await getPhoneLog(page)).unlockPrompts).not.toContain('Send 5 XLM');
  const { rowCount } = await stack.database.query('SELECT FROM transactions WHERE signer = $1', [
    user.publicKey,
  ]);
  expect(rowCount).toBe(0);
});

test('keeps the network fee out of the total of an issued asset', async ({ stack, openPhone }) => {
  const [user, recipient] = await Promise.all([
    stack.createUser({ usdc: '100' }),
    stack.createUser({ usdc: '0' }),
  ]);
  const page = await openPhone({ user });

  await reviewPayment(page, recipient.publicKey, '45');
  await expect(getRow(page, /^Total, 45\.45 USDC, \+ up to 0\.\d+ XLM$/)).toBeVisible();
  await completeSigning(page, '45 USDC sent');

  await expect(getButton(page, /^USD Coin/)).toContainText('54.55');
});

test('clears the amount when the user picks another asset', async ({ stack, openPhone }) => {
  const [user, recipient] = await Promise.all([
    stack.createUser({ usdc: '100' }),
    stack.createUser({ usdc: '0' }),
  ]);
  const page = await openPhone({ user });
  await enterRecipient(page, recipient.publicKey);
  await enterDigits(page, '7');

  await pressButton(page, 'Change asset, now USDC');
  await page.getByRole('radio', { name: /Stellar Lumens/ }).click();
  await enterDigits(page, '3');
  await pressButton(page, 'Send 3 XLM');

  await expect(getRow(page, /^Total, 3\.03\d+ XLM/)).toBeVisible();
});

test('Max sends everything except the reserve and the fees', async ({ stack, openPhone }) => {
  const [user, recipient] = await Promise.all([stack.createUser({ xlm: '20' }), stack.createUser()]);
  const page = await openPhone({ user });
  await enterRecipient(page, recipient.publicKey);

  await pressButton(page, 'Max');
  await pressButton(page, /^Send 18\.\d+ XLM$/);
  await completeSigning(page, /XLM sent$/);

  expect(stack.network.getBalance(user.publicKey, XLM)).toBeLessThan(toStroops('1.01'));
});

test('reads 0,024 on a German phone as 0.024', async ({ stack, openPhone }) => {
  const [user, recipient] = await Promise.all([stack.createUser(), stack.createUser({ xlm: '10' })]);
  const page = await openPhone({ user, locale: 'de-DE' });

  await reviewPayment(page, recipient.publicKey, '0,024');
  await completeSigning(page, '0,024 XLM sent');

  expect(stack.network.getBalance(recipient.publicKey, XLM)).toBe(toStroops('10.024'));
});

test('creates an inactive account with a payment of XLM', async ({ stack, openPhone }) => {
  const page = await openPhone({ user: await stack.createUser() });
  const address = createRandomAddress();

  await reviewPayment(page, address, '1');
  await expect(getText(page, 'This is a new account')).toBeVisible();
  await completeSigning(page, '1 XLM sent');

  expect(stack.network.getBalance(address, XLM)).toBe(toStroops('1'));
});

test('refuses less than 1 XLM for an inactive account', async ({ stack, openPhone }) => {
  const page = await openPhone({ user: await stack.createUser() });

  await reviewPayment(page, createRandomAddress(), '0.9');

  await expect(page.getByRole('alert')).toContainText('Send at least 1 XLM');
});

for (const { title, xlm, expectedMessage } of [
  { title: 'an inactive account', xlm: '0', expectedMessage: 'This account isn’t active yet' },
  {
    title: 'a recipient who has not added it',
    xlm: '5',
    expectedMessage: 'The recipient can’t receive USDC',
  },
]) {
  test(`refuses an issued asset for ${title}`, async ({ stack, openPhone }) => {
    const [user, recipient] = await Promise.all([
      stack.createUser({ usdc: '50' }),
      stack.createUser({ xlm }),
    ]);
    const page = await openPhone({ user });
    await enterRecipient(page, recipient.publicKey);

    await pressButton(page, 'Change asset, now XLM');
    await page.getByRole('radio', { name: /USD Coin/ }).click();
    await enterDigits(page, '5');
    await pressButton(page, 'Send 5 USDC');

    await expect(page.getByRole('alert')).toContainText(expectedMessage);
    expect(stack.network.getBalance(user.publicKey, USDC)).toBe(toStroops('50'));
  });
}

test('offers Receive to a wallet that has nothing to send', async ({ stack, openPhone }) => {
  const page = await openPhone({ user: await stack.createUser({ xlm: '0' }) });

  await pressButton(page, 'Send');
  await expect(getHeading(page, 'Nothing to send yet')).toBeVisible();
  await pressButton(page, 'Show my address');

  await expect(getHeading(page, 'Receive')).toBeVisible();
});
