import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';

import { removeWallet } from '../../services/wallet-lifecycle';
import { ConfirmSheet, TextField } from '../ui';

const CONFIRMATION_WORD = 'ERASE';

/** The exit for an owner who can neither unlock nor restore: on iOS a reinstall would keep the wallet. */
export function EraseWalletSheet({ isOpen, onClose }: { isOpen: boolean; onClose(): void }): ReactNode {
  const [text, setText] = useState('');
  const [inputError, setInputError] = useState<string | null>(null);
  const removal = useMutation({ mutationFn: removeWallet });

  function confirmErase(): void {
    if (text.trim().toUpperCase() === CONFIRMATION_WORD) removal.mutate();
    else setInputError(`Type ${CONFIRMATION_WORD} to continue.`);
  }

  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={onClose}
      title="Erase this wallet?"
      message="Without its recovery words, its funds and agreements are lost for good. Nobody can bring them back, not even Tramo."
      confirmLabel="Erase and start over"
      onConfirm={confirmErase}
      isDestructive
      isLoading={removal.isPending}
      error={removal.error && 'We couldn’t erase the wallet. Restart your phone and try again.'}
    >
      <TextField
        label={`Type ${CONFIRMATION_WORD} to confirm`}
        value={text}
        onChangeText={(value) => {
          setText(value);
          setInputError(null);
        }}
        error={inputError}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </ConfirmSheet>
  );
}
