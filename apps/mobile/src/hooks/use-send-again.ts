import type { ActivityItem } from '@tramo/domain/schemas';

import { startSend } from '../send/start-send';
import { applyDestination } from '../stores/send-draft-store';
import { useAvailability } from './use-availability';
import { usePaidRecipients } from './use-paid-recipients';

/** Returns a function that starts a payment with the recipient, memo and asset of `item`, if all are reusable. */
export function useSendAgain(item: ActivityItem | undefined): (() => void) | null {
  const availability = useAvailability().data;
  const { recentRecipients } = usePaidRecipients();
  if (item?.kind !== 'sent' || item.status === 'pending') return null;

  const recipient = recentRecipients.find(
    ({ address, memo }) => address === item.counterparty && (memo?.value ?? null) === item.memo,
  );
  if (!recipient || !availability?.isSendOffered(item.assetId)) return null;
  return () => {
    startSend({ initialAssetId: item.assetId, isMoveOut: false });
    applyDestination({ ...recipient, assetId: null, amount: null });
  };
}
