import { describe, expect, it } from 'vitest';
import { checkAvailability } from './index.ts';

const MARKET = { country: 'MX', platform: 'ios' };
const RULE = { enabled: true, enabledCountries: ['MX'], enabledPlatforms: ['ios', 'android'] };
const PARTNER = {
  feature: 'remittances',
  countries: ['MX'],
  assets: [{ assetId: 'native' }],
  hasLiquidity: true,
};
const RULES = {
  assets: [{ ...RULE, id: 'native' }],
  features: ['agreements', 'autoRelease', 'send', 'remittances'].map((feature) => ({ ...RULE, feature })),
  partners: [PARTNER],
};

describe('checkAvailability', () => {
  it.each([{ assetId: 'native' }, { feature: 'autoRelease' }, { feature: 'remittances' }])(
    'offers %j',
    (subject) => {
      expect(checkAvailability(RULES, subject, MARKET)).toEqual({ isOffered: true });
    },
  );

  it.each([
    [{ enabled: false }, 'disabled'],
    [{ enabledCountries: ['DE'] }, 'country'],
    [{ enabledCountries: [] }, 'country'],
    [{ enabledPlatforms: ['android'] }, 'platform'],
  ])('refuses an asset with %j for reason %s', (overrides, reason) => {
    const rules = { ...RULES, assets: [{ ...RULE, id: 'native', ...overrides }] };

    expect(checkAvailability(rules, { assetId: 'native' }, MARKET)).toEqual({ isOffered: false, reason });
  });

  it.each([
    ['send', 'it has no rule', { features: [] }, 'disabled'],
    ['agreements', 'no asset is offered', { assets: [] }, 'noAsset'],
    ['autoRelease', 'agreements are off', { features: [{ ...RULE, feature: 'autoRelease' }] }, 'disabled'],
    [
      'remittances',
      'its partner serves another country',
      { partners: [{ ...PARTNER, countries: ['DE'] }] },
      'noPartner',
    ],
    ['remittances', 'send is off', { features: [{ ...RULE, feature: 'remittances' }] }, 'disabled'],
    ['remittances', 'its partner’s asset is not offered', { assets: [] }, 'noPartner'],
    [
      'remittances',
      'its partner has no liquidity',
      { partners: [{ ...PARTNER, hasLiquidity: false }] },
      'noLiquidity',
    ],
  ])('refuses %s when %s', (feature, _condition, overrides, reason) => {
    expect(checkAvailability({ ...RULES, ...overrides }, { feature }, MARKET)).toEqual({
      isOffered: false,
      reason,
    });
  });
});
