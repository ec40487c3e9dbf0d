import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  buildFeeQuote,
  calculateMaxAmount,
  calculateOperatorFee,
  calculatePartnerFee,
  MAX_AMOUNT,
  toStroops,
} from './index.ts';

describe('calculateOperatorFee', () => {
  it.each([
    [250_000_000n, '0.01', 2_500_000n],
    [49n, '0.01', 0n],
    [50n, '0.01', 1n],
    [100n, '0', 0n],
    [MAX_AMOUNT, '0.0025', 23_058_430_092_136_940n],
  ])('charges %s stroops at rate %s a fee of %s', (amount, feeRate, expected) => {
    expect(calculateOperatorFee(amount, feeRate)).toBe(expected);
  });

  it.each(['1%', '-0.01', '1.5', ''])('rejects feeRate %j', (feeRate) => {
    expect(() => calculateOperatorFee(1n, feeRate)).toThrow('feeRate must be');
  });
});

describe('calculateMaxAmount', () => {
  it('returns the largest amount whose total fits the budget', () => {
    const budgets = fc.bigInt({ min: 0n, max: MAX_AMOUNT });
    const feeRates = fc.constantFrom('0', '0.0025', '0.01', '0.333', '1');
    fc.assert(
      fc.property(budgets, feeRates, (budget, feeRate) => {
        const amount = calculateMaxAmount(budget, feeRate);

        expect(amount + calculateOperatorFee(amount, feeRate)).toBeLessThanOrEqual(budget);
        expect(amount + 1n + calculateOperatorFee(amount + 1n, feeRate)).toBeGreaterThan(budget);
      }),
      { seed: 20270108, numRuns: 2000 },
    );
  });
});

describe('buildFeeQuote', () => {
  const input = { amount: toStroops('5'), feeRate: '0.01', networkFee: 200n };

  it('includes the network fee in an XLM total', () => {
    expect(buildFeeQuote({ ...input, assetId: 'native' }).total).toBe('5.05002');
  });

  it('excludes the network fee from the total of an issued asset', () => {
    expect(buildFeeQuote({ ...input, assetId: 'USDC:GISSUER' })).toEqual({
      networkFee: '0.00002',
      operatorFeePct: '0.01',
      operatorFee: '0.05',
      total: '5.05',
    });
  });
});

describe('calculatePartnerFee', () => {
  it('adds the fixed and proportional fees', () => {
    const partnerAsset = {
      assetId: 'native',
      minAmount: '0',
      maxAmount: '500',
      fixedFee: '2',
      feeRate: '0.015',
    };

    expect(calculatePartnerFee(toStroops('100'), partnerAsset)).toBe(toStroops('3.5'));
  });
});
