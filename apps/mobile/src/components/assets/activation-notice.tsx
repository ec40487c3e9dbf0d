import { getAssetCode, MIN_STARTING_BALANCE } from '@tramo/domain';
import type { Account } from '@tramo/domain/schemas';
import type { ReactNode } from 'react';

import { useAddAsset } from '../../hooks/use-add-asset';
import { useFormat } from '../../hooks/use-format';
import { Notice, type Action } from '../ui';

interface ActivationNoticeProps {
  account: Account;
  /** Offered when the wallet needs a deposit to become active. */
  depositAction?: Action;
}

export function ActivationNotice({ account, depositAction }: ActivationNoticeProps): ReactNode {
  const { formatAmount } = useFormat();
  const addAsset = useAddAsset(account);
  const [sponsoredAssetId] = account.sponsoredAssetIds;

  if (sponsoredAssetId) {
    return (
      <Notice
        tone="accent"
        icon="flash-outline"
        title={`Get ready to receive ${getAssetCode(sponsoredAssetId)}`}
        action={{ label: 'Activate for free', onPress: () => addAsset(sponsoredAssetId) }}
      >
        Sign once so that your client’s payments can reach you. Tramo covers the cost.
      </Notice>
    );
  }
  if (account.isActive) return null;
  return (
    <Notice title="Your wallet isn’t activated yet" action={depositAction}>
      Receive at least {formatAmount(MIN_STARTING_BALANCE, 'XLM')} to activate it. If a client funds an
      agreement with you first, Tramo may cover this.
    </Notice>
  );
}
