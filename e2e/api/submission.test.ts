import { Keypair, Transaction } from '@stellar/stellar-sdk';
import {
  type ApiUser,
  NETWORK_SETTINGS,
  type SignedTransaction,
  startTestStack,
  type TestStack,
  XLM,
} from '@tramo/dev-stack';
import { buildTransaction, signTransaction } from '@tramo/stellar';
import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { trackBalance } from './support/balances.ts';

const RETENTION_LEDGERS = 5000;

let stack: TestStack;
let sender: ApiUser;
let destination: string;
let getReceivedAmount: () => string;

beforeAll(async () => {
  stack = await startTestStack({ retentionLedgers: RETENTION_LEDGERS });
});
beforeEach(async () => {
  sender = await stack.createUser();
  destination = Keypair.random().publicKey();
  stack.network.fundAccount(destination, 10_000_000n);
  getReceivedAmount = trackBalance(stack, destination);
});
afterEach(() => {
  stack.network.setRpcFault(null);
  stack.network.setSurgeFee(null);
  stack.network.resumeLedgers();
});
afterAll(() => stack.stop());

function signPayment(amount = '5') {
  return sender.signPayment({ destination, assetId: XLM, amount });
}

async function postEnvelope(envelopeXdr: string, user = sender) {
  return (await user.http.post('/tx/submit', { envelopeXdr })).data;
}

async function submitAndWait(signed: SignedTransaction) {
  await sender.submitTransaction(signed);
  return sender.waitForTransaction(signed.hash);
}

async function getRow(hash: string) {
  return (await stack.database.query('SELECT * FROM transactions WHERE hash = $1', [hash])).rows[0];
}

function setSendFault(fault: 'lost_response' | 'unavailable' | 'try_again_later') {
  stack.network.setRpcFault((method) => (method === 'sendTransaction' ? fault : undefined));
}

describe('submit', () => {
  it('refuses bytes that are no transaction', async () => {
    expect(await postEnvelope('AAAA')).toMatchObject({ statusCode: 422, code: 'invalid_transaction' });
  });

  it('refuses a transaction that differs from the prepared one', async () => {
    const { parameters } = await signPayment();
    const action = {
      destination,
      assetId: XLM,
      amount: 50_000_000n,
      operatorFee: 0n,
      memo: null,
      createsAccount: false,
    };
    const withoutFee = buildTransaction(
      { type: 'send', ...action, network: NETWORK_SETTINGS, signer: sender.publicKey },
      parameters,
    );

    expect((await postEnvelope(signTransaction(withoutFee, sender.keypair))).code).toBe(
      'transaction_not_prepared',
    );
  });

  it('refuses a corrupt signature', async () => {
    const envelope = Buffer.from((await signPayment()).envelopeXdr, 'base64');

    const refusal = await postEnvelope(envelope.fill(0xff, envelope.length - 64).toString('base64'));

    expect(refusal.code).toBe('invalid_signature');
  });

  it('refuses an empty signature', async () => {
    const envelope = Buffer.from((await signPayment()).envelopeXdr, 'base64').subarray(0, -64);

    const refusal = await postEnvelope(envelope.fill(0, envelope.length - 4).toString('base64'));

    expect(refusal.code).toBe('invalid_signature');
  });

  it('refuses an additional signature', async () => {
    const transaction = new Transaction((await signPayment()).envelopeXdr, NETWORK_SETTINGS.passphrase);
    transaction.sign(Keypair.random());

    expect((await postEnvelope(transaction.toXdr())).code).toBe('invalid_signature');
  });

  it('hides a transaction from other wallets', async () => {
    const signed = await signPayment();
    await sender.confirmTransaction(signed);
    const stranger = await stack.createUser();

    expect((await stranger.http.get(`/tx/${signed.hash}`)).status).toBe(404);
    expect((await postEnvelope(signed.envelopeXdr, stranger)).statusCode).toBe(422);
  });

  it('debits once for concurrent and late repetitions', async () => {
    const signed = await signPayment();

    await Promise.all(Array.from({ length: 5 }, () => sender.confirmTransaction(signed)));

    expect((await sender.submitTransaction(signed)).status).toBe('confirmed');
    expect(getReceivedAmount()).toBe('5');
  });

  it('allows one pending transaction per account', async () => {
    stack.network.pauseLedgers();
    const [first, second] = [await signPayment('5'), await signPayment('6')];
    await sender.submitTransaction(first);

    expect(await postEnvelope(second.envelopeXdr)).toMatchObject({
      statusCode: 409,
      code: 'transaction_pending',
    });
    await expect(signPayment('7')).rejects.toThrow('transaction_pending');
  });

  it('deletes a prepared transaction an hour after it expired unsigned', async () => {
    const signed = await signPayment();

    stack.network.advanceTime(2 * 3600);

    await expect.poll(() => getRow(signed.hash)).toBeUndefined();
  });
});

describe('an uncertain submission', () => {
  it.each(['lost_response', 'unavailable', 'try_again_later'] as const)(
    'is pending after the fault %s, then confirmed with one debit',
    async (fault) => {
      const signed = await signPayment();
      stack.network.pauseLedgers();
      setSendFault(fault);
      expect((await sender.submitTransaction(signed)).status).toBe('pending');

      stack.network.setRpcFault(null);
      stack.network.resumeLedgers();

      expect((await sender.waitForTransaction(signed.hash)).status).toBe('confirmed');
      expect(getReceivedAmount()).toBe('5');
    },
  );

  it('is sent again after a server crash', async () => {
    const signed = await signPayment();
    setSendFault('unavailable');
    await sender.submitTransaction(signed);

    await stack.server.stop('SIGKILL');
    stack.network.setRpcFault(null);
    await stack.server.start();

    expect((await sender.waitForTransaction(signed.hash)).status).toBe('confirmed');
    expect(getReceivedAmount()).toBe('5');
  });

  it('is not failed by the rejection of a later attempt', async () => {
    const signed = await signPayment();
    setSendFault('unavailable');
    await sender.submitTransaction(signed);
    stack.network.setBalance(sender.publicKey, XLM, 10_000_000n);
    const methods: string[] = [];
    stack.network.setRpcFault((method) => void methods.push(method));
    await expect
      .poll(() => methods.filter((method) => method === 'sendTransaction').length)
      .toBeGreaterThan(1);

    stack.network.fundAccount(sender.publicKey, 100_000_000n);

    expect((await sender.waitForTransaction(signed.hash)).status).toBe('confirmed');
  });

  it('is not reported as unsent after an outage longer than RPC retention', async () => {
    const signed = await signPayment();
    stack.network.setRpcFault((method) => (method === 'getTransaction' ? 'unavailable' : undefined));
    await sender.submitTransaction(signed);
    await expect.poll(getReceivedAmount).toBe('5');

    stack.network.advanceTime(3600);
    stack.network.skipLedgers(2 * RETENTION_LEDGERS);
    stack.network.setRpcFault(null);

    expect((await sender.waitForTransaction(signed.hash)).failure?.code).toBe('outcome_unknown');
  });
});

describe('a failed transaction', () => {
  it('says that it expired when it is signed too late', async () => {
    const signed = await signPayment();
    stack.network.advanceTime(600);

    const { failure } = await submitAndWait(signed);

    expect(failure).toEqual({ code: 'expired', message: expect.stringContaining('No money was sent') });
  });

  it('says that the balance changed after the review', async () => {
    const signed = await signPayment();
    stack.network.setBalance(sender.publicKey, XLM, 20_000_000n);

    expect((await submitAndWait(signed)).failure?.code).toBe('insufficient_balance');
  });

  it('can be retried within the ledger that rejected it', async () => {
    stack.network.pauseLedgers();
    const rejected = await signPayment();
    stack.network.setBalance(sender.publicKey, XLM, 10_000_000n);
    expect((await submitAndWait(rejected)).status).toBe('failed');
    stack.network.fundAccount(sender.publicKey, 100_000_000n);

    const retry = await signPayment();
    stack.network.resumeLedgers();

    expect((await submitAndWait(retry)).status).toBe('confirmed');
  });
});

describe('surge pricing', () => {
  it('quotes a bid with headroom, and the market rate is charged', async () => {
    stack.network.setSurgeFee(50_000n);
    const getChange = trackBalance(stack, sender.publicKey);
    const signed = await signPayment();

    await sender.confirmTransaction(signed);

    expect(signed.quote.networkFee).toBe('0.02');
    expect(getChange()).toBe('-5.06');
  });

  it('charges nothing for a transaction that is outbid until it expires', async () => {
    const getChange = trackBalance(stack, sender.publicKey);
    const signed = await signPayment();
    stack.network.setSurgeFee(50_000n);
    await sender.submitTransaction(signed);

    stack.network.advanceTime(600);

    expect((await sender.waitForTransaction(signed.hash)).status).toBe('failed');
    expect(getChange()).toBe('0');
  });

  it('refuses to prepare above the maximum network fee', async () => {
    stack.network.setSurgeFee(NETWORK_SETTINGS.maxNetworkFee);

    await expect(signPayment()).rejects.toThrow('fee_too_high');
  });
});
