import { useState, type ReactNode } from 'react';
import { ConfirmSheet, IconButton } from '../ui';

interface DiscardButtonProps {
  label: string;
  variant: 'fill' | 'inset';
  /** Discards without a confirmation when false. */
  hasText: boolean;
  onDiscard: () => void;
}

export function DiscardButton({ label, variant, hasText, onDiscard }: DiscardButtonProps): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmDiscard(): void {
    setIsConfirming(false);
    onDiscard();
  }

  return (
    <>
      <IconButton
        icon="trash-outline"
        variant={variant}
        label={label}
        onPress={hasText ? () => setIsConfirming(true) : onDiscard}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={`${label}?`}
        message="What you typed for it will be lost."
        confirmLabel="Discard"
        cancelLabel="Keep it"
        isDestructive
        onConfirm={confirmDiscard}
      />
    </>
  );
}
