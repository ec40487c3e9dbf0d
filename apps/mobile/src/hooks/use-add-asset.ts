import type { Account } from '@tramo/domain/schemas';

import { useStartSigning } from './use-start-signing';

/** Returns a function that adds an asset to `account`, at the operator's cost if it is sponsored. */
export function useAddAsset(account: Account): (assetId: string) => void {
  const startSigning = useStartSigning();
  return (assetId) =>
    startSigning({ type: account.sponsoredAssetIds.includes(assetId) ? 'activate' : 'addAsset', assetId });
}
