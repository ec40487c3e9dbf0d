import { shortenAddress } from '@tramo/domain';
import type { ReactNode } from 'react';

import { useDeviceUnlock } from '../../hooks/use-device-unlock';
import { unlockApp } from '../../services/vault/unlock';
import { useWalletStore } from '../../stores/wallet-store';
import { Button, EmptyState, Screen } from '../ui';

export function LockScreen(): ReactNode {
  const { publicKey, isReinstalled } = useWalletStore();
  const method = useDeviceUnlock();
  const text =
    isReinstalled && publicKey
      ? { title: 'Welcome back', message: `Your wallet ${shortenAddress(publicKey)} is still on this phone.` }
      : { title: 'Tramo is locked', message: 'Unlock to see your wallet and agreements.' };

  return (
    <Screen
      hasBackButton={false}
      footer={
        <Button
          label={method ? `Unlock with ${method.name}` : 'Unlock'}
          icon={method?.icon}
          onPress={unlockApp}
        />
      }
    >
      <EmptyState {...text} />
    </Screen>
  );
}
