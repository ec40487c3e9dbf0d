import { useEffect, type ReactNode } from 'react';

import { WalletDataBoundary } from '../../../src/components/assets/wallet-data-boundary';
import { RecipientScreen } from '../../../src/components/send/recipient-screen';
import { SendUnavailableScreen } from '../../../src/components/send/send-unavailable-screen';
import { resetSendDraft, useSendDraftStore } from '../../../src/stores/send-draft-store';
import { listSendableHoldings } from '../../../src/utils/holdings';

export default function RecipientRoute(): ReactNode {
  const isMoveOut = useSendDraftStore((draft) => draft.isMoveOut);
  // The scanner opens this route from anywhere, and must not find the values of an earlier payment.
  useEffect(() => () => resetSendDraft(), []);
  return (
    <WalletDataBoundary>
      {(wallet) =>
        isMoveOut || listSendableHoldings(wallet).length > 0 ? (
          <RecipientScreen wallet={wallet} />
        ) : (
          <SendUnavailableScreen availability={wallet.availability} />
        )
      }
    </WalletDataBoundary>
  );
}
