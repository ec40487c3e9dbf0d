import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import type { DeviceUnlockMethod } from '../../hooks/use-device-unlock';
import { authenticateOnDevice } from '../../services/vault/unlock';
import { Button, EmptyState, ListRow, Notice, RowGroup, Screen, Text } from '../ui';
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
  });

  return (
    <Screen
      headerCenter={<OnboardingProgress step="unlock" />}
      footer={
        <>
          {setup.isError && (
            <Notice tone="danger" title="We couldn’t save your wallet">
              This phone’s secure storage didn’t respond. Your words are still valid, so try again.
            </Notice>
          )}
          <Button label={`Use ${method.name}`} isLoading={setup.isPending} onPress={setup.mutate} />
        </>
      }
    >
      <EmptyState
        icon={method.icon}
        title="Protect your wallet"
        message={`Tramo will ask for your ${method.name}:`}
      />
      <RowGroup>
        <ListRow icon="arrow-up" title="Before you sign a payment" />
        <ListRow icon="key-outline" title="Before showing your words" />
        <ListRow icon="lock-closed-outline" title="When you open the app" />
      </RowGroup>
      <Text variant="caption" color="secondary" align="center">
        If you ever turn off this phone’s lock, you’ll need your recovery words to get back in.
      </Text>
    </Screen>
  );
}
