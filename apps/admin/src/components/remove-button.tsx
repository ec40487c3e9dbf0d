import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { IoTrashOutline } from 'react-icons/io5';
import { ConfirmDialog } from './confirm-dialog.tsx';
import { IconButton } from './ui/index.ts';

interface RemoveButtonProps {
  itemName: string;
  /** Shown in the confirmation. */
  consequence: string;
  remove: () => Promise<unknown>;
}

export function RemoveButton({ itemName, consequence, remove }: RemoveButtonProps): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  const mutation = useMutation({ mutationFn: remove, onSuccess: () => setIsConfirming(false) });

  function startConfirmation(): void {
    mutation.reset();
    setIsConfirming(true);
  }

  return (
    <>
      <IconButton icon={IoTrashOutline} label={`Remove ${itemName}`} onClick={startConfirmation} />
      {isConfirming && (
        <ConfirmDialog
          title={`Remove ${itemName}?`}
          confirmLabel="Remove"
          mutation={mutation}
          onConfirm={() => mutation.mutate()}
          onCancel={() => setIsConfirming(false)}
        >
          {consequence}
        </ConfirmDialog>
      )}
    </>
  );
}
