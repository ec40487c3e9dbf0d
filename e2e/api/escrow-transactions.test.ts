import {
  type ApiUser,
  createAcceptedAgreement,
  createDeliveredAgreement,
  createDisputedAgreement,
  createDraftAgreement,
  createFundedAgreement,
  EURC,
  getMilestone,
  readBody,
  type Scenario,
  startTestStack,
  type TestStack,
  USDC,
  XLM,
} from '@tramo/dev-stack';
import { addGracePeriod } from '@tramo/domain';
import type { Agreement } from '@tramo/domain/schemas';
import { afterAll, afterEach, beforeAll, describe, expect, it } from 'vitest';
import { emptyFeeAccount, FEE_ACCOUNT, trackBalance } from './support/balances.ts';

// Without auto-release, advancing time starts no operator transaction that a fault could hit instead.
const TERMS = { autoRelease: false };

let stack: TestStack;

beforeAll(async () => {
  stack = await startTestStack();
});
afterEach(() => {
  stack.network.resumeLedgers();
  stack.network.setSurgeFee(null);
});
afterAll(() => stack.stop());

async function prepareFunding(user: ApiUser, agreement: Agreement) {
  return (await user.http.post('/tx/prepare', { type: 'fund', agreementId: agreement.id })).data;
}

describe.each([
  ['XLM', XLM],
  ['USDC', USDC],
])('an agreement in %s', (_code, assetId) => {
  it('locks the total and pays the operator fee with one signature', async () => {
    const getFeeIncome = trackBalance(stack, FEE_ACCOUNT, assetId);

    const { agreement } = await createFundedAgreement(stack, { ...TERMS, assetId });

    expect(stack.network.getBalance(agreement.contractId!, assetId)).toBe(250_000_000n);
    expect(getFeeIncome()).toBe('0.25');
  });

  it('pays the full milestone on approval, at no cost to either party', async () => {
    const { client, provider, agreement } = await createFundedAgreement(stack, { ...TERMS, assetId });
    const getPayout = trackBalance(stack, provider.publicKey, assetId);
    const getClientCost = trackBalance(stack, client.publicKey, XLM);

    await provider.performAction('recordDelivery', agreement);
    await client.performAction('approve', agreement);

    expect([getPayout(), getClientCost()]).toEqual(['10', '0']);
  });
});

describe('funding', () => {
  it('locks 20 milestones for no more than the quoted network fee', async () => {
    const milestones = Array.from({ length: 20 }, () => ({ amount: '1' }));
    const { client, agreement } = await createAcceptedAgreement(stack, {
      ...TERMS,
      assetId: USDC,
      milestones,
    });
    const getChange = trackBalance(stack, client.publicKey, XLM);
    const deposit = await client.signFunding(agreement);

    await client.confirmTransaction(deposit);

    expect(-Number(getChange())).toBeLessThanOrEqual(Number(deposit.quote.networkFee));
  });

  it('needs more than 26 XLM for 25 plus the fee', async () => {
    const client = await stack.createUser({ xlm: '26' });
    const { agreement } = await createAcceptedAgreement(stack, { client });

    expect((await prepareFunding(client, agreement)).message).toMatch(/^Insufficient balance/);
  });

  it('needs XLM for the network fee of a USDC deposit', async () => {
    const client = await stack.createUser({ xlm: '1.5', usdc: '100' });
    const { agreement } = await createAcceptedAgreement(stack, { client, assetId: USDC });

    expect((await prepareFunding(client, agreement)).message).toMatch(/XLM for the network/);
  });

  it('is only for the client', async () => {
    const { provider, agreement } = await createAcceptedAgreement(stack);

    expect((await prepareFunding(provider, agreement)).statusCode).toBe(403);
    expect((await prepareFunding(await stack.createUser(), agreement)).statusCode).toBe(404);
  });

  it.each([
    ['a draft', createDraftAgreement, 'has to accept'],
    ['a funded agreement', createFundedAgreement, 'already funded'],
  ])('is refused for %s', async (_description, createScenario, expectedText) => {
    const { client, agreement } = await createScenario(stack, TERMS);

    expect(await prepareFunding(client, agreement)).toMatchObject({
      statusCode: 409,
      message: expect.stringContaining(expectedText),
    });
  });

  it.each(['client', 'provider'] as const)('checks availability again for the %s', async (role) => {
    const parties = {
      client: await stack.createUser({ eurc: '100' }),
      provider: await stack.createUser({ eurc: '0' }),
    };
    const { agreement } = await createAcceptedAgreement(stack, { ...parties, assetId: EURC });

    await readBody(parties[role].http.patch('/profile', { country: 'MX' }));

    expect(await prepareFunding(parties.client, agreement)).toMatchObject({
      statusCode: 403,
      code: 'not_available',
    });
  });

  it('returns to Accepted when the deposit fails, and can be repeated', async () => {
    const { client, agreement } = await createAcceptedAgreement(stack, TERMS);
    const deposit = await client.signFunding(agreement);
    stack.network.failNextTransaction();

    await client.submitTransaction(deposit);

    expect((await client.waitForTransaction(deposit.hash)).status).toBe('failed');
    expect((await client.getAgreement(agreement.id)).status).toBe('Accepted');
    expect((await client.fundAgreement(agreement)).status).toBe('Protected');
  });

  it('is Funding while a dropped deposit is valid, and Accepted once it expires', async () => {
    const { client, agreement } = await createAcceptedAgreement(stack, TERMS);
    const deposit = await client.signFunding(agreement);
    stack.network.dropNextTransaction();
    await client.submitTransaction(deposit);
    stack.network.closeLedger();
    expect((await client.getAgreement(agreement.id)).status).toBe('Funding');

    stack.network.advanceTimeTo(new Date((deposit.parameters.expiresAt + 1) * 1000));

    expect((await client.waitForTransaction(deposit.hash)).failure?.code).toBe('expired');
    expect((await client.getAgreement(agreement.id)).status).toBe('Accepted');
  });
});

describe('exits', () => {
  it.each([
    ['the provider refunds before delivery', createFundedAgreement, 'refund', 'provider', 'client'],
    ['the provider concedes a dispute', createDisputedAgreement, 'refund', 'provider', 'client'],
    ['the client concedes a dispute', createDisputedAgreement, 'approve', 'client', 'provider'],
  ] as const)('%s', async (_description, createScenario, action, signerRole, payeeRole) => {
    const scenario = await createScenario(stack, TERMS);
    const getPayout = trackBalance(stack, scenario[payeeRole].publicKey);

    await scenario[signerRole].performAction(action, scenario.agreement);

    expect(getPayout()).toBe('10');
  });

  it.each([
    ['reclaim', 'client'],
    ['approve', 'provider'],
  ] as const)(
    'the client can %s an undelivered milestone after the grace period',
    async (action, payeeRole) => {
      const scenario = await createFundedAgreement(stack, TERMS);
      const getPayout = trackBalance(stack, scenario[payeeRole].publicKey);
      stack.network.advanceTimeTo(addGracePeriod(getMilestone(scenario.agreement).deadline));

      await scenario.client.performAction(action, scenario.agreement);

      expect(getPayout()).toBe('10');
    },
  );
});

describe('an undelivered milestone', () => {
  let scenario: Scenario;
  beforeAll(async () => {
    scenario = await createFundedAgreement(stack, TERMS);
  });

  it.each([
    ['approve', 'provider', /403.*Only the client/],
    ['recordDelivery', 'client', /403.*Only the provider/],
    ['approve', 'client', /409.*after it is delivered/],
    ['reclaim', 'client', /409.*grace period/],
    ['release', 'provider', /409.*automatic release/],
    ['openDispute', 'client', /409.*review period/],
  ] as const)('refuses %s by the %s with the reason', async (action, role, expectedError) => {
    await expect(scenario[role].signMilestoneAction(action, scenario.agreement)).rejects.toThrow(
      expectedError,
    );
  });
});

describe('a payout', () => {
  it('restores archived contract storage and pays once', async () => {
    const { client, provider, agreement } = await createDeliveredAgreement(stack, TERMS);
    const getPayout = trackBalance(stack, provider.publicKey);
    stack.network.archiveContract(agreement.contractId!);

    await client.performAction('approve', agreement);

    expect(getPayout()).toBe('10');
  });

  it('says that the provider cannot receive it, and is paid once they can', async () => {
    const { client, provider, agreement } = await createDeliveredAgreement(stack, {
      ...TERMS,
      assetId: USDC,
    });
    stack.network.setAuthorized(provider.publicKey, USDC, false);
    await expect(client.signMilestoneAction('approve', agreement)).rejects.toThrow(
      /provider’s wallet.*frozen/,
    );

    stack.network.setAuthorized(provider.publicKey, USDC, true);
    await client.performAction('approve', agreement);

    expect(stack.network.getBalance(provider.publicKey, USDC)).toBe(100_000_000n);
  });

  it('has one outcome when an approval and a refund meet in one ledger', async () => {
    const { client, provider, agreement } = await createDeliveredAgreement(stack, TERMS);
    const approval = await client.signMilestoneAction('approve', agreement);
    const refund = await provider.signMilestoneAction('refund', agreement);
    stack.network.pauseLedgers();
    await Promise.all([client.submitTransaction(approval), provider.submitTransaction(refund)]);

    stack.network.resumeLedgers();

    const results = await Promise.all([
      client.waitForTransaction(approval.hash),
      provider.waitForTransaction(refund.hash),
    ]);
    expect(results.map(({ failure }) => failure?.code ?? 'confirmed').sort()).toEqual([
      'confirmed',
      'contract_rejected',
    ]);
    expect(stack.network.getBalance(agreement.contractId!, XLM)).toBe(150_000_000n);
  });

  it('stays free for the client under surge pricing', async () => {
    const { client, agreement } = await createDeliveredAgreement(stack, TERMS);
    const getClientCost = trackBalance(stack, client.publicKey);
    stack.network.setSurgeFee(500_000n);

    await client.performAction('approve', agreement);

    expect(getClientCost()).toBe('0');
  });
});

describe('an empty fee account', () => {
  it('makes the user pay the quoted network fee', async () => {
    const { client, agreement } = await createDeliveredAgreement(stack, TERMS);
    const getChange = trackBalance(stack, client.publicKey);
    emptyFeeAccount(stack);
    const approval = await client.signMilestoneAction('approve', agreement);

    await client.confirmTransaction(approval);

    expect(-Number(getChange())).toBeGreaterThan(0);
    expect(-Number(getChange())).toBeLessThanOrEqual(Number(approval.quote.networkFee));
  });

  it('never charges the user for a transaction that was reviewed as covered', async () => {
    const { client, agreement } = await createDeliveredAgreement(stack, TERMS);
    const getChange = trackBalance(stack, client.publicKey);
    const approval = await client.signMilestoneAction('approve', agreement);
    emptyFeeAccount(stack);

    const { failure } = await client.submitTransaction(approval);

    expect([failure?.code, getChange()]).toEqual(['fee_account_empty', '0']);
  });

  it('does not keep the provider from claiming a due payment', async () => {
    const { provider, agreement } = await createDeliveredAgreement(stack, {
      assetId: USDC,
      autoRelease: true,
    });
    emptyFeeAccount(stack);
    stack.network.advanceTimeTo(getMilestone(agreement).reviewEndsAt!);

    await provider.performAction('release', agreement);

    expect(stack.network.getBalance(provider.publicKey, USDC)).toBe(100_000_000n);
  });
});
