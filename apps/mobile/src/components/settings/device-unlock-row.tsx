import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import type { DeviceUnlockMethod } from '../../hooks/use-device-unlock';
import { authenticateOnDevice, unlockMnemonic } from '../../services/vault/unlock';
import { changeUnlockMethod } from '../../services/wallet-lifecycle';
import { ListRow } from '../ui';

async function switchToDeviceUnlock(): Promise<void> {
  const mnemonic = await unlockMnemonic('Change how you unlock');
  if (mnemonic && (await authenticateOnDevice('Protect your wallet'))) {
    await changeUnlockMethod(mnemonic, { type: 'device' });
  }
}

export function DeviceUnlockRow({
  method,
  isActive,
}: {
  method: DeviceUnlockMethod;
  isActive: boolean;
}): ReactNode {
  const { mutate, isError } = useMutation({ mutationFn: switchToDeviceUnlock });
  if (isActive) {
    return <ListRow icon={method.icon} title={`Unlock with ${method.name}`} subtitle="Always on" />;
  }
  return (
    <ListRow
      icon={method.icon}
      tone={isError ? 'danger' : 'neutral'}
      title={`Use ${method.name}`}
      subtitle={isError ? 'We couldn’t switch. Try again.' : 'Instead of your PIN'}
      onPress={mutate}
    />
  );
}
