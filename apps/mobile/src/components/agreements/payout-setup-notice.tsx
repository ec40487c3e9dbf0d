import { getAssetCode, isAgreementClosed } from '@tramo/domain';
import type { Agreement } from '@tramo/domain/schemas';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useAccountQuery } from '../../hooks/use-account-query';
import { useStartSigning } from '../../hooks/use-start-signing';
import { Notice } from '../ui';

/** Tells a provider whose wallet cannot receive the agreement's asset how to fix that. */
export function PayoutSetupNotice({ agreement }: { agreement: Agreement }): ReactNode {
  const account = useAccountQuery().data;
  const startSigning = useStartSigning();
  const { assetId, status, viewerRole } = agreement;
  const expectsPayout = viewerRole === 'provider' && status !== 'Draft' && !isAgreementClosed(status);
  if (!expectsPayout || !account || account.balances.some((balance) => balance.assetId === assetId))
    return null;

  const assetCode = getAssetCode(assetId);
  const isSponsored = account.sponsoredAssetIds.includes(assetId);
  if (!account.isActive && !isSponsored) {
    return (
      <Notice
        tone="accent"
        icon="flash-outline"
        title="Your wallet isn’t active yet"
        action={{ label: 'Show my address', onPress: () => router.push('/receive') }}
      >
        {agreement.escrow
          ? 'Receive some XLM to activate it. Then you can record deliveries and get paid.'
          : 'If this agreement qualifies, you can activate it for free once the client funds. If the client can’t fund, receive some XLM first.'}
      </Notice>
    );
  }

  const label = account.isActive ? `Add ${assetCode}` : 'Activate wallet';
  const onPress = (): void => startSigning({ type: isSponsored ? 'activate' : 'addAsset', assetId });
  return (
    <Notice
      tone="accent"
      icon="flash-outline"
      title="One step before you can be paid"
      action={{ label, onPress }}
    >
      Your wallet can’t receive {assetCode} yet. It takes one signature
      {isSponsored ? ', and Tramo covers the cost' : ''}.
    </Notice>
  );
}
