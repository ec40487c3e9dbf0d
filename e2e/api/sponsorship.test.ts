import {
  type ApiUser,
  createAcceptedAgreement,
  readBody,
  type ScenarioOptions,
  startTestStack,
  type TestStack,
  USDC,
  XLM,
} from '@tramo/dev-stack';
import type { Account } from '@tramo/domain/schemas';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { emptyFeeAccount, removeUsdcTrustline, trackBalance } from './support/balances.ts';

const DAY_SECONDS = 86_400;
const REFUSAL = 'provider_cannot_receive';

let stack: TestStack;

beforeAll(async () => {
  // An account with a trustline reserves 1.5 XLM, so the budget is two providers a day.
  stack = await startTestStack({ environment: { SPONSORSHIP_DAILY_BUDGET: '3' } });
});
beforeEach(() => stack.network.advanceTime(DAY_SECONDS + 1));
afterAll(() => stack.stop());

/** Defaults to 25 USDC for a provider whose account does not exist. */
async function acceptWithEmptyProvider(options: ScenarioOptions = {}) {
  const provider = options.provider ?? (await stack.createUser({ xlm: '0' }));
  return createAcceptedAgreement(stack, { assetId: USDC, autoRelease: false, ...options, provider });
}

async function fundEmptyProvider(options?: ScenarioOptions) {
  const scenario = await acceptWithEmptyProvider(options);
  await scenario.client.fundAgreement(scenario.agreement);
  return scenario;
}

async function activateWallet(provider: ApiUser, assetId = USDC) {
  await provider.confirmTransaction(await provider.signAssetSetup('activate', assetId));
}

function getAccount(user: ApiUser) {
  return readBody(user.http.get<Account>('/account'));
}

describe('sponsorship', () => {
  it('takes a provider from an empty wallet to sending the payout onward, without XLM', async () => {
    const { client, provider, agreement } = await fundEmptyProvider();
    expect(await getAccount(provider)).toMatchObject({ isActive: false, sponsoredAssetIds: [USDC] });

    await activateWallet(provider);
    await provider.performAction('recordDelivery', agreement);
    await client.performAction('approve', agreement);
    const quote = await readBody(provider.http.get('/fee-quote', { params: { assetId: USDC } }));
    const getReceivedAmount = trackBalance(stack, client.publicKey, USDC);
    await provider.sendPayment({ destination: client.publicKey, assetId: USDC, amount: quote.maxAmount });

    expect(getReceivedAmount()).toBe('9.9009901');
    expect(await getAccount(provider)).toMatchObject({
      sponsoredAssetIds: [],
      balances: [{ balance: '0' }, { balance: '0' }],
    });
  });

  it('creates only the account for an agreement in XLM', async () => {
    const { provider } = await fundEmptyProvider({ assetId: XLM, milestones: [{ amount: '100' }] });

    await activateWallet(provider, XLM);

    expect((await getAccount(provider)).balances).toMatchObject([{ assetId: XLM, balance: '0' }]);
  });

  it('adds only the trustline for an active provider, and reserves none of their XLM', async () => {
    const { provider } = await fundEmptyProvider({ provider: await stack.createUser({ xlm: '5' }) });

    await activateWallet(provider);

    expect((await getAccount(provider)).balances).toMatchObject([
      { balance: '5', reserved: '1' },
      { assetId: USDC },
    ]);
  });

  it('lets two providers review and sign at the same time', async () => {
    const [first, second] = await Promise.all([fundEmptyProvider(), fundEmptyProvider()]);
    const firstActivation = await first.provider.signAssetSetup('activate', USDC);

    await activateWallet(second.provider);
    await first.provider.confirmTransaction(firstActivation);

    expect((await getAccount(first.provider)).isActive).toBe(true);
  });

  it('asks the provider to activate before recording delivery', async () => {
    const { provider, agreement } = await fundEmptyProvider();

    await expect(provider.signMilestoneAction('recordDelivery', agreement)).rejects.toThrow(
      'wallet_inactive',
    );
  });
});

describe('sponsorship limits', () => {
  it('allow no activation until the deposit is confirmed', async () => {
    const { client, provider, agreement } = await acceptWithEmptyProvider();
    await client.signFunding(agreement);

    await expect(activateWallet(provider)).rejects.toThrow('not_sponsored');
  });

  it('allow no activation for another asset', async () => {
    const { provider } = await fundEmptyProvider();

    await expect(activateWallet(provider, XLM)).rejects.toThrow('not_sponsored');
  });

  it('exclude an agreement below the minimum total, and leave no deposit to submit', async () => {
    const { client, agreement } = await acceptWithEmptyProvider({ milestones: [{ amount: '19.9999999' }] });

    await expect(client.signFunding(agreement)).rejects.toThrow(REFUSAL);

    const stored = await stack.database.query('SELECT FROM transactions WHERE agreement_id = $1', [
      agreement.id,
    ]);
    expect(stored.rowCount).toBe(0);
  });

  it('do not let a tiny agreement use the reservation of a large one', async () => {
    const { client, provider, agreement } = await acceptWithEmptyProvider();
    await client.signFunding(agreement);

    await expect(fundEmptyProvider({ client, provider, milestones: [{ amount: '1' }] })).rejects.toThrow(
      REFUSAL,
    );
  });

  it('sponsor a key once', async () => {
    const { client, provider } = await fundEmptyProvider({ provider: await stack.createUser({ xlm: '5' }) });
    await activateWallet(provider);
    await removeUsdcTrustline(stack, provider);

    await expect(fundEmptyProvider({ client, provider })).rejects.toThrow(REFUSAL);
    await expect(activateWallet(provider)).rejects.toThrow('not_sponsored');
  });

  it('keep concurrent reservations within the daily budget', async () => {
    const scenarios = await Promise.all(Array.from({ length: 5 }, () => acceptWithEmptyProvider()));

    const results = await Promise.allSettled(
      scenarios.map(({ client, agreement }) => client.signFunding(agreement)),
    );

    expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(2);
  });

  it('renew the budget after 24 hours', async () => {
    await Promise.all([fundEmptyProvider(), fundEmptyProvider()]);
    const { client, agreement } = await acceptWithEmptyProvider();
    await expect(client.signFunding(agreement)).rejects.toThrow(REFUSAL);

    stack.network.advanceTime(DAY_SECONDS);

    expect((await client.fundAgreement(agreement)).isProtected).toBe(true);
  });

  it('count a provider with several agreements once', async () => {
    const { client, provider } = await fundEmptyProvider();
    await fundEmptyProvider({ client, provider });

    const otherScenario = await fundEmptyProvider({ client });

    expect((await getAccount(otherScenario.provider)).sponsoredAssetIds).toEqual([USDC]);
  });

  it('release the budget of deposits that expire unsigned', async () => {
    for (const { client, agreement } of await Promise.all([
      acceptWithEmptyProvider(),
      acceptWithEmptyProvider(),
    ])) {
      await client.signFunding(agreement);
    }
    stack.network.advanceTime(600);

    const { provider } = await fundEmptyProvider();

    expect((await getAccount(provider)).sponsoredAssetIds).toEqual([USDC]);
  });

  it('let one client hold one unsigned reservation', async () => {
    const { client, agreement } = await acceptWithEmptyProvider();
    const replacedDeposit = await client.signFunding(agreement);
    await client.signFunding((await acceptWithEmptyProvider({ client })).agreement);

    await expect(fundEmptyProvider()).resolves.toHaveProperty('agreement');
    await expect(client.submitTransaction(replacedDeposit)).rejects.toThrow('transaction_not_prepared');
  });

  it('promise nothing that an empty fee account cannot pay', async () => {
    emptyFeeAccount(stack);

    await expect(fundEmptyProvider()).rejects.toThrow(REFUSAL);
  });
});
