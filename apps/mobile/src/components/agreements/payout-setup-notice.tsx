import { getAssetCode } from '@tramo/domain';
import type { Agreement } from '@tramo/domain/schemas';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { usePayoutSetup } from '../../hooks/use-payout-setup';
import { Notice } from '../ui';

interface PayoutSetupNoticeProps {
  agreement: Agreement;
  /** False on a screen whose footer has the signing action. */
  hasAction: boolean;
}

export function PayoutSetupNotice({ agreement, hasAction }: PayoutSetupNoticeProps): ReactNode {
  const setup = usePayoutSetup(agreement);
  if (!setup) return null;

  if (!setup.action) {
    return (
      <Notice
        tone="accent"
        icon="flash-outline"
        title="Your wallet isn’t active yet"
        action={{ label: 'Show my address', onPress: () => router.navigate('/receive') }}
      >
        {agreement.escrow
          ? 'Ask anyone to send you some XLM, the network’s own currency. Then you can record deliveries and get paid.'
          : 'This agreement doesn’t qualify for free activation. Before funding, ask the client to send you some XLM, the network’s own currency.'}
      </Notice>
    );
  }
  return (
    <Notice
      tone="accent"
      icon="flash-outline"
      title="One step to get paid"
      action={hasAction ? setup.action : undefined}
    >
      Your wallet can’t receive {getAssetCode(agreement.assetId)} yet. It takes one signature
      {setup.isSponsored ? ', and Tramo covers the cost' : ''}.
    </Notice>
  );
}
