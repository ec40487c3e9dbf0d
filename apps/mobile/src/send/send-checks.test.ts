import { buildAddress, buildWalletData, EURC, USDC } from '../../test/wallet-fixtures';
import { findDefaultHolding, findRequestedAssetError, findSimilarAddress } from './send-checks';

describe('findSimilarAddress', () => {
  it('finds a known address with the same ends', () => {
    expect(findSimilarAddress('GAB222XYZ', ['GCC111AAA', 'GAB111XYZ'])).toBe('GAB111XYZ');
  });

  it('ignores an address that shares only its start', () => {
    expect(findSimilarAddress('GAB111AAA', ['GAB111XYZ'])).toBeUndefined();
  });

  it('accepts an address that was itself paid before', () => {
    expect(findSimilarAddress('GAB222XYZ', ['GAB111XYZ', 'GAB222XYZ'])).toBeUndefined();
  });
});

describe('findRequestedAssetError', () => {
  const wallet = buildWalletData({ native: '10', [EURC]: '10' });

  it.each([
    ['native', null],
    [USDC, 'This request is for USDC, and you don’t have any.'],
    [EURC, 'EURC: Not offered in Mexico.'],
  ])('answers a request for %s with %s', (assetId, expected) => {
    expect(findRequestedAssetError(assetId, wallet)).toBe(expected);
  });
});

describe('findDefaultHolding', () => {
  const recipient = {
    address: buildAddress(9),
    memo: null,
    isActive: true,
    requiresMemo: false,
    receivableAssetIds: ['native', USDC],
  };

  it('prefers an issued asset to XLM', () => {
    const { holdings } = buildWalletData({ native: '10', [USDC]: '10' });

    expect(findDefaultHolding(holdings, recipient)?.assetId).toBe(USDC);
  });

  it('skips an empty balance', () => {
    const { holdings } = buildWalletData({ native: '10', [USDC]: '0' });

    expect(findDefaultHolding(holdings, recipient)?.assetId).toBe('native');
  });
});
