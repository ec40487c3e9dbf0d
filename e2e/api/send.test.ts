import { Account, Keypair, MuxedAccount, Transaction } from '@stellar/stellar-sdk';
import {
  type ApiUser,
  DEV_KEYS,
  EURC,
  NETWORK_SETTINGS,
  readBody,
  startTestStack,
  type TestStack,
  USDC,
  XLM,
} from '@tramo/dev-stack';
import type { SendQuote } from '@tramo/domain/schemas';
import { afterAll, afterEach, beforeAll, describe, expect, it } from 'vitest';
import { FEE_ACCOUNT, trackBalance } from './support/balances.ts';

let stack: TestStack;
let sender: ApiUser;
let destination: string;

beforeAll(async () => {
  stack = await startTestStack();
  sender = await stack.createUser({ usdc: '1000' });
  destination = createAccount(USDC, EURC);
});
afterEach(() => stack.network.setRpcFault(null));
afterAll(() => stack.stop());

function createAccount(...assetIds: string[]) {
  const publicKey = Keypair.random().publicKey();
  stack.network.fundAccount(publicKey, 100_000_000n);
  for (const assetId of assetIds) stack.network.issueAsset(publicKey, assetId, 0n);
  return publicKey;
}

function toMuxedAddress(publicKey: string) {
  return new MuxedAccount(new Account(publicKey, '0'), '42').accountId();
}

async function prepareSend(user: ApiUser, overrides: object = {}) {
  const intent = { type: 'send', destination, assetId: XLM, amount: '5', ...overrides };
  return (await user.http.post('/tx/prepare', intent)).data;
}

function getQuote(user: ApiUser, params: object) {
  return readBody(user.http.get<SendQuote>('/fee-quote', { params }));
}

describe('account', () => {
  it('reserves 1.5 of 2 XLM with one trustline', async () => {
    const user = await stack.createUser({ xlm: '2', usdc: '7' });

    expect((await user.http.get('/account')).data.balances).toEqual([
      { assetId: XLM, balance: '2', reserved: '1.5', available: '0.5', isAuthorized: true },
      { assetId: USDC, balance: '7', reserved: '0', available: '7', isAuthorized: true },
    ]);
  });

  it('is inactive until it receives XLM', async () => {
    const user = await stack.createUser({ xlm: '0' });

    expect((await user.http.get('/account')).data).toMatchObject({ isActive: false, balances: [] });
  });

  it('is an error, not an empty wallet, while the network is unreachable', async () => {
    stack.network.setRpcFault(() => 'unavailable');

    expect((await sender.http.get('/account')).status).toBe(503);
  });

  it('can receive an asset once it is added', async () => {
    const user = await stack.createUser();

    await user.confirmTransaction(await user.signAssetSetup('addAsset', USDC));

    const status = await readBody(sender.http.get(`/destinations/${user.publicKey}`));
    expect(status).toEqual({ isActive: true, requiresMemo: false, receivableAssetIds: [XLM, USDC] });
  });

  it.each([
    ['without XLM for the reserve and the fee', { xlm: '1.5' }, 'insufficient_balance'],
    ['twice', { usdc: '0' }, 'asset_already_added'],
    ['where it is not offered', { country: 'JP' }, 'not_available'],
  ])('cannot add an asset %s', async (_description, options, code) => {
    const user = await stack.createUser(options);

    expect((await user.http.post('/tx/prepare', { type: 'addAsset', assetId: USDC })).data.code).toBe(code);
  });
});

describe('send', () => {
  it('debits exactly the quoted total in XLM', async () => {
    const changes = [sender.publicKey, destination, FEE_ACCOUNT].map((address) =>
      trackBalance(stack, address),
    );
    const signed = await sender.signPayment({ destination, assetId: XLM, amount: '5' });

    await sender.confirmTransaction(signed);

    expect(signed.quote).toEqual({
      networkFee: '0.00002',
      operatorFeePct: '0.01',
      operatorFee: '0.05',
      total: '5.05002',
    });
    expect(changes.map((getChange) => getChange())).toEqual(['-5.05002', '5', '0.05']);
  });

  it('charges the operator fee in USDC and the network fee in XLM', async () => {
    const changes = [USDC, XLM].map((assetId) => trackBalance(stack, sender.publicKey, assetId));

    await sender.sendPayment({ destination, assetId: USDC, amount: '5' });

    expect(changes.map((getChange) => getChange())).toEqual(['-5.05', '-0.00002']);
  });

  it('adds no transfer for an operator fee that rounds to zero', async () => {
    const getChange = trackBalance(stack, sender.publicKey);

    await sender.sendPayment({ destination, assetId: XLM, amount: '0.0000001' });

    expect(getChange()).toBe('-0.0000101');
  });

  it('creates an inactive destination with 1 XLM', async () => {
    const publicKey = Keypair.random().publicKey();

    await sender.sendPayment({ destination: publicKey, assetId: XLM, amount: '1' });

    expect(stack.network.getBalance(publicKey, XLM)).toBe(10_000_000n);
  });

  it('leaves only the reserve after the maximum amount', async () => {
    const user = await stack.createUser({ xlm: '2', usdc: '0' });
    const { maxAmount } = await getQuote(user, { assetId: XLM });

    await user.sendPayment({ destination, assetId: XLM, amount: maxAmount });

    expect(stack.network.getBalance(user.publicKey, XLM)).toBe(15_000_000n);
  });
});

describe('send checks', () => {
  it.each([
    ['the reserve', { xlm: '5.5' }, XLM],
    ['the network fee', { xlm: '6.0500199' }, XLM],
    ['the operator fee', { usdc: '5.0499999' }, USDC],
    ['a missing trustline', {}, USDC],
    ['an inactive account', { xlm: '0' }, XLM],
  ])('report an insufficient balance because of %s', async (_description, balances, assetId) => {
    const user = await stack.createUser(balances);

    const refusal = await prepareSend(user, { assetId });

    expect(refusal).toMatchObject({
      statusCode: 422,
      message: expect.stringMatching(/^Insufficient balance/),
    });
    const stored = await stack.database.query('SELECT FROM transactions WHERE signer = $1', [user.publicKey]);
    expect(stored.rowCount).toBe(0);
  });

  const inactive = Keypair.random().publicKey();
  it.each([
    ['a truncated address', { destination: inactive.slice(0, 50) }, 'invalid_destination'],
    ['a secret key', { destination: Keypair.random().secret() }, 'invalid_destination'],
    ['USDC to an inactive account', { destination: inactive, assetId: USDC }, 'recipient_inactive'],
    [
      'under 1 XLM to an inactive account',
      { destination: inactive, amount: '0.9999999' },
      'amount_below_minimum',
    ],
    [
      'XLM to the M address of an inactive account',
      { destination: toMuxedAddress(inactive) },
      'recipient_inactive',
    ],
    ['USDC to its issuer', { destination: DEV_KEYS.issuer.publicKey(), assetId: USDC }, 'issuer_address'],
    ['an amount of zero', { amount: '0' }, 'validation_failed'],
    [
      'an amount whose total overflows int64',
      { assetId: USDC, amount: '922337203000' },
      'insufficient_balance',
    ],
    ['a memo of 30 bytes', { memo: { type: 'text', value: 'é'.repeat(15) } }, 'validation_failed'],
    ['a memo with a NUL byte', { memo: { type: 'text', value: 'a\0b' } }, 'validation_failed'],
    ['a memo with a lone surrogate', { memo: { type: 'text', value: 'a\ud83d' } }, 'validation_failed'],
    ['a memo id with letters', { memo: { type: 'id', value: '12a' } }, 'validation_failed'],
  ])('refuse %s', async (_description, overrides, code) => {
    expect(await prepareSend(sender, overrides)).toMatchObject({ statusCode: 422, code });
  });

  it('refuse the sender’s own address', async () => {
    expect((await prepareSend(sender, { destination: sender.publicKey })).code).toBe('own_address');
  });

  it('name the asset that the recipient has not added', async () => {
    const refusal = await prepareSend(sender, { destination: createAccount(), assetId: USDC });

    expect(refusal).toMatchObject({
      code: 'recipient_no_trustline',
      message: expect.stringContaining('USDC'),
    });
  });

  it('refuse a frozen balance on either side', async () => {
    const frozenUser = await stack.createUser({ usdc: '10' });
    stack.network.setAuthorized(frozenUser.publicKey, USDC, false);

    expect((await prepareSend(frozenUser, { assetId: USDC })).code).toBe('asset_frozen');
    expect((await prepareSend(sender, { assetId: USDC, destination: frozenUser.publicKey })).code).toBe(
      'recipient_frozen',
    );
  });
});

describe('a destination that requires a memo', () => {
  let exchange: string;
  beforeAll(() => {
    exchange = createAccount();
    stack.network.requireMemo(exchange);
  });

  it('is blocked without one', async () => {
    expect((await prepareSend(sender, { destination: exchange })).code).toBe('memo_required');
  });

  it('is blocked when the lookup fails', async () => {
    stack.network.setRpcFault((method) => (method === 'getLedgerEntries' ? 'unavailable' : undefined));

    expect((await prepareSend(sender, { destination: exchange })).statusCode).toBe(503);
  });

  it('is paid with the memo in the signed envelope', async () => {
    const memo = { type: 'id', value: '123456' } as const;
    const signed = await sender.signPayment({ destination: exchange, assetId: XLM, amount: '5', memo });

    await sender.confirmTransaction(signed);

    expect(new Transaction(signed.envelopeXdr, NETWORK_SETTINGS.passphrase).memo.value).toBe('123456');
  });

  it('is paid without a memo at its M address', async () => {
    const getChange = trackBalance(stack, exchange);

    await sender.sendPayment({ destination: toMuxedAddress(exchange), assetId: XLM, amount: '5' });

    expect(getChange()).toBe('5');
  });
});

describe('moving out a balance', () => {
  it('sends all of an asset that is not offered, with no operator fee', async () => {
    const user = await stack.createUser({ country: 'MX', eurc: '40' });
    const getChange = trackBalance(stack, destination, EURC);

    await user.sendPayment({ destination, assetId: EURC, amount: '40', isMoveOut: true });

    expect(getChange()).toBe('40');
  });

  it('sends all XLM above the reserve from a country with nothing offered', async () => {
    const user = await stack.createUser({ country: 'JP', xlm: '10' });
    const { maxAmount } = await getQuote(user, { assetId: XLM, isMoveOut: true });

    await user.sendPayment({ destination, assetId: XLM, amount: maxAmount, isMoveOut: true });

    expect(stack.network.getBalance(user.publicKey, XLM)).toBe(10_000_000n);
  });

  it('is refused for a part of the balance', async () => {
    const user = await stack.createUser({ country: 'MX', eurc: '40' });

    expect((await prepareSend(user, { assetId: EURC, amount: '39', isMoveOut: true })).code).toBe(
      'partial_move_out',
    );
  });

  it('is no way to avoid the operator fee on an offered asset', async () => {
    const user = await stack.createUser({ usdc: '5' });

    expect((await prepareSend(user, { assetId: USDC, isMoveOut: true })).code).toBe('move_out_not_allowed');
  });
});
