import type { ActivityItem } from '@tramo/domain/schemas';
import type { ReactNode } from 'react';

import { useOfflineReason } from '../../hooks/use-offline-reason';
import { usePaidRecipients } from '../../hooks/use-paid-recipients';
import { useWalletData } from '../../hooks/use-wallet-data';
import { startSend } from '../../send/start-send';
import { applyDestination } from '../../stores/send-draft-store';
import { listSendableHoldings } from '../../utils/holdings';
import { Button } from '../ui';

/** Starts a payment with the recipient, memo and asset of `item`, if all three can be reused. */
export function SendAgainButton({ item }: { item: ActivityItem }): ReactNode {
  const wallet = useWalletData().data;
  const offlineReason = useOfflineReason();
  const recipient = usePaidRecipients().recentRecipients.find(
    ({ address, memo }) => address === item.counterparty && (memo?.value ?? null) === item.memo,
  );
  const isSendable = wallet && listSendableHoldings(wallet).some(({ assetId }) => assetId === item.assetId);
  if (item.status === 'pending' || !recipient || !isSendable) return null;

  const startPayment = (): void => {
    startSend({ initialAssetId: item.assetId, isMoveOut: false });
    applyDestination({ ...recipient, assetId: null, amount: null });
  };
  return (
    <Button
      label="Send again"
      icon="arrow-up"
      variant="secondary"
      disabledReason={offlineReason}
      onPress={startPayment}
    />
  );
}
