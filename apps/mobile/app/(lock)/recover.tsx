import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { EraseWalletSheet } from '../../src/components/lock/erase-wallet-sheet';
import { Button, EmptyState, Screen } from '../../src/components/ui';
import { loadWallet } from '../../src/services/wallet-lifecycle';
import { useWalletStore, type RecoveryReason } from '../../src/stores/wallet-store';

const TEXTS: Record<RecoveryReason, { title: string; message: string; retryLabel?: string }> = {
  keyUnreadable: {
    title: 'We can’t read your key',
    message:
      'This phone’s secure storage didn’t return it. Your funds are still on the network, and your recovery words open them.',
    retryLabel: 'Try again',
  },
  deviceLockRemoved: {
    title: 'Your screen lock was turned off',
    message:
      'It protected your wallet, so we need to know it’s you. Your funds haven’t moved, and your recovery words open them.',
  },
  pinForgotten: {
    title: 'Reset your PIN',
    message:
      'Enter your recovery words to show that this wallet is yours. Your funds and agreements stay as they are.',
    retryLabel: 'I remember my PIN',
  },
};

export default function RecoverScreen(): ReactNode {
  const reason = useWalletStore((state) => state.recoveryReason);
  const [isEraseOpen, setIsEraseOpen] = useState(false);
  if (!reason) return null;
  const { title, message, retryLabel } = TEXTS[reason];

  return (
    <Screen
      hasBackButton={false}
      footer={
        <>
          <Button label="Restore with recovery words" onPress={() => router.push('/restore')} />
          {retryLabel && <Button label={retryLabel} variant="secondary" onPress={loadWallet} />}
          <Button label="I don’t have my words" variant="link" onPress={() => setIsEraseOpen(true)} />
        </>
      }
    >
      <EmptyState icon="key-outline" tone="warning" title={title} message={message} />
      <EraseWalletSheet isOpen={isEraseOpen} onClose={() => setIsEraseOpen(false)} />
    </Screen>
  );
}
