import {
  type ApiAdmin,
  type ApiUser,
  buildAgreementInput,
  createAcceptedAgreement,
  createFundedAgreement,
  createHttpClient,
  EURC,
  getMilestone,
  type Scenario,
  startTestStack,
  type TestStack,
  USDC,
  XLM,
} from '@tramo/dev-stack';
import { getAssetCode, type Platform, toStroops } from '@tramo/domain';
import type { AxiosResponse } from 'axios';
import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { buildChange, saveRules } from './support/rules.ts';

const RULES = [
  buildChange({ assetId: XLM }, ['US', 'MX', 'DE', 'NG']),
  buildChange({ assetId: USDC }, ['US', 'MX', 'NG']),
  buildChange({ assetId: EURC }, ['US', 'DE'], { enabledPlatforms: ['ios'] }),
  buildChange({ feature: 'agreements' }, ['US', 'MX', 'DE', 'JP']),
  buildChange({ feature: 'autoRelease' }, ['US', 'DE', 'NG'], { enabledPlatforms: ['ios'] }),
  buildChange({ feature: 'send' }, ['US', 'MX', 'NG', 'JP']),
];
const ASSET_IDS = [XLM, USDC, EURC];
const ENFORCED_FEATURES = ['send', 'agreements', 'autoRelease'] as const;

/** Written out from RULES, so that the expectation does not come from the function under test. */
const EXPECTED_OFFERS: [country: string, platform: Platform, assetIds: string[], features: string[]][] = [
  ['US', 'ios', [XLM, USDC, EURC], ['send', 'agreements', 'autoRelease']],
  ['US', 'android', [XLM, USDC], ['send', 'agreements']],
  ['MX', 'ios', [XLM, USDC], ['send', 'agreements']],
  ['MX', 'android', [XLM, USDC], ['send', 'agreements']],
  ['DE', 'ios', [XLM, EURC], ['agreements', 'autoRelease']],
  ['DE', 'android', [XLM], ['agreements']],
  ['NG', 'ios', [XLM, USDC], ['send']],
  ['NG', 'android', [XLM, USDC], ['send']],
  ['JP', 'ios', [], []],
  ['JP', 'android', [], []],
];

let stack: TestStack;
let admin: ApiAdmin;
/** Is offered everything. */
let counterparty: ApiUser;

beforeAll(async () => {
  stack = await startTestStack();
  admin = await stack.createAdmin();
  counterparty = await stack.createUser({ usdc: '0', eurc: '0' });
  await saveRules(admin, ...RULES);
});
afterAll(() => stack.stop());

function getResult({ status, data }: AxiosResponse) {
  return status < 300 ? 'allowed' : `${status} ${data.code}`;
}

function getExpectedResult(isOffered: boolean) {
  return isOffered ? 'allowed' : '403 not_available';
}

function prepareSend(user: Pick<ApiUser, 'http'>, assetId: string) {
  return user.http.post('/tx/prepare', {
    type: 'send',
    destination: counterparty.publicKey,
    assetId,
    amount: '1',
  });
}

function disableUsdc() {
  return saveRules(admin, buildChange({ assetId: USDC }, ['US', 'MX', 'NG'], { enabled: false }));
}

describe('availability', () => {
  describe.each(EXPECTED_OFFERS)('in %s on %s', (country, platform, offeredAssetIds, offeredFeatures) => {
    const cases = ASSET_IDS.flatMap((assetId) =>
      ENFORCED_FEATURES.map((feature) => ({
        assetId,
        code: getAssetCode(assetId),
        feature,
        expected: getExpectedResult(offeredAssetIds.includes(assetId) && offeredFeatures.includes(feature)),
      })),
    );
    const sendCases = cases.filter(({ feature }) => feature === 'send');
    const agreementCases = cases.filter(({ feature }) => feature !== 'send');
    let user: ApiUser;
    let creator: ApiUser;

    beforeAll(async () => {
      user = await stack.createUser({ country, platform, usdc: '100', eurc: '100' });
      creator = await stack.createUser();
    });

    it.each(sendCases)('sending $code is $expected', async ({ assetId, expected }) => {
      expect(getResult(await prepareSend(user, assetId))).toBe(expected);
    });

    it.each(agreementCases)(
      'creating with $feature in $code is $expected',
      async ({ assetId, feature, expected }) => {
        const input = buildAgreementInput(stack, { assetId, autoRelease: feature === 'autoRelease' });

        expect(getResult(await user.http.post('/agreements', input))).toBe(expected);
      },
    );

    it.each(agreementCases)(
      'accepting with $feature in $code is $expected',
      async ({ assetId, feature, expected }) => {
        const { id, shareCode } = await creator.createAgreement(
          buildAgreementInput(stack, { assetId, autoRelease: feature === 'autoRelease' }),
        );

        expect(getResult(await user.http.post(`/agreements/${id}/accept`, { shareCode }))).toBe(expected);
      },
    );

    it.each(sendCases.filter(({ assetId }) => assetId !== XLM))(
      'adding $code follows its rule',
      async ({ assetId }) => {
        const newUser = await stack.createUser({ country, platform });

        const response = await newUser.http.post('/tx/prepare', { type: 'addAsset', assetId });

        expect(getResult(response)).toBe(getExpectedResult(offeredAssetIds.includes(assetId)));
      },
    );
  });

  describe('after a change', () => {
    afterEach(() => saveRules(admin, ...RULES));

    it('applies a user’s new country to their next request, and names the reason', async () => {
      const user = await stack.createUser({ eurc: '5' });

      await user.http.patch('/profile', { country: 'MX' });

      expect((await prepareSend(user, EURC)).data.message).toBe('EURC: Not offered in Mexico.');
    });

    it('applies a rule in another server process without a restart', async () => {
      const { token } = await stack.createUser({ usdc: '5' });
      const user = { http: createHttpClient((await stack.addServer()).url, token) };
      expect(getResult(await prepareSend(user, USDC))).toBe('allowed');

      await disableUsdc();

      expect(getResult(await prepareSend(user, USDC))).toBe('403 not_available');
    });

    it.each(['client', 'provider'] as const)(
      'refuses funding once the %s is not offered the asset',
      async (role) => {
        const scenario = await createAcceptedAgreement(stack, { assetId: USDC });
        await scenario[role].http.patch('/profile', { country: 'DE' });

        const response = await scenario.client.http.post('/tx/prepare', {
          type: 'fund',
          agreementId: scenario.agreement.id,
        });

        expect(response).toMatchObject({ status: 403, data: { message: expect.stringMatching(/^USDC: /) } });
      },
    );

    it('lets a holder move out an asset that is turned off', async () => {
      const user = await stack.createUser({ usdc: '42' });
      await disableUsdc();

      await user.sendPayment({
        destination: counterparty.publicKey,
        assetId: USDC,
        amount: '42',
        isMoveOut: true,
      });

      expect(stack.network.getBalance(user.publicKey, USDC)).toBe(0n);
    });
  });

  describe('a funded agreement whose asset and features are then turned off', () => {
    let scenario: Scenario;

    beforeEach(async () => {
      scenario = await createFundedAgreement(stack, { assetId: USDC, milestones: [{ amount: '10' }] });
      await saveRules(admin, ...RULES.map(({ subject }) => buildChange(subject, [], { enabled: false })));
      scenario.agreement = await scenario.provider.performAction('recordDelivery', scenario.agreement);
    });
    afterEach(() => saveRules(admin, ...RULES));

    async function expectProviderPaid({ provider, agreement }: Scenario) {
      await provider.waitForAgreement(agreement.id, ({ status }) => status === 'Completed');
      expect(stack.network.getBalance(provider.publicKey, USDC)).toBe(toStroops('10'));
    }

    it('completes by approval', async () => {
      await scenario.client.performAction('approve', scenario.agreement);

      await expectProviderPaid(scenario);
    });

    it('completes by automatic release', async () => {
      stack.network.advanceTimeTo(getMilestone(scenario.agreement).reviewEndsAt!);

      await expectProviderPaid(scenario);
    });

    it('completes by a decision', async () => {
      await scenario.client.performAction('openDispute', scenario.agreement);

      await admin.decideCase(getMilestone(scenario.agreement).id, 'Release');

      await expectProviderPaid(scenario);
    });
  });
});
