import { Account, Asset, Keypair, Memo, MuxedAccount, Operation } from '@stellar/stellar-sdk';
import {
  type ApiUser,
  createDeliveredAgreement,
  createFundedAgreement,
  NETWORK_SETTINGS,
  readBody,
  startTestStack,
  type TestStack,
  USDC,
  XLM,
} from '@tramo/dev-stack';
import { getAssetIssuer, toDecimal, toStroops } from '@tramo/domain';
import {
  type ActivityItem,
  type ActivityPage,
  activityPageSchema,
  type SessionToken,
} from '@tramo/domain/schemas';
import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { blockIndexer, getSdkKeypair, waitForIndexer } from './support/direct-calls.ts';
import { buildTransferOperation } from './support/escrow-operations.ts';
import { SdkClient } from './support/sdk-client.ts';

const outsider = Keypair.random();

let stack: TestStack;
let sdk: SdkClient;
let user: ApiUser;

beforeAll(async () => {
  stack = await startTestStack();
  sdk = new SdkClient(stack.network);
  stack.network.fundAccount(outsider.publicKey(), toStroops('100000'));
});
beforeEach(async () => {
  user = await stack.createUser({ usdc: '100' });
  await waitForIndexer(stack);
});
afterEach(() => {
  stack.network.setRpcFault(null);
  stack.network.resumeLedgers();
});
afterAll(() => stack.stop());

function buildPayment(destination: string, amount: string) {
  return Operation.payment({ destination, asset: Asset.native(), amount });
}

async function listItems(owner: ApiUser, filter = 'all') {
  return activityPageSchema.parse(await readBody(owner.http.get(`/activity?filter=${filter}`))).items;
}

async function listIndexedItems(owner: ApiUser, filter?: string) {
  await waitForIndexer(stack);
  return listItems(owner, filter);
}

function filterByHash(items: ActivityItem[], hash: string) {
  return items.filter(({ txHash }) => txHash === hash);
}

describe('a payment made outside the app', () => {
  it('appears for its recipient', async () => {
    const { hash } = await sdk.submitOperations(
      outsider,
      [buildPayment(user.publicKey, '12.5')],
      Memo.text('Invoice 7'),
    );

    expect((await listIndexedItems(user))[0]).toMatchObject({
      txHash: hash,
      type: 'payment',
      kind: 'received',
      status: 'confirmed',
      direction: 'in',
      assetId: XLM,
      amount: '12.5',
      counterparty: outsider.publicKey(),
      memo: 'Invoice 7',
      networkFee: '0',
    });
  });

  it('appears for its sender, with the network fee once per transaction', async () => {
    const payments = ['1', '2'].map((amount) => buildPayment(outsider.publicKey(), amount));

    const { hash } = await sdk.submitOperations(getSdkKeypair(user), payments);

    expect(filterByHash(await listIndexedItems(user), hash)).toMatchObject([
      { kind: 'sent', amount: '2', networkFee: '0', operatorFee: '0' },
      { kind: 'sent', amount: '1', networkFee: '0.00002', operatorFee: '0' },
    ]);
  });

  it.each([
    ['an id', Memo.id('18446744073709551615'), '18446744073709551615'],
    ['a hash', Memo.hash('ab'.repeat(32)), 'ab'.repeat(32)],
    ['NUL and invalid UTF-8', Memo.text(Uint8Array.from([0x61, 0, 0xff])), 'a\uFFFD\uFFFD'],
  ])('shows a memo of %s to both sides', async (_name, memo, expectedMemo) => {
    const recipient = await stack.createUser();

    await sdk.submitOperations(getSdkKeypair(user), [buildPayment(recipient.publicKey, '1')], memo);

    expect((await listIndexedItems(user))[0]?.memo).toBe(expectedMemo);
    expect((await listItems(recipient))[0]?.memo).toBe(expectedMemo);
  });

  it('is ignored in an asset that only shares a supported code', async () => {
    const before = await listItems(user);

    stack.network.issueAsset(user.publicKey, `USDC:${outsider.publicKey()}`, toStroops('500'));

    expect(await listIndexedItems(user)).toEqual(before);
  });

  it('is ignored with an amount of 0', async () => {
    const token = Asset.native().contractId(NETWORK_SETTINGS.passphrase);
    const transfer = buildTransferOperation(token, outsider.publicKey(), user.publicKey, 0n);

    const { hash } = await sdk.invokeHostFunction(outsider, transfer);

    expect(filterByHash(await listIndexedItems(user), hash)).toEqual([]);
  });

  it('names the issuer in a clawback', async () => {
    stack.network.clawback(user.publicKey, USDC, toStroops('4'));

    expect((await listIndexedItems(user))[0]).toMatchObject({
      kind: 'clawedBack',
      direction: 'out',
      amount: '4',
      counterparty: getAssetIssuer(USDC),
    });
  });
});

describe('a payment made in the app', () => {
  const payment = {
    destination: outsider.publicKey(),
    assetId: XLM,
    amount: '5',
    memo: { type: 'id', value: '123456' },
  } as const;

  it('is one item whose amount and fees add up to the debit', async () => {
    const balanceBefore = stack.network.getBalance(user.publicKey, XLM);

    const hash = await user.sendPayment(payment);

    const debit = balanceBefore - stack.network.getBalance(user.publicKey, XLM);
    expect(filterByHash(await listIndexedItems(user), hash)).toMatchObject([
      {
        kind: 'sent',
        amount: '5',
        operatorFee: '0.05',
        networkFee: toDecimal(debit - toStroops('5.05')),
        memo: '123456',
      },
    ]);
  });

  it('keeps the M address that it was sent to', async () => {
    const destination = new MuxedAccount(new Account(outsider.publicKey(), '0'), '42').accountId();

    await user.sendPayment({ ...payment, destination, memo: null });

    expect((await listIndexedItems(user))[0]).toMatchObject({ counterparty: destination, memo: null });
  });

  it('is listed first while pending', async () => {
    const signed = await user.signPayment(payment);
    stack.network.pauseLedgers();

    await user.submitTransaction(signed);

    expect((await listItems(user))[0]).toMatchObject({
      txHash: signed.hash,
      status: 'pending',
      amount: '5',
      operatorFee: '0.05',
      memo: '123456',
    });
  });

  it('stays listed between confirmation and indexing', async () => {
    blockIndexer(stack);

    const hash = await user.sendPayment(payment);

    expect(filterByHash(await listItems(user), hash)).toMatchObject([{ status: 'pending' }]);
  });

  it('can still be opened by its pending id once confirmed', async () => {
    const signed = await user.signPayment(payment);
    stack.network.pauseLedgers();
    await user.submitTransaction(signed);
    const [pending] = await listItems(user);

    stack.network.resumeLedgers();

    await expect
      .poll(() => readBody(user.http.get(`/activity/${pending!.id}`)))
      .toMatchObject({ txHash: signed.hash, status: 'confirmed' });
  });

  it('is not listed after it fails', async () => {
    const signed = await user.signPayment(payment);
    stack.network.failNextTransaction();

    await user.submitTransaction(signed);
    await user.waitForTransaction(signed.hash);

    expect(filterByHash(await listIndexedItems(user), signed.hash)).toEqual([]);
  });
});

describe('agreement items', () => {
  it('show the client the deposit with its fee, and a refund', async () => {
    const { provider, agreement } = await createFundedAgreement(stack, { client: user, assetId: USDC });
    const { id, title, contractId } = agreement;

    await provider.performAction('refund', agreement, { index: 1 });

    expect(await listItems(user, 'agreements')).toMatchObject([
      { kind: 'refunded', direction: 'in', amount: '15', agreement: { id, title, milestoneIndex: 1 } },
      {
        kind: 'funded',
        direction: 'out',
        amount: '25',
        operatorFee: '0.25',
        counterparty: contractId,
        agreement: { id, milestoneIndex: null },
      },
    ]);
  });

  it('show the provider a release under the hash that the client signed', async () => {
    const { client, agreement } = await createDeliveredAgreement(stack, { provider: user });

    const txHash = await client.confirmTransaction(await client.signMilestoneAction('approve', agreement));

    expect(await listIndexedItems(user, 'agreements')).toMatchObject([
      { txHash, type: 'contract', kind: 'released', amount: '10', operatorFee: '0', networkFee: '0' },
    ]);
  });

  it('are left out by the payments filter', async () => {
    const hash = await user.sendPayment({ destination: outsider.publicKey(), assetId: XLM, amount: '1' });

    await createFundedAgreement(stack, { client: user });

    expect((await listItems(user, 'payments'))[0]?.txHash).toBe(hash);
  });

  it('hide their agreement after sign-out', async () => {
    await createFundedAgreement(stack, { client: user });

    const { token } = await readBody(user.http.post<SessionToken>('/auth/sign-out'));

    const { items } = await readBody(
      stack.http.get<ActivityPage>('/activity', { headers: { Authorization: `Bearer ${token}` } }),
    );
    expect(items[0]).toMatchObject({ type: 'contract', kind: 'funded', agreement: null });
  });
});

describe('an item’s detail', () => {
  async function receivePayment() {
    await sdk.submitOperations(outsider, [buildPayment(user.publicKey, '1')]);
    return (await listIndexedItems(user))[0]!;
  }

  it('equals the listed item', async () => {
    const item = await receivePayment();

    expect(await readBody(user.http.get(`/activity/${item.id}`))).toEqual(item);
  });

  it('is not found for another wallet', async () => {
    const [item, stranger] = await Promise.all([receivePayment(), stack.createUser()]);

    expect((await stranger.http.get(`/activity/${item.id}`)).status).toBe(404);
  });
});
