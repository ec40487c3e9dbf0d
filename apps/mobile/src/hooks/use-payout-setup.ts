import { getAssetCode, isAgreementClosed } from '@tramo/domain';
import type { Agreement } from '@tramo/domain/schemas';
import type { Action } from '../components/ui';
import { useAccountQuery } from './use-account-query';
import { useStartSigning } from './use-start-signing';

interface PayoutSetup {
  isSponsored: boolean;
  /** null when no signature helps: the account must receive XLM first. */
  action: Action | null;
}

/** Returns null unless the viewer is a provider whose account cannot receive the agreement's asset. */
export function usePayoutSetup({ assetId, status, viewerRole }: Agreement): PayoutSetup | null {
  const account = useAccountQuery().data;
  const startSigning = useStartSigning();
  const expectsPayout = viewerRole === 'provider' && status !== 'Draft' && !isAgreementClosed(status);
  if (!expectsPayout || !account || account.balances.some((balance) => balance.assetId === assetId)) {
    return null;
  }

  const isSponsored = account.sponsoredAssetIds.includes(assetId);
  const action = {
    label: account.isActive ? `Add ${getAssetCode(assetId)}` : 'Activate wallet',
    onPress: () => startSigning({ type: isSponsored ? 'activate' : 'addAsset', assetId }),
  };
  return { isSponsored, action: account.isActive || isSponsored ? action : null };
}
