import { useState, type ReactNode } from 'react';

import { isWeakPin } from '../../services/vault/pin';
import { PinPad } from './pin-pad';

interface PinSetupProps {
  title: string;
  subtitle: string;
  onSave(pin: string): Promise<void>;
}

export function PinSetup({ title, subtitle, onSave }: PinSetupProps): ReactNode {
  const [chosenPin, setChosenPin] = useState<string | null>(null);
  const [error, setError] = useState<string | null>(null);

  function rejectPin(message: string): false {
    setChosenPin(null);
    setError(message);
    return false;
  }

  async function submitPin(pin: string): Promise<boolean> {
    setError(null);
    if (chosenPin === null) {
      setChosenPin(pin);
      return isWeakPin(pin) ? rejectPin('That PIN is too easy to guess. Choose another.') : true;
    }
    if (pin !== chosenPin) return rejectPin('The two PINs didn’t match. Start again.');
    return onSave(pin).then(
      () => true,
      () => rejectPin('We couldn’t save the PIN on this phone. Try again.'),
    );
  }

  return (
    <PinPad
      title={chosenPin ? 'Confirm your PIN' : title}
      subtitle={chosenPin ? 'Enter the same 6 digits again.' : subtitle}
      error={error}
      onSubmit={submitPin}
    />
  );
}
