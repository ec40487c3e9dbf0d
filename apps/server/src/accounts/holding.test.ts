import { toStroops } from '@tramo/domain';
import { describe, expect, it } from 'vitest';
import { findReceiveProblem, toIssuedHolding, toNativeHolding } from './holding.ts';

const ACCOUNT = {
  balance: toStroops('10'),
  sequence: 1n,
  lastModifiedLedger: 1,
  subentryCount: 0,
  sponsoringCount: 0,
  sponsoredCount: 0,
  buyingLiabilities: 0n,
  sellingLiabilities: 0n,
  isAuthRequired: false,
  isAuthRevocable: false,
  isClawbackEnabled: false,
};
const TRUSTLINE = {
  balance: 60n,
  limit: 100n,
  buyingLiabilities: 10n,
  sellingLiabilities: 0n,
  isAuthorized: true,
};

describe('toNativeHolding', () => {
  it.each([
    ['two trustlines', { subentryCount: 2 }, '8'],
    ['sponsored entries', { subentryCount: 1, sponsoredCount: 3 }, '10'],
    ['entries that it sponsors', { sponsoringCount: 3 }, '7.5'],
    ['an open offer', { subentryCount: 1, sellingLiabilities: toStroops('4') }, '4.5'],
    ['a balance below the reserve', { balance: toStroops('0.5') }, '0'],
  ])('computes the available XLM of an account with %s', (_description, overrides, expectedAmount) => {
    expect(toNativeHolding({ ...ACCOUNT, ...overrides }).available).toBe(toStroops(expectedAmount));
  });
});

describe('toIssuedHolding', () => {
  it('makes nothing of a frozen balance available', () => {
    expect(toIssuedHolding({ ...TRUSTLINE, isAuthorized: false })).toMatchObject({
      balance: 60n,
      available: 0n,
    });
  });
});

describe('findReceiveProblem', () => {
  it('subtracts the balance and buying liabilities from the trustline limit', () => {
    const wallet = { account: ACCOUNT, holding: toIssuedHolding(TRUSTLINE) };

    expect([30n, 31n].map((amount) => findReceiveProblem(wallet, amount))).toEqual([null, 'recipient_limit']);
  });
});
