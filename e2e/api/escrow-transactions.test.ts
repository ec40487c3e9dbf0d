import {
  createDeliveredAgreement,
  createDisputedAgreement,
  createFundedAgreement,
  getMilestone,
  readBody,
  type Scenario,
  startTestStack,
  type TestStack,
  USDC,
  XLM,
} from '@tramo/dev-stack';
import { addGracePeriod } from '@tramo/domain';
import { afterAll, afterEach, beforeAll, describe, expect, it } from 'vitest';
import { emptyFeeAccount, FEE_ACCOUNT, removeUsdcTrustline, trackBalance } from './support/balances.ts';
import { waitForNotification } from './support/notifications.ts';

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

  it('tells both parties that the provider removed the trustline, and is paid once it is back', async () => {
    const { client, provider, agreement } = await createDeliveredAgreement(stack, {
      ...TERMS,
      assetId: USDC,
    });
    await removeUsdcTrustline(stack, provider);
    await expect(client.signMilestoneAction('approve', agreement)).rejects.toThrow('USDC has to be added');
    expect((await waitForNotification(provider, 'approvalBlocked')).body).toContain('USDC');

    // USDC is not offered in Japan, which must not affect a funded agreement.
    await readBody(provider.http.patch('/profile', { country: 'JP' }));
    await provider.confirmTransaction(await provider.signAssetSetup('addAsset', USDC));
    await client.performAction('approve', agreement);

    expect(stack.network.getBalance(provider.publicKey, USDC)).toBe(100_000_000n);
  });

  it('is refused with the reason while the issuer has frozen the escrow', async () => {
    const { client, agreement } = await createDeliveredAgreement(stack, { ...TERMS, assetId: USDC });

    stack.network.setAuthorized(agreement.contractId!, USDC, false);

    await expect(client.signMilestoneAction('approve', agreement)).rejects.toThrow('issuer has frozen');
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

describe('an agreement too small for an operator fee', () => {
  it('costs its client more than the operator pays for all of its calls', async () => {
    const client = await stack.createUser();
    const [getClientChange, getOperatorChange] = [
      trackBalance(stack, client.publicKey),
      trackBalance(stack, FEE_ACCOUNT),
    ];
    const { agreement } = await createDisputedAgreement(stack, {
      ...TERMS,
      client,
      milestones: [{ amount: '0.0000001' }],
    });

    await client.performAction('approve', agreement);

    expect(-Number(getClientChange())).toBeGreaterThan(-10 * Number(getOperatorChange()));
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

    await client.submitTransaction(approval);

    const { failure } = await client.waitForTransaction(approval.hash);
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
