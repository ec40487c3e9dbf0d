import { findTextError, normalizeText, TEXT_RULES } from '@tramo/domain';
import { useState, type ReactNode } from 'react';

import { saveAddressName, useAddressName } from '../../stores/address-names-store';
import { Button, ListRow, Sheet, TextField } from '../ui';

export function AddressNameRow({ address }: { address: string }): ReactNode {
  const savedName = useAddressName(address);
  const [isOpen, setIsOpen] = useState(false);
  const [name, setName] = useState(savedName ?? '');
  const error = findTextError(name, TEXT_RULES.displayName);

  function saveName(): void {
    if (error) return;
    saveAddressName(address, normalizeText(name, TEXT_RULES.displayName));
    setIsOpen(false);
  }

  return (
    <>
      <ListRow
        icon={savedName ? 'person-outline' : 'add'}
        tone="accent"
        title={savedName ?? 'Add a name'}
        subtitle={savedName ? 'Change the name' : 'Only you see it'}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title="Who is this?">
        <TextField
          label="Name"
          hint="Saved only on this phone."
          autoCapitalize="words"
          returnKeyType="done"
          value={name}
          error={error}
          onChangeText={setName}
          onSubmitEditing={saveName}
        />
        <Button label="Save name" onPress={saveName} />
      </Sheet>
    </>
  );
}
