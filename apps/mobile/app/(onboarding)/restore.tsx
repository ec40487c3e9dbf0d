import { shortenAddress } from '@tramo/domain';
import { deriveKeypair, MnemonicError, parseMnemonic } from '@tramo/stellar';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { LostKeysWarning } from '../../src/components/recovery-words/lost-keys-warning';
import { MnemonicField } from '../../src/components/recovery-words/mnemonic-field';
import { WordSuggestions } from '../../src/components/recovery-words/word-suggestions';
import { Button, Screen } from '../../src/components/ui';
import { restoreWalletDraft } from '../../src/stores/onboarding-store';
import { useWalletStore } from '../../src/stores/wallet-store';

export default function RestoreWalletScreen(): ReactNode {
  const expectedPublicKey = useWalletStore((state) => state.publicKey);
  const [text, setText] = useState('');
  const [error, setError] = useState<string | null>(null);

  function changeText(value: string): void {
    setText(value);
    setError(null);
  }

  function submitWords(): void {
    try {
      const mnemonic = parseMnemonic(text);
      if (expectedPublicKey && deriveKeypair(mnemonic).publicKey !== expectedPublicKey) {
        return setError(`These words belong to another wallet, not to ${shortenAddress(expectedPublicKey)}.`);
      }
      Keyboard.dismiss();
      restoreWalletDraft(mnemonic);
      router.push('/unlock-setup');
    } catch (cause) {
      if (!(cause instanceof MnemonicError)) throw cause;
      setError(cause.message);
    }
  }

  return (
    <Screen
      title="Restore your wallet"
      subtitle={
        expectedPublicKey
          ? `Enter the recovery words of ${shortenAddress(expectedPublicKey)}.`
          : 'Enter the 12 or 24 recovery words from Tramo or any other Stellar wallet.'
      }
      footer={
        <>
          <WordSuggestions text={text} onChangeText={changeText} />
          <Button label="Restore wallet" onPress={submitWords} />
        </>
      }
    >
      <MnemonicField value={text} error={error} onChangeText={changeText} />
      <LostKeysWarning />
    </Screen>
  );
}
