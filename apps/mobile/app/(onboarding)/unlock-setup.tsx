import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { PinSetup } from '../../src/components/lock/pin-setup';
import { DeviceUnlockSetup } from '../../src/components/onboarding/device-unlock-setup';
import { OnboardingProgress } from '../../src/components/onboarding/onboarding-progress';
import { Screen } from '../../src/components/ui';
import { useDeviceUnlock } from '../../src/hooks/use-device-unlock';
import { installWallet } from '../../src/services/wallet-lifecycle';
import { useOnboardingStore } from '../../src/stores/onboarding-store';

export default function UnlockSetupScreen(): ReactNode {
  const { draft } = useOnboardingStore();
  const method = useDeviceUnlock();
  if (!draft?.backupConfirmed) return <Redirect href="/" />;
  if (method)
    return <DeviceUnlockSetup method={method} onSave={() => installWallet(draft, { type: 'device' })} />;

  return (
    <Screen headerCenter={<OnboardingProgress step="unlock" />}>
      {method === null && (
        <PinSetup
          title="Create a PIN"
          subtitle="This phone has no screen lock, so a PIN will protect your wallet."
          onSave={(pin) => installWallet(draft, { type: 'pin', pin })}
        />
      )}
    </Screen>
  );
}
