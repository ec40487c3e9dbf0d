import type { ReactNode } from 'react';
import { ErrorNotice } from './error-notice.tsx';
import { Button, Dialog, DialogActions, Text } from './ui/index.ts';

interface ConfirmDialogProps {
  title: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** The request that `onConfirm` starts. */
  mutation?: { isPending: boolean; error: Error | null };
  onConfirm: () => void;
  onCancel: () => void;
  children: ReactNode;
}

/** Confirms a destructive action. */
export function ConfirmDialog({
  title,
  confirmLabel,
  cancelLabel = 'Cancel',
  mutation,
  onConfirm,
  onCancel,
  children,
}: ConfirmDialogProps): ReactNode {
  return (
    <Dialog title={title} onClose={onCancel}>
      <Text variant="secondary">{children}</Text>
      <ErrorNotice title="That didn’t work" error={mutation?.error ?? null} />
      <DialogActions>
        <Button variant="secondary" onClick={onCancel}>
          {cancelLabel}
        </Button>
        <Button variant="danger" isLoading={mutation?.isPending} onClick={onConfirm}>
          {confirmLabel}
        </Button>
      </DialogActions>
    </Dialog>
  );
}

export function DiscardDialog(props: Pick<ConfirmDialogProps, 'onConfirm' | 'onCancel'>): ReactNode {
  return (
    <ConfirmDialog title="Discard your changes?" confirmLabel="Discard" cancelLabel="Keep editing" {...props}>
      What you entered has not been saved.
    </ConfirmDialog>
  );
}
