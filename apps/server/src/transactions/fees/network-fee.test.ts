import { describe, expect, it } from 'vitest';
import { calculateNetworkFee, calculateRaisedFee } from './network-fee.ts';

const SEND = { operationCount: 2, resourceFee: null };
const CONTRACT_CALL = { operationCount: 1, resourceFee: 9_000n };

function createStats(classicRate: number, sorobanRate: number) {
  return { inclusionFee: { p90: String(classicRate) }, sorobanInclusionFee: { p90: String(sorobanRate) } };
}

describe('calculateNetworkFee', () => {
  it.each([0, 100])('bids the minimum per operation at a recent rate of %d', (rate) => {
    expect(calculateNetworkFee(SEND, 'user', createStats(rate, rate)).maxFee).toBe(200n);
  });

  it('bids twice the recent rate under surge pricing', () => {
    expect(calculateNetworkFee(SEND, 'user', createStats(700, 100)).inclusionFee).toBe(1_400n);
  });

  it('ignores a classic surge for a contract call', () => {
    expect(calculateNetworkFee(CONTRACT_CALL, 'user', createStats(700, 100)).maxFee).toBe(9_100n);
  });

  it('counts the operator’s fee bump as one more operation', () => {
    expect(calculateNetworkFee(CONTRACT_CALL, 'operator', createStats(100, 100)).maxFee).toBe(29_000n);
  });
});

describe('calculateRaisedFee', () => {
  it.each([
    [100n, 10_000n],
    [10_000n, 100_000n],
    [400_000n, 1_000_000n],
  ])('raises a bid of %d to %d', (bid, expectedBid) => {
    expect(calculateRaisedFee(SEND, bid)?.inclusionFee).toBe(expectedBid);
  });

  it('stops at the maximum bid', () => {
    expect(calculateRaisedFee(SEND, 1_000_000n)).toBeNull();
  });
});
