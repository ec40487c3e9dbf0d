import { getAssetCode, isAgreementClosed, meetsSponsorshipMinimum, toStroops } from '@tramo/domain';
import type { Agreement } from '@tramo/domain/schemas';
import type { Action } from '../components/ui';
import { useAccountQuery } from './use-account-query';
import { useAvailability } from './use-availability';
import { useStartSigning } from './use-start-signing';

interface PayoutSetup {
  isSponsored: boolean;
  /** null when no signature helps: the account must receive XLM first. */
  action: Action | null;
}

/** Returns null unless the viewer is a provider who must act before their account can receive the asset. */
export function usePayoutSetup({
  assetId,
  total,
  status,
  escrow,
  viewerRole,
}: Agreement): PayoutSetup | null {
  const account = useAccountQuery().data;
  const asset = useAvailability().data?.config.assets.find(({ id }) => id === assetId);
  const startSigning = useStartSigning();
  const expectsPayout = viewerRole === 'provider' && status !== 'Draft' && !isAgreementClosed(status);
  if (!expectsPayout || !account || account.balances.some((balance) => balance.assetId === assetId)) {
    return null;
  }
  // The client's deposit makes activation free, so there is nothing to do before it.
  if (!account.isActive && !escrow && meetsSponsorshipMinimum(asset, toStroops(total))) return null;

  const isSponsored = account.sponsoredAssetIds.includes(assetId);
  const action = {
    label: account.isActive ? `Add ${getAssetCode(assetId)}` : 'Activate wallet',
    onPress: () => startSigning({ type: isSponsored ? 'activate' : 'addAsset', assetId }),
  };
  return { isSponsored, action: account.isActive || isSponsored ? action : null };
}
