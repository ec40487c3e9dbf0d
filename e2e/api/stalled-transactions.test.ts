import { Asset, Operation } from '@stellar/stellar-sdk';
import {
  type ApiUser,
  createDeliveredAgreement,
  getMilestone,
  readBody,
  type SignedTransaction,
  startTestStack,
  type TestStack,
  XLM,
} from '@tramo/dev-stack';
import { toEpochMs } from '@tramo/domain';
import type { ActivityPage } from '@tramo/domain/schemas';
import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { emptyFeeAccount, FEE_ACCOUNT, trackBalance } from './support/balances.ts';
import { getSdkKeypair, waitForIndexer } from './support/direct-calls.ts';
import { SdkClient } from './support/sdk-client.ts';

const STALL_SECONDS = 20;

let stack: TestStack;
let sender: ApiUser;
let recipient: ApiUser;

beforeAll(async () => {
  stack = await startTestStack();
});
beforeEach(async () => {
  [sender, recipient] = await Promise.all([stack.createUser(), stack.createUser()]);
});
afterEach(() => {
  stack.network.setRpcFault(null);
  stack.network.setSurgeFee(null);
  stack.network.resumeLedgers();
});
afterAll(() => stack.stop());

function signPayment() {
  return sender.signPayment({ destination: recipient.publicKey, assetId: XLM, amount: '5' });
}

/** Submits `signed` into a surge that began after its review, and lets it stall. */
async function submitOutbid(signed: SignedTransaction, surgeFee: bigint) {
  stack.network.setSurgeFee(surgeFee);
  await sender.submitTransaction(signed);
  stack.network.advanceTime(STALL_SECONDS);
}

function blockSubmissions() {
  stack.network.setRpcFault((method) => (method === 'sendTransaction' ? 'unavailable' : undefined));
}

async function getFeePayer(hash: string) {
  const { rows } = await stack.database.query('SELECT fee_payer FROM transactions WHERE hash = $1', [hash]);
  return rows[0].fee_payer;
}

describe('an outbid transaction', () => {
  it('is confirmed once, at the operator’s cost', async () => {
    const getChange = trackBalance(stack, sender.publicKey);
    const signed = await signPayment();

    await submitOutbid(signed, 5_000n);

    expect((await sender.waitForTransaction(signed.hash)).status).toBe('confirmed');
    expect(getChange()).toBe('-5.05');
  });

  it('still opens a dispute that was signed in the last minutes of the review', async () => {
    const { agreement } = await createDeliveredAgreement(stack, { client: sender, provider: recipient });
    stack.network.advanceTimeTo(new Date(toEpochMs(getMilestone(agreement).reviewEndsAt!) - 240_000));
    const dispute = await sender.signMilestoneAction('openDispute', agreement);

    await submitOutbid(dispute, 50_000n);

    expect((await sender.waitForTransaction(dispute.hash)).status).toBe('confirmed');
  });

  it('keeps its own fee when the fee account is empty', async () => {
    emptyFeeAccount(stack);
    const signed = await signPayment();
    await submitOutbid(signed, 5_000n);

    let sendCount = 0;
    stack.network.setRpcFault((method) => void (sendCount += Number(method === 'sendTransaction')));
    await expect.poll(() => sendCount).toBeGreaterThan(2);

    expect(await getFeePayer(signed.hash)).toBe('user');
  });

  it('reports the user’s fee when the network applies it without the raised bid', async () => {
    const signed = await signPayment();
    stack.network.pauseLedgers();
    await submitOutbid(signed, 5_000n);
    blockSubmissions();
    stack.network.closeLedger();
    await expect.poll(() => getFeePayer(signed.hash)).toBe('operator');

    stack.network.setSurgeFee(null);
    stack.network.closeLedger();
    await sender.waitForTransaction(signed.hash);
    await waitForIndexer(stack);

    const { items } = await readBody(sender.http.get<ActivityPage>('/activity'));
    expect(items[0]).toMatchObject({ txHash: signed.hash, networkFee: '0.00002' });
    expect(await getFeePayer(signed.hash)).toBe('user');
  });
});

describe('a dropped transaction', () => {
  it('fails before its expiry once another wallet app has used its sequence number', async () => {
    const signed = await signPayment();
    stack.network.pauseLedgers();
    await sender.submitTransaction(signed);
    stack.network.dropNextTransaction();
    stack.network.closeLedger();
    const payment = Operation.payment({ destination: FEE_ACCOUNT, asset: Asset.native(), amount: '1' });
    await new SdkClient(stack.network).submitOperations(getSdkKeypair(sender), [payment]);

    stack.network.advanceTime(STALL_SECONDS);
    stack.network.closeLedger();

    expect((await sender.waitForTransaction(signed.hash)).failure?.code).toBe('stale_sequence');
  });
});
