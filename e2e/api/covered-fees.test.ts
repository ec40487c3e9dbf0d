import {
  type ApiUser,
  createFundedAgreement,
  NETWORK_SETTINGS,
  startTestStack,
  type TestStack,
  USDC,
  XLM,
} from '@tramo/dev-stack';
import { buildTransaction, signTransaction } from '@tramo/stellar';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { FEE_ACCOUNT, trackBalance } from './support/balances.ts';

// At this rate a covered send is charged 0.3 XLM, and counts as 0.6 until its outcome is known.
const SURGE_FEE = 1_000_000n;
const LIMITS = { COVERED_FEE_DAILY_LIMIT: '1', COVERED_FEE_DAILY_BUDGET: '3' };

let stack: TestStack;
let destination: string;

beforeAll(async () => {
  stack = await startTestStack({ environment: LIMITS });
  destination = (await stack.createUser({ usdc: '0' })).publicKey;
  stack.network.setSurgeFee(SURGE_FEE);
});
beforeEach(() => {
  stack.network.resumeLedgers();
  stack.network.advanceTime(86_401);
});
afterAll(() => stack.stop());

function createUserWithoutSpendableXlm() {
  return stack.createUser({ xlm: '1.5', usdc: '100' });
}

function signPayment(user: ApiUser) {
  return user.signPayment({ destination, assetId: USDC, amount: '1' });
}

/** Submits one send for each of `userCount` new users within one ledger, and returns the accepted ones. */
async function submitConcurrentSends(userCount: number) {
  const users = await Promise.all(Array.from({ length: userCount }, createUserWithoutSpendableXlm));
  const payments = await Promise.all(users.map(signPayment));
  stack.network.pauseLedgers();
  const results = await Promise.allSettled(
    users.map((user, index) => user.submitTransaction(payments[index]!)),
  );
  return results.filter(({ status }) => status === 'fulfilled');
}

describe('sponsorship of network fees', () => {
  it('is not given to a sender who has XLM', async () => {
    const user = await stack.createUser({ usdc: '100' });

    expect((await signPayment(user)).quote.networkFee).toBe('0.4');
  });

  it('is not given for sending the last XLM', async () => {
    const user = await stack.createUser({ xlm: '1.1' });

    await expect(user.signPayment({ destination, assetId: XLM, amount: '0.05' })).rejects.toThrow(
      'insufficient_balance',
    );
  });

  it('ends at the account’s daily limit, and resumes a day later', async () => {
    const user = await createUserWithoutSpendableXlm();
    await user.confirmTransaction(await signPayment(user));
    await user.confirmTransaction(await signPayment(user));
    await expect(signPayment(user)).rejects.toThrow('XLM for the network');

    stack.network.advanceTime(86_400);

    expect((await signPayment(user)).quote.networkFee).toBe('0');
  });

  it('counts failed transactions toward the limit', async () => {
    const user = await createUserWithoutSpendableXlm();
    const getChange = trackBalance(stack, FEE_ACCOUNT);

    for (let attempt = 0; attempt < 2; attempt++) {
      stack.network.failNextTransaction();
      await expect(user.confirmTransaction(await signPayment(user))).rejects.toThrow('failed with');
    }

    await expect(signPayment(user)).rejects.toThrow('insufficient_balance');
    expect(getChange()).toBe('-0.6');
  });

  it('refuses a covered transaction whose fee the user inflated', async () => {
    const user = await createUserWithoutSpendableXlm();
    const { parameters } = await signPayment(user);
    const payment = {
      destination,
      assetId: USDC,
      amount: 10_000_000n,
      operatorFee: 100_000n,
      memo: null,
      createsAccount: false,
    };
    const plan = { type: 'send', ...payment, network: NETWORK_SETTINGS, signer: user.publicKey } as const;
    const envelopeXdr = signTransaction(
      buildTransaction(plan, { ...parameters, fee: '90000000' }),
      user.keypair,
    );

    const response = await user.http.post('/tx/submit', { envelopeXdr });

    expect(response.data.code).toBe('transaction_not_prepared');
  });

  it('keeps the concurrent sends of many accounts within half the daily budget', async () => {
    const getChange = trackBalance(stack, FEE_ACCOUNT);

    const acceptedSends = await submitConcurrentSends(6);
    stack.network.closeLedger();

    expect(acceptedSends).toHaveLength(2);
    expect(getChange()).toBe('-0.6');
  });

  it('still covers a delivery when sends have used their part of the budget', async () => {
    const { provider, agreement } = await createFundedAgreement(stack);
    await submitConcurrentSends(3);

    const delivery = await provider.signMilestoneAction('recordDelivery', agreement);

    expect(delivery.quote.networkFee).toBe('0');
  });
});
