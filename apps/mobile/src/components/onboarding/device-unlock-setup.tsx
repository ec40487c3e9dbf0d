import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import type { DeviceUnlockMethod } from '../../hooks/use-device-unlock';
import { authenticateOnDevice } from '../../services/vault/unlock';
import { Button, ListRow, Notice, RowGroup, Screen } from '../ui';
import { OnboardingProgress } from './onboarding-progress';

interface DeviceUnlockSetupProps {
  method: DeviceUnlockMethod;
  onSave(): Promise<void>;
}

export function DeviceUnlockSetup({ method, onSave }: DeviceUnlockSetupProps): ReactNode {
  const setup = useMutation({
    async mutationFn() {
      if (await authenticateOnDevice('Protect your wallet')) await onSave();
    },
    // The closure holds the recovery words, so the finished mutation must not stay in the cache.
    gcTime: 0,
  });

  return (
    <Screen
      title="Protect your wallet"
      subtitle={`Tramo will ask for your ${method.name}, so that only you can use it.`}
      headerCenter={<OnboardingProgress step="unlock" />}
      footer={
        <>
          {setup.isError && (
            <Notice tone="danger" title="We couldn’t save your wallet">
              This phone’s secure storage didn’t respond. Your words are still valid, so try again.
            </Notice>
          )}
          <Button
            label={`Use ${method.name}`}
            icon={method.icon}
            isLoading={setup.isPending}
            onPress={setup.mutate}
          />
        </>
      }
    >
      <RowGroup>
        <ListRow icon="arrow-up" tone="accent" title="To move money" subtitle="Every time you sign" />
        <ListRow
          icon="key-outline"
          tone="accent"
          title="To show your words"
          subtitle="They stay on this phone"
        />
        <ListRow icon={method.icon} tone="accent" title="To open Tramo" subtitle="After you’ve been away" />
      </RowGroup>
      <Notice tone="neutral" title="Keep your screen lock on">
        If you turn it off, you’ll need your recovery words to get back in.
      </Notice>
    </Screen>
  );
}
