import type { ReactNode } from 'react';
import { Button } from './button';
import { Notice } from './notice';
import { Sheet, type SheetProps } from './sheet';
import { Text } from './text';

interface ConfirmSheetProps extends SheetProps {
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  error?: string | null;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  onConfirm,
  cancelLabel = 'Not now',
  isDestructive,
  isLoading,
  error,
  children,
  ...sheetProps
}: ConfirmSheetProps): ReactNode {
  return (
    <Sheet {...sheetProps}>
      <Text color="secondary">{message}</Text>
      {children}
      {error ? <Notice tone="danger" title={error} /> : null}
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isLoading={isLoading}
        onPress={onConfirm}
      />
      <Button label={cancelLabel} variant="secondary" onPress={sheetProps.onClose} />
    </Sheet>
  );
}
