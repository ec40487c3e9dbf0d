import { Account, Keypair, Networks, Operation, TransactionBuilder } from '@stellar/stellar-sdk';
import { toStroops } from '@tramo/domain';
import { describe, expect, it } from 'vitest';
import { buildPayment, PASSPHRASE, startClient, wrapInFeeBump } from './network-client.ts';

async function createSender(xlm = '100') {
  const client = await startClient();
  const sender = client.createAccount({ xlm });
  const recipient = client.createAccount();
  const buildSend = (options?: Parameters<typeof client.buildTransaction>[2], amount = '1') =>
    client.buildTransaction(sender, [buildPayment(recipient, amount)], options);
  return { client, network: client.network, sender, recipient, buildSend };
}

describe('signatures', () => {
  it.each([
    ['no signature', { signers: [] }],
    ['another key', { signers: [Keypair.random()] }],
    ['another network', { networkPassphrase: Networks.PUBLIC }],
  ])('refuses an envelope signed with %s', async (_, options) => {
    const { client, buildSend } = await createSender();

    expect(await client.sendTransaction(await buildSend(options))).toBe('tx_bad_auth');
  });

  it('refuses a signature that nothing needs', async () => {
    const { client, sender, recipient, buildSend } = await createSender();

    expect(await client.sendTransaction(await buildSend({ signers: [sender, recipient] }))).toBe(
      'tx_bad_auth_extra',
    );
  });

  it('accepts an added signer instead of the master key', async () => {
    const { client, network, sender, buildSend } = await createSender();
    const signer = Keypair.random();
    network.addSigner(sender.publicKey(), signer.publicKey());

    expect(await client.sendTransaction(await buildSend({ signers: [signer] }))).toBe('PENDING');
  });

  it('requires the signature of each operation source', async () => {
    const { client, sender, recipient } = await createSender();
    const operation = Operation.createAccount({
      source: recipient.publicKey(),
      destination: Keypair.random().publicKey(),
      startingBalance: '1',
    });

    expect(await client.sendTransaction(await client.buildTransaction(sender, [operation]))).toEqual({
      tx_failed: ['op_bad_auth'],
    });
  });
});

describe('preconditions', () => {
  it.each([-1n, 1n])('refuses a sequence number that is off by %s', async (offset) => {
    const { client, sender, recipient } = await createSender();
    const sequence = BigInt((await client.rpc.getAccount(sender.publicKey())).sequenceNumber()) + offset;
    const transaction = new TransactionBuilder(new Account(sender.publicKey(), String(sequence)), {
      fee: '100',
      networkPassphrase: PASSPHRASE,
    })
      .addOperation(buildPayment(recipient, '1'))
      .setTimeout(0)
      .build();
    transaction.sign(sender);

    expect(await client.sendTransaction(transaction)).toBe('tx_bad_seq');
  });

  it.each([
    { minOffset: 1, maxOffset: 9, expected: 'tx_too_early' },
    { minOffset: 0, maxOffset: 0, expected: 'PENDING' },
    { minOffset: -9, maxOffset: -1, expected: 'tx_too_late' },
  ])(
    'answers $expected to time bounds of $minOffset to $maxOffset seconds',
    async ({ minOffset, maxOffset, expected }) => {
      const { client, buildSend } = await createSender();
      const timebounds = {
        minTime: client.getUnixTime() + minOffset,
        maxTime: client.getUnixTime() + maxOffset,
      };

      expect(await client.sendTransaction(await buildSend({ timebounds }))).toBe(expected);
    },
  );

  it('never applies a transaction that expires while pending', async () => {
    const { client, network, buildSend } = await createSender();
    const transaction = await buildSend({ timebounds: { minTime: 0, maxTime: client.getUnixTime() + 30 } });
    await client.sendTransaction(transaction);

    network.advanceTime(31);
    network.closeLedger();

    expect(await client.getStatus(transaction)).toBe('NOT_FOUND');
  });

  it('refuses a bid below the base fee', async () => {
    const { client, buildSend } = await createSender();

    expect(await client.sendTransaction(await buildSend({ fee: '99' }))).toBe('tx_insufficient_fee');
  });

  it('refuses a fee that would come out of the reserve', async () => {
    const { client, buildSend } = await createSender('1');

    expect(await client.sendTransaction(await buildSend())).toBe('tx_insufficient_balance');
  });

  it('refuses an operation that it does not implement', async () => {
    const { client, sender } = await createSender();
    const transaction = await client.buildTransaction(sender, [Operation.bumpSequence({ bumpTo: '1' })]);

    expect(await client.sendTransaction(transaction)).toEqual({ tx_failed: ['op_not_supported'] });
  });
});

describe('transaction queue', () => {
  it('holds one pending transaction per source', async () => {
    const { client, buildSend } = await createSender();
    const first = await buildSend();
    await client.sendTransaction(first);

    expect(await client.sendTransaction(first)).toBe('DUPLICATE');
    expect(await client.sendTransaction(await buildSend({}, '2'))).toBe('TRY_AGAIN_LATER');
  });

  it('bans an applied transaction for 10 ledgers', async () => {
    const { client, network, buildSend } = await createSender();
    const transaction = await buildSend();
    await client.applyTransaction(transaction);

    expect(await client.sendTransaction(transaction)).toBe('TRY_AGAIN_LATER');
    for (let index = 0; index < 10; index += 1) network.closeLedger();
    expect(await client.sendTransaction(transaction)).toBe('tx_bad_seq');
  });

  it('drops a bid below the surge fee after 4 ledgers', async () => {
    const { client, network, buildSend } = await createSender();
    const transaction = await buildSend();
    network.setSurgeFee(5_000n);
    await client.sendTransaction(transaction);

    for (let index = 0; index < 4; index += 1) network.closeLedger();

    expect(await client.getStatus(transaction)).toBe('NOT_FOUND');
    expect(await client.sendTransaction(transaction)).toBe('TRY_AGAIN_LATER');
  });

  it('reports the surge fee and charges it instead of a higher bid', async () => {
    const { client, network, buildSend } = await createSender();
    network.setSurgeFee(5_000n);

    const { feeCharged } = await client.applyTransaction(await buildSend({ fee: '9000' }));

    expect(feeCharged).toBe(5_000n);
    expect((await client.rpc.getFeeStats()).inclusionFee.p90).toBe('5000');
  });

  it('charges only the fee of a transaction forced to fail', async () => {
    const { client, network, sender, buildSend } = await createSender();
    network.failNextTransaction();

    const { status } = await client.applyTransaction(await buildSend());

    expect(status).toBe('FAILED');
    expect(client.getBalance(sender)).toBe(toStroops('100') - 100n);
  });

  it('never applies a dropped transaction, even if it is resubmitted', async () => {
    const { client, network, buildSend } = await createSender();
    const transaction = await buildSend();
    network.dropNextTransaction();

    for (let index = 0; index < 20; index += 1) {
      await client.sendTransaction(transaction);
      network.closeLedger();
    }

    expect(await client.getStatus(transaction)).toBe('NOT_FOUND');
  });
});

describe('fee bumps', () => {
  it('charges the payer for an inner transaction with no fee, and finds it by both hashes', async () => {
    const { client, sender, buildSend } = await createSender();
    const payer = client.createAccount();
    const inner = await buildSend({ fee: '0' });

    await client.applyTransaction(wrapInFeeBump(payer, inner));

    expect(await client.getStatus(inner)).toBe('SUCCESS');
    expect(client.getBalance(sender)).toBe(toStroops('99'));
    expect(client.getBalance(payer)).toBe(toStroops('100') - 200n);
  });

  it('requires the signature of the payer', async () => {
    const { client, recipient, buildSend } = await createSender();
    const unsigned = TransactionBuilder.buildFeeBumpTransaction(
      recipient,
      '100',
      await buildSend(),
      PASSPHRASE,
    );

    expect(await client.sendTransaction(unsigned)).toBe('tx_bad_auth');
  });

  it('wraps the refusal of the inner transaction', async () => {
    const { client, recipient, buildSend } = await createSender();

    const result = await client.sendTransaction(wrapInFeeBump(recipient, await buildSend({ signers: [] })));

    expect(result).toMatchObject({ tx_fee_bump_inner_failed: { result: { result: 'tx_bad_auth' } } });
  });

  it.each([
    ['999', 'tx_insufficient_fee'],
    ['1000', 'PENDING'],
  ])('answers a replacing bid of %s with %s', async (bid, expected) => {
    const { client, recipient, buildSend } = await createSender();
    const inner = await buildSend();
    await client.sendTransaction(inner);

    expect(await client.sendTransaction(wrapInFeeBump(recipient, inner, bid))).toBe(expected);
  });

  it('requires the payer to cover all of its pending fees', async () => {
    const { client, sender, recipient, buildSend } = await createSender();
    const payer = client.createAccount({ xlm: '1.00003' });
    await client.sendTransaction(wrapInFeeBump(payer, await buildSend()));
    const second = await client.buildTransaction(recipient, [buildPayment(sender, '1')]);

    expect(await client.sendTransaction(wrapInFeeBump(payer, second))).toBe('tx_insufficient_balance');
  });
});
