import { Account, Keypair, MuxedAccount, Transaction } from '@stellar/stellar-sdk';
import { NETWORK_SETTINGS, USDC, XLM } from '@tramo/dev-stack';
import { shortenAddress, toStroops } from '@tramo/domain';
import { buildPaymentUri, encodeStrKey } from '@tramo/stellar';
import { expect, test } from '../support/fixtures.ts';
import { getButton, getHeading, pressButton } from '../support/phone.ts';
import {
  completeSigning,
  createRandomAddress,
  createSimilarAddress,
  enterRecipient,
  getAddressField,
  getMemoField,
  getRow,
  reviewPayment,
  submitAmount,
} from '../support/wallet.ts';

test('names the problem of each unusable address', async ({ stack, openPhone }) => {
  const user = await stack.createUser();
  const page = await openPhone({ user });
  const mistypedAddress = user.publicKey.slice(0, -1) + (user.publicKey.endsWith('A') ? 'B' : 'A');
  const expectedMessages = {
    '': 'Enter the recipient’s address',
    hello: 'This is not a valid address',
    [mistypedAddress]: 'This address has a typo',
    [encodeStrKey('contract', new Uint8Array(32))]: 'Sending to a contract address isn’t supported',
    [`0x${'ab'.repeat(20)}`]: 'This address is for another network',
    [user.publicKey]: 'This is your own address',
  };
  await pressButton(page, 'Send');

  for (const [text, expectedMessage] of Object.entries(expectedMessages)) {
    await getAddressField(page).fill(text);
    await pressButton(page, 'Continue');
    await expect(page.getByRole('alert')).toContainText(expectedMessage);
  }
});

test('warns about a pasted secret key and does not display it', async ({ stack, openPhone }) => {
  const page = await openPhone({ user: await stack.createUser() });
  await page.evaluate((secret) => navigator.clipboard.writeText(secret), Keypair.random().secret());

  await pressButton(page, 'Send');
  await pressButton(page, 'Paste');

  await expect(page.getByRole('alert')).toContainText('This is a secret key');
  await expect(getAddressField(page)).toBeEmpty();
});

test('offers a paid address as a recent recipient', async ({ stack, openPhone }) => {
  const page = await openPhone({ user: await stack.createUser() });
  const address = createRandomAddress();
  await reviewPayment(page, address, '2');
  await completeSigning(page, '2 XLM sent');

  await pressButton(page, 'Send');
  await pressButton(page, new RegExp(`^${shortenAddress(address)} Paid today`));

  await expect(getAddressField(page)).toHaveValue(address);
});

test('asks before it accepts an address that only resembles a recent one', async ({ stack, openPhone }) => {
  const page = await openPhone({ user: await stack.createUser() });
  const address = createRandomAddress();
  await reviewPayment(page, address, '2');
  await completeSigning(page, '2 XLM sent');

  await enterRecipient(page, createSimilarAddress(address));

  await expect(getHeading(page, 'This is a different address').last()).toBeVisible();
  await pressButton(page, 'Use the new address');
  await expect(getButton(page, 'Max')).toBeVisible();
});

test('knows a recipient who was paid from another phone', async ({ stack, openPhone }) => {
  const user = await stack.createUser();
  const address = createRandomAddress();
  await user.sendPayment({ destination: address, assetId: XLM, amount: '2' });
  const page = await openPhone({ user, path: '/send' });
  await expect(getButton(page, new RegExp(`^${shortenAddress(address)} Paid`))).toBeVisible();

  await getAddressField(page).fill(createSimilarAddress(address));
  await pressButton(page, 'Continue');

  await expect(getButton(page, 'Use the new address')).toBeVisible();
});

for (const { option, rowName, memoType } of [
  { option: 'Text', rowName: 'Memo, 123456', memoType: 'text' },
  { option: 'ID number', rowName: 'Memo ID, 123456', memoType: 'id' },
]) {
  test(`shows the ${memoType} memo 123456 at review and signs it`, async ({ stack, openPhone }) => {
    const page = await openPhone({ user: await stack.createUser() });
    await pressButton(page, 'Send');
    await getAddressField(page).fill(createRandomAddress());
    await pressButton(page, 'Add memo');
    await getMemoField(page).fill(' 123456 ');
    await page.getByRole('radio', { name: option }).click();
    await pressButton(page, 'Continue');
    await submitAmount(page, '2');
    await expect(getRow(page, rowName)).toBeVisible();

    const [request] = await Promise.all([
      page.waitForRequest('**/tx/submit'),
      completeSigning(page, '2 XLM sent'),
    ]);

    const { memo } = new Transaction(request.postDataJSON().envelopeXdr, NETWORK_SETTINGS.passphrase);
    expect([memo.type, Buffer.from(memo.value as string).toString()]).toEqual([memoType, '123456']);
  });
}

test('blocks a recipient who requires a memo until there is one', async ({ stack, openPhone }) => {
  const [user, exchange] = await Promise.all([stack.createUser(), stack.createUser()]);
  const page = await openPhone({ user });
  stack.network.requireMemo(exchange.publicKey);

  await enterRecipient(page, exchange.publicKey);

  await expect(page.getByRole('alert')).toContainText('This recipient requires a memo');
  await getMemoField(page).fill('42');
  await pressButton(page, 'Continue');
  await expect(getButton(page, 'Max')).toBeVisible();
});

test('blocks the send when the recipient cannot be looked up', async ({ stack, openPhone }) => {
  const page = await openPhone({ user: await stack.createUser() });
  await page.route('**/destinations/*', (route) => route.abort());

  await enterRecipient(page, createRandomAddress());

  await expect(page.getByRole('alert')).toContainText('We couldn’t check this address');
  await expect(getButton(page, 'Max')).toBeHidden();
});

test('pays an M address', async ({ stack, openPhone }) => {
  const [user, exchange] = await Promise.all([
    stack.createUser({ usdc: '10' }),
    stack.createUser({ usdc: '0' }),
  ]);
  const page = await openPhone({ user });

  await reviewPayment(page, new MuxedAccount(new Account(exchange.publicKey, '0'), '77').accountId(), '3');
  await completeSigning(page, '3 USDC sent');

  expect(stack.network.getBalance(exchange.publicKey, USDC)).toBe(toStroops('3'));
});

test('fills the asset, amount and memo from a payment request', async ({ stack, openPhone }) => {
  const [user, recipient] = await Promise.all([
    stack.createUser({ usdc: '50' }),
    stack.createUser({ usdc: '0' }),
  ]);
  const page = await openPhone({ user });
  const memo = { type: 'text', value: 'Invoice 7' } as const;
  const request = { address: recipient.publicKey, assetId: USDC, amount: toStroops('12.5'), memo };

  await enterRecipient(page, buildPaymentUri(request, NETWORK_SETTINGS.passphrase));
  await pressButton(page, 'Send 12.50 USDC');

  await expect(getRow(page, 'Memo, Invoice 7')).toBeVisible();
});

test('refuses a payment request for a known code from another issuer', async ({ stack, openPhone }) => {
  const page = await openPhone({ user: await stack.createUser({ usdc: '50' }) });
  const request = { address: createRandomAddress(), assetId: `USDC:${createRandomAddress()}`, amount: 1n };

  await pressButton(page, 'Send');
  await getAddressField(page).fill(buildPaymentUri(request, NETWORK_SETTINGS.passphrase));

  await expect(page.getByRole('alert')).toContainText('USDC from an issuer that Tramo doesn’t support');
});
