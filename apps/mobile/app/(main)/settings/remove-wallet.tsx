import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';

import { BackupCheckScreen } from '../../../src/components/recovery-words/backup-check-screen';
import { UnlockGate } from '../../../src/components/settings/unlock-gate';
import { ConfirmSheet } from '../../../src/components/ui';
import { removeWallet } from '../../../src/services/wallet-lifecycle';

export default function RemoveWalletScreen(): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  const removal = useMutation({ mutationFn: removeWallet });

  return (
    <UnlockGate
      icon="trash-outline"
      title="Remove this wallet"
      message="Its key will be erased from this phone, and only your recovery words can bring it back. We’ll check that you have them first."
    >
      {(mnemonic) => (
        <>
          <BackupCheckScreen
            mnemonic={mnemonic}
            headerCenter="Remove wallet"
            onPass={() => setIsConfirming(true)}
          />
          <ConfirmSheet
            isOpen={isConfirming}
            onClose={() => setIsConfirming(false)}
            title="Remove from this phone?"
            message="Your backup is correct. Your funds and agreements stay on the network, and their deadlines keep running."
            confirmLabel="Yes, remove wallet"
            onConfirm={removal.mutate}
            isDestructive
            isLoading={removal.isPending}
            error={removal.error && 'We couldn’t remove the wallet. Restart your phone and try again.'}
          />
        </>
      )}
    </UnlockGate>
  );
}
