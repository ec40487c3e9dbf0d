import { AuthRequiredFlag, Keypair, Operation } from '@stellar/stellar-sdk';
import { toStroops } from '@tramo/domain';
import { describe, expect, it } from 'vitest';
import { buildPayment, startClient, USDC, USDC_ID } from './network-client.ts';

function buildFailure(...results: Record<string, string>[]) {
  return { tx_failed: results.map((result) => ({ op_inner: result })) };
}

function buildActivation(account: Keypair) {
  const source = account.publicKey();
  return [
    Operation.beginSponsoringFutureReserves({ sponsoredId: source }),
    Operation.createAccount({ destination: source, startingBalance: '0' }),
    Operation.changeTrust({ source, asset: USDC }),
    Operation.endSponsoringFutureReserves({ source }),
  ];
}

describe('payment', () => {
  it.each([
    ['0.49999', 'SUCCESS'],
    ['0.4999901', 'FAILED'],
  ])('keeps the reserve of 2 XLM with one trustline: sending %s is %s', async (amount, expectedStatus) => {
    const client = await startClient();
    const sender = client.createAccount({ xlm: '2', usdc: '0' });

    const { status } = await client.applyOperations(sender, [buildPayment(client.createAccount(), amount)]);

    expect(status).toBe(expectedStatus);
  });

  it('reports why each recipient cannot be paid, and applies none of the operations', async () => {
    const client = await startClient();
    const sender = client.createAccount({ usdc: '10' });
    const trusting = client.createAccount({ usdc: '0' });
    const frozen = client.createAccount({ usdc: '0' });
    const limited = client.createAccount({ usdc: '0' });
    client.network.setAuthorized(frozen.publicKey(), USDC_ID, false);
    await client.applyOperations(limited, [Operation.changeTrust({ asset: USDC, limit: '0.5' })]);
    const recipients = [trusting, Keypair.random(), client.createAccount(), frozen, limited];

    const { result } = await client.applyOperations(
      sender,
      recipients.map((recipient) => buildPayment(recipient, '1', USDC)),
    );

    const expectedCodes = ['success', 'no_destination', 'no_trust', 'not_authorized', 'line_full'];
    expect(result).toEqual(buildFailure(...expectedCodes.map((payment) => ({ payment }))));
    expect(client.getBalance(sender, USDC_ID)).toBe(toStroops('10'));
    expect(client.getBalance(trusting, USDC_ID)).toBe(0n);
  });

  it('fails above the balance of the asset', async () => {
    const client = await startClient();
    const payment = buildPayment(client.createAccount({ usdc: '0' }), '10.0000001', USDC);

    const { result } = await client.applyOperations(client.createAccount({ usdc: '10' }), [payment]);

    expect(result).toEqual(buildFailure({ payment: 'underfunded' }));
  });
});

describe('createAccount', () => {
  it.each([
    ['0.9999999', 'low_reserve'],
    ['99', 'underfunded'],
  ])('fails a starting balance of %s with %s', async (startingBalance, code) => {
    const client = await startClient();
    const operation = Operation.createAccount({ destination: Keypair.random().publicKey(), startingBalance });

    const { result } = await client.applyOperations(client.createAccount({ xlm: '100' }), [operation]);

    expect(result).toEqual(buildFailure({ create_account: code }));
  });

  it('starts the sequence number at the ledger number shifted by 32 bits', async () => {
    const client = await startClient();
    const destination = Keypair.random().publicKey();

    const { ledger } = await client.applyOperations(client.createAccount(), [
      Operation.createAccount({ destination, startingBalance: '1' }),
    ]);

    expect((await client.rpc.getAccount(destination)).sequenceNumber()).toBe(String(BigInt(ledger) << 32n));
  });
});

describe('changeTrust', () => {
  it('needs a reserve for a new trustline', async () => {
    const client = await startClient();
    client.createAccount({ usdc: '0' });

    const { result } = await client.applyOperations(client.createAccount({ xlm: '1.5' }), [
      Operation.changeTrust({ asset: USDC }),
    ]);

    expect(result).toEqual(buildFailure({ change_trust: 'low_reserve' }));
  });

  it('needs an existing issuer', async () => {
    const client = await startClient();

    const { result } = await client.applyOperations(client.createAccount(), [
      Operation.changeTrust({ asset: USDC }),
    ]);

    expect(result).toEqual(buildFailure({ change_trust: 'no_issuer' }));
  });

  it('starts unauthorized when the issuer requires authorization', async () => {
    const client = await startClient();
    const sender = client.createAccount({ usdc: '1' });
    client.network.setAccountFlags(USDC.issuer!, AuthRequiredFlag);

    const { result } = await client.applyOperations(sender, [
      buildPayment(client.createAccount({ usdc: '0' }), '1', USDC),
    ]);

    expect(result).toEqual(buildFailure({ payment: 'not_authorized' }));
  });

  it('keeps a trustline that has a balance', async () => {
    const client = await startClient();

    const { result } = await client.applyOperations(client.createAccount({ usdc: '1' }), [
      Operation.changeTrust({ asset: USDC, limit: '0' }),
    ]);

    expect(result).toEqual(buildFailure({ change_trust: 'invalid_limit' }));
  });
});

describe('sponsorship', () => {
  async function sponsorAccount({ xlm = '10', operationCount = 4 } = {}) {
    const client = await startClient();
    const holder = client.createAccount({ usdc: '5' });
    const sponsor = client.createAccount({ xlm });
    const sponsored = Keypair.random();
    const operations = buildActivation(sponsored).slice(0, operationCount);
    const { result } = await client.applyOperations(sponsor, operations, { signers: [sponsor, sponsored] });
    const getExtension = async (account: Keypair) =>
      (await client.rpc.getAccountEntry(account.publicKey())).ext.toJson();
    return { client, holder, sponsor, sponsored, result, getExtension };
  }

  it('lets an account with no XLM hold an asset on the reserves of its sponsor', async () => {
    const { client, holder, sponsor, sponsored, getExtension } = await sponsorAccount();

    await client.applyOperations(holder, [buildPayment(sponsored, '5', USDC)]);

    expect(client.getBalance(sponsored, USDC_ID)).toBe(toStroops('5'));
    expect(await getExtension(sponsored)).toMatchObject({ v1: { ext: { v2: { num_sponsored: 3 } } } });
    expect(await getExtension(sponsor)).toMatchObject({ v1: { ext: { v2: { num_sponsoring: 3 } } } });
  });

  it('releases the reserve of a deleted trustline to its sponsor', async () => {
    const { client, sponsor, sponsored, getExtension } = await sponsorAccount();
    const deletion = Operation.changeTrust({ source: sponsored.publicKey(), asset: USDC, limit: '0' });

    await client.applyOperations(sponsor, [deletion], { signers: [sponsor, sponsored] });

    expect(await getExtension(sponsor)).toMatchObject({ v1: { ext: { v2: { num_sponsoring: 2 } } } });
  });

  it('fails when the sponsor lacks the reserves', async () => {
    const { result } = await sponsorAccount({ xlm: '2.5' });

    expect(result).toEqual({
      tx_failed: expect.arrayContaining([{ op_inner: { change_trust: 'low_reserve' } }]),
    });
  });

  it('fails when the sponsored account does not end it', async () => {
    const { result } = await sponsorAccount({ operationCount: 3 });

    expect(result).toBe('tx_bad_sponsorship');
  });
});
