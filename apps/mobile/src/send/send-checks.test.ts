import { buildAddress, buildWalletData, EURC, USDC } from '../../test/wallet-fixtures';
import { findDefaultHolding, findRequestedAssetError } from './send-checks';

describe('findRequestedAssetError', () => {
  const wallet = buildWalletData({ native: '10', [EURC]: '10' });

  it.each([
    ['native', null],
    [USDC, 'This request is for USDC, and you don’t have any.'],
    [EURC, 'EURC: Not offered in Mexico.'],
  ])('answers a request for %s with %s', (assetId, expected) => {
    expect(findRequestedAssetError(assetId, wallet, { initialAssetId: null, isMoveOut: false })).toBe(
      expected,
    );
  });

  it.each([
    [EURC, null],
    ['native', 'This request is for XLM, not for what you’re moving out.'],
  ])('answers a request for %s during a move-out of EURC with %s', (assetId, expected) => {
    expect(findRequestedAssetError(assetId, wallet, { initialAssetId: EURC, isMoveOut: true })).toBe(
      expected,
    );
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
