import { useState, type ReactNode } from 'react';

import { PinSetup } from '../../../src/components/lock/pin-setup';
import { UnlockGate } from '../../../src/components/settings/unlock-gate';
import { Button, EmptyState, goBack, playHaptic, Screen } from '../../../src/components/ui';
import { changeUnlockMethod } from '../../../src/services/wallet-lifecycle';

export default function ChangePinScreen(): ReactNode {
  const [isSaved, setIsSaved] = useState(false);

  async function savePin(mnemonic: string, pin: string): Promise<void> {
    await changeUnlockMethod(mnemonic, { type: 'pin', pin });
    playHaptic('success');
    setIsSaved(true);
  }

  if (isSaved) {
    return (
      <Screen footer={<Button label="Done" onPress={goBack} />}>
        <EmptyState
          icon="checkmark"
          tone="success"
          title="PIN changed"
          message="Use it from now on to unlock and to sign."
        />
      </Screen>
    );
  }
  return (
    <UnlockGate
      icon="keypad-outline"
      title="Change your PIN"
      message="Enter your current PIN, then choose a new one."
    >
      {(mnemonic) => (
        <Screen>
          <PinSetup
            title="Choose a new PIN"
            subtitle="6 digits that only you know."
            onSave={(pin) => savePin(mnemonic, pin)}
          />
        </Screen>
      )}
    </UnlockGate>
  );
}
