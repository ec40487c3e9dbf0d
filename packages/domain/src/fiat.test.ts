import { describe, expect, it } from 'vitest';
import { estimateFiatValue, toStroops } from './index.ts';

const RATES = [{ assetId: 'native', currency: 'USD', rate: '0.25', updatedAt: '2027-01-08T00:00:00Z' }];
const HOLDING = { assetId: 'native', amount: toStroops('10'), currency: 'USD' };

describe('estimateFiatValue', () => {
  it('uses a rate that is under 24 hours old', () => {
    expect(estimateFiatValue(RATES, HOLDING, '2027-01-08T23:59:59Z')).toBe(2.5);
  });

  it('returns null once the rate is 24 hours old', () => {
    expect(estimateFiatValue(RATES, HOLDING, '2027-01-09T00:00:00Z')).toBeNull();
  });

  it('returns null for a currency without a rate', () => {
    expect(estimateFiatValue(RATES, { ...HOLDING, currency: 'EUR' }, '2027-01-08T01:00:00Z')).toBeNull();
  });
});
