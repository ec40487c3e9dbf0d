import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { AmountScreen } from '../../../src/components/send/amount-screen';
import { useWalletData } from '../../../src/hooks/use-wallet-data';
import { findDefaultHolding } from '../../../src/send/send-checks';
import { useSendDraftStore } from '../../../src/stores/send-draft-store';
import { findHolding, listSendableHoldings } from '../../../src/utils/holdings';

export default function AmountRoute(): ReactNode {
  const wallet = useWalletData().data;
  const recipient = useSendDraftStore((draft) => draft.recipient);
  const assetId = useSendDraftStore((draft) => draft.assetId ?? draft.initialAssetId);
  if (!wallet || !recipient) return <Redirect href="/send" />;

  const holdings = listSendableHoldings(wallet);
  const holding = assetId ? findHolding(wallet, assetId) : findDefaultHolding(holdings, recipient);
  if (!holding) return <Redirect href="/send" />;
  return <AmountScreen recipient={recipient} holding={holding} holdings={holdings} />;
}
